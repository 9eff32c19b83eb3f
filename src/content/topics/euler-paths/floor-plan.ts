import { without } from 'es-toolkit';

import { getItem } from '../../../domain/lists';
import type { Point } from '../../../scene';
import type { Vertex } from './euler-graph';

/** Two rooms in the top row and three in the bottom row. A room is identified by its index. */
export const ROOMS = [
  { x: -78, y: -39, width: 156 },
  { x: 78, y: -39, width: 156 },
  { x: -104, y: 39, width: 104 },
  { x: 0, y: 39, width: 104 },
  { x: 104, y: 39, width: 104 },
];
export const ROOM_HEIGHT = 78;

interface Door extends Point {
  roomIndices: number[];
}

const DOORS: Door[] = [
  { roomIndices: [0, 1], x: 0, y: -57 },
  { roomIndices: [0, 1], x: 0, y: -21 },
  { roomIndices: [0, 2], x: -126, y: 0 },
  { roomIndices: [0, 2], x: -78, y: 0 },
  { roomIndices: [0, 3], x: -28, y: 0 },
  { roomIndices: [1, 3], x: 28, y: 0 },
  { roomIndices: [1, 4], x: 78, y: 0 },
  { roomIndices: [1, 4], x: 126, y: 0 },
  { roomIndices: [2, 3], x: -52, y: 21 },
  { roomIndices: [2, 3], x: -52, y: 57 },
  { roomIndices: [3, 4], x: 52, y: 21 },
  { roomIndices: [3, 4], x: 52, y: 57 },
];

/** The plan has exactly the doors that the tour passes. doors[n] leads from roomIndices[n] to roomIndices[n + 1]. */
export interface Tour {
  roomIndices: number[];
  doors: Door[];
}

/** Each mixed-radix digit of tourCode selects an unused door of the current room. Stops early when there is none. */
export function decodeTour(startIndex: number, tourCode: number, maxDoorCount: number): Tour {
  const tour: Tour = { roomIndices: [startIndex], doors: [] };
  let quotient = tourCode;
  while (tour.doors.length < maxDoorCount) {
    const roomIndex = getItem(tour.roomIndices, -1);
    const unusedDoors = DOORS.filter(
      (door) => door.roomIndices.includes(roomIndex) && !tour.doors.includes(door),
    );
    if (unusedDoors.length === 0) break;
    const door = getItem(unusedDoors, quotient % unusedDoors.length);
    quotient = Math.floor(quotient / unusedDoors.length);
    tour.doors.push(door);
    tour.roomIndices.push(...without(door.roomIndices, roomIndex));
  }
  return tour;
}

/** One vertex per room, whose degree is the room's number of doors. */
export function listRoomVertices({ doors }: Tour): Vertex[] {
  return ROOMS.map(({ x, y }, roomIndex) => ({
    name: `room-${roomIndex}`,
    x,
    y,
    degree: doors.filter((door) => door.roomIndices.includes(roomIndex)).length,
  }));
}
