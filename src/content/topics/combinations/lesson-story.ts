import { range } from 'es-toolkit';

import { buildCard } from '../../../diagrams/card';
import { buildCharacter } from '../../../diagrams/character';
import { buildSpeechBubble, buildStandingSprite } from '../../../diagrams/story';
import { createGroup, markBlue, markPink, sequenceShapes, type Shape } from '../../../scene';
import type { NarratedSection } from '../../lesson-script';
import { buildDressedPig, buildHat, buildScarf, type Outfit } from './clothes';

export const STORY_OUTFITS: Outfit[] = range(2).flatMap((hatIndex) =>
  range(3).map((scarfIndex) => ({ hatIndex, scarfIndex })),
);

const pig = buildCharacter({ id: 'Pig', name: 'Pig', x: -122, y: 10, size: 88, entrance: 'slide-right' });
const rabbit = buildCharacter({
  id: 'Rabbit',
  name: 'Rabbit',
  x: 134,
  y: 10,
  size: 80,
  entrance: 'slide-left',
});
const luggage = [
  ...range(2).map((index) =>
    buildStandingSprite({ id: `box-${index}`, name: 'package', x: 12, y: -42 - index * 44, size: 64 }),
  ),
  buildHat(2, { id: 'top-hat', size: 44, x: 12, y: -156 }),
];
const sled = createGroup({
  id: 'sled',
  x: 20,
  scaleX: -1,
  children: [...luggage, buildStandingSprite({ id: 'runners', name: 'sled', y: 16, size: 110 })],
  entrance: 'slide-right',
});
const distantSled: Shape = {
  ...sled,
  x: 140,
  y: -84,
  scaleX: -0.35,
  scaleY: 0.35,
  rotation: 24,
  syncWord: 'slides',
};
const hats = range(2).map((index) =>
  buildHat(index, { id: `story-hat-${index}`, size: 56, x: -22 + index * 60, y: -62 }),
);
const scarves = range(3).map((index) =>
  buildScarf(index, { id: `story-scarf-${index}`, size: 54, x: -48 + index * 56, y: -2 }),
);
const clothes = [...hats, ...scarves];
const dayCards = range(6).map((index) =>
  buildCard({
    id: `day-${index}`,
    text: `Day\n${index + 1}`,
    fontSize: 20,
    height: 60,
    width: 52,
    x: -145 + index * 58,
    y: -272,
  }),
);

export const story: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'Hello! Pig has come to the mountain for 6 days.',
      shapes: [pig, sled, ...sequenceShapes(dayCards, { syncWord: 'mountain' })],
    },
    {
      text: 'She wants a different outfit every day: one hat and one scarf.',
      shapes: [pig, sled, ...dayCards, buildSpeechBubble({ speaker: pig, text: 'A new look\nevery day!' })],
    },
    {
      text: 'Oh no! Her sled slides away with nearly all her clothes!',
      shapes: [
        { ...pig, emphasis: 'shake' },
        distantSled,
        ...dayCards,
        buildSpeechBubble({ speaker: pig, text: 'Come back!', fontSize: 28 }),
      ],
    },
    {
      text: `Only ${markBlue(2)} hats and ${markPink(3)} scarves are left in the snow.`,
      shapes: [
        pig,
        ...dayCards,
        ...sequenceShapes(clothes, { entrance: 'drop' }),
        buildSpeechBubble({ speaker: pig, text: 'I have nothing to wear!' }),
      ],
    },
    {
      text: 'Rabbit says that is enough for 6 days. Let us find out.',
      shapes: [
        pig,
        rabbit,
        ...dayCards,
        ...clothes,
        buildSpeechBubble({ speaker: rabbit, text: 'Mix and match!', fontSize: 26 }),
      ],
    },
  ],
};

const dressedPigs = STORY_OUTFITS.map((outfit, index) =>
  buildDressedPig(outfit, { id: `dressed-${index}`, size: 62, x: -145 + index * 58, y: -42 }),
);

export const ending: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'Pig has a new look on all 6 days. Now it is your turn!',
      shapes: [
        ...sequenceShapes(dressedPigs),
        ...sequenceShapes(dayCards.map((card) => ({ ...card, y: -140 }))),
      ],
    },
  ],
};
