import type { CharacterName } from '../../../diagrams/character';
import { getItem } from '../../../domain/lists';

export const SEATS = [1, 2, 3, 4];

export interface Passenger {
  name: CharacterName;
  seat: number;
}

interface SeatClue {
  text: string;
  allowsSeat: (seat: number) => boolean;
}

function isEndSeat(seat: number): boolean {
  return seat === 1 || seat === SEATS.length;
}

/** Lists the clues that leave passengers[index] only its own seat, once the earlier passengers are seated. */
export function listDecisiveClues(passengers: readonly Passenger[], index: number): string[] {
  const { name, seat: ownSeat } = getItem(passengers, index);
  if (index === 0) return [`${name} sits in seat ${ownSeat}.`];
  const clues: SeatClue[] = [
    { text: `${name} sits at one end.`, allowsSeat: isEndSeat },
    { text: `${name} does not sit at an end.`, allowsSeat: (seat) => !isEndSeat(seat) },
    ...passengers.slice(0, index).flatMap((other): SeatClue[] => [
      {
        text: `${name} sits next to ${other.name}.`,
        allowsSeat: (seat) => Math.abs(seat - other.seat) === 1,
      },
      {
        text: `${name} does not sit next to ${other.name}.`,
        allowsSeat: (seat) => Math.abs(seat - other.seat) > 1,
      },
    ]),
  ];
  const otherFreeSeats = passengers.slice(index + 1).map(({ seat }) => seat);
  return clues
    .filter(({ allowsSeat }) => allowsSeat(ownSeat) && !otherFreeSeats.some(allowsSeat))
    .map(({ text }) => text);
}
