import { chunk, meanBy } from 'es-toolkit';

import { buildCard } from '../../../diagrams/card';
import { buildCharacter } from '../../../diagrams/character';
import { getItem } from '../../../domain/lists';
import { applyMotion, createRect, TONES, type Shape } from '../../../scene';
import { listBottleRounds, type BottleDeal, type BottleRound } from './bottle-rounds';
import { getBottle } from './bottles';

const ROW_LEFT = -158;
const ROW_WIDTH = 280;
const MAX_BOTTLE_PITCH = 38;
const ROWS_HEIGHT = 192;
/** The space that a bottle and its ring need at scale 1. */
const BOTTLE_CELL = { width: 23, height: 46 };

interface RoundShapes {
  beforeDrinking: Shape[];
  afterDrinking: Shape[];
  /** Rings around the groups of empty bottles that are swapped. */
  swapRings: Shape[];
  /** What stays in the row after the swap: the swapped bottles and the number of drinks. */
  afterSwap: Shape[];
}

function buildRound(deal: BottleDeal, rounds: readonly BottleRound[], roundIndex: number): RoundShapes {
  const { emptyIds, fullIds } = getItem(rounds, roundIndex);
  const pitch = Math.min(MAX_BOTTLE_PITCH, ROW_WIDTH / (deal.fullCount + deal.emptyCount));
  const rowPitch = ROWS_HEIGHT / rounds.length;
  const scale = Math.min(pitch / BOTTLE_CELL.width, rowPitch / BOTTLE_CELL.height);
  const y = roundIndex * rowPitch;
  const slots = [...emptyIds, ...fullIds].map((id, index) => ({
    id: `bottle-${id}`,
    x: ROW_LEFT + (index + 0.5) * pitch,
    y,
    scaleX: scale,
    scaleY: scale,
  }));
  const empties = slots.map((slot, index) => ({
    ...getBottle(index < emptyIds.length ? 'empty' : 'drunk'),
    ...slot,
  }));
  const groups = chunk(empties, deal.swapPrice).filter((group) => group.length === deal.swapPrice);
  const drinkCard = buildCard({
    id: `drinks-${roundIndex}`,
    text: fullIds.length,
    tone: 'orange',
    width: 32,
    height: 36,
    x: 142,
    y,
  });
  return {
    beforeDrinking: slots.map((slot, index) => ({
      ...getBottle(index < emptyIds.length ? 'empty' : 'full'),
      ...slot,
      entrance: 'drop',
    })),
    afterDrinking: [...empties, drinkCard],
    swapRings: groups.map((group, index) =>
      createRect({
        id: `swap-${roundIndex}-${index}`,
        x: meanBy(group, ({ x }) => x),
        y,
        width: group.length * pitch - 3,
        height: 41 * scale,
        radius: 6,
        fill: TONES.blue.tint,
        stroke: TONES.blue.main,
        strokeWidth: 1.5,
        sequenceIndex: index,
      }),
    ),
    afterSwap: [...groups.flat(), drinkCard],
  };
}

/** Lists the frames of each round: empty bottles are grouped, full ones arrive in a new row, and they are drunk. */
export function listBottleFrames(deal: BottleDeal): Shape[][][] {
  const rounds = listBottleRounds(deal).map((_, index, allRounds) => buildRound(deal, allRounds, index));
  const monkey = buildCharacter({ id: 'Monkey', name: 'Monkey', size: 72, x: 74, y: 148 });
  return rounds.map(({ beforeDrinking, afterDrinking }, index) => {
    const swappedRows = rounds
      .slice(0, index)
      .map(({ swapRings, afterSwap }) => [...swapRings, ...afterSwap]);
    const previous = rounds[index - 1];
    const groupingFrames = previous
      ? [[...swappedRows.slice(0, -1).flat(), ...previous.swapRings, ...previous.afterDrinking]]
      : [];
    return [
      ...groupingFrames,
      [...swappedRows.flat(), ...beforeDrinking],
      [...swappedRows.flat(), ...applyMotion(afterDrinking, { syncWord: 'drinks' })],
    ].map((frame) => [monkey, ...frame]);
  });
}
