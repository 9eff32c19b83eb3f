import { buildArrow } from '../../../diagrams/arrow';
import { buildCharacter } from '../../../diagrams/character';
import {
  buildNumberLine,
  getLinePoint,
  type NumberLineJump,
  type NumberLineMark,
} from '../../../diagrams/number-line';
import type { Shape } from '../../../scene';
import { formatSign } from './term-row';

const LAYOUT = { min: -1, max: 1, length: 260 };
const RESULT_POSITION = 0.44;
const CORRECTION_Y = 39;

export interface Overshoot {
  start: number;
  /** Negative for a subtraction. */
  roundChange: number;
  /** The signed amount that is added after roundChange. */
  correction: number;
}

type OvershootStage = 'start' | 'jumped' | 'correction-unknown' | 'corrected';

function formatChange(change: number): string {
  return `${formatSign(change)}${Math.abs(change)}`;
}

/** Rabbit jumps by a round number and hops back. The line is not to scale. */
export function buildOvershootLine(
  { start, roundChange, correction }: Overshoot,
  stage: OvershootStage,
): Shape[] {
  const direction = Math.sign(roundChange);
  const isCorrected = stage === 'corrected';
  const hasCorrection = isCorrected || stage === 'correction-unknown';
  const startMark: NumberLineMark = { value: -direction, label: start };
  const roundMark: NumberLineMark = { value: direction, label: start + roundChange, tone: 'blue' };
  const resultLabel = isCorrected ? start + roundChange + correction : '?';
  const resultMark: NumberLineMark = {
    value: direction * RESULT_POSITION,
    label: resultLabel,
    tone: 'green',
  };
  const rabbitMark = {
    start: startMark,
    jumped: roundMark,
    'correction-unknown': roundMark,
    corrected: resultMark,
  }[stage];

  const marks = [startMark];
  const jumps: NumberLineJump[] = [];
  if (stage !== 'start') {
    marks.push(roundMark);
    jumps.push({
      from: startMark.value,
      to: roundMark.value,
      label: formatChange(roundChange),
      tone: 'blue',
      bend: 84,
      fontSize: 22,
    });
  }
  if (hasCorrection) marks.push(resultMark);
  const correctionArrow = buildArrow({
    id: 'correction',
    from: { ...getLinePoint(LAYOUT, roundMark.value), y: CORRECTION_Y },
    to: { ...getLinePoint(LAYOUT, resultMark.value), y: CORRECTION_Y },
    bend: -9,
    label: isCorrected ? formatChange(correction) : '?',
    tone: 'pink',
    fontSize: 20,
  });
  const { x } = getLinePoint(LAYOUT, rabbitMark.value);
  return [
    ...buildNumberLine({ id: 'line', layout: LAYOUT, marks, jumps }),
    ...(hasCorrection ? correctionArrow : []),
    buildCharacter({ id: 'Rabbit', name: 'Rabbit', x, y: -5, size: 42, arcHeight: isCorrected ? 18 : 50 }),
  ];
}
