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
  correctHouse: House;
  wrongWindow: House;
  wrongDoor: House;
  wrongChimney: House;
}

function listChoices({ correctHouse, wrongWindow, wrongDoor, wrongChimney }: Houses): Choice[] {
  const houses = [correctHouse, wrongWindow, wrongDoor, wrongChimney];
  return sortChoices(
    houses.map((house) => ({
      id: describeHouse(house),
      label: describeHouse(house),
      shapes: buildHouse(house),
    })),
  );
}

function buildComparison(houses: Houses, partId: string, remainingHouses: House[]): Shape[] {
  const original = scaleShapes(buildHouse(houses.correctHouse), 1.7);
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
    const correctHouse: House = {
      roofTone: getItem(PATTERN_TONES, toneIndex),
      windowFigure: getItem(FIGURE_NAMES, windowIndex),
      doorSide: getItem(SIDES, doorIndex),
      chimneySide: getItem(SIDES, chimneyIndex),
    };
    return {
      correctHouse,
      wrongWindow: { ...correctHouse, windowFigure: getCyclicItem(FIGURE_NAMES, windowIndex + 2) },
      wrongDoor: { ...correctHouse, doorSide: getCyclicItem(SIDES, doorIndex + 1) },
      wrongChimney: { ...correctHouse, chimneySide: getCyclicItem(SIDES, chimneyIndex + 1) },
    };
  },
  computeAnswer: ({ correctHouse }) => describeHouse(correctHouse),
  buildQuestion: ({ correctHouse }) => ({
    text: 'This is Mouse’s house. Which house is exactly the same?',
    picture: { shapes: scaleShapes(buildHouse(correctHouse), 1.5), description: describeHouse(correctHouse) },
  }),
  buildChoices: (houses) => listChoices(houses),
  buildHint: (houses) => {
    const remainingHouses = [houses.correctHouse, houses.wrongDoor, houses.wrongChimney];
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
    const { correctHouse, wrongDoor, wrongChimney } = houses;
    return [
      {
        text: `The window is a ${correctHouse.windowFigure}. Cross out the house with a different window.`,
        shapes: buildComparison(houses, 'window', [correctHouse, wrongDoor, wrongChimney]),
      },
      {
        text: `The door is on the ${correctHouse.doorSide}. That crosses out one more house.`,
        shapes: buildComparison(houses, 'door', [correctHouse, wrongChimney]),
      },
      {
        text: `The chimney is on the ${correctHouse.chimneySide}. Only one house matches in every part.`,
        shapes: buildComparison(houses, 'chimney', [correctHouse]),
      },
    ];
  },
  listMistakes: ({ wrongWindow, wrongDoor, wrongChimney }) => [
    { answer: describeHouse(wrongWindow), feedback: 'That window has a different shape.' },
    { answer: describeHouse(wrongDoor), feedback: 'That door is on the other side.' },
    { answer: describeHouse(wrongChimney), feedback: 'That chimney is on the other side.' },
  ],
});
