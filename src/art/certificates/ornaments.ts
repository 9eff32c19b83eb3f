import { getPointOnCircle } from '../../scene/geometry';
import { INK, TONES } from '../../scene/palette';
import { tracePolygon, traceRect, traceRepeated } from '../path-data';
import { drawGroup, drawMirroredPair, drawPath, drawRoundedPath } from '../svg';
import { MEDAL_CENTER, PAPER_SIZE } from './certificate-definition';

export const GOLD = { light: '#FFE58A', main: '#FFC431', shade: '#E09B00' } as const;
export const DARK_TEXT_COLORS = { textColor: INK, secondaryTextColor: TONES.grey.main } as const;
export const PAPER_CENTER_X = PAPER_SIZE.width / 2;

/** The paper's outline, moved inwards by inset. */
export function tracePaperOutline(inset: number, cornerRadius: number): string {
  return traceRect(inset, inset, PAPER_SIZE.width - inset * 2, PAPER_SIZE.height - inset * 2, cornerRadius);
}

/** Draws elements at the top left corner of the paper and their reflections at the other three. */
export function drawInFourCorners(elements: readonly string[]): string {
  const topCorners = drawMirroredPair(PAPER_CENTER_X, elements);
  return (
    topCorners + drawGroup({ x: PAPER_SIZE.width, y: PAPER_SIZE.height, rotationDeg: 180 }, [topCorners])
  );
}

/** Wedges that radiate from MEDAL_CENTER. */
export function traceMedalRays(radius: number, rayCount: number): string {
  const periodDeg = 360 / rayCount;
  return traceRepeated(rayCount, (index) =>
    tracePolygon([
      MEDAL_CENTER,
      getPointOnCircle(radius, (index - 0.25) * periodDeg, MEDAL_CENTER),
      getPointOnCircle(radius, (index + 0.25) * periodDeg, MEDAL_CENTER),
    ]),
  );
}

/** The two ribbons that hang below a medal. */
export function drawRibbonTails(color: string, stripeColor: string): string {
  return drawMirroredPair(0, [
    drawGroup({ x: -6, y: 8, rotationDeg: 18 }, [
      drawRoundedPath(color, 1.5, 'M-15 0h30v70l-15-11l-15 11z'),
      drawPath(stripeColor, 'M-4 0h8v63.5l-4-3l-4 3z'),
    ]),
  ]);
}
