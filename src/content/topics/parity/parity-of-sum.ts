import { range } from 'es-toolkit';

import { getCyclicItem, getItem, getPermutation } from '../../../domain/lists';
import { markGreen, type Step } from '../../../scene';
import { defineTemplate } from '../../define-template';
import { buildNumberPairs } from './number-pairs';
import { formatParity, isOdd } from './parity';
import { buildSumTable } from './sum-table';

const EVEN_OFFSETS = [
  [0, 22, 14],
  [26, 4, 38],
  [12, 30, 6],
  [34, 18, 2],
];
/** Indexed by the number of odd addends in the chosen sum. */
const FEEDBACK = [
  'Even numbers always add up to an even number.',
  'That sum has one odd number, so one dot is left over.',
  'Odd plus odd is even, because the two leftovers make a pair.',
  'Two odd numbers pair up, but the third still has one left over.',
];

function formatSum(addends: readonly number[]): string {
  return addends.join(' + ');
}

function buildMarkingSteps(sums: readonly number[][]): Step[] {
  return [
    { text: 'You do not need to add. Just look for the odd numbers.', shapes: buildSumTable(sums, 'plain') },
    {
      text: 'Each odd number has one dot left over. Even numbers have none.',
      shapes: buildSumTable(sums, 'marked'),
    },
  ];
}

export const parityOfSum = defineTemplate({
  id: 'parity/parity-of-sum',
  title: 'Odd or even sum',
  kind: 'choice',
  params: {
    halfBase: { min: 5, max: 25 },
    answerOddCount: { min: 1, max: 3 },
    answerIndex: { min: 0, max: 3 },
    orderIndex: { min: 0, max: 5 },
  },
  deriveModel: ({ halfBase, answerOddCount, answerIndex, orderIndex }) => {
    const distractorOddCounts = isOdd(answerOddCount) ? [2, 0, 2] : [1, 3];
    const sums = EVEN_OFFSETS.map((offsets, sumIndex) => {
      const oddCount =
        sumIndex === answerIndex ? answerOddCount : getCyclicItem(distractorOddCounts, sumIndex);
      const oddIndexes = getPermutation(range(3), orderIndex + sumIndex).slice(0, oddCount);
      return offsets.map((offset, index) => 2 * halfBase + offset + (oddIndexes.includes(index) ? 1 : 0));
    });
    return { sums, answer: formatSum(getItem(sums, answerIndex)) };
  },
  computeAnswer: ({ answer }) => answer,
  buildChoices: ({ sums }) => sums.map(formatSum).map((label) => ({ id: label, label })),
  buildQuestion: ({ answerOddCount }) => ({
    text: `Which sum has an ${formatParity(answerOddCount)} answer? Try to tell without adding.`,
    picture: {
      shapes: buildNumberPairs([6, 7], 36),
      description: 'Six dots make pairs. Seven dots leave one over.',
    },
  }),
  buildHint: ({ sums, answerIndex }) => [
    ...buildMarkingSteps(sums),
    {
      text: 'Take one sum at a time, and pair up its dots. What is left over?',
      shapes: buildSumTable(sums, 'marked', answerIndex === 0 ? 1 : 0),
    },
  ],
  buildExplanation: ({ sums, answer, answerIndex, answerOddCount }) => [
    ...buildMarkingSteps(sums),
    {
      text: 'Pair up the dots. A sum is odd only if one dot stays alone.',
      shapes: buildSumTable(sums, 'paired'),
    },
    {
      text: `So the ${formatParity(answerOddCount)} sum is ${markGreen(answer)}.`,
      shapes: buildSumTable(sums, 'paired', answerIndex),
    },
  ],
  listMistakes: ({ sums }) =>
    sums.map((addends) => ({
      answer: formatSum(addends),
      feedback: getItem(FEEDBACK, addends.filter(isOdd).length),
    })),
});
