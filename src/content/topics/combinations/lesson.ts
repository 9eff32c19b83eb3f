import { range, without } from 'es-toolkit';

import { buildChoiceTree, getTreeNodeId, type ChoiceTree } from '../../../diagrams/choice-tree';
import { appendEquation, buildEquation } from '../../../diagrams/equation';
import { buildGraphEdges } from '../../../diagrams/graph';
import { buildBadge, buildVerdict } from '../../../diagrams/marks';
import { appendNote } from '../../../diagrams/note';
import { getItem } from '../../../domain/lists';
import {
  getShape,
  markBlue,
  markGreen,
  markPink,
  scaleShapes,
  sequenceShapes,
  stackHorizontally,
  stackVertically,
} from '../../../scene';
import { buildExample } from '../../build-example';
import type { LessonScript, NarratedSection } from '../../lesson-script';
import { buildDressedPig, buildHat, buildScarf } from './clothes';
import { buildFriendRing, FRIEND_TONES } from './friend-ring';
import { buildFriendBadge, buildHandshakes } from './handshake-lines';
import { handshakes } from './handshakes';
import { ending, story, STORY_OUTFITS } from './lesson-story';
import { threePartMeals } from './three-part-meals';
import { twoPartOutfits } from './two-part-outfits';
import { buildClothes } from './wardrobe';

const outfitTree: ChoiceTree = {
  paths: STORY_OUTFITS.map(({ hatIndex, scarfIndex }) => [hatIndex, scarfIndex]),
  buildNode: (id, prefix) => {
    const buildGarment = prefix.length === 1 ? buildHat : buildScarf;
    return buildGarment(getItem(prefix, -1), { id, size: 42 });
  },
  levelPitch: 64,
};
const fullTree = buildChoiceTree(outfitTree);
const pigs = STORY_OUTFITS.map((outfit, index) => {
  const { x } = getShape(fullTree, getTreeNodeId([outfit.hatIndex, outfit.scarfIndex]));
  return buildDressedPig(outfit, { id: `pig-${index}`, size: 46, x, y: 130 });
});
const outfits = [...fullTree, ...pigs];
const clothes = scaleShapes(buildClothes({ hatCount: 2, scarfCount: 3 }, 58), 1.2);
const countedClothes = [
  ...clothes,
  ...clothes.map(({ id, x, y }, index) =>
    buildBadge({
      id: `${id}-badge`,
      text: index + 1,
      tone: index < 2 ? 'blue' : 'pink',
      x: x - 28,
      y: y + 14,
      sequenceIndex: index,
    }),
  ),
];
const product = `${markBlue(2)} × ${markPink(3)}`;
const addition = `${markBlue(2)} + ${markPink(3)}`;

const idea: NarratedSection = {
  kind: 'idea',
  steps: [
    {
      text: `Start with the red hat. It can go with ${markPink(3)} different scarves.`,
      frames: [buildChoiceTree(outfitTree, { levelCount: 1 })],
      shapes: [
        ...buildChoiceTree(outfitTree, { expandedRootCount: 1 }),
        ...sequenceShapes(pigs.slice(0, 3), { syncWord: 3 }),
      ],
    },
    {
      text: `The blue hat can go with the same ${markPink(3)} scarves.`,
      shapes: [...fullTree, ...pigs.slice(0, 3), ...sequenceShapes(pigs.slice(3), { syncWord: 'same' })],
    },
    {
      text: `For a hat and a scarf, multiply. ${product} = ${markGreen(6)} outfits. Rabbit was right!`,
      shapes: appendEquation([...fullTree, ...sequenceShapes(pigs, { emphasis: 'hop' })], {
        expression: product,
        result: 6,
      }),
    },
    { text: 'Now Pig lends Rabbit just one thing: a hat or a scarf.', shapes: sequenceShapes(clothes) },
    {
      text: `This time nothing pairs up, so add. ${addition} = ${markGreen(5)} choices.`,
      shapes: appendEquation(countedClothes, { id: 'addition', expression: addition, result: 5 }),
    },
  ],
};

const friends = buildFriendRing(3);
const greetings = friends.flatMap((friend, index) =>
  without(friends, friend).map((partner) => ({
    from: friend.id,
    to: partner.id,
    isDirected: true,
    tone: getItem(FRIEND_TONES, index),
    bend: index < friends.indexOf(partner) ? 12 : -12,
    sequenceIndex: 2 * index,
  })),
);
const doubleCount = [
  ...buildGraphEdges(friends, greetings),
  ...friends,
  ...range(3).map((index) => buildFriendBadge(friends, index, 2)),
];
const wrongProduct = stackHorizontally([
  buildEquation({ id: 'wrong-product', expression: '3 × 2', result: 6, tone: 'red' }),
  [buildVerdict({ id: 'verdict', isCorrect: false, syncWord: 6 })],
]);

const mistake: NarratedSection = {
  kind: 'mistake',
  steps: [
    {
      text: '3 friends each shake hands with 2 others. That looks like 3 × 2 = 6 handshakes.',
      shapes: stackVertically([doubleCount, wrongProduct]),
    },
    {
      text: 'But Panda with Frog is the same handshake as Frog with Panda!',
      shapes: appendNote(doubleCount, { text: 'Counted two times!', tone: 'red', syncWord: 'same' }),
    },
    {
      text: `Draw just one line for each pair. There are only ${markGreen(3)} handshakes.`,
      shapes: appendNote(buildHandshakes(friends, 2), { text: '2 + 1 = 3', tone: 'green', syncWord: 'only' }),
    },
  ],
};

const recap: NarratedSection = {
  kind: 'recap',
  steps: [
    {
      text: 'When you choose this or that, add.',
      shapes: appendNote(countedClothes, { text: 'This or that? Add' }),
    },
    {
      text: 'When you choose this and that, multiply.',
      shapes: appendNote(outfits, { text: 'This and that? Multiply' }),
    },
  ],
};

export const lesson: LessonScript = [
  story,
  idea,
  buildExample(twoPartOutfits, { hatCount: 3, scarfCount: 4 }),
  buildExample(threePartMeals, { dishCount: 3, drinkCount: 2, fruitCount: 3 }),
  mistake,
  buildExample(handshakes, { friendCount: 5, doneCount: 0 }),
  recap,
  ending,
];
