import { range } from 'es-toolkit';

import { buildCard } from '../../../diagrams/card';
import { appendEquation } from '../../../diagrams/equation';
import { markBlue, markGreen, markPink, getShape, type Shape, type Step } from '../../../scene';
import { defineTemplate } from '../../define-template';
import { evaluateExpression, formatExpression, type Expression, type Span } from './expression';
import { appendGapLine, buildTargetPicture, buildTargetRow } from './target-pictures';

const COPY_SIZE = { width: 34, height: 28, fontSize: 20 };
const FIRST_COPY_Y = 44;
const COPY_PITCH = 35;
const BRACKET_OPTIONS: Span[] = [
  { from: 1, to: 2 },
  { from: 1, to: 3 },
  { from: 1, to: 4 },
  { from: 2, to: 3 },
];

interface Model {
  plain: Expression;
  factor: number;
  target: number;
}

function formatChoiceId({ from, to }: Span): string {
  return `brackets-${from}-${to}`;
}

/** The row with the numbers up to lastIndex multiplied, and the additional copies of each below it. */
function buildCopies({ plain, factor, target }: Model, lastIndex: number): Shape[] {
  const row = buildTargetRow(
    { ...plain, brackets: lastIndex > 1 ? { from: 1, to: lastIndex } : undefined },
    target,
  );
  const copies = plain.numbers.slice(1, lastIndex + 1).flatMap((text, index) =>
    range(factor - 1).map((copyIndex) => {
      const position = {
        x: getShape(row, `row-number-${index + 1}`).x,
        y: FIRST_COPY_Y + copyIndex * COPY_PITCH,
      };
      const tone = index === 0 ? undefined : 'pink';
      return buildCard({
        id: `copy-${index}-${copyIndex}`,
        text,
        tone,
        ...position,
        ...COPY_SIZE,
        entrance: 'drop',
      });
    }),
  );
  return [...row, ...copies];
}

function buildOpeningSteps(model: Model): Step[] {
  const { plain, factor, target } = model;
  const start = evaluateExpression(plain);
  return [
    {
      text: `With no brackets, only one number counts ${factor} times. The line makes ${markBlue(start)}.`,
      shapes: appendEquation(buildCopies(model, 1), {
        expression: formatExpression(plain),
        result: start,
        tone: 'blue',
      }),
    },
    {
      text: `We need ${markPink(target - start)} more. Brackets after the times sign make more numbers count ${factor} times.`,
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
    first: { min: 1, max: 6 },
    second: { min: 1, max: 6 },
    third: { min: 1, max: 6 },
    fourth: { min: 1, max: 6 },
    lastIndex: { min: 2, max: 4 },
  },
  deriveModel: ({ factor, first, second, third, fourth, lastIndex }) => {
    const plain: Expression = {
      numbers: [factor, first, second, third, fourth],
      signs: ['×', '+', '+', '+'],
    };
    const brackets = { from: 1, to: lastIndex };
    return { plain, brackets, target: evaluateExpression({ ...plain, brackets }) };
  },
  satisfiesConstraint: ({ first, second, third, fourth }) => first + second + third + fourth <= 15,
  computeAnswer: ({ brackets }) => formatChoiceId(brackets),
  buildChoices: ({ plain }) =>
    BRACKET_OPTIONS.map((brackets) => ({
      id: formatChoiceId(brackets),
      label: formatExpression({ ...plain, brackets }),
    })),
  buildQuestion: ({ plain, target }) => ({
    text: `This line has lost its brackets. Which brackets make it ${markGreen(target)}?`,
    picture: buildTargetPicture(plain, target),
  }),
  buildHint: (model) => buildOpeningSteps(model),
  buildExplanation: (model) => {
    const { plain, brackets, lastIndex, target } = model;
    const expression = formatExpression({ ...plain, brackets });
    const solvedShapes = buildCopies(model, lastIndex);
    return [
      ...buildOpeningSteps(model),
      {
        text: `Stretch the brackets until the new copies add up to ${markPink(target - evaluateExpression(plain))}.`,
        frames: range(1, lastIndex).map((index) => buildCopies(model, index)),
        shapes: solvedShapes,
      },
      {
        text: `${expression} = ${markGreen(target)}. We hit the target!`,
        shapes: appendEquation(solvedShapes, { expression, result: target }),
      },
    ];
  },
  listMistakes: ({ plain, target }) =>
    BRACKET_OPTIONS.map((brackets) => {
      const result = evaluateExpression({ ...plain, brackets });
      return {
        answer: formatChoiceId(brackets),
        feedback: `That makes ${result}. The times sign works on too ${result < target ? 'few' : 'many'} numbers.`,
      };
    }),
});
