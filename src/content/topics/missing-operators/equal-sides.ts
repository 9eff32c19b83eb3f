import { getItem } from '../../../domain/lists';
import { defineTemplate } from '../../define-template';
import { buildContradictionSteps, buildSignSteps, createEquationRow } from './equal-sides-steps';
import { evaluateSide, formatSide, type Side } from './side-lines';
import { buildSignRow } from './sign-row';
import { describeRow } from './target-pictures';

const SIDE_SIGNS = ['+', '−'] as const;
const MIN_JUMP_DIFFERENCE = 2;

type Equation = Record<Side['name'], Side>;

function createSide(name: Side['name'], signIndex: number, jump: number, result: number): Side {
  const sign = getItem(SIDE_SIGNS, signIndex);
  return { name, start: sign === '+' ? result - jump : result + jump, sign, jump };
}

/** Lists the equation with every combination of SIDE_SIGNS. */
function listOptions({ left, right }: Equation): Equation[] {
  return SIDE_SIGNS.flatMap((leftSign) =>
    SIDE_SIGNS.map((rightSign) => ({
      left: { ...left, sign: leftSign },
      right: { ...right, sign: rightSign },
    })),
  );
}

function formatChoiceId({ left, right }: Equation): string {
  return `${left.sign}=${right.sign}`;
}

export const equalSides = defineTemplate({
  id: 'missing-operators/equal-sides',
  title: 'Signs that make two sides equal',
  kind: 'choice',
  params: {
    result: { min: 12, max: 35 },
    leftJump: { min: 3, max: 9 },
    rightJump: { min: 3, max: 9 },
    leftSignIndex: { min: 0, max: SIDE_SIGNS.length - 1 },
    rightSignIndex: { min: 0, max: SIDE_SIGNS.length - 1 },
  },
  deriveModel: ({ result, leftJump, rightJump, leftSignIndex, rightSignIndex }) => {
    const left = createSide('left', leftSignIndex, leftJump, result);
    const right = createSide('right', rightSignIndex, rightJump, result);
    const [longSide, shortSide] = leftJump > rightJump ? [left, right] : [right, left];
    return { left, right, longSide, shortSide };
  },
  satisfiesConstraint: ({ longSide, shortSide }) =>
    longSide.jump - shortSide.jump >= MIN_JUMP_DIFFERENCE &&
    [longSide, shortSide].every(({ start, jump }) => start > jump),
  computeAnswer: (model) => formatChoiceId(model),
  buildChoices: (model) =>
    listOptions(model).map((option) => ({
      id: formatChoiceId(option),
      label: `${formatSide(option.left)} = ${formatSide(option.right)}`,
    })),
  buildQuestion: (model) => {
    const row = createEquationRow(model);
    return {
      text: 'Each circle needs a plus or a minus. Which signs make the two sides equal?',
      picture: { shapes: buildSignRow(row), description: describeRow(row) },
    };
  },
  buildHint: (model) => buildContradictionSteps(model),
  buildExplanation: (model) => [...buildContradictionSteps(model), ...buildSignSteps(model)],
  listMistakes: (model) =>
    listOptions(model).map((option) => ({
      answer: formatChoiceId(option),
      feedback: `One side makes ${evaluateSide(option.left)}, but the other side makes ${evaluateSide(option.right)}.`,
    })),
});
