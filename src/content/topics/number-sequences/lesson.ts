import { appendEquation } from '../../../diagrams/equation';
import { listJumps, type Jump } from '../../../diagrams/jump-row';
import { appendNote } from '../../../diagrams/note';
import { markBlue, markGreen } from '../../../scene';
import { buildExample } from '../../build-example';
import type { LessonScript, NarratedSection } from '../../lesson-script';
import { playFrames } from '../../play-frames';
import { alternatingJumps, listAlternatingJumps } from './alternating-jumps';
import { equalJumps } from './equal-jumps';
import { buildSplitRows, interleavedSequences, listRowJumps } from './interleaved-sequences';
import { ending, story, STORY_SEQUENCE } from './lesson-story';
import { buildPearlPiles } from './pearl-piles';
import {
  buildAnswerStep,
  buildSolvedStones,
  buildUnsolvedStones,
  emphasizeJumps,
  listKnownJumps,
} from './sequence-steps';
import { buildSteppingStones, listJumpFrames, type Sequence } from './stepping-stones';

const counts = [3, 6, 9, 12, 15];
const pearlJumps = listJumps(counts);

const idea: NarratedSection = {
  kind: 'idea',
  steps: [
    {
      text: 'A number pattern follows a rule. These piles of pearls grow day by day.',
      shapes: buildPearlPiles({ counts, knownDayCount: 4 }),
    },
    {
      text: `The second pile has ${markBlue(3)} more pearls than the first. We call that a jump.`,
      shapes: buildPearlPiles({ counts, knownDayCount: 4, jumps: pearlJumps.slice(0, 1) }),
    },
    {
      text: `Write down the other jumps. Every jump adds ${markBlue(3)}. That is the rule!`,
      shapes: buildPearlPiles({ counts, knownDayCount: 4, jumps: emphasizeJumps(pearlJumps.slice(0, 3)) }),
    },
    {
      text: `Jump once more to find the next pile. 12 + ${markBlue(3)} = ${markGreen(15)}.`,
      frames: [buildPearlPiles({ counts, knownDayCount: 4, jumps: pearlJumps })],
      shapes: appendEquation(buildPearlPiles({ counts, jumps: pearlJumps }), {
        expression: `12 + ${markBlue(3)}`,
        result: 15,
      }),
    },
  ],
};

const storyJumps = listJumps(STORY_SEQUENCE.terms);
const guessedJumps = storyJumps.map((jump): Jump => ({
  ...jump,
  label: '+1',
  tone: jump.from === 0 ? 'blue' : 'red',
}));

const mistake: NarratedSection = {
  kind: 'mistake',
  steps: [
    {
      text: 'Pig looked at the first jump only. He thought that every jump adds 1.',
      shapes: buildSteppingStones(STORY_SEQUENCE, { jumps: emphasizeJumps(guessedJumps) }),
    },
    {
      text: 'But 2 + 1 is 3, and the next stone says 4. His rule does not fit.',
      shapes: appendNote(
        buildSteppingStones(STORY_SEQUENCE, {
          jumps: guessedJumps.slice(0, 2),
          characterIndex: 1,
          tones: [undefined, 'red', 'red'],
        }),
        { text: '2 + 1 is not 4', tone: 'red' },
      ),
    },
    playFrames(
      `The real jumps are ${markBlue(1)}, then ${markBlue(2)}, then ${markBlue(3)}.`,
      listJumpFrames(STORY_SEQUENCE, listKnownJumps(STORY_SEQUENCE)),
    ),
    {
      text: `Each jump is one bigger than the jump before. So the next jump is ${markBlue(4)}.`,
      shapes: buildUnsolvedStones(STORY_SEQUENCE, emphasizeJumps(storyJumps)),
    },
    buildAnswerStep(STORY_SEQUENCE, `7 + ${markBlue(4)}`),
  ],
};

const equalSequence: Sequence = { ...STORY_SEQUENCE, terms: counts };
const alternatingSequence: Sequence = { ...STORY_SEQUENCE, terms: [3, 8, 6, 11, 9] };
const interleavedSequence: Sequence = { ...STORY_SEQUENCE, terms: [2, 30, 4, 25, 6, 20], unknownIndex: 5 };

const recap: NarratedSection = {
  kind: 'recap',
  steps: [
    {
      text: 'Always write down every jump. The jumps may stay the same.',
      shapes: appendNote(buildSolvedStones(equalSequence, emphasizeJumps(pearlJumps)), {
        text: 'Equal jumps',
      }),
    },
    {
      text: 'They may grow bigger and bigger.',
      shapes: appendNote(buildSolvedStones(STORY_SEQUENCE, emphasizeJumps(storyJumps)), {
        text: 'Growing jumps',
      }),
    },
    {
      text: 'They may take turns.',
      shapes: appendNote(
        buildSolvedStones(
          alternatingSequence,
          emphasizeJumps(listAlternatingJumps(alternatingSequence.terms)),
        ),
        { text: 'Jumps that take turns' },
      ),
    },
    {
      text: 'Or two patterns may hide in one row. Your rule must fit every number.',
      shapes: appendNote(buildSplitRows(interleavedSequence, listRowJumps(interleavedSequence.terms), true), {
        text: 'Two patterns in one',
      }),
    },
  ],
};

export const lesson: LessonScript = [
  story,
  idea,
  mistake,
  buildExample(equalJumps, { smallestTerm: 8, jumpSize: 4, isDescending: 1, unknownIndex: 4 }),
  buildExample(alternatingJumps, { firstTerm: 3, increase: 5, decrease: 2, jumpCount: 5 }),
  buildExample(interleavedSequences, {
    firstTerm: 2,
    secondTerm: 30,
    increase: 2,
    decrease: 5,
    termCount: 8,
  }),
  recap,
  ending,
];
