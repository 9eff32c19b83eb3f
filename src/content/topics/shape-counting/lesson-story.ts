import { buildCharacter } from '../../../diagrams/character';
import { buildSpeechBubble } from '../../../diagrams/story';
import { getItem } from '../../../domain/lists';
import {
  applyMotion,
  createPath,
  createRect,
  createSprite,
  sequenceShapes,
  TONES,
  translateShapes,
} from '../../../scene';
import type { Shape } from '../../../scene';
import type { NarratedSection } from '../../lesson-script';
import { createSailTally } from './sail';

const SAIL_OFFSET = { x: 170, y: -180 };

export const sailTally = createSailTally({ stripeCount: 3 });

function buildHighlightedStripes(rowIndex: number, syncWord: string): Shape[] {
  return sequenceShapes(translateShapes(getItem(sailTally.rows, rowIndex).highlightedShapes, SAIL_OFFSET), {
    syncWord,
  });
}

const rigging = [
  createRect({ id: 'mast', x: 84, y: -159, width: 7, height: 258, radius: 3, fill: '#B9814A' }),
  createRect({ id: 'flag', x: 102, y: -274, width: 30, height: 20, radius: 3, fill: TONES.red.bright }),
  ...translateShapes(sailTally.figure, SAIL_OFFSET),
];
const hull = createPath({
  id: 'hull',
  data: 'M-22 -36H172Q162 6 128 6H22Q-12 6 -22 -36Z',
  fill: TONES.red.bright,
  stroke: TONES.red.main,
});
const cat = buildCharacter({ id: 'Cat', name: 'Cat', x: 6, y: -22, size: 60 });
const pig = buildCharacter({ id: 'Pig', name: 'Pig', x: -62, size: 76 });
const monkey = buildCharacter({ id: 'Monkey', name: 'Monkey', x: -134, size: 76 });
const invertedMonkey: Shape = { ...monkey, y: -108, rotation: 180 };
const boat = [...rigging, cat, hull];
const crewedBoat = [
  ...rigging,
  cat,
  buildCharacter({ id: 'Pig', name: 'Pig', x: 136, y: -22, size: 60, isCheering: true, arcHeight: 70 }),
  buildCharacter({ id: 'Monkey', name: 'Monkey', x: 74, y: -22, size: 60, isCheering: true, arcHeight: 70 }),
  hull,
];

/** The bubble is offset to the left of Cat, so that it does not cover the sail. */
function buildCatBubble(text: string): Shape {
  return buildSpeechBubble({ speaker: { ...cat, x: -8, y: -28 }, text, fontSize: 20, maxWidth: 70 });
}

export const story: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'Ahoy! Captain Cat has a new boat. Pig and Monkey would love a ride.',
      shapes: [...boat, ...sequenceShapes([pig, monkey], { entrance: 'slide-right', syncWord: 'Pig' })],
    },
    {
      text: 'First, says Cat, solve my puzzle. How many triangles are on my sail?',
      shapes: [...boat, pig, monkey, buildCatBubble('How many?')],
    },
    {
      text: 'Easy, says Pig. I can see 3 triangles!',
      shapes: [
        ...boat,
        { ...pig, emphasis: 'hop' },
        monkey,
        ...buildHighlightedStripes(0, 'see'),
        buildSpeechBubble({ speaker: pig, text: 'Easy! 3!', fontSize: 26 }),
      ],
    },
    {
      text: 'Monkey stands on his head to think. Wait! The whole sail is a triangle too!',
      shapes: [
        ...boat,
        pig,
        invertedMonkey,
        ...buildHighlightedStripes(2, 'whole'),
        buildSpeechBubble({ speaker: monkey, text: 'No, 4!', fontSize: 26, syncWord: 'Wait' }),
      ],
    },
    {
      text: 'Cat just smiles. More triangles are hiding. Let us hunt for them!',
      shapes: [...boat, ...applyMotion([pig, monkey], { emphasis: 'shake' }), buildCatBubble('Still more!')],
    },
  ],
};

export const ending: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'Pig and Monkey run back to the boat. There are 6 triangles, they shout!',
      shapes: [
        ...boat,
        ...applyMotion([pig, monkey], { entrance: 'slide-right' }),
        buildSpeechBubble({ speaker: pig, text: '3 + 2 + 1\n= 6', fontSize: 26, syncWord: 'There' }),
      ],
    },
    {
      text: 'All aboard, says Captain Cat! Now it is your turn to hunt for shapes.',
      shapes: [
        ...crewedBoat,
        createSprite({ id: 'popper', name: 'party-popper', x: -90, y: -48, size: 100, syncWord: 'Cat' }),
      ],
    },
  ],
};
