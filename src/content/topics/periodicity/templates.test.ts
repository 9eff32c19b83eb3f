import { range, sum } from 'es-toolkit';

import { describeSolvers } from '../../../../test/describe-solvers';
import { listChoiceIdsByLabel } from '../../../../test/read-question';
import { templates } from './templates';

function listLabels(question) {
  return question.picture.description.split(': ')[1].slice(0, -1).split(', ');
}

/** Returns the shortest period that occurs at least twice in items, or undefined. */
function findPeriod(items) {
  return range(1, Math.floor(items.length / 2) + 1).find((period) =>
    items.slice(period).every((item, index) => item === items[index]),
  );
}

function extendPattern(visibleItems, count, period = findPeriod(visibleItems)) {
  const items = [...visibleItems];
  while (items.length < count) items.push(items.at(-Number(period)));
  return items;
}

describeSolvers(templates, {
  'hidden-bead': ({ question }) =>
    listChoiceIdsByLabel(question, (candidate) =>
      findPeriod(listLabels(question).map((label) => (label === 'question mark' ? candidate : label))),
    ),

  'bead-at-rank': ({ question, numbers: [rank] }) =>
    listChoiceIdsByLabel(question, (label) => label === extendPattern(listLabels(question), rank).at(-1)),

  'count-hearts': ({ question, numbers: [count] }) => [
    extendPattern(listLabels(question), count).filter((label) => label === 'red heart').length,
  ],

  'sum-of-cycle': ({ question, numbers: [count] }) => [
    sum(extendPattern(listLabels(question), count).map(Number)),
  ],

  'turn-in-ring': ({ question, numbers }) => {
    const names = listLabels(question);
    const speakers = extendPattern(names, numbers.at(-1), names.length);
    return listChoiceIdsByLabel(question, (label) => label === speakers.at(-1));
  },

  'rank-of-heart': ({ question, numbers: [heartRank] }) => {
    const beads = extendPattern(listLabels(question), 100);
    const ranks = range(1, 101).filter((rank) => beads[rank - 1] === 'red heart');
    return [ranks[heartRank - 1]];
  },

  'two-cycles': ({ question, numbers: [rank] }) => {
    const pairs = listLabels(question).map((label) => label.split(' and '));
    const rows = [0, 1].map((rowIndex) => pairs.map((pair) => pair[rowIndex]));
    const expectedLabel = rows.map((row) => extendPattern(row, rank).at(-1)).join(' and ');
    return listChoiceIdsByLabel(question, (label) => label === expectedLabel);
  },

  'last-digit-cycle': ({ numbers: [firstDigit, factor, rank] }) => [
    range(1, rank).reduce((digit) => Number(String(digit * factor).at(-1)), firstDigit),
  ],
});
