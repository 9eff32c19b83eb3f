import type { CharacterName } from '../../../diagrams/character';
import type { Cell } from '../../../diagrams/grid';
import type { LogicTable, TableDeduction } from '../../../diagrams/logic-table';
import { getItem } from '../../../domain/lists';
import type { SpriteName } from '../../../scene';
import { formatList } from '../../text';
import { buildHeads, buildSnacks, SNACKS } from './cast';

export const FRIEND_NAMES: CharacterName[] = ['Bear', 'Cat', 'Frog', 'Pig'];

interface Elimination {
  clue: TableDeduction;
  conclusion: TableDeduction;
}

export function createSnackTable(): LogicTable {
  return { rowHeadings: buildHeads(FRIEND_NAMES, 40), columnHeadings: buildSnacks(SNACKS, 38), cellSize: 45 };
}

export function getOwnerCell(name: CharacterName, snack: SpriteName): Cell {
  return { row: FRIEND_NAMES.indexOf(name), column: SNACKS.indexOf(snack) };
}

/** Matches owners[0] to snacks[0], by excluding either the other owners or the other snacks. */
export function createElimination(
  owners: CharacterName[],
  snacks: SpriteName[],
  excludesOwners: boolean,
): Elimination {
  const owner = getItem(owners, 0);
  const snack = getItem(snacks, 0);
  const ticks = [getOwnerCell(owner, snack)];
  if (excludesOwners) {
    const others = FRIEND_NAMES.filter((name) => owners.indexOf(name) > 0);
    return {
      clue: {
        text: `The ${snack} is not for ${formatList(others, 'or')}.`,
        crosses: others.map((name) => getOwnerCell(name, snack)),
      },
      conclusion: { text: `Only ${owner} is left for the ${snack}. Cross out the rest of that row.`, ticks },
    };
  }
  const others = SNACKS.filter((other) => snacks.indexOf(other) > 0);
  return {
    clue: {
      text: `${owner} gets no ${formatList(others, 'or')}.`,
      crosses: others.map((other) => getOwnerCell(owner, other)),
    },
    conclusion: { text: `Only the ${snack} is left for ${owner}. Nobody else can have it.`, ticks },
  };
}

export function listDeductions(eliminations: readonly Elimination[]): TableDeduction[] {
  return eliminations.flatMap(({ clue, conclusion }) => [clue, conclusion]);
}
