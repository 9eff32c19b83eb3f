import { BALL_COLORS, createBag, formatBalls, rankGroups, THREE_COLOR_PARAMS } from './balls';
import { defineWorstCaseTemplate } from './define-worst-case-template';
import { listWorstCaseMistakes, type WorstCase } from './worst-case';

export const twoDifferentColors = defineWorstCaseTemplate({
  id: 'pigeonhole-principle/two-different-colors',
  title: 'Two that differ',
  params: THREE_COLOR_PARAMS,
  variableWords: BALL_COLORS,
  deriveModel: ({ redCount, blueCount, yellowCount }) => {
    const bag = createBag([redCount, blueCount, yellowCount]);
    const { middle, largest } = rankGroups(bag);
    const worstCase: WorstCase = {
      picker: 'Koala',
      bag,
      goal: '2 different colours',
      failingPicks: [largest],
      finalPick: { color: middle.color, count: 1 },
      hintText: 'How many balls could come out that are all the same colour?',
      failingPicksText: `The biggest group could come out first: all ${formatBalls([largest])}.`,
      failureText: 'they are all the same colour',
      finalText: `No ${largest.color} balls are left, so the next one must be a new colour.`,
    };
    return { worstCase, middle, largest };
  },
  satisfiesConstraint: ({ middle, largest }) => middle.count < largest.count,
  listMistakes: ({ worstCase }) => [
    ...listWorstCaseMistakes(worstCase, 2),
    ...worstCase.bag.map(({ count }) => ({
      answer: count + 1,
      feedback: 'That many balls could all come from the biggest group.',
    })),
  ],
});
