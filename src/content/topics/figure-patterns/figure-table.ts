import { isEqual } from 'es-toolkit';

import { buildFigure, type FigureName } from '../../../diagrams/figure';
import { buildGrid, getCellCenter, type Cell } from '../../../diagrams/grid';
import type { Shape, Tone } from '../../../scene';
import { buildUnknownPanel } from './panel';

export const TABLE_LAYOUT = { rowCount: 3, columnCount: 3, cellSize: 74, cellHeight: 60 };
const DIMMED_OPACITY = 0.15;

export interface TableFigure {
  name: FigureName;
  tone: Tone;
}

export interface FigureTable {
  entries: (TableFigure & { cell: Cell })[];
  missingCell: Cell;
}

interface TableOptions {
  /** Fades the rows that do not contain missingCell. */
  isRowHighlighted?: boolean;
  /** Draws every figure in grey, so that only its shape shows. */
  isGrey?: boolean;
  /** Replaces the question mark. */
  solution?: TableFigure;
}

export function describeTableFigure({ name, tone }: TableFigure): string {
  return `${tone} ${name}`;
}

export function describeTable({ entries, missingCell }: FigureTable): string {
  const names = entries.map((entry) =>
    isEqual(entry.cell, missingCell) ? 'missing' : describeTableFigure(entry),
  );
  return `Three rows of three: ${names.join(', ')}.`;
}

export function buildTable(
  { entries, missingCell }: FigureTable,
  { isRowHighlighted, isGrey, solution }: TableOptions = {},
): Shape[] {
  const figures = entries.map(({ cell, name, tone }, index) => {
    const props = { id: `${name}-${index}`, size: 46, ...getCellCenter(TABLE_LAYOUT, cell) };
    if (isEqual(cell, missingCell)) {
      return solution
        ? buildFigure({ ...props, ...solution, syncWord: 'needs' })
        : buildUnknownPanel({ ...props, id: 'unknown' }, 48);
    }
    const opacity = isRowHighlighted && cell.row !== missingCell.row ? DIMMED_OPACITY : 1;
    return buildFigure({ ...props, name, tone: isGrey ? 'grey' : tone, opacity });
  });
  return [...buildGrid({ id: 'table', layout: TABLE_LAYOUT }), ...figures];
}
