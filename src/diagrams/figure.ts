import { memoize, range } from 'es-toolkit';

import { createPath, createPolygon, formatPoint, getPointOnCircle, TONES, WHITE } from '../scene';
import type { Point, Shape, ShapeProps, Tone } from '../scene';

export const FIGURE_NAMES = ['circle', 'triangle', 'square', 'star', 'heart', 'diamond'] as const;

export type FigureName = (typeof FIGURE_NAMES)[number];

const STAR_INNER_RATIO = 0.5;

export type FigureProps = ShapeProps & {
  name: FigureName;
  tone: Tone;
  /** Side of the square that contains the figure, without its stroke. */
  size: number;
  /** Fills the figure with white instead of its tone. */
  isHollow?: boolean;
};

function formatOutline(name: FigureName, radius: number): string {
  function formatUnitPoint(x: number, y: number): string {
    return formatPoint({ x: x * radius, y: y * radius });
  }
  function formatPolygon(corners: string[]): string {
    return `M${corners.join('L')}Z`;
  }
  const top = formatUnitPoint(0, -1);
  const bottom = formatUnitPoint(0, 1);

  switch (name) {
    case 'circle': {
      const arc = `A${formatUnitPoint(0.92, 0.92)} 0 0 1 `;
      return `M${formatUnitPoint(0, -0.92)}${arc}${formatUnitPoint(0, 0.92)}${arc}${formatUnitPoint(0, -0.92)}Z`;
    }
    case 'triangle':
      return formatPolygon([formatUnitPoint(0, -0.88), formatUnitPoint(1, 0.85), formatUnitPoint(-1, 0.85)]);
    case 'square':
      return formatPolygon(
        range(45, 360, 90).map((angleDeg) => formatPoint(getPointOnCircle(1.2 * radius, angleDeg))),
      );
    case 'star': {
      const center: Point = { x: 0, y: 0.08 * radius };
      const corners = range(10).map((index) =>
        getPointOnCircle(1.04 * radius * (index % 2 === 0 ? 1 : STAR_INNER_RATIO), index * 36, center),
      );
      return formatPolygon(corners.map(formatPoint));
    }
    case 'heart': {
      const tip = formatUnitPoint(0, 0.9);
      const leftLobe = `C${formatUnitPoint(-1.85, -0.3)} ${formatUnitPoint(-0.6, -1.4)} ${formatUnitPoint(0, -0.5)}`;
      return `M${tip}${leftLobe}C${formatUnitPoint(0.6, -1.4)} ${formatUnitPoint(1.85, -0.3)} ${tip}Z`;
    }
    case 'diamond':
      return formatPolygon([top, formatUnitPoint(0.68, 0), bottom, formatUnitPoint(-0.68, 0)]);
  }
}

/** Memoized because measuring path data dominates the cost of a picture with many figures. */
const listExtentCorners = memoize((data: string): Point[] => {
  const { left, top, right, bottom } = createPath({ id: 'outline', data }).localBounds;
  return [
    { x: left, y: top },
    { x: right, y: bottom },
  ];
});

/** A simple figure in one tone with a darker outline, centred on (x, y). */
export function buildFigure({ name, tone, size, isHollow = false, ...props }: FigureProps): Shape {
  const data = formatOutline(name, size / 2);
  const style = {
    fill: isHollow ? WHITE : TONES[tone].bright,
    stroke: TONES[tone].main,
    strokeWidth: size < 24 ? 1.5 : 2.2,
  };
  const box = createPolygon({ ...props, ...style, points: listExtentCorners(data), origin: { x: 0, y: 0 } });
  return { ...box, drawing: { kind: 'path', data, ...style } };
}
