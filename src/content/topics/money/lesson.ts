import { buildCharacterHead } from '../../../diagrams/character';
import { buildCoin, buildCoins, COIN_STYLES, type CoinValue } from '../../../diagrams/coins';
import { buildCounterArray } from '../../../diagrams/counter-array';
import { buildVerdict } from '../../../diagrams/marks';
import { appendNote } from '../../../diagrams/note';
import { arrangeArray, arrangeRow } from '../../../diagrams/token-row';
import { getItem } from '../../../domain/lists';
import {
  createLabel,
  markGreen,
  scaleShapes,
  sequenceShapes,
  translateShapes,
  type Shape,
} from '../../../scene';
import { buildExample } from '../../build-example';
import type { LessonScript, NarratedSection } from '../../lesson-script';
import { buildRunningTotals } from './coin-totals';
import { equalCoinCounts } from './equal-coin-counts';
import { ending, MOUSE_COINS, PIG_COINS, story } from './lesson-story';
import { priceFromShortfalls } from './price-from-shortfalls';
import { purseValue } from './purse-value';

const SAMPLE_VALUES: CoinValue[] = [1, 2, 5, 10, 20];
const DOT_PITCH = 15;

const samples = scaleShapes(
  arrangeArray(buildCoins('sample', SAMPLE_VALUES), { columnCount: 5, pitch: 50 }),
  1.25,
);
const sampleDots = SAMPLE_VALUES.map((value, index) => {
  const rowCount = Math.min(value, 5);
  return buildCounterArray({
    id: `dots-${value}`,
    rowCount,
    columnCount: value / rowCount,
    pitch: DOT_PITCH,
    tone: COIN_STYLES[value].tone,
    x: getItem(samples, index).x,
    y: 42 + (rowCount * DOT_PITCH) / 2,
    sequenceIndex: index,
  });
});

const smallCoins = scaleShapes(arrangeRow(buildCoins('small', [1, 1, 1, 1, 1])), 1.5);
const exchange = [
  ...sequenceShapes(smallCoins),
  createLabel({ id: 'equals', text: '=', y: 50, fontSize: 36, syncWord: 'same' }),
  buildCoin({ id: 'sample-2', value: 5, y: 104, scaleX: 1.7, scaleY: 1.7 }),
];

const MIXED_VALUES: CoinValue[] = [20, 10, 5, 1];
const mixedCoins = buildCoins('mixed', MIXED_VALUES);
const unsortedCoins = translateShapes(
  scaleShapes(arrangeRow([2, 0, 3, 1].map((index) => getItem(mixedCoins, index))), 1.6),
  { y: 30 },
);
const sortedCoins = sequenceShapes(translateShapes(scaleShapes(arrangeRow(mixedCoins), 1.6), { y: 30 }), {
  arcHeight: 24,
});
const countedCoins = appendNote([...sortedCoins, ...buildRunningTotals(sortedCoins, MIXED_VALUES)], {
  text: '36¢ in all',
  tone: 'green',
  syncWord: 36,
});

const idea: NarratedSection = {
  kind: 'idea',
  steps: [
    { text: 'Look closely. Every coin has a number on its face.', shapes: sequenceShapes(samples) },
    { text: 'The number tells how many cents the coin is worth.', shapes: [...samples, ...sampleDots] },
    {
      text: 'The little sign after the number means cents.',
      shapes: appendNote([...samples, ...sampleDots], { text: '¢ means cents', syncWord: 'sign' }),
    },
    { text: 'Five 1-cent coins buy the same as just one 5-cent coin.', shapes: exchange },
    { text: 'To count money, put the biggest coin first.', frames: [unsortedCoins], shapes: sortedCoins },
    { text: `Then add on each coin: 20, 30, 35, ${markGreen(36)} cents.`, shapes: countedCoins },
  ],
};

function buildOwnerRow(
  name: 'Pig' | 'Mouse',
  values: readonly CoinValue[],
  y: number,
): { coins: Shape[]; totals: Shape[] } {
  const row = translateShapes(scaleShapes(arrangeRow(buildCoins(name, values), 4), 1.15), { x: 22, y });
  return {
    coins: [buildCharacterHead({ id: `${name}-head`, name, size: 52, x: -132, y }), ...row],
    totals: buildRunningTotals(row, values),
  };
}

const pigRow = buildOwnerRow('Pig', PIG_COINS, 0);
const mouseRow = buildOwnerRow('Mouse', MOUSE_COINS, 88);
const bothRows = [...pigRow.coins, ...mouseRow.coins];
const countedRows = [
  ...bothRows,
  ...pigRow.totals,
  ...mouseRow.totals,
  buildVerdict({ id: 'verdict', isCorrect: true, x: 104, y: 88, syncWord: 15 }),
];

const mistake: NarratedSection = {
  kind: 'mistake',
  steps: [
    {
      text: 'Pig thought that more coins must mean more money.',
      shapes: appendNote(bothRows, { text: 'More coins, more money?', tone: 'red' }),
    },
    {
      text: `But add up what they are worth. Pig has only ${markGreen(8)} cents.`,
      shapes: appendNote([...bothRows, ...pigRow.totals], { text: 'Pig has only 8¢', syncWord: 'only' }),
    },
    {
      text: `Mouse has 10 + 5 = ${markGreen(15)} cents. Fewer coins, but more money!`,
      shapes: appendNote(countedRows, { text: '15¢ is more than 8¢', tone: 'green', syncWord: 'Fewer' }),
    },
  ],
};

const recap: NarratedSection = {
  kind: 'recap',
  steps: [
    {
      text: 'Remember: count what the coins are worth, not how many there are.',
      shapes: [...samples, ...sampleDots],
    },
    {
      text: 'Start with the biggest coin, and add on the rest.',
      frames: [unsortedCoins],
      shapes: countedCoins,
    },
  ],
};

export const lesson: LessonScript = [
  story,
  idea,
  mistake,
  buildExample(purseValue, {
    fiftyCount: 0,
    twentyCount: 1,
    tenCount: 2,
    fiveCount: 1,
    twoCount: 1,
    oneCount: 0,
  }),
  buildExample(equalCoinCounts, { coinPairIndex: 2, pairCount: 4 }),
  buildExample(priceFromShortfalls, { catShortfall: 12, dogShortfall: 8 }),
  recap,
  ending,
];
