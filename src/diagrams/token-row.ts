import { chunk, range } from 'es-toolkit';

import { createSprite, getBounds, getWidth, translateShapes } from '../scene';
import type { Shape, SpriteName } from '../scene';

/** Positions tokens of any width from left to right on y = 0, centred on x = 0. Keeps the array order. */
export function arrangeRow(tokens: readonly Shape[], gap = 8): Shape[] {
  let rowWidth = -gap;
  const row = tokens.map((token) => {
    const bounds = getBounds([token]);
    const x = token.x - bounds.left + rowWidth + gap;
    rowWidth += gap + getWidth(bounds);
    return { ...token, x, y: 0 };
  });
  return translateShapes(row, { x: -rowWidth / 2 });
}

interface ArrayLayout {
  columnCount: number;
  /** Distance between the centres of neighbouring columns. */
  pitch: number;
  rowPitch?: number;
}

/** Positions tokens in rows of columnCount, centred on x = 0, with the first row on y = 0. */
export function arrangeArray(tokens: readonly Shape[], layout: ArrayLayout): Shape[] {
  const { columnCount, pitch, rowPitch = pitch } = layout;
  const firstX = (-(Math.min(columnCount, tokens.length) - 1) * pitch) / 2;
  return chunk(tokens, columnCount).flatMap((row, rowIndex) =>
    row.map((token, columnIndex) => ({ ...token, x: firstX + columnIndex * pitch, y: rowIndex * rowPitch })),
  );
}

/** Copies of one sprite, with the ids `${id}-0`, `${id}-1` and so on, ready to be arranged. */
export function createSpriteTokens(props: {
  id: string;
  name: SpriteName;
  count: number;
  size: number;
}): Shape[] {
  return range(props.count).map((index) => createSprite({ ...props, id: `${props.id}-${index}` }));
}
