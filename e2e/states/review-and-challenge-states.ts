import { range } from 'es-toolkit';

import { CHALLENGE_SET_SIZE } from '../../src/domain/challenge';
import { gradeAnswer } from '../../src/domain/grading';
import { getCyclicItem } from '../../src/domain/lists';
import { REVIEW_SCOPE } from '../../src/domain/practice-set';
import { REVIEW_SET_SIZE } from '../../src/domain/review';
import { drawTopicQuestions, getQuestion, TOPIC } from '../support/content';
import { buildAttempt, buildSet } from '../support/seed';
import type { AppState } from './app-state';

const CHALLENGE_SCOPE = { kind: 'challenge', unitId: TOPIC.unitId } as const;
const CHALLENGE_ROUTE = `/challenge/${TOPIC.unitId}`;
const DUE_ATTEMPTS = TOPIC.templateIds.map((id) => buildAttempt(id, true));
const TOPIC_QUESTIONS = drawTopicQuestions(TOPIC.id);

/** An active set with answeredCount answers, of which the first correctCount are correct. */
function buildSetSeed(scope, answeredCount, correctCount) {
  const questionCount = scope === REVIEW_SCOPE ? REVIEW_SET_SIZE : CHALLENGE_SET_SIZE;
  const questions = range(questionCount).map((index) => {
    const stored = getCyclicItem(TOPIC_QUESTIONS, index);
    const { answer } = getQuestion(stored);
    const givenAnswer = index < correctCount ? answer : String(Number(answer) + 1);
    return { ...stored, result: index < answeredCount ? gradeAnswer(givenAnswer, answer, false) : null };
  });
  const lastAttempt = {
    ...buildAttempt(TOPIC.templateIds[0], true, new Date()),
    completedSet: { scope, correctCount },
  };
  return {
    activeSet: { ...buildSet(), scope, questions, questionIndex: answeredCount },
    attempts: answeredCount === questionCount ? [...DUE_ATTEMPTS, lastAttempt] : DUE_ATTEMPTS,
  };
}

const FINISHED_REVIEW = buildSetSeed(REVIEW_SCOPE, 5, 4);
const UNFINISHED_CHALLENGE = buildSetSeed(CHALLENGE_SCOPE, 3, 2);
const SILVER_CHALLENGE = buildSetSeed(CHALLENGE_SCOPE, 10, 8);

export const REVIEW_AND_CHALLENGE_STATES: AppState[] = [
  {
    name: 'review-offered',
    isVariant: true,
    seed: { attempts: DUE_ATTEMPTS },
    route: '/',
    expectedText: 'Daily review',
  },
  {
    name: 'review-resumed',
    isVariant: true,
    seed: buildSetSeed(REVIEW_SCOPE, 2, 1),
    route: '/',
    buttonNames: ['Close practice'],
    expectedText: 'Question 3 of 5',
  },
  {
    name: 'review-summary',
    isVariant: true,
    seed: FINISHED_REVIEW,
    route: '/practice',
    expectedText: 'Review done!',
  },
  {
    name: 'review-done',
    seed: FINISHED_REVIEW,
    route: '/',
    buttonNames: ['Go Home'],
    expectedText: 'Today’s review is done!',
  },
  { name: 'challenge-new', isVariant: true, route: CHALLENGE_ROUTE, expectedText: 'Start challenge' },
  {
    name: 'challenge-resumed',
    isVariant: true,
    seed: UNFINISHED_CHALLENGE,
    route: CHALLENGE_ROUTE,
    expectedText: 'Question 4 of 10',
  },
  { name: 'challenge-won', seed: SILVER_CHALLENGE, route: CHALLENGE_ROUTE, expectedText: 'Play again' },
  { name: 'challenge-question', seed: UNFINISHED_CHALLENGE, route: '/practice', expectedText: '4 / 10' },
  {
    name: 'challenge-no-medal',
    isVariant: true,
    seed: buildSetSeed(CHALLENGE_SCOPE, 10, 3),
    route: '/practice',
    expectedText: 'Good effort!',
  },
  {
    name: 'challenge-gold',
    seed: buildSetSeed(CHALLENGE_SCOPE, 10, 10),
    route: '/practice',
    expectedText: 'Gold medal!',
  },
  {
    name: 'challenge-answer',
    seed: SILVER_CHALLENGE,
    route: '/practice',
    buttonNames: ['Question 9, wrong'],
    expectedText: 'Your answer',
  },
  {
    name: 'challenge-tile',
    isVariant: true,
    seed: SILVER_CHALLENGE,
    route: '/',
    buttonNames: ['Done', 'Back'],
    expectedText: /^Silver medal$/,
  },
];
