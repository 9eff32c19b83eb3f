import { buildPill } from '../../../diagrams/card';
import { buildGraphNode } from '../../../diagrams/graph';
import { buildOutline } from '../../../diagrams/marks';
import { appendNote } from '../../../diagrams/note';
import { getItem } from '../../../domain/lists';
import { createRect, getShape, sequenceShapes, TONES, translateShapes } from '../../../scene';
import type { Point, Shape, Tone } from '../../../scene';

const RADIUS = 21;
const PITCH = 52;
const CROSS_X = 18;
const SPLIT_X = 26;
const SPLIT_Y = 36;
const UNPLACED_POSITIONS = [
  { x: -136, y: -48 },
  { x: -84, y: -48 },
  { x: -110, y: 0 },
  { x: -136, y: 48 },
  { x: -84, y: 48 },
];

export type Cross = Record<'center' | 'left' | 'right' | 'top' | 'bottom' | 'total', number>;

export function listCrossNumbers({ center, left, right, top, bottom }: Cross): number[] {
  return [center, left, right, top, bottom].sort((first, second) => first - second);
}

function buildBar(tone: Tone, pose: Point & { rotation?: number }): Shape {
  return createRect({
    id: `${tone}-bar`,
    ...pose,
    width: 158,
    height: 54,
    radius: 27,
    fill: TONES[tone].bright,
    opacity: 0.5,
  });
}

function buildSlot(id: string, position: Point): Shape {
  const content = id.startsWith('center') ? ({ text: '?', tone: 'green' } as const) : {};
  return buildGraphNode({ id, ...position, radius: RADIUS, isSlot: true, ...content });
}

function buildToken(value: number, position: Point, tone: Tone = 'orange'): Shape {
  return buildGraphNode({
    id: `number-${value}`,
    text: value,
    tone,
    ...position,
    radius: RADIUS,
    arcHeight: 24,
  });
}

/** The five numbers, to the left of the cross. */
export function buildUnplacedNumbers(cross: Cross): Shape[] {
  return listCrossNumbers(cross).map((value, index) => buildToken(value, getItem(UNPLACED_POSITIONS, index)));
}

export function buildEmptyCross(): Shape[] {
  return [
    buildBar('blue', { x: CROSS_X, y: 0 }),
    buildBar('pink', { x: CROSS_X, y: 0, rotation: 90 }),
    buildSlot('left', { x: CROSS_X - PITCH, y: 0 }),
    buildSlot('right', { x: CROSS_X + PITCH, y: 0 }),
    buildSlot('top', { x: CROSS_X, y: -PITCH }),
    buildSlot('bottom', { x: CROSS_X, y: PITCH }),
    { ...buildSlot('center-copy', { x: CROSS_X, y: 0 }), opacity: 0 },
    buildSlot('center', { x: CROSS_X, y: 0 }),
  ];
}

/** The two lines of the cross, one above the other, each with a copy of the centre and with its total. */
export function buildSplitCross(total: number): Shape[] {
  return [
    buildBar('blue', { x: SPLIT_X, y: -SPLIT_Y }),
    buildBar('pink', { x: SPLIT_X, y: SPLIT_Y }),
    buildSlot('left', { x: SPLIT_X - PITCH, y: -SPLIT_Y }),
    buildSlot('right', { x: SPLIT_X + PITCH, y: -SPLIT_Y }),
    buildSlot('top', { x: SPLIT_X - PITCH, y: SPLIT_Y }),
    buildSlot('bottom', { x: SPLIT_X + PITCH, y: SPLIT_Y }),
    buildSlot('center-copy', { x: SPLIT_X, y: SPLIT_Y }),
    buildSlot('center', { x: SPLIT_X, y: -SPLIT_Y }),
    buildPill({ id: 'blue-total', text: total, tone: 'blue', x: 134, y: -SPLIT_Y, sequenceIndex: 3 }),
    buildPill({ id: 'pink-total', text: total, tone: 'pink', x: 134, y: SPLIT_Y, sequenceIndex: 4 }),
  ];
}

/** The numbers move into the cross one by one, the centre first. */
export function buildSolvedCross({ center, left, right, top, bottom }: Cross): Shape[] {
  const tokens = [
    buildToken(center, { x: CROSS_X, y: 0 }, 'green'),
    buildToken(left, { x: CROSS_X - PITCH, y: 0 }),
    buildToken(right, { x: CROSS_X + PITCH, y: 0 }),
    buildToken(top, { x: CROSS_X, y: -PITCH }),
    buildToken(bottom, { x: CROSS_X, y: PITCH }),
  ];
  const background = buildEmptyCross().filter(({ id }) => id !== 'center');
  return translateShapes([...background, ...sequenceShapes(tokens)], { x: -CROSS_X });
}

/** The split cross with both copies of the centre outlined. */
export function buildDoubledCenter(cross: Cross): Shape[] {
  const lines = buildSplitCross(cross.total);
  const around = [getShape(lines, 'center'), getShape(lines, 'center-copy')];
  const outline = buildOutline({ id: 'doubled', around, tone: 'green', padding: 3, syncWord: 'middle' });
  return appendNote([...lines, ...buildUnplacedNumbers(cross), outline], {
    text: 'Counted two times!',
    tone: 'green',
    syncWord: 'counted',
  });
}
