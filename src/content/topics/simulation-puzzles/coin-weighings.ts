import { difference, range } from 'es-toolkit';

import { buildArrow } from '../../../diagrams/arrow';
import { buildBalance, type BalanceSide } from '../../../diagrams/balance';
import { buildCard } from '../../../diagrams/card';
import { buildBadge } from '../../../diagrams/marks';
import { arrangeArray, arrangeRow } from '../../../diagrams/token-row';
import {
  applyMotion,
  createCircle,
  createGroup,
  DIMMED_OPACITY,
  TONES,
  translateShapes,
} from '../../../scene';
import type { Shape } from '../../../scene';

const COIN_PITCH = 22;
const ASIDE_Y = 60;
const CHAIN_Y = 96;
const CHAIN_PITCH = 68;

export interface Weighing {
  suspectCount: number;
  /** The number of coins on each pan. */
  panCount: number;
  asideCount: number;
  /** The size of the largest pile, which holds the light coin in the worst case. */
  remainingCount: number;
}

/** Splits the suspect coins into three near-equal piles until one coin remains. */
export function listWeighings(suspectCount: number): Weighing[] {
  if (suspectCount === 1) return [];
  const panCount = Math.round(suspectCount / 3);
  const asideCount = suspectCount - 2 * panCount;
  const remainingCount = Math.max(panCount, asideCount);
  return [{ suspectCount, panCount, asideCount, remainingCount }, ...listWeighings(remainingCount)];
}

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
export function buildCoinPile(count: number): Shape[] {
  const coins = arrangeArray(createCoins(count), {
    columnCount: 14,
    pitch: COIN_PITCH,
    rowPitch: -COIN_PITCH,
  });
  return [...buildBalance({ left: [], right: [] }), ...translateShapes(coins, { y: -26 })];
}

/** Two frames: the piles move into place, and then the outcome dims every pile but the largest. */
export function listWeighingFrames({
  suspectCount,
  panCount,
  asideCount,
  remainingCount,
}: Weighing): Shape[][] {
  const isLevel = asideCount > panCount;
  const coins = createCoins(suspectCount);
  // The largest pile has the lowest coin indexes, so its coins keep their ids in the next weighing.
  const judgedCoins = coins.map((coin, index) =>
    index < remainingCount ? coin : { ...coin, opacity: DIMMED_OPACITY },
  );

  function buildFrame(frameCoins: readonly Shape[], heavierSide?: BalanceSide): Shape[] {
    const panCoins = isLevel ? frameCoins.slice(asideCount) : frameCoins.slice(0, 2 * panCount);
    const asideCoins = arrangeRow(difference(frameCoins, panCoins), 1);
    return [
      ...buildBalance({ left: panCoins.slice(0, panCount), right: panCoins.slice(panCount), heavierSide }),
      ...translateShapes(asideCoins, { y: ASIDE_Y }),
    ];
  }
  return [
    buildFrame(coins),
    applyMotion(buildFrame(judgedCoins, isLevel ? undefined : 'right'), { syncWord: 'If' }),
  ];
}

/** Element n is the card of counts[n], with the numbered arrow of the weighing that leads to it. */
export function listChainLinks(counts: readonly number[]): Shape[][] {
  return counts.map((count, index) => {
    const x = (index - (counts.length - 1) / 2) * CHAIN_PITCH;
    const card = buildCard({
      id: `suspects-${index}`,
      text: count,
      tone: 'yellow',
      width: 34,
      height: 34,
      x,
      y: CHAIN_Y,
    });
    if (index === 0) return [card];
    const middleX = x - CHAIN_PITCH / 2;
    const y = CHAIN_Y + 14;
    return [
      ...buildArrow({
        id: `weighing-${index}`,
        from: { x: middleX - 11, y },
        to: { x: middleX + 11, y },
        tone: 'green',
      }),
      buildBadge({ id: `weighing-badge-${index}`, text: index, tone: 'green', x: middleX, y: CHAIN_Y - 7 }),
      card,
    ];
  });
}
