import { sum } from 'es-toolkit';

import { appendEquation } from '../../../diagrams/equation';
import { appendNote } from '../../../diagrams/note';
import { arrangeArray } from '../../../diagrams/token-row';
import { getItem } from '../../../domain/lists';
import {
  createGroup,
  createLabel,
  createRect,
  markGreen,
  markPink,
  sequenceShapes,
  TONES,
  translateShapes,
} from '../../../scene';
import type { Shape, Step } from '../../../scene';
import { formatParity, getParityTone, isOdd } from './parity';
import type { ScoreParams, ScorePuzzle, TargetVariant } from './target-game';

const PANEL_PITCH = 106;
const PANEL_SIZE = { width: 98, height: 80, radius: 14 };
const CAPTION_Y = -24;

/** One panel per ring, from the outer ring inwards. The first ball is in firstBallRingIndex, the rest in ring 0. */
function buildRingPanels({ ringScores, balls }: ScorePuzzle, firstBallRingIndex: number): Shape[] {
  const panels = ringScores.map((score, ringIndex) => {
    const { tint, bright } = TONES[getParityTone(score)];
    const children = [
      createRect({ id: 'panel', ...PANEL_SIZE, fill: tint, stroke: bright, strokeWidth: 2 }),
      createLabel({ id: 'caption', text: `${score} is ${formatParity(score)}`, y: CAPTION_Y, fontSize: 18 }),
    ];
    return createGroup({ id: `ring-${ringIndex}`, x: (ringIndex - 1) * PANEL_PITCH, children });
  });
  const landedBalls = panels.flatMap(({ x }, ringIndex) => {
    const ringBalls = balls.filter((_, index) => ringIndex === (index === 0 ? firstBallRingIndex : 0));
    return translateShapes(arrangeArray(ringBalls, { columnCount: 3, pitch: 25 }), { x });
  });
  return [...panels, ...sequenceShapes(landedBalls, { entrance: 'drop', arcHeight: 12 })];
}

function buildOpeningSteps(puzzle: ScorePuzzle): Step[] {
  const centerScore = getItem(puzzle.ringScores, 2);
  return [
    {
      text: 'Two rings are even. Balls on those rings always make an even total.',
      frames: [buildRingPanels(puzzle, 0)],
      shapes: appendNote(buildRingPanels(puzzle, 1), { text: 'The total is even', tone: 'blue' }),
    },
    {
      text: `So an odd total needs a ball on the ${markPink(centerScore)}.`,
      shapes: appendNote(buildRingPanels(puzzle, 2), { text: 'The total is odd', tone: 'pink' }),
    },
  ];
}

function buildHint(puzzle: ScorePuzzle): Step[] {
  return [
    ...buildOpeningSteps(puzzle),
    {
      text: 'The other balls score as little as they can. What is the smallest odd total?',
      shapes: appendNote(buildRingPanels(puzzle, 2), { text: 'Smallest odd total?' }),
    },
  ];
}

function buildExplanation(puzzle: ScorePuzzle): Step[] {
  const { ringScores, balls, impossibleTotal } = puzzle;
  const scores = balls.map((_, index) => getItem(ringScores, index === 0 ? 2 : 0));
  const minOddTotal = sum(scores);
  const shapes = appendEquation(buildRingPanels(puzzle, 2), {
    expression: scores.join(' + '),
    result: minOddTotal,
    tone: 'pink',
  });
  return [
    ...buildOpeningSteps(puzzle),
    {
      text: `The other balls score as little as they can. So the smallest odd total is ${markPink(minOddTotal)}.`,
      shapes,
    },
    {
      text: `But ${markGreen(impossibleTotal)} is odd and smaller than ${markPink(minOddTotal)}. That score is impossible!`,
      shapes: appendNote(shapes, {
        text: `${impossibleTotal} is impossible`,
        tone: 'green',
        syncWord: 'That',
      }),
    },
  ];
}

/** The centre's score minus outerScore. It puts the minimum odd total 2 above the impossible total. */
function getCenterBonus({ impossibleOffset }: ScoreParams): number {
  return 2 * impossibleOffset + 3;
}

/** Two even totals and an odd one, so that the impossible total is not the only choice of its parity. */
function listPossibleTotals(params: ScoreParams): number[] {
  const { outerScore, ballCount, possibleOffset } = params;
  const minTotal = outerScore * ballCount;
  // Each ball that moves from the outer ring to the middle ring adds 2.
  const middleBallCount = possibleOffset % ballCount;
  const evenTotal = minTotal + 2 * middleBallCount;
  return [evenTotal, evenTotal + 2, evenTotal + getCenterBonus(params)];
}

/** Only the centre is odd, so the odd totals start above the even ones. */
export const oneOddRing: TargetVariant = {
  listRingScores: (params) => [0, 2, getCenterBonus(params)].map((bonus) => params.outerScore + bonus),
  listPossibleTotals,
  buildHint,
  buildExplanation,
  describePossibleTotal: (_, total) =>
    isOdd(total)
      ? 'One ball hits the odd ring, and the others hit even rings.'
      : 'He needs only the even rings.',
};
