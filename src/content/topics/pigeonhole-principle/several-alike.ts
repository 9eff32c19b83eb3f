import { BALL_COLORS, createBag, rankGroups, THREE_COLOR_PARAMS } from './balls';
import { defineWorstCaseTemplate } from './define-worst-case-template';
import { listWorstCaseMistakes, type WorstCase } from './worst-case';

export const severalAlike = defineWorstCaseTemplate({
  id: 'pigeonhole-principle/several-alike',
  title: 'A few of any one colour',
  params: { ...THREE_COLOR_PARAMS, goalCount: { min: 3, max: 6 } },
  variableWords: BALL_COLORS,
  deriveModel: ({ redCount, blueCount, yellowCount, goalCount }) => {
    const bag = createBag([redCount, blueCount, yellowCount]);
    const limit = goalCount - 1;
    const { largest } = rankGroups(bag);
    const shortGroup = bag.find(({ count }) => count < limit);
    const shortageText = shortGroup
      ? ` But there are only ${shortGroup.count} ${shortGroup.color} balls.`
      : '';
    const worstCase: WorstCase = {
      picker: 'Lion',
      bag,
      goal: `${goalCount} balls of the same colour`,
      failingPicks: bag.map(({ color, count }) => ({ color, count: Math.min(count, limit) })),
      finalPick: { color: largest.color, count: 1 },
      hintText: `How many of each colour could come out, without any colour reaching ${goalCount}?`,
      failingPicksText: `Lion could get up to ${limit} of each colour first.${shortageText}`,
      failureText: `no colour has ${goalCount} yet`,
      finalText: `The next ball must make ${goalCount} of one colour, whichever ball it is.`,
    };
    return { worstCase };
  },
  satisfiesConstraint: ({ worstCase, goalCount }) =>
    worstCase.bag.filter(({ count }) => count >= goalCount).length >= 2,
  listMistakes: ({ worstCase, goalCount }) => [
    ...listWorstCaseMistakes(worstCase, goalCount),
    { answer: 3 * (goalCount - 1) + 1, feedback: 'Look at the smallest group. That colour runs out early.' },
  ],
});
