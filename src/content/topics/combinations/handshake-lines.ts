import { buildBadge } from '../../../diagrams/marks';
import { getItem } from '../../../domain/lists';
import { createPolyline, TONES, type Shape } from '../../../scene';
import { FRIEND_TONES } from './friend-ring';

const BADGE_OFFSET = 36;
/** Moves the top and bottom badges clear of the lines. */
const BADGE_Y_RATIO = 1.16;

/** A count on the outer side of the friend at friendIndex. */
export function buildFriendBadge(friends: readonly Shape[], friendIndex: number, count: number): Shape {
  const { id, x, y } = getItem(friends, friendIndex);
  const tone = getItem(FRIEND_TONES, friendIndex);
  return buildBadge({
    id: `${id}-count`,
    text: count,
    tone,
    x: x < 0 ? x - BADGE_OFFSET : x + BADGE_OFFSET,
    y: y * BADGE_Y_RATIO,
  });
}

/** Each of the first startedCount friends is joined to every later friend, and shows the count of those lines. */
export function buildHandshakes(friends: readonly Shape[], startedCount: number): Shape[] {
  const startedFriends = friends.slice(0, startedCount);
  const lines = startedFriends.flatMap((friend, index) =>
    friends.slice(index + 1).map((partner) =>
      createPolyline({
        id: `${friend.id}-${partner.id}`,
        points: [friend, partner],
        stroke: TONES[getItem(FRIEND_TONES, index)].bright,
        entrance: 'draw',
      }),
    ),
  );
  const badges = startedFriends.map((_, index) =>
    buildFriendBadge(friends, index, friends.length - index - 1),
  );
  return [...lines, ...friends, ...badges];
}
