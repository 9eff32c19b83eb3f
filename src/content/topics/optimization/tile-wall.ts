import { range } from 'es-toolkit';

import { buildPill } from '../../../diagrams/card';
import { buildCharacterHead } from '../../../diagrams/character';
import { arrangeArray } from '../../../diagrams/token-row';
import { getItem } from '../../../domain/lists';
import { createGroup, createLabel, createRect, createSprite, TONES, type Shape } from '../../../scene';

const MAX_COLUMN_COUNT = 12;
const MAX_WALL_SIZE = { width: 312, height: 126 };
const MAX_TILE_PITCH = 48;
const PAINTERS = {
  Dog: { side: -1, tone: 'blue' },
  Monkey: { side: 1, tone: 'pink' },
} as const;

export type PainterName = keyof typeof PAINTERS;

export interface Work {
  /** Tiles per minute. */
  rate: number;
  durationMin: number;
}

/** The widest full rectangle with at least two rows. */
function getWallLayout(tileCount: number): { columnCount: number; pitch: number } {
  const columnCount = Math.max(
    ...range(1, MAX_COLUMN_COUNT + 1).filter((count) => tileCount % count === 0 && count < tileCount),
  );
  const rowCount = tileCount / columnCount;
  return {
    columnCount,
    pitch: Math.min(MAX_TILE_PITCH, MAX_WALL_SIZE.width / columnCount, MAX_WALL_SIZE.height / rowCount),
  };
}

/** Unpainted tiles, with the first row on y = 0. */
export function buildWall(tileCount: number): Shape[] {
  const layout = getWallLayout(tileCount);
  const size = layout.pitch - 3;
  const tile = createRect({
    id: 'tile',
    width: size,
    height: size,
    radius: 5,
    fill: TONES.grey.tint,
    stroke: TONES.grey.bright,
    strokeWidth: 1.5,
  });
  return arrangeArray(
    range(tileCount).map((index) => ({ ...tile, id: `tile-${index}` })),
    layout,
  );
}

/** Paint on the tiles of `wall`, numbered by minute. Dog starts at the first tile and Monkey at the last. */
export function buildPaint(wall: readonly Shape[], name: PainterName, { rate, durationMin }: Work): Shape[] {
  const { side, tone } = PAINTERS[name];
  const size = getWallLayout(wall.length).pitch - 1.5;
  const coat = createRect({ id: 'coat', width: size, height: size, radius: 5, fill: TONES[tone].bright });
  return range(durationMin).flatMap((minuteIndex) => {
    const label = createLabel({ id: 'minute', text: minuteIndex + 1, fontSize: Math.round(size * 0.6) });
    const paint = createGroup({
      id: 'paint',
      children: [coat, label],
      sequenceIndex: minuteIndex,
      entrance: 'grow-right',
    });
    return range(minuteIndex * rate, (minuteIndex + 1) * rate).map((index) => {
      const { x, y } = getItem(wall, side < 0 ? index : -1 - index);
      return { ...paint, id: `${name}-paint-${index}`, x, y };
    });
  });
}

/** A painter's head, brush and caption, above its end of the wall. */
export function buildPainter(name: PainterName, caption: string): Shape[] {
  const { side, tone } = PAINTERS[name];
  const y = -48;
  return [
    buildCharacterHead({ id: name, name, size: 44, x: side * 136, y }),
    buildPill({ id: `${name}-caption`, text: caption, tone, fontSize: 15, x: side * 53, y }),
    createSprite({
      id: `${name}-brush`,
      name: 'paintbrush',
      size: 24,
      x: side * 115,
      y: y + 12,
      scaleX: -side,
    }),
  ];
}
