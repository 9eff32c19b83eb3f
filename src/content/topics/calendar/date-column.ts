import { range } from 'es-toolkit';

import { buildBracket } from '../../../diagrams/bracket';
import { DAYS_PER_WEEK } from '../../../diagrams/calendar-page';
import { buildCard } from '../../../diagrams/card';
import type { CellContent } from '../../../diagrams/grid';
import { TONES, translateShapes, type Shape } from '../../../scene';
import { buildTornPiece } from './torn-piece';

const LAYOUT = { rowCount: 3, columnCount: 1, cellSize: 52, cellHeight: 43 };

/** Three cells of one calendar column. The cell in askedRow is green. */
export function buildDateColumn(askedRow: number, datesByRow: Record<number, number> = {}): Shape[] {
  const cells = range(LAYOUT.rowCount).map((row): CellContent =>
    row === askedRow
      ? { row, column: 0, text: datesByRow[row] ?? '?', fill: TONES.green.tint, textColor: TONES.green.main }
      : { row, column: 0, text: datesByRow[row], textColor: TONES.blue.main },
  );
  return buildTornPiece(LAYOUT, cells);
}

/** One bar per date: the top date plus blocks of 7. isEqualized moves one block to the top bar. */
export function buildColumnBars(
  column: readonly Shape[],
  { total, isEqualized }: { total: number; isEqualized: boolean },
): Shape[] {
  const pitch = LAYOUT.cellHeight;
  const style = { height: 31, fontSize: 17 };
  const weekBlockCenters = [
    { x: 36, y: 0 },
    { x: 36, y: pitch },
    isEqualized ? { x: 36, y: -pitch } : { x: 84, y: pitch },
  ];
  const baseBlocks = range(LAYOUT.rowCount).map((row) =>
    buildCard({
      id: `base-${row}`,
      text: 'top date',
      tone: 'purple',
      x: -30,
      y: (row - 1) * pitch,
      width: 80,
      ...style,
    }),
  );
  const weekBlocks = weekBlockCenters.map((center, index) =>
    buildCard({
      id: `week-${index}`,
      text: DAYS_PER_WEEK,
      tone: 'orange',
      ...center,
      width: 44,
      ...style,
      arcHeight: 24,
      syncWord: DAYS_PER_WEEK,
      sequenceIndex: index,
    }),
  );
  const blocks = [...baseBlocks, ...weekBlocks];
  return [
    ...translateShapes(column, { x: -118 }),
    ...blocks,
    ...buildBracket({
      id: 'total',
      around: baseBlocks,
      offset: 96,
      side: 'right',
      label: total,
      tone: 'pink',
    }),
  ];
}
