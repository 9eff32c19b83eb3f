import { buildAstronaut } from '../../../diagrams/astronaut';
import { buildSpeechBubble, buildStandingSprite } from '../../../diagrams/story';
import { createPath, createSprite, sequenceShapes, TONES, type Shape } from '../../../scene';
import type { NarratedSection } from '../../lesson-script';
import { buildTaskCard, type IconTask } from './time-bars';

export const fuelTask: IconTask = { id: 'fuel', durationMin: 8, tone: 'pink', icon: 'fuel-pump' };
export const packTask: IconTask = { id: 'pack', durationMin: 3, tone: 'blue', icon: 'backpack' };
export const eatTask: IconTask = { id: 'eat', durationMin: 4, tone: 'orange', icon: 'pancakes' };

const panda = buildAstronaut({ id: 'Panda', name: 'Panda', size: 84, x: -58 });
const rocket = createSprite({ id: 'rocket', name: 'rocket', size: 116, x: 90, y: -62, rotation: -45 });
const pump = buildStandingSprite({ id: 'pump', name: 'fuel-pump', size: 66, x: 18 });
const hose = createPath({
  id: 'hose',
  data: 'M42 -24Q62 -6 84 -56',
  stroke: TONES.yellow.bright,
  strokeWidth: 6,
  entrance: 'draw',
});
const bag = buildStandingSprite({ id: 'bag', name: 'backpack', size: 52, x: -148 });
const pancakes = buildStandingSprite({ id: 'pancakes', name: 'pancakes', size: 52, x: -112, y: 20 });
const launchSite = [rocket, pump, panda, bag, pancakes];
const packedBag: Shape = { ...bag, x: -96, y: -42, arcHeight: 40 };
const eatenPancakes: Shape = {
  ...pancakes,
  x: panda.x + 14,
  y: -40,
  scaleX: 0.8,
  scaleY: 0.8,
  arcHeight: 40,
};
const flyingRocket: Shape = { ...rocket, x: 110, y: -254, rotation: -10, scaleX: 0.8, scaleY: 0.8 };

const taskCards = [fuelTask, packTask, eatTask].map((task, index) =>
  buildTaskCard({ ...task, x: (index - 1) * 104, y: -232, scaleX: 1.25, scaleY: 1.25, syncWord: task.id }),
);

export const story: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'Panda is going home. Her rocket takes off by itself in 10 minutes!',
      shapes: [
        ...sequenceShapes(launchSite),
        buildSpeechBubble({
          speaker: rocket,
          text: 'Beep! I leave in 10 minutes!',
          fontSize: 26,
          syncWord: 'takes',
        }),
      ],
    },
    {
      text: 'She must fuel the rocket, pack her bag and eat her pancakes.',
      shapes: [...launchSite, ...taskCards],
    },
    {
      text: 'The pump runs by itself for 8 minutes. Panda just watches it.',
      shapes: [
        hose,
        ...launchSite,
        ...taskCards,
        createSprite({ id: 'snore', name: 'zzz', size: 50, x: 8, y: -130, syncWord: 'watches' }),
      ],
    },
    {
      text: 'Then she packs, and then she eats. Whoosh! The rocket leaves without her!',
      frames: [[rocket, pump, packedBag, panda, pancakes]],
      shapes: [
        { ...flyingRocket, syncWord: 'Whoosh' },
        pump,
        packedBag,
        panda,
        eatenPancakes,
        buildSpeechBubble({ speaker: panda, text: 'Wait for me!', fontSize: 28, syncWord: 'leaves' }),
      ],
    },
  ],
};

const cheeringPanda = buildAstronaut({
  id: 'Panda',
  name: 'Panda',
  size: 62,
  x: -14,
  y: -178,
  isCheering: true,
});

export const ending: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'Here is the next rocket. This time Panda packs and eats while the pump runs.',
      frames: [launchSite],
      shapes: [
        hose,
        rocket,
        pump,
        { ...packedBag, syncWord: 'packs' },
        panda,
        { ...eatenPancakes, syncWord: 'eats' },
        buildSpeechBubble({ speaker: panda, text: 'Ready in 8 minutes!', fontSize: 28, syncWord: 'pump' }),
      ],
    },
    {
      text: 'Off she goes! Now it is your turn to make a smart plan.',
      frames: [[rocket, pump, { ...cheeringPanda, x: 70, y: -50, arcHeight: 50 }]],
      shapes: [{ ...rocket, x: 0, y: -160, rotation: 25, scaleX: 1.5, scaleY: 1.5 }, pump, cheeringPanda],
    },
  ],
};
