import { attachVerdict } from '../../../diagrams/choice-review';
import { markBlue, markGreen, markPink, translateShapes, type Shape } from '../../../scene';
import { buildExample } from '../../build-example';
import type { LessonScript, NarratedSection } from '../../lesson-script';
import { bracketsFirst } from './brackets-first';
import type { Sign } from './expression';
import { flipOnePlus } from './flip-one-plus';
import { largestResult } from './largest-result';
import { ending, story } from './lesson-story';
import {
  buildGapArrow,
  buildGapPanel,
  buildJumpArrow,
  buildRobot,
  buildTrack,
  STORY_NUMBERS,
} from './lesson-track';
import { buildSignRow } from './sign-row';

const ROW_Y = -138;

function buildRow(signs: readonly Sign[]): Shape[] {
  return translateShapes(buildSignRow({ numbers: STORY_NUMBERS, signs }), { y: ROW_Y });
}

const track = buildTrack();
const plusScene = [...buildRow(['+', '+']), buildRobot(11), ...track];
const solvedRow = buildRow(['+', '−']);
const wrongRow = buildRow(['−', '+']);
const gapPanel = buildGapPanel();
const markedGap = [gapPanel, ...buildGapArrow()];
const firstJump = buildJumpArrow({ from: 11, to: 9, syncWord: 'back' });
const secondJump = buildJumpArrow({ from: 9, to: 7, syncWord: 'back' });
const solvedScene = [...attachVerdict(solvedRow, true), buildRobot(7), ...track, ...firstJump, ...secondJump];

const idea: NarratedSection = {
  kind: 'idea',
  steps: [
    {
      text: `A miss is a clue. The gap from ${markBlue(11)} to ${markGreen(7)} is ${markPink(4)}.`,
      shapes: [...plusScene, ...markedGap],
    },
    {
      text: 'Change the last plus to a minus, and watch.',
      shapes: [...markedGap, ...solvedRow, buildRobot(11, { emphasis: 'hop', syncWord: 'watch' }), ...track],
    },
    {
      text: 'The 2 is not added any more. That is one jump back.',
      shapes: [gapPanel, ...solvedRow, buildRobot(9, { syncWord: 'back' }), ...track, ...firstJump],
    },
    {
      text: 'Then the 2 is taken away. That is another jump back!',
      shapes: [
        gapPanel,
        ...solvedRow,
        buildRobot(7, { syncWord: 'back' }),
        ...track,
        ...firstJump,
        ...secondJump,
      ],
    },
    {
      text: 'Two equal jumps fill the gap. So pick the number that is half of it.',
      shapes: [gapPanel, ...solvedScene],
    },
  ],
};

const mistake: NarratedSection = {
  kind: 'mistake',
  steps: [
    {
      text: 'The gap is 4, so Mouse wants to give the 4 the minus.',
      frames: [plusScene],
      shapes: [...wrongRow, buildRobot(11), ...track, ...markedGap],
    },
    {
      text: 'Oops! That makes two jumps of 4. The robot goes back 8, right past the battery.',
      frames: [[...wrongRow, buildRobot(7), ...track, ...buildJumpArrow({ from: 11, to: 7 })]],
      shapes: [
        ...attachVerdict(wrongRow, false),
        buildRobot(3),
        ...track,
        ...buildJumpArrow({ from: 11, to: 7 }),
        ...buildJumpArrow({ from: 7, to: 3 }),
      ],
    },
  ],
};

const recap: NarratedSection = {
  kind: 'recap',
  steps: [
    {
      text: 'To hit a target, start with plus signs and find the gap.',
      shapes: [...plusScene, ...markedGap],
    },
    {
      text: 'A minus jumps back two times. So look for half of the gap.',
      shapes: [gapPanel, ...solvedScene],
    },
  ],
};

export const lesson: LessonScript = [
  story,
  idea,
  mistake,
  buildExample(bracketsFirst, { large: 4, small: 3, factor: 2, extra: 5, formIndex: 4 }),
  buildExample(largestResult, { smallest: 1, small: 3, large: 4, largest: 5, layoutIndex: 3 }),
  buildExample(flipOnePlus, { first: 10, selectionIndex: 527, signIndex: 1 }),
  recap,
  ending,
];
