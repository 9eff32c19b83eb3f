import { appendNote } from '../../../diagrams/note';
import { getItem } from '../../../domain/lists';
import { markGreen, markPink, type Step } from '../../../scene';
import { defineTemplate } from '../../define-template';
import { isOdd } from './euler-graph';
import { decodeTour, listRoomVertices, ROOMS, type Tour } from './floor-plan';
import { buildFloorPlan, buildPassageArrows, buildTourLines, getRoomLetter } from './floor-plan-picture';
import { buildDegreeBadges, buildOddRings, CHOICE_LETTERS } from './graph-picture';

function buildHintSteps(tour: Tour): Step[] {
  const plan = buildFloorPlan(tour, true);
  const vertices = listRoomVertices(tour);
  const evenRoomIndex = vertices.findIndex((vertex) => !isOdd(vertex));
  const endVertices = [getItem(vertices, getItem(tour.roomIndices, -1))];
  return [
    {
      text: 'Passing through a room uses 2 doors: one in, one out.',
      shapes: [...plan, ...buildPassageArrows(tour, evenRoomIndex)],
    },
    {
      text: `Starting or ending in a room uses one more. That makes an ${markPink('odd')} number of doors.`,
      shapes: [...plan, ...buildDegreeBadges(endVertices), ...buildOddRings(endVertices)],
    },
  ];
}

export const startingRoom = defineTemplate({
  id: 'euler-paths/starting-room',
  title: 'Through every door',
  kind: 'choice',
  params: {
    startIndex: { min: 0, max: ROOMS.length - 1 },
    tourCode: { min: 0, max: 9999 },
    doorCount: { min: 7, max: 9 },
  },
  variableWords: CHOICE_LETTERS,
  deriveModel: ({ startIndex, tourCode, doorCount }) => {
    const tour = decodeTour(startIndex, tourCode, doorCount);
    return { tour, vertices: listRoomVertices(tour) };
  },
  satisfiesConstraint: ({ tour, vertices, doorCount }) =>
    tour.doors.length === doorCount && vertices.some(isOdd) && vertices.every(({ degree }) => degree >= 2),
  computeAnswer: ({ tour, startIndex }) => getRoomLetter(tour, startIndex),
  buildChoices: () => CHOICE_LETTERS.map((letter) => ({ id: letter, label: `Room ${letter}` })),
  buildQuestion: ({ tour }) => ({
    text: 'Monkey goes through every yellow door of the space station exactly once. Monkey ends in the room with the rocket. Which room did Monkey start in?',
    picture: {
      shapes: buildFloorPlan(tour, false),
      description: 'A plan of rooms A, B, C, D and a rocket room, with doors between them.',
    },
  }),
  buildHint: ({ tour }) => buildHintSteps(tour),
  buildExplanation: ({ tour, vertices, startIndex }) => {
    const plan = buildFloorPlan(tour, true);
    const counts = [...buildDegreeBadges(vertices), ...buildOddRings(vertices)];
    const letter = getRoomLetter(tour, startIndex);
    return [
      ...buildHintSteps(tour),
      {
        text: `Count the doors of every room. The other odd one is room ${markGreen(letter)}.`,
        shapes: [...plan, ...counts],
      },
      {
        text: `So Monkey started in room ${markGreen(letter)}.`,
        shapes: appendNote([...plan, ...buildTourLines(tour), ...counts], {
          text: `Start in room ${letter}`,
          tone: 'green',
        }),
      },
    ];
  },
  listMistakes: () =>
    CHOICE_LETTERS.map((answer) => ({
      answer,
      feedback: 'That room has an even number of doors, so Monkey only passed through.',
    })),
});
