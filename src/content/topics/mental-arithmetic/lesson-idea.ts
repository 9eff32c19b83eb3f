import { chunk, range } from 'es-toolkit';

import { appendEquation } from '../../../diagrams/equation';
import { arrangeArray, arrangeRow, createSpriteTokens } from '../../../diagrams/token-row';
import { getItem } from '../../../domain/lists';
import {
  createRect,
  createSprite,
  markBlue,
  markGreen,
  markPink,
  sequenceShapes,
  TONES,
  translateShapes,
} from '../../../scene';
import type { Shape, Tone } from '../../../scene';
import type { NarratedSection } from '../../lesson-script';
import { BASKET_COUNTS } from './lesson-story';
import { buildTermBracket, buildTermRow, createTerms, type Term } from './term-row';

const PAIRED_COUNTS = [7, 3, 6, 4, 9, 1];
const PAIRED_TONES: Tone[] = ['blue', 'blue', 'pink', 'pink', 'orange', 'orange'];
const TRAY_LAYOUT = { columnCount: 5, pitch: 60 };
const FILLED_CELL_COUNT = 7;

const trayCells = range(10).map((index) => {
  const { tint, bright } = TONES[index < FILLED_CELL_COUNT ? 'blue' : 'pink'];
  return createRect({
    id: `cell-${index}`,
    width: 55,
    height: 55,
    radius: 12,
    fill: tint,
    stroke: bright,
    entrance: 'fade',
  });
});
const tray = arrangeArray(trayCells, TRAY_LAYOUT);
const berries = arrangeArray(
  createSpriteTokens({ id: 'berry', name: 'strawberry', count: 10, size: 44 }),
  TRAY_LAYOUT,
);
const firstBerries = berries.slice(0, FILLED_CELL_COUNT);
const partnerBerries = berries.slice(FILLED_CELL_COUNT);
const waitingBerries = translateShapes(arrangeRow(partnerBerries), { y: 124 });

function createBasketTerm(count: number): Term {
  return { id: `basket-${count}`, value: count, tone: getItem(PAIRED_TONES, PAIRED_COUNTS.indexOf(count)) };
}

function buildSnailRow(terms: readonly Term[], fontSize = 19.5): Shape[] {
  return [
    createSprite({ id: 'snail', name: 'snail', y: -72, size: 84 }),
    ...buildTermRow(terms, { fontSize }),
  ];
}

const pairedTerms = PAIRED_COUNTS.map(createBasketTerm);
const pairedRow = buildSnailRow(pairedTerms);
export const mixedRow = buildSnailRow(BASKET_COUNTS.map(createBasketTerm));
export const bracketedRow = [
  ...pairedRow,
  ...chunk(pairedTerms, 2).flatMap((pair) => buildTermBracket(pairedRow, pair, 10)),
];

const splitTerms = createTerms([20, 7, 3, 10], [undefined, 'blue', 'blue']);
const splitRow = buildSnailRow(splitTerms, 26);
const bracketedSplitRow = [...splitRow, ...buildTermBracket(splitRow, splitTerms.slice(1, 3), 10)];
const wholeTerms: Term[] = [
  { ...getItem(splitTerms, 0), value: 27 },
  { ...getItem(splitTerms, -1), value: 13 },
];

export const idea: NarratedSection = {
  kind: 'idea',
  steps: [
    {
      text: `Here is her secret. ${markBlue(7)} strawberries need ${markPink(3)} more to fill this tray.`,
      shapes: [...tray, ...sequenceShapes(firstBerries), ...sequenceShapes(waitingBerries, { syncWord: 3 })],
    },
    {
      text: `${markBlue(7)} + ${markPink(3)} = ${markGreen(10)}. Numbers that make ten are friends!`,
      shapes: appendEquation([...tray, ...firstBerries, ...sequenceShapes(partnerBerries)], {
        expression: `${markBlue(7)} + ${markPink(3)}`,
        result: 10,
      }),
    },
    { text: 'Snail saw more friends in the baskets: 6 and 4, then 9 and 1.', shapes: mixedRow },
    { text: 'She put the friends side by side. Each pair makes 10.', shapes: bracketedRow },
    {
      text: `And tens are easy to add. 10 + 10 + 10 = ${markGreen(30)}.`,
      shapes: appendEquation(bracketedRow, { expression: '10 + 10 + 10', result: 30 }),
    },
    { text: 'Big numbers have friends too. Look at 27 and 13.', shapes: buildSnailRow(wholeTerms, 26) },
    {
      text: `Their ones make a new ten. 20 + ${markBlue(10)} + 10 = ${markGreen(40)}.`,
      shapes: appendEquation(bracketedSplitRow, { expression: `20 + ${markBlue(10)} + 10`, result: 40 }),
    },
  ],
};
