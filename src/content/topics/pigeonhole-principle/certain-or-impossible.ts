import { appendNote } from '../../../diagrams/note';
import { getItem } from '../../../domain/lists';
import { markTone, type Step } from '../../../scene';
import { defineTemplate } from '../../define-template';
import { formatCount } from '../../text';
import { buildBagPicture, buildDrawScene, type Draw } from './bag-scene';
import { BALL_COLORS, createBag, formatBalls, type BallGroup } from './balls';
import { buildLuckRows } from './luck-rows';

const OUTCOMES = [
  {
    id: 'certain',
    label: 'Certain: it must happen',
    reason: 'It happens even with the worst luck, so it is certain.',
  },
  {
    id: 'possible',
    label: 'Possible, but not certain',
    reason: 'It happens with good luck, but not with bad luck. So it is possible.',
  },
  {
    id: 'impossible',
    label: 'Impossible: it cannot happen',
    reason: 'It does not happen even with the best luck, so it is impossible.',
  },
] as const;

function formatReds(count: number): string {
  return markTone('red', formatCount(count, 'red ball'));
}

function buildWorstLuckStep(model: { draw: Draw; worstPicks: BallGroup[]; minRedCount: number }): Step {
  return {
    text: `With the worst luck, all the blue balls come first. Cat gets ${formatReds(model.minRedCount)}.`,
    frames: [buildDrawScene(model.draw, [])],
    shapes: appendNote(buildDrawScene(model.draw, model.worstPicks), {
      text: `Worst luck: ${model.minRedCount} red`,
    }),
  };
}

export const certainOrImpossible = defineTemplate({
  id: 'pigeonhole-principle/certain-or-impossible',
  title: 'Must, might or never',
  kind: 'choice',
  params: {
    redCount: { min: 2, max: 7 },
    blueCount: { min: 2, max: 7 },
    pickCount: { min: 3, max: 10 },
    outcomeIndex: { min: 0, max: 2 },
  },
  variableWords: BALL_COLORS,
  deriveModel: ({ redCount, blueCount, pickCount, outcomeIndex }) => {
    const draw: Draw = { picker: 'Cat', bag: createBag([redCount, blueCount]) };
    const outcome = getItem(OUTCOMES, outcomeIndex);
    const minRedCount = pickCount - blueCount;
    const goalCount = { certain: minRedCount, possible: minRedCount + 1, impossible: redCount + 1 }[
      outcome.id
    ];
    const worstPicks = createBag([minRedCount, blueCount]).reverse();
    const bestPicks = createBag([redCount, pickCount - redCount]);
    return { draw, outcome, minRedCount, goalCount, worstPicks, bestPicks };
  },
  satisfiesConstraint: ({ redCount, blueCount, pickCount }) =>
    pickCount > Math.max(redCount, blueCount) && pickCount < redCount + blueCount,
  computeAnswer: ({ outcome }) => outcome.id,
  buildQuestion: ({ draw, pickCount, goalCount }) => ({
    text: `A bag has ${formatBalls(draw.bag)}. Cat takes ${markTone('purple', pickCount)} without looking. She hopes to get at least ${formatReds(goalCount)}. Which is it: certain, possible or impossible?`,
    picture: buildBagPicture(draw),
  }),
  buildChoices: () => OUTCOMES.map(({ id, label }) => ({ id, label })),
  buildHint: (model) => [
    buildWorstLuckStep(model),
    {
      text: 'What could Cat get with the best luck? Compare both with what she hopes for.',
      shapes: appendNote(buildDrawScene(model.draw, []), { text: 'Best luck: ? red' }),
    },
  ],
  buildExplanation: (model) => {
    const { draw, outcome, redCount, minRedCount, goalCount, worstPicks, bestPicks } = model;
    const rows = buildLuckRows([
      { heading: `Worst luck: ${minRedCount} red`, picks: worstPicks, reachesGoal: minRedCount >= goalCount },
      { heading: `Best luck: ${redCount} red`, picks: bestPicks, reachesGoal: redCount >= goalCount },
    ]);
    return [
      buildWorstLuckStep(model),
      {
        text: `With the best luck, all the red balls come first. Cat gets ${formatReds(redCount)}.`,
        frames: [buildDrawScene(draw, [])],
        shapes: appendNote(buildDrawScene(draw, bestPicks), { text: `Best luck: ${redCount} red` }),
      },
      {
        text: `Cat hopes for ${goalCount} or more. ${outcome.reason}`,
        shapes: appendNote(rows, { text: `At least ${goalCount}: ${outcome.id}`, tone: 'green' }),
      },
    ];
  },
  listMistakes: ({ outcome }) => OUTCOMES.map(({ id }) => ({ answer: id, feedback: outcome.reason })),
});
