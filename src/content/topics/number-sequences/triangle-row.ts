import { buildGraphNode, type GraphNode } from '../../../diagrams/graph';
import { createPolygon, dimShapes, TONES, translateShapes, type Shape } from '../../../scene';

const PITCH = 108;
const HALF_BASE = 33;
const APEX_Y = -62;
const BASE_Y = 32;
const CORNER_RADIUS = 17;
/** Keeps the bottom corners of neighbouring triangles from reading as one row. */
const MIDDLE_OFFSET_Y = -30;

export interface Corners {
  top: number;
  left: number;
  right: number;
}

export interface NumberTriangle extends Corners {
  center: Pick<GraphNode, 'text' | 'tone' | 'isSlot' | 'syncWord'>;
}

function buildTriangle({ top, left, right, center }: NumberTriangle, index: number): Shape[] {
  const x = (index - 1) * PITCH;
  const radius = CORNER_RADIUS;
  const corners: GraphNode[] = [
    { id: `top-${index}`, x, y: APEX_Y, radius, text: top, tone: 'orange' },
    { id: `left-${index}`, x: x - HALF_BASE, y: BASE_Y, radius, text: left, tone: 'blue' },
    { id: `right-${index}`, x: x + HALF_BASE, y: BASE_Y, radius, text: right, tone: 'pink' },
  ];
  return [
    createPolygon({
      id: `face-${index}`,
      points: corners,
      fill: TONES.yellow.tint,
      stroke: TONES.yellow.bright,
    }),
    ...corners.map(buildGraphNode),
    buildGraphNode({ id: `center-${index}`, x, y: 0, radius: 18, ...center }),
  ];
}

/** Three number triangles. With activeIndex, the other two are dimmed. */
export function buildTriangleRow(triangles: readonly NumberTriangle[], activeIndex?: number): Shape[] {
  return triangles.flatMap((triangle, index) => {
    const shapes = translateShapes(buildTriangle(triangle, index), { y: index === 1 ? MIDDLE_OFFSET_Y : 0 });
    return activeIndex === undefined || index === activeIndex ? shapes : dimShapes(shapes);
  });
}
