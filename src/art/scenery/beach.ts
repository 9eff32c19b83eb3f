import { WHITE } from '../../scene/palette';
import { traceCircle, traceEllipse, traceRect, traceStar } from '../path-data';
import { drawGroup, drawPath, drawRoundedPath, drawStroke, type Placement } from '../svg';
import type { BackdropDefinition } from './backdrop-definition';
import { drawTerrain, traceBird, traceCloud } from './nature';
import { drawSailboat, drawWhale } from './sea';

const GROUND_COLOR = '#FFE2A3';
const SAND_SHADE = '#F3C777';
const CORAL = '#F2594F';

function drawLighthouse(placement: Placement): string {
  return drawGroup(placement, [
    drawPath('#FFF6B8', 'M0-56l-52-11v20z', 0.65),
    drawPath(WHITE, 'M-8-49h16l5 47h-26z'),
    drawPath(CORAL, 'M-9-40h18l1 10h-20zM-11-21h22l1.1 10h-24.2zM-9-61l9-10l9 10z'),
    drawPath('#FFD84D', traceRect(-6, -61, 12, 11)),
    drawStroke('#37507A', 3, 'M-11-49h22M0-26.5v2'),
    drawPath('#7D8FB0', 'M-32 7q3-12 15-10q8-6 18-3q16-3 22 4q10-1 14 9z'),
    drawStroke(WHITE, 2.5, 'M-36 7h22m8 0h46', 0.9),
  ]);
}

function drawPalm(placement: Placement): string {
  return drawGroup(placement, [
    drawPath(SAND_SHADE, traceEllipse(6, 0, 26, 4)),
    drawPath('#B9814A', 'M-7 0q-2-44 15-76l7 3Q3-40 7 0z'),
    drawStroke('#9A6440', 1.6, 'M-5-14l10 1M-3-29l9 2M0-44l8 2M5-58l6 2'),
    drawPath(
      '#1F9E6A',
      'M12-76q-26-6-38 20q18-14 38-20zM12-76q28-4 36 24q-16-16-36-24zM12-76q-4-20 12-24q-2 14-12 24z',
    ),
    drawPath(
      '#37C27F',
      'M12-75q-18-24-42-4q22-1 42 4zM12-75q20-24 44-1q-22-3-44 1zM12-75q-4-24-26-22q14 9 26 22z',
    ),
    drawPath('#7A4A3A', traceCircle(7, -71, 4.5) + traceCircle(16, -70, 4.5)),
  ]);
}

function drawSandcastle(placement: Placement): string {
  return drawGroup(placement, [
    drawStroke('#7A4A3A', 1.2, 'M0-26v-14'),
    drawPath(CORAL, 'M0-41l11 4l-11 4z'),
    drawPath('#E3A954', 'M-8 0v-29h4v3h2v-3h4v3h2v-3h4V0z'),
    drawPath('#F0BE6A', 'M-21 0l2-20h3v3h4v-3h3v8h18v-8h3v3h4v-3h3l2 20z'),
    drawPath('#B9814A', 'M-4 0v-5a4 4 0 0 1 8 0v5z' + traceRect(-1.5, -22, 3, 6, 1.5)),
  ]);
}

function drawCrab(placement: Placement): string {
  return drawGroup(placement, [
    drawStroke(
      '#D8443F',
      1.8,
      'M-8-4l-6 4M-5-2l-3 4M8-4l6 4M5-2l3 4M-9-8q-6-1-6-7M9-8q6-1 6-7M-3-11v-4M3-11v-4',
    ),
    drawPath(
      CORAL,
      `${traceEllipse(0, -7, 11, 6.5)}M-15-17l2-5a4.5 4.5 0 1 1-5 1zM15-17l3-4a4.5 4.5 0 1 1-5-1z`,
    ),
    drawPath(WHITE, traceCircle(-3.5, -16, 2.8) + traceCircle(3.5, -16, 2.8)),
    drawPath('#2B2550', `${traceCircle(-3.2, -16, 1.3)}${traceCircle(3.2, -16, 1.3)}M-3-8h6q-1 3-3 3t-3-3z`),
  ]);
}

function drawShell(placement: Placement): string {
  return drawGroup(placement, [
    drawRoundedPath('#FF9FB8', 1, 'M-3 0l-7-9q2-8 10-8t10 8l-7 9z'),
    drawStroke('#FFE4EC', 1.2, 'M0-2v-13M-2-2l-4-10M2-2l4-10'),
  ]);
}

export const BEACH: BackdropDefinition = {
  skyColor: '#8FE6F0',
  horizonColor: '#F0FDF4',
  groundColor: GROUND_COLOR,
  accentColor: '#0A7A94',
  isDark: false,
  drawScenery: () => [
    drawPath('#FFFBD9', traceCircle(70, 76, 33), 0.55),
    drawPath('#FFE570', traceCircle(70, 76, 22)),
    drawPath(
      WHITE,
      traceCloud(290, 74, 1) +
        traceCloud(190, 128, 0.55) +
        traceCloud(112, 198, 0.7) +
        traceCloud(146, 198, 0.45),
      0.95,
    ),
    drawStroke('#4C8FA8', 1.6, traceBird(252, 138) + traceBird(272, 126) + traceBird(156, 62)),
    drawTerrain('#2DB4E0', 'M0 196h360'),
    drawTerrain('#52D0E6', 'M0 220q30-6 60 0t60 0t60 0t60 0t60 0t60 0'),
    drawStroke(
      '#C9F6FA',
      1.6,
      'M68 207q4 3 8 0q4 3 8 0M168 204q4 3 8 0q4 3 8 0M256 227q4 3 8 0q4 3 8 0M96 229q4 3 8 0q4 3 8 0',
    ),
    drawLighthouse({ x: 322, y: 220 }),
    drawSailboat({ x: 130, y: 214, scale: 0.72 }),
    drawWhale({ x: 214, y: 222, scale: 0.8 }),
    drawTerrain(WHITE, 'M0 234q24 8 50 2q26 8 56 2q30 7 62 0q30 8 62 1q32 6 62-1q34 5 68-4'),
    drawTerrain(GROUND_COLOR, 'M0 240q40 4 80 5q50 3 100 1t100 0q40 0 80-6'),
    drawPalm({ x: 30, y: 252 }),
    drawSandcastle({ x: 272, y: 256, scale: 0.85 }),
    drawStroke(SAND_SHADE, 2, 'M84 264h10m6 0h2M330 262h12M14 286h10m6 0h2M300 290h12'),
  ],
  drawForeground: () => [
    drawStroke(SAND_SHADE, 2, 'M140 460h10m6 0h2M222 440h12M272 466h8m6 0h2'),
    drawShell({ x: 190, y: 465, rotationDeg: -14 }),
    drawRoundedPath('#FF9F45', 1.8, traceStar(250, 456, 9, { innerRatio: 0.42 })),
    drawCrab({ x: 324, y: 464, scale: 1.15 }),
  ],
};
