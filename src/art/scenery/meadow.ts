import { WHITE } from '../../scene/palette';
import { traceCircle, traceEllipse, traceRepeated, traceScallopedCircle } from '../path-data';
import { drawGroup, drawPath, drawRoundedPath, drawStroke, type Placement } from '../svg';
import type { BackdropDefinition } from './backdrop-definition';
import { drawButterfly, drawFlower, drawMushroom, drawTerrain, traceCloud, traceGrassTuft } from './nature';

const GROUND_COLOR = '#86D36F';

function drawSky(): string {
  return [
    drawPath('#FFF6C9', traceCircle(300, 92, 33), 0.5),
    drawPath('#FFDD5C', traceCircle(300, 92, 22)),
    drawPath(
      WHITE,
      traceCloud(62, 72, 1) +
        traceCloud(274, 120, 0.85) +
        traceCloud(168, 48, 0.5) +
        traceCloud(20, 134, 0.55),
      0.95,
    ),
  ].join('');
}

/** The sails form a multiplication sign. */
function drawWindmill(placement: Placement): string {
  const sails = 'M0-7v-22h9v22zM7 0h22v9H7zM0 7v22h-9V7zM-7 0h-22v-9h22z';
  return drawGroup(placement, [
    drawPath('#F2594F', 'M-11-46h22l7 46h-36z'),
    drawPath('#D8443F', 'M4-46h7l7 46H8z'),
    drawRoundedPath('#7A4A3A', 1.5, 'M-13-46q2-14 13-15q11 1 13 15z'),
    drawPath('#FFF1DA', 'M-6 0v-9a5 5 0 0 1 10 0v9z'),
    drawGroup({ x: 0, y: -46, rotationDeg: 38 }, [
      drawRoundedPath('#FFFBF0', 0.8, sails),
      drawStroke('#E3C9A0', 1, 'M0-22h9M0-15h9M22 0v9M15 0v9M0 22h-9M0 15h-9M-22 0v-9M-15 0v-9'),
      drawStroke('#9A6440', 2.2, 'M0-30v60M-30 0h60'),
      drawPath('#FFC431', traceCircle(0, 0, 3.5)),
    ]),
  ]);
}

function drawSwingTree(placement: Placement): string {
  return drawGroup(placement, [
    drawPath('#5DB85C', traceEllipse(4, 0, 28, 4)),
    drawStroke('#FFF1DA', 1.2, 'M20-44v33M31-44v33'),
    drawStroke('#F2594F', 3, 'M18-11h15'),
    drawPath('#9A6440', 'M-9 0q5-10 4-46h10q-1 36 5 46z'),
    drawPath('#35A056', traceCircle(-20, -50, 17) + traceCircle(23, -52, 17) + traceCircle(0, -62, 25)),
    drawPath('#4FBB63', traceCircle(-20, -55, 13) + traceCircle(-3, -68, 19) + traceCircle(17, -60, 12)),
    drawStroke('#8BDD84', 2, 'M-13-72q3 4 6 0M4-64q3 4 6 0M-24-55q3 4 6 0'),
  ]);
}

function drawSheep(placement: Placement): string {
  return drawGroup(placement, [
    drawStroke('#4A4466', 2.6, 'M-6-7l-1 7M6-7l1 7'),
    drawPath(
      WHITE,
      traceScallopedCircle(-3, -13, 5.5, { lobeCount: 7, lobeRadius: 3.6 }) +
        traceScallopedCircle(4, -13, 5.5, { lobeCount: 7, lobeRadius: 3.6 }),
    ),
    drawPath(
      '#4A4466',
      traceEllipse(13, -15, 5, 6) + traceEllipse(7, -17, 3, 1.7) + traceEllipse(19, -17, 3, 1.7),
    ),
    drawPath(
      WHITE,
      traceCircle(11.2, -15.5, 1) + traceCircle(15.2, -15.5, 1) + traceEllipse(13, -21, 4.2, 2.6),
    ),
  ]);
}

function drawFence(): string {
  const posts = traceRepeated(4, (index) => `M${204 + index * 11} 236v-15`);
  return drawStroke('#FFF7E6', 3.4, posts) + drawStroke('#FFF7E6', 2, 'M200 225h41M200 231h41');
}

export const MEADOW: BackdropDefinition = {
  skyColor: '#9FDCFF',
  horizonColor: '#E4F6FF',
  groundColor: GROUND_COLOR,
  accentColor: '#12834A',
  isDark: false,
  drawScenery: () => [
    drawSky(),
    drawTerrain('#BFE9C8', 'M0 200q50-26 110-6q40 12 80-2q80-26 170 4'),
    drawPath('#98D8AC', traceCloud(128, 206, 0.5) + traceCloud(250, 206, 0.42)),
    drawTerrain('#B4E68A', 'M0 212q70-20 150 2q40 10 90-2q70-18 120-4'),
    drawPath('#F6EDBB', 'M311 224q-8 8-34 10q-22 2-28 12h34q2-6 16-9q20-4 20-13z'),
    drawWindmill({ x: 316, y: 226 }),
    drawFence(),
    drawTerrain(GROUND_COLOR, 'M0 236q80-10 180 0t180 2'),
    drawSwingTree({ x: 38, y: 242 }),
    drawSheep({ x: 124, y: 236, scale: 0.7 }),
    drawSheep({ x: 162, y: 238, scale: 0.9 }),
    drawSheep({ x: 216, y: 212, scale: 0.9, rotationDeg: -16 }),
    drawPath(
      '#6BC25F',
      traceGrassTuft(96, 256) + traceGrassTuft(20, 280) + traceGrassTuft(268, 262) + traceGrassTuft(338, 284),
    ),
    drawFlower({ x: 334, y: 258, scale: 0.6 }, WHITE),
    drawFlower({ x: 348, y: 263, scale: 0.7 }, '#FF8FB1'),
    drawFlower({ x: 12, y: 259, scale: 0.6 }, WHITE),
    drawButterfly({ x: 104, y: 176, scale: 0.7, rotationDeg: 20 }, '#FF8FB1'),
  ],
  drawForeground: () => [
    drawPath('#6BC25F', traceGrassTuft(146, 462) + traceGrassTuft(226, 446) + traceGrassTuft(290, 467)),
    drawFlower({ x: 184, y: 467, scale: 0.8 }, WHITE),
    drawMushroom({ x: 262, y: 466, scale: 0.8 }, '#F2594F'),
    drawFlower({ x: 320, y: 462 }, '#FF8FB1'),
    drawFlower({ x: 340, y: 468, scale: 0.85 }, WHITE),
  ],
};
