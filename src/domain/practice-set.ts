import { sumBy } from 'es-toolkit';

import type { PracticeSet, SetScope } from './records';

export const TOPIC_SET_SIZE = 5;

export interface SetSummary {
  questionCount: number;
  correctCount: number;
  coins: number;
  starCount: number;
  hasNewStar: boolean;
}

/** At most one set is stored for each key. */
export function getSetKey(scope: SetScope): string {
  return `${scope.kind}/${scope.topicId}`;
}

/** A template id has the form "<topic-id>/<name>". */
export function getTemplateTopicId(templateId: string): string {
  return templateId.replace(/\/.*/, '');
}

export function isSetFinished(set: PracticeSet): boolean {
  return set.questionIndex === set.questions.length;
}

export function summarizeSet(set: PracticeSet, starCount: number): SetSummary {
  return {
    questionCount: set.questions.length,
    correctCount: set.questions.filter(({ result }) => result?.correct).length,
    coins: sumBy(set.questions, ({ result }) => result?.coins ?? 0),
    starCount,
    hasNewStar: starCount > set.initialStarCount,
  };
}
