import { chunk, memoize, range } from 'es-toolkit';

import { buildBadge } from '../../../diagrams/marks';
import { getCenteredOffset } from '../../../diagrams/spacing';
import { arrangeArray } from '../../../diagrams/token-row';
import { createGroup, createPath, createRect, INK, TONES, WHITE, type Shape } from '../../../scene';

const RAW_COLOR = '#FFF1C9';
const COOKED_COLOR = '#C9772B';
const CRUST_COLOR = '#9A5A1E';
const PANCAKE_PITCH = 60;
const SIDE_HEIGHT = 9;
const PLATE_COLUMN_COUNT = 5;
const PLATE_ROW_PITCH = 32;
const PLATE_Y = -32;
const TALLY_Y = 68;
const TALLY_SLOT_PITCH = 9;

export interface Kitchen {
  pancakeCount: number;
  panCapacity: number;
}

/** Lists the pancake indexes in the pan for each round. Round-robin order keeps the pan full. */
export function listRounds({ pancakeCount, panCapacity }: Kitchen): number[][] {
  return chunk([...range(pancakeCount), ...range(pancakeCount)], panCapacity);
}

function buildPancake(cookedSideCount: number): Shape {
  const children = [1, -1].map((direction, sideIndex) =>
    createPath({
      id: `side-${sideIndex}`,
      data: `M-27 0q0 ${direction * SIDE_HEIGHT} 10 ${direction * SIDE_HEIGHT}h34q10 0 10 ${-direction * SIDE_HEIGHT}Z`,
      fill: sideIndex < cookedSideCount ? COOKED_COLOR : RAW_COLOR,
      stroke: CRUST_COLOR,
      strokeWidth: 1.5,
    }),
  );
  return createGroup({ id: 'pancake', children, arcHeight: 26 });
}

const getPancake = memoize(buildPancake);

/** The pan on its flames, below one plate for each row of pancakes. */
function buildCookware({ pancakeCount, panCapacity }: Kitchen): Shape {
  const plateWidth = Math.min(pancakeCount, PLATE_COLUMN_COUNT) * PANCAKE_PITCH + 10;
  const plates = range(Math.ceil(pancakeCount / PLATE_COLUMN_COUNT)).map((rowIndex) => {
    const y = PLATE_Y - rowIndex * PLATE_ROW_PITCH;
    return `M${-plateWidth / 2} ${y}h${plateWidth}q-4 7 -18 7h${36 - plateWidth}q-14 0 -18 -7Z`;
  });
  const width = panCapacity * PANCAKE_PITCH;
  const flames = range(-width / 2 + 15, width / 2, 30).map(
    (x) => `M${x} 34q-11 -1 -7 -12l3 4l4 -8l4 8l3 -4q4 11 -7 12Z`,
  );
  const children = [
    createPath({ id: 'plates', data: plates.join(''), fill: TONES.blue.bright }),
    createPath({
      id: 'flames',
      data: flames.join(''),
      fill: TONES.yellow.bright,
      stroke: TONES.red.bright,
      strokeWidth: 2,
    }),
    createPath({ id: 'handle', data: `M${width / 2 + 9} 2l24 -7`, stroke: TONES.red.bright, strokeWidth: 9 }),
    createPath({
      id: 'dish',
      data: `M${-width / 2 - 7} -3q0 18 16 18H${width / 2 - 9}q16 0 16 -18`,
      fill: TONES.grey.tint,
      stroke: INK,
      strokeWidth: 6,
    }),
  ];
  return createGroup({ id: 'cookware', children, entrance: 'fade' });
}

interface CookingState {
  cookedRoundCount: number;
  /** A pancake is upside down when it was in one of this many first rounds. */
  flippedRoundCount: number;
  panIndexes: readonly number[];
}

function buildPancakes(
  kitchen: Kitchen,
  { cookedRoundCount, flippedRoundCount, panIndexes }: CookingState,
): Shape[] {
  const rounds = listRounds(kitchen);
  const cookedIndexes = rounds.slice(0, cookedRoundCount).flat();
  const flippedIndexes = rounds.slice(0, flippedRoundCount).flat();
  const pancakes = range(kitchen.pancakeCount).map((index) => ({
    ...getPancake(cookedIndexes.filter((cookedIndex) => cookedIndex === index).length),
    id: `pancake-${index}`,
    scaleY: flippedIndexes.includes(index) ? -1 : 1,
  }));
  const plateLayout = { columnCount: PLATE_COLUMN_COUNT, pitch: PANCAKE_PITCH, rowPitch: -PLATE_ROW_PITCH };
  return arrangeArray(pancakes, plateLayout).map((pancake, index) => {
    const slotIndex = panIndexes.indexOf(index);
    if (slotIndex < 0) return { ...pancake, y: pancake.y + PLATE_Y - SIDE_HEIGHT - 1 };
    return { ...pancake, x: getCenteredOffset(slotIndex, kitchen.panCapacity, PANCAKE_PITCH), y: 2 };
  });
}

/** The pan on y = 0 after cookedRoundCount rounds. Pancakes that are not in panIndexes lie in rows above it. */
export function buildKitchen(
  kitchen: Kitchen,
  cookedRoundCount = 0,
  panIndexes: readonly number[] = [],
): Shape[] {
  return [
    buildCookware(kitchen),
    ...buildPancakes(kitchen, { cookedRoundCount, flippedRoundCount: cookedRoundCount, panIndexes }),
  ];
}

/** One numbered stack per round, with a bar for each cooked side and an outline for each unused slot. */
export function buildRoundTally(kitchen: Kitchen): Shape[] {
  const rounds = listRounds(kitchen);
  return rounds.map((round, roundIndex) => {
    const slots = range(kitchen.panCapacity).map((slotIndex) =>
      createRect({
        id: `slot-${slotIndex}`,
        y: slotIndex * TALLY_SLOT_PITCH,
        width: 34,
        height: 7,
        radius: 3.5,
        fill: slotIndex < round.length ? COOKED_COLOR : WHITE,
        stroke: CRUST_COLOR,
        strokeWidth: 1,
      }),
    );
    const children = [buildBadge({ id: 'badge', text: roundIndex + 1, y: -17, tone: 'purple' }), ...slots];
    const x = getCenteredOffset(roundIndex, rounds.length, 44);
    return createGroup({ id: `round-${roundIndex}`, origin: { x: 0, y: 0 }, x, y: TALLY_Y, children });
  });
}

/** Two frames per round: its pancakes land in the pan with a raw side down, and then that side turns brown. */
export function listCookingFrames(kitchen: Kitchen): Shape[][] {
  const cookware = buildCookware(kitchen);
  const tally = buildRoundTally(kitchen);
  return listRounds(kitchen).flatMap((panIndexes, roundIndex) =>
    [roundIndex, roundIndex + 1].map((cookedRoundCount) => [
      cookware,
      ...buildPancakes(kitchen, { cookedRoundCount, flippedRoundCount: roundIndex, panIndexes }),
      ...tally.slice(0, cookedRoundCount),
    ]),
  );
}
