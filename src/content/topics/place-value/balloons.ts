import { getCenteredOffset } from '../../../diagrams/spacing';
import {
  createEllipse,
  createGroup,
  createLabel,
  createPath,
  markBlue,
  markPurple,
  TONES,
} from '../../../scene';
import type { Shape, Tone } from '../../../scene';

const PITCH = 63;

export interface Balloon {
  /** A three-digit number. */
  value: number;
  tone: Tone;
}

function buildBalloon({ value, tone }: Balloon, x: number): Shape {
  const { bright, tint } = TONES[tone];
  const children = [
    createPath({ id: 'string', data: 'M0 38Q-8 50 0 60T0 80', stroke: TONES.grey.bright, strokeWidth: 2 }),
    createPath({ id: 'knot', data: 'M0 33L6 42H-6Z', fill: bright }),
    createEllipse({ id: 'body', radiusX: 29, radiusY: 35, fill: tint, stroke: bright }),
    createLabel({ id: 'text', text: value, fontSize: 23 }),
  ];
  return createGroup({ id: `balloon-${value}`, x, origin: { x: 0, y: 0 }, arcHeight: 16, children });
}

function formatDigitValue(value: number, digitIndex: number): string {
  const digit = String(value).charAt(digitIndex);
  return digitIndex === 0 ? markPurple(`${digit}00`) : markBlue(`${digit}0`);
}

export function getHundredsDigit({ value }: Balloon): number {
  return Math.floor(value / 100);
}

/**
 * A row of numbered balloons. With digitIndex, the value of that digit is shown above each.
 * The tens are shown only for balloons that share their hundreds digit with another.
 */
export function buildBalloons(balloons: readonly Balloon[], digitIndex?: 0 | 1): Shape[] {
  return balloons.flatMap((balloon, index) => {
    const x = getCenteredOffset(index, balloons.length, PITCH);
    const hasTie = balloons.some(
      (other) => other !== balloon && getHundredsDigit(other) === getHundredsDigit(balloon),
    );
    if (digitIndex === undefined || (digitIndex === 1 && !hasTie)) return [buildBalloon(balloon, x)];
    const text = formatDigitValue(balloon.value, digitIndex);
    const label = createLabel({
      id: `digits-${balloon.value}`,
      text,
      x,
      y: -55,
      fontSize: 24,
      arcHeight: 16,
    });
    return [buildBalloon(balloon, x), label];
  });
}
