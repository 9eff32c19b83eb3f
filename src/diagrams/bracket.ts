import { createLabel, createPolyline, getBounds, getCenter, TONES } from '../scene';
import type { Motion, Shape, Tone } from '../scene';

const GAP = 5;
const DEPTH = 7;
const LABEL_FONT_SIZE = 20;
const LABEL_GAP = 5;

interface BracketProps extends Motion {
  id: string;
  around: readonly Shape[];
  side: 'above' | 'below' | 'left' | 'right';
  label: string | number;
  tone?: Tone;
  fontSize?: number;
  /** Additional distance from the shapes, to clear another bracket. */
  offset?: number;
}

/** A labelled bracket along one side of some shapes. */
export function buildBracket(props: BracketProps): Shape[] {
  const { id, around, side, label, tone = 'blue', fontSize = LABEL_FONT_SIZE, offset = 0, ...motion } = props;
  const bounds = getBounds(around);
  const center = getCenter(bounds);
  const direction = side === 'above' || side === 'left' ? -1 : 1;
  const edge = { above: bounds.top, below: bounds.bottom, left: bounds.left, right: bounds.right }[side];
  const tip = edge + direction * (GAP + offset);
  const spine = tip + direction * DEPTH;
  const isHorizontal = side === 'above' || side === 'below';
  const start = (isHorizontal ? bounds.left : bounds.top) + 2;
  const end = (isHorizontal ? bounds.right : bounds.bottom) - 2;
  const points = [
    { x: start, y: tip },
    { x: start, y: spine },
    { x: end, y: spine },
    { x: end, y: tip },
  ].map((point) => (isHorizontal ? point : { x: point.y, y: point.x }));
  const labelPosition = isHorizontal
    ? { x: center.x, y: spine + direction * (LABEL_GAP + fontSize / 2) }
    : ({ x: spine + direction * LABEL_GAP, y: center.y, align: side === 'left' ? 'right' : 'left' } as const);
  const color = TONES[tone].main;
  return [
    createPolyline({ id, points, stroke: color, entrance: 'draw', ...motion, emphasis: undefined }),
    createLabel({ id: `${id}-label`, text: label, color, fontSize, ...labelPosition, ...motion }),
  ];
}
