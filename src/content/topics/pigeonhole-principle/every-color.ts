import { BALL_COLORS, createBag, formatBalls, rankGroups, THREE_COLOR_PARAMS } from './balls';
import { defineWorstCaseTemplate } from './define-worst-case-template';
import { listWorstCaseMistakes, type WorstCase } from './worst-case';

export const everyColor = defineWorstCaseTemplate({
  id: 'pigeonhole-principle/every-color',
  title: 'One of every colour',
  params: THREE_COLOR_PARAMS,
  variableWords: BALL_COLORS,
  deriveModel: ({ redCount, blueCount, yellowCount }) => {
    const bag = createBag([redCount, blueCount, yellowCount]);
    const { smallest, middle, largest } = rankGroups(bag);
    const worstCase: WorstCase = {
      picker: 'Bear',
      bag,
      goal: 'all 3 colours',
      failingPicks: [largest, middle],
      finalPick: { color: smallest.color, count: 1 },
      hintText: 'How many balls could come out while one colour is still missing?',
      failingPicksText: `The two biggest groups could come out first: all ${formatBalls([largest, middle])}.`,
      failureText: `none of them is ${smallest.color}`,
      finalText: `Only ${smallest.color} balls are left, so the next one must be ${smallest.color}.`,
    };
    return { worstCase, smallest, middle, largest };
  },
  satisfiesConstraint: ({ smallest, middle }) => smallest.count < middle.count,
  listMistakes: ({ worstCase, smallest, middle, largest }) => [
    ...listWorstCaseMistakes(worstCase, 3),
    ...[middle, largest].map(({ count }) => ({
      answer: smallest.count + count + 1,
      feedback: 'Your luck could be worse. The two biggest groups could come out first.',
    })),
  ],
});
