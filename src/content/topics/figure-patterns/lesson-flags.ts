import { range } from 'es-toolkit';

import { buildFigure, type FigureName } from '../../../diagrams/figure';
import { getCyclicItem } from '../../../domain/lists';
import { createGroup, createPath, TONES, WHITE } from '../../../scene';
import type { Shape, ShapeProps, Tone } from '../../../scene';
import { PATTERN_TONES } from './panel';

export type Flag = ShapeProps & { name: FigureName; tone: Tone; x: number };

const CLOTH_DATA = 'M-24 -28H24V26L0 42L-24 26Z';

function createFlag(index: number): Flag {
  const name = index % 2 === 0 ? 'star' : 'heart';
  return { id: `flag-${index}`, name, tone: getCyclicItem(PATTERN_TONES, index), x: (index - 2.5) * 53 };
}

export const firstFlags = range(5).map(createFlag);
export const lastFlag = createFlag(5);
export const wrongFlag: Flag = { ...lastFlag, id: 'wrong-flag', tone: 'blue' };

/** (x, y) is the centre of the figure. */
export function buildFlag({ name, tone, ...props }: Flag): Shape {
  const cloth = createPath({
    id: 'cloth',
    data: CLOTH_DATA,
    fill: WHITE,
    stroke: TONES.purple.bright,
    strokeWidth: 2,
  });
  return createGroup({
    ...props,
    origin: { x: 0, y: 0 },
    children: [cloth, buildFigure({ id: 'figure', name, tone, size: 38 })],
  });
}
