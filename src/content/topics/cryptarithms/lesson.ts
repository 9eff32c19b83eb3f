import { attachVerdict } from '../../../diagrams/choice-review';
import { buildColumnSum } from '../../../diagrams/column-sum';
import { appendEquation } from '../../../diagrams/equation';
import { appendNote } from '../../../diagrams/note';
import { markBlue, markGreen, markRed } from '../../../scene';
import { buildExample } from '../../build-example';
import type { LessonScript, NarratedSection } from '../../lesson-script';
import { additionWithCarry } from './addition-with-carry';
import { buildCover, revealDigits, type Puzzle } from './covers';
import { ONES, TENS } from './digits';
import { CARRY_TEXT } from './explain-column';
import { ending, story, storyPuzzle } from './lesson-story';
import { repeatedSymbol } from './repeated-symbol';
import { subtractionWithBorrow } from './subtraction-with-borrow';
import { buildColumnScene } from './sum-pictures';
import type { DotGroup } from './ten-frames';

const visibleOnes: DotGroup = { count: 7, tone: 'grey' };
const snailOnes: DotGroup = { count: 6, tone: 'blue' };
const visibleTens: DotGroup = { count: 4, tone: 'grey' };
const carriedTen: DotGroup = { count: 1, tone: 'orange' };
const wrongTens: DotGroup = { count: 4, tone: 'red' };

const pendingPuzzle: Puzzle = {
  ...storyPuzzle,
  carries: [{ columnIndex: ONES, isPending: true, syncWord: 13 }],
};
const snailPuzzle = revealDigits(pendingPuzzle, { s: 6 }, 'hides');
const carriedPuzzle: Puzzle = { ...snailPuzzle, carries: [{ columnIndex: ONES, syncWord: 'hops' }] };
const solvedPuzzle = revealDigits(carriedPuzzle, { b: 3 });
const wrongPuzzle: Puzzle = {
  ...carriedPuzzle,
  symbols: { ...carriedPuzzle.symbols, b: { ...buildCover('beetle', 'red'), digit: 4 } },
};

const idea: NarratedSection = {
  kind: 'idea',
  steps: [
    {
      text: 'Work on one column at a time. Start on the right, with the ones.',
      frames: [buildColumnSum(storyPuzzle)],
      shapes: buildColumnScene(storyPuzzle, ONES, [{ ...visibleOnes, syncWord: 'right' }]),
    },
    {
      text: 'We add something to 7. That can never make just 3!',
      shapes: appendNote(buildColumnScene(storyPuzzle, ONES, [visibleOnes]), {
        text: '7 is already past 3',
        syncWord: 'never',
      }),
    },
    {
      text: 'But it can make 13, and that ends in 3.',
      shapes: appendEquation(
        buildColumnScene(pendingPuzzle, ONES, [visibleOnes, { ...snailOnes, isHollow: true }]),
        { expression: `7 + ${markBlue('?')}`, result: 13, tone: 'grey' },
      ),
    },
    {
      text: `Fill the empty dots. We need ${markBlue(6)} more, so the snail hides ${markBlue(6)}.`,
      shapes: appendEquation(buildColumnScene(snailPuzzle, ONES, [visibleOnes, snailOnes]), {
        expression: `7 + ${markBlue(6)}`,
        result: 13,
        tone: 'grey',
      }),
    },
    {
      text: 'The full box is one ten. It hops over to the tens. We call it the carry.',
      shapes: appendNote(buildColumnScene(carriedPuzzle, ONES, [visibleOnes, snailOnes]), {
        text: 'Carry the 1',
        tone: 'orange',
        syncWord: 'call',
      }),
    },
  ],
};

const mistake: NarratedSection = {
  kind: 'mistake',
  steps: [
    {
      text: `Now the tens. Panda thinks: 4 + ${markRed(4)} = 8, so the beetle hides ${markRed(4)}.`,
      shapes: appendEquation(
        buildColumnScene({ ...wrongPuzzle, carries: [] }, TENS, [visibleTens, wrongTens]),
        { expression: `4 + ${markRed(4)}`, result: 8, tone: 'grey' },
      ),
    },
    {
      text: 'Oops! He lost the carry. With it, the tens make 9. That is too many.',
      shapes: appendEquation(
        attachVerdict(buildColumnScene(wrongPuzzle, TENS, [visibleTens, wrongTens, carriedTen]), false),
        { expression: `${CARRY_TEXT} + 4 + ${markRed(4)}`, result: 9, tone: 'red' },
      ),
    },
    {
      text: `Count the carry first. ${CARRY_TEXT} + 4 + ${markGreen(3)} = 8, so the beetle hides ${markGreen(3)}.`,
      shapes: appendEquation(
        attachVerdict(
          buildColumnScene(solvedPuzzle, TENS, [carriedTen, visibleTens, { count: 3, tone: 'green' }]),
          true,
        ),
        { expression: `${CARRY_TEXT} + 4 + ${markGreen(3)}`, result: 8, tone: 'grey' },
      ),
    },
  ],
};

const recap: NarratedSection = {
  kind: 'recap',
  steps: [
    {
      text: 'Start with the ones. If the answer digit looks too small, add ten.',
      shapes: appendNote(buildColumnScene(snailPuzzle, ONES, [visibleOnes, snailOnes]), {
        text: 'Ones first',
      }),
    },
    {
      text: 'That ten hops to the next column. Never lose the carry!',
      shapes: appendNote(
        buildColumnScene(solvedPuzzle, TENS, [carriedTen, visibleTens, { count: 3, tone: 'green' }]),
        { text: 'Count the carry', tone: 'orange', syncWord: 'Never' },
      ),
    },
  ],
};

export const lesson: LessonScript = [
  story,
  idea,
  mistake,
  buildExample(additionWithCarry, { top: 25, bottom: 48 }),
  buildExample(subtractionWithBorrow, { subtrahend: 27, difference: 35 }),
  buildExample(repeatedSymbol, { starDigit: 8, topTens: 2, bottomTens: 4 }),
  recap,
  ending,
];
