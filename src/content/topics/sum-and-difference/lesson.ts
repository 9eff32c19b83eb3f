import { createCalculation } from '../../../diagrams/calculation';
import { appendEquation } from '../../../diagrams/equation';
import { appendNote } from '../../../diagrams/note';
import { markBlue, markOrange, markPink, type Shape } from '../../../scene';
import { buildExample } from '../../build-example';
import type { LessonScript, NarratedSection } from '../../lesson-script';
import { largerFromShortfall } from './larger-from-shortfall';
import { ending, GAP, SHORT_LENGTH, story } from './lesson-story';
import { appendCalculations, buildPlanks, createParts } from './planks';
import { sumAndMultiple } from './sum-and-multiple';
import { threePlanks } from './three-planks';
import { buildPuzzle, listSawFrames, type TrimPuzzle } from './trim-puzzle';
import { buildSolution, buildTrimSteps } from './trim-steps';

const puzzle: TrimPuzzle = {
  amounts: [
    { name: 'Pig', tone: 'blue', extras: [{ value: GAP, tone: 'orange' }] },
    { name: 'Koala', tone: 'pink' },
  ],
  partSize: SHORT_LENGTH,
};
const longLength = createCalculation(`${markBlue(SHORT_LENGTH)} + ${markOrange(GAP)}`, SHORT_LENGTH + GAP);

const idea: NarratedSection = {
  kind: 'idea',
  steps: [
    {
      text: `Line the planks up. They make 50 together. They match, except for one ${markOrange('extra piece')}.`,
      shapes: buildPuzzle(puzzle),
    },
    ...buildTrimSteps(puzzle, 'blue'),
    {
      text: `Glue the piece back on. The long plank is ${longLength.text}.`,
      shapes: buildSolution(puzzle, longLength),
    },
  ],
};

const halves = buildPlanks(
  puzzle.amounts.map(({ name, tone }) => ({
    name,
    segments: createParts(name, 1, { value: 25, label: 25, tone }),
  })),
  { total: 50, maxValue: 35 },
);
const wrongPlanks = buildPuzzle({ ...puzzle, partSize: 25 }, { isSolved: true });
const wrongTotal = createCalculation(`${markBlue(35)} + ${markPink(25)}`, 60, 'red');
const correctTotal = createCalculation(`${markBlue(30)} + ${markPink(20)}`, 50);

const mistake: NarratedSection = {
  kind: 'mistake',
  steps: [
    {
      text: 'Koala is in a hurry, and splits 50 in half first.',
      shapes: appendEquation(halves, createCalculation('50 ÷ 2', 25, 'red')),
    },
    {
      text: `Then Koala adds the extra ${markOrange(GAP)}. Oops! That makes 60, not 50.`,
      shapes: appendNote(appendCalculations(wrongPlanks, [wrongTotal]), {
        text: 'Too long!',
        tone: 'red',
        syncWord: 'Oops',
      }),
    },
    {
      text: 'Saw the piece off before you split. Then the total is right.',
      shapes: appendCalculations(buildPuzzle(puzzle, { isSolved: true }), [correctTotal]),
    },
  ],
};

function appendTrimNote(shapes: readonly Shape[]): Shape[] {
  return appendNote(shapes, { text: 'Make equal parts', tone: 'orange' });
}

const recap: NarratedSection = {
  kind: 'recap',
  steps: [
    {
      text: 'Draw the bars, and make all the parts equal.',
      frames: listSawFrames(puzzle),
      shapes: appendTrimNote(buildPuzzle(puzzle, { isTrimmed: true })),
    },
    {
      text: 'Only then share out the new total.',
      shapes: appendNote(appendTrimNote(buildPuzzle(puzzle, { isTrimmed: true, isSolved: true })), {
        text: 'Then share',
        tone: 'green',
      }),
    },
  ],
};

export const lesson: LessonScript = [
  story,
  idea,
  mistake,
  buildExample(largerFromShortfall, { catCount: 12, gap: 4 }),
  buildExample(sumAndMultiple, { shortLength: 5, multiplier: 3 }),
  buildExample(threePlanks, { shortLength: 10, firstGap: 3, secondGap: 4 }),
  recap,
  ending,
];
