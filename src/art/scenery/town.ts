import { INK, WHITE } from '../../scene/palette';
import { traceCircle, traceEllipse, traceRect, traceRepeated } from '../path-data';
import { drawGroup, drawPath, drawRoundedPath, drawStroke, type Placement } from '../svg';
import type { BackdropDefinition } from './backdrop-definition';
import { drawFlower, drawTerrain, traceCloud } from './nature';

const GROUND_COLOR = '#EBDCCB';
const COBBLE_COLOR = '#DCC8B2';
const WINDOW_COLOR = '#FFFBEA';

function drawHouse(placement: Placement, wallColor: string, roofColor: string): string {
  const windows = traceRect(-13, -36, 9, 11, 2) + traceRect(4, -36, 9, 11, 2) + traceRect(4, -18, 9, 11, 2);
  return drawGroup(placement, [
    drawPath(wallColor, traceRect(-19, -43, 38, 43)),
    drawRoundedPath(roofColor, 1, 'M-21-43l21-17l9 7v-6h5v10l7 6zM-12-1v-13a4 4 0 0 1 8 0v13z'),
    drawPath(WINDOW_COLOR, windows + traceCircle(0, -49, 3)),
  ]);
}

function drawClockTower(placement: Placement): string {
  return drawGroup(placement, [
    drawPath('#F7B267', traceRect(-16, -50, 32, 50)),
    drawPath('#FFCB85', traceRect(-19, -74, 38, 34, 3)),
    drawRoundedPath('#5B4BE0', 1.2, 'M-22-74q16-6 22-22q6 16 22 22zM-6-1v-16a6 6 0 0 1 12 0v16z'),
    drawPath('#D9853B', traceCircle(0, -57, 14) + traceRect(-20, -41, 40, 4, 2)),
    drawPath(WHITE, traceCircle(0, -57, 11.5)),
    drawStroke(INK, 1.8, 'M0-65v8h6'),
  ]);
}

function drawBakery(placement: Placement): string {
  function traceAwningStripe(index: number): string {
    return `M${-31.5 + index * 9} -32h9v8a4.5 4.5 0 0 1-9 0z`;
  }
  return drawGroup(placement, [
    drawStroke('#E3A954', 7, traceCircle(0, -51, 7)),
    drawStroke('#FF7FA8', 5, traceCircle(0, -52, 6.5)),
    drawPath('#FFE9C7', traceRect(-29, -41, 58, 41, 2)),
    drawPath('#A8E0F5', traceRect(-24, -22, 30, 16, 2)),
    drawPath(
      '#B9714A',
      `${traceRect(11, -22, 13, 22)}${traceRect(-31, -43, 62, 4, 2)}M-21-6a5 5 0 0 1 10 0zM-8-6a5 5 0 0 1 10 0z`,
    ),
    drawPath(WHITE, traceRepeated(7, traceAwningStripe)),
    drawPath(
      '#F2594F',
      traceRepeated(4, (index) => traceAwningStripe(index * 2)),
    ),
  ]);
}

function drawBalloon(placement: Placement): string {
  return drawGroup(placement, [
    drawStroke('#7A4A3A', 1, 'M-6 22l2 9M6 22l-2 9'),
    drawPath('#F2594F', 'M-6 23Q-21 10-21-2a21 21 0 0 1 42 0q0 12-15 25z'),
    drawPath('#FFE9A8', 'M-3 23Q-19-14 0-23q19 9 3 46z'),
    drawPath('#B9814A', traceRect(-5, 30, 10, 8, 2)),
  ]);
}

function drawStreetLamp(placement: Placement): string {
  return drawGroup(placement, [
    drawPath('#FFE27A', 'M-5-44h10l-2 10h-6z'),
    drawStroke('#4A4466', 2.2, 'M0 0v-33M-3 0h6M-3-33h6M-6-44l6-3l6 3z'),
  ]);
}

function drawPigeon(placement: Placement): string {
  return drawGroup(placement, [
    drawStroke('#F2824F', 1.6, 'M-2-5v5h-3M3-5v5M-13-18l-3 1l3 1'),
    drawPath('#9AA6CC', `${traceCircle(-8, -18, 5.5)}M-12-15l8-3q6 6 20 2q-3 13-17 13q-11-1-11-12z`),
    drawPath('#7582B0', 'M-4-12q8-2 14-1q-3 7-9 6q-4-1-5-5z'),
    drawPath(INK, traceCircle(-9.5, -19, 1.2)),
  ]);
}

function traceCobbles(x: number, y: number): string {
  return traceRect(x, y, 16, 5, 2.5) + traceRect(x + 19, y, 12, 5, 2.5) + traceRect(x + 9, y + 8, 16, 5, 2.5);
}

export const TOWN: BackdropDefinition = {
  skyColor: '#FFCFE0',
  horizonColor: '#FFF3EA',
  groundColor: GROUND_COLOR,
  accentColor: '#C9356E',
  isDark: false,
  drawScenery: () => [
    drawPath(WHITE, traceCloud(64, 70, 0.95) + traceCloud(318, 118, 0.7) + traceCloud(160, 112, 0.5), 0.9),
    drawBalloon({ x: 268, y: 72, rotationDeg: 5 }),
    drawTerrain(
      '#EBD3EC',
      'M0 196h58v-14h26v20h20v-12l14-12l14 12v10h24v-16h22v14h30v-20h20v16h30l12-16l12 16h78',
    ),
    drawPath(
      '#7CC98A',
      traceCircle(114, 224, 15) + traceCircle(130, 231, 10) + traceEllipse(218, 222, 13, 19),
    ),
    drawHouse({ x: 82, y: 240, scale: 0.95 }, '#8FD6C8', '#2A8F8A'),
    drawClockTower({ x: 36, y: 240 }),
    drawBakery({ x: 174, y: 240, scale: 0.92 }),
    drawHouse({ x: 250, y: 240, scale: 0.92 }, '#FFD166', '#E0703A'),
    drawHouse({ x: 289, y: 240, scale: 1.12, isMirrored: true }, '#FF9FB8', '#C9356E'),
    drawHouse({ x: 336, y: 240, scale: 1.36 }, '#8FC2FF', '#3D66C9'),
    drawTerrain('#CDB8A6', 'M0 239h360'),
    drawTerrain(GROUND_COLOR, 'M0 245h360'),
    drawStreetLamp({ x: 124, y: 243 }),
    drawPath(
      COBBLE_COLOR,
      traceCobbles(10, 270) + traceCobbles(110, 254) + traceCobbles(232, 256) + traceCobbles(320, 278),
    ),
  ],
  drawForeground: () => [
    drawPath(COBBLE_COLOR, traceCobbles(138, 452) + traceCobbles(206, 434)),
    drawPath('#E3A954', traceCircle(246, 465, 1.6) + traceCircle(238, 462, 1.4) + traceCircle(230, 466, 1.6)),
    drawPigeon({ x: 272, y: 466, scale: 1.1 }),
    drawFlower({ x: 330, y: 456, scale: 0.95 }, '#FF7FA8'),
    drawRoundedPath('#D9763F', 1, 'M321 455h18l-3 12h-12z'),
  ],
};
