import { sumBy } from 'es-toolkit';

import type { Attempt, PracticeSet, QuestionResult, SetQuestion, SetScope } from './records';

export const TOPIC_SET_SIZE = 5;
export const REVIEW_SCOPE: SetScope = { kind: 'review' };

export interface SetSummary {
  questionCount: number;
  correctCount: number;
  coins: number;
}

/** At most one set is stored for each key. */
export function getSetKey(scope: SetScope): string {
  switch (scope.kind) {
    case 'topic':
      return `topic/${scope.topicId}`;
    case 'challenge':
      return `challenge/${scope.unitId}`;
    case 'review':
      return 'review';
  }
}

/** A challenge has no hints, and shows no result before its last answer. */
export function isChallenge(set: PracticeSet | undefined): boolean {
  return set?.scope.kind === 'challenge';
}

/** A template id has the form "<topic-id>/<name>". */
export function getTemplateTopicId(templateId: string): string {
  return templateId.replace(/\/.*/, '');
}

/** Returns undefined when the set is finished or undefined. */
export function findCurrentQuestion(set: PracticeSet | undefined): SetQuestion | undefined {
  return set?.questions[set.questionIndex];
}

export function isSetFinished(set: PracticeSet): boolean {
  return set.questionIndex === set.questions.length;
}

export function summarizeSet(set: PracticeSet): SetSummary {
  return {
    questionCount: set.questions.length,
    correctCount: set.questions.filter(({ result }) => result?.correct).length,
    coins: sumBy(set.questions, ({ result }) => result?.coins ?? 0),
  };
}

/** `result` grades the current question. Returns no field unless that question is the last. */
export function getCompletionFields(set: PracticeSet, result: QuestionResult): Pick<Attempt, 'completedSet'> {
  if (set.questionIndex < set.questions.length - 1) return {};
  const correctCount = summarizeSet(set).correctCount + Number(result.correct);
  return { completedSet: { scope: set.scope, correctCount } };
}
