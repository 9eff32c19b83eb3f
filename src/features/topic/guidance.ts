import type { TeacherPose } from '../../art/teacher';
import type { TopicProgress } from '../../domain/mastery';

interface Guidance {
  message: string;
  pose: TeacherPose;
  /** The control that the screen highlights. */
  nextAction: 'lesson' | 'practice';
}

export function getGuidance(progress: TopicProgress, hasUnfinishedSet: boolean): Guidance {
  const isAllMastered = progress.masteredCount === progress.templateCount;
  if (isAllMastered && !progress.lessonWatched) {
    return { message: 'Watch the lesson to earn your third star!', pose: 'talk', nextAction: 'lesson' };
  }
  if (hasUnfinishedSet) {
    return { message: 'Let’s finish the puzzles you started!', pose: 'wave', nextAction: 'practice' };
  }
  if (!progress.lessonWatched) {
    return { message: 'Come and watch the lesson with me!', pose: 'wave', nextAction: 'lesson' };
  }
  if (isAllMastered) {
    return { message: 'Three stars! You mastered every puzzle.', pose: 'cheer', nextAction: 'practice' };
  }
  return {
    message: 'Solve a puzzle twice by yourself to win its crown!',
    pose: 'idle',
    nextAction: 'practice',
  };
}
