import { area, curveMonotoneX, line } from 'd3-shape';

import type { Point } from '../../../scene/shape';

export const BAR_HEIGHT = 10;
/** Margin in dp around the line plot, so that its markers and tick labels are not clipped. */
export const PLOT_INSET = 10;
const TICK_MULTIPLE = 5;

export interface LineChartGeometry {
  /** Ordered from the top of the axis down to 0. */
  ticks: { value: number; y: number }[];
  points: Point[];
  linePath: string;
  areaPath: string;
}

const getX = (point: Point): number => point.x;
const getY = (point: Point): number => point.y;

/** Returns the centre line of a bar for a stroke of BAR_HEIGHT with round caps. At 100 percent it spans width. */
export function buildBarPath(percent: number, width: number): string {
  const capRadius = BAR_HEIGHT / 2;
  const start = { x: capRadius, y: capRadius };
  const end = { x: capRadius + ((width - BAR_HEIGHT) * percent) / 100, y: capRadius };
  return line(getX, getY)([start, end]) ?? '';
}

/** Spaces two or more non-negative values evenly, on an axis that starts at 0. */
export function buildLineChart(values: readonly number[], width: number, height: number): LineChartGeometry {
  const tickInterval = TICK_MULTIPLE * Math.ceil(Math.max(1, ...values) / 2 / TICK_MULTIPLE);
  const axisMax = 2 * tickInterval;
  const pointSpacing = (width - 2 * PLOT_INSET) / (values.length - 1);
  const scaleY = (value: number): number => PLOT_INSET + (height - 2 * PLOT_INSET) * (1 - value / axisMax);
  const points = values.map((value, index) => ({ x: PLOT_INSET + index * pointSpacing, y: scaleY(value) }));
  return {
    ticks: [axisMax, tickInterval, 0].map((value) => ({ value, y: scaleY(value) })),
    points,
    // A monotone curve never overshoots a data point, so it stays at or above 0.
    linePath: line(getX, getY).curve(curveMonotoneX)(points) ?? '',
    areaPath: area(getX, scaleY(0), getY).curve(curveMonotoneX)(points) ?? '',
  };
}
