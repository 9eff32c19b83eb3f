export { LessonScreen as default } from '../../features/lesson/lesson-screen';
