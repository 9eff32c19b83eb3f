import { range } from 'es-toolkit';

import type { CharacterName } from '../../../diagrams/character';
import { sortChoices } from '../../../diagrams/choice-review';
import { appendEquation } from '../../../diagrams/equation';
import { buildHighlight } from '../../../diagrams/marks';
import { appendNote } from '../../../diagrams/note';
import { getCyclicItem } from '../../../domain/lists';
import { getShape, markBlue, markGreen, markPink, type Step } from '../../../scene';
import { defineTemplate } from '../../define-template';
import { formatBlockRank, formatDivision, listOffByOneMistakes } from './cycle-steps';
import { buildPlayerRing } from './player-ring';

const PLAYER_NAMES: CharacterName[] = ['Frog', 'Pig', 'Lion', 'Panda', 'Dog'];

function buildFirstRoundStep(names: readonly CharacterName[]): Step {
  return {
    text: `One round of the ring uses ${markBlue(names.length)} numbers. Then Frog starts again.`,
    frames: range(1, names.length).map((count) => buildPlayerRing(names, count)),
    shapes: buildPlayerRing(names, names.length),
  };
}

export const turnInRing = defineTemplate({
  id: 'periodicity/turn-in-ring',
  title: 'Round the ring',
  kind: 'choice',
  params: { playerCount: { min: 4, max: 5 }, target: { min: 14, max: 34 } },
  variableWords: PLAYER_NAMES,
  deriveModel: ({ playerCount, target }) => {
    const names = PLAYER_NAMES.slice(0, playerCount);
    return { names, remainder: target % playerCount, answer: getCyclicItem(names, target - 1) };
  },
  computeAnswer: ({ answer }) => answer,
  buildChoices: ({ names, target }) => {
    const nearbyNames = range(target - 2, target + 2).map((index) => getCyclicItem(names, index));
    return sortChoices(nearbyNames.map((name) => ({ id: name, label: name })));
  },
  buildQuestion: ({ names, target }) => ({
    text: `The friends count round and round the ring. Frog says 1, Pig says 2, and so on. Which friend says ${target}?`,
    picture: {
      shapes: buildPlayerRing(names, 1),
      description: `A ring of friends, in order: ${names.join(', ')}.`,
    },
  }),
  buildHint: ({ names, playerCount, target }) => [
    buildFirstRoundStep(names),
    {
      text: `Count on in full rounds towards ${target}. How many are left over?`,
      shapes: appendNote(buildPlayerRing(names, 2 * playerCount), {
        text: `${playerCount}, ${2 * playerCount}, …`,
      }),
    },
  ],
  buildExplanation: ({ names, playerCount, target, remainder, answer }) => {
    const fullCount = target - remainder;
    const product = `${fullCount / playerCount} × ${markBlue(playerCount)}`;
    const difference = `${target} − ${fullCount}`;
    const fullRing = buildPlayerRing(names, fullCount);
    const solvedRing = buildPlayerRing(names, target, 'green');
    const around = [getShape(solvedRing, answer), getShape(solvedRing, `${answer}-label`)];
    const highlight = buildHighlight({ id: 'answer', around, tone: 'green', padding: 3 });
    return [
      buildFirstRoundStep(names),
      {
        text: `${getCyclicItem(names, -1)} ends every round. Skip the full rounds: ${product} = ${fullCount}.`,
        frames: range(2 * playerCount, fullCount, playerCount).map((count) => buildPlayerRing(names, count)),
        shapes: appendEquation(fullRing, {
          id: 'product',
          expression: product,
          result: fullCount,
          tone: 'purple',
        }),
      },
      {
        text: `${difference} = ${markPink(remainder)} left over.`,
        shapes: appendEquation(fullRing, {
          id: 'remainder',
          expression: difference,
          result: remainder,
          tone: 'pink',
        }),
      },
      {
        text: `So the ${formatBlockRank(remainder)} friend in the round says ${target}. That is ${markGreen(answer)}.`,
        frames: range(fullCount + 1, target).map((count) => buildPlayerRing(names, count, 'pink')),
        shapes: appendNote([highlight, ...solvedRing], {
          text: formatDivision(target, playerCount),
          tone: 'grey',
        }),
      },
    ];
  },
  listMistakes: ({ names, target }) => listOffByOneMistakes(names, target),
});
