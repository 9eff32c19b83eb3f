import type { Lesson } from '../../content/content-schema';
import type { AppThunk } from '../../store/root-reducer';
import { selectTopicProgress } from '../../store/selectors/progress';
import { lessonFinished } from '../../store/slices/lesson-progress';

/** Marks the lesson as watched. Returns true when that earned the topic a star. */
export function finishLesson({ id, topicId }: Lesson): AppThunk<boolean> {
  return (dispatch, getState) => {
    const previousStarCount = selectTopicProgress(getState(), topicId).starCount;
    dispatch(lessonFinished(id));
    return selectTopicProgress(getState(), topicId).starCount > previousStarCount;
  };
}
