import { parsePolyomino } from '../../../diagrams/polyomino';
import { buildPiece } from '../../../diagrams/polyomino-piece';
import type { Shape } from '../../../scene';

const PATTERN = 'aaac/abcc/bbbc';
const layout = { rowCount: 3, columnCount: 4, cellSize: 30 };

export const tile: Shape[] = [
  buildPiece({ id: 'a', cells: parsePolyomino(PATTERN, 'a'), layout, tone: 'blue' }),
  buildPiece({ id: 'b', cells: parsePolyomino(PATTERN, 'b'), layout, tone: 'pink' }),
  buildPiece({ id: 'c', cells: parsePolyomino(PATTERN, 'c'), layout, tone: 'yellow', x: 80, rotation: 10 }),
];
