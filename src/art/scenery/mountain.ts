import { INK, WHITE } from '../../scene/palette';
import {
  traceCircle,
  traceEllipse,
  traceRect,
  traceRepeated,
  traceScatteredDots,
  traceSparkle,
} from '../path-data';
import { drawGroup, drawPath, drawRoundedPath, drawStroke, type Placement } from '../svg';
import type { BackdropDefinition } from './backdrop-definition';
import { drawTerrain, traceCloud, tracePine } from './nature';

const GROUND_COLOR = '#DCEBFC';
const SNOW_SHADE = '#BDD4F2';

function drawPeak(placement: Placement): string {
  return drawGroup(placement, [
    drawPath('#8E9BDB', 'M-78 0L-4-98q4-4 8 0L78 0z'),
    drawPath('#7480C7', 'M2-99L78 0H14l8-28L4-52z'),
    drawPath(WHITE, 'M-30-64L-4-98q4-4 8 0l26 34l-11 6l-9-9l-9 13l-10-12l-10 8z'),
    drawPath('#DCE4FA', 'M2-100l28 36l-11 6l-9-9l-6 9z'),
  ]);
}

function drawCableCar(placement: Placement): string {
  return drawGroup(placement, [
    drawStroke('#4A4466', 1.8, 'M-4 0h8M0 0v9'),
    drawPath('#F2594F', traceRect(-13, 8, 26, 21, 6)),
    drawPath('#EAF7FF', traceRect(-10, 12, 9, 8, 2) + traceRect(1, 12, 9, 8, 2)),
  ]);
}

function drawCabin(placement: Placement): string {
  return drawGroup(placement, [
    drawPath(WHITE, traceCircle(15, -44, 3) + traceCircle(19, -51, 4), 0.9),
    drawPath('#A8673F', `M-20 0v-19l20-15l20 15V0z${traceRect(10, -38, 6, 14)}`),
    drawStroke('#8A5232', 1, 'M-19-6h38M-19-12h38M-19-18h38'),
    drawPath('#FFE27A', traceRect(4, -16, 10, 9, 1.5) + traceCircle(0, -24, 2.6)),
    drawPath('#5A3530', traceRect(-13, -16, 10, 16, 1.5)),
    drawStroke(WHITE, 5.5, 'M-24-18L0-35l24 17'),
  ]);
}

function drawSnowman(placement: Placement): string {
  return drawGroup(placement, [
    drawPath(SNOW_SHADE, traceEllipse(2, 0, 17, 3)),
    drawStroke('#7A4A3A', 1.6, 'M-10-16l-10-8m4 3v-5M10-16l10-4'),
    drawPath(WHITE, traceCircle(0, -11, 12) + traceCircle(0, -29, 9)),
    drawStroke('#F2594F', 3.4, 'M-7-21q7 3 14 0M5-20l2 8'),
    drawPath(
      INK,
      traceRect(-9, -38, 18, 3, 1.5) +
        traceRect(-5.5, -46, 11, 9, 1.5) +
        traceCircle(-4, -31, 1.2) +
        traceCircle(2.5, -31, 1.2) +
        traceCircle(-1, -13, 1.2) +
        traceCircle(-1, -7, 1.2),
    ),
    drawPath('#FF8A3D', 'M0-29v3.4l-10-1z'),
  ]);
}

function drawSled(placement: Placement): string {
  return drawGroup(placement, [
    drawStroke('#9A6440', 2.4, 'M20 0h-36q-8 0-7-9M-9 0v-8M11 0v-8'),
    drawPath('#F2594F', traceRect(-17, -13, 36, 6, 3)),
  ]);
}

export const MOUNTAIN: BackdropDefinition = {
  skyColor: '#B9C8FF',
  horizonColor: '#FBEAF6',
  groundColor: GROUND_COLOR,
  accentColor: '#1769D1',
  isDark: false,
  drawScenery: () => [
    drawPath(
      WHITE,
      traceCloud(78, 76, 0.85) +
        traceCloud(262, 60, 0.6) +
        traceScatteredDots({ left: 8, top: 20, right: 352, bottom: 160 }, 26, 2.4),
      0.85,
    ),
    drawRoundedPath('#C5CAF2', 2, 'M70 236l68-62l30 28l44-40l76 74z'),
    drawRoundedPath(
      '#F6F4FF',
      2,
      'M124 187l14-13l14 13l-9-2l-5 5l-6-5zM196 177l16-15l16 15l-10-2l-6 6l-6-6z',
    ),
    drawStroke('#4A4466', 1.1, 'M44 160q136 18 272-6'),
    drawCableCar({ x: 170, y: 167.5 }),
    drawPeak({ x: 40, y: 238, scale: 0.95 }),
    drawStroke('#4A4466', 1.4, 'M318 134v-17'),
    drawPath('#F2594F', 'M318 116l14 5l-14 5z'),
    drawPeak({ x: 318, y: 238, scale: 1.06 }),
    drawTerrain('#EEF3FF', 'M0 228q60-10 130 0t120-2t110 2'),
    drawCabin({ x: 222, y: 236, scale: 0.9 }),
    drawTerrain(GROUND_COLOR, 'M0 240q90-8 180 0t180-2'),
    drawRoundedPath(
      '#2A8F8A',
      1.2,
      tracePine(16, 250, 50) + tracePine(72, 240, 28) + tracePine(346, 250, 46),
    ),
    drawRoundedPath('#3FB0A0', 1.2, tracePine(44, 248, 36) + tracePine(116, 234, 20)),
    drawSnowman({ x: 300, y: 250, scale: 0.95 }),
    drawStroke(SNOW_SHADE, 2, 'M84 262q12-5 24 0M10 284q12-5 24 0M232 260q10-4 20 0M322 286q12-5 24 0'),
  ],
  drawForeground: () => [
    drawPath(
      SNOW_SHADE,
      traceRepeated(7, (index) => traceEllipse(142 + index * 16, 456 + (index % 2) * 7, 4, 2.2)),
    ),
    drawPath(WHITE, traceSparkle(206, 438, 6) + traceSparkle(274, 446, 5)),
    drawSled({ x: 320, y: 465, scale: 1.1 }),
  ],
};
