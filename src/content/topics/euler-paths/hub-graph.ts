import { getItem } from '../../../domain/lists';
import { shuffleItems, type Random } from '../../../domain/random';
import { createGraph, drawSign, type Graph, type Vertex } from './euler-graph';
import { PICTURE_PATTERNS } from './patterns';

/** Returns a random outline whose inner vertex is joined to `degree` random vertices of that outline. */
export function generateHubGraph(random: Random, degree: number): { graph: Graph; vertex: Vertex } {
  const patterns = PICTURE_PATTERNS.filter(({ spokes = [] }) => spokes.length >= degree);
  const pattern = getItem(shuffleItems(patterns, random), 0);
  const spokes = shuffleItems(pattern.spokes ?? [], random).slice(0, degree);
  const graph = createGraph({ pattern, addedTrails: spokes.join(' ') }, { x: drawSign(random), y: 1 });
  return { graph, vertex: getItem(graph.vertices, -1) };
}
