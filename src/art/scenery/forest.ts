import { INK, WHITE } from '../../scene/palette';
import { drawMapleLeaf } from '../maple-leaf';
import { traceCircle, traceEllipse, traceRect, traceRepeated, traceSparkle } from '../path-data';
import { drawGroup, drawPath, drawRoundedPath, drawStroke, type Placement } from '../svg';
import type { BackdropDefinition } from './backdrop-definition';
import { drawMushroom, drawTerrain, traceCloud, traceGrassTuft, tracePine } from './nature';

const GROUND_COLOR = '#5FB878';
const GRASS_SHADE = '#47A265';

function drawPineRows(): string {
  const farPines = traceRepeated(10, (index) => tracePine(index * 40, 216, 84 + (index % 3) * 14));
  const nearPines = traceRepeated(8, (index) => tracePine(16 + index * 47, 230, 56 + (index % 2) * 16));
  return [
    drawRoundedPath('#B2E0B4', 2, farPines),
    drawTerrain('#B2E0B4', 'M0 206h360'),
    drawRoundedPath('#7CC79A', 2, nearPines),
    drawTerrain('#7CC79A', 'M0 226h360'),
  ].join('');
}

function drawOak(placement: Placement): string {
  return drawGroup(placement, [
    drawPath('#8A5A3E', 'M-30 0q12-8 12-30v-66h36v18l18-14l4 6l-22 22v34q0 22 12 30z'),
    drawStroke('#714630', 1.8, 'M-12-76v12M12-34v12M-13-36v8'),
    drawPath('#1F7F55', traceCircle(-24, -104, 24) + traceCircle(6, -118, 32) + traceCircle(38, -102, 19)),
    drawPath('#2F9C64', traceCircle(-22, -111, 19) + traceCircle(4, -125, 25) + traceCircle(34, -108, 14)),
    drawStroke('#6CCB8B', 2, 'M-8-130q3 4 6 0M14-116q3 4 6 0M-22-110q3 4 6 0'),
  ]);
}

function drawOwl(placement: Placement): string {
  return drawGroup(placement, [
    drawPath('#4A2C22', traceEllipse(0, 0, 13, 16)),
    drawPath('#D9A566', 'M-9-11l5 3h8l5-3v19q-3 8-9 8t-9-8z'),
    drawPath(WHITE, traceCircle(-4.2, -1, 4.4) + traceCircle(4.2, -1, 4.4)),
    drawPath(INK, traceCircle(-4.8, -1, 2) + traceCircle(3.6, -1, 2)),
    drawPath('#F2702F', 'M-2 3h4l-2 4z'),
  ]);
}

function drawTreeDoor(placement: Placement): string {
  return drawGroup(placement, [
    drawPath('#5A3530', `M-11 0v-16a11 11 0 0 1 22 0V0z${traceCircle(0, -48, 8)}`),
    drawPath('#1CC4B2', 'M-8.5 0v-16a8.5 8.5 0 0 1 17 0V0z'),
    drawPath('#FFE27A', traceCircle(4.5, -10, 1.6) + traceCircle(0, -48, 6)),
    drawStroke('#5A3530', 1.4, 'M-6-48h12M0-54v12'),
  ]);
}

function drawTent(placement: Placement): string {
  return drawGroup(placement, [
    drawRoundedPath('#F08A2E', 1, 'M0-32h26l20 32H0z'),
    drawRoundedPath('#FFC431', 1, 'M-21 0L0-32L21 0z'),
    drawPath('#7A4A3A', 'M-9 1Q-2-10 0-22Q2-10 9 1z'),
    drawPath(WHITE, traceCircle(-2.2, -6, 1.7) + traceCircle(2.2, -6, 1.7)),
  ]);
}

function drawSignpost(placement: Placement): string {
  return drawGroup(placement, [
    drawPath('#8A5A3E', traceRect(-2, -38, 4, 38, 1)),
    drawRoundedPath('#F3D29B', 1, 'M-11-35h21l5 4l-5 4h-21zM11-22h-21l-5 4l5 4h21z'),
    drawStroke('#B9814A', 1.4, 'M-7-31h14M-7-18h14'),
  ]);
}

function drawSnail(placement: Placement): string {
  return drawGroup(placement, [
    drawStroke('#FFE2A3', 5, 'M12-2H-8q-4 0-4-8'),
    drawStroke('#FFE2A3', 1.2, 'M-13-11l-2-6M-11-11l2-6'),
    drawPath('#E0703A', traceCircle(2, -11, 9)),
    drawStroke('#FFC98A', 1.5, 'M2-11q3 0 2 3q-5 3-7-2q0-7 7-6q4 2 4 5'),
    drawPath(INK, traceCircle(-15, -17, 1.2) + traceCircle(-9, -17, 1.2)),
  ]);
}

export const FOREST: BackdropDefinition = {
  skyColor: '#D5F0B8',
  horizonColor: '#FBFBD0',
  groundColor: GROUND_COLOR,
  accentColor: '#1B6B47',
  isDark: false,
  drawScenery: () => [
    drawPath('#FCFFE8', traceCloud(116, 66, 0.8) + traceCloud(252, 88, 0.6), 0.9),
    drawPineRows(),
    drawPath('#3E9E68', traceCloud(78, 242, 0.8) + traceCloud(282, 242, 0.9) + traceCloud(206, 240, 0.5)),
    drawTerrain(GROUND_COLOR, 'M0 238q90-6 180-2t180 0'),
    drawOak({ x: 26, y: 248 }),
    drawTreeDoor({ x: 26, y: 248 }),
    drawOak({ x: 334, y: 248, isMirrored: true }),
    drawOwl({ x: 334, y: 194 }),
    drawTent({ x: 142, y: 240 }),
    drawSignpost({ x: 238, y: 243, rotationDeg: 3 }),
    drawMushroom({ x: 296, y: 252, scale: 0.8 }, '#F2594F'),
    drawMushroom({ x: 66, y: 253, scale: 0.6 }, '#FF9F45'),
    drawPath(
      '#FFFBD0',
      traceSparkle(92, 196, 4) +
        traceSparkle(204, 190, 3.5) +
        traceSparkle(270, 178, 4) +
        traceSparkle(292, 208, 3),
    ),
    drawMapleLeaf({ x: 104, y: 128, scale: 0.42, rotationDeg: 130 }, '#F79A3E', '#D9763F'),
    drawPath(
      GRASS_SHADE,
      traceGrassTuft(104, 260) +
        traceGrassTuft(20, 284) +
        traceGrassTuft(258, 262) +
        traceGrassTuft(340, 286),
    ),
  ],
  drawForeground: () => [
    drawPath(GRASS_SHADE, traceGrassTuft(144, 464) + traceGrassTuft(224, 444) + traceGrassTuft(292, 467)),
    drawMapleLeaf({ x: 188, y: 457, scale: 0.6, rotationDeg: -50 }, '#FFC431', '#D9853B'),
    drawSnail({ x: 256, y: 467 }),
    drawMushroom({ x: 322, y: 465, scale: 1.2 }, '#F2594F'),
    drawMushroom({ x: 342, y: 468, scale: 0.75 }, '#FF9F45'),
  ],
};
