import { appendNote } from '../../../diagrams/note';
import { getItem } from '../../../domain/lists';
import { markPurple } from '../../../scene';
import { defineTemplate } from '../../define-template';
import { buildBagPicture, type Draw } from './bag-scene';
import { BALL_COLORS, createBag, formatBalls } from './balls';
import { buildCaseRows } from './case-rows';
import { buildCaseHintStep, buildCaseStep, pickInOrder } from './extreme-cases';
import { GOALS } from './goals';

const OUTCOMES = {
  certain: {
    label: 'Certain: it must happen',
    reason: 'It happens even with the worst luck, so it is certain.',
  },
  possible: {
    label: 'Possible, but not certain',
    reason: 'It happens only with good luck, so it is possible, but not certain.',
  },
  impossible: {
    label: 'Impossible: it cannot happen',
    reason: 'It does not happen even with the best luck, so it is impossible.',
  },
};

export const certainOrImpossible = defineTemplate({
  id: 'pigeonhole-principle/certain-or-impossible',
  title: 'Must, might or never',
  kind: 'choice',
  params: {
    redCount: { min: 3, max: 7 },
    blueCount: { min: 3, max: 7 },
    favorableIndex: { min: 0, max: 1 },
    goalIndex: { min: 0, max: 5 },
    picksAboveThreshold: { min: 0, max: 2 },
  },
  variableWords: BALL_COLORS,
  deriveModel: ({ redCount, blueCount, favorableIndex, goalIndex, picksAboveThreshold }) => {
    const bag = createBag([redCount, blueCount]);
    const favorable = getItem(bag, favorableIndex);
    const unfavorable = getItem(bag, 1 - favorableIndex);
    const colors = { favorable, unfavorable };
    const goal = getItem(GOALS, goalIndex);
    const pickCount = goal.getThreshold(colors) + picksAboveThreshold;
    const outcome: keyof typeof OUTCOMES =
      picksAboveThreshold === 0 ? 'possible' : goal.outcomeAboveThreshold;
    const draw: Draw = { picker: 'Cat', bag, pickCount };
    const worstPicks = pickInOrder(pickCount, unfavorable, favorable);
    const bestPicks = pickInOrder(pickCount, favorable, unfavorable);
    const cases = [
      { heading: 'Worst luck', picks: worstPicks, reachesGoal: outcome === 'certain' },
      { heading: 'Best luck', picks: bestPicks, reachesGoal: outcome !== 'impossible' },
    ] as const;
    return { draw, colors, goal, outcome, cases };
  },
  satisfiesConstraint: ({ redCount, blueCount, draw, goal, colors }) =>
    draw.pickCount < redCount + blueCount && (goal.acceptsColors?.(colors) ?? true),
  computeAnswer: ({ outcome }) => outcome,
  buildQuestion: ({ draw, goal, colors }) => ({
    text: `A bag has ${formatBalls(draw.bag)}. Cat takes ${markPurple(draw.pickCount)} without looking. She hopes to get ${goal.formatText(colors)}. Which is that: certain, possible or impossible?`,
    picture: buildBagPicture(draw),
  }),
  buildChoices: () => Object.entries(OUTCOMES).map(([id, { label }]) => ({ id, label })),
  buildHint: ({ draw, cases }) => cases.map((extremeCase) => buildCaseHintStep(draw, extremeCase)),
  buildExplanation: ({ draw, cases, goal, colors, outcome }) => [
    ...cases.map((extremeCase) => buildCaseStep(draw, extremeCase)),
    {
      text: `Cat hopes for ${goal.formatText(colors)}. ${OUTCOMES[outcome].reason}`,
      shapes: appendNote(buildCaseRows(cases), {
        text: `Getting ${goal.formatText(colors)}\nis ${outcome}`,
        tone: 'green',
      }),
    },
  ],
  listMistakes: ({ outcome }) =>
    Object.keys(OUTCOMES).map((answer) => ({ answer, feedback: OUTCOMES[outcome].reason })),
});
