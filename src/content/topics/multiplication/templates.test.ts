import { range, sum } from 'es-toolkit';

import { describeSolvers } from '../../../../test/describe-solvers';
import { listDrawnParts } from '../../../../test/drawn-parts';
import { parseNumbers } from '../../../../test/read-question';
import { getBounds, getShape } from '../../../scene';
import { templates } from './templates';

function listItems(groupCount, groupSize) {
  return range(groupCount).flatMap(() => range(groupSize));
}

function listLineLengths(rank, oppositeRank) {
  return range(1, 20).filter((length) => range(1, length + 1).at(-oppositeRank) === rank);
}

describeSolvers(templates, {
  'repeated-sum': ({ numbers }) =>
    range(50).filter(
      (groupCount) => listItems(groupCount, numbers.at(-1)).length === sum(numbers.slice(0, -1)),
    ),

  'times-as-many': ({ numbers: [mouseCount, multiplier] }) => [
    [...range(mouseCount), ...listItems(multiplier, mouseCount)].length,
  ],

  'mixed-legs': ({ question }) => {
    const legCounts = { duck: 2, ewe: 4, lady: 6 };
    return [sum(question.picture.shapes.map(({ id }) => legCounts[id.split('-')[0]]))];
  },

  'left-from-packs': ({ numbers: [jarCount, jarSize, eatenCount] }) => [
    listItems(jarCount, jarSize).slice(eatenCount).length,
  ],

  'covered-corner': ({ question: { picture } }) => {
    const { left, top, right, bottom } = getBounds([getShape(picture.shapes, 'blanket')]);
    const berries = listDrawnParts(picture.shapes, /^counter/);
    return [berries.filter(({ x, y }) => x > left && x < right && y > top && y < bottom).length];
  },

  'join-groups': ({ text, numbers: [firstCount, firstSize, secondCount, secondSize] }) => {
    const first = listItems(firstCount, firstSize);
    const second = listItems(secondCount, secondSize);
    return [(text.includes('+') ? [...first, ...second] : first.slice(second.length)).length];
  },

  'evenly-spaced-sum': ({ question }) => [sum(parseNumbers(question.picture.description))],

  'seats-from-ranks': ({ numbers: [frontRank, backRank, leftRank, rightRank] }) =>
    listLineLengths(frontRank, backRank).flatMap((rowCount) =>
      listLineLengths(leftRank, rightRank).map((columnCount) => listItems(rowCount, columnCount).length),
    ),
});
