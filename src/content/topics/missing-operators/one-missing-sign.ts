import { appendEquation } from '../../../diagrams/equation';
import { appendNote } from '../../../diagrams/note';
import { getItem } from '../../../domain/lists';
import { markBlue, markGreen, markPink, type Step } from '../../../scene';
import { defineTemplate } from '../../define-template';
import { applySign, formatExpression, SIGNS, type Expression, type Sign } from './expression';
import { buildSignRow, type SignRow } from './sign-row';
import { buildRowWithTray } from './sign-tray';
import { appendGapLine, describeRow } from './target-pictures';

const SIGN_NAMES: Record<Sign, string> = { '+': 'plus', '−': 'minus', '×': 'times', '÷': 'divide' };
const MAX_PRODUCT = 48;

interface Model {
  row: SignRow;
  rightSide: Expression;
  first: number;
  second: number;
  sign: Sign;
  result: number;
}

function buildSteps({ row, rightSide, first, second, sign, result }: Model): Step[] {
  const isIncrease = result > first;
  const gap = Math.abs(result - first);
  const tray = { signs: SIGNS, solutionSigns: [sign] };
  const narrowedRow = buildRowWithTray(row, { ...tray, dimmedSigns: isIncrease ? ['−', '÷'] : ['+', '×'] });
  const solvedRow = buildSignRow({
    ...row,
    signs: [sign, ...row.signs.slice(1)],
    highlight: { from: 0, to: 1 },
  });
  const expression = `${first} ${sign} ${second}`;
  return [
    {
      text: `Start with the side that you know: ${formatExpression(rightSide)} = ${markGreen(result)}.`,
      shapes: appendEquation(buildRowWithTray({ ...row, highlight: { from: 2, to: 3 } }, tray), {
        expression: formatExpression(rightSide),
        result,
      }),
    },
    {
      text: isIncrease
        ? `The ${markBlue(first)} must get bigger, so we need plus or times.`
        : `The ${markBlue(first)} must get smaller, so we need minus or divide.`,
      shapes: appendNote(narrowedRow, { text: isIncrease ? 'Bigger' : 'Smaller' }),
    },
    {
      text: `The gap is ${markPink(gap)}. ${isIncrease ? 'Plus' : 'Minus'} would jump ${gap === second ? 'exactly' : 'only'} ${second}.`,
      shapes: appendGapLine(narrowedRow, { start: first, target: result }),
    },
    {
      text: `So the sign is ${SIGN_NAMES[sign]}: ${expression} = ${markGreen(result)}.`,
      shapes: appendEquation(solvedRow, { expression, result }),
    },
  ];
}

export const oneMissingSign = defineTemplate({
  id: 'missing-operators/one-missing-sign',
  title: 'One missing sign',
  kind: 'choice',
  params: {
    second: { min: 2, max: 4 },
    quotient: { min: 2, max: 10 },
    signIndex: { min: 0, max: SIGNS.length - 1 },
    last: { min: 2, max: 9 },
  },
  deriveModel: ({ second, quotient, signIndex, last }) => {
    const first = second * quotient;
    const sign = getItem(SIGNS, signIndex);
    const result = applySign(first, sign, second);
    const rightSide: Expression =
      result > last && last % 2 === 0
        ? { numbers: [result - last, last], signs: ['+'] }
        : { numbers: [result + last, last], signs: ['−'] };
    const row: SignRow = {
      numbers: [first, second, ...rightSide.numbers],
      signs: ['?', '=', ...rightSide.signs],
    };
    return { first, sign, result, rightSide, row };
  },
  satisfiesConstraint: ({ first, second, quotient, last }) =>
    first * second <= MAX_PRODUCT && first - second !== quotient && last !== second,
  computeAnswer: ({ sign }) => SIGN_NAMES[sign],
  buildChoices: ({ first, second }) =>
    SIGNS.map((sign) => ({ id: SIGN_NAMES[sign], label: `${first} ${sign} ${second}` })),
  buildQuestion: ({ row }) => ({
    text: 'A sign has fallen out of the circle. Which sign makes the two sides equal?',
    picture: { shapes: buildSignRow(row), description: describeRow(row) },
  }),
  buildHint: (model) => buildSteps(model).slice(0, 2),
  buildExplanation: (model) => buildSteps(model),
  listMistakes: ({ first, second, result }) =>
    SIGNS.map((sign) => ({
      answer: SIGN_NAMES[sign],
      feedback: `That makes ${applySign(first, sign, second)}, but the other side makes ${result}.`,
    })),
});
