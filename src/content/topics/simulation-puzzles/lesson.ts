import { buildArrow } from '../../../diagrams/arrow';
import { buildVerdict } from '../../../diagrams/marks';
import { appendNote } from '../../../diagrams/note';
import { getItem } from '../../../domain/lists';
import { applyMotion, createSprite, markBlue, markGreen, markPink, type Shape } from '../../../scene';
import { buildExample } from '../../build-example';
import type { LessonScript, NarratedSection } from '../../lesson-script';
import { playFrames } from '../../play-frames';
import { allAtOnce } from './all-at-once';
import { bottleSwaps } from './bottle-swaps';
import { hopsToCatchUp } from './hops-to-catch-up';
import { ending, story, storyClimb } from './lesson-story';
import { listClimbFrames } from './snail-climb';
import { buildSnail } from './well';

const strawberry = createSprite({ id: 'prize', name: 'strawberry', size: 36, x: 141, y: -147 });
const climbFrames = listClimbFrames(storyClimb).map((frame, index, frames) =>
  index < frames.length - 1 ? [...frame, strawberry] : frame,
);
const finishedClimb = getItem(climbFrames, -1);

function getClimbFrame(halfDayCount: number, syncWord: string): Shape[] {
  return applyMotion(getItem(climbFrames, halfDayCount), { syncWord });
}

const idea: NarratedSection = {
  kind: 'idea',
  steps: [
    {
      text: `Let us act it out. On day 1, Snail climbs to ${markBlue('3 m')}.`,
      frames: climbFrames.slice(0, 1),
      shapes: getClimbFrame(1, 'Snail'),
    },
    { text: `At night he slips back to ${markPink('1 m')}.`, shapes: getClimbFrame(2, 'night') },
    {
      text: `On day 2 he climbs to ${markBlue('4 m')}, and then slips back to ${markPink('2 m')}.`,
      frames: [getClimbFrame(3, 'day')],
      shapes: getClimbFrame(4, 'then'),
    },
    {
      text: `On day ${markGreen(3)} he climbs to ${markBlue('5 m')}. That is the top. Yum!`,
      shapes: appendNote(getClimbFrame(5, 'he'), { text: 'Only 3 days!', tone: 'green', syncWord: 'top' }),
    },
  ],
};

const wrongSlip = [
  ...finishedClimb.filter(({ id }) => id !== 'snail'),
  ...buildArrow({
    id: 'wrong-slip',
    from: { x: 92, y: -128 },
    to: { x: 102, y: -100 },
    tone: 'red',
    syncWord: 'slip',
  }),
  { ...buildSnail(storyClimb.depth, 3), syncWord: 'slip' },
  buildVerdict({ id: 'verdict', isCorrect: false, x: 116, y: -148, syncWord: 'top' }),
];

const mistake: NarratedSection = {
  kind: 'mistake',
  steps: [
    {
      text: 'Tiger counted 1 m for every day. That makes Snail slip even after he reaches the top.',
      shapes: appendNote(wrongSlip, { text: '1 m every day?', tone: 'red' }),
    },
    {
      text: 'But on top, Snail is safe. The last day has no slip!',
      shapes: appendNote(finishedClimb, { text: 'No slip on the last day', tone: 'green', syncWord: 'last' }),
    },
  ],
};

const recap: NarratedSection = {
  kind: 'recap',
  steps: [
    playFrames(
      'When a tale is tricky, do not rush. Act it out, one step at a time.',
      climbFrames.slice(0, -1).map((frame) => appendNote(frame, { text: 'Act it out' })),
    ),
    {
      text: 'Then check the very last step. It may be different from the others!',
      shapes: appendNote(getClimbFrame(5, 'last'), { text: 'Check the last step' }),
    },
  ],
};

export const lesson: LessonScript = [
  story,
  idea,
  mistake,
  buildExample(allAtOnce, { storyIndex: 0, sampleCount: 2, itemCount: 6, durationMin: 8, batchCount: 1 }),
  buildExample(hopsToCatchUp, { rabbitHop: 5, frogHop: 3, hopCount: 4 }),
  buildExample(bottleSwaps, { fullCount: 7, emptyCount: 0, swapPrice: 3 }),
  recap,
  ending,
];
