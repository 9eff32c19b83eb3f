import { mapValues } from 'es-toolkit';

import { markBlue, markGreen, markPink, type Step } from '../../../scene';
import { defineTemplate } from '../../define-template';
import { buildRuleSketch, buildSorting, SORTING_ORDER, type RuleRings } from './rule-rings';

function buildBothRulesStep(model: RuleRings): Step {
  return {
    text: 'The middle is inside both rings. A number there must fit both rules.',
    shapes: buildSorting(model, 0, ['both']),
  };
}

export const numberInOverlap = defineTemplate({
  id: 'inclusion-exclusion/number-in-overlap',
  title: 'Two rules at once',
  kind: 'choice',
  params: {
    limitTens: { min: 2, max: 8 },
    remainder: { min: 0, max: 1 },
    comparisonIndex: { min: 0, max: 1 },
    insideOffset: { min: 1, max: 6 },
    outsideOffset: { min: 1, max: 6 },
  },
  variableWords: ['even', 'odd', 'more than', 'less than'],
  deriveModel: ({ limitTens, remainder, comparisonIndex, insideOffset, outsideOffset }) => {
    const limit = limitTens * 10;
    const direction = comparisonIndex === 0 ? 1 : -1;
    // Signed distances from the even limit. A positive distance satisfies the size rule.
    const distances = {
      both: 2 * insideOffset - remainder,
      second: 2 * outsideOffset + 1 - remainder,
      first: remainder - 2 * outsideOffset,
      neither: remainder - 1 - 2 * insideOffset,
    };
    // Further from the limit than any choice.
    const sampleDistances = { first: remainder - 16, second: 15 + remainder };
    return {
      samples: mapValues(sampleDistances, (distance) => limit + direction * distance),
      numbers: mapValues(distances, (distance) => limit + direction * distance),
      parity: remainder === 0 ? 'even' : 'odd',
      sizeRule: `${direction === 1 ? 'more' : 'less'} than ${limit}`,
    };
  },
  computeAnswer: ({ numbers }) => String(numbers.both),
  buildChoices: ({ numbers }) =>
    Object.values(numbers).map((value) => ({ id: String(value), label: String(value) })),
  buildQuestion: ({ numbers, samples, parity, sizeRule }) => ({
    text: `The blue ring holds ${markBlue(parity)} numbers. The pink ring holds numbers that are ${markPink(sizeRule)}. Which number belongs in the middle?`,
    picture: {
      shapes: buildRuleSketch({ numbers, parity, sizeRule }, samples),
      description: `Two rings overlap. ${samples.first} is in the blue ring only, and ${samples.second} in the pink ring only. A question mark is in the middle.`,
    },
  }),
  buildHint: (model) => [
    buildBothRulesStep(model),
    {
      text: `Use one rule at a time. Which numbers are ${markBlue(model.parity)}?`,
      shapes: buildSorting(model, 0, ['first', 'both']),
    },
  ],
  buildExplanation: (model) => {
    const { numbers } = model;
    const parity = markBlue(model.parity);
    const sizeRule = markPink(model.sizeRule);
    const sentences = {
      neither: `${numbers.neither} is not ${parity}, and not ${sizeRule}. It stays outside both rings.`,
      first: `${numbers.first} is ${parity}, but not ${sizeRule}. It goes in the blue ring only.`,
      second: `${numbers.second} is ${sizeRule}, but not ${parity}. It goes in the pink ring only.`,
      both: `${markGreen(numbers.both)} is ${parity} and ${sizeRule}. It belongs in the middle.`,
    };
    const sortingSteps = SORTING_ORDER.map((region, index) => ({
      text: sentences[region],
      shapes: buildSorting(model, index + 1, [region]),
    }));
    return [buildBothRulesStep(model), ...sortingSteps];
  },
  listMistakes: ({ numbers }) => [
    { answer: String(numbers.first), feedback: 'That number fits only the rule of the blue ring.' },
    { answer: String(numbers.second), feedback: 'That number fits only the rule of the pink ring.' },
    {
      answer: String(numbers.neither),
      feedback: 'That number breaks both rules. It belongs outside the rings.',
    },
  ],
});
