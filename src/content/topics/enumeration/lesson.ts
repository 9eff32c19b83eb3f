import { buildCard } from '../../../diagrams/card';
import { buildChoiceTree, getTreeNodeId } from '../../../diagrams/choice-tree';
import { buildStrike } from '../../../diagrams/marks';
import { appendNote } from '../../../diagrams/note';
import { createGroup, getShape, markGreen, sequenceShapes, type Shape } from '../../../scene';
import { buildExample } from '../../build-example';
import type { LessonScript, NarratedSection } from '../../lesson-script';
import { CODE_TREE } from './code-tree';
import { resolution, story } from './lesson-story';
import { numbersWithZero } from './numbers-with-zero';
import { buildPiles, getPileX } from './piles';
import { sharesAmongThree } from './shares-among-three';
import { twoPiles } from './two-piles';

const tree = buildChoiceTree(CODE_TREE);
const codes = CODE_TREE.paths.map((code) => {
  const { x } = getShape(tree, getTreeNodeId(code));
  return buildCard({
    id: `code-${code.join('')}`,
    text: code.join(''),
    width: 45,
    height: 34,
    fontSize: 20,
    x,
    y: 166,
    entrance: 'drop',
  });
});

const idea: NarratedSection = {
  kind: 'idea',
  steps: [
    {
      text: 'Go in order. Start with the smallest digit, 1. Next comes 2 or 3.',
      frames: [buildChoiceTree(CODE_TREE, { levelCount: 1 })],
      shapes: buildChoiceTree(CODE_TREE, { levelCount: 2, expandedRootCount: 1 }),
    },
    {
      text: 'The digit that is left goes last. That makes two codes.',
      shapes: [
        ...buildChoiceTree(CODE_TREE, { expandedRootCount: 1 }),
        ...sequenceShapes(codes.slice(0, 2), { syncWord: 'makes' }),
      ],
    },
    {
      text: 'Now start with 2. Then start with 3.',
      frames: [
        [...buildChoiceTree(CODE_TREE, { expandedRootCount: 2 }), ...sequenceShapes(codes.slice(0, 4))],
      ],
      shapes: [...tree, ...sequenceShapes(codes)],
    },
    {
      text: `There are just ${markGreen(6)} codes. None is missed, and none comes two times.`,
      shapes: [...tree, ...sequenceShapes(codes, { emphasis: 'hop' })],
    },
  ],
};

/** Each pile is one shape, so that reversing `sizes` swaps the plates. */
function buildPlates(sizes: readonly number[]): Shape[] {
  return sizes.map((size, index) => {
    const children = buildPiles([size], { sprite: 'chestnut', columnCount: 3, pitch: 42 });
    return createGroup({
      id: `pile-${size}`,
      x: getPileX(index, sizes.length),
      children,
      arcHeight: index * 40,
    });
  });
}

const firstCard = buildCard({ id: 'first-split', text: '2, 5', height: 48, width: 84, x: -54, y: 44 });
const swappedCard = buildCard({
  id: 'swapped-split',
  text: '5, 2',
  height: 48,
  width: 84,
  x: 54,
  y: 44,
  syncWord: 'writes',
});
const correctedCards = [firstCard, swappedCard, buildStrike({ id: 'repeat', over: [swappedCard] })];

const mistake: NarratedSection = {
  kind: 'mistake',
  steps: [
    {
      text: 'Monkey splits 7 nuts into two piles. He writes 2 and 5.',
      shapes: [...buildPlates([2, 5]), firstCard],
    },
    {
      text: 'Then he swaps the plates, and writes 5 and 2.',
      shapes: [...buildPlates([5, 2]), firstCard, swappedCard],
    },
    {
      text: 'But these are the same two piles! Count them only once.',
      shapes: appendNote([...buildPlates([2, 5]), ...correctedCards], { text: 'Same piles, same way' }),
    },
  ],
};

const recap: NarratedSection = {
  kind: 'recap',
  steps: [
    {
      text: 'First ask whether swapping makes a new way.',
      shapes: appendNote([...buildPlates([2, 5]), ...correctedCards], { text: 'Is a swap a new way?' }),
    },
    {
      text: 'Then list from smallest to biggest, and you will miss nothing. Now it is your turn!',
      shapes: [...tree, ...sequenceShapes(codes, { syncWord: 'smallest' })],
    },
  ],
};

export const lesson: LessonScript = [
  story,
  idea,
  resolution,
  mistake,
  buildExample(twoPiles, { total: 8, minSize: 1 }),
  buildExample(numbersWithZero, { cardCount: 4, digitCount: 2, digitsIndex: 388 }),
  buildExample(sharesAmongThree, { minShare: 1, spareCount: 2 }),
  recap,
];
