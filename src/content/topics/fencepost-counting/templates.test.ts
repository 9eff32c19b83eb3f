import { range } from 'es-toolkit';

import { describeSolvers } from '../../../../test/describe-solvers';
import { templates } from './templates';

function listPositions(length, spacing) {
  return range(length + 1).filter((position) => position % spacing === 0);
}

function countItemsBetweenTrees(treeCount, itemsPerGap) {
  const row = Array(treeCount).fill('T').join('i'.repeat(itemsPerGap));
  return row.match(/i/g).length;
}

describeSolvers(templates, {
  'pages-in-range': ({ numbers: [firstPage, lastPage] }) => [
    range(100).filter((page) => page >= firstPage && page <= lastPage).length,
  ],

  'row-length': ({ numbers: [treeCount, spacing] }) => [countItemsBetweenTrees(treeCount, spacing)],

  'trees-at-both-ends': ({ numbers: [spacing, length] }) => [listPositions(length, spacing).length],

  'trees-with-blocked-ends': ({ text, numbers: [length, spacing] }) => {
    const housePositions = text.includes('Each end has a house') ? [0, length] : [0];
    return [listPositions(length, spacing).filter((position) => !housePositions.includes(position)).length];
  },

  'trees-round-pond': ({ numbers: [length, spacing] }) => [
    new Set(range(100).map((index) => (index * spacing) % length)).size,
  ],

  'flowers-between-trees': ({ numbers: [treeCount, flowersPerGap] }) => [
    countItemsBetweenTrees(treeCount, flowersPerGap),
  ],

  'lamps-on-both-sides': ({ numbers: [length, spacing] }) => [
    ['left', 'right'].flatMap(() => listPositions(length, spacing)).length,
  ],

  'posts-with-shared-corners': ({ numbers: [sideCount, postsPerSide] }) => {
    const postIds = range(sideCount).flatMap((sideIndex) =>
      range(postsPerSide)
        .map((postIndex) => `side-${sideIndex}-${postIndex}`)
        .with(0, `corner-${sideIndex}`)
        .with(-1, `corner-${(sideIndex + 1) % sideCount}`),
    );
    return [new Set(postIds).size];
  },
});
