import { buildArrow } from '../../../diagrams/arrow';
import { buildGrid, getCellCenter, type CellContent } from '../../../diagrams/grid';
import { buildTableMark } from '../../../diagrams/logic-table';
import { buildOutline } from '../../../diagrams/marks';
import type { Choice } from '../../../domain/template';
import { createLabel, createRect, TONES, type Shape } from '../../../scene';
import { countStars, STAR_GRID_SIZE, type Axis, type LineDeduction, type StarCell } from './star-grid';

const AXES: Axis[] = ['row', 'column'];

interface StarGridProps {
  cells: readonly StarCell[];
  askedRow: number;
  cellSize: number;
  /** The cells of these deductions are revealed, and the lines of the last one are outlined. */
  deductions?: readonly LineDeduction[];
}

/** The grid with its row counts on the left and its column counts on top. */
export function buildStarGrid({ cells, askedRow, cellSize, deductions = [] }: StarGridProps): Shape[] {
  const layout = { ...STAR_GRID_SIZE, cellSize };
  const knownCells = deductions.flatMap((deduction) =>
    deduction.cells.map((cell, index) => ({ ...cell, sequenceIndex: index + 4 })),
  );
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
      const center = getCellCenter(layout, { row: -0.9, column: -0.9, [axis]: index });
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
  const outlines = deductions.slice(-1).flatMap(({ axis, lineIndexes }) =>
    lineIndexes.map((index) => {
      const around = cells
        .filter((cell) => cell[axis] === index)
        .map((cell) =>
          createRect({ id: 'cell', ...getCellCenter(layout, cell), width: cellSize, height: cellSize }),
        );
      return buildOutline({ id: `${axis}-outline-${index}`, around, padding: 0, tone: 'orange' });
    }),
  );
  return [
    ...buildGrid({ id: 'grid', layout, cells: contents }),
    ...crosses,
    ...counts,
    ...arrow,
    ...outlines,
  ];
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
