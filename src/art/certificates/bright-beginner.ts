import { WHITE } from '../../scene/palette';
import { traceCircle, traceScallopedCircle, traceStar } from '../path-data';
import { drawButterfly, drawFlower, drawMushroom, traceCloud, traceGrassTuft } from '../scenery/nature';
import { drawGroup, drawPath, drawRoundedPath, drawStroke } from '../svg';
import type { CertificateDefinition } from './certificate-definition';
import { DARK_TEXT_COLORS, drawRibbonTails, GOLD, tracePaperOutline } from './ornaments';

const PAPER_COLOR = '#FCFFF4';

function drawSprout(): string {
  return drawGroup({ x: 0, y: -14 }, [
    drawStroke('#2F9C54', 4, 'M0 20Q2 4-1-6'),
    drawPath('#7BD65C', 'M0 1Q-24 4-25-17Q-3-20 0 1z'),
    drawPath('#3DB563', 'M-1-4Q0-28 25-25Q24-1-1-4z'),
    drawStroke('#DFF7C8', 1.6, 'M-4-2l-12-9M4-8l12-11'),
    drawRoundedPath('#9A6440', 1.5, 'M-17 25q4-10 17-10t17 10z'),
  ]);
}

export const BRIGHT_BEGINNER: CertificateDefinition = {
  backgroundColor: '#DFF7E6',
  paperColor: PAPER_COLOR,
  titleColor: '#12834A',
  ...DARK_TEXT_COLORS,
  drawMedal: () => [
    drawRibbonTails('#2F9C54', '#B4E68A'),
    drawPath('#5CCB7F', traceScallopedCircle(0, -14, 50, { lobeCount: 16, lobeRadius: 10 })),
    drawPath('#2F9C54', traceCircle(0, -14, 45)),
    drawPath('#FFFBE0', traceCircle(0, -14, 41)),
    drawSprout(),
  ],
  drawPaper: () => [
    drawPath(PAPER_COLOR, tracePaperOutline(4, 16)),
    drawRoundedPath(GOLD.light, 2, traceStar(56, 58, 25, { pointCount: 10, innerRatio: 0.72 })),
    drawPath(GOLD.main, traceCircle(56, 58, 15)),
    drawPath('#D5EEFF', traceCloud(284, 72, 0.85) + traceCloud(60, 160, 0.6)),
    drawButterfly({ x: 280, y: 146, scale: 1.2, rotationDeg: 20 }, '#FF8FB1'),
    drawPath('#CDEFA8', 'M8 500q80-30 170-8t154-14v62H8z'),
    drawPath('#9BDC7C', 'M8 516q100-8 170-8t154-4v36H8z'),
    drawPath('#6BC25F', traceGrassTuft(108, 526) + traceGrassTuft(186, 524)),
    drawFlower({ x: 40, y: 524, scale: 1.4 }, '#FF8FB1'),
    drawFlower({ x: 72, y: 528, scale: 1.15 }, WHITE),
    drawMushroom({ x: 146, y: 526, scale: 1.1 }, '#F2594F'),
    drawStroke('#5CCB7F', 12, tracePaperOutline(6, 16)),
  ],
};
