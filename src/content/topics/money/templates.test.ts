import { range, sum } from 'es-toolkit';

import { describeSolvers } from '../../../../test/describe-solvers';
import { readText } from '../../../../test/read-question';
import { templates } from './templates';

function readCoinValues({ picture }) {
  return picture.shapes
    .flatMap(({ drawing }) => drawing.children ?? [])
    .filter(({ id }) => id === 'value')
    .map((label) => parseInt(readText(label), 10));
}

describeSolvers(templates, {
  'purse-value': ({ question }) => [sum(readCoinValues(question))],

  'change-from-items': ({ numbers: [pencilCount, pencilPrice, balloonPrice, payment] }) =>
    range(payment).filter(
      (change) => sum([change, balloonPrice, ...Array(pencilCount).fill(pencilPrice)]) === payment,
    ),

  'fewest-coins': ({ question, numbers: [price] }) => {
    const values = readCoinValues(question);
    const minCounts = [0];
    for (const amount of range(1, price + 1)) {
      minCounts[amount] = 1 + Math.min(...values.map((value) => minCounts[amount - value] ?? Infinity));
    }
    return [minCounts[price]];
  },

  'equal-coin-counts': ({ numbers: [largeValue, smallValue, total] }) =>
    range(30)
      .map((count) => [...Array(count).fill(largeValue), ...Array(count).fill(smallValue)])
      .filter((coins) => sum(coins) === total)
      .map((coins) => coins.length),

  'free-item-offer': ({ numbers: [price, requiredCount, itemCount] }) => {
    const payments = [];
    for (let paidCount = 1; payments.length < itemCount; paidCount += 1) {
      payments.push(price);
      if (paidCount % requiredCount === 0) payments.push(0);
    }
    return payments.length === itemCount ? [sum(payments)] : [];
  },

  'trading-gain': ({ text }) => [
    sum(
      Array.from(text.matchAll(/(buys|sells)\D+(\d+)/g), ([, verb, price]) =>
        verb === 'buys' ? -Number(price) : Number(price),
      ),
    ),
  ],

  'ways-to-pay': ({ question, numbers }) => {
    const price = numbers.at(-1);
    let totals = [0];
    for (const value of readCoinValues(question))
      totals = totals.flatMap((total) => range(total, price + 1, value));
    return [totals.filter((total) => total === price).length];
  },

  'price-from-shortfalls': ({ numbers: [catShortfall, dogShortfall, jointShortfall = 0] }) =>
    range(200).filter((price) => sum([price - catShortfall, price - dogShortfall, jointShortfall]) === price),
});
