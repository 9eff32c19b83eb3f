import { buildCharacterHead, type CharacterName } from '../../../diagrams/character';
import { buildPile, buildRingHeadings, type Dealing } from '../../../diagrams/counter-rings';
import { buildBadge } from '../../../diagrams/marks';
import { getItem } from '../../../domain/lists';
import { fitShapes, type Shape } from '../../../scene';

const FRIEND_NAMES: CharacterName[] = ['Pig', 'Lion', 'Mouse', 'Frog', 'Panda'];

export function buildFriends(dealing: Dealing): Shape[] {
  return buildRingHeadings(dealing, (index) =>
    buildCharacterHead({ id: `friend-${index}`, name: getItem(FRIEND_NAMES, index), size: 44 }),
  );
}

/** A badge above each ring that counts up by `increment`. */
export function buildRingCounts(dealing: Dealing, increment: number): Shape[] {
  return buildRingHeadings(dealing, (index) =>
    buildBadge({ id: `count-${index}`, text: (index + 1) * increment, tone: 'purple', sequenceIndex: index }),
  );
}

export function buildLargePile(dealing: Dealing): Shape[] {
  return fitShapes(buildPile(dealing), { width: 316, height: 130 });
}
