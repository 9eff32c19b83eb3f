import { sortBy, xor } from 'es-toolkit';

import type { Step } from '../scene';
import { parseNumberAnswer } from './grading';
import { findParamsError } from './params';
import type { SetQuestion } from './records';
import type { Mistake, Question, Template } from './template';

/** A question with every part evaluated, so that showing it cannot throw. `choices` is in display order. */
export interface PreparedQuestion extends Question {
  template: Template;
  mistakes: Mistake[];
  hint: Step[];
  explanation: Step[];
}

/** Throws when params or choiceIds do not fit the template, or when the question cannot be answered. */
export function prepareQuestion(
  template: Template,
  { params, choiceIds }: Pick<SetQuestion, 'params' | 'choiceIds'>,
): PreparedQuestion {
  const paramsError = findParamsError(template, params);
  if (paramsError !== null) throw new Error(paramsError);

  const question = template.createQuestion(params);
  const { answer, choices } = question;
  const displayedIds = choiceIds ?? [];
  const expectedIds = choices?.map(({ id }) => id) ?? [];
  if (xor(displayedIds, expectedIds).length > 0) {
    throw new Error(`choiceIds [${displayedIds}] are not a permutation of [${expectedIds}]`);
  }
  const isAnswerable = choices ? expectedIds.includes(answer) : parseNumberAnswer(answer) === answer;
  if (!isAnswerable) throw new Error(`Answer "${answer}" is not a valid input`);

  return {
    ...question,
    template,
    choices: choices && sortBy(choices, [({ id }) => displayedIds.indexOf(id)]),
    mistakes: question.listMistakes(),
    hint: question.buildHint(),
    explanation: question.buildExplanation(),
  };
}
