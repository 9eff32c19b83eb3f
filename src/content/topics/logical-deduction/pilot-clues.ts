import type { CharacterName } from '../../../diagrams/character';
import type { TableDeduction } from '../../../diagrams/logic-table';
import { getItem } from '../../../domain/lists';
import type { SpriteName, Tone } from '../../../scene';
import { getRocketCell, getSnackCell, ROCKET_COLORS } from './rocket-table';

export interface Pilot {
  name: CharacterName;
  color: Tone;
  snack: SpriteName;
}

/** `text` is the conclusion that follows from `clue`. */
type PilotClue = TableDeduction & { clue: string };

/** Two clues that determine the rockets in the order of `pilots`. */
export function listRocketClues(pilots: readonly Pilot[]): PilotClue[] {
  const first = getItem(pilots, 0);
  const second = getItem(pilots, 1);
  const third = getItem(pilots, 2);
  const otherColors = ROCKET_COLORS.filter((color) => color !== first.color);
  return [
    {
      clue: `${first.name}’s rocket is not ${otherColors.join(' or ')}.`,
      text: `So it is ${first.color}.`,
      crosses: otherColors.map((color) => getRocketCell(first.name, color)),
      ticks: [getRocketCell(first.name, first.color)],
    },
    {
      clue: `${second.name}’s rocket is not ${third.color}.`,
      text: `So only ${second.color} is left. The last rocket is for ${third.name}.`,
      crosses: [getRocketCell(second.name, third.color)],
      ticks: [second, third].map(({ name, color }) => getRocketCell(name, color)),
    },
  ];
}

/** Two clues that determine the snacks in the order of `pilots`, once the rockets are known. */
export function listSnackClues(pilots: readonly Pilot[]): PilotClue[] {
  const first = getItem(pilots, 0);
  const second = getItem(pilots, 1);
  const third = getItem(pilots, 2);
  return [
    {
      clue: `The ${first.color} rocket has the ${first.snack}.`,
      text: `That is ${first.name}’s rocket. So ${first.name} has the ${first.snack}.`,
      ticks: [getSnackCell(first.name, first.snack)],
    },
    {
      clue: `The ${second.color} rocket has no ${third.snack}.`,
      text: `So only the ${second.snack} is left for ${second.name}. The last snack is for ${third.name}.`,
      crosses: [getSnackCell(second.name, third.snack)],
      ticks: [second, third].map(({ name, snack }) => getSnackCell(name, snack)),
    },
  ];
}

export function listPilotDeductions(clues: readonly PilotClue[]): TableDeduction[] {
  return clues.map(({ clue, text, ...marks }) => ({ ...marks, text: `${clue} ${text}`, tickWord: 'So' }));
}
