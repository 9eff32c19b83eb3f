import { getItem } from '../../../domain/lists';
import { markPink, type Shape, type Step } from '../../../scene';
import { isOdd, type Graph, type Vertex } from './euler-graph';
import { buildDegreeBadges, buildGraphFigure, buildOddRings } from './graph-picture';
import { buildEdgePairs } from './half-edges';

export const STROKE_RULE = 'In one stroke, the pencil never lifts and never draws a line two times.';
export const PAIRING_TEXT = 'Passing through a dot uses 2 lines: one in, one out.';
export const UNPAIRED_TEXT = `An ${markPink('odd')} dot has a line left over. A stroke must start or end there.`;

export function buildCountedFigure(graph: Pick<Graph, 'vertices' | 'edges'>): Shape[] {
  return [buildGraphFigure(graph), ...buildDegreeBadges(graph.vertices)];
}

export function buildRingedFigure(graph: Pick<Graph, 'vertices' | 'edges'>): Shape[] {
  return [...buildCountedFigure(graph), ...buildOddRings(graph.vertices)];
}

/** Pairs the edges at `vertex`, and shows the degrees of countedVertices. */
export function buildPairedFigure(
  graph: Graph,
  vertex: Vertex,
  countedVertices: readonly Vertex[] = graph.vertices,
): Shape[] {
  return [
    buildGraphFigure(graph, { isDimmed: true }),
    ...buildEdgePairs(graph, vertex),
    ...buildDegreeBadges(countedVertices),
  ];
}

export function buildCountStep(graph: Graph): Step {
  return { text: 'Count the lines at every dot.', shapes: buildCountedFigure(graph) };
}

/** Pairs the edges at the first odd vertex. */
export function buildUnpairedStep(graph: Graph): Step {
  return { text: UNPAIRED_TEXT, shapes: buildPairedFigure(graph, getItem(graph.vertices.filter(isOdd), 0)) };
}

export function formatOddCount({ vertices }: Graph): string {
  return `${markPink(vertices.filter(isOdd).length)} odd dots`;
}
