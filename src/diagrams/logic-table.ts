import { memoize, range, uniqBy } from 'es-toolkit';

import { createPolyline, createRect, TONES, translateShapes } from '../scene';
import type { Motion, Shape, Step } from '../scene';
import { buildGrid, getCellCenter, getCellCorner, listCells, type Cell, type GridLayout } from './grid';
import { buildVerdict } from './marks';

/** Matches each row to one column of every block. A block has as many columns as the table has rows. */
export interface LogicTable {
  /** Each heading fits one cell. */
  rowHeadings: readonly Shape[];
  columnHeadings: readonly Shape[];
  cellSize: number;
}

export interface TableDeduction {
  text: string;
  crosses?: readonly Cell[];
  /** A tick also crosses out the rest of its row and column within its block. */
  ticks?: readonly Cell[];
  /** The word of `text` at which the ticks appear. */
  tickWord?: string;
  /** The row that holds the answer. */
  outlinedRow?: number;
}

interface TableMark extends Cell, Motion {
  isTick: boolean;
}

const CROSS_RADIUS = 8;

const getMarkDrawing = memoize((isTick: boolean): Shape => {
  if (isTick) return buildVerdict({ id: 'tick', isCorrect: true });
  const points = [
    { x: -CROSS_RADIUS, y: -CROSS_RADIUS },
    { x: CROSS_RADIUS, y: CROSS_RADIUS },
    { x: 0, y: 0 },
    { x: CROSS_RADIUS, y: -CROSS_RADIUS },
    { x: -CROSS_RADIUS, y: CROSS_RADIUS },
  ];
  return createPolyline({ id: 'cross', points, stroke: TONES.red.bright, strokeWidth: 4.5 });
});

function getMarkId({ row, column }: Cell): string {
  return `mark-${row}-${column}`;
}

/** A tick on a disc, or a plain cross, in one cell of a grid. */
export function buildTableMark(layout: GridLayout, { row, column, isTick, ...motion }: TableMark): Shape {
  const cell = { row, column };
  return { ...getMarkDrawing(isTick), id: getMarkId(cell), ...getCellCenter(layout, cell), ...motion };
}

function getLayout({ rowHeadings, columnHeadings, cellSize }: LogicTable): GridLayout {
  return { rowCount: rowHeadings.length, columnCount: columnHeadings.length, cellSize };
}

/** Lists the cells in the row or the column of `tick` within its block, including `tick` itself. */
function listPeerCells(layout: GridLayout, tick: Cell): Cell[] {
  const blockIndex = Math.floor(tick.column / layout.rowCount);
  return listCells(layout)
    .filter(({ column }) => Math.floor(column / layout.rowCount) === blockIndex)
    .filter(({ row, column }) => row === tick.row || column === tick.column);
}

/** The table and its headings, together centred on (0, 0). */
export function buildLogicTable(
  table: LogicTable,
  marks: readonly TableMark[] = [],
  highlightedCells: readonly Cell[] = [],
): Shape[] {
  const layout = getLayout(table);
  const cells = [
    ...marks.filter((mark) => mark.isTick).map((mark) => ({ ...mark, fill: TONES.green.tint })),
    ...highlightedCells.map((cell) => ({ ...cell, fill: TONES.yellow.tint })),
  ];
  const dividers = range(layout.rowCount, layout.columnCount, layout.rowCount).map((column) => {
    const points = [-1, layout.rowCount].map((row) => getCellCorner(layout, { row, column }));
    return createPolyline({ id: `divider-${column}`, points, stroke: TONES.grey.main, entrance: 'fade' });
  });
  const shapes = [
    ...buildGrid({ id: 'table', layout, cells }),
    ...dividers,
    ...table.rowHeadings.map((heading, row) => ({
      ...heading,
      ...getCellCenter(layout, { row, column: -1 }),
    })),
    ...table.columnHeadings.map((heading, column) => ({
      ...heading,
      ...getCellCenter(layout, { row: -1, column }),
    })),
    ...marks.map((mark) => buildTableMark(layout, mark)),
  ];
  return translateShapes(shapes, { x: table.cellSize / 2, y: table.cellSize / 2 });
}

/** Outlines one row of the table, including its heading. */
function buildRowOutline(table: LogicTable, row: number): Shape {
  const { columnHeadings, cellSize } = table;
  const y = getCellCenter(getLayout(table), { row, column: 0 }).y + cellSize / 2;
  const size = { width: (columnHeadings.length + 1) * cellSize, height: cellSize };
  return createRect({
    id: 'row-outline',
    y,
    ...size,
    radius: 10,
    stroke: TONES.green.main,
    entrance: 'draw',
  });
}

/** One step per deduction. Marks accumulate, and the crosses that a deduction names are highlighted. */
export function animateLogicTable(table: LogicTable, deductions: readonly TableDeduction[]): Step[] {
  let marks: TableMark[] = [];
  return deductions.map(({ text, crosses = [], ticks = [], tickWord: syncWord, outlinedRow }) => {
    const crossMarks = crosses.map((cell, index) => ({ ...cell, isTick: false, sequenceIndex: index + 2 }));
    const tickMarks = ticks.flatMap((tick, index) => [
      { ...tick, isTick: true, syncWord, sequenceIndex: 5 * index },
      ...listPeerCells(getLayout(table), tick).map((cell) => ({
        ...cell,
        isTick: false,
        syncWord,
        sequenceIndex: 5 * index + 3,
      })),
    ]);
    marks = uniqBy([...marks, ...crossMarks, ...tickMarks], getMarkId);
    const outlines = outlinedRow === undefined ? [] : [buildRowOutline(table, outlinedRow)];
    return { text, shapes: [...buildLogicTable(table, marks, crosses), ...outlines] };
  });
}
