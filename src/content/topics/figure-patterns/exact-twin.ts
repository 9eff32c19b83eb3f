import { buildChoiceReview, sortChoices } from '../../../diagrams/choice-review';
import { FIGURE_NAMES } from '../../../diagrams/figure';
import { buildOutline } from '../../../diagrams/marks';
import { getCyclicItem, getItem } from '../../../domain/lists';
import type { Choice } from '../../../domain/template';
import { getShape, scaleShapes, translateShapes, type Shape } from '../../../scene';
import { defineTemplate } from '../../define-template';
import { buildHouse, describeHouse, SIDES, type House } from './house';
import { PATTERN_TONES } from './panel';

interface Houses {
  twin: House;
  wrongWindow: House;
  wrongDoor: House;
  wrongChimney: House;
}

function listChoices({ twin, wrongWindow, wrongDoor, wrongChimney }: Houses): Choice[] {
  const houses = [twin, wrongWindow, wrongDoor, wrongChimney];
  return sortChoices(
    houses.map((house) => ({
      id: describeHouse(house),
      label: describeHouse(house),
      shapes: buildHouse(house),
    })),
  );
}

function buildComparison(houses: Houses, partId: string, remainingHouses: House[]): Shape[] {
  const original = scaleShapes(buildHouse(houses.twin), 1.7);
  const review = buildChoiceReview(listChoices(houses), remainingHouses.map(describeHouse));
  return [
    ...original,
    buildOutline({ id: 'ring', around: [getShape(original, partId)] }),
    ...translateShapes(review, { y: 112 }),
  ];
}

export const exactTwin = defineTemplate({
  id: 'figure-patterns/exact-twin',
  title: 'Find the twin',
  kind: 'choice',
  params: {
    windowIndex: { min: 0, max: 5 },
    doorIndex: { min: 0, max: 1 },
    chimneyIndex: { min: 0, max: 1 },
    toneIndex: { min: 0, max: 2 },
  },
  deriveModel: ({ windowIndex, doorIndex, chimneyIndex, toneIndex }): Houses => {
    const twin: House = {
      roofTone: getItem(PATTERN_TONES, toneIndex),
      windowFigure: getItem(FIGURE_NAMES, windowIndex),
      doorSide: getItem(SIDES, doorIndex),
      chimneySide: getItem(SIDES, chimneyIndex),
    };
    return {
      twin,
      wrongWindow: { ...twin, windowFigure: getCyclicItem(FIGURE_NAMES, windowIndex + 2) },
      wrongDoor: { ...twin, doorSide: getCyclicItem(SIDES, doorIndex + 1) },
      wrongChimney: { ...twin, chimneySide: getCyclicItem(SIDES, chimneyIndex + 1) },
    };
  },
  computeAnswer: ({ twin }) => describeHouse(twin),
  buildQuestion: ({ twin }) => ({
    text: 'This is Mouse’s house. Which house is exactly the same?',
    picture: { shapes: scaleShapes(buildHouse(twin), 1.5), description: describeHouse(twin) },
  }),
  buildChoices: (houses) => listChoices(houses),
  buildHint: (houses) => {
    const remainingHouses = [houses.twin, houses.wrongDoor, houses.wrongChimney];
    return [
      {
        text: 'Look at one part at a time. Start with the window.',
        shapes: buildComparison(houses, 'window', remainingHouses),
      },
      {
        text: 'Now look at the door. Then look at the chimney.',
        shapes: buildComparison(houses, 'door', remainingHouses),
      },
    ];
  },
  buildExplanation: (houses) => {
    const { twin, wrongDoor, wrongChimney } = houses;
    return [
      {
        text: `The window is a ${twin.windowFigure}. Cross out the house with a different window.`,
        shapes: buildComparison(houses, 'window', [twin, wrongDoor, wrongChimney]),
      },
      {
        text: `The door is on the ${twin.doorSide}. That crosses out one more house.`,
        shapes: buildComparison(houses, 'door', [twin, wrongChimney]),
      },
      {
        text: `The chimney is on the ${twin.chimneySide}. Only one house matches in every part.`,
        shapes: buildComparison(houses, 'chimney', [twin]),
      },
    ];
  },
  listMistakes: ({ wrongWindow, wrongDoor, wrongChimney }) => [
    { answer: describeHouse(wrongWindow), feedback: 'That window has a different shape.' },
    { answer: describeHouse(wrongDoor), feedback: 'That door is on the other side.' },
    { answer: describeHouse(wrongChimney), feedback: 'That chimney is on the other side.' },
  ],
});
