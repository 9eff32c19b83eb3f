import { getDigits } from '../../../domain/lists';
import { countBalls, createBag } from './balls';
import { defineWorstCaseTemplate } from './define-worst-case-template';
import { listWorstCaseMistakes, type WorstCase } from './worst-case';

/** Each base-3 digit of countPattern selects a count from 2 to 4. */
function decodeCounts(countPattern: number, colorCount: number): number[] {
  return getDigits(countPattern, 3, colorCount).map((digit) => 2 + digit);
}

export const matchingPair = defineWorstCaseTemplate({
  id: 'pigeonhole-principle/matching-pair',
  title: 'Two that match',
  params: { colorCount: { min: 2, max: 6 }, countPattern: { min: 0, max: 728 } },
  deriveModel: ({ colorCount, countPattern }) => {
    const bag = createBag(decodeCounts(countPattern, colorCount));
    const worstCase: WorstCase = {
      picker: 'Pig',
      bag,
      bagText: `A bag has these ${countBalls(bag)} balls.`,
      goal: '2 balls of the same colour',
      failingPicks: bag.map(({ color }) => ({ color, count: 1 })),
      finalPick: { color: 'blue', count: 1 },
      hintText: 'How many balls could come out with no two the same colour?',
      failingPicksText: 'Pig could get one of each colour first.',
      failureText: 'no two of them match',
      finalText: 'The next ball must match one of them, whatever its colour.',
    };
    return { worstCase };
  },
  listMistakes: ({ worstCase }) => listWorstCaseMistakes(worstCase, 2),
});
