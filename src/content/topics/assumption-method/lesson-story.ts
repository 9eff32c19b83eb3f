import { buildCharacter } from '../../../diagrams/character';
import { buildSpeechBubble, buildStandingSprite } from '../../../diagrams/story';
import { arrangeArray, createSpriteTokens } from '../../../diagrams/token-row';
import {
  createRect,
  createSprite,
  getShape,
  markGreen,
  markPurple,
  sequenceShapes,
  translateShapes,
  WHITE,
} from '../../../scene';
import type { Shape } from '../../../scene';
import type { NarratedSection } from '../../lesson-script';
import { buildAnimal } from './animals';
import { buildTent } from './cover';
import { HEN, RABBIT } from './species';

const BEAR = { id: 'Bear', name: 'Bear', size: 84, x: -128 } as const;

const bear = buildCharacter({ ...BEAR, entrance: 'slide-right' });
const tent = buildTent({ id: 'tent', size: 184, x: 80 });
const basket = buildStandingSprite({ id: 'basket', name: 'basket', size: 62, x: -52 });
const carrots = [-68, -52, -36].map((x, index) =>
  createSprite({ id: `carrot-${index}`, name: 'carrot', size: 40, x, y: -42 }),
);
const camp = [tent, bear, ...carrots, basket];

const rack = createRect({
  id: 'rack',
  y: -246,
  width: 316,
  height: 132,
  radius: 22,
  fill: WHITE,
  stroke: '#B9814A',
  strokeWidth: 5,
  entrance: 'fade',
});
const hats = translateShapes(
  arrangeArray(createSpriteTokens({ id: 'hat', name: 'top-hat', count: 5, size: 44 }), {
    columnCount: 5,
    pitch: 56,
  }),
  { y: -284 },
);
const boots = translateShapes(
  arrangeArray(createSpriteTokens({ id: 'boot', name: 'hiking-boot', count: 14, size: 38 }), {
    columnCount: 7,
    pitch: 42,
    rowPitch: 34,
  }),
  { y: -241 },
);

export const story: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'Hello! Some hens and rabbits are fast asleep in this tent.',
      shapes: [
        tent,
        createSprite({ id: 'snore', name: 'zzz', size: 60, x: -34, y: -56, syncWord: 'asleep' }),
        bear,
        buildSpeechBubble({ speaker: tent, text: 'Snore! Cluck!', fontSize: 26, syncWord: 'asleep' }),
      ],
    },
    {
      text: 'Bear needs one carrot for each rabbit. But he must not wake them!',
      shapes: [...camp, buildSpeechBubble({ speaker: bear, text: 'How many\nrabbits?', fontSize: 26 })],
    },
    {
      text: `Each one left a hat outside. So there are ${markPurple(5)} heads.`,
      shapes: [...camp, rack, ...sequenceShapes(hats, { syncWord: 'hat' })],
    },
    {
      text: `They left a boot for every leg. So there are ${markPurple(14)} legs.`,
      shapes: [...camp, rack, ...hats, ...sequenceShapes(boots, { syncWord: 'boot' })],
    },
  ],
};

const campers = [RABBIT, RABBIT, HEN, HEN, HEN].map((species, index) =>
  buildAnimal(species, {
    id: `camper-${index}`,
    x: -136 + index * 68,
    y: -22,
    arcHeight: 70,
    scaleX: 1.25,
    scaleY: 1.25,
  }),
);
const sleepingCampers = campers.map((camper): Shape => ({
  ...camper,
  x: tent.x,
  y: -30,
  scaleX: 0.4,
  scaleY: 0.4,
  opacity: 0,
}));
const blanket = createRect({
  id: 'blanket',
  y: -12,
  width: 348,
  height: 66,
  radius: 24,
  fill: '#FFF9EF',
  entrance: 'fade',
});
const distantCamp = translateShapes([tent, buildCharacter({ ...BEAR, isCheering: true })], { y: -58 });
const servedCarrots = carrots
  .slice(0, 2)
  .map((carrot, index): Shape => ({ ...carrot, x: -122 + index * 68, y: -40 }));

export const storyEnding: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: `Good morning! Out come ${markGreen(2)} rabbits and 3 hens.`,
      frames: [[...distantCamp, blanket, ...sleepingCampers]],
      shapes: [...distantCamp, blanket, ...sequenceShapes(campers)],
    },
    {
      text: 'Each rabbit gets a carrot. Now it is your turn!',
      shapes: [
        ...distantCamp,
        blanket,
        ...campers,
        ...sequenceShapes(servedCarrots, { entrance: 'drop' }),
        buildSpeechBubble({ speaker: getShape(distantCamp, 'Bear'), text: 'Breakfast!', fontSize: 28 }),
      ],
    },
  ],
};
