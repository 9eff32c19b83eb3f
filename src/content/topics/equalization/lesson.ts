import { buildBarModel, type BarSegment } from '../../../diagrams/bar-model';
import { createCalculation } from '../../../diagrams/calculation';
import { buildCharacterHead } from '../../../diagrams/character';
import { appendEquation } from '../../../diagrams/equation';
import { appendNote } from '../../../diagrams/note';
import { markOrange, markPurple, type Motion, type Shape } from '../../../scene';
import { buildExample } from '../../build-example';
import type { LessonScript, NarratedSection } from '../../lesson-script';
import { buildAcornRows, type AcornRows } from './acorn-rows';
import { fairGift } from './fair-gift';
import { gapAfterGift } from './gap-after-gift';
import { BEAR_COUNT, ending, MOUSE_COUNT, story } from './lesson-story';
import { buildGapBracket } from './row-spans';
import { startFromTotal } from './start-from-total';

/** The story's acorns after a gift from Bear, with a bracket over the remaining gap. */
function buildStoryRows(giftCount: number, motion: Motion = {}): Shape[] {
  const bearCount = BEAR_COUNT - giftCount;
  const mouseCount = MOUSE_COUNT + giftCount;
  const model: AcornRows = {
    rows: [
      { name: 'Bear', startCount: BEAR_COUNT, endCount: bearCount },
      { name: 'Mouse', startCount: MOUSE_COUNT, endCount: mouseCount },
    ],
    columnCount: BEAR_COUNT,
  };
  const rows = buildAcornRows(model, giftCount, motion);
  const count = Math.abs(bearCount - mouseCount);
  if (count === 0) return rows;
  const startIndex = Math.min(bearCount, mouseCount);
  return [...rows, ...buildGapBracket(model, { startIndex, count, label: `gap ${count}`, ...motion })];
}

const halfGap = createCalculation(`${markOrange(6)} ÷ 2`, 3);
const rule = { text: 'Give 1: the gap closes by 2' };

const idea: NarratedSection = {
  kind: 'idea',
  steps: [
    { text: `Line the acorns up. The gap between the rows is ${markOrange(6)}.`, shapes: buildStoryRows(0) },
    {
      text: 'Let just one acorn hop. Bear’s row shrinks, and Mouse’s row grows.',
      shapes: buildStoryRows(1, { syncWord: 'hop' }),
    },
    {
      text: `Both rows change, so one hop closes the gap by ${markPurple(2)}.`,
      shapes: appendNote(buildStoryRows(1), rule),
    },
    {
      text: `Hop again, and the gap is only ${markOrange(2)}.`,
      shapes: appendNote(buildStoryRows(2, { sequenceIndex: 0 }), rule),
    },
    {
      text: `One more hop, and it is fair! The gift is half the gap. ${halfGap.text}.`,
      shapes: appendEquation(buildStoryRows(3, { sequenceIndex: 0 }), halfGap),
    },
  ],
};

const mistake: NarratedSection = {
  kind: 'mistake',
  steps: [
    {
      text: 'Remember Bear’s mistake? He gave away the whole gap.',
      frames: [buildStoryRows(0)],
      shapes: buildStoryRows(6, { syncWord: 'gave' }),
    },
    {
      text: 'That only swaps who has more. The gap is as big as before!',
      shapes: appendNote(buildStoryRows(6), { text: 'Whole gap: not fair', tone: 'red' }),
    },
    {
      text: 'Bear must keep half of the extra acorns for himself.',
      shapes: appendNote(buildStoryRows(3), { text: 'Half the gap: fair', tone: 'green' }),
    },
  ],
};

function buildBars(bearExtras: BarSegment[], mouseExtras: BarSegment[]): Shape[] {
  const bearBar: BarSegment = { id: 'Bear-bar', value: 30, label: 30, tone: 'blue' };
  const mouseBar: BarSegment = { ...bearBar, id: 'Mouse-bar', tone: 'pink' };
  const bars = [
    {
      heading: buildCharacterHead({ id: 'Bear-head', name: 'Bear', size: 40 }),
      segments: [bearBar, ...bearExtras],
    },
    {
      heading: buildCharacterHead({ id: 'Mouse-head', name: 'Mouse', size: 40 }),
      segments: [mouseBar, ...mouseExtras],
    },
  ];
  return appendNote(buildBarModel({ bars, maxValue: 50 }), { text: 'Find the gap', tone: 'orange' });
}

const keptHalf: BarSegment = { id: 'kept-half', value: 10, label: 10, tone: 'orange', entrance: 'fade' };
const givenHalf: BarSegment = { ...keptHalf, id: 'given-half', arcHeight: 20 };

const recap: NarratedSection = {
  kind: 'recap',
  steps: [
    {
      text: 'For big numbers, draw bars. First find the gap.',
      shapes: buildBars([{ id: 'extra', value: 20, label: 20, tone: 'orange', syncWord: 'First' }], []),
    },
    {
      text: 'Cut the gap in half. Keep one half, and give the other.',
      frames: [buildBars([keptHalf, givenHalf], [])],
      shapes: appendNote(buildBars([keptHalf], [{ ...givenHalf, syncWord: 'give' }]), {
        text: 'Give half of it',
        tone: 'green',
        syncWord: 'give',
      }),
    },
  ],
};

export const lesson: LessonScript = [
  story,
  idea,
  buildExample(fairGift, { pigCount: 12, giftCount: 4 }),
  mistake,
  buildExample(gapAfterGift, { gap: 9, giftCount: 2 }),
  buildExample(startFromTotal, { equalCount: 12, giftCount: 3, isGiverAsked: 1 }),
  recap,
  ending,
];
