import { range } from 'es-toolkit';

import { buildArrow } from '../../../diagrams/arrow';
import { buildBracket } from '../../../diagrams/bracket';
import { getItem } from '../../../domain/lists';
import {
  createGroup,
  createPolyline,
  createRect,
  createSprite,
  interpolatePoint,
  TONES,
} from '../../../scene';
import type { Point, Shape } from '../../../scene';
import { buildFriendRing } from './friend-ring';

const ROW_PITCH = 22;
const HEADING_SCALE = 0.46;
const COLUMN_PITCH = 27;
const HOUSE_POSITION = { x: -136, y: -78 };

export interface Mail {
  friendCount: number;
  homeCardCount: number;
  cardsPerFriend: number;
}

function buildLetter(id: string, position: Point, sequenceIndex = 0): Shape {
  return createSprite({ id, name: 'love-letter', size: 25, ...position, sequenceIndex });
}

/** Panda and Frog, with a card in each direction. */
export function buildCardSwap(): Shape[] {
  return buildFriendRing(2).flatMap((friend, index) => {
    const side = index === 0 ? -1 : 1;
    const syncWord = index === 0 ? 'sends' : 'and';
    const endpoints = { from: { x: side * 66, y: side * 22 }, to: { x: -side * 66, y: side * 22 } };
    return [
      { ...friend, x: side * 112, y: 0, scaleX: 1.8, scaleY: 1.8 },
      ...buildArrow({
        id: `${friend.id}-arrow`,
        ...endpoints,
        bend: -side * 20,
        tone: index === 0 ? 'blue' : 'pink',
        syncWord,
      }),
      createSprite({ id: `${friend.id}-card`, name: 'love-letter', size: 50, y: side * 44, syncWord }),
    ];
  });
}

/** Panda's cards, beside their recipients when isDelivered, and otherwise below Panda. */
export function buildPandaCards({ friendCount, homeCardCount }: Mail, isDelivered: boolean): Shape[] {
  const friends = buildFriendRing(friendCount);
  const panda = getItem(friends, 0);
  const house =
    homeCardCount > 0 ? [createSprite({ id: 'house', name: 'house', size: 44, ...HOUSE_POSITION })] : [];
  const destinations = [
    ...friends
      .slice(1)
      .map((friend) => interpolatePoint(friend, { x: 0, y: 0 }, 34 / Math.hypot(friend.x, friend.y))),
    ...range(homeCardCount).map((index) => ({
      x: HOUSE_POSITION.x + 36 + index * 26,
      y: HOUSE_POSITION.y - 6,
    })),
  ];
  const letters = destinations.map((destination, index) =>
    buildLetter(
      `letter-${index}`,
      isDelivered ? destination : { x: panda.x, y: panda.y + 34 },
      isDelivered ? index : 0,
    ),
  );
  const routes = friends.slice(1).map((friend, sequenceIndex) =>
    createPolyline({
      id: `${friend.id}-route`,
      points: [panda, getItem(destinations, sequenceIndex)],
      stroke: TONES.blue.bright,
      entrance: 'draw',
      sequenceIndex,
    }),
  );
  return [...(isDelivered ? routes : []), ...friends, ...house, ...letters];
}

/** One row for each friend, with every card that the friend sends. */
export function buildCardRows({ friendCount, cardsPerFriend }: Mail): Shape[] {
  const scale = Math.min(1.6, 6.8 / friendCount, 10 / cardsPerFriend);
  const width = cardsPerFriend * COLUMN_PITCH;
  const children = [
    createRect({ id: 'tray', width, height: ROW_PITCH - 1.5, radius: 6, fill: TONES.pink.tint }),
    ...range(cardsPerFriend).map((index) =>
      buildLetter(`letter-${index}`, { x: (index + 0.5) * COLUMN_PITCH - width / 2, y: 0 }),
    ),
  ];
  const friends = buildFriendRing(friendCount).map((friend, index) => ({
    ...friend,
    x: 16 - (width / 2 + 14) * scale,
    y: -68 + (index + 0.5) * ROW_PITCH * scale,
    scaleX: scale * HEADING_SCALE,
    scaleY: scale * HEADING_SCALE,
  }));
  const rows = friends.map(({ id, y }, sequenceIndex) =>
    createGroup({
      id: `${id}-cards`,
      x: 16,
      y,
      scaleX: scale,
      scaleY: scale,
      children,
      entrance: 'grow-right',
      sequenceIndex,
    }),
  );
  return [
    ...friends,
    ...rows,
    ...buildBracket({ id: 'row-size', around: rows, side: 'above', label: cardsPerFriend, tone: 'pink' }),
  ];
}
