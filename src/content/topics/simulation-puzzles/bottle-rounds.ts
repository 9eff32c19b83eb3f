import { range } from 'es-toolkit';

/** Bottles are numbered in the order in which they are obtained. */
export interface BottleRound {
  emptyIds: number[];
  fullIds: number[];
}

export interface BottleDeal {
  fullCount: number;
  emptyCount: number;
  /** The number of empty bottles that buy one full bottle. */
  swapPrice: number;
}

/** Lists the available bottles at the start and after each round of swaps. */
export function listBottleRounds({ fullCount, emptyCount, swapPrice }: BottleDeal): BottleRound[] {
  const rounds: BottleRound[] = [];
  let round: BottleRound = {
    emptyIds: range(emptyCount),
    fullIds: range(emptyCount, emptyCount + fullCount),
  };
  while (round.fullIds.length > 0) {
    rounds.push(round);
    const ids = [...round.emptyIds, ...round.fullIds];
    const swapCount = Math.floor(ids.length / swapPrice);
    const nextId = Math.max(...ids) + 1;
    round = { emptyIds: ids.slice(swapCount * swapPrice), fullIds: range(nextId, nextId + swapCount) };
  }
  return rounds;
}
