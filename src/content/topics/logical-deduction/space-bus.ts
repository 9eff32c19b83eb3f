import type { CharacterName } from '../../../diagrams/character';
import { buildBadge, buildVerdict } from '../../../diagrams/marks';
import {
  createGroup,
  createLabel,
  createPolygon,
  createRect,
  TONES,
  translateShapes,
  WHITE,
  type Shape,
} from '../../../scene';
import { buildLineup } from './cast';
import { SEATS, type Passenger } from './seat-clues';

export const PASSENGER_NAMES: CharacterName[] = ['Dog', 'Koala', 'Lion', 'Panda'];

const SEAT_PITCH = 60;
const WAITING_Y = 138;

function getSeatX(seat: number): number {
  return (seat - (SEATS.length + 1) / 2) * SEAT_PITCH;
}

function buildHull(): Shape {
  function buildTriangle(id: string, baseX: number, tipX: number, halfHeight: number, fill: string): Shape {
    const points = [
      { x: baseX, y: -halfHeight },
      { x: tipX, y: 0 },
      { x: baseX, y: halfHeight },
    ];
    return createPolygon({ id, points, fill, stroke: fill, strokeWidth: 6 });
  }
  const children = [
    buildTriangle('flame', -130, -156, 20, TONES.yellow.bright),
    buildTriangle('fins', -134, 20, 56, TONES.red.bright),
    buildTriangle('nose', 116, 156, 38, TONES.red.bright),
    createRect({ id: 'cabin', width: 256, height: 92, radius: 20, fill: TONES.blue.bright }),
  ];
  return createGroup({ id: 'hull', children, entrance: 'fade' });
}

/** A rocket with a row of numbered seats. highlightedSeat is green. */
export function buildSpaceBus(highlightedSeat?: number): Shape[] {
  const seats = SEATS.flatMap((seat) => {
    const x = getSeatX(seat);
    const style =
      seat === highlightedSeat ? { fill: TONES.green.tint, stroke: TONES.green.main } : { fill: WHITE };
    return [
      createRect({ id: `seat-${seat}`, x, y: -2, width: 54, height: 76, radius: 14, ...style }),
      buildBadge({
        id: `number-${seat}`,
        text: seat,
        x,
        y: 46,
        tone: seat === highlightedSeat ? 'green' : 'blue',
      }),
    ];
  });
  return [buildHull(), ...seats];
}

/** All four animals: those in seatedPassengers in their seats, and the others below the bus. */
export function buildPassengers(seatedPassengers: readonly Passenger[]): Shape[] {
  return translateShapes(buildLineup(PASSENGER_NAMES, 46, SEAT_PITCH), { y: WAITING_Y }).map((shape) => {
    const passenger = seatedPassengers.find(({ name }) => name === shape.id);
    return passenger ? { ...shape, x: getSeatX(passenger.seat), y: 31, syncWord: 'seat' } : shape;
  });
}

export function buildSeatQuestionMark(seat: number): Shape {
  return createLabel({
    id: 'unknown',
    text: '?',
    fontSize: 40,
    color: TONES.blue.main,
    x: getSeatX(seat),
    y: -2,
  });
}

export function buildSeatCrosses(seats: readonly number[], name: CharacterName): Shape[] {
  return seats.map((seat) =>
    buildVerdict({
      id: `${name}-cross-${seat}`,
      isCorrect: false,
      x: getSeatX(seat),
      y: -2,
      sequenceIndex: 4,
    }),
  );
}
