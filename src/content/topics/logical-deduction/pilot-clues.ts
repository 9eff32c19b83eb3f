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
interface PilotClue extends TableDeduction {
  clue: string;
  /** Ticks the only cell that the conclusion leaves in its block. */
  lastMatch?: TableDeduction;
}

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
      text: `So only ${second.color} is left.`,
      crosses: [getRocketCell(second.name, third.color)],
      ticks: [getRocketCell(second.name, second.color)],
      lastMatch: {
        text: `The last rocket is for ${third.name}.`,
        ticks: [getRocketCell(third.name, third.color)],
      },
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
      text: `That is ${second.name}’s rocket. So only the ${second.snack} is left for ${second.name}.`,
      crosses: [getSnackCell(second.name, third.snack)],
      ticks: [getSnackCell(second.name, second.snack)],
      lastMatch: {
        text: `The last snack is for ${third.name}.`,
        ticks: [getSnackCell(third.name, third.snack)],
      },
    },
  ];
}

export function listPilotDeductions(clues: readonly PilotClue[]): TableDeduction[] {
  return clues.flatMap(({ clue, text, lastMatch, ...marks }) => [
    { ...marks, text: `${clue} ${text}`, tickWord: 'So' },
    ...(lastMatch ? [lastMatch] : []),
  ]);
}
