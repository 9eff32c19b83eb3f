import { createGroup, createPath, createRect, TONES, WHITE, type Shape } from '../../../scene';
import { buildSymbol } from './symbols';

export const CHEST_X = 76;
const WOOD_STYLE = { fill: '#B9814A', stroke: '#7A4E24', strokeWidth: 4 };

const chestBody = createGroup({
  id: 'chest',
  x: CHEST_X,
  children: [
    createRect({ id: 'box', y: -38, width: 160, height: 80, radius: 8, ...WOOD_STYLE }),
    createRect({
      id: 'lock',
      y: -38,
      width: 120,
      height: 58,
      radius: 14,
      fill: WHITE,
      stroke: TONES.yellow.bright,
      strokeWidth: 5,
    }),
  ],
});
export const lid = createGroup({
  id: 'lid',
  x: CHEST_X + 80,
  y: -78,
  origin: { x: 80, y: 0 },
  children: [
    createPath({ id: 'top', data: 'M-80 0Q-80 -36 -44 -36H44Q80 -36 80 0Z', ...WOOD_STYLE }),
    createPath({ id: 'straps', data: 'M-42 -31V-5M42 -31V-5', stroke: TONES.yellow.bright, strokeWidth: 9 }),
  ],
});
export const openLid: Shape = { ...lid, rotation: 24 };

export function buildLock({ circle, heart }: { circle?: number; heart?: number } = {}): Shape[] {
  return [
    chestBody,
    ...buildSymbol({
      id: 'circle-dial',
      name: 'circle',
      value: circle,
      x: CHEST_X - 28,
      y: -38,
      syncWord: circle,
    }),
    ...buildSymbol({
      id: 'heart-dial',
      name: 'heart',
      value: heart,
      x: CHEST_X + 28,
      y: -38,
      syncWord: heart,
    }),
  ];
}
