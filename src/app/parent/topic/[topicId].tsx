export { TopicDetailScreen as default } from '../../../features/parent/topic-detail/topic-detail-screen';
