import { getItem } from '../../../domain/lists';
import { createGraph } from './euler-graph';

/** A square with a roof. Its two odd vertices are the ends of the ceiling. */
export const house = createGraph({
  pattern: { name: 'house', coordinates: '2,8 2,3.2 6,0 10,3.2 10,8', outline: 'ABCDEA' },
  addedTrails: 'BD',
});
export const roofVertex = getItem(house.vertices, 2);
export const ceiling = [1, 3].map((index) => getItem(house.vertices, index));
/** Starts and ends at roofVertex, and omits the ceiling. */
export const incompleteTrail = [2, 3, 4, 0, 1, 2].map((index) => getItem(house.vertices, index));

/** Two triangles that share a vertex. Every degree is even. */
export const bowTie = createGraph({
  pattern: { name: 'bow tie', coordinates: '1,8 1,0 6,4 11,0 11,8', outline: 'ABCA' },
  addedTrails: 'CEDC',
});

/** A rectangle with its diagonals. Its four corners are odd. */
export const envelope = createGraph({
  pattern: { name: 'envelope', coordinates: '1,8 1,0 11,0 11,8 6,4', outline: 'ABCDA' },
  addedTrails: 'AEC BED',
});
