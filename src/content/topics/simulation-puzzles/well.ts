import { range } from 'es-toolkit';

import { buildArrow } from '../../../diagrams/arrow';
import { buildStandingSprite } from '../../../diagrams/story';
import { createGroup, createLabel, createPath, createRect, createSprite, TONES } from '../../../scene';
import type { Shape } from '../../../scene';

export const WELL_HEIGHT = 130;
const INNER_HALF_WIDTH = 124;
const WALL_WIDTH = 34;
const BRICK_HEIGHT = 13;
const SNAIL_SIZE = 40;

export const BRICK_STYLE = { fill: '#F2B98A', stroke: '#B9814A', strokeWidth: 2 };

export interface Climb {
  depth: number;
  dayRise: number;
  nightSlip: number;
}

/** A cross-section with its floor on y = 0 and a dashed line at its top. */
export function buildWell(depthLabel: string): Shape[] {
  const walls = [-INNER_HALF_WIDTH - WALL_WIDTH, INNER_HALF_WIDTH].flatMap((left) =>
    range(WELL_HEIGHT / BRICK_HEIGHT).map((row) => {
      const jointOffset = ((1 + (row % 2)) * WALL_WIDTH) / 3;
      return `M${left} ${-row * BRICK_HEIGHT}h${WALL_WIDTH}v${-BRICK_HEIGHT}h${-WALL_WIDTH}Zm${Math.round(jointOffset)} 0v${-BRICK_HEIGHT}`;
    }),
  );
  const children = [
    createRect({
      id: 'shaft',
      y: -WELL_HEIGHT / 2,
      width: 2 * INNER_HALF_WIDTH,
      height: WELL_HEIGHT,
      fill: TONES.grey.tint,
    }),
    createPath({
      id: 'walls',
      data: `${walls.join('')}M${-INNER_HALF_WIDTH} 0H${INNER_HALF_WIDTH}`,
      ...BRICK_STYLE,
    }),
    createPath({
      id: 'top',
      data: `M${-INNER_HALF_WIDTH} ${-WELL_HEIGHT}H${INNER_HALF_WIDTH}`,
      stroke: TONES.orange.bright,
      strokeWidth: 2,
      isDashed: true,
    }),
  ];
  return [
    createGroup({ id: 'well', children, entrance: 'fade' }),
    createLabel({
      id: 'depth',
      text: depthLabel,
      align: 'left',
      x: -INNER_HALF_WIDTH - WALL_WIDTH,
      y: -WELL_HEIGHT - 14,
      color: TONES.orange.main,
    }),
  ];
}

/** The snail on the floor at altitude 0, on top of the wall at `depth`, and otherwise on the wall at `altitude`. */
export function buildSnail(depth: number, altitude: number): Shape {
  const snail = { id: 'snail', name: 'snail', size: SNAIL_SIZE, scaleX: -1 } as const;
  const x = INNER_HALF_WIDTH - SNAIL_SIZE / 2 + 2;
  if (altitude === 0) return buildStandingSprite({ ...snail, x: x - 2 });
  if (altitude === depth) return buildStandingSprite({ ...snail, x: INNER_HALF_WIDTH + 15, y: -WELL_HEIGHT });
  return createSprite({
    ...snail,
    x,
    y: Math.min((-altitude / depth) * WELL_HEIGHT, -SNAIL_SIZE / 2),
    rotation: -90,
  });
}

/** The well with the snail on its floor, and the rules for day and night. It is not to scale. */
export function buildClimbRules({ depth, dayRise, nightSlip }: Climb): Shape[] {
  return [
    ...buildWell(`${depth} m deep`),
    createSprite({ id: 'rule-sun', name: 'sun', size: 38, x: -80, y: -98 }),
    ...buildArrow({ id: 'rule-rise', from: { x: -104, y: -14 }, to: { x: -104, y: -70 }, tone: 'blue' }),
    createLabel({ id: 'rise', text: `${dayRise} m`, x: -71, y: -42, fontSize: 22, color: TONES.blue.main }),
    createSprite({ id: 'rule-moon', name: 'crescent-moon', size: 34, x: 24, y: -98 }),
    ...buildArrow({ id: 'rule-slip', from: { x: 0, y: -60 }, to: { x: 0, y: -24 }, tone: 'pink' }),
    createLabel({ id: 'slip', text: `${nightSlip} m`, x: 33, y: -42, fontSize: 22, color: TONES.pink.main }),
    buildSnail(depth, 0),
  ];
}
