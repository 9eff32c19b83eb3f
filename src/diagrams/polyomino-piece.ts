import type { Choice } from '../domain/template';
import { createGroup, createPolygon, formatPoint, TONES, WHITE } from '../scene';
import type { PathDrawing, Point, Shape, ShapeProps, Tone } from '../scene';
import { getCellCorner, type Cell, type GridLayout } from './grid';
import {
  describeCells,
  formatPolyomino,
  includesCell,
  measurePolyomino,
  normalizePolyomino,
  translateCells,
} from './polyomino';
import type { Polyomino } from './polyomino';

const TOP_LEFT = { row: 0, column: 0 };
const TOP_RIGHT = { row: 0, column: 1 };
const BOTTOM_RIGHT = { row: 1, column: 1 };
const BOTTOM_LEFT = { row: 1, column: 0 };
const CORNERS = [TOP_LEFT, TOP_RIGHT, BOTTOM_RIGHT, BOTTOM_LEFT];
/** Each side of a cell, with the offset of the neighbour that shares it. */
const SIDES = [
  { row: -1, column: 0, ends: [TOP_LEFT, TOP_RIGHT] },
  { row: 0, column: 1, ends: [TOP_RIGHT, BOTTOM_RIGHT] },
  { row: 1, column: 0, ends: [BOTTOM_LEFT, BOTTOM_RIGHT] },
  { row: 0, column: -1, ends: [TOP_LEFT, BOTTOM_LEFT] },
];

type PieceProps = ShapeProps & {
  cells: Polyomino;
  tone: Tone;
  /** Fills the squares with the tone's tint, for a frame or a gap. */
  isTinted?: boolean;
  /** The pivot of rotation and scale. Defaults to the centre of the piece. */
  origin?: Point;
};

/** Takes the bounds from `points`, because measuring long path data dominates the cost of a question. */
function createPathWithin(id: string, points: Point[], path: Omit<PathDrawing, 'kind'>): Shape {
  return { ...createPolygon({ id, points, ...path }), drawing: { kind: 'path', ...path } };
}

/** Outlined squares that move as one shape. Without x and y they lie on their cells of the layout. */
export function buildPiece({
  cells,
  layout,
  tone,
  isTinted = false,
  ...props
}: PieceProps & { layout: GridLayout }): Shape {
  function formatSubpath(corners: Cell[], cell: Cell): string {
    const points = translateCells(corners, cell).map((corner) => getCellCorner(layout, corner));
    return `M${points.map(formatPoint).join('L')}`;
  }
  const squares = cells.map((cell) => `${formatSubpath(CORNERS, cell)}Z`);
  const outerSides = cells.flatMap((cell) =>
    SIDES.filter(
      (side) => !includesCell(cells, { row: cell.row + side.row, column: cell.column + side.column }),
    ).map(({ ends }) => formatSubpath(ends, cell)),
  );
  const { main, bright, tint } = TONES[tone];
  const colors = isTinted ? { fill: tint, stroke: bright } : { fill: bright, stroke: WHITE };
  const extent = [...cells, ...translateCells(cells, BOTTOM_RIGHT)].map((cell) =>
    getCellCorner(layout, cell),
  );
  const children = [
    createPathWithin('squares', extent, { data: squares.join(''), ...colors, strokeWidth: 1 }),
    createPathWithin('outline', extent, { data: outerSides.join(''), stroke: main, strokeWidth: 2 }),
  ];
  return createGroup({ ...props, children });
}

/** A piece outside any grid, centred on (x, y). */
export function buildCenteredPiece({ cellSize, ...props }: PieceProps & { cellSize: number }): Shape {
  return buildPiece({
    ...props,
    cells: normalizePolyomino(props.cells),
    layout: { ...measurePolyomino(props.cells), cellSize },
  });
}

/** A picture choice whose id is formatPolyomino(cells). */
export function buildPieceChoice(cells: Polyomino, tone: Tone, cellSize: number): Choice {
  return {
    id: formatPolyomino(cells),
    label: `A shape made of squares. ${describeCells(normalizePolyomino(cells))}`,
    shapes: [buildCenteredPiece({ id: 'piece', cells, tone, cellSize })],
  };
}
