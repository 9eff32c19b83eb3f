import { difference } from 'es-toolkit';

import type { CharacterName } from '../../../diagrams/character';
import { buildHighlight } from '../../../diagrams/marks';
import { getDigits, getItem, getPermutation } from '../../../domain/lists';
import { getShape, markBlue, markGreen } from '../../../scene';
import { defineTemplate } from '../../define-template';
import { buildNameChoices } from './cast';
import { buildMoonJump, buildRankLabels, JUMPERS } from './moon-jump';
import { PERMUTATION_OF_3_RANGE, PERMUTATION_OF_4_RANGE } from './permutation-ranges';

const RANK_NAMES = ['highest', 'second highest', 'second lowest', 'lowest'];

function formatClue(higherName: CharacterName, lowerName: CharacterName, isReversed: boolean): string {
  return isReversed
    ? `${lowerName} jumps lower than ${higherName}.`
    : `${higherName} jumps higher than ${lowerName}.`;
}

export const orderFromClues = defineTemplate({
  id: 'logical-deduction/order-from-clues',
  title: 'Order from higher and lower clues',
  kind: 'choice',
  params: {
    rankingIndex: PERMUTATION_OF_4_RANGE,
    reversalBits: { min: 0, max: 7 },
    clueOrderIndex: { ...PERMUTATION_OF_3_RANGE, min: 1 },
    askedIndex: { min: 0, max: 3 },
  },
  variableWords: JUMPERS,
  deriveModel: ({ rankingIndex, reversalBits, askedIndex }) => {
    const ranking = getPermutation(JUMPERS, rankingIndex);
    const clues = getDigits(reversalBits, 2, ranking.length - 1).map((bit, index) =>
      formatClue(getItem(ranking, index), getItem(ranking, index + 1), bit === 1),
    );
    return {
      ranking,
      clues,
      answerName: getItem(ranking, askedIndex),
      rankName: getItem(RANK_NAMES, askedIndex),
    };
  },
  computeAnswer: ({ answerName }) => answerName,
  buildChoices: () => buildNameChoices(JUMPERS),
  buildQuestion: ({ clues, clueOrderIndex, rankName }) => ({
    text: `Four friends jump on the Moon. Which one jumps ${markBlue(rankName)}?`,
    clues: getPermutation(clues, clueOrderIndex),
    picture: { shapes: buildMoonJump(JUMPERS, []), description: 'Four animals stand ready to jump.' },
  }),
  buildHint: ({ ranking, clues, askedIndex }) => {
    // The hint draws the clue at the other end of the ranking, which does not name the answer.
    const clueIndex = askedIndex < 2 ? 2 : 0;
    const pair = ranking.slice(clueIndex, clueIndex + 2);
    const picture = buildMoonJump(ranking, pair);
    const waitingIds: string[] = difference(ranking, pair);
    return [
      {
        text: `Draw one clue first. ${getItem(clues, clueIndex)}`,
        frames: [buildMoonJump(ranking, [])],
        shapes: picture,
      },
      {
        text: 'Now add the other two friends, one clue at a time.',
        shapes: picture.map((shape) =>
          waitingIds.includes(shape.id) ? { ...shape, emphasis: 'hop', syncWord: 'other' } : shape,
        ),
      },
    ];
  },
  buildExplanation: ({ ranking, clues, answerName, rankName, askedIndex }) => {
    const picture = buildMoonJump(ranking, ranking);
    const highlight = buildHighlight({
      id: 'answer',
      around: [getShape(picture, answerName)],
      tone: 'green',
      padding: 2,
    });
    return [
      {
        text: `Draw one clue first. ${getItem(clues, 1)}`,
        frames: [buildMoonJump(ranking, [])],
        shapes: buildMoonJump(ranking, ranking.slice(1, 3)),
      },
      {
        text: `${getItem(clues, 0)} So ${getItem(ranking, 0)} goes above them both.`,
        shapes: buildMoonJump(ranking, ranking.slice(0, 3)),
      },
      { text: `${getItem(clues, 2)} So ${getItem(ranking, 3)} goes below them all.`, shapes: picture },
      {
        text: `Now you can see that ${markGreen(answerName)} jumps ${rankName}.`,
        shapes: [highlight, ...picture, ...buildRankLabels(askedIndex)],
      },
    ];
  },
  listMistakes: ({ ranking }) =>
    ranking.map((name, index) => ({
      answer: name,
      feedback: `With all three clues, ${name} jumps ${getItem(RANK_NAMES, index)}.`,
    })),
});
