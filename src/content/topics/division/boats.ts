import { range } from 'es-toolkit';

import { buildCharacterHead, CHARACTER_NAMES } from '../../../diagrams/character';
import { buildHighlight } from '../../../diagrams/marks';
import { getSlotCenter } from '../../../diagrams/spacing';
import { arrangeArray } from '../../../diagrams/token-row';
import { getCyclicItem, getItem } from '../../../domain/lists';
import {
  createGroup,
  createLabel,
  createPath,
  createRect,
  getBounds,
  TONES,
  translateShapes,
  type Shape,
} from '../../../scene';

export interface Crossing {
  /** At most 30. */
  animalCount: number;
  /** In [3, 5]. */
  seatCount: number;
}

const HULL_DATA = 'M-76 9H76Q70 29 52 29H-52Q-70 29 -76 9Z';
const SEATS_WIDTH = 140;
const HEAD_SIZE = 29;
const BOAT_LAYOUT = { columnCount: 2, pitch: 160, rowPitch: 50 };

function getSeatX(seatIndex: number, seatCount: number): number {
  return getSlotCenter(seatIndex, seatCount, SEATS_WIDTH);
}

function buildBoat(boatIndex: number, { animalCount, seatCount }: Crossing, isNumbered: boolean): Shape {
  const isPartlyFilled = (boatIndex + 1) * seatCount > animalCount;
  const { main, bright, tint } = TONES[isPartlyFilled ? 'pink' : 'orange'];
  const seats = range(seatCount).map((index) =>
    createRect({
      id: `seat-${index}`,
      x: getSeatX(index, seatCount),
      y: 4,
      width: 17,
      height: 18,
      radius: 6,
      fill: tint,
      stroke: main,
      strokeWidth: 1.5,
    }),
  );
  const children = [
    createRect({ id: 'water', y: 27, width: 156, height: 12, radius: 6, fill: TONES.blue.bright }),
    ...seats,
    createPath({ id: 'hull', data: HULL_DATA, fill: bright, stroke: main, strokeWidth: 1.5 }),
    ...(isNumbered ? [createLabel({ id: 'number', text: boatIndex + 1, y: 20, fontSize: 16 })] : []),
  ];
  return createGroup({ id: `boat-${boatIndex}`, origin: { x: 0, y: 0 }, entrance: 'slide-left', children });
}

/** The animals fill boatCount boats in order. The others wait below, on a pink mat if they cannot fill a boat. */
export function buildBoats(crossing: Crossing, boatCount: number): Shape[] {
  const { animalCount, seatCount } = crossing;
  const boatTokens = range(Math.max(1, boatCount)).map((index) => buildBoat(index, crossing, boatCount > 0));
  const boats = arrangeArray(boatTokens, BOAT_LAYOUT);
  const animals = range(animalCount).map((index) =>
    buildCharacterHead({
      id: `animal-${index}`,
      name: getCyclicItem(CHARACTER_NAMES, index),
      size: HEAD_SIZE,
      arcHeight: 12,
    }),
  );
  const riders = animals.slice(0, boatCount * seatCount).map((animal, index) => {
    const boatIndex = Math.floor(index / seatCount);
    const boat = getItem(boats, boatIndex);
    return {
      ...animal,
      x: boat.x + getSeatX(index % seatCount, seatCount),
      y: boat.y - 2,
      sequenceIndex: boatIndex,
    };
  });
  const waitingRows = arrangeArray(animals.slice(riders.length), { columnCount: 10, pitch: HEAD_SIZE + 2 });
  const waitingAnimals = translateShapes(waitingRows, { y: getBounds(boats).bottom + 25 });
  const isRemainder = waitingAnimals.length > 0 && waitingAnimals.length < seatCount;
  const mats = isRemainder
    ? [buildHighlight({ id: 'remainder', around: waitingAnimals, tone: 'pink', padding: 3 })]
    : [];
  return [...boats, ...mats, ...riders, ...waitingAnimals];
}
