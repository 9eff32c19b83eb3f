import type { CharacterName } from '../../../diagrams/character';
import type { Cell } from '../../../diagrams/grid';
import {
  animateLogicTable,
  buildLogicTable,
  type LogicTable,
  type TableDeduction,
} from '../../../diagrams/logic-table';
import { getDigits, getItem, getPermutation } from '../../../domain/lists';
import { markBlue, markGreen, scaleShapes, type SpriteName } from '../../../scene';
import { defineTemplate } from '../../define-template';
import { formatList } from '../../text';
import { buildHeads, buildNameChoices, buildSnacks, ORDER_OF_3, ORDER_OF_4, SNACKS } from './cast';

const NAMES: CharacterName[] = ['Bear', 'Cat', 'Frog', 'Pig'];

interface Elimination {
  clue: TableDeduction;
  conclusion: TableDeduction;
}

function createTable(): LogicTable {
  return { rowHeadings: buildHeads(NAMES, 40), columnHeadings: buildSnacks(SNACKS, 38), cellSize: 45 };
}

function getCell(name: CharacterName, snack: SpriteName): Cell {
  return { row: NAMES.indexOf(name), column: SNACKS.indexOf(snack) };
}

/** Matches owners[0] to snacks[0], by excluding either the other owners or the other snacks. */
function createElimination(
  owners: CharacterName[],
  snacks: SpriteName[],
  excludesOwners: boolean,
): Elimination {
  const owner = getItem(owners, 0);
  const snack = getItem(snacks, 0);
  const ticks = [getCell(owner, snack)];
  if (excludesOwners) {
    const others = NAMES.filter((name) => owners.indexOf(name) > 0);
    return {
      clue: {
        text: `The ${snack} is not for ${formatList(others, 'or')}.`,
        crosses: others.map((name) => getCell(name, snack)),
      },
      conclusion: { text: `Only ${owner} is left for the ${snack}. Cross out the rest of that row.`, ticks },
    };
  }
  const others = SNACKS.filter((other) => snacks.indexOf(other) > 0);
  return {
    clue: {
      text: `${owner} gets no ${formatList(others, 'or')}.`,
      crosses: others.map((other) => getCell(owner, other)),
    },
    conclusion: { text: `Only the ${snack} is left for ${owner}. Nobody else can have it.`, ticks },
  };
}

function listDeductions(eliminations: readonly Elimination[]): TableDeduction[] {
  return eliminations.flatMap(({ clue, conclusion }) => [clue, conclusion]);
}

export const ownerFromNotClues = defineTemplate({
  id: 'logical-deduction/owner-from-not-clues',
  title: 'Owners from “not” clues',
  kind: 'choice',
  params: {
    ownerOrderIndex: ORDER_OF_4,
    snackOrderIndex: ORDER_OF_4,
    clueFormBits: { min: 0, max: 7 },
    clueOrderIndex: ORDER_OF_3,
    askedIndex: { min: 2, max: 3 },
  },
  variableWords: [...NAMES, ...SNACKS],
  deriveModel: ({ ownerOrderIndex, snackOrderIndex, clueFormBits, askedIndex }) => {
    const owners = getPermutation(NAMES, ownerOrderIndex);
    const snacks = getPermutation(SNACKS, snackOrderIndex);
    const eliminations = getDigits(clueFormBits, 2, NAMES.length - 1).map((bit, index) =>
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
  buildChoices: () => buildNameChoices(NAMES),
  buildQuestion: ({ eliminations, clueOrderIndex, snack }) => ({
    text: `Four friends each get a different snack. Which friend gets the ${markBlue(snack)}?`,
    clues: getPermutation(eliminations, clueOrderIndex).map(({ clue }) => clue.text),
    picture: {
      shapes: scaleShapes(buildLogicTable(createTable()), 0.62),
      description: `An empty table. Its rows are ${formatList(NAMES)}. Its columns are ${formatList(SNACKS)}.`,
    },
  }),
  buildHint: ({ eliminations }) =>
    animateLogicTable(createTable(), [
      { text: 'Start with the clue that crosses out the most.' },
      ...listDeductions(eliminations.slice(0, 1)),
    ]),
  buildExplanation: ({ eliminations, owners, snacks, owner, snack }) =>
    animateLogicTable(createTable(), [
      ...listDeductions(eliminations),
      {
        text: `Tick the last box. The table shows that ${markGreen(owner)} gets the ${markBlue(snack)}.`,
        ticks: [getCell(getItem(owners, -1), getItem(snacks, -1))],
      },
    ]),
  listMistakes: ({ owners, snacks }) =>
    owners.map((name, index) => ({
      answer: name,
      feedback: `With all three clues, only the ${getItem(snacks, index)} is left for ${name}.`,
    })),
});
