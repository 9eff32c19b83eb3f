import { range } from 'es-toolkit';

import { getPointOnCircle } from '../../scene/geometry';
import { WHITE } from '../../scene/palette';
import {
  traceCircle,
  traceRect,
  traceRepeated,
  traceScallopedCircle,
  traceSparkle,
  traceStar,
} from '../path-data';
import {
  defineVerticalGradient,
  drawGroup,
  drawMirroredPair,
  drawPath,
  drawRoundedPath,
  drawStroke,
  type Placement,
} from '../svg';
import { PAPER_SIZE, type CertificateDefinition } from './certificate-definition';
import {
  DARK_TEXT_COLORS,
  drawInFourCorners,
  drawRibbonTails,
  GOLD,
  PAPER_CENTER_X,
  traceMedalRays,
  tracePaperOutline,
} from './ornaments';

const PAPER_COLOR = '#FFFAE6';
const CRIMSON = '#B81E3C';
const CRIMSON_SHADE = '#8C1230';
const BRONZE = '#B87700';

function drawLaurelWreath(): string {
  const leafPairs = range(7).map((index) => {
    const angleDeg = 212 + index * 15.5;
    return drawGroup({ ...getPointOnCircle(67, angleDeg), rotationDeg: angleDeg + 94 }, [
      drawPath(GOLD.main, 'M0 2Q-16-2-15-20Q0-15 0 2z'),
      drawPath(GOLD.shade, 'M0 2Q13-4 10-20Q-2-13 0 2z'),
    ]);
  });
  return drawMirroredPair(0, leafPairs);
}

function drawCrown(placement: Placement): string {
  const outline = 'M-22 0l-6-24l16 10L0-30l12 16l16-10l-6 24z';
  return drawGroup(placement, [
    drawRoundedPath(BRONZE, 2, outline),
    drawPath(GOLD.light, outline),
    drawPath(GOLD.main, 'M-23.5-6h47L22 0h-44z'),
    drawPath('#E8365A', traceCircle(0, -30, 4) + traceCircle(-28, -24, 3.6) + traceCircle(28, -24, 3.6)),
    drawRoundedPath('#2FA8F5', 0.6, 'M0-18l4 5l-4 5l-4-5z'),
  ]);
}

function drawTrophy(placement: Placement): string {
  return drawGroup(placement, [
    drawStroke(GOLD.main, 4, 'M-17-19h-10q-1 17 15 19M17-19h10q1 17-15 19'),
    drawPath(GOLD.shade, 'M-4 6h8l3 15H-7z'),
    drawPath(GOLD.light, `M-19-26h38q1 34-19 36q-20-2-19-36z${traceRect(-16, 19, 32, 8, 3)}`),
    drawPath(GOLD.main, 'M9-26h10q1 34-19 36q11-10 9-36z'),
    drawRoundedPath(CRIMSON, 0.8, traceStar(0, -11, 7.5)),
  ]);
}

function drawCurtains(): string {
  const swags = traceRepeated(5, (index) => `M${20 + index * 60} 20h60q-30 26-60 0z`);
  return [
    drawMirroredPair(PAPER_CENTER_X, [
      drawPath(CRIMSON, 'M20 20h76Q88 100 38 136q12 26 8 54q-14 8-26 2z'),
      drawStroke(CRIMSON_SHADE, 2.6, 'M74 30Q68 92 34 130M52 30q-2 56-22 96M32 146q4 20 2 42'),
      drawStroke(GOLD.main, 2.4, 'M96 20Q88 100 38 136q12 26 8 54q-14 8-26 2'),
      drawStroke(GOLD.main, 6, 'M20 138l20-2'),
    ]),
    drawPath(CRIMSON_SHADE, swags),
    drawStroke(GOLD.main, 2, swags),
  ].join('');
}

/** One quarter of the frame's beads, and a ruby. */
function drawJewelledCorner(): string[] {
  const topBeads = traceRepeated(10, (index) => traceCircle(46.5 + index * 13, 11, 3));
  const sideBeads = traceRepeated(18, (index) => traceCircle(11, 47.5 + index * 13, 3));
  return [
    drawGroup({ x: 0, y: 1 }, [drawPath(BRONZE, topBeads + sideBeads)]),
    drawPath('#FFF6D0', topBeads + sideBeads),
    drawPath(BRONZE, traceScallopedCircle(20, 20, 14, { lobeCount: 8, lobeRadius: 6 })),
    drawPath(GOLD.light, traceScallopedCircle(20, 20, 13.5, { lobeCount: 8, lobeRadius: 4.8 })),
    drawRoundedPath(CRIMSON, 1.5, 'M20 9l11 11l-11 11L9 20z'),
    drawPath('#FF7A93', 'M20 13l7 7l-7 7l-7-7z'),
  ];
}

export const GRAND_CHAMPION: CertificateDefinition = {
  backgroundColor: '#FFEFC2',
  paperColor: PAPER_COLOR,
  titleColor: CRIMSON,
  ...DARK_TEXT_COLORS,
  drawMedal: () => [
    drawGroup({ x: 0, y: 3 }, [drawRibbonTails(CRIMSON, GOLD.main)]),
    drawLaurelWreath(),
    drawRoundedPath(BRONZE, 2, traceStar(0, 2, 52, { pointCount: 24, innerRatio: 0.92 })),
    drawRoundedPath(GOLD.main, 1, traceStar(0, 1, 51.5, { pointCount: 24, innerRatio: 0.92 })),
    drawPath(GOLD.light, traceCircle(0, 1, 44)),
    drawPath(CRIMSON, traceCircle(0, 1, 40)),
    drawTrophy({ x: 0, y: 3 }),
    drawCrown({ x: 0, y: -48 }),
    drawPath(WHITE, traceSparkle(-25, 16, 5) + traceSparkle(25, 16, 5)),
  ],
  drawPaper: () => [
    defineVerticalGradient({
      id: 'grand-champion-frame',
      topY: 0,
      topColor: '#FFD557',
      bottomY: PAPER_SIZE.height,
      bottomColor: '#EDA612',
    }),
    drawPath(PAPER_COLOR, tracePaperOutline(8, 14)),
    drawPath('#FFEFB8', traceMedalRays(94, 20)),
    drawCurtains(),
    drawPath(CRIMSON, 'M20 504q150-20 300 0v28H20z'),
    drawStroke(GOLD.main, 2.4, 'M20 504q150-20 300 0'),
    drawRoundedPath(
      GOLD.light,
      0.8,
      traceRepeated(6, (index) => traceStar(62 + index * 23, 514, 7)),
    ),
    drawPath(
      GOLD.main,
      traceSparkle(78, 180, 7) +
        traceSparkle(262, 180, 7) +
        traceSparkle(302, 392, 6) +
        traceSparkle(184, 474, 6),
    ),
    drawStroke(BRONZE, 23, tracePaperOutline(11.5, 12)),
    drawStroke('url(#grand-champion-frame)', 19, tracePaperOutline(11.5, 12)),
    drawInFourCorners(drawJewelledCorner()),
  ],
};
