import { range, uniq } from 'es-toolkit';

import { buildCharacterHead, type CharacterName } from '../../../diagrams/character';
import { getCyclicItem, getPermutation } from '../../../domain/lists';
import { markBlue, markGreen, scaleShapes } from '../../../scene';
import { defineTemplate } from '../../define-template';
import { formatCount, formatList } from '../../text';
import { buildWheel, SEAT_COUNT } from './big-wheel';

const RIDERS: CharacterName[] = ['Frog', 'Cat', 'Panda', 'Rabbit', 'Bear'];

export const wheelSeat = defineTemplate({
  id: 'symmetry/wheel-seat',
  title: 'The big wheel',
  kind: 'choice',
  params: { turnCount: { min: -2, max: 3 }, starIndex: { min: 1, max: 5 }, riderOrder: { min: 0, max: 119 } },
  variableWords: RIDERS,
  deriveModel: ({ turnCount, starIndex, riderOrder }) => {
    const ridersFromPig: CharacterName[] = ['Pig', ...getPermutation(RIDERS, riderOrder)];
    const riders = range(SEAT_COUNT).map((index) => getCyclicItem(ridersFromPig, index + turnCount));
    return {
      wheel: { riders, starIndex },
      arrivingRider: getCyclicItem(riders, starIndex - turnCount),
      currentRider: getCyclicItem(riders, starIndex),
      reversedRider: getCyclicItem(riders, starIndex + turnCount),
    };
  },
  // The stand leaves no room for a star at the bottom.
  satisfiesConstraint: ({ turnCount, starIndex }) => turnCount !== 0 && starIndex !== SEAT_COUNT / 2,
  computeAnswer: ({ arrivingRider }) => arrivingRider,
  buildQuestion: ({ wheel, currentRider }) => ({
    text: 'The wheel turns Pig to the top. The star stays still. Which animal stops by it?',
    picture: {
      shapes: scaleShapes(buildWheel(wheel, 0), 0.76),
      description: `A big wheel. Clockwise from the top: ${formatList(wheel.riders)}. The star is next to ${currentRider}.`,
    },
  }),
  buildChoices: ({ wheel, arrivingRider, currentRider, reversedRider }) =>
    uniq([arrivingRider, currentRider, reversedRider, ...wheel.riders.filter((name) => name !== 'Pig')])
      .slice(0, 4)
      .sort()
      .map((name) => ({ id: name, label: name, shapes: [buildCharacterHead({ id: name, name, size: 54 })] })),
  buildHint: ({ wheel, turnCount }) => [
    {
      text: 'How many places must Pig move to reach the top?',
      shapes: buildWheel(wheel, 0, { Pig: 'blue' }),
    },
    {
      text: 'Everyone moves just as far, the same way round.',
      shapes: buildWheel(wheel, 0.3 * Math.sign(turnCount), { Pig: 'blue' }),
    },
  ],
  buildExplanation: ({ wheel, turnCount, arrivingRider }) => {
    const distance = Math.abs(turnCount);
    const distanceText = markBlue(formatCount(distance, 'place'));
    return [
      {
        text: `To reach the top, Pig must move ${distanceText}.`,
        shapes: buildWheel(wheel, 0, { Pig: 'blue' }),
      },
      {
        text: 'Everyone moves just as far, the same way round.',
        frames: range(1, distance).map((count) =>
          buildWheel(wheel, count * Math.sign(turnCount), { Pig: 'blue' }),
        ),
        shapes: buildWheel(wheel, turnCount, { Pig: 'blue' }),
      },
      {
        text: `That brings ${markGreen(arrivingRider)} next to the star.`,
        shapes: buildWheel(wheel, turnCount, { Pig: 'blue', [arrivingRider]: 'green' }),
      },
    ];
  },
  listMistakes: ({ currentRider, reversedRider }) => [
    { answer: currentRider, feedback: 'That animal is next to the star before the wheel turns.' },
    {
      answer: reversedRider,
      feedback:
        reversedRider === 'Pig'
          ? 'Pig stops at the top, not next to the star.'
          : 'That moves the animal one way and Pig the other. Everyone moves the same way.',
    },
  ],
});
