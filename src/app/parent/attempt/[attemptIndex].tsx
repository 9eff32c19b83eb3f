export { AttemptScreen as default } from '../../../features/parent/topic-detail/attempt-screen';
