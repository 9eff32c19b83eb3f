import { buildCharacter } from '../../../diagrams/character';
import { buildSpeechBubble } from '../../../diagrams/story';
import { arrangeRow } from '../../../diagrams/token-row';
import {
  applyMotion,
  createSprite,
  getShape,
  scaleShapes,
  sequenceShapes,
  translateShapes,
  type Shape,
} from '../../../scene';
import type { NarratedSection } from '../../lesson-script';
import {
  buildCrabPairs,
  crabs,
  emphasizeUnpairedDancers,
  joinedGroups,
  separateGroups,
} from './lesson-dancers';

const KOALA_PROPS = { id: 'Koala', name: 'Koala', size: 84, x: -132 } as const;

function positionDancers(shapes: readonly Shape[], scale: number): Shape[] {
  return translateShapes(scaleShapes(shapes, scale), { x: 42, y: -56 });
}

const koala = buildCharacter(KOALA_PROPS);
const crabPairs = positionDancers(buildCrabPairs(crabs.length), 1.25);
const umbrella = createSprite({
  id: 'umbrella',
  name: 'umbrella-on-ground',
  size: 58,
  x: getShape(crabPairs, 'crab-4').x,
  y: -22,
  entrance: 'drop',
});
const bothGroups = positionDancers(separateGroups, 0.82);
const flyingUmbrella: Shape = { ...umbrella, x: 60, y: -230, rotation: -40 };
const allPairs = positionDancers(joinedGroups, 1);
const heart = createSprite({
  id: 'heart',
  name: 'red-heart',
  size: 60,
  x: getShape(allPairs, 'crab-4').x,
  y: -148,
  sequenceIndex: 5,
});

export const story: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'Hello! Koala is having a beach dance, and 5 crabs scuttle in.',
      shapes: [
        koala,
        ...sequenceShapes(translateShapes(arrangeRow(crabs, 1), { x: 44, y: -22 }), {
          entrance: 'slide-left',
          syncWord: 5,
        }),
        buildSpeechBubble({ speaker: koala, text: 'Time to dance!', fontSize: 28 }),
      ],
    },
    {
      text: 'Everyone needs a partner. The crabs line up two by two.',
      shapes: [
        koala,
        ...crabPairs,
        buildSpeechBubble({ speaker: koala, text: 'Find a partner!', fontSize: 28 }),
      ],
    },
    {
      text: 'Oh dear! One crab is left over. He has to dance with an umbrella.',
      frames: [-20, 20, -20].map((rotation) => [koala, ...crabPairs, { ...umbrella, rotation }]),
      shapes: [
        koala,
        ...emphasizeUnpairedDancers(crabPairs, 'shake'),
        umbrella,
        buildSpeechBubble({
          speaker: getShape(crabPairs, 'crab-4'),
          text: 'It only has one leg!',
          fontSize: 26,
          maxWidth: 160,
        }),
      ],
    },
    {
      text: 'The umbrella blows away! Then 3 turtles arrive. One turtle is left over too!',
      frames: [[koala, ...crabPairs, flyingUmbrella]],
      shapes: [koala, ...bothGroups],
    },
    {
      text: 'Koala has no more umbrellas. How can everyone get a partner?',
      shapes: [
        { ...koala, emphasis: 'shake' },
        ...emphasizeUnpairedDancers(bothGroups, 'hop'),
        buildSpeechBubble({ speaker: koala, text: 'What can I do?', fontSize: 28 }),
      ],
    },
  ],
};

export const ending: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'The last crab dances with the last turtle, and nobody is alone. Now it is your turn!',
      frames: [
        [koala, ...bothGroups],
        [koala, ...allPairs, heart],
      ],
      shapes: [
        buildCharacter({ ...KOALA_PROPS, isCheering: true }),
        ...applyMotion(allPairs, { emphasis: 'hop' }),
        heart,
        buildSpeechBubble({ speaker: koala, text: 'Hooray!', fontSize: 30 }),
      ],
    },
  ],
};
