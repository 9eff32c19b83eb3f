import { range, zipWith } from 'es-toolkit';

import { getCyclicItem, getItem, getPermutation } from '../../../domain/lists';
import { markBlue, markGreen, type Step } from '../../../scene';
import { defineTemplate } from '../../define-template';
import { buildNameChoices } from './cast';
import { PERMUTATION_OF_3_RANGE, PERMUTATION_OF_4_RANGE } from './permutation-ranges';
import { listDecisiveClues, SEATS, type Passenger } from './seat-clues';
import {
  buildPassengers,
  buildSeatCrosses,
  buildSeatQuestionMark,
  buildSpaceBus,
  PASSENGER_NAMES,
} from './space-bus';

/** The orders in which seats can be deduced with one clue each. The mirror image of each is possible too. */
const SEAT_ORDERS = [
  [1, 2, 3, 4],
  [1, 2, 4, 3],
  [1, 4, 2, 3],
  [1, 4, 3, 2],
  [2, 3, 1, 4],
  [2, 3, 4, 1],
  [2, 4, 1, 3],
  [2, 4, 3, 1],
];

function buildClueSteps(passengers: readonly Passenger[], clues: readonly string[]): Step[] {
  return clues.map((clue, index) => {
    const { name, seat } = getItem(passengers, index);
    const bus = buildSpaceBus();
    const animals = buildPassengers(passengers.slice(0, index + 1));
    if (index === 0) {
      return {
        text: `Start with the clue that has a number. ${clue}`,
        frames: [[...bus, ...buildPassengers([])]],
        shapes: [...bus, ...animals],
      };
    }
    const excludedSeats = passengers.slice(index + 1).map((passenger) => passenger.seat);
    return {
      text: `${clue} That leaves only seat ${seat}.`,
      shapes: [...bus, ...buildSeatCrosses(excludedSeats, name), ...animals],
    };
  });
}

export const seatFromNeighbours = defineTemplate({
  id: 'logical-deduction/seat-from-neighbours',
  title: 'Seats from neighbour clues',
  kind: 'choice',
  params: {
    nameOrderIndex: PERMUTATION_OF_4_RANGE,
    seatOrderIndex: { min: 0, max: SEAT_ORDERS.length - 1 },
    mirrorCount: { min: 0, max: 1 },
    clueVariant: { min: 0, max: 1 },
    clueOrderIndex: PERMUTATION_OF_3_RANGE,
    askedIndex: { min: 2, max: 3 },
  },
  variableWords: PASSENGER_NAMES,
  deriveModel: ({ nameOrderIndex, seatOrderIndex, mirrorCount, clueVariant, askedIndex }) => {
    const seats = getItem(SEAT_ORDERS, seatOrderIndex).map((seat) =>
      mirrorCount === 1 ? SEATS.length + 1 - seat : seat,
    );
    const passengers = zipWith(getPermutation(PASSENGER_NAMES, nameOrderIndex), seats, (name, seat) => ({
      name,
      seat,
    }));
    const clues = range(SEATS.length - 1).map((index) =>
      getCyclicItem(listDecisiveClues(passengers, index), clueVariant),
    );
    return { passengers, clues, askedPassenger: getItem(passengers, askedIndex) };
  },
  computeAnswer: ({ askedPassenger }) => askedPassenger.name,
  buildChoices: () => buildNameChoices(PASSENGER_NAMES),
  buildQuestion: ({ clues, clueOrderIndex, askedPassenger }) => ({
    text: `Dog, Koala, Lion and Panda ride the space bus. Which one sits in ${markBlue(`seat ${askedPassenger.seat}`)}?`,
    clues: getPermutation(clues, clueOrderIndex),
    picture: {
      shapes: [...buildSpaceBus(), buildSeatQuestionMark(askedPassenger.seat)],
      description: 'A space bus with seats 1, 2, 3 and 4 in a row.',
    },
  }),
  buildHint: ({ passengers, clues }) => buildClueSteps(passengers, clues.slice(0, 2)),
  buildExplanation: ({ passengers, clues, askedPassenger: { name, seat } }) => [
    ...buildClueSteps(passengers, clues),
    {
      text: `The last free seat is for ${getItem(passengers, -1).name}.`,
      shapes: [...buildSpaceBus(), ...buildPassengers(passengers)],
    },
    {
      text: `So ${markGreen(name)} sits in seat ${seat}.`,
      shapes: [...buildSpaceBus(seat), ...buildPassengers(passengers)],
    },
  ],
  listMistakes: ({ passengers }) =>
    passengers.map(({ name, seat }) => ({
      answer: name,
      feedback: `With all three clues, ${name} sits in seat ${seat}.`,
    })),
});
