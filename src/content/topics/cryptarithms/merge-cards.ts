import { buildCard } from '../../../diagrams/card';
import { buildColumnSum } from '../../../diagrams/column-sum';
import { getBounds, getCenter, getHeight, type Shape, type Tone } from '../../../scene';
import type { Puzzle } from './covers';

export interface CardPair {
  columnIndex: number;
  total: number;
  tone: Tone;
}

function isInPair({ id }: Shape, { columnIndex }: CardPair): boolean {
  return [0, 1].some((rowIndex) => id.startsWith(`cell-${rowIndex}-${columnIndex}`));
}

/** Draws the puzzle with the two addend cards of each pair replaced by one tall card that shows their total. */
export function mergeCards(puzzle: Puzzle, pairs: readonly CardPair[]): Shape[] {
  const shapes = buildColumnSum(puzzle);
  const mergedCards = pairs.map((pair) => {
    const bounds = getBounds(shapes.filter((shape) => isInPair(shape, pair)));
    const { x, y } = getCenter(bounds);
    const size = { width: 46, height: getHeight(bounds) - 6, fontSize: 28 };
    return buildCard({
      id: `cell-0-${pair.columnIndex}`,
      text: pair.total,
      tone: pair.tone,
      x,
      y: y - 2,
      ...size,
    });
  });
  return [...shapes.filter((shape) => !pairs.some((pair) => isInPair(shape, pair))), ...mergedCards];
}
