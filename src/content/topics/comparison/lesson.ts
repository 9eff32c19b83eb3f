import { buildCharacterHead } from '../../../diagrams/character';
import { appendEquation, buildEquation } from '../../../diagrams/equation';
import { buildVerdict } from '../../../diagrams/marks';
import { appendNote } from '../../../diagrams/note';
import {
  markBlue,
  markGreen,
  markOrange,
  markPink,
  stackHorizontally,
  stackVertically,
  type Shape,
} from '../../../scene';
import { buildExample } from '../../build-example';
import type { LessonScript, NarratedSection } from '../../lesson-script';
import { gapAfterChanges } from './gap-after-changes';
import { buildGapBars, type Amount } from './gap-bars';
import { buildAmountGraph, buildPairedGraph } from './gap-graph';
import { buildAppleRow, buildMousePile, ending, PIG_APPLE_COUNT, story } from './lesson-story';
import { missingPart } from './missing-part';
import { buildOwnerRow } from './owner-row';
import { totalFromGap } from './total-from-gap';

const mouse: Amount = { name: 'Mouse', value: 8, tone: 'blue' };
const pig: Amount = { name: 'Pig', value: PIG_APPLE_COUNT, tone: 'pink' };
const graph = { amounts: [mouse, pig], icon: 'red-apple', columnCount: 8 } as const;
const bars = buildGapBars([mouse, pig], { gapLabel: 3 });
const gapEquation = {
  id: 'gap-equation',
  expression: `${markBlue(8)} − ${markPink(5)}`,
  result: 3,
  tone: 'orange',
} as const;
const wholeEquation = { expression: `${markPink(5)} + ${markOrange(3)}`, result: 8, tone: 'blue' } as const;

const unsortedApples = [
  buildCharacterHead({ id: 'Mouse', name: 'Mouse', x: -130, y: -20, size: 56 }),
  buildCharacterHead({ id: 'Pig', name: 'Pig', x: -130, y: 62, size: 56 }),
  ...buildMousePile({ x: -43, y: 6 }),
  ...buildAppleRow('Pig', { x: -76, y: 62 }, 54),
];

function appendGapNote(shapes: readonly Shape[], text: string, syncWord?: string): Shape[] {
  return appendNote(shapes, { text, tone: 'orange', syncWord }, 10);
}

const idea: NarratedSection = {
  kind: 'idea',
  steps: [
    { text: 'A long line and a small pile can fool your eyes.', shapes: unsortedApples },
    { text: 'So line the apples up. Start both rows at the same place.', shapes: buildAmountGraph(graph) },
    { text: 'Now give each of Pig’s apples a partner.', shapes: buildPairedGraph(graph) },
    {
      text: `${markOrange(3)} apples have no partner. We call that the ${markOrange('gap')}.`,
      shapes: buildPairedGraph(graph, 'the gap'),
    },
    {
      text: `Mouse has ${markOrange('3 more')}. Pig has ${markOrange('3 fewer')}. It is the same gap!`,
      shapes: appendGapNote(
        appendGapNote(buildPairedGraph(graph, 3), 'Mouse has 3 more'),
        'Pig has 3 fewer',
        'Pig',
      ),
    },
    {
      text: `Bars are quicker to draw than apples. The gap is ${gapEquation.expression} = ${markOrange(3)}.`,
      shapes: appendEquation(bars, gapEquation),
    },
    {
      text: `The short bar and the gap make the long bar. ${wholeEquation.expression} = ${markBlue(8)}.`,
      shapes: appendEquation(appendEquation(bars, gapEquation), wholeEquation),
    },
  ],
};

const owners = buildOwnerRow('red-apple', [
  { ...mouse, note: 10 },
  { ...pig, note: '?' },
]);
const wrongSum = stackHorizontally([
  buildEquation({
    id: 'wrong-sum',
    expression: `${markBlue(10)} + ${markOrange(4)}`,
    result: 14,
    tone: 'red',
  }),
  [buildVerdict({ id: 'verdict', isCorrect: false, syncWord: 14 })],
]);

function buildNextDayBars(pigLabel: string | number): Shape[] {
  const amounts = [
    { ...mouse, value: 10 },
    { ...pig, value: 6, label: pigLabel },
  ];
  return appendGapNote(buildGapBars(amounts, { gapLabel: 4 }), 'Who has more?');
}

const mistake: NarratedSection = {
  kind: 'mistake',
  steps: [
    {
      text: `The next day, Mouse has ${markBlue(10)} apples. She has ${markOrange('4 more')} than Pig.`,
      shapes: appendGapNote(owners, 'Mouse has 4 more', 'She'),
    },
    {
      text: `Pig hears the word more, and adds. ${markBlue(10)} + ${markOrange(4)} = 14. Is that right?`,
      shapes: stackVertically([owners, wrongSum]),
    },
    {
      text: 'Not so fast, Pig! Mouse has more, so your bar is the short one.',
      shapes: buildNextDayBars('?'),
    },
    {
      text: `Take the gap away. Pig has ${markBlue(10)} − ${markOrange(4)} = ${markGreen(6)}.`,
      shapes: appendEquation(buildNextDayBars(6), {
        expression: `${markBlue(10)} − ${markOrange(4)}`,
        result: 6,
      }),
    },
  ],
};

const recap: NarratedSection = {
  kind: 'recap',
  steps: [
    {
      text: 'First ask who has more. Give that one the long bar.',
      frames: [buildPairedGraph(graph)],
      shapes: appendGapNote(buildGapBars([mouse, pig]), 'Who has more?'),
    },
    {
      text: 'Then mark the gap. The picture shows you when to add and when to take away.',
      shapes: appendGapNote(appendGapNote(bars, 'Who has more?'), 'Mark the gap'),
    },
  ],
};

export const lesson: LessonScript = [
  story,
  idea,
  buildExample(missingPart, { tulipCount: 8, sunflowerCount: 12, beeCount: 3 }),
  buildExample(totalFromGap, { rabbitCount: 12, gap: 4, hasPandaMore: 1 }),
  mistake,
  buildExample(gapAfterChanges, { gap: 5, catChangeIndex: 2, dogChangeIndex: 4 }),
  recap,
  ending,
];
