export { ChallengeAnswersScreen as default } from '../../features/challenge/challenge-answers-screen';
