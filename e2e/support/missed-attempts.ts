import { EMPTY_ANSWER } from '../../src/domain/grading';
import type { Attempt } from '../../src/domain/records';
import { drawTopicQuestions, getQuestion, TOPIC } from './content';
import { buildAttempt } from './seed';

/** Returns wrong attempts on the first templates of TOPIC, with valid parameters. */
export function buildMissedAttempts(attemptCount: number): Attempt[] {
  return drawTopicQuestions(TOPIC.id)
    .slice(0, attemptCount)
    .map((stored) => ({
      ...buildAttempt(stored.templateId, false),
      params: stored.params,
      givenAnswer: getQuestion(stored).mistakes[0]?.answer ?? EMPTY_ANSWER,
    }));
}
