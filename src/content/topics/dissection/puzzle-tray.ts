import { sortChoices } from '../../../diagrams/choice-review';
import type { Cell, GridLayout } from '../../../diagrams/grid';
import { buildBadge, buildVerdict } from '../../../diagrams/marks';
import { formatPolyomino, rotatePolyomino } from '../../../diagrams/polyomino';
import { buildPiece } from '../../../diagrams/polyomino-piece';
import { rotateShape } from '../../../diagrams/rigid-motion';
import { getItem } from '../../../domain/lists';
import { getBounds, type Shape, type Tone } from '../../../scene';

const PIECE_TONES: Tone[] = ['blue', 'pink', 'yellow', 'purple'];
const TRAY_Y = 104;
const TRAY_SCALE = 0.66;
const SLOT_PITCH = 78;
const VERDICT_OFFSET = 22;

export interface TrayPiece {
  /** formatPolyomino of the piece as it lies in the tray. */
  id: string;
  /** The cells that the piece covers in the frame. */
  cells: Cell[];
  /** Clockwise quarter turns from the frame to the tray. */
  turnCount: number;
  tone: Tone;
  x: number;
}

/** Assigns tones and positions after sorting, so that neither reveals the spare piece. */
export function createTray(cellLists: Cell[][], turnCount: number): TrayPiece[] {
  const pieces = cellLists.map((cells) => ({
    id: formatPolyomino(rotatePolyomino(cells, turnCount)),
    cells,
    turnCount,
  }));
  return sortChoices(pieces).map((piece, index) => ({
    ...piece,
    tone: getItem(PIECE_TONES, index),
    x: (index - 1.5) * SLOT_PITCH,
  }));
}

export function buildPlacedPiece({ id, cells, tone }: TrayPiece, layout: GridLayout): Shape {
  return buildPiece({ id, cells, tone, layout });
}

export function buildTrayPiece(piece: TrayPiece, layout: GridLayout): Shape {
  const pose = { x: piece.x, y: TRAY_Y, scaleX: TRAY_SCALE, scaleY: TRAY_SCALE };
  return rotateShape({ ...buildPlacedPiece(piece, layout), ...pose }, piece.turnCount);
}

/** The verdict lies beside the piece, towards x = 0, so that it covers none of the squares. */
export function buildCheckedTrayPiece(piece: TrayPiece, layout: GridLayout): Shape[] {
  const shape = buildTrayPiece(piece, layout);
  const { left, right } = getBounds([shape]);
  const x = piece.x < 0 ? right + VERDICT_OFFSET : left - VERDICT_OFFSET;
  return [shape, buildVerdict({ id: 'verdict', isCorrect: true, x, y: TRAY_Y, syncWord: 'left' })];
}

export function buildSizeBadge({ id, cells, tone, x }: TrayPiece): Shape {
  return buildBadge({ id: `size-${id}`, text: cells.length, tone, x, y: TRAY_Y + 50 });
}
