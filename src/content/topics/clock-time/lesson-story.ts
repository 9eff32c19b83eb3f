import { buildCharacter } from '../../../diagrams/character';
import { buildClock } from '../../../diagrams/clock';
import { getTimeMin } from '../../../diagrams/clock-time';
import { buildSpeechBubble } from '../../../diagrams/story';
import {
  createCircle,
  createGroup,
  createRect,
  createSprite,
  INK,
  markBlue,
  markPink,
  sequenceShapes,
  TONES,
  translateShapes,
  WHITE,
} from '../../../scene';
import type { Shape } from '../../../scene';
import type { NarratedSection } from '../../lesson-script';

const CLOCK_CENTER = { x: -92, y: -218 };
const OVEN_X = -8;

const post = createRect({
  id: 'post',
  x: CLOCK_CENTER.x,
  y: -75,
  width: 14,
  height: 150,
  radius: 5,
  fill: TONES.purple.main,
  entrance: 'fade',
});
const oven = createGroup({
  id: 'oven',
  x: OVEN_X,
  children: [
    createRect({ id: 'body', y: -52, width: 108, height: 104, radius: 14, fill: TONES.red.bright }),
    createRect({
      id: 'window',
      y: -42,
      width: 84,
      height: 62,
      radius: 10,
      fill: TONES.yellow.tint,
      stroke: WHITE,
    }),
    ...[-28, 0, 28].map((x) => createCircle({ id: `knob${x}`, x, y: -89, radius: 6, fill: WHITE })),
  ],
});
const pig = buildCharacter({ id: 'Pig', name: 'Pig', x: 108, size: 86 });
const cake = createSprite({ id: 'cake', name: 'birthday-cake', x: 104, y: -182, size: 96 });
const bakingCake: Shape = { ...cake, x: OVEN_X, y: -43, scaleX: 0.56, scaleY: 0.56, arcHeight: 40 };
const burntCake = createGroup({
  id: 'burnt-cake',
  x: OVEN_X,
  entrance: 'fade',
  children: [
    createRect({ id: 'base', y: -27, width: 56, height: 24, radius: 7, fill: INK }),
    createRect({ id: 'top', y: -45, width: 38, height: 18, radius: 7, rotation: 9, fill: INK }),
  ],
});
const smoke = [14, 20, 27].map((radius, index) =>
  createCircle({
    id: `smoke-${index}`,
    x: OVEN_X + index * 20,
    y: -118 - index * 30,
    radius,
    fill: TONES.grey.main,
    opacity: 0.85,
  }),
);

function buildBakery(timeMin: number): Shape[] {
  return [
    post,
    ...translateShapes(buildClock({ id: 'town-clock', timeMin, radius: 74 }), CLOCK_CENTER),
    oven,
  ];
}

const openingBakery = buildBakery(getTimeMin(2, 40));

export const story: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'Hello! Pig is baking a cake for the town party.',
      shapes: [...openingBakery, pig, { ...cake, syncWord: 'cake' }],
    },
    {
      text: `It goes into the oven at ${markBlue('2:40')}. It must bake for ${markPink(30)} minutes.`,
      shapes: [
        ...openingBakery,
        pig,
        bakingCake,
        buildSpeechBubble({
          speaker: pig,
          text: `In at ${markBlue('2:40')},\n${markPink(30)} minutes!`,
          syncWord: 'must',
        }),
      ],
    },
    {
      text: `Pig adds ${markBlue(40)} and ${markPink(30)}. Easy, says Pig. It comes out at two seventy!`,
      shapes: [
        ...openingBakery,
        { ...pig, emphasis: 'hop', syncWord: 'Easy' },
        bakingCake,
        buildSpeechBubble({ speaker: pig, text: '2:70!', fontSize: 38, syncWord: 'two' }),
      ],
    },
    {
      text: 'Pig waits, and waits, and waits. But two seventy never comes.',
      frames: [0, 20].map((minute) => [...buildBakery(getTimeMin(3, minute)), pig, bakingCake]),
      shapes: [
        ...buildBakery(getTimeMin(3, 40)),
        { ...pig, rotation: 10 },
        bakingCake,
        createSprite({ id: 'snore', name: 'zzz', x: 128, y: -170, size: 60 }),
      ],
    },
    {
      text: 'Oh no, the cake is burnt! What time should it have come out?',
      shapes: [
        ...buildBakery(getTimeMin(4)),
        pig,
        burntCake,
        ...sequenceShapes(smoke),
        buildSpeechBubble({ speaker: pig, text: 'My\ncake!', fontSize: 26, syncWord: 'burnt' }),
      ],
    },
  ],
};
