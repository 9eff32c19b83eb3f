import { getPointOnCircle } from '../../scene/geometry';
import { WHITE } from '../../scene/palette';
import { traceCircle, tracePolygon, traceRepeated, traceSparkle, traceStar } from '../path-data';
import { traceCloud } from '../scenery/nature';
import { drawRocket } from '../scenery/rocket';
import {
  defineVerticalGradient,
  drawGroup,
  drawMirroredPair,
  drawPath,
  drawRoundedPath,
  drawStroke,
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

const PAPER_COLOR = '#FFF8F6';
const BERRY = '#B82A62';
const STAR = { radius: 72, innerRatio: 0.58 };

function drawFacetedStar(): string {
  const shadedFacets = traceRepeated(5, (index) =>
    tracePolygon([
      { x: 0, y: 0 },
      getPointOnCircle(STAR.radius, index * 72),
      getPointOnCircle(STAR.radius * STAR.innerRatio, index * 72 + 36),
    ]),
  );
  const outline = traceStar(0, 0, STAR.radius, STAR);
  return (
    drawRoundedPath(GOLD.shade, 3, outline) +
    drawPath(GOLD.light, outline) +
    drawPath(GOLD.main, shadedFacets)
  );
}

function drawFlyingRocket(): string {
  return drawGroup({ x: -11, y: 14, scale: 0.5, rotationDeg: 38 }, [
    drawPath(GOLD.main, 'M-9-6h18q2 16-9 28q-11-12-9-28z'),
    drawRocket({ x: 0, y: 0 }),
  ]);
}

/** One quarter of a border of theatre lights. */
function drawMarqueeCorner(): string[] {
  function traceBulbs(radius: number): string {
    return (
      traceRepeated(6, (index) => traceCircle(49 + index * 22, 11, radius)) +
      traceRepeated(11, (index) => traceCircle(11, 48 + index * 21.6, radius))
    );
  }
  return [
    drawPath(GOLD.light, traceBulbs(6), 0.25),
    drawPath('#FFF3C2', traceBulbs(3.2)),
    drawRoundedPath(GOLD.shade, 3, traceStar(22, 23, 15)),
    drawRoundedPath(GOLD.light, 1.2, traceStar(22, 23, 14.5)),
  ];
}

function drawHangingStars(): string {
  return drawMirroredPair(PAPER_CENTER_X, [
    drawStroke('#F0B6C8', 1.4, 'M48 24v104M76 24v44'),
    drawRoundedPath('#FF8FB1', 1.5, traceStar(48, 136, 11)),
    drawRoundedPath(GOLD.main, 1.5, traceStar(76, 72, 9)),
  ]);
}

export const LOGIC_STAR: CertificateDefinition = {
  backgroundColor: '#FFE4EC',
  paperColor: PAPER_COLOR,
  titleColor: BERRY,
  ...DARK_TEXT_COLORS,
  drawMedal: () => [
    drawRibbonTails(BERRY, GOLD.light),
    drawGroup({ x: 0, y: -8 }, [
      drawRoundedPath('#FF6F9F', 2, traceStar(0, 0, 60, { pointCount: 30, innerRatio: 0.92 })),
      drawStroke(WHITE, 1.6, traceCircle(0, 0, 51), 0.8),
      drawFacetedStar(),
      drawPath(GOLD.shade, traceCircle(0, 0, 36)),
      drawPath('#33297F', traceCircle(0, 0, 33)),
      drawPath(WHITE, traceSparkle(-17, -14, 4.5) + traceSparkle(19, 13, 3.5) + traceCircle(-4, -24, 1.2)),
      drawFlyingRocket(),
    ]),
  ],
  drawPaper: () => [
    defineVerticalGradient({
      id: 'logic-star-border',
      topY: 0,
      topColor: '#DB3F7C',
      bottomY: PAPER_SIZE.height,
      bottomColor: '#7A2FA8',
    }),
    drawPath(PAPER_COLOR, tracePaperOutline(8, 14)),
    drawPath('#FFE9EE', traceMedalRays(92, 18)),
    drawHangingStars(),
    drawPath('#FFE0EA', traceCloud(62, 530, 1.6) + traceCloud(160, 532, 1.3) + traceCloud(268, 534, 1.9)),
    drawPath('#F0CCF2', traceCloud(112, 538, 1.1) + traceCloud(206, 540, 1) + traceCloud(36, 538, 0.9)),
    drawPath(GOLD.main, traceSparkle(112, 486, 7) + traceSparkle(186, 478, 5) + traceSparkle(300, 396, 6)),
    drawStroke('url(#logic-star-border)', 22, tracePaperOutline(11, 12)),
    drawStroke(GOLD.main, 3, tracePaperOutline(22, 4)),
    drawInFourCorners(drawMarqueeCorner()),
  ],
};
