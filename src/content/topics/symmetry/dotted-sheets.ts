import { buildArrow } from '../../../diagrams/arrow';
import { getCellCenter, listCells, type Cell } from '../../../diagrams/grid';
import { buildPiece } from '../../../diagrams/polyomino-piece';
import { buildMirrorLine, flipShape } from '../../../diagrams/rigid-motion';
import { createCircle, createGroup, dimShapes, TONES, translateShapes } from '../../../scene';
import type { Shape, Tone } from '../../../scene';

export const SHEET_SIZE = 3;
const layout = { rowCount: SHEET_SIZE, columnCount: SHEET_SIZE, cellSize: 42 };
export const SHEET_CELLS = listCells(layout);
const SHEET_X = 72;

const film = buildPiece({
  id: 'film',
  cells: SHEET_CELLS,
  layout,
  tone: 'blue',
  isTinted: true,
  opacity: 0.55,
});
const hinge = [
  buildMirrorLine({ id: 'line', orientation: 'vertical', length: 138 }),
  ...buildArrow({ id: 'arrow', from: { x: -44, y: -72 }, to: { x: 44, y: -72 }, bend: 14 }),
];

function buildDots(cells: Cell[], tone: Tone): Shape[] {
  return cells.map((cell) =>
    createCircle({
      id: `dot-${cell.row}-${cell.column}`,
      ...getCellCenter(layout, cell),
      radius: 14,
      fill: TONES[tone].main,
    }),
  );
}

/** The right sheet's dots are painted last, so that they show through the flipped sheet. */
export function buildSheets(
  { leftCells, rightCells }: { leftCells: Cell[]; rightCells: Cell[] },
  leftTone: Tone,
  isFlipped: boolean,
): Shape[] {
  const left = createGroup({ id: 'left', x: -SHEET_X, children: [film, ...buildDots(leftCells, leftTone)] });
  const leftShapes = isFlipped
    ? [...dimShapes([{ ...left, id: 'trace', entrance: 'fade' }]), flipShape(left, 'vertical')]
    : [left];
  return [
    ...hinge,
    { ...film, x: SHEET_X },
    ...leftShapes,
    ...translateShapes(buildDots(rightCells, 'blue'), { x: SHEET_X }),
  ];
}

export function buildSingleSheet(cells: Cell[]): Shape[] {
  return [{ ...film, opacity: 1 }, ...buildDots(cells, 'blue')];
}
