import { difference, range } from 'es-toolkit';

import { buildBalance, type BalanceSide } from '../../../diagrams/balance';
import { buildHighlight } from '../../../diagrams/marks';
import { arrangeArray, arrangeRow } from '../../../diagrams/token-row';
import {
  applyMotion,
  createCircle,
  createGroup,
  DIMMED_OPACITY,
  scaleShapes,
  TONES,
  translateShapes,
} from '../../../scene';
import type { Shape } from '../../../scene';
import type { Weighing } from './weighing-plan';

const COIN_PITCH = 22;
const PILE_PITCH = 107;
const PILE_Y = -26;
const ASIDE_Y = 60;

function createCoins(count: number): Shape[] {
  const children = [
    createCircle({
      id: 'disc',
      radius: 9.5,
      fill: TONES.yellow.bright,
      stroke: TONES.yellow.main,
      strokeWidth: 1.5,
    }),
    createCircle({ id: 'stamp', radius: 5, fill: TONES.yellow.tint }),
  ];
  const coin = createGroup({ id: 'coin', children });
  return range(count).map((index) => ({ ...coin, id: `coin-${index}` }));
}

/** The coins in rows above the empty balance. */
export function buildCoinPile(count: number, heavierSide?: BalanceSide): Shape[] {
  const coins = arrangeArray(createCoins(count), {
    columnCount: 14,
    pitch: COIN_PITCH,
    rowPitch: -COIN_PITCH,
  });
  return [...buildBalance({ left: [], right: [], heavierSide }), ...translateShapes(coins, { y: PILE_Y })];
}

/** The largest pile gets the lowest coin indexes, so its coins keep their ids in the next weighing. */
function splitCoins(
  coins: readonly Shape[],
  { panCount, asideCount }: Weighing,
): Record<BalanceSide | 'aside', Shape[]> {
  const panCoins = asideCount > panCount ? coins.slice(asideCount) : coins.slice(0, 2 * panCount);
  return {
    left: panCoins.slice(0, panCount),
    right: panCoins.slice(panCount),
    aside: difference(coins, panCoins),
  };
}

/** The three piles of a weighing, each on a panel above the empty balance. */
export function buildThreePiles(weighing: Weighing): Shape[] {
  const { left, right, aside } = splitCoins(createCoins(weighing.candidateCount), weighing);
  const piles = [left, aside, right].map((coins, index) => {
    const rows = arrangeArray(coins, { columnCount: 5, pitch: COIN_PITCH, rowPitch: -COIN_PITCH });
    return translateShapes(scaleShapes(rows, 0.85), { x: (index - 1) * PILE_PITCH, y: PILE_Y });
  });
  const panels = piles.map((around, index) => buildHighlight({ id: `pile-${index}`, around, tone: 'blue' }));
  return [
    ...buildBalance({ left: [], right: [] }),
    ...applyMotion([...panels, ...piles.flat()], { syncWord: 'make' }),
  ];
}

/** Two frames: the piles move to their positions, and then the outcome dims every pile but the largest. */
export function listWeighingFrames(weighing: Weighing): Shape[][] {
  const isLevel = weighing.asideCount > weighing.panCount;
  const coins = createCoins(weighing.candidateCount);
  const outcomeCoins = coins.map((coin, index) =>
    index < weighing.remainingCount ? coin : { ...coin, opacity: DIMMED_OPACITY },
  );

  function buildFrame(frameCoins: readonly Shape[], heavierSide?: BalanceSide): Shape[] {
    const { left, right, aside } = splitCoins(frameCoins, weighing);
    return [
      ...buildBalance({ left, right, heavierSide }),
      ...translateShapes(arrangeRow(aside, 1), { y: ASIDE_Y }),
    ];
  }
  return [
    buildFrame(coins),
    applyMotion(buildFrame(outcomeCoins, isLevel ? undefined : 'right'), { syncWord: 'If' }),
  ];
}
