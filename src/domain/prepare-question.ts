import { sortBy, xor } from 'es-toolkit';
import { lruMemoize } from 'reselect';

import type { Step } from '../scene';
import { parseNumberAnswer } from './grading';
import { findParamsError } from './params';
import type { SetQuestion } from './records';
import type { Mistake, Params, Question, Template } from './template';

/** A question with every part evaluated, so that showing it cannot throw. `choices` is in display order. */
export interface PreparedQuestion extends Question {
  template: Template;
  mistakes: Mistake[];
  hint: Step[];
  explanation: Step[];
}

type QuestionInput = Pick<SetQuestion, 'params' | 'choiceIds'>;

/** Throws when the answer cannot be entered. */
export function assertAnswerable({ answer, choices }: Question): void {
  const isAnswerable = choices
    ? choices.some(({ id }) => id === answer)
    : parseNumberAnswer(answer) === answer;
  if (!isAnswerable) throw new Error(`Answer "${answer}" is not a valid input`);
}

function evaluateQuestion(template: Template, params: Params, choiceIds: string[] | null): PreparedQuestion {
  const paramsError = findParamsError(template, params);
  if (paramsError !== null) throw new Error(paramsError);

  const question = template.createQuestion(params);
  const { choices } = question;
  const displayedIds = choiceIds ?? [];
  const expectedIds = choices?.map(({ id }) => id) ?? [];
  if (xor(displayedIds, expectedIds).length > 0) {
    throw new Error(`choiceIds [${displayedIds}] are not a permutation of [${expectedIds}]`);
  }
  assertAnswerable(question);

  return {
    ...question,
    template,
    choices: choices && sortBy(choices, [({ id }) => displayedIds.indexOf(id)]),
    mistakes: question.listMistakes(),
    hint: question.buildHint(),
    explanation: question.buildExplanation(),
  };
}

/** Holds the question on screen, which grading evaluates again, and the next one. */
const evaluateCachedQuestion = lruMemoize(evaluateQuestion, { maxSize: 2 });

/** Throws when params or choiceIds do not fit the template, or when a part of the question is faulty. */
export function prepareQuestion(template: Template, { params, choiceIds }: QuestionInput): PreparedQuestion {
  return evaluateCachedQuestion(template, params, choiceIds);
}
