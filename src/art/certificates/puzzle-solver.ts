import { range } from 'es-toolkit';

import { WHITE } from '../../scene/palette';
import { traceCircle, traceRect, traceScallopedCircle, traceSparkle, traceStar } from '../path-data';
import { drawGroup, drawPath, drawRoundedPath, drawStroke, type Placement } from '../svg';
import { PAPER_SIZE, type CertificateDefinition } from './certificate-definition';
import { DARK_TEXT_COLORS, drawRibbonTails, GOLD, tracePaperOutline } from './ornaments';

const PAPER_COLOR = '#FDFBFF';
const PURPLE = '#5B4BE0';
const PIECE_COLORS = ['#FF8FB1', GOLD.main, '#2FCDBB', '#8C7DFF'];
/** A 30-unit square with a tab at the top and right, and a socket at the bottom and left. */
const PIECE_OUTLINE =
  'M-15-15h11a6 6 0 1 1 8 0h11v11a6 6 0 1 1 0 8v11h-11a6 6 0 1 0-8 0h-11v-11a6 6 0 1 0 0-8z';

const BORDER = { inset: 5, columnCount: 15, rowCount: 25 };
const CELL_WIDTH = (PAPER_SIZE.width - BORDER.inset * 2) / BORDER.columnCount;
const CELL_HEIGHT = (PAPER_SIZE.height - BORDER.inset * 2) / BORDER.rowCount;

interface BorderCell {
  columnIndex: number;
  rowIndex: number;
  /** The unit vector to the next cell, into which the tab extends. */
  tabX: number;
  tabY: number;
}

/** In clockwise order from the top left corner. */
function listBorderCells(): BorderCell[] {
  const lastColumn = BORDER.columnCount - 1;
  const lastRow = BORDER.rowCount - 1;
  return [
    ...range(lastColumn).map((index) => ({ columnIndex: index, rowIndex: 0, tabX: 1, tabY: 0 })),
    ...range(lastRow).map((index) => ({ columnIndex: lastColumn, rowIndex: index, tabX: 0, tabY: 1 })),
    ...range(lastColumn).map((index) => ({
      columnIndex: lastColumn - index,
      rowIndex: lastRow,
      tabX: -1,
      tabY: 0,
    })),
    ...range(lastRow).map((index) => ({ columnIndex: 0, rowIndex: lastRow - index, tabX: 0, tabY: -1 })),
  ];
}

function traceCell({ columnIndex, rowIndex }: BorderCell): string {
  return traceRect(columnIndex * CELL_WIDTH, rowIndex * CELL_HEIGHT, CELL_WIDTH, CELL_HEIGHT);
}

function traceTab({ columnIndex, rowIndex, tabX, tabY }: BorderCell): string {
  return traceCircle(
    (columnIndex + 0.5 + tabX * 0.65) * CELL_WIDTH,
    (rowIndex + 0.5 + tabY * 0.65) * CELL_HEIGHT,
    4.6,
  );
}

function drawJigsawBorder(): string {
  const cells = listBorderCells();
  function drawInPieceColors(tracePart: (cell: BorderCell) => string): string[] {
    return PIECE_COLORS.map((color, colorIndex) => {
      const cellsOfColor = cells.filter((_, cellIndex) => cellIndex % PIECE_COLORS.length === colorIndex);
      return drawPath(color, cellsOfColor.map(tracePart).join(''));
    });
  }
  return drawGroup({ x: BORDER.inset, y: BORDER.inset }, [
    ...drawInPieceColors(traceCell),
    ...drawInPieceColors(traceTab),
  ]);
}

function drawPiece(placement: Placement, color: string): string {
  return drawGroup(placement, [drawRoundedPath(color, 0.8, PIECE_OUTLINE)]);
}

export const PUZZLE_SOLVER: CertificateDefinition = {
  backgroundColor: '#ECE9FF',
  paperColor: PAPER_COLOR,
  titleColor: PURPLE,
  ...DARK_TEXT_COLORS,
  drawMedal: () => [
    drawRoundedPath('#2FCDBB', 1.5, 'M-12 20h24v62L0 73l-12 9z'),
    drawRibbonTails(PURPLE, GOLD.main),
    drawPath('#FF8FB1', traceScallopedCircle(0, -14, 59, { lobeCount: 20, lobeRadius: 9 })),
    drawRoundedPath(WHITE, 1, traceStar(0, -14, 59, { pointCount: 20, innerRatio: 0.86 })),
    drawPath(GOLD.shade, traceCircle(0, -12, 48)),
    drawPath(GOLD.main, traceCircle(0, -14, 48)),
    drawPath(PURPLE, traceCircle(0, -14, 41)),
    drawPiece({ x: -4, y: -6, scale: 1.3, rotationDeg: -12 }, '#4234B3'),
    drawPiece({ x: -4, y: -9, scale: 1.3, rotationDeg: -12 }, GOLD.light),
    drawPath(WHITE, traceSparkle(21, -37, 6)),
  ],
  drawPaper: () => [
    drawJigsawBorder(),
    drawPath(PAPER_COLOR, tracePaperOutline(26, 4)),
    drawStroke(PURPLE, 3, tracePaperOutline(26.5, 4)),
    drawStroke(PURPLE, 6, tracePaperOutline(3, 7)),
    drawPiece({ x: 62, y: 68, scale: 0.9, rotationDeg: -20 }, '#B5EFE6'),
    drawPiece({ x: 276, y: 70, scale: 0.75, rotationDeg: 24 }, GOLD.light),
    drawPiece({ x: 66, y: 160, scale: 0.65, rotationDeg: 32 }, '#FFD0DF'),
    drawPiece({ x: 272, y: 158, scale: 0.85, rotationDeg: -14 }, '#DAD4FF'),
    drawPiece({ x: 60, y: 496, scale: 0.7 }, '#FF8FB1'),
    drawPiece({ x: 82.5, y: 496, scale: 0.7 }, GOLD.main),
    drawPiece({ x: 105, y: 496, scale: 0.7 }, '#2FCDBB'),
    drawPiece({ x: 142, y: 493, scale: 0.7, rotationDeg: 18 }, '#8C7DFF'),
  ],
};
