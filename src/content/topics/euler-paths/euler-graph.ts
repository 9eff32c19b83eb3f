import { partition } from 'es-toolkit';

import { getItem } from '../../../domain/lists';
import type { Random } from '../../../domain/random';
import type { Point } from '../../../scene';
import { PICTURE_PATTERNS, type Pattern } from './patterns';

const VERTEX_NAMES = 'ABCDEFGHIJKL';
const PATTERN_CENTER = { x: 6, y: 4 };
const PATTERN_SCALE = { x: 21, y: 18 };

export interface Vertex extends Point {
  name: string;
  degree: number;
}

export interface Edge {
  from: Vertex;
  to: Vertex;
}

/** A connected graph of at most 252 x 144, centred on (0, 0). */
export interface Graph {
  name: string;
  vertices: Vertex[];
  edges: Edge[];
  /** Trails that cover each edge once. Their number is minimal for the entries of Pattern.variants. */
  trails: Vertex[][];
}

interface Variant {
  pattern: Omit<Pattern, 'variants'>;
  /** Space-separated trails that are added to the pattern's outline. */
  addedTrails: string;
}

export function isOdd({ degree }: Pick<Vertex, 'degree'>): boolean {
  return degree % 2 === 1;
}

export function listNeighbors({ edges }: Graph, vertex: Vertex): Vertex[] {
  return edges
    .filter(({ from, to }) => from === vertex || to === vertex)
    .map(({ from, to }) => (from === vertex ? to : from));
}

/** Inserts a closed trail into `trail` at the first vertex that they share. */
function spliceCircuit(trail: string, circuit: string): string {
  const sharedName = getItem(
    Array.from(trail).filter((name) => circuit.includes(name)),
    0,
  );
  const offset = circuit.indexOf(sharedName);
  return trail.replace(sharedName, circuit.slice(offset) + circuit.slice(1, offset + 1));
}

function mergeTrails({ pattern, addedTrails }: Variant): string[] {
  const [circuits, openTrails] = partition(addedTrails.split(' '), (trail) =>
    trail.endsWith(trail.charAt(0)),
  );
  const circuit = circuits.reduce(spliceCircuit, pattern.outline);
  const [firstTrail, ...otherTrails] = openTrails;
  return firstTrail ? [spliceCircuit(firstTrail, circuit), ...otherTrails] : [circuit];
}

/** A component of -1 in axisSigns mirrors the graph along that axis. */
export function createGraph(variant: Variant, axisSigns: Point = { x: 1, y: 1 }): Graph {
  const patternVertices = variant.pattern.coordinates.split(' ').map((coordinate, index): Vertex => {
    const values = coordinate.split(',').map(Number);
    return {
      name: VERTEX_NAMES.charAt(index),
      x: (getItem(values, 0) - PATTERN_CENTER.x) * PATTERN_SCALE.x * axisSigns.x,
      y: (getItem(values, 1) - PATTERN_CENTER.y) * PATTERN_SCALE.y * axisSigns.y,
      degree: 0,
    };
  });
  const trails = mergeTrails(variant).map((trail) =>
    Array.from(trail, (name) => getItem(patternVertices, VERTEX_NAMES.indexOf(name))),
  );
  const edges = trails.flatMap((trail) =>
    trail.slice(1).map((to, index) => ({ from: getItem(trail, index), to })),
  );
  for (const { from, to } of edges) {
    from.degree += 1;
    to.degree += 1;
  }
  const vertices = patternVertices.filter(({ degree }) => degree > 0);
  return { name: variant.pattern.name, vertices, edges, trails };
}

/** Lists the variants whose number of odd vertices is in oddCounts. */
export function listVariants(patterns: readonly Pattern[], oddCounts: readonly number[]): Variant[] {
  return patterns.flatMap((pattern) =>
    oddCounts
      .flatMap((oddCount) => pattern.variants[oddCount] ?? [])
      .map((addedTrails) => ({ pattern, addedTrails })),
  );
}

export function drawSign(random: Random): number {
  return random.drawInteger(0, 1) === 0 ? 1 : -1;
}

/** Returns a random picture, possibly mirrored, whose number of odd vertices is in oddCounts. */
export function generatePicture(
  random: Random,
  oddCounts: readonly number[],
  patterns: readonly Pattern[] = PICTURE_PATTERNS,
): Graph {
  const variants = listVariants(patterns, oddCounts);
  return createGraph(getItem(variants, random.drawInteger(0, variants.length - 1)), {
    x: drawSign(random),
    y: 1,
  });
}
