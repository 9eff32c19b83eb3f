import type { NumberLineLayout } from '../../../diagrams/number-line';
import { markBlue, markGreen, markPink, markTone, type Step } from '../../../scene';
import {
  buildMatchBand,
  buildMismatchCross,
  buildSideLine,
  evaluateSide,
  formatSide,
  SIDE_TONES,
  type Side,
} from './side-lines';
import { buildSignRow, type SignRow } from './sign-row';

const SIDE_SPANS = { left: { from: 0, to: 1 }, right: { from: 2, to: 3 } };

interface Model {
  left: Side;
  right: Side;
  /** The side with the larger jump. */
  longSide: Side;
  shortSide: Side;
  result: number;
}

/** Returns the row of the equation with the signs of solvedSides in their slots. */
export function createEquationRow({ left, right }: Model, solvedSides: readonly Side[] = []): SignRow {
  return {
    numbers: [left.start, left.jump, right.start, right.jump],
    signs: [
      solvedSides.includes(left) ? left.sign : '?',
      '=',
      solvedSides.includes(right) ? right.sign : '?',
    ],
    tones: { 0: SIDE_TONES.left, 1: SIDE_TONES.left, 2: SIDE_TONES.right, 3: SIDE_TONES.right },
  };
}

/** The range covers both start values and the larger jump in either direction. */
function computeLayout({ longSide, shortSide }: Model): NumberLineLayout {
  return {
    min: Math.min(longSide.start - longSide.jump, shortSide.start),
    max: Math.max(longSide.start + longSide.jump, shortSide.start),
  };
}

/** Shows that the sides cannot be equal when the larger jump increases their difference. */
export function buildContradictionSteps(model: Model): Step[] {
  const { left, right, longSide, shortSide } = model;
  const layout = computeLayout(model);
  const row = createEquationRow(model);
  const wrongSign = longSide.sign === '+' ? '−' : '+';
  const reversedSide: Side = { ...longSide, sign: wrongSign };
  const shortJump = markTone(SIDE_TONES[shortSide.name], shortSide.jump);
  return [
    {
      text: `The sides start at ${markBlue(left.start)} and ${markPink(right.start)}. Each makes one jump, and they must meet.`,
      shapes: [...buildSignRow(row), ...buildSideLine(layout, left), ...buildSideLine(layout, right)],
    },
    {
      text: `Look at the bigger jump. If it goes away from the other side, a jump of ${shortJump} cannot catch up.`,
      shapes: [
        ...buildSignRow({ ...row, highlight: SIDE_SPANS[longSide.name] }),
        ...buildSideLine(layout, reversedSide, 'grey'),
        ...buildSideLine(layout, { ...shortSide, sign: wrongSign }, 'grey'),
        buildMismatchCross(layout, evaluateSide(reversedSide)),
      ],
    },
  ];
}

/** Deduces the sign of longSide, then that of shortSide. */
export function buildSignSteps(model: Model): Step[] {
  const { left, right, longSide, shortSide, result } = model;
  const layout = computeLayout(model);
  const solvedRow = createEquationRow(model, [left, right]);
  const longLine = buildSideLine(layout, longSide, 'green');
  const solvedLines = [...longLine, ...buildSideLine(layout, shortSide, 'green')];
  return [
    {
      text: `So the bigger jump must go towards the other side: ${formatSide(longSide)} = ${markGreen(result)}.`,
      shapes: [
        ...buildSignRow({ ...createEquationRow(model, [longSide]), highlight: SIDE_SPANS[longSide.name] }),
        ...longLine,
        ...buildSideLine(layout, shortSide),
      ],
    },
    {
      text: `The other side must get ${shortSide.sign === '+' ? 'bigger' : 'smaller'} to meet it: ${formatSide(shortSide)} = ${markGreen(result)}.`,
      shapes: [...buildSignRow({ ...solvedRow, highlight: SIDE_SPANS[shortSide.name] }), ...solvedLines],
    },
    {
      text: `The sides meet, so ${formatSide(left)} = ${formatSide(right)}.`,
      shapes: [buildMatchBand(layout, result), ...buildSignRow(solvedRow), ...solvedLines],
    },
  ];
}
