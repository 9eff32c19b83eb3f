import { getCellCenter } from '../../../diagrams/grid';
import { measurePolyomino, parsePolyomino } from '../../../diagrams/polyomino';
import {
  createGroup,
  createRect,
  createSprite,
  TONES,
  translateShapes,
  type Point,
  type Shape,
} from '../../../scene';

const CELL_SIZE = 36;

/** Two shares of six squares that fit together into a cake of 3 x 4 squares. */
export const LONG_SHARE = '#.../#.../####';
export const COMPACT_SHARE = '###/###';

const squareParts = [
  createRect({
    id: 'sponge',
    width: CELL_SIZE,
    height: CELL_SIZE,
    radius: 4,
    fill: TONES.yellow.tint,
    stroke: TONES.orange.main,
    strokeWidth: 2.5,
  }),
  createSprite({ id: 'apple', name: 'red-apple', size: 25 }),
];

/** Separate squares of apple cake, centred on `center`. Squares keep their ids from one pattern to the next. */
export function buildShare(id: string, pattern: string, center: Point): Shape[] {
  const cells = parsePolyomino(pattern);
  const layout = { ...measurePolyomino(cells), cellSize: CELL_SIZE };
  const squares = cells.map((cell, index) =>
    createGroup({ id: `${id}-${index}`, ...getCellCenter(layout, cell), children: squareParts }),
  );
  return translateShapes(squares, center);
}

export function buildWholeCake({ x, y }: Point): Shape[] {
  return [
    ...buildShare('long', LONG_SHARE, { x, y }),
    ...buildShare('compact', COMPACT_SHARE, { x: x + CELL_SIZE / 2, y: y - CELL_SIZE / 2 }),
  ];
}
