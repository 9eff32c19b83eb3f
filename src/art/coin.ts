import { GOLD } from './certificates/ornaments';
import { traceCircle } from './path-data';
import { buildSvg, drawPath, drawRoundedPath } from './svg';

const FACE_COLOR = '#FFDE73';
const STAR = 'M16 9.6l1.8 3.7 4.1.6-3 2.8.7 4.1-3.6-1.9-3.6 1.9.7-4.1-3-2.8 4.1-.6z';

export function buildCoinSvg(): string {
  return buildSvg({ width: 32, height: 32 }, [
    drawPath(GOLD.shade, traceCircle(16, 17.2, 14.5)),
    drawPath(GOLD.main, traceCircle(16, 15.4, 14.5)),
    drawPath(FACE_COLOR, traceCircle(16, 15.4, 10.5)),
    drawRoundedPath(GOLD.shade, 0.8, STAR),
  ]);
}
