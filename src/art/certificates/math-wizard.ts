import { WHITE } from '../../scene/palette';
import { traceCircle, traceEllipse, traceScatteredDots, traceSparkle, traceStar } from '../path-data';
import {
  defineVerticalGradient,
  drawGroup,
  drawMirroredPair,
  drawPath,
  drawRoundedPath,
  drawStroke,
  type Placement,
} from '../svg';
import { MEDAL_CENTER, type CertificateDefinition } from './certificate-definition';
import { drawInFourCorners, drawRibbonTails, GOLD, tracePaperOutline } from './ornaments';

const PAPER_COLOR = '#3A2A8C';
const AQUA = '#7FEAF0';

function drawWings(): string {
  const outline = 'M-36-34Q-64-38-80-62q-6 22 7 34l-9-2q0 18 16 24l-8 1q6 16 22 14l-4 5q12 8 24 0z';
  return drawMirroredPair(0, [
    drawRoundedPath(GOLD.shade, 1.5, outline),
    drawPath(GOLD.light, outline),
    drawStroke(GOLD.shade, 1.6, 'M-73-28q10 7 24 8M-66-6q8 2 18 0M-52 9l8-3'),
  ]);
}

function drawWizardHat(placement: Placement): string {
  return drawGroup(placement, [
    drawPath('#4234B3', traceEllipse(0, 19, 32, 9)),
    drawPath('#6A58F0', 'M-20 17Q-12-8-4-26q6-12 18-5l9 9q-9-3-12 0q1 20 9 39q-20 8-40 0z'),
    drawPath(GOLD.main, 'M-17.5 9q17 7 34.5 0l3 8q-20 8-40 0z'),
    drawRoundedPath(GOLD.light, 0.6, traceStar(-1, -2, 6) + traceStar(4, -19, 3.2)),
  ]);
}

/** An open book from which the four arithmetic operators rise. */
function drawSpellBook(placement: Placement): string {
  return drawGroup(placement, [
    drawMirroredPair(0, [
      drawRoundedPath('#E0508A', 2, 'M0 2l-33-2l4-19L0-16z'),
      drawPath('#FFF3D0', 'M0 0q-12-8-30-4l4-20q16-4 26 5z'),
      drawStroke('#D9B77A', 1.2, 'M-21-18q9-1 16 3M-22-12q9-1 17 3M0-18V-1'),
    ]),
    drawStroke(AQUA, 2.8, 'M42-17h12m-6-6v12M86-24l9 9m0-9l-9 9'),
    drawStroke(GOLD.light, 2.8, 'M64-10h11M106-12h12m-6-5v.1m0 10v.1'),
  ]);
}

function drawScrollCorner(): string[] {
  return [
    drawStroke(GOLD.main, 2, 'M20 84q20-4 17-18q-4-7-9-1M84 20q-4 20-18 17q-7-4-1-9M20 56q32-4 36-36'),
    drawPath(GOLD.light, traceSparkle(32, 32, 9)),
    drawRoundedPath(AQUA, 0.6, 'M9 266l5 9H4zM161 9l9-5v10z'),
  ];
}

function drawNightSky(): string {
  return [
    drawPath(WHITE, traceScatteredDots({ left: 30, top: 30, right: 310, bottom: 190 }, 40, 1.3), 0.6),
    drawPath('#8C7DFF', traceCircle(MEDAL_CENTER.x, MEDAL_CENTER.y - 12, 76), 0.18),
    drawPath(GOLD.light, 'M56 144a17 17 0 1 0 20 22a15 15 0 0 1-20-22z'),
    drawStroke(AQUA, 1, 'M256 176l16-26l26 8l-8 22z', 0.6),
    drawPath(
      AQUA,
      traceSparkle(256, 176, 5) +
        traceSparkle(272, 150, 6) +
        traceSparkle(298, 158, 5) +
        traceSparkle(290, 180, 4),
    ),
  ].join('');
}

export const MATH_WIZARD: CertificateDefinition = {
  backgroundColor: '#DAD4FF',
  paperColor: PAPER_COLOR,
  titleColor: '#FFD65C',
  textColor: WHITE,
  secondaryTextColor: '#D5CFFF',
  drawMedal: () => [
    drawRibbonTails('#17AFA5', GOLD.light),
    drawWings(),
    drawRoundedPath(GOLD.shade, 2, traceStar(0, -10, 55, { pointCount: 12, innerRatio: 0.88 })),
    drawRoundedPath(GOLD.main, 2, traceStar(0, -12, 54, { pointCount: 12, innerRatio: 0.88 })),
    drawPath('#17AFA5', traceCircle(0, -12, 44)),
    drawPath('#D9FBF7', traceCircle(0, -12, 40)),
    drawWizardHat({ x: 0, y: -13, rotationDeg: -8 }),
    drawPath('#FF6F9F', traceSparkle(-24, -26, 6) + traceSparkle(27, -18, 4.5)),
    drawRoundedPath(GOLD.shade, 2.6, traceStar(0, -69, 12)),
    drawRoundedPath(GOLD.light, 1, traceStar(0, -69, 12)),
  ],
  drawPaper: () => [
    defineVerticalGradient({
      id: 'math-wizard-paper',
      topY: 0,
      topColor: '#1B174D',
      bottomY: 460,
      bottomColor: PAPER_COLOR,
    }),
    drawPath('url(#math-wizard-paper)', tracePaperOutline(0, 22)),
    drawNightSky(),
    drawStroke(GOLD.main, 4, tracePaperOutline(9, 14)),
    drawStroke(GOLD.main, 1.4, tracePaperOutline(19, 6)),
    drawInFourCorners(drawScrollCorner()),
    drawPath('#A497FF', traceCircle(253, 460, 55), 0.25),
    drawSpellBook({ x: 98, y: 504, scale: 0.8 }),
  ],
};
