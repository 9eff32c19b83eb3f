import { WHITE } from '../../scene/palette';
import { traceCircle, traceRect, traceRepeated, traceStar } from '../path-data';
import { traceBird } from '../scenery/nature';
import { drawSailboat, drawWhale } from '../scenery/sea';
import { drawGroup, drawPath, drawRoundedPath, drawStroke, type Placement } from '../svg';
import type { CertificateDefinition } from './certificate-definition';
import { DARK_TEXT_COLORS, drawInFourCorners, drawRibbonTails, GOLD, tracePaperOutline } from './ornaments';

const PAPER_COLOR = '#FFF8E4';
const NAVY = '#1559B5';

function drawCompass(): string {
  return drawGroup({ x: 0, y: -14 }, [
    drawPath(GOLD.shade, traceCircle(0, 2, 47)),
    drawPath(GOLD.main, traceCircle(0, 0, 46)),
    drawPath(WHITE, traceCircle(0, 0, 38)),
    drawPath('#DFF0FF', traceStar(0, 0, 28, { pointCount: 8, innerRatio: 0.5 })),
    drawPath('#9CCFFF', traceStar(0, 0, 36, { pointCount: 4, innerRatio: 0.28 })),
    drawGroup({ x: 0, y: 0, rotationDeg: 40 }, [
      drawRoundedPath(NAVY, 1, 'M-8 0h16L0 30z'),
      drawRoundedPath('#F2594F', 1, 'M-8 0L0-30L8 0z'),
    ]),
    drawPath(GOLD.main, traceCircle(0, 0, 5)),
  ]);
}

/** One quarter of the graduated border of a sea chart. */
function drawChartCorner(): string[] {
  const topMarks = traceRepeated(4, (index) => traceRect(34 + index * 36, 6, 20, 4, 2));
  const sideMarks = traceRepeated(7, (index) => traceRect(6, 32 + index * 36, 4, 20, 2));
  return [
    drawPath('#CFE8FF', topMarks + sideMarks),
    drawPath(NAVY, traceCircle(19, 19, 15)),
    drawRoundedPath(GOLD.main, 0.6, traceStar(18, 18, 10, { pointCount: 4, innerRatio: 0.4 })),
  ];
}

function drawTreasureChest(placement: Placement): string {
  return drawGroup(placement, [
    drawRoundedPath('#A8673F', 1, 'M-18 0v-18q0-11 10-11H8q10 0 10 11V0z'),
    drawStroke(GOLD.main, 3, 'M-18-16h36M-11-28v27M11-28v27'),
    drawPath(GOLD.light, traceRect(-4.5, -20, 9, 11, 2.5)),
    drawPath('#5A3530', traceCircle(0, -14.5, 1.8)),
  ]);
}

function drawTreasureRoute(): string {
  const route = 'M44 168q46-4 26-44t22-58q18-4 28 10M228 130q50 44 62 6t-4-54';
  return [
    `<g stroke-dasharray="5 8">${drawStroke('#DDB878', 2.6, route)}</g>`,
    drawPath('#4DB1FF', traceCircle(42, 168, 6)),
    drawTreasureChest({ x: 281, y: 72, rotationDeg: 6 }),
  ].join('');
}

function traceWaves(y: number): string {
  return `M8 ${y}${'q18 10 36 0'.repeat(9)}V540H8z`;
}

export const NUMBER_EXPLORER: CertificateDefinition = {
  backgroundColor: '#DFF0FF',
  paperColor: PAPER_COLOR,
  titleColor: NAVY,
  ...DARK_TEXT_COLORS,
  drawMedal: () => [
    drawRibbonTails(NAVY, WHITE),
    drawRoundedPath('#1769D1', 2, traceStar(0, -14, 67, { pointCount: 8, innerRatio: 0.7 })),
    drawGroup({ x: 0, y: -14, rotationDeg: 22.5 }, [
      drawRoundedPath('#4DB1FF', 2, traceStar(0, 0, 61, { pointCount: 8, innerRatio: 0.8 })),
    ]),
    drawCompass(),
  ],
  drawPaper: () => [
    drawPath(PAPER_COLOR, tracePaperOutline(4, 16)),
    drawStroke(
      '#F8ECCB',
      1,
      traceRepeated(4, (index) => `M${68 + index * 68} 10v530`) +
        traceRepeated(7, (index) => `M10 ${68 + index * 68}h320`),
    ),
    drawTreasureRoute(),
    drawStroke('#7FA8CC', 1.6, traceBird(48, 54) + traceBird(68, 42)),
    drawPath('#8FD8F5', traceWaves(496)),
    drawPath('#FFDB8F', 'M186 526q20-30 70-30t76 22v14z'),
    drawSailboat({ x: 62, y: 514, scale: 0.85 }),
    drawWhale({ x: 140, y: 516, scale: 0.85 }),
    drawPath('#4DB1FF', traceWaves(519)),
    drawStroke(NAVY, 16, tracePaperOutline(8, 14)),
    drawInFourCorners(drawChartCorner()),
  ],
};
