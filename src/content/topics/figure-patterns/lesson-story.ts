import { buildCharacter } from '../../../diagrams/character';
import { buildSpeechBubble, buildStandingSprite } from '../../../diagrams/story';
import { createPath, createSprite, sequenceShapes, type Shape } from '../../../scene';
import type { NarratedSection } from '../../lesson-script';
import { buildFlag, firstFlags, lastFlag, wrongFlag } from './lesson-flags';
import { buildUnknownPanel } from './panel';

const FLAG_Y = -250;

const poles = createPath({
  id: 'poles',
  data: 'M-168 0V-290M168 0V-290M-168 -279H168',
  stroke: '#B9814A',
  strokeWidth: 6,
  entrance: 'fade',
});
const flags = firstFlags.map((flag) => buildFlag({ ...flag, y: FLAG_Y }));
const bunting = [poles, ...flags];
const gap = buildUnknownPanel({ id: 'gap', x: lastFlag.x, y: FLAG_Y }, 48);

const rabbitProps = { id: 'Rabbit', name: 'Rabbit', x: -112, size: 78 } as const;
const pigProps = { id: 'Pig', name: 'Pig', x: -22, size: 78 } as const;
const rabbit = buildCharacter(rabbitProps);
const pig = buildCharacter(pigProps);
const sheep = buildStandingSprite({ id: 'sheep', name: 'ewe', x: 110, size: 104 });
const characters = [rabbit, pig, sheep];
const hangingWrongFlag = buildFlag({ ...wrongFlag, y: FLAG_Y });

export const story: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'Hello! Rabbit has hung up a pattern of flags for a party.',
      shapes: [poles, ...sequenceShapes(flags, { entrance: 'drop', syncWord: 'hung' }), rabbit, pig],
    },
    {
      text: 'But where is the last flag? Oh no! A sheep has eaten it!',
      shapes: [
        ...bunting,
        gap,
        rabbit,
        pig,
        { ...sheep, entrance: 'slide-left', syncWord: 'Oh' },
        buildSpeechBubble({ speaker: sheep, text: 'Yum!', syncWord: 'eaten' }),
      ],
    },
    {
      text: 'Do not worry, says Pig, and paints a new flag with a blue heart.',
      shapes: [
        ...bunting,
        gap,
        ...characters,
        buildFlag({ ...wrongFlag, x: 32, y: -46, syncWord: 'flag' }),
        buildSpeechBubble({ speaker: pig, text: 'Easy! A heart!' }),
      ],
    },
    {
      text: 'Up it goes. Hmm, something looks wrong. Can you see what?',
      shapes: [
        ...bunting,
        ...characters,
        hangingWrongFlag,
        buildSpeechBubble({ speaker: rabbit, text: 'Not my pattern!', syncWord: 'something' }),
      ],
    },
  ],
};

const finishedBunting = [
  ...bunting,
  buildFlag({ ...lastFlag, y: FLAG_Y, entrance: 'drop', syncWord: 'red' }),
];
const cheeringCharacters = [rabbitProps, pigProps].map((props) =>
  buildCharacter({ ...props, isCheering: true }),
);
const popper = createSprite({ id: 'popper', name: 'party-popper', x: -62, y: -158, size: 66 });
const discardedFlag: Shape = buildFlag({
  ...wrongFlag,
  x: 48,
  y: -46,
  rotation: 50,
  scaleX: 0.8,
  scaleY: 0.8,
});

export const ending: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'Pig hangs up a red heart, and the party can start!',
      shapes: [...finishedBunting, ...cheeringCharacters, sheep, { ...popper, syncWord: 'party' }],
    },
    {
      text: 'And the blue heart? The sheep has it for pudding. Now it is your turn!',
      shapes: [
        ...finishedBunting,
        ...cheeringCharacters,
        discardedFlag,
        { ...sheep, emphasis: 'hop', syncWord: 'sheep' },
        popper,
        buildSpeechBubble({ speaker: sheep, text: 'Yum!', syncWord: 'pudding' }),
      ],
    },
  ],
};
