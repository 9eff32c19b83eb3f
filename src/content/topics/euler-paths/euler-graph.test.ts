import { combinations, uniq } from 'es-toolkit';

import { createGraph, isOdd, listVariants } from './euler-graph';
import { PARK_PATTERN, PICTURE_PATTERNS } from './patterns';

const ODD_COUNTS = [0, 2, 4, 6, 8, 10];

function listMatchingVariants(oddCounts, predicate) {
  return listVariants([...PICTURE_PATTERNS, PARK_PATTERN], oddCounts)
    .filter((variant) => predicate(createGraph(variant)))
    .map(({ pattern, addedTrails }) => `${pattern.name} ${addedTrails}`);
}

function separatesEnds(line, edge) {
  const { from, to } = line;
  const getSide = ({ x, y }) => (to.x - from.x) * (y - from.y) - (to.y - from.y) * (x - from.x);
  return getSide(edge.from) * getSide(edge.to) < 0;
}

function hasCrossing({ edges }) {
  return combinations(edges, 2).some(
    ([first, second]) => separatesEnds(first, second) && separatesEnds(second, first),
  );
}

describe('createGraph', () => {
  it.each(ODD_COUNTS)('gives %i odd vertices to each variant listed under that count', (oddCount) => {
    expect(
      listMatchingVariants([oddCount], ({ vertices }) => vertices.filter(isOdd).length !== oddCount),
    ).toEqual([]);
  });

  it.each(ODD_COUNTS)('covers a graph of %i odd vertices with the fewest trails', (oddCount) => {
    expect(
      listMatchingVariants([oddCount], ({ trails }) => trails.length !== Math.max(1, oddCount / 2)),
    ).toEqual([]);
  });

  it('repeats no edge', () => {
    const hasRepeatedEdge = ({ edges }) =>
      uniq(edges.map(({ from, to }) => [from.name, to.name].sort().join())).length < edges.length;

    expect(listMatchingVariants(ODD_COUNTS, hasRepeatedEdge)).toEqual([]);
  });

  it('has no crossing edges', () => {
    expect(listMatchingVariants(ODD_COUNTS, hasCrossing)).toEqual([]);
  });

  it.each(PICTURE_PATTERNS.filter(({ spokes }) => spokes))(
    'has no crossing spokes in the $name',
    ({ spokes = [], ...pattern }) => {
      expect(hasCrossing(createGraph({ pattern, addedTrails: spokes.join(' ') }))).toBe(false);
    },
  );
});
