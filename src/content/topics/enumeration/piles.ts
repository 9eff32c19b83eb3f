import { chunk, sum } from 'es-toolkit';

import { getCenteredOffset, getSlotCenter } from '../../../diagrams/spacing';
import { createSpriteTokens } from '../../../diagrams/token-row';
import { createRect, SCENE_WIDTH, TONES, type Shape, type SpriteName } from '../../../scene';

export interface PileStyle {
  sprite: SpriteName;
  columnCount: number;
  /** Distance between the centres of neighbouring items. */
  pitch: number;
}

export function getPileX(pileIndex: number, pileCount: number): number {
  return getSlotCenter(pileIndex, pileCount, SCENE_WIDTH);
}

export function formatSplit(sizes: readonly number[], separator = ', '): string {
  return sizes.join(separator);
}

/** Items on plates that stand on y = 0. The items move between the plates when `sizes` changes. */
export function buildPiles(sizes: readonly number[], { sprite, columnCount, pitch }: PileStyle): Shape[] {
  const items = createSpriteTokens({ id: 'item', name: sprite, count: sum(sizes), size: pitch + 1 });
  return sizes.flatMap((size, pileIndex) => {
    const x = getPileX(pileIndex, sizes.length);
    const startIndex = sum(sizes.slice(0, pileIndex));
    const pile = items.slice(startIndex, startIndex + size);
    // The last pile loses its lowest ids first, so those go on top.
    if (pileIndex === sizes.length - 1) pile.reverse();
    const stack = chunk(pile, columnCount).flatMap((row, rowIndex) =>
      row.map((item, index) => ({
        ...item,
        x: x + getCenteredOffset(index, columnCount, pitch),
        y: -6 - (rowIndex + 0.5) * pitch,
        arcHeight: 16,
      })),
    );
    const plateSize = { width: columnCount * pitch + 4, height: 6, radius: 3 };
    return [
      createRect({ id: `plate-${pileIndex}`, x, y: -3, ...plateSize, fill: TONES.purple.bright }),
      ...stack,
    ];
  });
}
