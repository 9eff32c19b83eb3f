import { animateLogicTable, buildLogicTable } from '../../../diagrams/logic-table';
import { getDigits, getItem, getPermutation } from '../../../domain/lists';
import { markBlue, markGreen, scaleShapes } from '../../../scene';
import { defineTemplate } from '../../define-template';
import { formatList } from '../../text';
import { buildHeadChoices, SNACKS } from './cast';
import { PERMUTATION_OF_3_RANGE, PERMUTATION_OF_4_RANGE } from './permutation-ranges';
import {
  createElimination,
  createSnackTable,
  getOwnerCell,
  listDeductions,
  FRIEND_NAMES,
} from './snack-table';

export const ownerFromNotClues = defineTemplate({
  id: 'logical-deduction/owner-from-not-clues',
  title: 'Owners from “not” clues',
  kind: 'choice',
  params: {
    ownerOrderIndex: PERMUTATION_OF_4_RANGE,
    snackOrderIndex: PERMUTATION_OF_4_RANGE,
    clueFormBits: { min: 0, max: 7 },
    clueOrderIndex: PERMUTATION_OF_3_RANGE,
    askedIndex: { min: 2, max: 3 },
  },
  variableWords: [...FRIEND_NAMES, ...SNACKS],
  deriveModel: ({ ownerOrderIndex, snackOrderIndex, clueFormBits, askedIndex }) => {
    const owners = getPermutation(FRIEND_NAMES, ownerOrderIndex);
    const snacks = getPermutation(SNACKS, snackOrderIndex);
    const eliminations = getDigits(clueFormBits, 2, FRIEND_NAMES.length - 1).map((bit, index) =>
      createElimination(owners.slice(index), snacks.slice(index), bit === 1),
    );
    return {
      owners,
      snacks,
      eliminations,
      owner: getItem(owners, askedIndex),
      snack: getItem(snacks, askedIndex),
    };
  },
  computeAnswer: ({ owner }) => owner,
  buildChoices: () => buildHeadChoices(FRIEND_NAMES),
  buildQuestion: ({ eliminations, clueOrderIndex, snack }) => ({
    text: `Four friends each get a different snack. Which friend gets the ${markBlue(snack)}?`,
    clues: getPermutation(eliminations, clueOrderIndex).map(({ clue }) => clue.text),
    picture: {
      shapes: scaleShapes(buildLogicTable(createSnackTable()), 0.62),
      description: `An empty table. Its rows are ${formatList(FRIEND_NAMES)}. Its columns are ${formatList(SNACKS)}.`,
    },
  }),
  buildHint: ({ eliminations }) =>
    animateLogicTable(createSnackTable(), [
      { text: 'Start with the clue that crosses out the most.' },
      ...listDeductions(eliminations.slice(0, 1)),
    ]),
  buildExplanation: ({ eliminations, owners, snacks, owner, snack }) =>
    animateLogicTable(createSnackTable(), [
      ...listDeductions(eliminations),
      {
        text: `Tick the last box. The table shows that ${markGreen(owner)} gets the ${markBlue(snack)}.`,
        ticks: [getOwnerCell(getItem(owners, -1), getItem(snacks, -1))],
        outlinedRow: FRIEND_NAMES.indexOf(owner),
      },
    ]),
  listMistakes: ({ owners, snacks }) =>
    owners.map((name, index) => ({
      answer: name,
      feedback: `With all three clues, only the ${getItem(snacks, index)} is left for ${name}.`,
    })),
});
