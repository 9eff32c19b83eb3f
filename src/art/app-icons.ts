import { TONES, WHITE } from '../scene/palette';
import { traceCircle, traceEllipse, traceRect } from './path-data';
import { buildSvg, defineVerticalGradient, drawGroup, drawPath, drawStroke, type Placement } from './svg';
import { drawTeacher } from './teacher';
import { drawEyes, drawHead, drawHeadSilhouette, drawMouth } from './teacher-parts/head';

/** The canvas of an Android adaptive icon, in dp. Its safe zone is the central circle of diameter 66. */
const ICON_SIZE = { width: 108, height: 108 } as const;
const CENTER = ICON_SIZE.width / 2;
/** The centre of the smallest circle that contains the head, in the teacher's coordinates. */
const HEAD_CENTER = { x: 120, y: 81 } as const;
const SAFE_ZONE_PLACEMENT: Placement = { x: CENTER, y: CENTER, scale: 0.32 };

const OPERATORS = {
  plus: 'M-5 0h10M0-5v10',
  minus: 'M-5 0h10',
  times: 'M-4-4l8 8M4-4l-8 8',
  divide: 'M-5.5 0h11M0-5v.1M0 5v.1',
} as const;

function drawOperator(operator: keyof typeof OPERATORS, placement: Placement, color: string): string {
  return drawGroup(placement, [drawStroke(color, 3.6, OPERATORS[operator])]);
}

function centerHead(placement: Placement, elements: readonly string[]): string {
  return drawGroup(placement, [drawGroup({ x: -HEAD_CENTER.x, y: -HEAD_CENTER.y }, elements)]);
}

function drawSmilingHead(placement: Placement): string {
  return centerHead(placement, [drawHead(), drawEyes('wave', false), drawMouth('wave', 'wide')]);
}

export function buildAppIconSvg(): string {
  return buildSvg(ICON_SIZE, [
    defineVerticalGradient({
      id: 'app-icon-background',
      topY: 0,
      topColor: '#7867FA',
      bottomY: ICON_SIZE.height,
      bottomColor: '#4C3CD0',
    }),
    drawPath('url(#app-icon-background)', traceRect(0, 0, ICON_SIZE.width, ICON_SIZE.height)),
    drawSmilingHead({ x: CENTER, y: 42, scale: 0.5 }),
    drawOperator('plus', { x: 22, y: 90, rotationDeg: 10, scale: 1.1 }, TONES.yellow.bright),
    drawOperator('minus', { x: 44, y: 95, rotationDeg: 6 }, WHITE),
    drawOperator('times', { x: 65, y: 95, rotationDeg: -6 }, TONES.pink.bright),
    drawOperator('divide', { x: 86, y: 91, rotationDeg: -14, scale: 1.1 }, '#5FE6D6'),
  ]);
}

export function buildAdaptiveForegroundSvg(): string {
  return buildSvg(ICON_SIZE, [drawSmilingHead(SAFE_ZONE_PLACEMENT)]);
}

/** Android reads only the alpha channel of this image. */
export function buildAdaptiveMonochromeSvg(): string {
  return buildSvg(ICON_SIZE, [centerHead(SAFE_ZONE_PLACEMENT, [drawHeadSilhouette(WHITE)])]);
}

/** Fits the canvas's inscribed circle, because Android clips a splash image to a circle. */
export function buildSplashSvg(): string {
  return buildSvg(ICON_SIZE, [
    drawPath(TONES.yellow.tint, traceCircle(CENTER, CENTER, 53)),
    drawPath('#F5CF6E', traceEllipse(CENTER, 96, 20, 3.2)),
    drawOperator('plus', { x: 14, y: 42, rotationDeg: -10, scale: 0.7 }, TONES.purple.main),
    drawOperator('times', { x: 94, y: 42, rotationDeg: 8, scale: 0.7 }, TONES.pink.main),
    drawOperator('divide', { x: 84, y: 83, rotationDeg: -12, scale: 0.7 }, '#0E9E92'),
    drawGroup({ x: 12, y: 8, scale: 0.35 }, [drawTeacher({ pose: 'wave' })]),
  ]);
}

export function buildFaviconSvg(): string {
  return buildSvg(ICON_SIZE, [
    drawPath(TONES.purple.main, traceRect(0, 0, ICON_SIZE.width, ICON_SIZE.height, 24)),
    drawSmilingHead({ x: CENTER, y: 50, scale: 0.56 }),
  ]);
}
