import { buildBalance } from '../../../diagrams/balance';
import { appendEquation } from '../../../diagrams/equation';
import { appendNote } from '../../../diagrams/note';
import { getItem } from '../../../domain/lists';
import { createGroup, markBlue, markGreen, markPink } from '../../../scene';
import { buildExample } from '../../build-example';
import type { LessonScript, NarratedSection } from '../../lesson-script';
import { cancelFruits } from './cancel-fruits';
import { ending, story } from './lesson-story';
import { missingWeight } from './missing-weight';
import { mixedPan } from './mixed-pan';
import { buildFruits, buildRemoval } from './pan-items';

const pineapple = buildFruits('pineapple', 1, 72);
const pears = buildFruits('pear', 2, 48);
const berries = buildFruits('strawberry', 5, 38);
const berryPile = [
  { x: -14, y: 0 },
  { x: 14, y: 0 },
  { x: 0, y: -28 },
].map((position, index) => ({ ...getItem(berries, index), ...position }));
const berryPiles = pears.map(({ id }) =>
  createGroup({ id: `${id}-berries`, children: berryPile, entrance: 'drop' }),
);
const apples = {
  left: buildFruits('red-apple', 1, 46, 'left-apple'),
  right: buildFruits('red-apple', 1, 46, 'right-apple'),
};

const withApples = buildBalance({ left: [...pineapple, ...apples.left], right: [...pears, ...apples.right] });
const withPears = buildBalance({ left: pineapple, right: pears });
const afterOneSwap = buildBalance({
  left: pineapple,
  right: [...berryPiles.slice(0, 1), ...pears.slice(1)],
  lifted: { right: pears.slice(0, 1) },
});
const afterBothSwaps = buildBalance({ left: pineapple, right: berryPiles, lifted: { right: pears } });
const appleRemoval = buildRemoval({ left: pineapple, right: pears }, apples);
const product = { expression: `${markBlue(2)} × ${markPink(3)}`, result: 6 };

const idea: NarratedSection = {
  kind: 'idea',
  steps: [
    {
      text: 'A scale is like a seesaw. The heavier side goes down.',
      frames: [buildBalance({ left: [], right: [] })],
      shapes: appendNote(buildBalance({ left: pineapple, right: pears.slice(0, 1), heavierSide: 'left' }), {
        text: 'Heavier goes down',
      }),
    },
    {
      text: 'When both sides weigh the same, the scale is level.',
      shapes: appendNote(withPears, { text: 'Level means equal' }),
    },
    {
      text: 'Add an apple to each side. It is still level.',
      shapes: appendNote(withApples, { text: 'Level means equal' }),
    },
    { text: 'Lift one apple off. Whoops, it tips!', shapes: appleRemoval.frames.flat() },
    {
      text: 'Lift the other apple too. Taking the same off both sides keeps it level.',
      shapes: appendNote(appleRemoval.shapes, { text: 'Same off both sides' }),
    },
    {
      text: `Swap a pear for ${markPink(3)} strawberries. They weigh the same, so nothing tips.`,
      shapes: appendNote(afterOneSwap, { text: 'Swap equal things' }),
    },
  ],
};

const mistake: NarratedSection = {
  kind: 'mistake',
  steps: [
    {
      text: `Monkey added the numbers on his signs: ${markBlue(2)} + ${markPink(3)} = 5. That is too few.`,
      shapes: appendEquation(buildBalance({ left: pineapple, right: berries, heavierSide: 'left' }), {
        id: 'sum',
        expression: `${markBlue(2)} + ${markPink(3)}`,
        result: 5,
        tone: 'red',
      }),
    },
    {
      text: `There are ${markBlue(2)} pears, and each pear needs its own ${markPink(3)} strawberries.`,
      frames: [withPears, afterOneSwap],
      shapes: afterBothSwaps,
    },
    {
      text: `So multiply. The pineapple weighs as much as ${product.expression} = ${markGreen(6)} strawberries.`,
      shapes: appendEquation(afterBothSwaps, product),
    },
  ],
};

const recap: NarratedSection = {
  kind: 'recap',
  steps: [
    {
      text: 'Remember, when a scale is level, both sides weigh the same.',
      shapes: appendNote(withApples, { text: 'Level means equal' }),
    },
    {
      text: 'You can take the same thing off both sides.',
      frames: appleRemoval.frames,
      shapes: appendNote(appleRemoval.shapes, { text: 'Same off both sides' }),
    },
    {
      text: 'You can swap equal things too. Just be sure to swap every one.',
      frames: [afterOneSwap],
      shapes: appendNote(afterBothSwaps, { text: 'Swap equal things' }),
    },
  ],
};

export const lesson: LessonScript = [
  story,
  idea,
  mistake,
  buildExample(missingWeight, { firstKg: 5, secondKg: 2, extraKg: 3 }),
  buildExample(cancelFruits, { pearCount: 1, leftAppleCount: 2, applesPerPineapple: 5 }),
  buildExample(mixedPan, { extraBerryCount: 3, berriesPerPear: 3, pearCount: 1 }),
  recap,
  ending,
];
