import { range, sortBy } from 'es-toolkit';

import { projectPosition, type StackLayout } from '../../../diagrams/cube-layout';
import { getCellCenter, type Cell } from '../../../diagrams/grid';
import { measurePolyomino } from '../../../diagrams/polyomino';
import { getItem } from '../../../domain/lists';
import {
  createGroup,
  createPolygon,
  createRect,
  createSprite,
  getCenter,
  getHeight,
  getPointBounds,
  getWidth,
  TONES,
} from '../../../scene';
import type { PathStyle, Point, Shape, ShapeProps, SpriteName, Tone } from '../../../scene';
import { foldNet, movePosition, type NetFace } from './cube-net';

interface Sticker {
  name: string;
  sprite: SpriteName;
  tone: Tone;
}

export const STICKERS: Sticker[] = [
  { name: 'apple', sprite: 'red-apple', tone: 'red' },
  { name: 'star', sprite: 'star', tone: 'purple' },
  { name: 'fish', sprite: 'fish', tone: 'blue' },
  { name: 'turtle', sprite: 'turtle', tone: 'green' },
  { name: 'carrot', sprite: 'carrot', tone: 'orange' },
  { name: 'ball', sprite: 'soccer-ball', tone: 'yellow' },
];

/** stickers[index] is on cells[index]. */
export interface Net {
  cells: Cell[];
  stickers: Sticker[];
  floorIndex: number;
}

const FOLDING_AREA = { width: 310, height: 215 };
const CORNER_OFFSETS: Cell[] = [
  { row: -0.5, column: -0.5 },
  { row: -0.5, column: 0.5 },
  { row: 0.5, column: 0.5 },
  { row: 0.5, column: -0.5 },
];

function getFaceStyle({ tone }: Sticker): PathStyle {
  return { fill: TONES[tone].tint, stroke: TONES.grey.main, strokeWidth: 2 };
}

export function buildStickerSquare(
  sticker: Sticker,
  size: number,
  props: Omit<ShapeProps, 'id'> = {},
): Shape {
  const children = [
    createRect({ id: 'square', width: size, height: size, ...getFaceStyle(sticker) }),
    createSprite({ id: 'sprite', name: sticker.sprite, size: size * 0.78 }),
  ];
  return createGroup({ id: sticker.name, ...props, children });
}

/** The unfolded net, centred on (0, 0). Each square's id is the name of its sticker. */
export function buildFlatNet({ cells, stickers }: Net, cellSize: number): Shape[] {
  const layout = { ...measurePolyomino(cells), cellSize };
  return cells.map((cell, index) =>
    buildStickerSquare(getItem(stickers, index), cellSize, getCellCenter(layout, cell)),
  );
}

function listCorners({ center, rowAxis, columnAxis }: NetFace, layout: StackLayout): Point[] {
  return CORNER_OFFSETS.map(({ row, column }) =>
    projectPosition(layout, movePosition(movePosition(center, rowAxis, row), columnAxis, column)),
  );
}

function buildFoldedFace(face: NetFace, sticker: Sticker, layout: StackLayout): Shape {
  const size = layout.cubeSize * (face.normal.row === 0 ? 0.42 : 0.56);
  const children = [
    createPolygon({ id: 'square', points: listCorners(face, layout), ...getFaceStyle(sticker) }),
    createSprite({ id: 'sprite', name: sticker.sprite, size, ...projectPosition(layout, face.center) }),
  ];
  return createGroup({ id: `folded-${sticker.name}`, children, entrance: 'fade' });
}

/** One frame for each foldedDepth, from the net lying on the floor to the closed cube. */
export function listFoldingFrames({ cells, stickers, floorIndex }: Net): Shape[][] {
  const maxDepth = Math.max(...foldNet(cells, floorIndex).map((face) => face.depth));
  const stages = range(maxDepth + 1).map((foldedDepth) => foldNet(cells, floorIndex, foldedDepth));
  const unitLayout = { cubeSize: 1, origin: { x: 0, y: 0 } };
  const bounds = getPointBounds(stages.flat().flatMap((face) => listCorners(face, unitLayout)));
  const cubeSize = Math.min(FOLDING_AREA.width / getWidth(bounds), FOLDING_AREA.height / getHeight(bounds));
  const { x, y } = getCenter(bounds);
  const layout = { cubeSize, origin: { x: -x * cubeSize, y: -y * cubeSize } };
  // A wall may cover the floor, so the floor's outline is painted last.
  const floorCorners = listCorners(getItem(stages.flat(), 0), layout);
  const floorOutline = createPolygon({
    id: 'floor-outline',
    points: floorCorners,
    stroke: TONES.blue.main,
    strokeWidth: 2.5,
    isDashed: true,
    entrance: 'fade',
  });
  return stages.map((faces) => [
    ...sortBy(faces, [({ center }) => center.row + center.column + center.level]).map((face) =>
      buildFoldedFace(face, getItem(stickers, face.cellIndex), layout),
    ),
    floorOutline,
  ]);
}
