import { range, sum, uniq } from 'es-toolkit';

import { appendEquation } from '../../../diagrams/equation';
import { getCyclicItem, getItem } from '../../../domain/lists';
import { markGreen, markPink } from '../../../scene';
import { defineTemplate } from '../../define-template';
import { formatList } from '../../text';
import { evaluateExpression, formatExpression, type Sign } from './expression';
import { buildAllPlusStep, buildSignFlipStep, buildHalfGapStep } from './gap-steps';
import { appendGapLine, buildTargetPicture, buildTargetRow } from './target-pictures';

const CHOICE_COUNT = 4;
const SIGN_PATTERNS: Sign[][] = [
  ['−', '+', '+'],
  ['−', '−', '+'],
  ['+', '−', '+'],
  ['+', '−', '−'],
  ['+', '+', '−'],
  ['−', '+', '−'],
];

export const plusOrMinus = defineTemplate({
  id: 'missing-operators/plus-or-minus',
  title: 'Plus or minus for a target',
  kind: 'choice',
  params: {
    first: { min: 10, max: 25 },
    second: { min: 1, max: 9 },
    third: { min: 1, max: 9 },
    fourth: { min: 1, max: 9 },
    patternIndex: { min: 0, max: SIGN_PATTERNS.length - 1 },
    choiceOffset: { min: 0, max: CHOICE_COUNT - 1 },
  },
  deriveModel: ({ first, second, third, fourth, patternIndex, choiceOffset }) => {
    const numbers = [first, second, third, fourth];
    const signs = getItem(SIGN_PATTERNS, patternIndex);
    const firstOptionIndex = patternIndex - choiceOffset;
    const options = range(CHOICE_COUNT).map((index) =>
      getCyclicItem(SIGN_PATTERNS, firstOptionIndex + index),
    );
    return { numbers, signs, options, target: evaluateExpression({ numbers, signs }) };
  },
  satisfiesConstraint: ({ first, second, third, fourth }) => {
    const subtractedTotals = [second, third, fourth, second + third, second + fourth, third + fourth];
    return uniq(subtractedTotals).length === subtractedTotals.length && Math.max(...subtractedTotals) < first;
  },
  computeAnswer: ({ signs }) => signs.join(''),
  buildChoices: ({ numbers, options }) =>
    options.map((signs) => ({ id: signs.join(''), label: formatExpression({ numbers, signs }) })),
  buildQuestion: ({ numbers, target }) => ({
    text: `Each circle needs a plus or a minus. Which line makes ${markGreen(target)}?`,
    picture: buildTargetPicture({ numbers, signs: ['?', '?', '?'] }, target),
  }),
  buildHint: (model) => [buildAllPlusStep(model), buildSignFlipStep(model)],
  buildExplanation: (model) => {
    const { numbers, signs, target } = model;
    const subtractedIndexes = signs.flatMap((sign, index) => (sign === '−' ? [index + 1] : []));
    const subtractedText = formatList(subtractedIndexes.map((index) => markPink(getItem(numbers, index))));
    const tones = Object.fromEntries(subtractedIndexes.map((index) => [index, 'pink' as const]));
    const gap = { start: sum(numbers), target, jumpCount: 2 };
    const expression = formatExpression({ numbers, signs });
    return [
      buildAllPlusStep(model),
      buildSignFlipStep(model),
      buildHalfGapStep(model),
      {
        text:
          subtractedIndexes.length > 1
            ? `${subtractedText} make that together, so they each get a minus.`
            : `So the ${subtractedText} gets the minus.`,
        shapes: appendGapLine(buildTargetRow({ numbers, signs, tones }, target), gap),
      },
      {
        text: `${expression} = ${markGreen(target)}. We hit the target!`,
        shapes: appendEquation(buildTargetRow({ numbers, signs, tones }, target), {
          expression,
          result: target,
        }),
      },
    ];
  },
  listMistakes: ({ numbers, options, target }) =>
    options.map((signs) => {
      const result = evaluateExpression({ numbers, signs });
      return {
        answer: signs.join(''),
        feedback: `That makes ${result}. It takes away too ${result < target ? 'much' : 'little'}.`,
      };
    }),
});
