import { range, union } from 'es-toolkit';

import { getItem } from '../../../domain/lists';
import { createRandom, shuffleItems } from '../../../domain/random';
import { markBlue, markGreen, markPink, sequenceShapes } from '../../../scene';
import { defineTemplate } from '../../define-template';
import {
  buildDecodingStep,
  buildLetterGrid,
  buildWordSlots,
  COLUMN_NAMES,
  GRID_LETTER_COUNT,
  listCodes,
  listWordFills,
} from './letter-grid';

/** Within a group, each letter of a word is at the same index in another word, so no single code decides. */
const WORD_GROUPS = [
  ['cake', 'cave', 'wake', 'wave'],
  ['coat', 'goat', 'coal', 'goal'],
  ['bell', 'ball', 'well', 'wall'],
  ['ship', 'shop', 'chip', 'chop'],
  ['bear', 'pear', 'beak', 'peak'],
  ['king', 'wing', 'kind', 'wind'],
  ['sand', 'band', 'send', 'bend'],
  ['rock', 'sock', 'rack', 'sack'],
];
const FILLER_LETTERS = Array.from('aeioubdfhmnrsty');

export const wordFromCodes = defineTemplate({
  id: 'path-finding/word-from-codes',
  title: 'The secret word',
  kind: 'choice',
  params: {
    groupIndex: { min: 0, max: WORD_GROUPS.length - 1 },
    wordIndex: { min: 0, max: 3 },
    layoutSeed: { min: 1, max: 100 },
  },
  variableWords: COLUMN_NAMES,
  deriveModel: ({ groupIndex, wordIndex, layoutSeed }) => {
    const words = getItem(WORD_GROUPS, groupIndex);
    const gridLetters = union(Array.from(words.join('')), FILLER_LETTERS).slice(0, GRID_LETTER_COUNT);
    const letters = shuffleItems(gridLetters, createRandom(layoutSeed));
    return { words, cipher: { letters, word: getItem(words, wordIndex) } };
  },
  computeAnswer: ({ cipher }) => cipher.word,
  buildChoices: ({ words }) => words.map((word) => ({ id: word, label: word })),
  buildQuestion: ({ cipher }) => ({
    text: `Read the letters in these squares: ${listCodes(cipher).join(', ')}. Which word do they spell?`,
    picture: {
      shapes: buildLetterGrid(cipher),
      description: `A grid with columns A to E and rows 1 to 3. Row by row, it holds ${cipher.letters.join(', ')}.`,
    },
  }),
  buildHint: ({ cipher }) => [
    {
      text: `The ${markBlue('big letter')} names a column. The ${markPink('number')} names a row.`,
      shapes: [...buildLetterGrid(cipher), ...sequenceShapes(buildWordSlots(cipher, 0))],
    },
    buildDecodingStep(cipher, 0),
  ],
  buildExplanation: ({ cipher }) => [
    ...range(cipher.word.length).map((letterIndex) => buildDecodingStep(cipher, letterIndex)),
    {
      text: `Now read the word: ${markGreen(cipher.word)}.`,
      shapes: [
        ...buildLetterGrid(cipher, listWordFills(cipher)),
        ...sequenceShapes(buildWordSlots(cipher, cipher.word.length), { emphasis: 'hop' }),
      ],
    },
  ],
  listMistakes: ({ words, cipher }) =>
    words
      .filter((word) => word !== cipher.word)
      .map((word) => {
        const mismatchIndex = Array.from(word).findIndex((letter, index) => letter !== cipher.word[index]);
        return {
          answer: word,
          feedback: `Look again at square ${getItem(listCodes(cipher), mismatchIndex)}.`,
        };
      }),
});
