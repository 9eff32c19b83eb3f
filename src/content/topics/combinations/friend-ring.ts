import { buildCharacter, buildCharacterHead, type CharacterName } from '../../../diagrams/character';
import { arrangeRing } from '../../../diagrams/graph';
import { arrangeArray } from '../../../diagrams/token-row';
import { getItem } from '../../../domain/lists';
import { createCircle, createGroup, SCENE_WIDTH, TONES, WHITE, type Shape, type Tone } from '../../../scene';

const FRIEND_NAMES: CharacterName[] = ['Panda', 'Frog', 'Lion', 'Rabbit', 'Bear', 'Pig', 'Koala', 'Cat'];
const RADIUS_Y = 72;
const WIDTH_TO_HEIGHT_RATIO = 1.5;
/** A larger ring has smaller discs, so that no line between two friends touches a third. */
const MAX_FULL_SIZE_COUNT = 6;

export const FRIEND_TONES: Tone[] = ['blue', 'pink', 'orange', 'purple', 'green', 'red', 'yellow', 'grey'];

export function buildFriendRow(friendCount: number): Shape[] {
  const size = Math.min(64, Math.floor(SCENE_WIDTH / friendCount));
  const friends = FRIEND_NAMES.slice(0, friendCount).map((name) =>
    buildCharacter({ id: `standing-${name}`, name, size }),
  );
  return arrangeArray(friends, { columnCount: friendCount, pitch: size });
}

/** Heads on discs along an ellipse, clockwise from Panda at the top. Frog is second. */
export function buildFriendRing(friendCount: number): Shape[] {
  const scale = friendCount > MAX_FULL_SIZE_COUNT ? 0.84 : 1;
  const friends = FRIEND_NAMES.slice(0, friendCount).map((name, index) => {
    const stroke = TONES[getItem(FRIEND_TONES, index)].bright;
    const children = [
      createCircle({ id: 'disc', radius: 22, fill: WHITE, stroke }),
      buildCharacterHead({ id: 'head', name, size: 36 }),
    ];
    return createGroup({ id: `friend-${name}`, scaleX: scale, scaleY: scale, children });
  });
  return arrangeRing(friends, RADIUS_Y).map((friend) => ({ ...friend, x: friend.x * WIDTH_TO_HEIGHT_RATIO }));
}
