import { createGroup, createLabel, createRect, INK, TONES, WHITE } from '../scene';
import type { Motion, Point, Shape, ShapeProps, Tone } from '../scene';
import { buildCard } from './card';

const COLUMN_PITCH = 56;
const ROW_PITCH = 47;
const OPERATOR_WIDTH = 32;
/** Additional space above the result row, for the rule. */
const RULE_GAP = 10;
const FONT_SIZE = 36;
const CARD_SIZE = { width: 44, height: 40, fontSize: 30 };
const TRANSFER_Y = -35;
const PENDING_CARRY_OFFSET = 25;
const LIFTED_COVER_OFFSET: Point = { x: 21, y: -12 };
const LIFTED_COVER_SCALE = 0.55;

export interface ColumnSymbol extends Motion {
  tone: Tone;
  /** Drawn on the card instead of the symbol's character. About 36 wide. */
  cover?: Shape;
  /** Shows this digit on the card and moves the cover to the card's corner. */
  digit?: number;
}

/** A carry out of columnIndex, or a borrow into it. */
interface Transfer extends Motion {
  columnIndex: number;
  /** Draws the mark in its source column. It moves to the other column in the first frame without this flag. */
  isPending?: boolean;
}

/** Column indexes count from the right: the ones column is 0. */
export interface ColumnSum {
  operator: '+' | '−';
  /** The operands, then the result, with one character per cell, such as ['4?', 'A7', '83']. */
  rows: readonly string[];
  /** Keyed by character. A character that is neither a key nor a digit is drawn in a dashed blank. */
  symbols?: Readonly<Record<string, ColumnSymbol>>;
  highlightedColumnIndexes?: readonly number[];
  carries?: readonly Transfer[];
  borrows?: readonly Transfer[];
}

function countColumns({ rows }: ColumnSum): number {
  return Math.max(...rows.map((row) => row.length));
}

function getColumnX(sum: ColumnSum, columnIndex: number): number {
  return OPERATOR_WIDTH / 2 + ((countColumns(sum) - 1) / 2 - columnIndex) * COLUMN_PITCH;
}

function getRowY({ rows }: ColumnSum, rowIndex: number): number {
  return rowIndex * ROW_PITCH + (rowIndex === rows.length - 1 ? RULE_GAP : 0);
}

function buildCell(character: string, cell: Point & { id: string }, symbol?: ColumnSymbol): Shape[] {
  if (!symbol) {
    return /\d/.test(character)
      ? [createLabel({ ...cell, text: character, fontSize: FONT_SIZE })]
      : [buildCard({ ...cell, ...CARD_SIZE, text: character, tone: 'purple', isSlot: true })];
  }
  const { tone, cover, digit, ...motion } = symbol;
  const card = buildCard({ ...cell, ...CARD_SIZE, ...motion, tone, text: digit ?? (cover ? '' : character) });
  if (!cover) return [card];
  const liftedPose = {
    x: cell.x + LIFTED_COVER_OFFSET.x,
    y: cell.y + LIFTED_COVER_OFFSET.y,
    scaleX: LIFTED_COVER_SCALE,
    scaleY: LIFTED_COVER_SCALE,
    arcHeight: 16,
  };
  return [
    card,
    { ...cover, ...(digit === undefined ? cell : liftedPose), ...motion, id: `${cell.id}-cover` },
  ];
}

function buildTransferMark({ text, ...props }: ShapeProps & { text: string }): Shape {
  const size = { width: 14 + 9 * text.length, height: 23, radius: 12 };
  const children = [
    createRect({ id: 'background', ...size, fill: TONES.orange.main }),
    createLabel({ id: 'text', text, fontSize: 17, color: WHITE }),
  ];
  return createGroup({ ...props, children });
}

function buildCarry(sum: ColumnSum, { columnIndex, isPending, ...motion }: Transfer): Shape {
  const position = isPending
    ? { x: getColumnX(sum, columnIndex) - PENDING_CARRY_OFFSET, y: getRowY(sum, sum.rows.length - 1) }
    : { x: getColumnX(sum, columnIndex + 1), y: TRANSFER_Y };
  return buildTransferMark({ id: `carry-${columnIndex}`, text: '1', ...position, arcHeight: 40, ...motion });
}

function buildBorrow(sum: ColumnSum, { columnIndex, isPending, ...motion }: Transfer): Shape[] {
  const id = `borrow-${columnIndex}`;
  const source = { x: getColumnX(sum, columnIndex + 1), y: TRANSFER_Y, ...motion };
  if (isPending) return [buildTransferMark({ id, text: '+10', ...source })];
  return [
    buildTransferMark({ id: `${id}-source`, text: '−1', ...source }),
    buildTransferMark({ id, text: '+10', ...source, x: getColumnX(sum, columnIndex), arcHeight: 14 }),
  ];
}

/** A column addition or subtraction centred on x = 0, with its first row on y = 0. */
export function buildColumnSum(sum: ColumnSum): Shape[] {
  const { operator, rows, symbols = {}, highlightedColumnIndexes = [], carries = [], borrows = [] } = sum;
  const width = OPERATOR_WIDTH + countColumns(sum) * COLUMN_PITCH;
  const lastOperandY = getRowY(sum, rows.length - 2);
  const resultY = getRowY(sum, rows.length - 1);
  const highlights = highlightedColumnIndexes.map((columnIndex, index) =>
    createRect({
      id: `column-highlight-${index}`,
      x: getColumnX(sum, columnIndex),
      y: resultY / 2 + 1,
      width: COLUMN_PITCH - 2,
      height: resultY + ROW_PITCH + 5,
      radius: 12,
      fill: TONES.yellow.tint,
      entrance: 'fade',
    }),
  );
  const cells = rows.flatMap((row, rowIndex) =>
    [...row].reverse().flatMap((character, columnIndex) => {
      const position = { x: getColumnX(sum, columnIndex), y: getRowY(sum, rowIndex) };
      return buildCell(character, { id: `cell-${rowIndex}-${columnIndex}`, ...position }, symbols[character]);
    }),
  );
  const operatorPosition = { x: (OPERATOR_WIDTH - width) / 2, y: lastOperandY };
  return [
    ...highlights,
    createLabel({ id: 'operator', text: operator, ...operatorPosition, fontSize: FONT_SIZE }),
    createRect({ id: 'rule', y: (lastOperandY + resultY) / 2 + 1, width, height: 4, radius: 2, fill: INK }),
    ...cells,
    ...carries.map((carry) => buildCarry(sum, carry)),
    ...borrows.flatMap((borrow) => buildBorrow(sum, borrow)),
  ];
}
