import { clamp, round } from 'es-toolkit';

import { getItem } from '../domain/lists';
import { createGroup, createLineSegments, interpolatePoint, TONES } from '../scene';
import type { Point, Shape, ShapeProps, Tone } from '../scene';
import { getDistance, getHeadingDeg, getMidpoint, type Segment } from './segments';
import { getCenteredOffset } from './spacing';

const WOOD_COLORS = { main: '#A8641C', bright: '#F7C566' };
const HEAD_COLOR = '#E03A2F';
const THICKNESS_TO_LENGTH_RATIO = 0.11;
/** Fractions of a segment. A stick stops short of both ends, so that sticks which meet stay distinct. */
const SHAFT_SPAN = { start: 0.11, end: 0.83 };
const HEAD_SPAN = { start: 0.81, end: 0.86 };
/** With three dots, the gap across a minus sign would look like a division sign. */
const GAP_DOT_SPANS = [0.09, 0.29, 0.49, 0.69, 0.89].map((start) => ({ start, end: start + 0.02 }));

/** The head is at `to`. */
export interface Matchstick extends Segment {
  id: string;
}

function getLength({ from, to }: Segment): number {
  return round(getDistance(from, to), 1);
}

function trimSegments(sticks: readonly Segment[], { start, end }: { start: number; end: number }): Segment[] {
  return sticks.map(({ from, to }) => ({
    from: interpolatePoint(from, to, start),
    to: interpolatePoint(from, to, end),
  }));
}

function getThickness(sticks: readonly Segment[]): number {
  return clamp(getLength(getItem(sticks, 0)) * THICKNESS_TO_LENGTH_RATIO, 3.2, 8.5);
}

function buildLayers(sticks: readonly Segment[], tone?: Tone): Shape[] {
  const thickness = getThickness(sticks);
  const { main, bright } = tone ? TONES[tone] : WOOD_COLORS;
  const shafts = trimSegments(sticks, SHAFT_SPAN);
  const heads = trimSegments(sticks, HEAD_SPAN);
  return [
    createLineSegments({ id: 'outline', segments: shafts, stroke: main, strokeWidth: thickness }),
    createLineSegments({ id: 'shaft', segments: shafts, stroke: bright, strokeWidth: thickness - 2 }),
    createLineSegments({
      id: 'head',
      segments: heads,
      stroke: tone ? main : HEAD_COLOR,
      strokeWidth: thickness * 1.4,
    }),
  ];
}

/** One stick that moves and turns about its centre. Without a tone it is wooden with a red head. */
export function buildMatchstick({ tone, ...props }: ShapeProps & Matchstick & { tone?: Tone }): Shape {
  const { from, to } = props;
  const halfLength = getLength(props) / 2;
  const children = buildLayers([{ from: { x: 0, y: halfLength }, to: { x: 0, y: -halfLength } }], tone);
  const rotation = getHeadingDeg(from, to);
  return createGroup({ ...getMidpoint(props), rotation, ...props, origin: { x: 0, y: 0 }, children });
}

/** One or more sticks of equal length as a single shape of three paths. */
export function buildMatchstickGroup({
  sticks,
  tone,
  ...props
}: ShapeProps & { sticks: readonly Segment[]; tone?: Tone }): Shape {
  return createGroup({ entrance: 'fade', ...props, children: buildLayers(sticks, tone) });
}

/** Pink dots where one or more sticks have been removed. A solid line would be read as a stick. */
export function buildMatchstickGaps({
  sticks,
  ...props
}: ShapeProps & { sticks: readonly Segment[] }): Shape {
  const style = { stroke: TONES.pink.bright, strokeWidth: getThickness(sticks) * 0.7 };
  return createLineSegments({
    entrance: 'fade',
    ...props,
    segments: GAP_DOT_SPANS.flatMap((span) => trimSegments(sticks, span)),
    ...style,
  });
}

/** Upright sticks side by side, centred on (x, y), with the ids `${id}-0`, `${id}-1` and so on. */
export function layOutMatchstickPile(
  pile: Point & { id: string; count: number; length: number; pitch: number },
): Matchstick[] {
  const { id, count, length, pitch, y } = pile;
  return Array.from({ length: count }, (_, index) => {
    const x = pile.x + getCenteredOffset(index, count, pitch);
    return { id: `${id}-${index}`, from: { x, y: y + length / 2 }, to: { x, y: y - length / 2 } };
  });
}
