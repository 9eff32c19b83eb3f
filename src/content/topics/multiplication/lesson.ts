import { buildBracket } from '../../../diagrams/bracket';
import {
  buildCounterArray,
  buildRowTotals,
  splitCounterArray,
  type CounterArray,
} from '../../../diagrams/counter-array';
import { appendEquation } from '../../../diagrams/equation';
import { applyMotion, markBlue, markGreen, markPink } from '../../../scene';
import { buildExample } from '../../build-example';
import type { LessonScript, NarratedSection } from '../../lesson-script';
import { joinGroups } from './join-groups';
import { mistake } from './lesson-mistake';
import { ending, story } from './lesson-story';
import { seatsFromRanks } from './seats-from-ranks';
import { timesAsMany } from './times-as-many';

const apples: CounterArray = {
  id: 'apples',
  rowCount: 4,
  columnCount: 5,
  pitch: 36,
  tone: 'yellow',
  sprite: 'red-apple',
};
const tray = buildCounterArray(apples);
const labeledTray = [
  tray,
  ...buildBracket({ id: 'rows', around: [tray], side: 'left', label: 4, syncWord: 4 }),
  ...buildBracket({ id: 'columns', around: [tray], side: 'above', label: 5, tone: 'pink', syncWord: 5 }),
];
const countedTray = [...labeledTray, ...applyMotion(buildRowTotals(apples), { syncWord: 5 })];
const product = `${markBlue(4)} × ${markPink(5)}`;
const solvedTray = appendEquation(countedTray, { expression: product, result: 20 });

const largeArray: CounterArray = {
  ...apples,
  id: 'large',
  rowCount: 7,
  columnCount: 6,
  pitch: 26,
  tone: 'blue',
  x: -60,
  y: -8,
};
const split = { topRowCount: 5, bottomTone: 'pink' } as const;
const joinedParts = splitCounterArray(largeArray, { ...split, gap: 0 });
const parts = splitCounterArray(largeArray, { ...split, gap: 14 });
const labeledParts = [
  ...parts,
  ...buildBracket({ id: 'top', around: parts.slice(0, 1), side: 'right', label: '5 × 6 = 30' }),
  ...buildBracket({
    id: 'bottom',
    around: parts.slice(1),
    side: 'right',
    label: '2 × 6 = 12',
    tone: 'pink',
    sequenceIndex: 3,
  }),
];

const idea: NarratedSection = {
  kind: 'idea',
  steps: [
    { text: `Here are ${markBlue(4)} rows, with ${markPink(5)} apples in each row.`, shapes: labeledTray },
    { text: 'Count a whole row at a time: 5, 10, 15, 20.', shapes: countedTray },
    {
      text: `For ${markBlue(4)} rows of ${markPink(5)}, we use the times sign. ${product} = ${markGreen(20)}.`,
      shapes: solvedTray,
    },
    {
      text: `Turn the tray. ${markPink(5)} rows of ${markBlue(4)} are the same ${markGreen(20)} apples!`,
      shapes: appendEquation([{ ...tray, rotation: 90 }], {
        expression: `${markPink(5)} × ${markBlue(4)}`,
        result: 20,
      }),
    },
    {
      text: 'Here is a bigger tray. 7 × 6 looks hard.',
      shapes: [
        buildCounterArray(largeArray),
        ...buildBracket({ id: 'whole', around: joinedParts, side: 'right', label: '7 × 6 = ?' }),
      ],
    },
    {
      text: `So split it! 5 rows make ${markBlue(30)}, and 2 rows make ${markPink(12)}.`,
      frames: [joinedParts],
      shapes: labeledParts,
    },
    {
      text: `Add the two parts. ${markBlue(30)} + ${markPink(12)} = ${markGreen(42)}.`,
      shapes: appendEquation(labeledParts, {
        id: 'sum',
        expression: `${markBlue(30)} + ${markPink(12)}`,
        result: 42,
      }),
    },
  ],
};

const recap: NarratedSection = {
  kind: 'recap',
  steps: [
    { text: 'Remember: when the groups are equal, times counts them all at once.', shapes: solvedTray },
    { text: 'Split or join the groups to make easy numbers.', frames: [joinedParts], shapes: labeledParts },
  ],
};

export const lesson: LessonScript = [
  story,
  idea,
  mistake,
  buildExample(timesAsMany, { mouseCount: 4, multiplier: 3 }),
  buildExample(joinGroups, { groupSize: 7, secondCount: 4, isRemoval: 0 }),
  buildExample(seatsFromRanks, { frontRank: 2, backRank: 3, leftRank: 4, rightRank: 3 }),
  recap,
  ending,
];
