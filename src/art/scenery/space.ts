import { INK, WHITE } from '../../scene/palette';
import { traceCircle, traceEllipse, traceRect, traceScatteredDots, traceSparkle } from '../path-data';
import { drawGroup, drawPath, drawRoundedPath, drawStroke, type Placement } from '../svg';
import type { BackdropDefinition } from './backdrop-definition';
import { drawTerrain } from './nature';
import { drawRocket } from './rocket';

const GROUND_COLOR = '#BDB4EE';
const CRATER_COLOR = '#9C90DC';
const ALIEN_COLOR = '#7BE07F';

function drawRingedPlanet(placement: Placement): string {
  return drawGroup(placement, [
    drawStroke('#FFE9A8', 3.5, traceEllipse(0, 0, 36, 9)),
    drawPath('#FF9F6B', traceCircle(0, 0, 21)),
    drawStroke('#FFBE8F', 3.5, 'M-13-11q13 3 26 0M-17-3q17 4 34 0'),
    drawStroke('#FFE9A8', 3.5, 'M-36 0a36 9 0 0 0 72 0'),
  ]);
}

function drawEarth(placement: Placement): string {
  return drawGroup(placement, [
    drawPath('#7FC8FF', traceCircle(0, 0, 21), 0.2),
    drawPath('#4DB1FF', traceCircle(0, 0, 16)),
    drawRoundedPath('#6FDB8F', 1, 'M-11-9l7-4l4 4l-5 5l2 5l-4 1l-6-6zM5-1l8-2l1 6l-6 9l-3-5z'),
  ]);
}

function drawMoonBase(placement: Placement): string {
  return drawGroup(placement, [
    drawStroke('#D5DAF2', 2, 'M42-16v-20l7-8'),
    drawPath('#F7F8FF', `${traceRect(24, -19, 30, 19, 6)}M34-47l19 15q-7 7-16 1t-3-16z`),
    drawPath('#9FE6FF', 'M-33-7a33 36 0 0 1 66 0z', 0.55),
    drawStroke('#B9814A', 3, 'M0-8v-12'),
    drawPath('#5CDB8F', traceCircle(0, -26, 9) + traceCircle(-18, -10, 6) + traceCircle(17, -10, 6)),
    drawStroke(WHITE, 2, 'M-25-20q4-12 15-16', 0.8),
    drawPath('#D5DAF2', traceRect(-37, -9, 74, 9, 3)),
    drawPath(
      '#FFC431',
      traceCircle(45, -10, 3.4) +
        traceCircle(-20, -4.5, 1.8) +
        traceCircle(0, -4.5, 1.8) +
        traceCircle(20, -4.5, 1.8) +
        traceCircle(50, -45, 2.4),
    ),
  ]);
}

function drawAlien(placement: Placement): string {
  return drawGroup(placement, [
    drawPath('#7468BF', traceEllipse(0, 0, 22, 5)),
    drawStroke(ALIEN_COLOR, 2.4, 'M-6-16l-4-9M0-17v-12M6-16l4-9M10-5q8-2 9-10'),
    drawPath(ALIEN_COLOR, 'M-11 3v-11a11 11 0 0 1 22 0V3q-11 3-22 0z'),
    drawPath(WHITE, traceCircle(-10, -26, 4) + traceCircle(0, -31, 4) + traceCircle(10, -26, 4)),
    drawPath(
      INK,
      `${traceCircle(-9.5, -25.5, 1.8)}${traceCircle(0, -30.5, 1.8)}${traceCircle(9.5, -25.5, 1.8)}M-5-10h10q-1 6-5 6t-5-6z`,
    ),
    drawStroke('#D9D3FA', 3, 'M-22 0a22 5 0 0 0 44 0'),
  ]);
}

function drawCrater(placement: Placement): string {
  return drawGroup(placement, [
    drawPath('#D9D3FA', traceEllipse(0, 1, 19, 6)),
    drawPath(CRATER_COLOR, traceEllipse(0, 0, 16, 4.4)),
  ]);
}

export const SPACE: BackdropDefinition = {
  skyColor: '#1F1B54',
  horizonColor: '#54399E',
  groundColor: GROUND_COLOR,
  accentColor: '#5B4BE0',
  isDark: true,
  drawScenery: () => [
    drawPath(WHITE, traceScatteredDots({ left: 6, top: 18, right: 354, bottom: 206 }, 48, 1.2), 0.7),
    drawPath(
      '#FFE27A',
      traceSparkle(140, 44, 6) +
        traceSparkle(24, 136, 5) +
        traceSparkle(216, 122, 4) +
        traceSparkle(338, 34, 4) +
        traceSparkle(274, 168, 5),
    ),
    drawRingedPlanet({ x: 282, y: 82, rotationDeg: -18 }),
    drawPath('#FF8FB1', traceCircle(66, 68, 10)),
    drawPath('#E0709A', traceCircle(63, 65, 2.6) + traceCircle(70, 72, 1.8)),
    drawEarth({ x: 232, y: 184, scale: 0.85 }),
    drawTerrain('#8477CF', 'M0 222l26-12l40 10l50-4l22-12l24 14l50 4l36-8l30 6l44-12l38 12'),
    drawTerrain(GROUND_COLOR, 'M0 240q180-22 360 0'),
    drawMoonBase({ x: 44, y: 243, scale: 1.1 }),
    drawPath(CRATER_COLOR, traceEllipse(320, 246, 32, 4)),
    drawRocket({ x: 320, y: 245 }),
    drawAlien({ x: 178, y: 239, scale: 0.9 }),
    drawCrater({ x: 26, y: 276 }),
    drawCrater({ x: 252, y: 250, scale: 0.6 }),
    drawCrater({ x: 336, y: 284, scale: 0.8 }),
  ],
  drawForeground: () => [
    drawCrater({ x: 168, y: 460 }),
    drawCrater({ x: 250, y: 444, scale: 0.65 }),
    drawPath(
      CRATER_COLOR,
      traceEllipse(324, 465, 22, 3.5) + traceCircle(214, 464, 2) + traceCircle(282, 462, 2.5),
    ),
    drawRoundedPath('#FF8FC8', 0.8, 'M316 464l-9-11l1-8l7 4l6 15zM328 464l5-14l7-3l1 7l-8 10z'),
    drawRoundedPath('#7FEAF0', 0.8, 'M320 464l-2-22l6-9l6 9l-2 22z'),
    drawPath('#D5FCFF', 'M324 433l-6 9l2 22h4z'),
  ],
};
