import { buildCharacter, buildCharacterHead, type CharacterName } from '../../../diagrams/character';
import { arrangeArray } from '../../../diagrams/token-row';
import type { Choice } from '../../../domain/template';
import { createLabel, createSprite, type Shape, type SpriteName } from '../../../scene';

/** Each sprite name is also the snack's name in text. */
export const SNACKS: SpriteName[] = ['carrot', 'cookie', 'doughnut', 'pear'];

export function buildNameChoices(names: readonly CharacterName[]): Choice[] {
  return names.map((name) => ({ id: name, label: name }));
}

/** Unlike text choices, four of these fit one row of a small screen. */
export function buildHeadChoices(names: readonly CharacterName[]): Choice[] {
  return names.map((name) => ({
    id: name,
    label: name,
    shapes: [
      buildCharacterHead({ id: 'head', name, size: 34 }),
      createLabel({ id: 'name', text: name, fontSize: 14, y: 25 }),
    ],
  }));
}

export function buildHeads(names: readonly CharacterName[], size: number): Shape[] {
  return names.map((name) => buildCharacterHead({ id: name, name, size }));
}

export function buildSnacks(snacks: readonly SpriteName[], size: number): Shape[] {
  return snacks.map((name) => createSprite({ id: name, name, size }));
}

/** Animals side by side with their feet on y = 0. Each shape's id is the animal's name. */
export function buildLineup(names: readonly CharacterName[], size: number, pitch: number): Shape[] {
  const characters = names.map((name) => buildCharacter({ id: name, name, size }));
  return arrangeArray(characters, { columnCount: names.length, pitch });
}
