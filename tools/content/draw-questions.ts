import { range } from 'es-toolkit';

import { generateParams } from '../../src/domain/params';
import { createRandom, shuffleItems } from '../../src/domain/random';
import type { Params, Question, Template } from '../../src/domain/template';

export interface DrawnQuestion {
  params: Params;
  /** Its choices are in display order. */
  question: Question;
}

export interface DrawOptions {
  count: number;
  seed: number;
  /** Replaces the drawn parameters. */
  params?: Params;
}

/** Draws consecutive questions as practice does. The result depends only on the arguments. */
export function drawQuestions(template: Template, options: DrawOptions): DrawnQuestion[] {
  const random = createRandom(options.seed);
  let previousParams: Params | null = null;
  return range(options.count).map(() => {
    const params = options.params ?? generateParams(template, random, previousParams);
    const question = template.createQuestion(params);
    previousParams = params;
    return {
      params,
      question: { ...question, choices: question.choices && shuffleItems(question.choices, random) },
    };
  });
}
