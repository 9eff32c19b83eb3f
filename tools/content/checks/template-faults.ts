import { countBy, range, uniqBy } from 'es-toolkit';

import { drawParams } from '../../../src/domain/params';
import { createRandom } from '../../../src/domain/random';
import type { Question, Template } from '../../../src/domain/template';
import { findExtremeParams, sampleParams } from '../sample-params';
import { findQuestionFaults, includesNumber, prefixFaults } from './question-faults';

const SEED = 31415;
const DETAIL_SAMPLE_COUNT = 50;
const VARIETY_SAMPLE_COUNT = 150;
const MIN_QUESTION_COUNT = 20;
const MAX_ANSWER_FRACTION = 0.6;
const MAX_REVEALING_HINT_FRACTION = 0.5;
/** Below this fraction, 50 draws too often end in the fixed fallback parameters. */
const MIN_CONSTRAINT_PASS_FRACTION = 0.08;

function getFraction<Item>(items: readonly Item[], predicate: (item: Item) => boolean): number {
  return items.filter(predicate).length / items.length;
}

function doesHintRevealAnswer({ text, clues, answer, buildHint }: Question): boolean {
  return (
    !includesNumber([text, ...clues].join(' '), answer) &&
    buildHint().some((step) => includesNumber(step.text, answer))
  );
}

function findVarietyFaults(template: Template): string[] {
  const questions = sampleParams(template, VARIETY_SAMPLE_COUNT, SEED).map(template.createQuestion);
  const distinctCount = uniqBy(questions, ({ text, clues, picture, choices }) =>
    JSON.stringify([text, clues, picture, choices]),
  ).length;
  const maxAnswerFraction =
    Math.max(...Object.values(countBy(questions, (question) => question.answer))) / questions.length;
  const random = createRandom(SEED);
  const passFraction = getFraction(range(VARIETY_SAMPLE_COUNT), () =>
    template.satisfiesConstraint(drawParams(template, random)),
  );

  const faults: string[] = [];
  if (distinctCount < MIN_QUESTION_COUNT) {
    faults.push(`has ${distinctCount} distinct questions, below ${MIN_QUESTION_COUNT}`);
  }
  if (maxAnswerFraction > MAX_ANSWER_FRACTION) {
    faults.push(
      `one answer has a relative frequency of ${maxAnswerFraction.toFixed(2)}, above ${MAX_ANSWER_FRACTION}`,
    );
  }
  if (passFraction < MIN_CONSTRAINT_PASS_FRACTION) {
    faults.push(
      `constraint has a pass rate of ${passFraction.toFixed(2)}, below ${MIN_CONSTRAINT_PASS_FRACTION}`,
    );
  }
  return faults;
}

/** Checks a seeded sample of questions, extremes included. Reports each kind of fault once. */
export function findTemplateFaults(template: Template): string[] {
  const paramSets = [...findExtremeParams(template), ...sampleParams(template, DETAIL_SAMPLE_COUNT, SEED)];
  const samples = paramSets.map((params) => ({ params, question: template.createQuestion(params) }));
  const occurrences = samples.flatMap(({ params, question }) =>
    findQuestionFaults(question).map((fault) => ({ fault, params })),
  );
  const faults = uniqBy(occurrences, ({ fault }) => fault.replace(/".*"|[-\d.]+/gs, '')).map(
    ({ fault, params }) => `${fault} with ${JSON.stringify(params)}`,
  );
  const revealingFraction =
    template.kind === 'number' ? getFraction(samples, ({ question }) => doesHintRevealAnswer(question)) : 0;
  if (revealingFraction > MAX_REVEALING_HINT_FRACTION) faults.push('hint states the answer');
  return prefixFaults(`${template.id}:`, [...faults, ...findVarietyFaults(template)]);
}
