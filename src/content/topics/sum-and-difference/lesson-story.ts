import { buildCharacter } from '../../../diagrams/character';
import { buildSpeechBubble } from '../../../diagrams/story';
import {
  createCircle,
  createGroup,
  createLabel,
  createRect,
  createSprite,
  markBlue,
  markOrange,
  markPink,
  TONES,
  WHITE,
} from '../../../scene';
import type { Shape, ShapeProps, Tone } from '../../../scene';
import type { NarratedSection } from '../../lesson-script';
import { buildPlankBody } from './planks';

export const SHORT_LENGTH = 20;
export const GAP = 10;
const UNITS_PER_CM = 6.4;
const NOTE_Y = -248;

function buildStoryPlank(props: ShapeProps & { length: number; label: string; tone: Tone }): Shape {
  const children = [
    ...buildPlankBody(props, { width: props.length * UNITS_PER_CM, height: 34 }),
    createLabel({ id: 'label', text: props.label, y: -3 }),
  ];
  return createGroup({ ...props, children });
}

const longProps = { id: 'long-plank', length: SHORT_LENGTH + GAP, tone: 'blue', x: 4, y: -34 } as const;
const shortProps = { id: 'short-plank', length: SHORT_LENGTH, tone: 'pink', x: -28, y: 6 } as const;
const unknownPlanks = [longProps, shortProps].map((props, sequenceIndex) =>
  buildStoryPlank({ ...props, label: '?', entrance: 'grow-right', syncWord: 'need', sequenceIndex }),
);

const pigProps = { id: 'Pig', name: 'Pig', x: -134, y: -30, size: 82 } as const;
const koalaProps = { id: 'Koala', name: 'Koala', x: 136, y: -44, size: 76 } as const;
const pig = buildCharacter(pigProps);
const koala = buildCharacter(koalaProps);
const cheeringFriends = [pigProps, koalaProps].map((props) => buildCharacter({ ...props, isCheering: true }));
const snail = createSprite({ id: 'snail', name: 'snail', x: 10, y: -82, size: 72 });

const note = createGroup({
  id: 'note',
  entrance: 'drop',
  children: [
    createRect({
      id: 'paper',
      y: NOTE_Y,
      width: 250,
      height: 130,
      radius: 12,
      fill: WHITE,
      stroke: TONES.yellow.bright,
    }),
    createLabel({
      id: 'text',
      text: `${markBlue('Long plank:')}\n${markPink('Short plank:')}\n50 cm together\n${markOrange('One is 10 cm longer')}`,
      x: -108,
      y: NOTE_Y,
      fontSize: 22,
      align: 'left',
    }),
  ],
});
const holes = [-40, -13].map((offsetY, sequenceIndex) => {
  const children = [0, 1, 2].map((index) =>
    createCircle({
      id: `bite-${index}`,
      x: 38 + index * 17,
      y: NOTE_Y + offsetY + (index % 2) * 3,
      radius: 11,
      fill: '#C9E6A8',
    }),
  );
  return createGroup({ id: `hole-${sequenceIndex}`, children, sequenceIndex });
});
const eatingSnail: Shape = { ...snail, x: 112, y: NOTE_Y - 32, arcHeight: 10 };
const noteScene = [...unknownPlanks, note, ...holes];

export const story: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'Pig and Koala are building a slide for Snail. They need two planks.',
      shapes: [
        ...cheeringFriends,
        ...unknownPlanks,
        snail,
        buildSpeechBubble({
          speaker: { ...snail, y: -110 },
          text: 'I want to\ngo fast!',
          fontSize: 28,
          syncWord: 'slide',
        }),
      ],
    },
    {
      text: 'Oh no! Snail has nibbled the plan, and both lengths are gone!',
      shapes: [pig, koala, ...noteScene, eatingSnail],
    },
    {
      text: `The planks make 50 cm together. One is ${markOrange('10 cm longer')}. How long is each?`,
      shapes: [
        { ...pig, emphasis: 'hop', syncWord: 'together' },
        { ...koala, emphasis: 'hop', syncWord: 'longer' },
        ...noteScene,
        { ...snail, arcHeight: 10 },
      ],
    },
  ],
};

const longPlank = buildStoryPlank({ ...longProps, label: '30 cm' });
const shortPlank = buildStoryPlank({ ...shortProps, label: '20 cm' });
const slide: Shape[] = [
  { ...shortPlank, x: -66, y: -44, rotation: -90, syncWord: 'slide' },
  { ...longPlank, x: 16, y: -60, rotation: 38, syncWord: 'slide' },
];
const snailAtTop: Shape = { ...snail, x: -30, y: -158, scaleX: -1, rotation: 38, syncWord: 'ready' };
const snailAtBottom: Shape = { ...snailAtTop, x: 116, y: -42, syncWord: undefined };

export const ending: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'The planks are 30 cm and 20 cm. The slide is ready!',
      frames: [[pig, koala, shortPlank, longPlank, snail]],
      shapes: [pig, koala, ...slide, snailAtTop],
    },
    {
      text: 'There goes the fastest snail in the forest! Now it is your turn!',
      frames: [[pig, koala, ...slide, snailAtBottom]],
      shapes: [
        ...cheeringFriends,
        ...slide,
        { ...snailAtBottom, x: 138, y: -10, rotation: 0 },
        buildSpeechBubble({ speaker: pig, text: 'Go, Snail, go!', fontSize: 30 }),
      ],
    },
  ],
};
