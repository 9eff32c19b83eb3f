import { range } from 'es-toolkit';

import { buildCoin, buildCoins, type CoinValue } from '../../../diagrams/coins';
import { buildHighlight } from '../../../diagrams/marks';
import { arrangeRow } from '../../../diagrams/token-row';
import {
  createGroup,
  createLabel,
  scaleShapes,
  sequenceShapes,
  translateShapes,
  type Shape,
} from '../../../scene';
import { buildRunningTotals } from './coin-totals';
import { buildPurse } from './purse';

export interface CoinPair {
  largeValue: CoinValue;
  smallValue: CoinValue;
}

/** A purse with one coin of each value and a label for the hidden coins. */
export function buildSamplePurse({ largeValue, smallValue }: CoinPair): Shape[] {
  const samples = scaleShapes(arrangeRow(buildCoins('sample', [largeValue, smallValue])), 1.2);
  return [
    buildPurse(180, 104),
    ...translateShapes(samples, { y: -12 }),
    createLabel({ id: 'hidden-coins', text: 'and more…', y: 32, fontSize: 18 }),
  ];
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
