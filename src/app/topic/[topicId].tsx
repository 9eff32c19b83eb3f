export { TopicScreen as default } from '../../features/topic/topic-screen';
