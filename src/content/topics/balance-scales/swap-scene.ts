import { range } from 'es-toolkit';

import { buildBalance, type Balance } from '../../../diagrams/balance';
import { buildEquation } from '../../../diagrams/equation';
import { arrangeRow } from '../../../diagrams/token-row';
import {
  createGroup,
  createLabel,
  createRect,
  stackVertically,
  TONES,
  translateShapes,
} from '../../../scene';
import type { Shape, SpriteName, Tone } from '../../../scene';
import { buildFruits, unknownCard } from './pan-items';

const FRUIT_SIZE = 31;
/** The width that a pear or strawberry takes on a pan. The rest of its sprite is a transparent margin. */
const FRUIT_WIDTH = 24;
const CLUE_WIDTH = 154;
const CLUE_X = 81;
const PANEL_Y = -13;
const PANEL_SIZE = { width: 156, height: 102, radius: 10 };
const MAIN_Y = 130;

type ClueName = 'pineapple' | 'pear';

/** Two small balances that give the exchange rates, above a large one that is being solved. */
export interface SwapScene {
  /** The load that balances one pineapple. */
  pineappleLoad: Shape[];
  berriesPerPear: number;
  /** The left load of the large balance. */
  targetLoad: Shape[];
}

function buildPackedFruits(name: SpriteName, count: number, id: string): Shape[] {
  return buildFruits(name, count, FRUIT_SIZE, id).map((fruit) => ({
    ...createGroup({ id: fruit.id, children: [fruit], entrance: 'drop' }),
    localBounds: { ...fruit.localBounds, left: -FRUIT_WIDTH / 2, right: FRUIT_WIDTH / 2 },
  }));
}

export function buildPears(count: number, id = 'pear'): Shape[] {
  return buildPackedFruits('pear', count, id);
}

export function buildBerries(count: number, id: string): Shape[] {
  return buildPackedFruits('strawberry', count, id);
}

function buildClue(clue: Balance & { id: string }, isActive: boolean): Shape[] {
  const fill = TONES[isActive ? 'yellow' : 'grey'].tint;
  const panel = createRect({ id: `${clue.id}-panel`, y: PANEL_Y, ...PANEL_SIZE, fill, entrance: 'fade' });
  return [panel, ...buildBalance({ ...clue, width: CLUE_WIDTH })];
}

function buildClues(scene: SwapScene, activeClue?: ClueName): Shape[] {
  const pineappleClue = {
    id: 'pineapple-clue',
    left: buildFruits('pineapple', 1, 56, 'clue-pineapple'),
    right: scene.pineappleLoad,
  };
  const pearClue = {
    id: 'pear-clue',
    left: buildPears(1, 'single-pear'),
    right: buildBerries(scene.berriesPerPear, 'clue-berry'),
  };
  return [
    ...translateShapes(buildClue(pineappleClue, activeClue === 'pineapple'), { x: -CLUE_X }),
    ...translateShapes(buildClue(pearClue, activeClue === 'pear'), { x: CLUE_X }),
  ];
}

function buildMainBalance(scene: SwapScene, right: Shape[]): Shape[] {
  return translateShapes(buildBalance({ left: scene.targetLoad, right }), { y: MAIN_Y });
}

/** The clues above a picture equation, which is shorter than the large balance. */
export function buildSwapQuestion(scene: SwapScene): Shape[] {
  const equalsSign = createLabel({ id: 'equals', text: '=', fontSize: 32 });
  const equation = arrangeRow([...scene.targetLoad, equalsSign, unknownCard, ...buildBerries(1, 'unit')]);
  return stackVertically([buildClues(scene), equation], 4);
}

export function buildSwapScene(scene: SwapScene, right: Shape[], activeClue?: ClueName): Shape[] {
  return [...buildClues(scene, activeClue), ...buildMainBalance(scene, right)];
}

/** The large balance, with an equation in place of the clues. */
export function buildSwapResult(
  scene: SwapScene,
  right: Shape[],
  equation: { expression: string; result: number },
): Shape[] {
  return [...buildEquation(equation), ...buildMainBalance(scene, right)];
}

/** Strawberries on tinted rectangles, which show that they come from the same swap. */
export function buildBerryGroup(count: number, id: string, tone: Tone): Shape[] {
  const background = createRect({
    id: 'background',
    width: FRUIT_WIDTH,
    height: FRUIT_SIZE - 3,
    fill: TONES[tone].bright,
    opacity: 0.55,
  });
  return buildBerries(count, id).map((berry) =>
    createGroup({ id: berry.id, children: [background, berry], entrance: 'drop' }),
  );
}

/** The right load after each swap of one pear for its strawberries. */
export function listSwapLoads(scene: SwapScene, pearCount: number, otherBerries: Shape[] = []): Shape[][] {
  return range(1, pearCount + 1).map((swapCount) => {
    const berries = range(swapCount).flatMap((index) =>
      buildBerryGroup(scene.berriesPerPear, `swap-${index}`, index % 2 === 0 ? 'pink' : 'yellow'),
    );
    return [...otherBerries, ...berries, ...buildPears(pearCount).slice(swapCount)];
  });
}
