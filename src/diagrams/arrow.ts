import { createLabel, createPath, formatPoint, getPointOnCircle, interpolatePoint, TONES } from '../scene';
import type { Motion, Point, Shape, Tone } from '../scene';
import { getDistance, getHeadingDeg } from './segments';

const HEAD_LENGTH = 9;
const HEAD_ANGLE_DEG = 32;
const LABEL_GAP = 5;

interface ArrowProps extends Motion {
  id: string;
  from: Point;
  to: Point;
  /** Distance of the arc's middle from the straight line: positive is upwards, or rightwards if vertical. */
  bend?: number;
  label?: string | number;
  tone?: Tone;
  fontSize?: number;
  hasHead?: boolean;
}

function getUpwardNormal(from: Point, to: Point): Point {
  const length = getDistance(from, to);
  const sign = Math.sign(to.x - from.x) || Math.sign(to.y - from.y);
  return { x: (sign * (to.y - from.y)) / length, y: (sign * (from.x - to.x)) / length };
}

function formatHead(tip: Point, control: Point): string {
  const backwardAngleDeg = getHeadingDeg(tip, control);
  const firstBarb = getPointOnCircle(HEAD_LENGTH, backwardAngleDeg - HEAD_ANGLE_DEG, tip);
  const secondBarb = getPointOnCircle(HEAD_LENGTH, backwardAngleDeg + HEAD_ANGLE_DEG, tip);
  // One subpath, so that the 'draw' entrance reaches the head last.
  return `L${[firstBarb, tip, secondBarb].map(formatPoint).join('L')}`;
}

/** A straight or arched arrow that draws itself, with an optional label outside its arc. */
export function buildArrow(props: ArrowProps): Shape[] {
  const { id, from, to, bend = 0, label, tone = 'purple', fontSize = 17, hasHead = true, ...motion } = props;
  const color = TONES[tone].main;
  const middle = interpolatePoint(from, to, 0.5);
  const normal = getUpwardNormal(from, to);
  const control = { x: middle.x + 2 * bend * normal.x, y: middle.y + 2 * bend * normal.y };
  const head = hasHead ? formatHead(to, control) : '';
  const data = `M${formatPoint(from)}Q${formatPoint(control)} ${formatPoint(to)}${head}`;
  const line = createPath({ id, data, stroke: color, entrance: 'draw', ...motion });
  if (label === undefined) return [line];

  const text = createLabel({ id: `${id}-label`, text: label, color, fontSize, ...motion });
  const clearance = LABEL_GAP + Math.abs(normal.x) * text.origin.x + Math.abs(normal.y) * text.origin.y;
  const distance = bend < 0 ? bend - clearance : bend + clearance;
  return [line, { ...text, x: middle.x + distance * normal.x, y: middle.y + distance * normal.y }];
}
