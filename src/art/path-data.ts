// Every function returns clockwise SVG path data. Concatenated results fill as their union, so shapes of one
// colour cost one element.
import { range, round } from 'es-toolkit';

import { getHeight, getPointOnCircle, getWidth } from '../scene/geometry';
import type { Bounds, Point } from '../scene/shape';

export function traceEllipse(x: number, y: number, radiusX: number, radiusY: number): string {
  const arc = `a${radiusX} ${radiusY} 0 0 1`;
  return `M${round(x - radiusX, 2)} ${round(y, 2)}${arc} ${radiusX * 2} 0${arc} ${-radiusX * 2} 0z`;
}

export function traceCircle(x: number, y: number, radius: number): string {
  return traceEllipse(x, y, radius, radius);
}

export function traceRect(left: number, top: number, width: number, height: number, radius = 0): string {
  if (radius === 0) return `M${left} ${top}h${width}v${height}h${-width}z`;
  const arc = `a${radius} ${radius} 0 0 1`;
  const innerWidth = width - radius * 2;
  const innerHeight = height - radius * 2;
  return (
    `M${left + radius} ${top}h${innerWidth}${arc} ${radius} ${radius}v${innerHeight}${arc} ${-radius} ${radius}` +
    `h${-innerWidth}${arc} ${-radius} ${-radius}v${-innerHeight}${arc} ${radius} ${-radius}z`
  );
}

export function tracePolygon(points: readonly Point[]): string {
  return `M${points.map(({ x, y }) => `${round(x, 2)} ${round(y, 2)}`).join('L')}z`;
}

interface StarOptions {
  pointCount?: number;
  /** Inner radius as a fraction of the outer radius. */
  innerRatio?: number;
}

export function traceStar(x: number, y: number, radius: number, options: StarOptions = {}): string {
  const { pointCount = 5, innerRatio = 0.5 } = options;
  const vertices = range(pointCount * 2).map((index) => {
    const vertexRadius = index % 2 === 0 ? radius : radius * innerRatio;
    return getPointOnCircle(vertexRadius, (index * 180) / pointCount, { x, y });
  });
  return tracePolygon(vertices);
}

/** A four-pointed star with concave sides. */
export function traceSparkle(x: number, y: number, radius: number): string {
  const inset = radius * 0.15;
  return (
    `M${x} ${y - radius}Q${x + inset} ${y - inset} ${x + radius} ${y}Q${x + inset} ${y + inset} ${x} ${y + radius}` +
    `Q${x - inset} ${y + inset} ${x - radius} ${y}Q${x - inset} ${y - inset} ${x} ${y - radius}z`
  );
}

/** Concatenates traceItem(index) for each index in [0, count). */
export function traceRepeated(count: number, traceItem: (index: number) => string): string {
  return range(count).map(traceItem).join('');
}

interface ScallopOptions {
  lobeCount: number;
  lobeRadius: number;
}

/** A disc with lobeCount circles centred on its circumference. */
export function traceScallopedCircle(x: number, y: number, radius: number, options: ScallopOptions): string {
  const lobes = traceRepeated(options.lobeCount, (index) => {
    const center = getPointOnCircle(radius, (index * 360) / options.lobeCount, { x, y });
    return traceCircle(center.x, center.y, options.lobeRadius);
  });
  return traceCircle(x, y, radius) + lobes;
}

export function traceGear(x: number, y: number, radius: number, toothCount: number): string {
  const verticesPerTooth = 4;
  const vertexCount = toothCount * verticesPerTooth;
  const vertices = range(vertexCount).map((index) => {
    const isToothTip = index % verticesPerTooth < 2;
    return getPointOnCircle(isToothTip ? radius : radius * 0.75, (index * 360) / vertexCount, { x, y });
  });
  return tracePolygon(vertices);
}

/** Fractional steps of the R2 low-discrepancy sequence, which fills an area evenly without forming a grid. */
const SCATTER_STEP = { x: 0.754878, y: 0.56984 };

/** dotCount dots inside bounds, with radii from half of maxRadius to maxRadius. */
export function traceScatteredDots(bounds: Bounds, dotCount: number, maxRadius: number): string {
  return traceRepeated(dotCount, (index) => {
    const x = bounds.left + getWidth(bounds) * ((index * SCATTER_STEP.x) % 1);
    const y = bounds.top + getHeight(bounds) * ((index * SCATTER_STEP.y) % 1);
    return traceCircle(x, y, round(maxRadius * (1 - (index % 3) / 4), 2));
  });
}
