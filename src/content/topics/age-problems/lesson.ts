import { range } from 'es-toolkit';

import { createCalculation, type Calculation } from '../../../diagrams/calculation';
import { buildPill } from '../../../diagrams/card';
import { buildVerdict } from '../../../diagrams/marks';
import { markBlue, markOrange, markPink, markPurple, type Shape, type Tone } from '../../../scene';
import { buildExample } from '../../build-example';
import type { LessonScript, NarratedSection } from '../../lesson-script';
import { ageWhenOtherReaches } from './age-when-other-reaches';
import { buildCandleChart, formatTime, PANEL_POSITION, type CandleChart } from './candle-chart';
import { AGE_GAP, CAT_AGE, ending, story } from './lesson-story';
import { yearsToMultiple } from './years-to-multiple';
import { yearsUntilTotal } from './years-until-total';

const LION = { name: 'Lion', tone: 'blue' } as const;
const CAT = { name: 'Cat', tone: 'pink' } as const;

/** The candles after yearCount years, with the gap as a segment of its own. */
function createChart(yearCount: number): CandleChart {
  return {
    candles: [
      { ...LION, baseAge: CAT_AGE, addedYears: yearCount, gap: AGE_GAP },
      { ...CAT, baseAge: CAT_AGE, addedYears: yearCount },
    ],
    maxAge: 8,
    time: formatTime(yearCount),
  };
}

/** The candles with each present age as one segment. */
function createChartWithoutGap(lionYears: number, catYears = lionYears): CandleChart {
  const candles = [
    { ...LION, baseAge: CAT_AGE + AGE_GAP, addedYears: lionYears },
    { ...CAT, baseAge: CAT_AGE, addedYears: catYears },
  ];
  return { ...createChart(lionYears), candles };
}

function createGapCalculation(yearCount: number): Calculation {
  const catAge = CAT_AGE + yearCount;
  return createCalculation(`${markBlue(catAge + AGE_GAP)} − ${markPink(catAge)}`, AGE_GAP, 'orange');
}

/** The candles after yearCount years, beside the gap of each year so far. */
function buildGapHistory(yearCount: number): Shape[] {
  const calculations = range(yearCount + 1).map(createGapCalculation);
  return buildCandleChart({ ...createChart(yearCount), calculations });
}

const idea: NarratedSection = {
  kind: 'idea',
  steps: [
    {
      text: 'Draw each age as a candle. The flame shows the whole age.',
      shapes: buildCandleChart(createChartWithoutGap(0)),
    },
    {
      text: `Lion’s candle has an extra piece. That is the ${markOrange('age gap')}.`,
      shapes: buildGapHistory(0),
    },
    { text: `One year goes by. Both candles grow by ${markPurple(1)}.`, shapes: buildGapHistory(1) },
    {
      text: 'They grow again, and again. The orange piece just rides up on top.',
      frames: [buildGapHistory(2)],
      shapes: buildGapHistory(3),
    },
    {
      text: `It is always ${markOrange(AGE_GAP)}. An age gap never changes!`,
      shapes: buildGapHistory(3).map((shape) =>
        shape.id.startsWith('Lion-gap') ? { ...shape, emphasis: 'pulse' } : shape,
      ),
    },
  ],
};

const wrongTotal = createCalculation(`11 + ${markPurple(3)}`, 14, 'red');
const correctTotal = createCalculation(`11 + ${markPurple(3)} + ${markPurple(3)}`, 17);
const verdictProps = { id: 'verdict', x: PANEL_POSITION.x, y: 0, syncWord: '=' };

const mistake: NarratedSection = {
  kind: 'mistake',
  steps: [
    {
      text: 'At 7 and 4, their ages add up to 11. What about in 3 years?',
      shapes: buildCandleChart({ ...createChartWithoutGap(0), total: 11 }),
    },
    {
      text: `Lion says ${wrongTotal.text}. Oops! He forgot Cat’s birthdays.`,
      shapes: [
        ...buildCandleChart({ ...createChartWithoutGap(3, 0), total: '?', calculations: [wrongTotal] }),
        buildVerdict({ ...verdictProps, isCorrect: false }),
      ],
    },
    {
      text: `Add the years to everyone. ${correctTotal.text}.`,
      shapes: [
        ...buildCandleChart({ ...createChartWithoutGap(3), total: 17, calculations: [correctTotal] }),
        buildVerdict({ ...verdictProps, isCorrect: true, syncWord: 11 }),
      ],
    },
  ],
};

function buildRule(text: string, tone: Tone, y: number): Shape {
  return buildPill({ id: `rule-${tone}`, text, tone, x: PANEL_POSITION.x, y, fontSize: 20 });
}

const growthRule = buildRule('Everyone\ngrows', 'purple', -68);

const recap: NarratedSection = {
  kind: 'recap',
  steps: [
    {
      text: 'When years go by, every candle grows by the same piece.',
      frames: [buildCandleChart(createChart(0))],
      shapes: [...buildCandleChart(createChart(2)), growthRule],
    },
    {
      text: 'So the age gap stays the same for ever.',
      shapes: [...buildCandleChart(createChart(3)), growthRule, buildRule('The gap\nstays', 'orange', 6)],
    },
  ],
};

export const lesson: LessonScript = [
  story,
  idea,
  buildExample(ageWhenOtherReaches, { rabbitAge: 5, gap: 4, yearCount: 6, isBearAsked: 0 }),
  mistake,
  buildExample(yearsUntilTotal, { catAge: 4, frogAge: 6, yearCount: 7 }),
  buildExample(yearsToMultiple, { mouseTargetAge: 6, multiplier: 3, yearCount: 4, isPast: 0 }),
  recap,
  ending,
];
