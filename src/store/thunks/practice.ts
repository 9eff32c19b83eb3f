import { randomUUID } from 'expo-crypto';

import { loadQuestion } from '../../content/templates';
import { EMPTY_ANSWER, gradeAnswer, parseNumberAnswer } from '../../domain/grading';
import { findCurrentQuestion, getCompletionFields, getTemplateTopicId } from '../../domain/practice-set';
import type { PreparedQuestion } from '../../domain/prepare-question';
import type { PracticeSet, QuestionResult, SetQuestion, SetScope } from '../../domain/records';
import { formatLocalDate } from '../../domain/statistics';
import { attemptRecorded } from '../events';
import type { AppThunk, RootState } from '../root-reducer';
import { selectActiveSet, selectUnfinishedSet } from '../selectors/practice';
import { selectScopeStarCount, selectTemplateStats } from '../selectors/progress';
import { setContinued, setStarted } from '../slices/practice';
import { drawSetQuestions } from './draw-set-questions';

interface UngradedQuestion {
  set: PracticeSet;
  stored: SetQuestion;
  question: PreparedQuestion;
}

/** Returns the questions of a new set without starting it. Returns none when the scope has an unfinished set. */
export function drawNextQuestions(scope: SetScope): AppThunk<SetQuestion[]> {
  return (_dispatch, getState) =>
    selectUnfinishedSet(getState(), scope) ? [] : drawSetQuestions(scope, selectTemplateStats(getState()));
}

/**
 * Activates the scope's unfinished set, or a new set when there is none.
 * drawnQuestions is a result of drawNextQuestions since the latest answer. When it is empty, the set is drawn now.
 * Returns false when the scope is unknown or has no working template.
 */
export function openSet(scope: SetScope, drawnQuestions: SetQuestion[] = []): AppThunk<boolean> {
  return (dispatch, getState) => {
    if (selectUnfinishedSet(getState(), scope)) {
      dispatch(setContinued(scope));
      return true;
    }
    const questions = drawnQuestions.length > 0 ? drawnQuestions : dispatch(drawNextQuestions(scope));
    if (questions.length === 0) return false;
    const initialStarCount = selectScopeStarCount(getState(), scope);
    const startedAt = new Date().toISOString();
    dispatch(
      setStarted({ id: randomUUID(), scope, startedAt, initialStarCount, questions, questionIndex: 0 }),
    );
    return true;
  };
}

export function openTopicSet(topicId: string): AppThunk<boolean> {
  return openSet({ kind: 'topic', topicId });
}

function findUngradedQuestion(state: RootState): UngradedQuestion | null {
  const set = selectActiveSet(state);
  const stored = findCurrentQuestion(set);
  if (!set || !stored || stored.result) return null;
  const question = loadQuestion(stored);
  return question && { set, stored, question };
}

function recordAttempt(
  { set, stored, question }: UngradedQuestion,
  givenAnswer: string,
): AppThunk<QuestionResult> {
  return (dispatch, getState) => {
    const { templateId, params, choiceIds, hintUsed } = stored;
    const result = gradeAnswer(givenAnswer, question.answer, hintUsed);
    const now = new Date();
    dispatch(
      attemptRecorded({
        id: randomUUID(),
        index: getState().history.attemptCount,
        setId: set.id,
        questionIndex: set.questionIndex,
        templateId,
        topicId: getTemplateTopicId(templateId),
        params,
        choiceIds,
        hintUsed,
        ...result,
        answeredAt: now.toISOString(),
        localDate: formatLocalDate(now),
        ...getCompletionFields(set, result),
      }),
    );
    return result;
  };
}

/**
 * Grades the current question. `input` is typed digits or a choice id.
 * Returns null, and records nothing, when input is invalid or the question is already graded.
 */
export function submitAnswer(input: string): AppThunk<QuestionResult | null> {
  return (dispatch, getState) => {
    const ungraded = findUngradedQuestion(getState());
    if (!ungraded) return null;
    const { choices } = ungraded.question;
    const givenAnswer = choices ? choices.find(({ id }) => id === input)?.id : parseNumberAnswer(input);
    return givenAnswer ? dispatch(recordAttempt(ungraded, givenAnswer)) : null;
  };
}

/** Records a wrong attempt. Returns null when the hint is unopened or the question is already graded. */
export function giveUpQuestion(): AppThunk<QuestionResult | null> {
  return (dispatch, getState) => {
    const ungraded = findUngradedQuestion(getState());
    return ungraded?.stored.hintUsed ? dispatch(recordAttempt(ungraded, EMPTY_ANSWER)) : null;
  };
}
