import type { CharacterName } from '../../../diagrams/character';
import type { Step } from '../../../scene';
import { addCharacter, buildTermRow, type Term } from './term-row';

export interface PairingScript {
  name: CharacterName;
  highlightText: string;
  reorderText: string;
}

/** Colours the partners within displayedTerms, and then moves the terms into the order of pairedTerms. */
export function buildTermPairingSteps(
  { name, highlightText, reorderText }: PairingScript,
  displayedTerms: readonly Term[],
  pairedTerms: readonly Term[],
): Step[] {
  const plainTerms = displayedTerms.map(({ id, value }) => ({ id, value }));
  return [
    {
      text: highlightText,
      frames: [addCharacter(name, buildTermRow(plainTerms))],
      shapes: addCharacter(name, buildTermRow(displayedTerms)),
    },
    { text: reorderText, shapes: addCharacter(name, buildTermRow(pairedTerms)) },
  ];
}
