import { buildPill } from '../../../diagrams/card';
import { buildCharacter, type CharacterName } from '../../../diagrams/character';
import { getCenteredOffset } from '../../../diagrams/spacing';
import { createSprite, SCENE_WIDTH, type Shape, type SpriteName, type Tone } from '../../../scene';

const DEFAULT_CHARACTER_SIZE = 66;

export interface Owner {
  name: CharacterName;
  note?: string | number;
  tone: Tone;
}

/** Characters that each hold an item, above a note of what is known about their amount. */
export function buildOwnerRow(
  item: SpriteName,
  owners: readonly Owner[],
  size: number = DEFAULT_CHARACTER_SIZE,
): Shape[] {
  const pitch = SCENE_WIDTH / owners.length - 4;
  return owners.flatMap(({ name, note, tone }, index) => {
    const x = getCenteredOffset(index, owners.length, pitch);
    const shapes = [
      buildCharacter({ id: `${name}-owner`, name, x, size }),
      createSprite({ id: `${name}-item`, name: item, x: x + size / 2, y: -size / 3, size: 0.55 * size }),
    ];
    return note === undefined
      ? shapes
      : [...shapes, buildPill({ id: `${name}-note`, text: note, tone, x, y: 26, fontSize: 22 })];
  });
}
