import { getItem } from '../../../domain/lists';
import { markTone } from '../../../scene';
import { MAX_PICK_COUNT } from './bag-scene';
import { BALL_COLORS, countBalls, createBag, formatBalls, THREE_COLOR_PARAMS } from './balls';
import { defineWorstCaseTemplate } from './define-worst-case-template';
import { countRequiredPicks, listWorstCaseMistakes, type WorstCase } from './worst-case';

export const severalOfAColor = defineWorstCaseTemplate({
  id: 'pigeonhole-principle/several-of-a-color',
  title: 'Sure of a few',
  params: { ...THREE_COLOR_PARAMS, targetIndex: { min: 0, max: 2 }, goalCount: { min: 2, max: 5 } },
  variableWords: BALL_COLORS,
  deriveModel: ({ redCount, blueCount, yellowCount, targetIndex, goalCount }) => {
    const bag = createBag([redCount, blueCount, yellowCount]);
    const { color, count: targetCount } = getItem(bag, targetIndex);
    const otherGroups = bag.filter((group) => group.color !== color);
    const worstCase: WorstCase = {
      picker: 'Tiger',
      bag,
      goal: `${markTone(color, `${goalCount} ${color}`)} balls`,
      failingPicks: otherGroups,
      finalPick: { color, count: goalCount },
      hintText: `How many balls could come out before the first ${color} one? How many more does Tiger need then?`,
      failingPicksText: `All ${formatBalls(otherGroups)} could come out first.`,
      failureText: `none of them is ${color}`,
      finalText: `Only ${color} balls are left, and Tiger still needs ${goalCount} of them.`,
    };
    return { worstCase, targetCount };
  },
  satisfiesConstraint: ({ worstCase, goalCount, targetCount }) =>
    goalCount < targetCount && countRequiredPicks(worstCase) <= MAX_PICK_COUNT,
  listMistakes: ({ worstCase, goalCount }) => [
    ...listWorstCaseMistakes(worstCase, goalCount),
    {
      answer: countBalls(worstCase.failingPicks) + 1,
      feedback: `That makes you sure of only one. Tiger needs ${goalCount}.`,
    },
  ],
});
