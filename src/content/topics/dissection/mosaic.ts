import { buildGrid, getCellCenter } from '../../../diagrams/grid';
import { parsePolyomino } from '../../../diagrams/polyomino';
import { getCenteredOffset } from '../../../diagrams/spacing';
import { getItem } from '../../../domain/lists';
import { createPolygon, TONES, type Shape, type ShapeProps, type Tone } from '../../../scene';

const CELL_SIZE = 36;
const CORNERS = [
  { x: -1, y: -1 },
  { x: 1, y: -1 },
  { x: 1, y: 1 },
  { x: -1, y: 1 },
].map(({ x, y }) => ({ x: (x * CELL_SIZE) / 2, y: (y * CELL_SIZE) / 2 }));
const ROTATIONS_BY_SYMBOL = { '◥': 0, '◢': 90, '◣': 180, '◤': 270 };
const PAIR_PITCH = 50;

export interface Mosaic {
  grid: Shape[];
  wholes: Shape[];
  halves: Shape[];
}

function buildTile(props: ShapeProps, cornerCount: number, tone: Tone): Shape {
  const { bright, main } = TONES[tone];
  return createPolygon({
    ...props,
    points: CORNERS.slice(0, cornerCount),
    fill: bright,
    stroke: main,
    strokeWidth: 1.5,
  });
}

/** In `lines`, '■' is a whole square, a triangle is a half square and any other character is empty. */
export function buildMosaic(lines: readonly string[], halfTone: Tone): Mosaic {
  const layout = { rowCount: lines.length, columnCount: getItem(lines, 0).length, cellSize: CELL_SIZE };
  function listTileProps(symbol: string): ShapeProps[] {
    return parsePolyomino(lines.join('/'), symbol).map((cell) => ({
      id: `tile-${cell.row}-${cell.column}`,
      ...getCellCenter(layout, cell),
    }));
  }
  return {
    grid: buildGrid({ id: 'grid', layout }),
    wholes: listTileProps('■').map((props) => buildTile(props, 4, 'blue')),
    halves: Object.entries(ROTATIONS_BY_SYMBOL).flatMap(([symbol, rotation]) =>
      listTileProps(symbol).map((props) => buildTile({ ...props, rotation }, 3, halfTone)),
    ),
  };
}

/** Moves and turns the halves into a row of whole squares whose centres are at height y. */
export function pairHalves(halves: readonly Shape[], y: number): Shape[] {
  const pairCount = halves.length / 2;
  return halves.map((half, index) => ({
    ...half,
    x: getCenteredOffset(Math.floor(index / 2), pairCount, PAIR_PITCH),
    y,
    rotation: 180 * (index % 2),
    sequenceIndex: index,
  }));
}
