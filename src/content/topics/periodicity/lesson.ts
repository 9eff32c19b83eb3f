import { appendEquation } from '../../../diagrams/equation';
import { appendNote } from '../../../diagrams/note';
import { markBlue, markGreen, markPink } from '../../../scene';
import { buildExample } from '../../build-example';
import type { LessonScript, NarratedSection } from '../../lesson-script';
import { beadAtRank } from './bead-at-rank';
import { buildFruitRows } from './lesson-fruit';
import { ending, story } from './lesson-story';
import { turnInRing } from './turn-in-ring';
import { twoCycles } from './two-cycles';

const BEAR_RANKS = [3, 6, 9, 10, 11];
const TIGER_RANKS = [3, 6, 9, 12];

const bearSkips = buildFruitRows({ count: 11, knownCount: 9, ranks: [3, 6, 9] });
const bearSolution = buildFruitRows({ count: 11, ranks: BEAR_RANKS, answerRank: 11 });
const tigerSkips = buildFruitRows({ count: 12, knownCount: 9, ranks: TIGER_RANKS });
const tigerSolution = buildFruitRows({ count: 12, ranks: TIGER_RANKS, answerRank: 12 });

const idea: NarratedSection = {
  kind: 'idea',
  steps: [
    {
      text: `The same ${markBlue(3)} fruits come round and round. We call them a block.`,
      frames: [buildFruitRows({ count: 11, knownCount: 6, isBoxed: false })],
      shapes: appendNote(buildFruitRows({ count: 11, knownCount: 6 }), {
        text: 'Blocks of 3',
        tone: 'blue',
        syncWord: 'call',
      }),
    },
    { text: 'Bear is number 11. Skip along in full blocks: 3, 6, 9.', shapes: bearSkips },
    {
      text: `11 − 9 = ${markPink(2)} left over. They start a new block.`,
      shapes: appendEquation(buildFruitRows({ count: 11, knownCount: 9, ranks: BEAR_RANKS }), {
        expression: '11 − 9',
        result: 2,
        tone: 'pink',
      }),
    },
    {
      text: `First comes a pear, and second comes a ${markGreen('strawberry')}. Lucky Bear!`,
      shapes: appendNote(bearSolution, { text: '2 left over: 2nd fruit', tone: 'green', syncWord: 'second' }),
    },
  ],
};

const mistake: NarratedSection = {
  kind: 'mistake',
  steps: [
    {
      text: 'Tiger counts 3, 6, 9, 12. Nothing is left over.',
      shapes: appendNote(tigerSkips, { text: '0 left over', tone: 'pink', syncWord: 'Nothing' }),
    },
    {
      text: 'He thinks that means the first fruit, a pear.',
      shapes: appendNote(tigerSkips, { text: '0 left over: first fruit?', tone: 'red' }),
    },
    {
      text: `Oh no, Tiger! Number 12 ends a block, and every block ends with a ${markGreen('lemon')}.`,
      shapes: appendNote(tigerSolution, { text: '0 left over: last fruit', tone: 'green', syncWord: 'ends' }),
    },
  ],
};

const recap: NarratedSection = {
  kind: 'recap',
  steps: [
    {
      text: 'Find the block, and skip all the full blocks.',
      shapes: appendNote(bearSkips, { text: 'Skip full blocks' }),
    },
    {
      text: 'The leftover tells you the place in the block.',
      shapes: appendNote(bearSolution, { text: 'Count the leftover', tone: 'pink' }),
    },
    {
      text: 'Nothing left over means the last place.',
      shapes: appendNote(tigerSolution, { text: '0 left over: the last one', tone: 'green' }),
    },
  ],
};

export const lesson: LessonScript = [
  story,
  idea,
  mistake,
  buildExample(beadAtRank, { patternIndex: 1, orderIndex: 0, rank: 23 }),
  buildExample(turnInRing, { playerCount: 5, target: 22 }),
  buildExample(twoCycles, { animalCount: 3, snackCount: 4, rank: 18 }),
  recap,
  ending,
];
