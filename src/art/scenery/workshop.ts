import { INK, WHITE } from '../../scene/palette';
import { traceCircle, traceGear, traceRect, traceRepeated, traceStar } from '../path-data';
import { drawGroup, drawPath, drawStroke, type Placement } from '../svg';
import type { BackdropDefinition } from './backdrop-definition';
import { drawTerrain, traceCloud } from './nature';

const GROUND_COLOR = '#EDC08A';
const PLANK_LINE_COLOR = '#DBA86C';
const WOOD_COLOR = '#B9814A';
const STEEL_COLOR = '#8794B8';

function drawWall(): string {
  return [
    drawPath('#A5DDD2', traceGear(52, 72, 30, 9) + traceGear(95, 101, 20, 7)),
    drawPath('#C9EFE5', traceCircle(52, 72, 10) + traceCircle(95, 101, 6)),
    drawPath('#9FDCFF', traceCircle(292, 82, 32)),
    drawPath(WHITE, traceCloud(286, 100, 0.55)),
    drawStroke('#FFF7E6', 4.5, `${traceCircle(292, 82, 33)}M292 50v64M260 82h64`),
    drawTerrain('#93D1C6', 'M0 212h360'),
    drawStroke('#7FC2B6', 1.5, `M0 212h360${traceRepeated(15, (index) => `M${12 + index * 24} 212v28`)}`),
  ].join('');
}

function drawPegboard(placement: Placement): string {
  const holes = traceRepeated(4, (rowIndex) =>
    traceRepeated(12, (columnIndex) => traceCircle(-55 + columnIndex * 10, 7 + rowIndex * 10, 0.9)),
  );
  return drawGroup(placement, [
    drawPath('#FBE3BC', traceRect(-62, 0, 124, 44, 5)),
    drawPath('#E3BF88', holes),
    drawStroke('#F2594F', 4, 'M-45 14v22M48 9v10'),
    drawPath(
      STEEL_COLOR,
      `${traceRect(-54, 7, 18, 8, 2)}${traceRect(47, 20, 2.4, 17)}M-26 7v6h6V7a7 7 0 0 1-.5 13v15a2.5 2.5 0 0 1-5 0V20a7 7 0 0 1-.5-13z`,
    ),
    drawStroke('#4DB1FF', 4, 'M-6 10v25h24z'),
    drawPath('#FFC431', traceRect(27, 6, 9, 32, 1.5)),
    drawStroke(
      '#8F6400',
      0.9,
      traceRepeated(6, (index) => `M27.5 ${10 + index * 5}h3.5`),
    ),
  ]);
}

function drawWorkbench(placement: Placement): string {
  return drawGroup(placement, [
    drawPath('#9A6440', traceRect(-62, -24, 7, 24) + traceRect(55, -24, 7, 24) + traceRect(-58, -11, 116, 4)),
    drawPath(WOOD_COLOR, traceRect(-70, -29, 140, 8, 3)),
    drawStroke('#4A4466', 1.8, 'M-46-41v-4h12v4'),
    drawPath('#F2594F', traceRect(-55, -41, 30, 12, 2)),
    drawPath('#5B4BE0', 'M18-33v-8h4v-6h4v6h8v-7h13v15z'),
    drawPath(
      '#FFC431',
      traceCircle(25, -32, 3.4) +
        traceCircle(41, -33, 4.2) +
        traceRect(37, -45.5, 7, 5, 1) +
        traceRect(-42, -38, 4, 4, 1),
    ),
  ]);
}

function drawRobot(placement: Placement): string {
  return drawGroup(placement, [
    drawStroke(STEEL_COLOR, 5, 'M-8-16v12M8-16v12M-17-40q-13-2-14-16M17-40q10 4 9 16M0-46v-6'),
    drawStroke(STEEL_COLOR, 2, 'M0-76v-8'),
    drawPath('#4DA3F5', traceRect(-18, -47, 36, 32, 7) + traceRect(-20, -77, 40, 27, 9)),
    drawPath('#EAF7FF', traceRect(-15, -72, 30, 18, 6) + traceRect(-11, -41, 22, 19, 4)),
    drawPath(
      '#F2594F',
      traceCircle(0, -86, 3.6) +
        traceCircle(-31, -59, 5) +
        traceCircle(26, -22, 5) +
        traceRect(-17, -6, 14, 6, 3) +
        traceRect(3, -6, 14, 6, 3),
    ),
    drawPath(INK, `${traceCircle(-7, -65, 2.4)}${traceCircle(7, -65, 2.4)}M-4-61h8q-1 4-4 4t-4-4z`),
    drawStroke('#FF9F45', 3, 'M-5-31.5h10M0-36.5v10'),
  ]);
}

function drawShelf(placement: Placement): string {
  return drawGroup(placement, [
    drawPath('#D9A566', traceRect(-28, -88, 56, 84)),
    drawStroke('#9A6440', 4, 'M-28-1v-87h56v87M-28-61h56M-28-34h56M-28-8h56'),
    drawPath('#F2594F', `M-22-63l9-17l9 17z${traceRect(-23, -55, 6, 19, 1)}${traceCircle(14, -18, 8)}`),
    drawPath('#5B4BE0', traceRect(4, -79, 16, 16, 2) + traceRect(-16, -52, 6, 16, 1)),
    drawPath('#1CC4B2', traceRect(-9, -56, 6, 20, 1) + traceRect(-22, -24, 24, 14, 2)),
    drawPath('#FFF1C2', traceGear(13, -45, 9, 6) + traceRect(-16, -20, 12, 5, 1)),
    drawPath('#D9A566', traceCircle(13, -45, 3)),
  ]);
}

function drawBolt(placement: Placement): string {
  return drawGroup(placement, [
    drawPath(STEEL_COLOR, traceRect(-12, -6, 6, 12, 1.5) + traceRect(-8, -3, 20, 6, 1.5)),
    drawStroke('#D5DCF0', 1, 'M0-2.5l-1 5M4-2.5l-1 5M8-2.5l-1 5'),
  ]);
}

export const WORKSHOP: BackdropDefinition = {
  skyColor: '#BDEBE0',
  horizonColor: '#DFF7EE',
  groundColor: GROUND_COLOR,
  accentColor: '#0B7D73',
  isDark: false,
  drawScenery: () => [
    drawWall(),
    drawTerrain('#FFF7E6', 'M0 234h360'),
    drawTerrain(GROUND_COLOR, 'M0 239h360'),
    drawStroke(
      PLANK_LINE_COLOR,
      1.4,
      'M0 253h360M0 271h96m170 0h94M0 292h40m280 0h40M92 240l-5 13M268 240l5 13M44 253l-9 18M316 253l9 18',
    ),
    drawPegboard({ x: 178, y: 150 }),
    drawWorkbench({ x: 178, y: 246 }),
    drawShelf({ x: 38, y: 245 }),
    drawRobot({ x: 318, y: 246 }),
  ],
  drawForeground: () => [
    drawStroke(PLANK_LINE_COLOR, 1.4, 'M134 446h34M214 436h56M262 467h30'),
    drawBolt({ x: 190, y: 458, rotationDeg: -18 }),
    drawPath(STEEL_COLOR, traceStar(246, 457, 8, { pointCount: 3, innerRatio: 1 })),
    drawPath('#1CB0A0', traceGear(316, 452, 16, 8)),
    drawPath('#F2594F', traceGear(340, 459, 10, 6)),
    drawPath(GROUND_COLOR, traceCircle(246, 457, 3.4) + traceCircle(316, 452, 5) + traceCircle(340, 459, 3)),
  ],
};
