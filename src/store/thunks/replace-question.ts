import { loadQuestion } from '../../content/templates';
import { findCurrentQuestion, getTemplateTopicId } from '../../domain/practice-set';
import type { AppThunk } from '../root-reducer';
import { selectActiveSet } from '../selectors/practice';
import { selectTemplateStats } from '../selectors/progress';
import { questionReplaced, resultDismissed, setDiscarded } from '../slices/practice';
import { drawSetQuestions } from './draw-set-questions';

/**
 * Draws a question for the current index, from another template when there is one. Advances instead when the
 * current question is already graded. Discards the set when its scope has no working template.
 */
export function replaceCurrentQuestion(): AppThunk {
  return (dispatch, getState) => {
    const set = selectActiveSet(getState());
    const stored = findCurrentQuestion(set);
    if (!set || !stored) return;
    if (stored.result) {
      dispatch(resultDismissed());
      return;
    }
    const candidates = drawSetQuestions(set.scope, selectTemplateStats(getState())).filter(loadQuestion);
    const usedTemplateIds = set.questions.map(({ templateId }) => templateId);
    const unused = candidates.filter(({ templateId }) => !usedTemplateIds.includes(templateId));
    const topicId = getTemplateTopicId(stored.templateId);
    const replacement =
      unused.find(({ templateId }) => getTemplateTopicId(templateId) === topicId) ??
      unused[0] ??
      candidates.find(({ templateId }) => templateId !== stored.templateId) ??
      candidates[0];
    dispatch(replacement ? questionReplaced(replacement) : setDiscarded());
  };
}

/** Replaces the current question only when loadQuestion rejects it. */
export function replaceInvalidQuestion(): AppThunk {
  return (dispatch, getState) => {
    const stored = findCurrentQuestion(selectActiveSet(getState()));
    if (stored && !loadQuestion(stored)) dispatch(replaceCurrentQuestion());
  };
}
