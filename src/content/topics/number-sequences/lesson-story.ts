import { range } from 'es-toolkit';

import { buildCharacter } from '../../../diagrams/character';
import { buildSpeechBubble } from '../../../diagrams/story';
import { getItem } from '../../../domain/lists';
import {
  createGroup,
  createRect,
  createSprite,
  getPointOnCircle,
  markGreen,
  sequenceShapes,
  TONES,
  translateShapes,
  WHITE,
} from '../../../scene';
import type { Shape } from '../../../scene';
import type { NarratedSection } from '../../lesson-script';
import { buildTermCards, type Sequence } from './stepping-stones';

const STONE_Y = -26;
const STONE_TOP_Y = -51;
const CHEST_X = 130;
const WOOD_STYLE = { fill: '#B9814A', stroke: '#7A4E25' };

export const STORY_SEQUENCE: Sequence = { name: 'Pig', terms: [1, 2, 4, 7, 11], unknownIndex: 4 };

const pool = createRect({
  id: 'pool',
  y: -6,
  width: 344,
  height: 54,
  radius: 27,
  fill: TONES.blue.bright,
  stroke: WHITE,
  entrance: 'fade',
});
const stones = translateShapes(buildTermCards(STORY_SEQUENCE), { y: STONE_Y });
const solvedStones = translateShapes(buildTermCards(STORY_SEQUENCE, { isSolved: true }), { y: STONE_Y });

const chest = createRect({
  id: 'chest',
  x: CHEST_X,
  y: -70,
  width: 62,
  height: 36,
  radius: 5,
  ...WOOD_STYLE,
});
const lid = createGroup({
  id: 'lid',
  origin: { x: CHEST_X + 31, y: -88 },
  children: [
    createRect({ id: 'top', x: CHEST_X, y: -98, width: 66, height: 22, radius: 10, ...WOOD_STYLE }),
    createRect({
      id: 'clasp',
      x: CHEST_X,
      y: -90,
      width: 15,
      height: 20,
      radius: 4,
      fill: TONES.yellow.bright,
    }),
  ],
});
const openLid: Shape = { ...lid, rotation: 35 };
const scene = [pool, ...stones, chest, lid];

const crab = createSprite({ id: 'crab', name: 'crab', size: 62, x: CHEST_X - 8, y: -104 });
const gems = range(5).map((index) =>
  createSprite({ id: `gem-${index}`, name: 'gem-stone', size: 50, x: CHEST_X - 6, y: -96 }),
);
const scatteredGems = gems.map((gem, index) => ({
  ...gem,
  ...getPointOnCircle(150, (index - 2) * 28, { x: 0, y: -110 }),
  arcHeight: 30,
}));

function buildPig(stoneIndex: number, isCheering = false): Shape {
  const { x } = getItem(stones, stoneIndex);
  return buildCharacter({ id: 'Pig', name: 'Pig', size: 72, x, y: STONE_TOP_Y, arcHeight: 40, isCheering });
}

const pig = buildPig(3);
const crabOnPig: Shape = { ...crab, x: pig.x, y: -172, arcHeight: 60 };
const crabOnStone: Shape = { ...crabOnPig, x: getItem(stones, 0).x, y: -78 };

export const story: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'Hello! Pig has spotted a treasure chest in a rock pool.',
      shapes: [pool, ...sequenceShapes(stones), chest, lid, buildPig(0)],
    },
    {
      text: 'He hops over the stones: 1, 2, 4, 7.',
      frames: [1, 2].map((stoneIndex) => [...scene, buildPig(stoneIndex)]),
      shapes: [...scene, pig],
    },
    {
      text: 'A voice in the chest says: tell me the next number, and I will open!',
      shapes: [
        ...scene,
        pig,
        buildSpeechBubble({
          speaker: { ...lid, x: CHEST_X, y: -128 },
          text: 'What comes next?',
          fontSize: 24,
        }),
      ],
    },
    {
      text: 'Easy, says Pig. After 7 comes 8!',
      shapes: [
        ...scene,
        { ...pig, emphasis: 'hop' },
        buildSpeechBubble({ speaker: pig, text: 'Easy! 8!', fontSize: 34 }),
      ],
    },
    {
      text: 'Snip, snap! Out jumps a grumpy crab. It is not 8. Let us help Pig.',
      frames: [[pool, ...stones, chest, openLid, pig, crab]],
      shapes: [
        ...scene,
        { ...pig, emphasis: 'shake' },
        crabOnPig,
        buildSpeechBubble({ speaker: crabOnPig, text: 'Wrong!', fontSize: 34, syncWord: 'not' }),
      ],
    },
  ],
};

export const ending: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: `Pig tries again. The jumps grow, so the next number is ${markGreen(11)}!`,
      shapes: [
        ...scene,
        pig,
        crabOnStone,
        buildSpeechBubble({ speaker: pig, text: markGreen('11!'), fontSize: 36, syncWord: 11 }),
      ],
    },
    {
      text: 'The chest flies open, and even the crab dances. Now it is your turn!',
      frames: [[pool, ...solvedStones, ...gems, chest, openLid, pig, crabOnStone]],
      shapes: [
        pool,
        ...solvedStones,
        ...sequenceShapes(scatteredGems),
        chest,
        openLid,
        buildPig(3, true),
        { ...crabOnStone, x: -62, rotation: -360, syncWord: 'crab' },
      ],
    },
  ],
};
