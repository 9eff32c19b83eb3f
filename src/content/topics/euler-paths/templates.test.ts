import { memoize, partition, uniq, xor } from 'es-toolkit';

import { describeSolvers } from '../../../../test/describe-solvers';
import { listMatchingChoiceIds } from '../../../../test/drawn-parts';
import { filterByIdPrefix } from '../../../diagrams/shape-ids';
import { doBoundsOverlap, formatPoint, getBounds, getShape } from '../../../scene';
import { templates } from './templates';

// An edge is a pair of vertices. A vertex of a figure is its position as "x y".
function readEdges(shapes) {
  const figure = shapes.find(({ id }) => id === 'figure');
  return figure.drawing.children[0].drawing.data
    .split('M')
    .slice(1)
    .map((line) => line.split('L'));
}

function listLetters(shapes, predicate) {
  return shapes
    .filter((shape) => shape.id.startsWith('letter-') && predicate(shape))
    .map(({ id }) => id.at(-1));
}

/** Searches every trail from `start`, and lists the last vertex of those that use all edges. */
function listTrailEnds(edges, start) {
  const ends = new Set();
  const visitedStates = new Set();
  function extendTrail(vertex, usedMask) {
    if (visitedStates.has(usedMask)) return;
    visitedStates.add(usedMask);
    if (usedMask === 2 ** edges.length - 1) ends.add(vertex);
    edges.forEach((edge, index) => {
      if (usedMask & (1 << index) || !edge.includes(vertex)) return;
      extendTrail(edge[0] === vertex ? edge[1] : edge[0], usedMask | (1 << index));
    });
  }
  extendTrail(start, 0);
  return [...ends];
}

const isTraceable = memoize(
  (edges) => uniq(edges.flat()).some((start) => listTrailEnds(edges, start).length > 0),
  { getCacheKey: String },
);

/** Joins the two edges of each vertex of degree 2 into one edge, which shrinks the search. */
function smoothEdges(edges) {
  return uniq(edges.flat()).reduce((currentEdges: string[][], vertex) => {
    const [incidentEdges, otherEdges] = partition(currentEdges, (edge) => edge.some((end) => end === vertex));
    const neighbors = incidentEdges.flat().filter((end) => end !== vertex);
    return incidentEdges.length === 2 && neighbors.length === 2 ? [...otherEdges, neighbors] : currentEdges;
  }, edges);
}

/** Searches every order and direction of the edges for the one with the fewest pen lifts. */
const countFewestStrokes = memoize(
  (edges) => {
    const vertices = uniq(edges.flat());
    const moves = edges.flatMap((edge, index) => {
      const [first, second] = edge.map((vertex) => vertices.indexOf(vertex));
      return [
        { from: first, to: second, bit: 1 << index },
        { from: second, to: first, bit: 1 << index },
      ];
    });
    // For each set of drawn edges: the fewest strokes, and the vertices at which those strokes can end.
    const strokeCounts = new Uint8Array(2 ** edges.length).fill(edges.length, 1);
    const endMasks = new Uint16Array(strokeCounts.length);
    strokeCounts.forEach((strokeCount, usedMask) => {
      moves.forEach(({ from, to, bit }) => {
        if (usedMask & bit) return;
        const nextMask = usedMask | bit;
        const nextCount = strokeCount + (endMasks[usedMask] & (1 << from) ? 0 : 1);
        if (nextCount < strokeCounts[nextMask]) {
          strokeCounts[nextMask] = nextCount;
          endMasks[nextMask] = 0;
        }
        if (nextCount === strokeCounts[nextMask]) endMasks[nextMask] |= 1 << to;
      });
    });
    return strokeCounts[strokeCounts.length - 1];
  },
  { getCacheKey: String },
);

describeSolvers(templates, {
  'lines-at-point': ({ question: { picture } }) => {
    const target = formatPoint(getShape(picture.shapes, 'target'));
    return [readEdges(picture.shapes).filter((edge) => edge.includes(target)).length];
  },

  'odd-point-count': ({ question: { picture } }) => [
    readEdges(picture.shapes).reduce((unpairedEnds, edge) => xor(unpairedEnds, edge), []).length,
  ],

  'one-stroke-picture': ({ question }) =>
    listMatchingChoiceIds(question, (shapes) => isTraceable(readEdges(shapes))),

  'finishing-point': ({ question: { picture } }) => {
    const ends = listTrailEnds(readEdges(picture.shapes), formatPoint(getShape(picture.shapes, 'target')));
    return listLetters(picture.shapes, (letter) => ends.includes(formatPoint(letter)));
  },

  'round-trip-park': ({ question }) =>
    listMatchingChoiceIds(question, (shapes) => {
      const edges = readEdges(shapes);
      const [[start]] = edges;
      return listTrailEnds(edges, start).includes(start);
    }),

  'line-to-remove': ({ question: { picture } }) =>
    listLetters(picture.shapes, (letter) => {
      const remainingEdges = readEdges(picture.shapes).filter((edge) => {
        const [fromX, fromY, toX, toY] = edge.join(' ').split(' ').map(Number);
        return Math.hypot((fromX + toX) / 2 - letter.x, (fromY + toY) / 2 - letter.y) > 1;
      });
      return isTraceable(remainingEdges);
    }),

  'starting-room': ({ question: { picture } }) => {
    const rooms = filterByIdPrefix(picture.shapes, 'room');
    const listTouchedRooms = (shape) =>
      rooms.filter((room) => doBoundsOverlap(getBounds([room]), getBounds([shape])));
    const edges = filterByIdPrefix(picture.shapes, 'door').map(listTouchedRooms);
    const [rocketRoom] = listTouchedRooms(getShape(picture.shapes, 'rocket'));
    return listLetters(picture.shapes, (letter) =>
      listTrailEnds(edges, listTouchedRooms(letter)[0]).includes(rocketRoom),
    );
  },

  'fewest-strokes': ({ question: { picture } }) => [
    countFewestStrokes(smoothEdges(readEdges(picture.shapes))),
  ],
});
