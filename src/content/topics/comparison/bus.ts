import { range } from 'es-toolkit';

import { buildCharacterHead, CHARACTER_NAMES } from '../../../diagrams/character';
import { arrangeRow } from '../../../diagrams/token-row';
import { getCyclicItem } from '../../../domain/lists';
import {
  createCircle,
  createGroup,
  createRect,
  INK,
  TONES,
  translateShapes,
  type Point,
  type Shape,
} from '../../../scene';

export const SEAT_COUNT = 16;

const SEATS_PER_DECK = SEAT_COUNT / 2;
const SEAT_PITCH = 36;
const PAVEMENT_Y = 90;

function getSeatPosition(seatIndex: number): Point {
  const x = ((seatIndex % SEATS_PER_DECK) - (SEATS_PER_DECK - 1) / 2) * SEAT_PITCH;
  return { x, y: seatIndex < SEATS_PER_DECK ? 10 : -30 };
}

function buildVehicle(): Shape {
  const windows = range(SEAT_COUNT).map((index) =>
    createRect({
      id: `window-${index}`,
      ...getSeatPosition(index),
      width: 33,
      height: 34,
      radius: 8,
      fill: TONES.blue.tint,
    }),
  );
  const wheels = [-96, 96].map((x) =>
    createCircle({
      id: `wheel${x}`,
      x,
      y: 52,
      radius: 12,
      fill: TONES.grey.bright,
      stroke: INK,
      strokeWidth: 9,
    }),
  );
  const children = [
    createRect({ id: 'body', width: 308, height: 110, radius: 20, fill: TONES.red.bright }),
    createRect({ id: 'lamp', x: 143, y: 38, width: 16, height: 10, radius: 5, fill: TONES.yellow.bright }),
    ...windows,
    ...wheels,
  ];
  return createGroup({ id: 'bus', children, entrance: 'fade' });
}

function buildRider(riderId: number): Shape {
  return buildCharacterHead({
    id: `rider-${riderId}`,
    name: getCyclicItem(CHARACTER_NAMES, riderId),
    size: 31,
  });
}

/** A double-decker bus with the riders seatedIds at its windows and the riders outsideIds below it. */
export function buildBus(seatedIds: readonly number[], outsideIds: readonly number[] = []): Shape[] {
  const seatedRiders = seatedIds.map((riderId, seatIndex) => ({
    ...buildRider(riderId),
    ...getSeatPosition(seatIndex),
  }));
  const outsideRiders = translateShapes(arrangeRow(outsideIds.map(buildRider), 4), { y: PAVEMENT_Y });
  return [buildVehicle(), ...seatedRiders, ...outsideRiders];
}
