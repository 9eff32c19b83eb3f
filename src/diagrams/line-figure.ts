import { createGroup, createPolygon, createPolyline, INK, TONES, WHITE } from '../scene';
import type { Point, Shape, ShapeProps, Tone } from '../scene';
import type { Region } from './polygon-regions';
import type { Segment } from './segments';

/** Outlined polygons that together form one figure. Without x and y they lie at their own coordinates. */
export function buildLineFigure(props: ShapeProps & { pieces: readonly Point[][]; tone?: Tone }): Shape {
  const style = { fill: TONES[props.tone ?? 'yellow'].tint, stroke: INK, strokeWidth: 2.5 };
  const children = props.pieces.map((points, index) =>
    createPolygon({ id: `piece-${index}`, points, ...style }),
  );
  return createGroup({ entrance: 'fade', ...props, children });
}

/** A highlighted region of a line figure, with its pieces still visible. */
export function buildHighlightedRegion({
  region,
  tone,
  ...props
}: ShapeProps & { region: Region; tone: Tone }): Shape {
  const { main, bright } = TONES[tone];
  const pieces = region.pieces.map((points, index) =>
    createPolygon({ id: `piece-${index}`, points, fill: bright, stroke: WHITE, strokeWidth: 2 }),
  );
  const outline = createPolygon({ id: 'outline', points: region.outline, stroke: main, strokeWidth: 4 });
  return createGroup({ ...props, children: [...pieces, outline] });
}

/** A highlighted segment that draws itself. */
export function buildHighlightedSegment(props: ShapeProps & { segment: Segment; tone: Tone }): Shape {
  const points = [props.segment.from, props.segment.to];
  return createPolyline({
    entrance: 'draw',
    ...props,
    points,
    stroke: TONES[props.tone].main,
    strokeWidth: 5,
  });
}
