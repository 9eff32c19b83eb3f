import { range } from 'es-toolkit';

import { buildCoin, type CoinValue } from '../../../diagrams/coins';
import { buildHighlight } from '../../../diagrams/marks';
import { arrangeRow } from '../../../diagrams/token-row';
import { createGroup, scaleShapes, sequenceShapes, type Shape } from '../../../scene';
import { buildRunningTotals } from './coin-totals';

export interface CoinPair {
  largeValue: CoinValue;
  smallValue: CoinValue;
}

export function buildPairs({ largeValue, smallValue }: CoinPair, pairCount: number): Shape[] {
  const coins = [
    buildCoin({ id: 'large', value: largeValue }),
    buildCoin({ id: 'small', value: smallValue, y: 44 }),
  ];
  const children = [buildHighlight({ id: 'tray', around: coins, padding: 3 }), ...coins];
  const pairs = arrangeRow(
    range(pairCount).map((index) => createGroup({ id: `pair-${index}`, children })),
    5,
  );
  return sequenceShapes(scaleShapes(pairs, pairCount <= 4 ? 1.3 : 1));
}

export function buildCountedPairs(
  pair: CoinPair & { pairCount: number; pairValue: number },
  visibleCount: number,
): Shape[] {
  const pairs = buildPairs(pair, visibleCount);
  return [
    ...pairs,
    ...buildRunningTotals(
      pairs,
      range(pair.pairCount).map(() => pair.pairValue),
    ),
  ];
}
