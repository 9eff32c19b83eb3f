import { buildCharacter } from '../../../diagrams/character';
import { rotateShape } from '../../../diagrams/rigid-motion';
import { buildSpeechBubble, buildStandingSprite } from '../../../diagrams/story';
import type { Shape } from '../../../scene';
import type { NarratedSection } from '../../lesson-script';
import { buildSandal } from './lesson-sandal';

const monkeyProps = { id: 'Monkey', name: 'Monkey', x: -118, size: 88 } as const;
const monkey = buildCharacter(monkeyProps);
const ownSandal = buildSandal({ id: 'own', x: -22, y: -62 });
const foundSandal = buildSandal({ id: 'found', x: 88, y: -62 });

export const story: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'Hello! The sand is hot, and Monkey has lost a sandal.',
      shapes: [
        monkey,
        ownSandal,
        buildSpeechBubble({ speaker: monkey, text: 'Ouch! Hot feet!', fontSize: 26, syncWord: 'hot' }),
      ],
    },
    {
      text: 'Here is one! But wait. Both sandals are for the left foot.',
      shapes: [
        { ...monkey, emphasis: 'hop' },
        ownSandal,
        { ...foundSandal, entrance: 'slide-left' },
        buildSpeechBubble({ speaker: monkey, text: 'Two left feet?', fontSize: 26, syncWord: 'wait' }),
      ],
    },
    {
      text: 'Monkey turns it round, and round, and round.',
      frames: [1, 2, 3].map((count) => [monkey, ownSandal, rotateShape(foundSandal, count)]),
      shapes: [monkey, ownSandal, rotateShape(foundSandal, 4)],
    },
    {
      text: 'It is still a left sandal! Why does turning not help?',
      shapes: [
        { ...monkey, emphasis: 'shake' },
        ownSandal,
        rotateShape(foundSandal, 4),
        buildSpeechBubble({ speaker: monkey, text: 'Now I am dizzy!', fontSize: 26 }),
      ],
    },
  ],
};

const crab = buildStandingSprite({ id: 'crab', name: 'crab', x: 132, size: 84, entrance: 'slide-left' });
const hatPose = { x: 130, y: -88, rotation: 90, scaleY: 0.7 };
const rightSandal = buildSandal({ id: 'right', x: 52, y: -62, scaleX: -1 });
const crabHat: Shape = { ...rightSandal, ...hatPose, scaleX: -0.7, entrance: 'slide-left' };

export const ending: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'Look! A crab is wearing the mirror twin as a hat.',
      shapes: [
        monkey,
        ownSandal,
        crab,
        crabHat,
        buildSpeechBubble({ speaker: monkey, text: 'My sandal!', fontSize: 26, syncWord: 'twin' }),
      ],
    },
    {
      text: 'They swap, and Monkey has a pair at last. Now it is your turn!',
      shapes: [
        buildCharacter({ ...monkeyProps, isCheering: true }),
        ownSandal,
        crab,
        { ...rightSandal, arcHeight: 60 },
        { ...foundSandal, ...hatPose, scaleX: 0.7, entrance: 'drop', syncWord: 'Monkey' },
        buildSpeechBubble({ speaker: monkey, text: 'Left and right!', fontSize: 26, syncWord: 'pair' }),
      ],
    },
  ],
};
