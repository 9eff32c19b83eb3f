import { chunk, range } from 'es-toolkit';

import { buildArrow } from '../../../diagrams/arrow';
import { buildCharacterHead, CHARACTER_NAMES, type CharacterName } from '../../../diagrams/character';
import { buildBadge } from '../../../diagrams/marks';
import { arrangeRow } from '../../../diagrams/token-row';
import { getCyclicItem } from '../../../domain/lists';
import { createGroup, createPath, createRect, TONES, translateShapes, WHITE } from '../../../scene';
import type { Point, Pose, Shape } from '../../../scene';

const ROWER_NAME: CharacterName = 'Lion';
const HEAD_SIZE = 29;
const MAX_TWO_COLUMN_COUNT = 8;
const BANK_X = 117;
const DOCK_X = 33;
const BOAT_Y = 14;
/** Offsets from the boat. The rower has the first seat. */
const SEATS: Point[] = [
  { x: -23, y: -11 },
  { x: 23, y: -11 },
  { x: 0, y: -11 },
  { x: -13, y: -33 },
  { x: 13, y: -33 },
];

export interface River {
  animalCount: number;
  boatCapacity: number;
}

interface RiverState {
  /** -1 is the starting bank and 1 is the far bank. */
  boatSide: -1 | 1;
  /** Animal 0 is the rower. */
  boatIndexes: readonly number[];
  landedIndexes: readonly number[];
}

/** Lists the indexes of the passengers of each forward crossing. */
export function listPassengerGroups({ animalCount, boatCapacity }: River): number[][] {
  return chunk(range(1, animalCount), boatCapacity - 1);
}

function getBankPose({ animalCount }: River, side: number, index: number): Partial<Pose> {
  const { columnCount, scale } =
    animalCount <= MAX_TWO_COLUMN_COUNT ? { columnCount: 2, scale: 1.25 } : { columnCount: 3, scale: 1 };
  const row = Math.floor(index / columnCount) - (Math.ceil(animalCount / columnCount) - 1) / 2;
  const column = (index % columnCount) - (columnCount - 1) / 2;
  return { x: side * BANK_X + column * 27 * scale, y: row * 28 * scale, scaleX: scale, scaleY: scale };
}

/** Returns a function that positions one set of shapes for any state. */
function createRiverRenderer(river: River): (state: RiverState) => Shape[] {
  const passengerNames = CHARACTER_NAMES.filter((name) => name !== ROWER_NAME);
  const animals = range(river.animalCount).map((index) =>
    buildCharacterHead({
      id: `animal-${index}`,
      name: index === 0 ? ROWER_NAME : getCyclicItem(passengerNames, index),
      size: HEAD_SIZE,
    }),
  );
  const waves = ['M-52 -54', 'M16 -46', 'M-40 58', 'M24 52'].map((start) => `${start}q7 6 14 0q7 6 14 0`);
  const scenery = [
    createRect({
      id: 'banks',
      width: 318,
      height: 148,
      radius: 16,
      fill: TONES.green.tint,
      entrance: 'fade',
    }),
    createRect({ id: 'water', width: 148, height: 148, fill: TONES.blue.bright, entrance: 'fade' }),
    createPath({ id: 'waves', data: waves.join(''), stroke: WHITE, strokeWidth: 2, entrance: 'fade' }),
  ];
  const boat = createPath({
    id: 'boat',
    data: 'M-40 0H40Q36 20 20 20H-20Q-36 20 -40 0ZM-18 2L-2 24l-1 5l6 7l5 -4l-5 -8Z',
    origin: { x: 0, y: 0 },
    y: BOAT_Y,
    fill: TONES.red.bright,
    stroke: TONES.red.main,
    strokeWidth: 2,
  });

  return ({ boatSide, boatIndexes, landedIndexes }) => {
    const boatX = boatSide * DOCK_X;
    const positionedAnimals = animals.map((animal, index) => {
      const seat = SEATS[boatIndexes.indexOf(index)];
      if (seat) return { ...animal, x: boatX + seat.x, y: BOAT_Y + seat.y };
      const side = landedIndexes.includes(index) ? 1 : -1;
      return { ...animal, ...getBankPose(river, side, index), arcHeight: 18 };
    });
    return [...scenery, ...positionedAnimals, { ...boat, x: boatX }];
  };
}

/** All animals on the starting bank, beside the empty boat. */
export function buildRiver(river: River): Shape[] {
  return createRiverRenderer(river)({ boatSide: -1, boatIndexes: [], landedIndexes: [] });
}

function buildCrossingMark(crossingIndex: number): Shape {
  const direction = crossingIndex % 2 === 0 ? 1 : -1;
  const tone = direction > 0 ? 'blue' : 'pink';
  const children = [
    buildBadge({ id: 'badge', text: crossingIndex + 1, tone }),
    ...buildArrow({ id: 'arrow', from: { x: -9 * direction, y: 21 }, to: { x: 9 * direction, y: 21 }, tone }),
  ];
  return createGroup({ id: `crossing-${crossingIndex}`, children });
}

/** Lists the frames of each crossing. A numbered arrow below the river counts it. */
export function listCrossingFrames(river: River): Shape[][][] {
  const renderRiver = createRiverRenderer(river);
  const groups = listPassengerGroups(river);
  const marks = translateShapes(arrangeRow(range(2 * groups.length - 1).map(buildCrossingMark), 6), {
    y: 100,
  });
  return groups.flatMap((passengers, groupIndex) => {
    const isLast = groupIndex === groups.length - 1;
    const loaded = { boatIndexes: [0, ...passengers], landedIndexes: groups.slice(0, groupIndex).flat() };
    const unloaded = {
      boatIndexes: isLast ? [] : [0],
      landedIndexes: [...loaded.landedIndexes, ...loaded.boatIndexes],
    };
    const forwardMarks = marks.slice(0, 2 * groupIndex + 1);
    const forwardFrames = [
      [...renderRiver({ ...loaded, boatSide: -1 }), ...forwardMarks.slice(0, -1)],
      [...renderRiver({ ...loaded, boatSide: 1 }), ...forwardMarks],
      [...renderRiver({ ...unloaded, boatSide: 1 }), ...forwardMarks],
    ];
    if (isLast) return [forwardFrames];
    const returnFrame = [
      ...renderRiver({ ...unloaded, boatSide: -1 }),
      ...marks.slice(0, forwardMarks.length + 1),
    ];
    return [forwardFrames, [returnFrame]];
  });
}
