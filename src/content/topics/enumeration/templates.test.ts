import { range, uniq, uniqBy } from 'es-toolkit';

import { describeSolvers } from '../../../../test/describe-solvers';
import { listOrderedSplits } from '../../../../test/exhaustive-search';
import { splitDigits } from '../../digits';
import { templates } from './templates';

function countUnordered(splits) {
  return uniqBy(splits, (sizes) => [...sizes].sort().join()).length;
}

function listCardNumbers(question, digitCount) {
  const cards = question.picture.description.match(/\d/g);
  return range(10 ** (digitCount - 1), 10 ** digitCount).filter(
    (value) => cards.filter((card) => String(value).includes(card)).length === digitCount,
  );
}

describeSolvers(templates, {
  'two-piles': ({ numbers: [total, minSize] }) => [countUnordered(listOrderedSplits(total, 2, minSize))],

  'numbers-with-zero': ({ question, numbers: [digitCount] }) => [
    listCardNumbers(question, digitCount).length,
  ],

  'odd-or-even-numbers': ({ question, text }) => [
    listCardNumbers(question, 2).filter((value) => value % 2 === (text.includes('odd') ? 1 : 0)).length,
  ],

  'numbers-from-digit-rule': ({ text, numbers: [, amount] }) => {
    const matches = range(10, 100).filter((value) => {
      const [tensDigit, onesDigit] = splitDigits(value);
      if (text.includes('add up')) return tensDigit + onesDigit === amount;
      return tensDigit === (text.includes('more') ? onesDigit + amount : onesDigit - amount);
    });
    return [matches.length];
  },

  'equal-rows': ({ numbers: [treeCount, minRowCount, minRowSize] }) => [
    range(minRowCount, treeCount + 1).filter((rowCount) =>
      range(minRowSize, treeCount + 1).some((rowSize) => rowCount * rowSize === treeCount),
    ).length,
  ],

  'different-piles': ({ numbers: [total, pileCount, minSize] }) => [
    countUnordered(
      listOrderedSplits(total, pileCount, minSize).filter((sizes) => uniq(sizes).length === pileCount),
    ),
  ],

  'shares-among-three': ({ numbers: [total, minShare] }) => [listOrderedSplits(total, 3, minShare).length],

  'digit-occurrences': ({ numbers }) => {
    const [lastNumber, digit] = numbers.slice(-2);
    return [[...range(1, lastNumber + 1).join('')].filter((character) => character === String(digit)).length];
  },
});
