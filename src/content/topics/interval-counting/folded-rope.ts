import { range } from 'es-toolkit';

import { createCircle, createPath, createSprite, TONES, type Shape } from '../../../scene';
import { buildStringPieces, listArcPoints, type StringPoint } from './string-pieces';

const HALF_WIDTH = 100;
const LAYER_PITCH = 17;
const SEPARATION = 18;

interface FoldedRope {
  /** The uncut rope, the cut lines and the scissors. */
  shapes: Shape[];
  /** One dot for each point at which the rope is cut, in order along the rope. */
  cutDots: Shape[];
  separatedPieces: Shape[];
}

function listFoldPoints(layerCount: number, lineXs: readonly number[]): StringPoint[] {
  return range(layerCount).flatMap((layerIndex) => {
    const y = layerIndex * LAYER_PITCH;
    const direction = layerIndex % 2 === 0 ? 1 : -1;
    const endX = direction * HALF_WIDTH;
    const cutXs = direction === 1 ? lineXs : [...lineXs].reverse();
    const layer = [{ x: -endX, y }, ...cutXs.map((x) => ({ x, y, isCut: true })), { x: endX, y }];
    if (layerIndex === layerCount - 1) return layer;
    return [
      ...layer,
      ...listArcPoints({ x: endX, y: y + LAYER_PITCH / 2 }, LAYER_PITCH / 2, 0, direction * 180),
    ];
  });
}

/** A rope folded back and forth, with its top layer on y = 0 and lineCount vertical cut lines. */
export function buildFoldedRope(layerCount: number, lineCount: number): FoldedRope {
  const lineXs = range(lineCount).map(
    (index) => ((index + 1) * 2 * HALF_WIDTH) / (lineCount + 1) - HALF_WIDTH,
  );
  const points = listFoldPoints(layerCount, lineXs);
  const pieces = buildStringPieces(points);
  const lineStyle = {
    data: `M0 -12V${layerCount * LAYER_PITCH - 4}`,
    stroke: TONES.pink.main,
    strokeWidth: 2,
    isDashed: true,
  };
  const cutLines = lineXs.flatMap((x, index) => [
    createPath({ id: `cut-line-${index}`, x, ...lineStyle }),
    createSprite({ id: `scissors-${index}`, name: 'scissors', size: 32, x, y: -26 }),
  ]);
  const cutDots = points
    .filter(({ isCut }) => isCut)
    .map(({ x, y }, index) =>
      createCircle({ id: `cut-dot-${index}`, x, y, radius: 5, fill: TONES.pink.main }),
    );
  const separatedPieces = pieces.map((piece) => {
    const columnIndex = lineXs.filter((x) => x < piece.x).length;
    return { ...piece, x: piece.x + (columnIndex - lineCount / 2) * SEPARATION };
  });
  return { shapes: [...pieces, ...cutLines], cutDots, separatedPieces };
}
