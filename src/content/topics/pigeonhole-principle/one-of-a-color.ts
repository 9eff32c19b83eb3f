import { getItem } from '../../../domain/lists';
import { markTone } from '../../../scene';
import { BALL_COLORS, createBag, formatBalls, THREE_COLOR_PARAMS } from './balls';
import { defineWorstCaseTemplate } from './define-worst-case-template';
import { listWorstCaseMistakes, type WorstCase } from './worst-case';

export const oneOfAColor = defineWorstCaseTemplate({
  id: 'pigeonhole-principle/one-of-a-color',
  title: 'Sure of one',
  params: { ...THREE_COLOR_PARAMS, targetIndex: { min: 0, max: 2 } },
  variableWords: BALL_COLORS,
  deriveModel: ({ redCount, blueCount, yellowCount, targetIndex }) => {
    const bag = createBag([redCount, blueCount, yellowCount]);
    const { color, count: targetCount } = getItem(bag, targetIndex);
    const otherGroups = bag.filter((group) => group.color !== color);
    const worstCase: WorstCase = {
      picker: 'Dog',
      bag,
      goal: `a ${markTone(color, color)} ball`,
      failingPicks: otherGroups,
      finalPick: { color, count: 1 },
      hintText: `How many balls could come out before the first ${color} one?`,
      failingPicksText: `All ${formatBalls(otherGroups)} could come out first.`,
      failureText: `none of them is ${color}`,
      finalText: `Only ${color} balls are left, so the next one must be ${color}.`,
    };
    return { worstCase, targetCount };
  },
  listMistakes: ({ worstCase, targetCount }) => [
    ...listWorstCaseMistakes(worstCase, 1),
    {
      answer: targetCount + 1,
      feedback: 'The unlucky picks are the balls of the other colours. Count those.',
    },
  ],
});
