import { buildCharacter } from '../../../diagrams/character';
import { buildMatchstick, layOutMatchstickPile } from '../../../diagrams/matchstick';
import { buildSpeechBubble } from '../../../diagrams/story';
import { applyMotion, createRect, createSprite, sequenceShapes, TONES, WHITE } from '../../../scene';
import type { NarratedSection } from '../../lesson-script';
import { buildPen, buildPet, PEN_SIZE } from './lesson-pens';

const BOARD_Y = -232;
const TURTLE_PEN = { x: -96, y: BOARD_Y };
const SNAIL_PEN = { x: 96, y: BOARD_Y };

const board = createRect({
  id: 'board',
  y: BOARD_Y,
  width: 332,
  height: 140,
  radius: 20,
  fill: WHITE,
  stroke: TONES.blue.bright,
  strokeWidth: 5,
  entrance: 'fade',
});
const mouse = buildCharacter({
  id: 'Mouse',
  name: 'Mouse',
  x: -104,
  y: 22,
  size: 80,
  entrance: 'slide-right',
});
const pig = buildCharacter({ id: 'Pig', name: 'Pig', x: 104, y: 22, size: 80, entrance: 'slide-left' });
const waitingSnail = buildPet(1, { x: 30, y: -4, syncWord: 'snail' });
const waitingPets = [buildPet(0, { x: -34, y: -4, syncWord: 'turtle' }), waitingSnail];
const pile = layOutMatchstickPile({
  id: 'stick',
  count: 7,
  length: PEN_SIZE,
  pitch: 32,
  x: 0,
  y: BOARD_Y,
}).map(buildMatchstick);
const turtlePen = sequenceShapes([...buildPen(0, TURTLE_PEN), buildPet(0, TURTLE_PEN)], { arcHeight: 20 });
const openPen = buildPen(1, SNAIL_PEN);
const scene = [board, mouse, pig, ...turtlePen, ...openPen];

export const story: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'Mouse has a turtle, a snail, and 7 toy matchsticks.',
      shapes: [board, mouse, pig, ...waitingPets, ...sequenceShapes(pile, { syncWord: 7 })],
    },
    {
      text: 'Each pet needs a square pen. The first pen takes 4 sticks.',
      shapes: [board, mouse, pig, waitingSnail, ...pile.slice(4), ...turtlePen],
    },
    {
      text: 'Only 3 sticks are left for the snail.',
      shapes: [
        board,
        mouse,
        pig,
        ...turtlePen,
        ...sequenceShapes([...openPen, buildPet(1, SNAIL_PEN)], { arcHeight: 20 }),
      ],
    },
    {
      text: 'Oh no, a gap! The snail runs away. Very, very slowly.',
      frames: [
        [...scene, buildPet(1, { x: 66, y: BOARD_Y })],
        [...scene, buildPet(1, { x: 36, y: BOARD_Y })],
      ],
      shapes: [
        ...scene,
        buildPet(1, { x: 6, y: BOARD_Y }),
        buildSpeechBubble({ speaker: mouse, text: 'Come back!' }),
      ],
    },
    {
      text: 'Pig says that two squares need 8 sticks. But there is a trick!',
      shapes: [
        ...scene,
        buildPet(1, { x: 0, y: BOARD_Y + 30 }),
        buildSpeechBubble({ speaker: pig, text: '4 + 4 = 8', syncWord: 'squares' }),
      ],
    },
  ],
};

const homePens = [-PEN_SIZE, 0, PEN_SIZE].flatMap((x, index) => [
  ...buildPen(index, { x, y: BOARD_Y }),
  buildPet(index, { x, y: BOARD_Y }),
]);

export const ending: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'Every pet is home, and the snail needs a nap. Now it is your turn!',
      shapes: [
        board,
        ...applyMotion(homePens, { entrance: 'fade' }),
        buildCharacter({ id: 'Mouse', name: 'Mouse', x: -60, y: 22, size: 88, isCheering: true }),
        buildCharacter({ id: 'Pig', name: 'Pig', x: 60, y: 22, size: 88, isCheering: true }),
        createSprite({ id: 'sleep', name: 'zzz', x: 20, y: BOARD_Y - 26, size: 30, syncWord: 'nap' }),
      ],
    },
  ],
};
