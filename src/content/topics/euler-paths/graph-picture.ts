import { buildGraphNode } from '../../../diagrams/graph';
import { buildBadge } from '../../../diagrams/marks';
import { buildPen, type RouteTrace } from '../../../diagrams/route-trace';
import { getItem } from '../../../domain/lists';
import {
  applyMotion,
  createCircle,
  createGroup,
  createLineSegments,
  INK,
  TONES,
  WHITE,
} from '../../../scene';
import type { Point, Shape, Tone } from '../../../scene';
import { isOdd, type Graph, type Vertex } from './euler-graph';

export const CHOICE_LETTERS = ['A', 'B', 'C', 'D'];
/** One tone per stroke or pair of edges. Pink is reserved for odd vertices. */
export const STROKE_TONES: Tone[] = ['blue', 'orange', 'green', 'purple', 'red'];
const DOT_RADIUS = 7;

export function buildDots(vertices: readonly Vertex[]): Shape[] {
  return vertices.map(({ name, x, y }) =>
    createCircle({
      id: name,
      x,
      y,
      radius: DOT_RADIUS,
      fill: TONES.yellow.bright,
      stroke: INK,
      strokeWidth: 2.5,
    }),
  );
}

/** Lines and dots as one shape. isDimmed draws the lines in grey, as a base for coloured strokes. */
export function buildGraphFigure(
  { vertices, edges }: Pick<Graph, 'vertices' | 'edges'>,
  { isDimmed = false } = {},
): Shape {
  const lines = createLineSegments({
    id: 'lines',
    segments: edges,
    stroke: isDimmed ? TONES.grey.bright : TONES.purple.main,
    strokeWidth: 5,
  });
  return createGroup({
    id: 'figure',
    origin: { x: 0, y: 0 },
    children: [lines, ...buildDots(vertices)],
    entrance: 'fade',
  });
}

export function describeGraph({ name, vertices }: Graph): string {
  return `A ${name}. Lines at each dot: ${vertices.map(({ degree }) => degree).join(', ')}.`;
}

/** The degree on each vertex, entering one by one: pink when odd, grey when even. */
export function buildDegreeBadges(vertices: readonly Vertex[]): Shape[] {
  return vertices.map(({ x, y, degree }, sequenceIndex) =>
    buildBadge({
      id: `degree-${x}-${y}`,
      x,
      y,
      text: degree,
      tone: isOdd({ degree }) ? 'pink' : 'grey',
      sequenceIndex,
    }),
  );
}

/** A ring around the badge of each odd vertex, entering one by one. */
export function buildOddRings(vertices: readonly Vertex[]): Shape[] {
  return vertices.filter(isOdd).map(({ x, y }, sequenceIndex) =>
    createCircle({
      id: `ring-${x}-${y}`,
      x,
      y,
      radius: 14,
      stroke: TONES.pink.bright,
      strokeWidth: 4,
      sequenceIndex,
    }),
  );
}

/** The big pink dot that a question refers to. */
export function buildTarget({ x, y }: Vertex): Shape {
  return createCircle({
    id: 'target',
    x,
    y,
    radius: 15,
    fill: TONES.pink.main,
    stroke: WHITE,
    strokeWidth: 2,
    emphasis: 'pulse',
  });
}

export function buildLetter(letter: string, { x, y }: Point, tone: Tone = 'blue'): Shape {
  return buildGraphNode({ id: `letter-${letter}`, text: letter, x, y, tone, radius: 14 });
}

/** A pen whose tip touches the rim of a degree badge, which keeps the number readable. */
export function buildRaisedPen(position?: Point): Shape {
  return { ...buildPen(position), origin: { x: -6, y: 6 } };
}

/** A pen that draws the graph's first trail over its dimmed figure. */
export function createPenTrace(
  graph: Graph,
  foreground: readonly Shape[] = buildDegreeBadges(graph.vertices),
): RouteTrace {
  return {
    id: 'ink',
    points: getItem(graph.trails, 0),
    marker: buildRaisedPen(),
    color: TONES.green.bright,
    strokeWidth: 7,
    background: [buildGraphFigure(graph, { isDimmed: true })],
    // A sequenceIndex would lengthen every frame of the trace.
    foreground: applyMotion(foreground, { sequenceIndex: 0 }),
  };
}
