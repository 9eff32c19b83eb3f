import { without } from 'es-toolkit';

import { buildCard } from '../../../diagrams/card';
import { getDistance, getMidpoint } from '../../../diagrams/segments';
import { getItem } from '../../../domain/lists';
import { createPolyline, interpolatePoint, TONES, type Shape, type Tone } from '../../../scene';
import type { Edge, Graph } from './euler-graph';
import { CHOICE_LETTERS } from './graph-picture';
import { buildRingedFigure } from './graph-steps';

/** The distance that a letter keeps from the midpoint of every other edge, so that it labels one edge only. */
const MIN_LETTER_CLEARANCE = 29;
const HIGHLIGHT_INSET = 13;

export function hasLetterClearance({ edges }: Graph, edge: Edge): boolean {
  const midpoint = getMidpoint(edge);
  return without(edges, edge)
    .map(getMidpoint)
    .every((otherMidpoint) => getDistance(midpoint, otherMidpoint) >= MIN_LETTER_CLEARANCE);
}

/** A square tag, which cannot be mistaken for a vertex. */
export function buildTag(letter: string, edge: Edge, tone: Tone): Shape {
  return buildCard({
    id: `letter-${letter}`,
    text: letter,
    tone,
    width: 19,
    height: 18,
    fontSize: 15,
    ...getMidpoint(edge),
  });
}

/** Highlights an edge between its vertices, and tags it. */
function buildLetteredEdge(letter: string, edge: Edge, tone: Tone): Shape[] {
  const { from, to } = edge;
  const inset = HIGHLIGHT_INSET / getDistance(from, to);
  const points = [inset, 1 - inset].map((fraction) => interpolatePoint(from, to, fraction));
  return [
    createPolyline({ id: `edge-${letter}`, points, stroke: TONES[tone].bright, strokeWidth: 7 }),
    buildTag(letter, edge, tone),
  ];
}

/** Letters the edges in order. answerEdge is green, and the others are orange. */
export function buildLetters(edges: readonly Edge[], answerEdge?: Edge): Shape[] {
  return edges.flatMap((edge, index) =>
    buildLetteredEdge(getItem(CHOICE_LETTERS, index), edge, edge === answerEdge ? 'green' : 'orange'),
  );
}

/** The graph without `edge`, which remains as a dashed line, and with the degrees that result. */
export function buildRemoval(graph: Graph, edge: Edge): Shape[] {
  const ends = [edge.from, edge.to];
  const vertices = graph.vertices.map((vertex) =>
    ends.includes(vertex) ? { ...vertex, degree: vertex.degree - 1 } : vertex,
  );
  return [
    createPolyline({
      id: 'removed-edge',
      points: ends,
      stroke: TONES.grey.bright,
      isDashed: true,
      entrance: 'fade',
    }),
    ...buildRingedFigure({ vertices, edges: without(graph.edges, edge) }),
  ];
}
