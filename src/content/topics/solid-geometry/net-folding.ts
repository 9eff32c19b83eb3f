import { range, sortBy } from 'es-toolkit';

import { projectPosition, type StackLayout } from '../../../diagrams/cube-layout';
import type { Cell } from '../../../diagrams/grid';
import { rotateCells } from '../../../diagrams/polyomino';
import { getItem } from '../../../domain/lists';
import {
  createGroup,
  createPolygon,
  createSprite,
  getCenter,
  getHeight,
  getPointBounds,
  getWidth,
  TONES,
} from '../../../scene';
import type { Point, Shape } from '../../../scene';
import { findLeastOccludedRotation, foldNet, getTopFace, movePosition, type NetFace } from './cube-net';
import { getFaceStyle, type Net } from './net-pictures';

const FOLDING_AREA = { width: 310, height: 215 };
const BASE_STYLE = { stroke: TONES.blue.main, strokeWidth: 4 };
const CORNER_OFFSETS: Cell[] = [
  { row: -0.5, column: -0.5 },
  { row: -0.5, column: 0.5 },
  { row: 0.5, column: 0.5 },
  { row: 0.5, column: -0.5 },
];

export interface Folding {
  /** The rotation of the net before it is laid down, which keeps the base visible. */
  rotationDeg: number;
  /** frames[count] has the first count hinges between the base and the top face folded. */
  frames: Shape[][];
  closedCube: Shape[];
  /** The closed cube with transparent side faces. */
  transparentCube: Shape[];
}

function listCorners({ center, rowAxis, columnAxis }: NetFace, layout: StackLayout): Point[] {
  return CORNER_OFFSETS.map(({ row, column }) =>
    projectPosition(layout, movePosition(movePosition(center, rowAxis, row), columnAxis, column)),
  );
}

function layOutFaces(faces: readonly NetFace[]): StackLayout {
  const unitLayout = { cubeSize: 1, origin: { x: 0, y: 0 } };
  const bounds = getPointBounds(faces.flatMap((face) => listCorners(face, unitLayout)));
  const cubeSize = Math.min(FOLDING_AREA.width / getWidth(bounds), FOLDING_AREA.height / getHeight(bounds));
  const { x, y } = getCenter(bounds);
  return { cubeSize, origin: { x: -x * cubeSize, y: -y * cubeSize } };
}

/** Returns the faces in drawing order: from the bottom up, and from far to near. */
function buildFaces(
  { stickers, baseIndex }: Net,
  faces: readonly NetFace[],
  layout: StackLayout,
  hasTransparentSides = false,
): Shape[] {
  const sortedFaces = sortBy(faces, [
    ({ center }) => center.level,
    ({ center }) => center.row + center.column,
  ]);
  return sortedFaces.map((face) => {
    const sticker = getItem(stickers, face.cellIndex);
    const props = { id: `folded-${sticker.name}`, entrance: 'fade' } as const;
    const points = listCorners(face, layout);
    if (hasTransparentSides && face.normal.level === 0) {
      return createPolygon({ ...props, points, stroke: TONES.grey.main, strokeWidth: 1 });
    }
    const style = { ...getFaceStyle(sticker), ...(face.cellIndex === baseIndex ? BASE_STYLE : {}) };
    const size = layout.cubeSize * (face.normal.row === 0 ? 0.42 : 0.56);
    const children = [
      createPolygon({ id: 'square', points, ...style }),
      createSprite({ id: 'sprite', name: sticker.sprite, size, ...projectPosition(layout, face.center) }),
    ];
    return createGroup({ ...props, children });
  });
}

export function createFolding(net: Net): Folding {
  const quarterTurnCount = findLeastOccludedRotation(net.cells, net.baseIndex);
  const cells = rotateCells(net.cells, quarterTurnCount);
  const cubeFaces = foldNet(cells, net.baseIndex);
  const { path } = getTopFace(cubeFaces);
  const stages = range(path.length + 1).map((count) => foldNet(cells, net.baseIndex, path.slice(0, count)));
  const layout = layOutFaces(stages.flat());
  return {
    rotationDeg: 90 * quarterTurnCount,
    frames: stages.map((faces) => buildFaces(net, faces, layout)),
    closedCube: buildFaces(net, cubeFaces, layout),
    transparentCube: buildFaces(net, cubeFaces, layout, true),
  };
}
