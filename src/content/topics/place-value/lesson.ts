import { buildPill } from '../../../diagrams/card';
import { appendEquation } from '../../../diagrams/equation';
import { buildVerdict } from '../../../diagrams/marks';
import { buildPlaceValueChart } from '../../../diagrams/place-value-chart';
import { arrangeRow, createSpriteTokens } from '../../../diagrams/token-row';
import {
  centerShapes,
  markBlue,
  markGreen,
  markPink,
  scaleShapes,
  sequenceShapes,
  stackHorizontally,
  stackVertically,
  type Shape,
} from '../../../scene';
import { buildExample } from '../../build-example';
import { joinDigits } from '../../digits';
import type { LessonScript, NarratedSection } from '../../lesson-script';
import { buildBlockColumns, formatExpandedForm } from './block-pictures';
import { buildDigitCard } from './digit-cards';
import { buildCarrotCrate } from './lesson-props';
import { ending, story } from './lesson-story';
import { numberFromBlocks } from './number-from-blocks';
import { numberFromCards } from './number-from-cards';
import { sumFromCards } from './sum-from-cards';

const CRATE_POSITIONS = [
  { x: -38, y: 0 },
  { x: 38, y: 0 },
  { x: 0, y: -56 },
];

function buildCrates(count: number): Shape[] {
  const crates = CRATE_POSITIONS.slice(0, count).map((position, index) =>
    buildCarrotCrate({ id: `crate-${index}`, ...position }),
  );
  return sequenceShapes(centerShapes(scaleShapes(crates, 0.78)), { syncWord: 'boxes' });
}

function buildCarrots(count: number): Shape[] {
  const carrots = arrangeRow(createSpriteTokens({ id: 'carrot', name: 'carrot', count, size: 38 }), 0);
  return sequenceShapes(carrots, { syncWord: 'single' });
}

function buildChart(
  digits: readonly number[],
  contents: readonly Shape[][] = buildBlockColumns(digits),
): Shape[] {
  const cards = digits.map((digit, index) => buildDigitCard(digit, { arcHeight: index === 0 ? 28 : -28 }));
  return buildPlaceValueChart({ cardRows: [cards], contents });
}

function buildChartWithTotal(digits: readonly number[], contents?: readonly Shape[][]): Shape[] {
  return appendEquation(buildChart(digits, contents), {
    expression: formatExpandedForm(digits),
    result: joinDigits(digits),
  });
}

function buildChartWithNote(digits: readonly number[], text: string): Shape[] {
  return stackVertically([
    buildChart(digits),
    [buildPill({ id: 'note', text, fontSize: 22, tone: 'yellow' })],
  ]);
}

function buildChartWithVerdict(digits: readonly number[], text: string): Shape[] {
  const isCorrect = digits[0] !== 0;
  const note = buildPill({ id: 'note', text, fontSize: 22, tone: isCorrect ? 'green' : 'red' });
  return stackVertically([
    buildChart(digits),
    stackHorizontally([[note], [buildVerdict({ id: 'verdict', isCorrect })]]),
  ]);
}

const idea: NarratedSection = {
  kind: 'idea',
  steps: [
    {
      text: `Each digit stands in a place. The ${markPink('ones')} place counts single carrots.`,
      shapes: buildChart([1, 3], [[], buildCarrots(3)]),
    },
    {
      text: `The ${markBlue('tens')} place counts whole boxes of ten. ${markBlue(10)} + ${markPink(3)} = ${markGreen(13)}.`,
      shapes: buildChartWithTotal([1, 3], [buildCrates(1), buildCarrots(3)]),
    },
    {
      text: `Now swap the cards. The same 3 means three whole boxes! ${markBlue(30)} + ${markPink(1)} = ${markGreen(31)}.`,
      frames: [buildChart([3, 1], [buildCrates(1), buildCarrots(1)])],
      shapes: buildChartWithTotal([3, 1], [buildCrates(3), buildCarrots(1)]),
    },
    {
      text: 'Blocks work the same way. A cube is one, and a stick is ten.',
      shapes: buildChartWithNote([3, 1], '10 ones make 1 ten'),
    },
    {
      text: 'Ten sticks make a hundred. Add two hundreds, and we have 231.',
      shapes: buildChartWithNote([2, 3, 1], '10 tens make 1 hundred'),
    },
  ],
};

const mistake: NarratedSection = {
  kind: 'mistake',
  steps: [
    {
      text: 'What if the 0 sneaks to the front?',
      frames: [buildChart([2, 0, 5])],
      shapes: buildChartWithNote([0, 2, 5], 'Is this allowed?'),
    },
    {
      text: 'Now there are no hundreds. That is just 25, a two-digit number!',
      shapes: buildChartWithVerdict([0, 2, 5], '25 has two digits'),
    },
    {
      text: 'Back you go, zero! You may stand second, but never first.',
      shapes: buildChartWithVerdict([2, 0, 5], '205 has three digits'),
    },
  ],
};

const recap: NarratedSection = {
  kind: 'recap',
  steps: [
    {
      text: `Always look where a digit stands. Here, the 4 is worth just ${markPink(4)}.`,
      shapes: buildChartWithNote([1, 2, 4], '4 ones = 4'),
    },
    {
      text: `One hop, and it is worth ${markBlue(40)}.`,
      shapes: buildChartWithNote([1, 4, 2], '4 tens = 40'),
    },
    { text: 'One more hop, and it is worth 400!', shapes: buildChartWithNote([4, 1, 2], '4 hundreds = 400') },
  ],
};

export const lesson: LessonScript = [
  story,
  idea,
  buildExample(numberFromBlocks, { hundreds: 3, tens: 2, ones: 6, permutationIndex: 2 }),
  buildExample(numberFromCards, {
    lowDigit: 2,
    middleDigit: 5,
    highDigit: 8,
    permutationIndex: 14,
    goalIndex: 0,
  }),
  mistake,
  buildExample(sumFromCards, { digitsIndex: 533, goalIndex: 0 }),
  recap,
  ending,
];
