import { getCellCenter, type Cell } from '../../../diagrams/grid';
import { measurePolyomino } from '../../../diagrams/polyomino';
import { getItem } from '../../../domain/lists';
import { createGroup, createRect, createSprite, TONES } from '../../../scene';
import type { PathStyle, Shape, ShapeProps, SpriteName, Tone } from '../../../scene';

interface Sticker {
  name: string;
  sprite: SpriteName;
  tone: Tone;
}

export const STICKERS: Sticker[] = [
  { name: 'apple', sprite: 'red-apple', tone: 'red' },
  { name: 'star', sprite: 'star', tone: 'purple' },
  { name: 'fish', sprite: 'fish', tone: 'blue' },
  { name: 'turtle', sprite: 'turtle', tone: 'green' },
  { name: 'carrot', sprite: 'carrot', tone: 'orange' },
  { name: 'ball', sprite: 'soccer-ball', tone: 'yellow' },
];

/** stickers[index] is on cells[index]. */
export interface Net {
  cells: Cell[];
  stickers: Sticker[];
  baseIndex: number;
}

export function getFaceStyle({ tone }: Sticker): PathStyle {
  return { fill: TONES[tone].tint, stroke: TONES.grey.main, strokeWidth: 2 };
}

export function buildStickerSquare(
  sticker: Sticker,
  size: number,
  props: Omit<ShapeProps, 'id'> = {},
): Shape {
  const children = [
    createRect({ id: 'square', width: size, height: size, ...getFaceStyle(sticker) }),
    createSprite({ id: 'sprite', name: sticker.sprite, size: size * 0.78 }),
  ];
  return createGroup({ id: sticker.name, ...props, children });
}

/** The unfolded net, centred on (0, 0). Each square's id is the name of its sticker. */
export function buildFlatNet({ cells, stickers }: Net, cellSize: number): Shape[] {
  const layout = { ...measurePolyomino(cells), cellSize };
  return cells.map((cell, index) =>
    buildStickerSquare(getItem(stickers, index), cellSize, getCellCenter(layout, cell)),
  );
}

export function describeNet({ cells, stickers }: Net): string {
  return cells
    .map(
      ({ row, column }, index) => `Row ${row + 1}, column ${column + 1}: ${getItem(stickers, index).name}.`,
    )
    .join(' ');
}
