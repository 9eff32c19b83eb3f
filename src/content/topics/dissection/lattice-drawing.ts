import { getCellByIndex, getCellCorner, type Cell } from '../../../diagrams/grid';
import { translateCells } from '../../../diagrams/polyomino';
import { listSides, type Segment } from '../../../diagrams/segments';
import { createPath, createPolygon, createRect, formatPoint, TONES } from '../../../scene';
import type { PathStyle, Shape, ShapeProps } from '../../../scene';
import { splitDigits } from '../../digits';

const layout = { rowCount: 2, columnCount: 4, cellSize: 66 };

/** The columns at which the left edge of an outline can lie. */
export const OUTLINE_COLUMNS = [0, 1, 2];

/** A closed path through neighbouring grid points. */
export type Outline = Cell[];

export type LatticeSegment = Segment<Cell>;

/** Each digit is a point of a 3 x 3 lattice, numbered from 0 in reading order. */
export function parseOutline(digits: string, column: number): Outline {
  const points = splitDigits(digits).map((digit) => getCellByIndex(digit, 3));
  return translateCells(points, { column });
}

export function isSlanted({ from, to }: LatticeSegment): boolean {
  return from.row !== to.row && from.column !== to.column;
}

/** The same text for both directions of a segment, such as "A1 to B2". */
export function describeSegment({ from, to }: LatticeSegment): string {
  return [from, to]
    .map(({ row, column }) => `${'ABCDE'.charAt(column)}${row + 1}`)
    .sort()
    .join(' to ');
}

function isOnBorder({ from, to }: LatticeSegment): boolean {
  return (
    (from.row === to.row && from.row % layout.rowCount === 0) ||
    (from.column === to.column && from.column % layout.columnCount === 0)
  );
}

/** Lists the sides of outline that lie neither on the border nor on one of the described lines. */
export function listMissingSegments(
  outline: Outline,
  lineDescriptions: ReadonlySet<string>,
): LatticeSegment[] {
  return listSides(outline).filter(
    (segment) => !isOnBorder(segment) && !lineDescriptions.has(describeSegment(segment)),
  );
}

export function buildSegments(segments: readonly LatticeSegment[], props: ShapeProps & PathStyle): Shape {
  const subpaths = segments.map(
    ({ from, to }) =>
      `M${formatPoint(getCellCorner(layout, from))}L${formatPoint(getCellCorner(layout, to))}`,
  );
  return createPath({ data: subpaths.join(''), entrance: 'fade', ...props });
}

export function buildGate(lines: readonly LatticeSegment[]): Shape[] {
  const style = { stroke: TONES.orange.main, strokeWidth: 4, entrance: 'fade' } as const;
  const size = { width: layout.columnCount * layout.cellSize, height: layout.rowCount * layout.cellSize };
  return [
    createRect({ id: 'border', ...size, ...style, fill: TONES.orange.tint }),
    buildSegments(lines, { id: 'lines', ...style }),
  ];
}

export function buildOutlineShape(outline: Outline): Shape {
  const points = outline.map((point) => getCellCorner(layout, point));
  return createPolygon({
    id: 'shape',
    points,
    fill: TONES.blue.bright,
    stroke: TONES.blue.main,
    strokeWidth: 5,
    opacity: 0.8,
  });
}
