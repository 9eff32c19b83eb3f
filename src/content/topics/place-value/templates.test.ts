import { combinations, range, sum } from 'es-toolkit';

import { describeSolvers } from '../../../../test/describe-solvers';
import { filterByIdPrefix } from '../../../diagrams/shape-ids';
import { listPermutations } from '../../../domain/lists';
import { joinDigits, splitDigits } from '../../digits';
import { templates } from './templates';

/** Returns the number in the id of each picture shape whose id starts with prefix, from left to right. */
function readValues(question, prefix) {
  return filterByIdPrefix(question.picture.shapes, `${prefix}-`)
    .sort((first, second) => first.x - second.x)
    .map((shape) => Number(shape.id.split('-')[1]));
}

function sumBlocks({ question }) {
  return [sum(readValues(question, 'block'))];
}

function selectExtreme(text, values) {
  return [text.includes('biggest') ? Math.max(...values) : Math.min(...values)];
}

describeSolvers(templates, {
  'number-from-blocks': sumBlocks,

  'regroup-tens': sumBlocks,

  'number-by-rank': ({ question, numbers: [rank] }) => {
    const values = readValues(question, 'balloon');
    return values.filter((value) => values.filter((other) => other > value).length === rank - 1);
  },

  'number-from-cards': ({ question, text }) => {
    const values = listPermutations(readValues(question, 'card')).map((digits) =>
      joinDigits(digits.slice(0, 3)),
    );
    return selectExtreme(
      text,
      values.filter((value) => value >= 100),
    );
  },

  'number-from-clues': ({ text, numbers: [digitSum, difference] }) =>
    range(10, 100).filter((value) => {
      const [tens, ones] = splitDigits(value);
      const actualDifference = text.includes('The tens digit') ? tens - ones : ones - tens;
      return tens + ones === digitSum && actualDifference === difference;
    }),

  'change-after-swap': ({ numbers: [value] }) => [joinDigits(splitDigits(value).reverse()) - value],

  'cross-out-digits': ({ question, text }) =>
    selectExtreme(text, combinations(readValues(question, 'card'), 3).map(joinDigits)),

  'sum-from-cards': ({ question, text }) => {
    const orders = listPermutations(readValues(question, 'card'));
    return selectExtreme(
      text,
      orders.map((digits) => joinDigits(digits.slice(0, 2)) + joinDigits(digits.slice(2))),
    );
  },
});
