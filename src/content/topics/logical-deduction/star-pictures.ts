import { buildArrow } from '../../../diagrams/arrow';
import { buildGrid, getCellCenter, type CellContent } from '../../../diagrams/grid';
import { buildTableMark } from '../../../diagrams/logic-table';
import { buildOutline } from '../../../diagrams/marks';
import type { Choice } from '../../../domain/template';
import { createLabel, createRect, TONES, type Shape, type Tone } from '../../../scene';
import { countStars, STAR_GRID_SIZE, type Axis, type StarPuzzle } from './star-grid';

const AXES: Axis[] = ['row', 'column'];
const CELL_SIZE = 52;
/** The row or column coordinate of the counts, outside the grid. */
const COUNT_INDEX = -0.9;

/** The grid after deductionCount deductions, with its row counts on the left and its column counts on top. */
export function buildStarGrid(
  { cells, askedRow, deductions }: StarPuzzle,
  deductionCount: number,
  cellSize = CELL_SIZE,
): Shape[] {
  const layout = { ...STAR_GRID_SIZE, cellSize };
  const givenCells = cells.filter((cell) => cell.isGiven).map((cell) => ({ ...cell, sequenceIndex: 0 }));
  const deducedCells = deductions
    .slice(0, deductionCount)
    .flatMap((deduction) => deduction.cells.map((cell, index) => ({ ...cell, sequenceIndex: index + 4 })));
  const knownCells = [...givenCells, ...deducedCells];
  const contents: CellContent[] = [
    ...cells.filter(({ row }) => row === askedRow).map((cell) => ({ ...cell, fill: TONES.blue.tint })),
    ...knownCells.filter(({ hasStar }) => hasStar).map((cell): CellContent => ({ ...cell, sprite: 'star' })),
  ];
  const crosses = knownCells
    .filter(({ hasStar }) => !hasStar)
    .map(({ row, column, sequenceIndex }) =>
      buildTableMark(layout, { row, column, sequenceIndex, isTick: false }),
    );
  const counts = AXES.flatMap((axis) =>
    countStars(cells, axis).map((text, index) => {
      const center = getCellCenter(layout, { row: COUNT_INDEX, column: COUNT_INDEX, [axis]: index });
      return createLabel({
        id: `${axis}-count-${index}`,
        text,
        fontSize: Math.max(18, cellSize / 2),
        color: TONES.purple.main,
        ...center,
      });
    }),
  );
  const to = getCellCenter(layout, { row: askedRow, column: layout.columnCount - 0.3 });
  const arrow = buildArrow({ id: 'asked-row', from: { x: to.x + 26, y: to.y }, to, tone: 'blue' });
  return [...buildGrid({ id: 'grid', layout, cells: contents }), ...crosses, ...counts, ...arrow];
}

/** Outlines one row or column together with its count. */
export function buildLineOutline(axis: Axis, lineIndex: number, tone: Tone): Shape {
  const layout = { ...STAR_GRID_SIZE, cellSize: CELL_SIZE };
  const endCells = [
    { row: -0.75, column: -0.75, [axis]: lineIndex },
    { row: layout.rowCount - 1, column: layout.columnCount - 1, [axis]: lineIndex },
  ];
  const around = endCells.map((cell) =>
    createRect({ id: 'cell', ...getCellCenter(layout, cell), width: CELL_SIZE, height: CELL_SIZE }),
  );
  return buildOutline({ id: `${axis}-outline-${lineIndex}`, around, padding: 0, tone });
}

/** Returns a string such as "1010", with 1 for each column that holds a star. */
export function formatRowId(hasStarByColumn: readonly boolean[]): string {
  return hasStarByColumn.map(Number).join('');
}

export function buildRowChoice(hasStarByColumn: readonly boolean[]): Choice {
  const layout = { rowCount: 1, columnCount: hasStarByColumn.length, cellSize: 32 };
  const cells = hasStarByColumn.map((hasStar, column): CellContent => ({
    row: 0,
    column,
    fill: TONES.blue.tint,
    sprite: hasStar ? 'star' : undefined,
  }));
  return {
    id: formatRowId(hasStarByColumn),
    label: hasStarByColumn.map((hasStar) => (hasStar ? 'star' : 'empty')).join(', '),
    shapes: buildGrid({ id: 'row', layout, cells }),
  };
}
