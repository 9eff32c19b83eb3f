import { buildCharacter } from '../../../diagrams/character';
import { buildSpeechBubble, buildStandingSprite } from '../../../diagrams/story';
import { createPath, createSprite, TONES, translateShapes, type Shape } from '../../../scene';
import type { NarratedSection } from '../../lesson-script';
import { buildJunctionMap, type SledPose } from './lesson-map';

const MAP_OFFSET = { y: -228 };
const BEAR = { id: 'Bear', name: 'Bear', x: 112, y: 22, size: 62 } as const;
const PANDA = { id: 'Panda', name: 'Panda', x: -90, y: 2, size: 76 } as const;

const bear = buildCharacter(BEAR);
const panda = buildCharacter({ ...PANDA, entrance: 'slide-right' });
const sled = createPath({
  id: 'story-sled',
  data: 'M-134 4H-48M-118 4V19M-64 4V19M-140 19H-46Q-28 19 -30 2',
  stroke: TONES.orange.bright,
  strokeWidth: 6,
  entrance: 'slide-right',
});
const characters = [sled, panda, bear];
const snowmanParts = [
  createSprite({
    id: 'hat',
    name: 'top-hat',
    size: 56,
    x: -84,
    y: -118,
    rotation: 12,
    entrance: 'drop',
    syncWord: 'snowman',
  }),
  createSprite({ id: 'nose', name: 'carrot', size: 38, x: -104, y: -62, rotation: 40, syncWord: 'snowman' }),
];

function buildBearSpeech(text: string): Shape {
  return buildSpeechBubble({ speaker: bear, text, syncWord: 'calls' });
}

function buildMapScene(sledPose: SledPose): Shape[] {
  return [...characters, ...translateShapes(buildJunctionMap(sledPose), MAP_OFFSET)];
}

export const story: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'High in the mountains, Bear has baked a pie for Panda.',
      shapes: [
        ...characters,
        buildStandingSprite({ id: 'pie', name: 'pie', size: 84, x: 22, y: 22, syncWord: 'baked' }),
        buildSpeechBubble({ speaker: bear, text: 'Come and get it!', fontSize: 26, syncWord: 'pie' }),
      ],
    },
    {
      text: 'Panda jumps on the sled. Bear watches on his map.',
      shapes: buildMapScene('top'),
    },
    {
      text: 'Down comes Panda! Bear looks for the pie, and calls: turn right!',
      shapes: [...buildMapScene('junction'), buildBearSpeech('Turn right!')],
    },
    {
      text: 'Panda turns right. Bump! That is a snowman, not a pie! What went wrong?',
      shapes: [...buildMapScene('snowman'), ...snowmanParts],
    },
  ],
};

export const ending: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'This time Bear calls: turn left!',
      frames: [[...buildMapScene('junction'), buildBearSpeech('Turn left!')]],
      shapes: [...buildMapScene('pie'), buildBearSpeech('Turn left!')],
    },
    {
      text: 'Pie at last! Now it is your turn.',
      shapes: [
        sled,
        buildCharacter({ ...PANDA, isCheering: true }),
        buildCharacter({ ...BEAR, isCheering: true }),
        buildStandingSprite({ id: 'pie', name: 'pie', size: 100, x: 18, y: 16, arcHeight: 30 }),
        buildSpeechBubble({ speaker: panda, text: 'Yum! Better than snow!', fontSize: 28 }),
      ],
    },
  ],
};
