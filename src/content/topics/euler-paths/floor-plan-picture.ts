import { buildArrow } from '../../../diagrams/arrow';
import { getItem } from '../../../domain/lists';
import {
  createLabel,
  createPolyline,
  createRect,
  createSprite,
  INK,
  interpolatePoint,
  TONES,
  type Shape,
} from '../../../scene';
import { ROOM_HEIGHT, ROOMS, type Tour } from './floor-plan';
import { CHOICE_LETTERS } from './graph-picture';

/** Positions within each room that no line between a door and the room's centre crosses. */
const SIDE_LABEL_POINTS = [
  { x: -132, y: -56 },
  { x: 132, y: -56 },
  { x: -134, y: 57 },
  { x: 0, y: 64 },
  { x: 134, y: 57 },
];

/** The last room of the tour has no letter. The others are lettered in reading order. */
export function getRoomLetter({ roomIndices }: Tour, roomIndex: number): string {
  return getItem(CHOICE_LETTERS, roomIndex > getItem(roomIndices, -1) ? roomIndex - 1 : roomIndex);
}

/** isAnnotated moves each room's letter or rocket aside, to make room for its door count. */
export function buildFloorPlan(tour: Tour, isAnnotated: boolean): Shape[] {
  const rooms = ROOMS.map((room, index) =>
    createRect({
      id: `room-${index}`,
      ...room,
      height: ROOM_HEIGHT,
      fill: TONES.purple.tint,
      stroke: TONES.purple.main,
      strokeWidth: 5,
      entrance: 'fade',
    }),
  );
  const doors = tour.doors.map(({ x, y }) =>
    createRect({
      id: `door-${x}-${y}`,
      x,
      y,
      width: 24,
      height: 12,
      radius: 3,
      rotation: y === 0 ? 0 : 90,
      fill: TONES.yellow.bright,
      stroke: INK,
      strokeWidth: 1.5,
    }),
  );
  const scale = isAnnotated ? 0.6 : 1;
  const labels = ROOMS.map((room, index) => {
    const { x, y } = isAnnotated ? getItem(SIDE_LABEL_POINTS, index) : room;
    const pose = { x, y, scaleX: scale, scaleY: scale };
    if (index === getItem(tour.roomIndices, -1))
      return createSprite({ id: 'rocket', name: 'rocket', size: 44, ...pose });
    const letter = getRoomLetter(tour, index);
    return createLabel({
      id: `letter-${letter}`,
      text: letter,
      fontSize: 32,
      color: TONES.blue.main,
      ...pose,
    });
  });
  return [...rooms, ...doors, ...labels];
}

/** One line through each door, from room centre to room centre, drawn in the order of the tour. */
export function buildTourLines({ roomIndices, doors }: Tour): Shape[] {
  return doors.map((door, index) =>
    createPolyline({
      id: `tour-${index}`,
      points: [
        getItem(ROOMS, getItem(roomIndices, index)),
        door,
        getItem(ROOMS, getItem(roomIndices, index + 1)),
      ],
      stroke: TONES.green.main,
      strokeWidth: 4,
      entrance: 'draw',
      sequenceIndex: 3 * index,
    }),
  );
}

/** An arrow into a room through one of its doors, and an arrow out through another. */
export function buildPassageArrows({ doors }: Tour, roomIndex: number): Shape[] {
  const center = getItem(ROOMS, roomIndex);
  const roomDoors = doors.filter((door) => door.roomIndices.includes(roomIndex));
  const entry = getItem(roomDoors, 0);
  const exit = getItem(roomDoors, 1);
  return [
    ...buildArrow({
      id: 'entry',
      from: interpolatePoint(center, entry, 1.35),
      to: interpolatePoint(center, entry, 0.3),
      tone: 'blue',
      syncWord: 'in',
    }),
    ...buildArrow({
      id: 'exit',
      from: interpolatePoint(center, exit, 0.3),
      to: interpolatePoint(center, exit, 1.35),
      tone: 'blue',
      syncWord: 'out',
    }),
  ];
}
