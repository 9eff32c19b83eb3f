import { buildSpeechBubble } from '../../../diagrams/story';
import { applyMotion, createSprite, sequenceShapes } from '../../../scene';
import type { NarratedSection } from '../../lesson-script';
import {
  airborneCards,
  balloons,
  buildFriends,
  buildSignCards,
  cheeringPair,
  digitCards,
  fullDelivery,
  leaves,
  lenses,
  nameCard,
  pig,
  rabbit,
  sheep,
  shortDelivery,
  sign,
  sleepingRabbit,
  snore,
  solvedScene,
  swappedScene,
  wind,
} from './lesson-story-shapes';

export const story: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'Hello! I am Miss Maple, your teacher. My friends and I are so happy you came!',
      shapes: [
        ...sequenceShapes(balloons),
        nameCard,
        ...sequenceShapes(buildFriends(true), { entrance: 'drop' }),
      ],
    },
    {
      text: 'Every number is made from these digits. Today, you and I are digit detectives!',
      shapes: [
        ...buildFriends(false),
        ...sequenceShapes(digitCards),
        ...sequenceShapes(lenses, { syncWord: 'Today' }),
      ],
    },
    {
      text: 'Here is our first mystery. Rabbit orders 31 carrots for a picnic.',
      shapes: [
        sign,
        rabbit,
        pig,
        ...buildSignCards([3, 1]),
        createSprite({ id: 'order', name: 'carrot', y: -250, size: 90, syncWord: 'carrots' }),
      ],
    },
    {
      text: 'Then she takes a little nap.',
      shapes: [sign, sleepingRabbit, snore, ...buildSignCards([3, 1])],
    },
    {
      text: 'Along comes the wind. Keep your eyes on those cards!',
      frames: [
        [
          sign,
          sleepingRabbit,
          snore,
          wind,
          ...sequenceShapes(leaves),
          ...buildSignCards([3, 1], { emphasis: 'shake' }),
        ],
        [sign, sleepingRabbit, snore, wind, ...leaves, ...airborneCards],
      ],
      shapes: [sleepingRabbit, snore, wind, ...leaves, ...swappedScene],
    },
    {
      text: 'Pig reads the sign, and brings only 13 carrots. Oh no!',
      shapes: [
        ...swappedScene,
        pig,
        { ...rabbit, syncWord: 'only' },
        ...sequenceShapes(shortDelivery, { syncWord: 'brings', entrance: 'drop' }),
        buildSpeechBubble({ speaker: rabbit, text: 'Oh\nno!', fontSize: 26, syncWord: 'Oh' }),
      ],
    },
    {
      text: 'Did the sheep eat the rest? No! Detective, let us look at the digits.',
      shapes: [
        sign,
        ...buildSignCards([1, 3], { emphasis: 'hop', syncWord: 'digits' }),
        rabbit,
        sheep,
        ...shortDelivery,
        buildSpeechBubble({ speaker: sheep, text: 'Not\nme!', fontSize: 26, syncWord: 'rest' }),
        createSprite({
          id: 'lens',
          name: 'magnifying-glass-tilted-left',
          y: -250,
          size: 100,
          syncWord: 'Detective',
        }),
      ],
    },
  ],
};

export const ending: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'Rabbit swaps her cards back, and Pig brings all 31 carrots.',
      frames: [[...swappedScene, rabbit, pig]],
      shapes: [
        ...solvedScene,
        rabbit,
        pig,
        ...sequenceShapes(fullDelivery, { syncWord: 'brings', entrance: 'drop' }),
      ],
    },
    {
      text: 'Mystery solved! Well done, detective. Now it is your turn!',
      shapes: [
        ...solvedScene,
        ...cheeringPair,
        ...applyMotion(fullDelivery, { emphasis: 'hop' }),
        ...sequenceShapes(balloons),
      ],
    },
  ],
};
