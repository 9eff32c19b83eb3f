import { range } from 'es-toolkit';

import { buildBalance, type Balance } from '../../../diagrams/balance';
import {
  applyMotion,
  createGroup,
  createRect,
  TONES,
  translateShapes,
  type Shape,
  type Tone,
} from '../../../scene';
import { buildFruits } from './pan-items';

export const SMALL_FRUIT_SIZE = 23;
export const PEAR_SIZE = 27;
const CLUE_WIDTH = 148;
const CLUE_X = 82;
const MAIN_Y = 102;

/** Two small balances that give the exchange rates, above a large one that is being solved. */
export interface SwapScene {
  /** The load that balances one pineapple. */
  pineappleLoad: Shape[];
  berriesPerPear: number;
  /** The left load of the large balance. */
  targetLoad: Shape[];
}

export function buildPears(count: number, id = 'pear'): Shape[] {
  return applyMotion(buildFruits('pear', count, count > 3 ? SMALL_FRUIT_SIZE : PEAR_SIZE, id), {
    entrance: 'drop',
  });
}

export function buildBerries(count: number, id: string): Shape[] {
  return applyMotion(buildFruits('strawberry', count, SMALL_FRUIT_SIZE, id), { entrance: 'drop' });
}

function buildClue(clue: Balance & { id: string }, isActive: boolean): Shape[] {
  const fill = TONES[isActive ? 'yellow' : 'grey'].tint;
  const panel = createRect({
    id: `${clue.id}-panel`,
    y: -5,
    width: CLUE_WIDTH + 6,
    height: 80,
    radius: 10,
    fill,
    entrance: 'fade',
  });
  return [panel, ...buildBalance({ ...clue, width: CLUE_WIDTH })];
}

export function buildSwapScene(scene: SwapScene, right: Shape[], activeClue?: 'pineapple' | 'pear'): Shape[] {
  const pineappleClue = {
    id: 'pineapple-clue',
    left: buildFruits('pineapple', 1, 44, 'clue-pineapple'),
    right: scene.pineappleLoad,
  };
  const pearClue = {
    id: 'pear-clue',
    left: buildFruits('pear', 1, PEAR_SIZE, 'single-pear'),
    right: buildBerries(scene.berriesPerPear, 'clue-berry'),
  };
  return [
    ...translateShapes(buildClue(pineappleClue, activeClue === 'pineapple'), { x: -CLUE_X }),
    ...translateShapes(buildClue(pearClue, activeClue === 'pear'), { x: CLUE_X }),
    ...translateShapes(buildBalance({ left: scene.targetLoad, right }), { y: MAIN_Y }),
  ];
}

/** Strawberries on tinted squares, which show that they come from the same swap. */
export function buildBerryGroup(count: number, id: string, tone: Tone): Shape[] {
  const background = createRect({
    id: 'background',
    width: SMALL_FRUIT_SIZE,
    height: SMALL_FRUIT_SIZE - 2,
    fill: TONES[tone].bright,
    opacity: 0.55,
  });
  return buildBerries(count, id).map((berry) =>
    createGroup({ id: berry.id, children: [background, berry], entrance: 'drop' }),
  );
}

/** One frame per pear, in which that pear has been replaced by its strawberries. */
export function buildPearSwaps(scene: SwapScene, pearCount: number, otherBerries: Shape[] = []): Shape[][] {
  return range(1, pearCount + 1).map((swapCount) => {
    const berries = range(swapCount).flatMap((index) =>
      buildBerryGroup(scene.berriesPerPear, `swap-${index}`, index % 2 === 0 ? 'pink' : 'yellow'),
    );
    return buildSwapScene(
      scene,
      [...otherBerries, ...berries, ...buildPears(pearCount).slice(swapCount)],
      'pear',
    );
  });
}
