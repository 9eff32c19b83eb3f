import { sortBy } from 'es-toolkit';

import { buildBadge } from '../../../diagrams/marks';
import { getItem } from '../../../domain/lists';
import { createPolyline, interpolatePoint, TONES, type Point, type Shape, type Tone } from '../../../scene';
import { isOdd, listNeighbors, type Graph, type Vertex } from './euler-graph';
import { STROKE_TONES } from './graph-picture';

/** The half of each edge that touches `vertex`, in clockwise order. getTone receives the index in that order. */
export function buildHalfEdges(graph: Graph, vertex: Vertex, getTone: (index: number) => Tone): Shape[] {
  return listEdgeMidpoints(graph, vertex).map((midpoint, index) =>
    createPolyline({
      id: `half-edge-${vertex.name}-${index}`,
      points: [vertex, midpoint],
      stroke: TONES[getTone(index)].bright,
      strokeWidth: 10,
      entrance: 'draw',
      sequenceIndex: index,
    }),
  );
}

function listEdgeMidpoints(graph: Graph, vertex: Vertex): Point[] {
  const neighbors = sortBy(listNeighbors(graph, vertex), [
    ({ x, y }) => Math.atan2(y - vertex.y, x - vertex.x),
  ]);
  return neighbors.map((neighbor) => interpolatePoint(vertex, neighbor, 0.5));
}

/** Highlights and numbers the edges at `vertex`. */
export function buildEdgeCount(graph: Graph, vertex: Vertex): Shape[] {
  const badges = listEdgeMidpoints(graph, vertex).map((midpoint, index) =>
    buildBadge({ id: `edge-count-${index}`, ...midpoint, text: index + 1, sequenceIndex: index }),
  );
  return [...buildHalfEdges(graph, vertex, () => 'blue'), ...badges];
}

/** Colours the edges at `vertex` two by two. The unpaired edge of an odd vertex is pink. */
export function buildEdgePairs(graph: Graph, vertex: Vertex): Shape[] {
  return buildHalfEdges(graph, vertex, (index) =>
    isOdd(vertex) && index === vertex.degree - 1 ? 'pink' : getItem(STROKE_TONES, Math.floor(index / 2)),
  );
}
