import { traceCircle, traceEllipse, traceRect, traceStar } from '../path-data';
import { drawGroup, drawMirroredPair, drawPath, drawRoundedPath, drawStroke, type Placement } from '../svg';
import { TEACHER_COLORS as COLORS } from './teacher-colors';
import type { TeacherPose } from './teacher-types';

const CENTER_X = 120;

export function drawTail(): string {
  return [
    drawPath(COLORS.fur, 'M98 234C52 250 14 226 13 186q0-20 9-36c22 4 40 16 48 36q7 18 28 22z'),
    drawPath(COLORS.furShade, 'M98 234C62 247 30 234 18 209q28 27 80 15z'),
    drawPath(
      COLORS.cream,
      'M13.5 193Q11 168 22 150c17 3 31 11 40 23q-7 2-14 0q2 8 0 15q-8-1-13-6q-2 9-7 14q-5-4-7-9z',
    ),
    drawStroke(COLORS.creamShade, 2.2, 'M14 192Q11.5 168 22 150c17 3 31 11 39 23'),
  ].join('');
}

export function drawBody(): string {
  return [
    drawMirroredPair(CENTER_X, [
      drawPath(COLORS.furShade, traceRect(95, 220, 21, 24)),
      drawPath(COLORS.paw, 'M95 239h21v8q0 6-6 6H92q-6 0-5-6q1-6 8-8z'),
    ]),
    drawPath(COLORS.fur, 'M98 154h44l8 70q-8 13-30 13t-30-13z'),
    drawPath(COLORS.cream, traceEllipse(120, 196, 20, 33)),
    drawMirroredPair(CENTER_X, [
      drawPath(COLORS.cardigan, 'M93 154h12q8 34 5 72q-1 7-8 6q-14-1-20-6q-3-2-3-7q1-38 14-65z'),
      drawPath(COLORS.cuff, 'M88 208h14v8q0 6-7 6t-7-6z'),
    ]),
    drawPath(
      COLORS.gold,
      traceCircle(134.5, 197, 2.6) + traceCircle(134, 208, 2.6) + traceCircle(134, 219, 2.6),
    ),
    drawPath(COLORS.scarf, 'M88 152h64q5 15-7 21l-22 18q-3 2-6 0l-22-18q-12-6-7-21z'),
    drawPath(COLORS.scarfShade, 'M88 152h64q2 8 0 13q-32 12-64 0q-2-5 0-13z'),
    drawPath(
      COLORS.cream,
      traceCircle(120, 183, 1.8) + traceCircle(111, 176, 1.8) + traceCircle(129, 176, 1.8),
    ),
  ].join('');
}

/** A cuff and a paw that points up at rotationDeg 0. */
function drawPaw(placement: Placement, details: readonly string[] = []): string {
  return drawGroup(placement, [
    drawPath(COLORS.cuff, traceRect(-11, 6, 22, 8, 4)),
    drawPath(COLORS.paw, traceCircle(0, 0, 10.5)),
    ...details,
  ]);
}

function drawOpenPaw(placement: Placement): string {
  const toePads = traceCircle(-5.5, -3, 1.9) + traceCircle(0, -5.8, 1.9) + traceCircle(5.5, -3, 1.9);
  return drawPaw({ ...placement, scale: 1.12 }, [
    drawPath(COLORS.pawPad, traceEllipse(0, 2.5, 4.6, 3.8) + toePads),
  ]);
}

function drawSleeve(pathData: string): string {
  return drawStroke(COLORS.sleeve, 19, pathData);
}

function drawLoweredArm(): string {
  return drawSleeve('M152 177q11 10 14 23') + drawPaw({ x: 168, y: 212, rotationDeg: 170 });
}

function drawRaisedArm(): string {
  return drawSleeve('M152 178q26 2 42-12') + drawOpenPaw({ x: 205, y: 156, rotationDeg: 46 });
}

function drawPointerArm(): string {
  return [
    drawSleeve('M152 178q14 10 27 3'),
    drawStroke('#B9814A', 5, 'M184 184l36-60'),
    drawRoundedPath(COLORS.gold, 1.8, traceStar(222, 119, 10)),
    drawPaw({ x: 190, y: 174, rotationDeg: 56 }),
  ].join('');
}

function drawChinArm(): string {
  return drawSleeve('M153 177q16 20 6 21q-8 0-15-16') + drawPaw({ x: 139, y: 169, rotationDeg: -22 });
}

const RIGHT_ARM_RENDERERS: Record<TeacherPose, () => string> = {
  idle: drawLoweredArm,
  talk: drawPointerArm,
  think: drawChinArm,
  cheer: drawRaisedArm,
  wave: drawRaisedArm,
};

/** The arm on the viewer's right. */
export function drawRightArm(pose: TeacherPose): string {
  return RIGHT_ARM_RENDERERS[pose]();
}

/** The arm on the viewer's left. */
export function drawLeftArm(pose: TeacherPose): string {
  const arm = pose === 'cheer' ? drawRaisedArm() : drawLoweredArm();
  return drawGroup({ x: CENTER_X * 2, y: 0, isMirrored: true }, [arm]);
}
