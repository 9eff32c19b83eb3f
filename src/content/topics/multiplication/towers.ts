import { range } from 'es-toolkit';

import { buildBracket } from '../../../diagrams/bracket';
import { buildCounterArray } from '../../../diagrams/counter-array';
import { arrangeArray } from '../../../diagrams/token-row';
import { translateShapes } from '../../../scene';
import type { Shape, Tone } from '../../../scene';

export interface Products {
  groupSize: number;
  firstCount: number;
  secondCount: number;
  isRemoval: number;
}

export const RESULT_TOWER_COUNT = 10;
const TOWER_GAP = 3;

/** A blue and a pink block of towers, `gap` apart. For a removal, the two together are the first product. */
export function buildTowers(
  { groupSize, firstCount, secondCount, isRemoval }: Products,
  gap: number,
): Shape[] {
  const towerCount = isRemoval ? firstCount : RESULT_TOWER_COUNT;
  const secondIndex = towerCount - secondCount;
  const secondTone = isRemoval && gap === 0 ? 'blue' : 'pink';
  const pitch = Math.min(290 / towerCount - TOWER_GAP, 150 / groupSize);
  const towers = range(towerCount).map((index) =>
    buildCounterArray({
      id: `tower-${index}`,
      rowCount: groupSize,
      columnCount: 1,
      pitch,
      tone: index < secondIndex ? 'blue' : secondTone,
      entrance: 'grow-up',
    }),
  );
  const row = arrangeArray(towers, { columnCount: towerCount, pitch: pitch + TOWER_GAP });
  return [
    ...translateShapes(row.slice(0, secondIndex), { x: -gap / 2 }),
    ...translateShapes(row.slice(secondIndex), { x: gap / 2 }),
  ];
}

export function labelTowers(towers: Shape[], label: number, tone: Tone): Shape[] {
  return [...towers, ...buildBracket({ id: `${tone}-count`, around: towers, side: 'above', label, tone })];
}
