import { WHITE } from '../../scene/palette';
import { drawMapleLeaf } from '../maple-leaf';
import { traceCircle, traceEllipse } from '../path-data';
import { drawMirroredPair, drawPath, drawRoundedPath, drawStroke } from '../svg';
import { TEACHER_COLORS as COLORS } from './teacher-colors';
import type { TeacherMouth, TeacherPose } from './teacher-types';

const CENTER_X = 120;
const EAR = 'M51 88Q33 50 44 18q2-6 9-4q36 12 55 40z';
const SKULL =
  'M120 44q62 0 74 52q3 13 17 22q-5 5-13 5q2 5 8 8q-28 32-86 32t-86-32q6-3 8-8q-8 0-13-5q14-9 17-22q12-52 74-52z';
const FORELOCK = 'M102 48q0-11 9-17q0 6 3 9q5-12 18-14q-4 7-2 14q5-4 11-3q-4 4-4 11z';
const NOSE = 'M111 123q9-4 18 0q2 7-9 11q-11-4-9-11z';
const LENSES = traceCircle(88, 103, 23.5) + traceCircle(152, 103, 23.5);

function drawEars(): string {
  return drawMirroredPair(CENTER_X, [
    drawPath(COLORS.fur, EAR),
    drawRoundedPath(COLORS.paw, 0.6, 'M40 41q0-13 4-23q2-6 9-4q12 4 23 11q-22 1-36 16z'),
    drawPath(COLORS.innerEar, 'M59 76Q49 56 54 39q1-3 4-2q20 6 32 22z'),
    drawPath(COLORS.cream, 'M59 76q-3-7-3-14l6 3q-2-7 0-13l8 7q1-5 4-8l7 13z'),
  ]);
}

export function drawHead(): string {
  return [
    drawEars(),
    drawPath(COLORS.fur, SKULL),
    drawPath(COLORS.fur, FORELOCK),
    drawPath(
      COLORS.cream,
      'M42 123q24-15 50-7q16 4 28 9q12-5 28-9q26-8 50 7q2 5 8 8q-28 32-86 32t-86-32q6-3 8-8z',
    ),
    // The shaded chin separates the cream muzzle from a cream or white background.
    drawRoundedPath(
      COLORS.creamShade,
      0.8,
      'M42 123q-2 5-8 8q28 32 86 32t86-32q-6-3-8-8q1 5 7 8q-30 27-85 27t-85-27q6-3 7-8z',
    ),
    drawPath(COLORS.pawPad, traceEllipse(69, 135, 11, 6.5) + traceEllipse(171, 135, 11, 6.5)),
    drawPath(WHITE, LENSES),
    drawStroke(COLORS.glasses, 4.5, `${LENSES}M112 101q8-6 16 0M64 99l-13-4M176 99l13-4`),
    drawPath(COLORS.ink, NOSE),
    drawStroke(WHITE, 1.8, 'M116 124.5q3-1 5-.5', 0.55),
    drawMapleLeaf({ x: 187, y: 70, rotationDeg: 42, scale: 0.98 }, '#E23B3B', '#FFB08A'),
  ].join('');
}

function drawOpenEye(x: number, y: number): string {
  return [
    drawPath(COLORS.ink, traceEllipse(x, y, 11, 13)),
    drawPath('#6B5BB8', `M${x - 7} ${y + 5}q7 5 14 0q-2 6-7 6t-7-6z`),
    drawPath(WHITE, traceCircle(x + 3.5, y - 5, 4.2) + traceCircle(x - 4.5, y + 2, 1.8)),
  ].join('');
}

function drawOpenEyes(gazeX: number, gazeY: number): string {
  const leftX = 91 + gazeX;
  const rightX = 149 + gazeX;
  const y = 104 + gazeY;
  const leftLashes = `M${leftX - 8} ${y - 7}l-5-3.5M${leftX - 10} ${y - 2}l-5-1.5`;
  const rightLashes = `M${rightX + 8} ${y - 7}l5-3.5M${rightX + 10} ${y - 2}l5-1.5`;
  return (
    drawOpenEye(leftX, y) + drawOpenEye(rightX, y) + drawStroke(COLORS.ink, 2.4, leftLashes + rightLashes)
  );
}

function drawClosedEyes(eyelid: string, lash: string): string {
  return drawMirroredPair(CENTER_X, [drawStroke(COLORS.ink, 4.5, eyelid), drawStroke(COLORS.ink, 2.4, lash)]);
}

const LEVEL_EYEBROWS = 'M78 72q9-7 20-4M162 72q-9-7-20-4';
const RAISED_EYEBROWS = 'M79 70q8-9 19-6M161 70q-8-9-19-6';
const EYEBROWS: Record<TeacherPose, string> = {
  idle: LEVEL_EYEBROWS,
  talk: LEVEL_EYEBROWS,
  think: 'M80 68q8-10 19-6M160 73q-10-1-19-3',
  cheer: RAISED_EYEBROWS,
  wave: RAISED_EYEBROWS,
};

export function drawEyes(pose: TeacherPose, isBlinking: boolean): string {
  const eyebrows = drawStroke(COLORS.cream, 4.5, EYEBROWS[pose]);
  if (pose === 'cheer') return eyebrows + drawClosedEyes('M79 108q10-16 21 0', 'M81 103l-6-3');
  if (isBlinking) return eyebrows + drawClosedEyes('M79 104q11 10 22 0', 'M81 106l-5 4');
  return eyebrows + (pose === 'think' ? drawOpenEyes(4, -5) : drawOpenEyes(0, 0));
}

const OPEN_MOUTHS = {
  small: {
    outline: 'M110 138q10 3 20 0q-1 11-10 11t-10-11z',
    tongue: 'M114 146q6-5 12 0q-2 2.5-6 2.5t-6-2.5z',
  },
  wide: { outline: 'M104 136q16 5 32 0q0 21-16 21t-16-21z', tongue: 'M110 151q10-9 20 0q-4 5-10 5t-10-5z' },
  round: { outline: traceEllipse(120, 146, 7.5, 9), tongue: traceEllipse(120, 150.5, 4.5, 3.2) },
};

export function drawMouth(pose: TeacherPose, mouth: TeacherMouth): string {
  if (mouth === 'closed') {
    const smile = pose === 'think' ? 'M113 143q10 4 18-4' : 'M120 133v5m-14 0q7 9 14 0q7 9 14 0';
    return drawStroke(COLORS.ink, 3.2, smile);
  }
  const { outline, tongue } = OPEN_MOUTHS[mouth];
  return (
    drawStroke(COLORS.ink, 3, 'M120 133v6') + drawPath(COLORS.ink, outline) + drawPath(COLORS.tongue, tongue)
  );
}

/** The head in one colour, with the glasses, pupils, nose and mouth left transparent. */
export function drawHeadSilhouette(color: string): string {
  const pupils = traceEllipse(91, 104, 11, 13) + traceEllipse(149, 104, 11, 13);
  const highlights = traceCircle(94, 99, 4) + traceCircle(152, 99, 4);
  const smile = 'M105 139q15 4 30 0q-2 15-15 15t-15-15z';
  const frames = `${traceCircle(88, 103, 26)}${traceCircle(152, 103, 26)}M114 100q6-4 12 0v5q-6-4-12 0z`;
  const lenses = traceCircle(88, 103, 20.5) + traceCircle(152, 103, 20.5);
  const face = SKULL + frames + lenses + pupils + highlights + NOSE + smile;
  return [
    drawMirroredPair(CENTER_X, [drawPath(color, EAR)]),
    drawPath(color, FORELOCK),
    `<path d="${face}" fill="${color}" fill-rule="evenodd"/>`,
  ].join('');
}
