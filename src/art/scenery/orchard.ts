import { WHITE } from '../../scene/palette';
import { traceCircle, traceEllipse, traceRect, traceRepeated } from '../path-data';
import { drawGroup, drawPath, drawStroke, type Placement } from '../svg';
import type { BackdropDefinition } from './backdrop-definition';
import { drawTerrain, traceBird, traceCloud, traceGrassTuft } from './nature';

const GROUND_COLOR = '#C3D966';
const GRASS_SHADE = '#A5C44E';
const APPLE_RED = '#EE4B45';

interface TreeColors {
  foliage: string;
  foliageShade: string;
  fruit: string;
}

function drawFruitTree(placement: Placement, colors: TreeColors): string {
  const fruit =
    traceCircle(-22, -47, 4.2) +
    traceCircle(-11, -67, 4.2) +
    traceCircle(-2, -49, 4.2) +
    traceCircle(10, -73, 4.2) +
    traceCircle(20, -52, 4.2);
  return drawGroup(placement, [
    drawPath(GRASS_SHADE, traceEllipse(0, 0, 28, 4)),
    drawPath('#8F5A3C', 'M-9 0q5-10 4-40h10q-1 30 4 40z'),
    drawPath(
      colors.foliageShade,
      traceCircle(-18, -48, 18) + traceCircle(18, -48, 18) + traceCircle(0, -62, 27),
    ),
    drawPath(colors.foliage, traceCircle(-19, -52, 15) + traceCircle(-2, -66, 22) + traceCircle(13, -56, 14)),
    drawPath(colors.fruit, fruit),
    drawStroke('#5A3530', 1.2, 'M-22-51l1-2M-11-71l1-2M-2-53l1-2M10-77l1-2M20-56l1-2'),
  ]);
}

function drawDistantTrees(): string {
  return [
    drawStroke(
      '#B58A55',
      2,
      traceRepeated(4, (index) => `M${90 + index * 19} 214v-10`),
    ),
    drawPath(
      '#E9924A',
      traceRepeated(2, (index) => traceCircle(90 + index * 38, 200, 8)),
    ),
    drawPath(
      '#AFC45C',
      traceRepeated(2, (index) => traceCircle(109 + index * 38, 200, 8)),
    ),
  ].join('');
}

function drawBarn(placement: Placement): string {
  return drawGroup(placement, [
    drawPath('#F6EAD6', traceRect(20, -36, 16, 36)),
    drawPath('#7D8FB0', 'M19-35a9 9 0 0 1 18 0z'),
    drawPath('#DE5246', 'M-23 0v-23l8-13l15-7l15 7l8 13V0z'),
    drawStroke('#7A3A34', 3.6, 'M-25-21l9-15l16-8l16 8l9 15'),
    drawStroke('#FFF7E6', 1.8, `M-10-1v-18h20v18zM-10-19l20 18M10-19l-20 18${traceCircle(0, -30, 3.5)}`),
  ]);
}

/** Rows of 3, 2 and 1 apples: a triangular number. */
function drawAppleCart(placement: Placement): string {
  const apples = traceRepeated(3, (rowIndex) =>
    traceRepeated(3 - rowIndex, (columnIndex) =>
      traceCircle(-9 + rowIndex * 4.5 + columnIndex * 9, -21 - rowIndex * 7.5, 4.3),
    ),
  );
  return drawGroup(placement, [
    drawPath(APPLE_RED, apples),
    drawStroke('#7A4A3A', 2.2, 'M14-14l14-5M10-8l3 8'),
    drawPath('#3FA9C9', 'M-18-19h36l-5 12h-26z'),
    drawPath('#5A3530', traceCircle(-8, -5, 5.5)),
    drawPath('#FFE9A8', traceCircle(-8, -5, 2)),
  ]);
}

function drawApple(placement: Placement, color: string): string {
  return drawGroup(placement, [
    drawPath(color, 'M0-15q10-4 10 6q-1 11-10 9q-9 2-10-9q0-10 10-6z'),
    drawPath('#3E9E52', 'M0-14q0-8 8-7q-1 6-8 7z'),
    drawStroke(WHITE, 1.5, 'M-7-9q0-3 3-4', 0.6),
  ]);
}

function drawWorm(placement: Placement): string {
  return drawGroup(placement, [
    drawStroke('#FF9FB8', 5, 'M0 0q8 0 8-7t6-7'),
    drawPath('#2B2550', traceCircle(13.5, -14.5, 1)),
  ]);
}

export const ORCHARD: BackdropDefinition = {
  skyColor: '#FFD6A5',
  horizonColor: '#FFF7DC',
  groundColor: GROUND_COLOR,
  accentColor: '#B85400',
  isDark: false,
  drawScenery: () => [
    drawPath('#FFE9A0', traceCircle(252, 186, 46), 0.6),
    drawPath('#FFD25E', traceCircle(252, 186, 30)),
    drawPath(
      '#FFFBF0',
      traceCloud(70, 84, 0.95) + traceCloud(292, 62, 0.7) + traceCloud(322, 130, 0.5),
      0.95,
    ),
    drawStroke('#C98A5E', 1.6, traceBird(190, 92) + traceBird(208, 82) + traceBird(212, 102)),
    drawTerrain('#F7D184', 'M0 196q60-18 130 0q50 10 100 0t130-2'),
    drawTerrain('#E2E285', 'M0 216q90-10 180-2t180-4'),
    drawDistantTrees(),
    drawStroke('#CDD46A', 2, 'M60 234l26-13M92 234l18-13M124 234l10-13'),
    drawBarn({ x: 196, y: 226, scale: 0.95 }),
    drawTerrain(GROUND_COLOR, 'M0 234q100 4 180 0t180 0'),
    drawFruitTree({ x: 38, y: 244 }, { foliage: '#62B854', foliageShade: '#449C4A', fruit: APPLE_RED }),
    drawStroke('#D9A05B', 2.2, 'M58 245l-9-44M69 245l-9-44M57 238h10M55 229h10M53 220h10M51 211h10'),
    drawFruitTree(
      { x: 324, y: 244, isMirrored: true },
      { foliage: '#F79A3E', foliageShade: '#E57A2E', fruit: '#FFE66B' },
    ),
    drawAppleCart({ x: 270, y: 246, scale: 0.85 }),
    drawApple({ x: 16, y: 256, scale: 0.5 }, APPLE_RED),
    drawPath(
      GRASS_SHADE,
      traceGrassTuft(108, 256) +
        traceGrassTuft(26, 286) +
        traceGrassTuft(226, 254) +
        traceGrassTuft(338, 278),
    ),
  ],
  drawForeground: () => [
    drawPath(GRASS_SHADE, traceGrassTuft(146, 464) + traceGrassTuft(232, 446) + traceGrassTuft(286, 467)),
    drawApple({ x: 194, y: 465, scale: 0.8, rotationDeg: -16 }, '#FFC431'),
    drawWorm({ x: 328, y: 455 }),
    drawApple({ x: 320, y: 467, scale: 1.2 }, APPLE_RED),
  ],
};
