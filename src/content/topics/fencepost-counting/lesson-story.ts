import { range } from 'es-toolkit';

import { buildCharacter, type CharacterName } from '../../../diagrams/character';
import { buildSpeechBubble } from '../../../diagrams/story';
import { getItem } from '../../../domain/lists';
import {
  createCircle,
  createEllipse,
  createGroup,
  createPath,
  createRect,
  createSprite,
  getShape,
  markBlue,
  markPink,
  sequenceShapes,
  TONES,
} from '../../../scene';
import type { NarratedSection } from '../../lesson-script';

const TREE_PITCH = 92;
const HAMMOCK_Y = -84;
const FRIEND_NAMES: CharacterName[] = ['Rabbit', 'Panda', 'Pig'];
const HAMMOCK_TONES = ['purple', 'yellow', 'pink'] as const;
const APPLE_POINTS = [
  { x: -16, y: -178 },
  { x: 17, y: -186 },
  { x: -2, y: -212 },
];

function getTreeX(treeIndex: number): number {
  return (treeIndex - 1.5) * TREE_PITCH;
}

const treeParts = [
  createRect({ id: 'trunk', y: -80, width: 15, height: 160, radius: 5, fill: '#8A5B4B' }),
  createEllipse({ id: 'crown', y: -192, radiusX: 38, radiusY: 46, fill: TONES.green.main }),
  createCircle({ id: 'crown-highlight', x: -5, y: -201, radius: 29, fill: TONES.green.bright }),
  ...APPLE_POINTS.map((point, index) =>
    createSprite({ id: `apple-${index}`, name: 'red-apple', size: 22, ...point }),
  ),
];
const trees = range(4).map((index) =>
  createGroup({ id: `tree-${index}`, x: getTreeX(index), children: treeParts, entrance: 'grow-up' }),
);
const firstTrees = trees.slice(0, 3);

const hammocks = HAMMOCK_TONES.map((tone, index) =>
  createPath({
    id: `hammock-${index}`,
    data: `M0 0Q${TREE_PITCH / 2} 84 ${TREE_PITCH} 0Q${TREE_PITCH / 2} 34 0 0Z`,
    origin: { x: 0, y: 0 },
    x: getTreeX(index),
    y: HAMMOCK_Y,
    fill: TONES[tone].bright,
    stroke: TONES[tone].main,
  }),
);
const fallenHammocks = [...hammocks.slice(0, 2), { ...getItem(hammocks, 2), rotation: 58, syncWord: 'bump' }];

const friends = FRIEND_NAMES.map((name, index) =>
  buildCharacter({ id: name, name, x: getTreeX(index + 0.5), size: 66 }),
);
const restingFriends = friends.map((friend) => ({ ...friend, y: HAMMOCK_Y + 34, arcHeight: 40 }));
const pig = getShape(friends, 'Pig');
// x = 132 keeps Pig clear of the backdrop's wheelbarrow.
const waitingPig = { ...pig, x: 132 };
const waitingFriends = [...friends.slice(0, 2), waitingPig];
const fallenPig = { ...pig, y: -24, x: 76, rotation: 80, syncWord: 'bump' };
const sceneWithoutPig = [...firstTrees, ...restingFriends.slice(0, 2)];
const restingScene = [...trees, ...restingFriends, ...hammocks];
const snores = friends.map(({ id, x }) =>
  createSprite({ id: `${id}-snore`, name: 'zzz', x, y: -262, size: 46 }),
);

export const story: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'Hello! Three sleepy friends want a nap in the orchard.',
      shapes: [
        ...sequenceShapes(waitingFriends, { entrance: 'slide-left' }),
        buildSpeechBubble({
          speaker: getShape(friends, 'Panda'),
          text: 'Hammock time!',
          fontSize: 28,
          syncWord: 'nap',
        }),
      ],
    },
    {
      text: `They have ${markPink(3)} hammocks, so Pig plants ${markBlue(3)} trees.`,
      shapes: [...sequenceShapes(firstTrees, { syncWord: 'plants' }), ...waitingFriends],
    },
    {
      text: 'Rabbit hangs a hammock between two trees. So does Panda.',
      shapes: [
        ...firstTrees,
        ...sequenceShapes(restingFriends.slice(0, 2), { syncWord: 'trees' }),
        waitingPig,
        ...sequenceShapes(hammocks.slice(0, 2)),
      ],
    },
    {
      text: 'Pig jumps into the last hammock, and bump! Down he goes.',
      frames: [[...firstTrees, ...restingFriends, ...hammocks]],
      shapes: [
        ...sceneWithoutPig,
        fallenPig,
        ...fallenHammocks,
        createSprite({ id: 'stars', name: 'dizzy', x: 138, y: -96, size: 54, syncWord: 'Down' }),
      ],
    },
    {
      text: 'One tree is missing! Let us find out why.',
      shapes: [
        ...sceneWithoutPig,
        waitingPig,
        ...fallenHammocks,
        buildSpeechBubble({ speaker: waitingPig, text: 'Why?', fontSize: 28 }),
      ],
    },
  ],
};

export const ending: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: `Now Pig knows: ${markPink(3)} hammocks in a row need ${markBlue(4)} trees.`,
      frames: [
        [...sceneWithoutPig, pig, ...fallenHammocks],
        [...trees, ...restingFriends.slice(0, 2), pig, ...hammocks],
      ],
      shapes: restingScene,
    },
    { text: 'Sleep well, Pig! Now it is your turn.', shapes: [...restingScene, ...sequenceShapes(snores)] },
  ],
};
