import { appendEquation, buildEquation } from '../../../diagrams/equation';
import { buildVerdict } from '../../../diagrams/marks';
import { appendNote } from '../../../diagrams/note';
import { buildQueue, type QueueSpan } from '../../../diagrams/queue';
import type { Queue } from '../../../diagrams/queue-layout';
import { arrangeRow, createSpriteTokens } from '../../../diagrams/token-row';
import {
  markBlue,
  markGreen,
  markPink,
  sequenceShapes,
  stackHorizontally,
  stackVertically,
} from '../../../scene';
import { buildExample } from '../../build-example';
import type { LessonScript, NarratedSection } from '../../lesson-script';
import { countBetweenCrossedRanks } from './count-between-crossed-ranks';
import { story } from './lesson-story';
import { totalFromBothEnds } from './total-from-both-ends';
import { totalFromNeighbours } from './total-from-neighbours';

const queue: Queue = { count: 5, members: [{ name: 'Frog', rank: 3 }] };
const hoppingQueue: Queue = {
  count: 5,
  members: [{ name: 'Frog', rank: 3, emphasis: 'hop', syncWord: 'Frog' }],
};
const frontSpan: QueueSpan = { from: 1, to: 3, side: 'above', tone: 'blue' };
const backSpan: QueueSpan = { from: 5, to: 3, side: 'below', tone: 'pink' };
const wholeSpan: QueueSpan = { from: 1, to: 5, side: 'above', tone: 'green' };
const rankSpans = [frontSpan, backSpan];
const neighborSpans: QueueSpan[] = [
  { from: 1, to: 2, side: 'above', tone: 'blue', label: '2 in front' },
  { from: 4, to: 5, side: 'above', tone: 'pink', label: '2 behind', syncWord: 'and' },
];

const idea: NarratedSection = {
  kind: 'idea',
  steps: [
    { text: 'When a line is tricky, draw it. The flag marks the front.', shapes: buildQueue(queue) },
    {
      text: `Count to Frog from the front: 1, 2, ${markBlue(3)}.`,
      shapes: buildQueue(queue, { spans: [{ ...frontSpan, syncWord: 1 }] }),
    },
    {
      text: `Now count to Frog from the back: 1, 2, ${markPink(3)}.`,
      shapes: buildQueue(queue, { spans: [frontSpan, { ...backSpan, syncWord: 1 }] }),
    },
    {
      text: 'Look! Frog has two numbers. Bear counted Frog two times.',
      shapes: appendNote(buildQueue(hoppingQueue, { spans: rankSpans }), {
        text: 'Counted two times!',
        syncWord: 'Bear',
      }),
    },
    {
      text: `So take one away. ${markBlue(3)} + ${markPink(3)} − 1 = ${markGreen(5)} animals.`,
      shapes: appendEquation(buildQueue(queue, { spans: rankSpans }), {
        expression: `${markBlue(3)} + ${markPink(3)} − 1`,
        result: 5,
      }),
    },
  ],
};

const wrongSum = stackHorizontally([
  buildEquation({ id: 'wrong-sum', expression: `${markBlue(2)} + ${markPink(2)}`, result: 4, tone: 'red' }),
  [buildVerdict({ id: 'verdict', isCorrect: false, syncWord: 'missing' })],
]);

const mistake: NarratedSection = {
  kind: 'mistake',
  steps: [
    {
      text: `The next day Frog says: ${markBlue(2)} are in front of me, and ${markPink(2)} are behind me.`,
      shapes: buildQueue(queue, { spans: neighborSpans }),
    },
    {
      text: `Bear thinks that ${markBlue(2)} + ${markPink(2)} = 4 cones will do. Who is missing?`,
      shapes: stackVertically([buildQueue(queue, { spans: neighborSpans }), wrongSum]),
    },
    {
      text: 'Poor Frog! This time Frog was not counted at all.',
      shapes: appendNote(buildQueue(hoppingQueue, { spans: neighborSpans }), {
        text: 'Not counted!',
        syncWord: 'not',
      }),
    },
    {
      text: `So add one for Frog. ${markBlue(2)} + 1 + ${markPink(2)} = ${markGreen(5)}.`,
      shapes: appendEquation(buildQueue(hoppingQueue, { spans: neighborSpans }), {
        expression: `${markBlue(2)} + 1 + ${markPink(2)}`,
        result: 5,
      }),
    },
  ],
};

const cones = arrangeRow(createSpriteTokens({ id: 'cone', name: 'soft-ice-cream', count: 5, size: 56 }), 2);

const recap: NarratedSection = {
  kind: 'recap',
  steps: [
    {
      text: 'Always draw the line. If someone is counted two times, take one away.',
      shapes: appendNote(buildQueue(queue, { spans: rankSpans }), {
        text: 'Two times? Take 1 away',
        syncWord: 'take',
      }),
    },
    {
      text: 'If you count only in front and behind, add one for the animal you left out.',
      shapes: appendNote(buildQueue(queue, { spans: neighborSpans }), {
        text: 'Left out? Add 1',
        syncWord: 'add',
      }),
    },
    {
      text: 'Count everyone exactly once, and everyone gets an ice cream. Now it is your turn!',
      shapes: stackVertically([
        buildQueue(queue, { spans: [wholeSpan] }),
        sequenceShapes(cones, { syncWord: 'gets' }),
      ]),
    },
  ],
};

export const lesson: LessonScript = [
  story,
  idea,
  mistake,
  buildExample(totalFromNeighbours, { aheadCount: 2, behindCount: 4 }),
  buildExample(totalFromBothEnds, { frontRank: 4, backRank: 3 }),
  buildExample(countBetweenCrossedRanks, { total: 7, frontRank: 6, backRank: 5 }),
  recap,
];
