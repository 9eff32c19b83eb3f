import { memoize, range, sortBy, sumBy } from 'es-toolkit';

import { getCyclicItem, getItem } from '../../../domain/lists';
import {
  createCircle,
  createGroup,
  createPolygon,
  createPolyline,
  createRect,
  getPointOnCircle,
  markTone,
  TONES,
  WHITE,
} from '../../../scene';
import type { Shape, ShapeProps } from '../../../scene';
import { formatList } from '../../text';

export const BALL_COLORS = ['red', 'blue', 'yellow', 'green', 'purple', 'grey'] as const;

type BallColor = (typeof BALL_COLORS)[number];

export interface BallGroup {
  color: BallColor;
  count: number;
}

export const THREE_COLOR_PARAMS = {
  redCount: { min: 2, max: 8 },
  blueCount: { min: 2, max: 8 },
  yellowCount: { min: 2, max: 8 },
};

const MARK_STYLE = { id: 'mark', fill: WHITE };

/** A polygon whose corners are evenly spaced about (0, 0), at the distances in radii in turn. */
function buildPolygonMark(cornerCount: number, radii: readonly number[]): Shape {
  const points = range(cornerCount).map((index) =>
    getPointOnCircle(getCyclicItem(radii, index), (360 * index) / cornerCount),
  );
  return createPolygon({ ...MARK_STYLE, points });
}

/** The round caps of a thick V form the lobes. */
function buildHeartMark(): Shape {
  const points = [
    { x: -3.2, y: -1.8 },
    { x: 0, y: 2.6 },
    { x: 3.2, y: -1.8 },
  ];
  return createPolyline({ id: 'mark', points, stroke: WHITE, strokeWidth: 6.4 });
}

/** Each colour has its own mark, so that no question depends on colour vision. */
const MARK_BUILDERS: Record<BallColor, () => Shape> = {
  red: buildHeartMark,
  blue: () => buildPolygonMark(4, [7, 5.5]),
  yellow: () => buildPolygonMark(10, [8, 3.8]),
  green: () => buildPolygonMark(3, [7]),
  purple: () => createCircle({ ...MARK_STYLE, radius: 4 }),
  grey: () => createRect({ ...MARK_STYLE, width: 10, height: 10 }),
};

const buildBallParts = memoize((color: BallColor): Shape[] => [
  createCircle({
    id: 'body',
    radius: 11.3,
    fill: TONES[color].bright,
    stroke: TONES[color].main,
    strokeWidth: 1.5,
  }),
  MARK_BUILDERS[color](),
]);

/** A ball 24 wide, centred on (x, y). */
export function buildBall(color: BallColor, props: ShapeProps): Shape {
  return createGroup({ ...props, children: buildBallParts(color) });
}

/** Assigns counts to colours in the order of BALL_COLORS. */
export function createBag(counts: readonly number[]): BallGroup[] {
  return counts.map((count, index) => ({ color: getItem(BALL_COLORS, index), count }));
}

export function countBalls(groups: readonly BallGroup[]): number {
  return sumBy(groups, ({ count }) => count);
}

/** Lists the colour of each ball. */
export function listBallColors(groups: readonly BallGroup[]): BallColor[] {
  return groups.flatMap(({ color, count }) => range(count).map(() => color));
}

/** Ranks the groups of a three-colour bag by count. */
export function rankGroups(bag: readonly BallGroup[]): Record<'smallest' | 'middle' | 'largest', BallGroup> {
  const groups = sortBy(bag, ['count']);
  return { smallest: getItem(groups, 0), middle: getItem(groups, 1), largest: getItem(groups, 2) };
}

/** Returns "4 red and 3 blue", with colour marks. */
export function formatGroups(groups: readonly BallGroup[]): string {
  return formatList(groups.map(({ color, count }) => markTone(color, `${count} ${color}`)));
}

export function formatBalls(groups: readonly BallGroup[]): string {
  return `${formatGroups(groups)} balls`;
}
