import { buildCharacter, type CharacterName } from '../../../diagrams/character';
import { buildSpeechBubble, buildStandingSprite } from '../../../diagrams/story';
import {
  applyMotion,
  createGroup,
  createLabel,
  createRect,
  createSprite,
  getShape,
  markBlue,
  markPink,
  sequenceShapes,
  TONES,
  WHITE,
} from '../../../scene';
import type { Shape, SpriteName, Tone } from '../../../scene';
import type { NarratedSection } from '../../lesson-script';

const FRIEND_NAMES: CharacterName[] = ['Panda', 'Lion', 'Pig', 'Frog', 'Cat'];

function buildSign({
  name,
  count,
  tone,
  x,
}: {
  name: SpriteName;
  count: number;
  tone: Tone;
  x: number;
}): Shape {
  const children = [
    createRect({ id: 'board', width: 136, height: 76, radius: 18, fill: WHITE, stroke: TONES[tone].main }),
    createSprite({ id: 'activity', name, x: -26, size: 56 }),
    createLabel({ id: 'count', text: count, x: 34, fontSize: 46, color: TONES[tone].main }),
  ];
  return createGroup({ id: `sign-${name}`, x, y: -256, children, entrance: 'drop', syncWord: count });
}

function buildFriends(isCheering: boolean): Shape[] {
  return FRIEND_NAMES.map((name, index) =>
    buildCharacter({ id: name, name, x: -66 + index * 53, y: 10, size: 58, isCheering }),
  );
}

const signs = [
  buildSign({ name: 'skis', count: 4, tone: 'blue', x: -80 }),
  buildSign({ name: 'ice-skate', count: 3, tone: 'pink', x: 80 }),
];
const dog = buildCharacter({ id: 'Dog', name: 'Dog', x: -136, y: 10, size: 80, entrance: 'slide-right' });
const searchingDog: Shape = { ...dog, x: -70, arcHeight: 40 };
const friends = buildFriends(false);
const bell = createSprite({ id: 'bell', name: 'bell', x: -100, y: -22, size: 36 });
const sled = buildStandingSprite({
  id: 'sled',
  name: 'sled',
  x: 20,
  y: 14,
  size: 110,
  entrance: 'slide-left',
});
const snowmen = [30, 120].map((x) =>
  buildStandingSprite({ id: `snowman-${x}`, name: 'snowman-without-snow', x, y: 10, size: 112 }),
);
const cups = friends.map(({ id, x }) =>
  createSprite({ id: `cup-${id}`, name: 'hot-beverage', x, y: -6, size: 38 }),
);

export const story: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'Hello! Dog is the mountain guard. He makes sure that everyone gets home.',
      shapes: [
        dog,
        bell,
        sled,
        buildSpeechBubble({ speaker: dog, text: 'Nobody gets lost on my mountain!', syncWord: 'makes' }),
      ],
    },
    {
      text: `Today ${markBlue(4)} friends went skiing, and ${markPink(3)} went skating.`,
      shapes: [dog, bell, sled, ...signs],
    },
    {
      text: 'So Dog waits for 7 friends. But only 5 come home!',
      shapes: [
        dog,
        ...signs,
        buildSpeechBubble({ speaker: dog, text: `${markBlue(4)} + ${markPink(3)} = 7`, fontSize: 28 }),
        ...sequenceShapes(friends, { entrance: 'slide-left', syncWord: 'But' }),
      ],
    },
    {
      text: 'Dog runs into the snow, and he rescues two snowmen.',
      shapes: [
        searchingDog,
        ...signs,
        ...sequenceShapes(snowmen, { entrance: 'grow-up', syncWord: 'rescues' }),
        buildSpeechBubble({ speaker: searchingDog, text: 'Oh, you are so cold!', syncWord: 'two' }),
      ],
    },
    {
      text: 'Silly Dog! Nobody is lost. How can that be?',
      shapes: [
        dog,
        ...signs,
        ...applyMotion(friends, { entrance: 'slide-left' }),
        buildSpeechBubble({ speaker: getShape(friends, 'Pig'), text: 'We are all here!', fontSize: 26 }),
      ],
    },
  ],
};

export const ending: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'All 5 friends are safe, so Dog pours 5 cups of cocoa. Now it is your turn!',
      shapes: [
        dog,
        ...signs,
        ...buildFriends(true),
        ...sequenceShapes(cups, { entrance: 'drop', syncWord: 'pours' }),
        buildSpeechBubble({ speaker: dog, text: `${markBlue(4)} + ${markPink(3)} − 2 = 5`, fontSize: 28 }),
      ],
    },
  ],
};
