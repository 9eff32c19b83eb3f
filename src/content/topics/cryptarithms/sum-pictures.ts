import { buildColumnSum } from '../../../diagrams/column-sum';
import type { Picture } from '../../../domain/template';
import { getBounds, getShape, translateShapes, type Shape } from '../../../scene';
import type { Puzzle } from './covers';
import { buildTenFrames, type DotGroup } from './ten-frames';

const SUM_X = -53;
/** From the right edge and the first row of the sum to the centre of the ten frames. */
const FRAMES_OFFSET = { x: 60, y: 53 };

export function buildSumPicture(puzzle: Puzzle): Picture {
  const [top, bottom, result] = puzzle.rows.map((row) =>
    [...row].map((character) => puzzle.symbols[character]?.name ?? character).join(' '),
  );
  return {
    shapes: buildColumnSum(puzzle),
    description: `Digit by digit: ${top} ${puzzle.operator} ${bottom} = ${result}`,
  };
}

/** The puzzle with the column at columnIndex highlighted, and `groups` as dots beside it. */
export function buildColumnScene(
  puzzle: Puzzle,
  columnIndex: number,
  groups: readonly DotGroup[] = [],
): Shape[] {
  const centeredSum = buildColumnSum({ ...puzzle, highlightedColumnIndexes: [columnIndex] });
  if (groups.length === 0) return centeredSum;
  const sum = translateShapes(centeredSum, { x: SUM_X });
  const framesCenter = { x: getBounds([getShape(sum, 'rule')]).right + FRAMES_OFFSET.x, y: FRAMES_OFFSET.y };
  return [...sum, ...translateShapes(buildTenFrames(`column-${columnIndex}`, groups), framesCenter)];
}
