import { formatPoint, interpolatePoint, type Point } from '../../../scene';

/** Android draws no cap on a path of zero length, so a tap is a segment of this length in scene units. */
const DOT_LENGTH = 0.1;

/** Valid path data that draws nothing. */
export const EMPTY_PATH_DATA = 'M0 0';

/** A stroke in progress. Appending a point formats one segment, whatever the number of earlier points. */
export interface StrokePath {
  /** SVG path data up to the midpoint of the last two points. */
  curveData: string;
  lastPoint: Point;
}

export function startPath(point: Point): StrokePath {
  return { curveData: `M${formatPoint(point)}h${DOT_LENGTH}`, lastPoint: point };
}

/** Each point is the control point of a quadratic curve between midpoints, which smooths the stroke. */
export function appendPoint({ curveData, lastPoint }: StrokePath, point: Point): StrokePath {
  const midpoint = interpolatePoint(lastPoint, point, 0.5);
  return { curveData: `${curveData}Q${formatPoint(lastPoint)} ${formatPoint(midpoint)}`, lastPoint: point };
}

export function formatPathData({ curveData, lastPoint }: StrokePath): string {
  return `${curveData}L${formatPoint(lastPoint)}`;
}
