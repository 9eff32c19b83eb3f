import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { findCurrentQuestion, getSetKey, isChallenge, isSetFinished } from '../../domain/practice-set';
import type { PracticeSet, SetQuestion, SetScope } from '../../domain/records';
import { attemptRecorded } from '../events';

interface PracticeState {
  /** Keyed by getSetKey(set.scope), so that starting one topic does not discard the set of another. */
  sets: Record<string, PracticeSet>;
  /** The set on screen, which a launch reopens. Null after a deliberate exit. */
  activeSetKey: string | null;
}

const initialState: PracticeState = { sets: {}, activeSetKey: null };

export function findActiveSet({ sets, activeSetKey }: PracticeState): PracticeSet | undefined {
  return activeSetKey === null ? undefined : sets[activeSetKey];
}

export const practiceSlice = createSlice({
  name: 'practice',
  initialState,
  reducers: {
    setStarted(practice, { payload: set }: PayloadAction<PracticeSet>) {
      const unfinishedEntries = Object.entries(practice.sets).filter(([, other]) => !isSetFinished(other));
      practice.activeSetKey = getSetKey(set.scope);
      practice.sets = { ...Object.fromEntries(unfinishedEntries), [practice.activeSetKey]: set };
    },
    setContinued(practice, { payload: scope }: PayloadAction<SetScope>) {
      practice.activeSetKey = getSetKey(scope);
    },
    setExited(practice) {
      practice.activeSetKey = null;
    },
    hintOpened(practice) {
      const set = findActiveSet(practice);
      const question = findCurrentQuestion(set);
      if (question && !question.result && !isChallenge(set)) question.hintUsed = true;
    },
    resultDismissed(practice) {
      const set = findActiveSet(practice);
      if (set && findCurrentQuestion(set)?.result) set.questionIndex += 1;
    },
    questionReplaced(practice, { payload: question }: PayloadAction<SetQuestion>) {
      const set = findActiveSet(practice);
      if (set) set.questions[set.questionIndex] = question;
    },
    setDiscarded(practice) {
      const otherEntries = Object.entries(practice.sets).filter(([key]) => key !== practice.activeSetKey);
      practice.sets = Object.fromEntries(otherEntries);
      practice.activeSetKey = null;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(attemptRecorded, (practice, { payload: attempt }) => {
      const { setId, questionIndex, givenAnswer, correct, coins } = attempt;
      const set = Object.values(practice.sets).find(({ id }) => id === setId);
      const question = set?.questions[questionIndex];
      if (!set || !question) return;
      question.result = { givenAnswer, correct, coins };
      // Advancing in the same action keeps a relaunch from showing the result.
      if (isChallenge(set)) set.questionIndex = questionIndex + 1;
    });
  },
});

export const {
  setStarted,
  setContinued,
  setExited,
  hintOpened,
  resultDismissed,
  questionReplaced,
  setDiscarded,
} = practiceSlice.actions;
