import {
  createCircle,
  createGroup,
  createLabel,
  createPolygon,
  getPointOnCircle,
  TONES,
} from '../../../scene';
import type { Point, Shape } from '../../../scene';

/** Clockwise from the top. */
export const COMPASS_DIRECTIONS = ['north', 'east', 'south', 'west'] as const;
export type CompassDirection = (typeof COMPASS_DIRECTIONS)[number];

const NEEDLE_POINTS = [
  { x: 0, y: -18 },
  { x: 9, y: 11 },
  { x: 0, y: 5 },
  { x: -9, y: 11 },
];

/** A lettered dial, 80 wide, whose needle points in `direction`. */
export function buildCompass(center: Point, direction: CompassDirection): Shape[] {
  const letters = COMPASS_DIRECTIONS.map((name, index) =>
    createLabel({
      id: name,
      text: name.charAt(0).toUpperCase(),
      fontSize: 15,
      ...getPointOnCircle(28, index * 90),
    }),
  );
  const dial = createCircle({
    id: 'dial',
    radius: 39,
    fill: TONES.yellow.tint,
    stroke: TONES.yellow.bright,
    strokeWidth: 2,
  });
  return [
    createGroup({ id: 'compass', ...center, children: [dial, ...letters] }),
    createPolygon({
      id: 'needle',
      ...center,
      points: NEEDLE_POINTS,
      origin: { x: 0, y: 0 },
      rotation: COMPASS_DIRECTIONS.indexOf(direction) * 90,
      fill: TONES.red.bright,
    }),
  ];
}
