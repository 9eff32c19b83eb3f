import { range, sum } from 'es-toolkit';

import { appendEquation } from '../../../diagrams/equation';
import { getItem, getPermutation } from '../../../domain/lists';
import { markBlue, markGreen, markPink, type Step } from '../../../scene';
import { defineTemplate } from '../../define-template';
import { formatCount } from '../../text';
import { buildRowWithCopies } from './copy-cards';
import { evaluateExpression, formatExpression, type Expression } from './expression';
import { appendGapLine, buildTargetPicture, buildTargetRow } from './target-pictures';

const ADDEND_COUNT = 5;
/** Ordered selections of ADDEND_COUNT digits from 1 to 6. */
const SELECTION_COUNT = 6 * 5 * 4 * 3 * 2;
/** The indexes of the numbers that the closing bracket can follow. */
const LAST_INDEXES = [2, 3, 4, 5];

function addBrackets(plain: Expression, lastIndex: number): Expression {
  return { ...plain, brackets: { from: 1, to: lastIndex } };
}

function buildGapSteps({
  plain,
  factor,
  target,
}: {
  plain: Expression;
  factor: number;
  target: number;
}): Step[] {
  const start = evaluateExpression(plain);
  const equation = { expression: formatExpression(plain), result: start, tone: 'blue' } as const;
  return [
    {
      text: `With no brackets, the ${factor} multiplies only the number beside it. The line makes ${markBlue(start)}.`,
      shapes: appendEquation(buildRowWithCopies(plain, target, 1), equation),
    },
    {
      text: `We need ${markPink(target - start)} more. Each new number that goes in the brackets gets ${formatCount(factor - 1, 'extra copy', 'extra copies')}.`,
      shapes: appendGapLine(buildTargetRow(plain, target), { start, target }),
    },
  ];
}

export const placeBrackets = defineTemplate({
  id: 'missing-operators/place-brackets',
  title: 'Where the brackets go',
  kind: 'choice',
  params: {
    factor: { min: 2, max: 3 },
    selectionIndex: { min: 0, max: SELECTION_COUNT - 1 },
    lastIndex: { min: 2, max: ADDEND_COUNT },
  },
  deriveModel: ({ factor, selectionIndex, lastIndex }) => {
    const addends = getPermutation(range(1, 7), selectionIndex).slice(0, ADDEND_COUNT);
    const plain: Expression = { numbers: [factor, ...addends], signs: ['×', '+', '+', '+', '+'] };
    return { plain, target: evaluateExpression(addBrackets(plain, lastIndex)) };
  },
  computeAnswer: ({ lastIndex }) => `brackets-to-${lastIndex}`,
  buildChoices: ({ plain }) =>
    LAST_INDEXES.map((index) => ({
      id: `brackets-to-${index}`,
      label: formatExpression(addBrackets(plain, index)),
    })),
  buildQuestion: ({ plain, target }) => ({
    text: `This line has lost its brackets. Which brackets make it ${markGreen(target)}?`,
    picture: buildTargetPicture(plain, target),
  }),
  buildHint: (model) => buildGapSteps(model),
  buildExplanation: (model) => {
    const { plain, factor, lastIndex, target } = model;
    const newNumbers = plain.numbers.slice(2, lastIndex + 1);
    const newTotal = markPink(sum(newNumbers));
    const reason = newNumbers.length > 1 ? `${newNumbers.join(' + ')} =` : 'The first new number is';
    const labels = range(factor - 1).map(() => `copy of ${newTotal}`);
    const gap = { start: evaluateExpression(plain), target, jumpCount: factor - 1, labels };
    const expression = formatExpression(addBrackets(plain, lastIndex));
    const solvedShapes = buildRowWithCopies(plain, target, lastIndex);
    return [
      ...buildGapSteps(model),
      {
        text: `So the new numbers must add up to ${factor === 2 ? 'the whole' : 'half of the'} gap, ${newTotal}.`,
        shapes: appendGapLine(buildTargetRow(plain, target), gap),
      },
      {
        text: `${reason} ${newTotal}. So the brackets close after the ${getItem(newNumbers, -1)}.`,
        frames: range(1, lastIndex).map((index) => buildRowWithCopies(plain, target, index)),
        shapes: solvedShapes,
      },
      {
        text: `Now the line makes ${markGreen(target)}. We hit the target!`,
        shapes: appendEquation(solvedShapes, { expression, result: target }),
      },
    ];
  },
  listMistakes: ({ plain, lastIndex }) =>
    LAST_INDEXES.map((index) => ({
      answer: `brackets-to-${index}`,
      feedback: `That makes ${evaluateExpression(addBrackets(plain, index))}. The times sign works on too ${index < lastIndex ? 'few' : 'many'} numbers.`,
    })),
});
