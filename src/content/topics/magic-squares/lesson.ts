import { appendEquation } from '../../../diagrams/equation';
import { appendNote } from '../../../diagrams/note';
import { createDotTokens } from '../../../diagrams/pairs';
import { arrangeRow } from '../../../diagrams/token-row';
import { markBlue, markOrange, sequenceShapes, stackVertically, type Shape } from '../../../scene';
import { buildExample } from '../../build-example';
import type { LessonScript, NarratedSection } from '../../lesson-script';
import { additionPyramid } from './addition-pyramid';
import { buildFigureWithBlankCount } from './blank-count-note';
import { buildLineStep } from './calculation-steps';
import { crossCenter } from './cross-center';
import { ACROSS_LINE, BOTTOM_INDEX, DOWN_LINE, LOCK, MIDDLE_INDEX } from './lesson-lock';
import { ending, story } from './lesson-story';
import { magicSquareCell } from './magic-square-cell';
import { buildNumberFigure, type NumberFigure } from './number-figure';

const lock: NumberFigure = { ...LOCK, character: 'Monkey' };

/** The lock with these numbers in its two blanks. A number that differs from the solution is red. */
function buildGuess(middle: number, bottom: number): Shape[] {
  const values = [2, middle, 5, 1, bottom];
  const guessedIndexes = lock.blankIndexes.filter((index) => values[index] !== lock.values[index]);
  return buildNumberFigure(
    { ...lock, values },
    { filledIndexes: lock.blankIndexes, highlightedLines: [DOWN_LINE], guessedIndexes },
  );
}

const oneBlankLine = buildFigureWithBlankCount(lock, ACROSS_LINE);
const sharedMiddle = appendNote(
  buildNumberFigure(lock, { filledIndexes: [MIDDLE_INDEX], highlightedLines: [ACROSS_LINE, DOWN_LINE] }),
  {
    text: 'In both lines',
    tone: 'orange',
    syncWord: 'both',
  },
);
const dots = arrangeRow(
  [
    ...sequenceShapes(createDotTokens({ id: 'given', count: 7, size: 26, tone: 'blue' })),
    ...sequenceShapes(createDotTokens({ id: 'missing', count: 3, size: 26, tone: 'orange' }), {
      syncWord: 'need',
    }),
  ],
  3,
);

const idea: NarratedSection = {
  kind: 'idea',
  steps: [
    {
      text: 'The line going down has two blanks. Lots of pairs could fit.',
      frames: [buildGuess(4, 5), buildGuess(7, 2)],
      shapes: buildFigureWithBlankCount(lock, DOWN_LINE),
    },
    { text: 'The line going across has only one blank. Start there!', shapes: oneBlankLine },
    {
      text: `${markBlue(2)} and ${markBlue(5)} make ${markBlue(7)}. We need ${markOrange(3)} more to reach 10.`,
      frames: [
        stackVertically([buildNumberFigure(lock, { highlightedLines: [ACROSS_LINE] }), dots.slice(0, 7)]),
      ],
      shapes: stackVertically([
        buildNumberFigure(lock, { filledIndexes: [MIDDLE_INDEX], highlightedLines: [ACROSS_LINE] }),
        dots,
      ]),
    },
    {
      text: 'Now the line going down has only one blank too.',
      shapes: buildFigureWithBlankCount(lock, DOWN_LINE, [MIDDLE_INDEX]),
    },
  ],
};

const mistake: NarratedSection = {
  kind: 'mistake',
  steps: [
    {
      text: 'Monkey thinks the 3 is used up, and tries 9 again: 1 + 9 = 10.',
      shapes: appendEquation(
        buildGuess(3, 9).map((shape) =>
          shape.id === `cell-${MIDDLE_INDEX}` ? { ...shape, opacity: 0.3 } : shape,
        ),
        { id: 'wrong', expression: '1 + 9', result: 10, tone: 'red' },
      ),
    },
    {
      text: 'But the middle belongs to both lines. 1 + 3 + 9 = 13. Too much!',
      frames: [sharedMiddle],
      shapes: appendEquation(buildGuess(3, 9), {
        id: 'excess',
        expression: `1 + ${markOrange(3)} + 9`,
        result: 13,
        tone: 'red',
      }),
    },
    buildLineStep(lock, {
      textPrefix: 'Use the middle again. The last blank is',
      line: DOWN_LINE,
      resultIndex: BOTTOM_INDEX,
      filledIndexes: [MIDDLE_INDEX],
    }),
  ],
};

const recap: NarratedSection = {
  kind: 'recap',
  steps: [
    { text: 'Do not guess. Start with a line that has only one blank.', shapes: oneBlankLine },
    { text: 'Where two lines cross, the number counts in both of them.', shapes: sharedMiddle },
  ],
};

export const lesson: LessonScript = [
  story,
  idea,
  mistake,
  buildExample(additionPyramid, { patternIndex: 0, isMirrored: 0, left: 2, middle: 3, right: 4 }),
  buildExample(magicSquareCell, { center: 5, topLeft: 2, topRight: 6, patternIndex: 1, symmetryIndex: 0 }),
  buildExample(crossCenter, { center: 5, left: 1, right: 4, top: 2 }),
  recap,
  ending,
];
