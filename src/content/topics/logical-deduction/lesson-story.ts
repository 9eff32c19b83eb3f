import { buildAstronaut } from '../../../diagrams/astronaut';
import type { CharacterName } from '../../../diagrams/character';
import { buildSpeechBubble } from '../../../diagrams/story';
import { getItem } from '../../../domain/lists';
import {
  createCircle,
  createGroup,
  createPath,
  createSprite,
  getShape,
  INK,
  sequenceShapes,
} from '../../../scene';
import type { Shape, SpriteName } from '../../../scene';
import type { NarratedSection } from '../../lesson-script';
import { buildSnacks } from './cast';

export const CREW: CharacterName[] = ['Cat', 'Pig', 'Frog'];
export const CREW_SNACKS: SpriteName[] = ['carrot', 'cookie', 'doughnut'];
/** SOLUTION[index] belongs to CREW[index]. */
export const SOLUTION: SpriteName[] = ['cookie', 'doughnut', 'carrot'];

const CREW_PITCH = 112;
const FROG_SKIN_COLOR = '#00D26A';

const eyelids = [-1, 1].flatMap((side) => {
  const x = side * 16;
  return [
    createCircle({ id: `eyelid${side}`, x, y: -94, radius: 11, fill: FROG_SKIN_COLOR }),
    createPath({ id: `lashes${side}`, data: 'M-7 0Q0 8 7 0', x, y: -92, stroke: INK }),
  ];
});

function buildCrew(isCheering: boolean): Shape[] {
  return CREW.map((name, index) => {
    const children = [
      buildAstronaut({ id: 'astronaut', name, size: 78, isCheering }),
      ...(name === 'Frog' && !isCheering ? eyelids : []),
    ];
    return createGroup({ id: name, children, origin: { x: 0, y: 0 }, x: (index - 1) * CREW_PITCH, y: 8 });
  });
}

const crew = buildCrew(false);
const cat = getShape(crew, 'Cat');
const pig = getShape(crew, 'Pig');
const sleepingFrog: Shape = { ...getShape(crew, 'Frog'), rotation: 6 };
const snore = createSprite({ id: 'snore', name: 'zzz', size: 46, x: 106, y: -172 });
const snacks = buildSnacks(CREW_SNACKS, 72).map((snack, index): Shape => ({
  ...snack,
  x: index * 82 - 128,
  y: -270,
  rotation: 20 * (index - 1),
}));
const packedSnacks = snacks.map((snack): Shape => ({
  ...snack,
  x: 0,
  y: -160,
  scaleX: 0.3,
  scaleY: 0.3,
  rotation: -180,
}));
const lunchBox = createSprite({ id: 'lunch-box', name: 'package', size: 84, y: -166 });
const scene = [...snacks, cat, pig, sleepingFrog];

export const story: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'Snack time on the Moon! Oops, three snacks float out of the box.',
      frames: [[...packedSnacks, lunchBox, ...sequenceShapes(crew, { entrance: 'drop' })]],
      shapes: [
        ...sequenceShapes(snacks, { syncWord: 'Oops' }),
        { ...lunchBox, rotation: 18, syncWord: 'Oops' },
        ...crew,
      ],
    },
    {
      text: 'Cat says: mine is not the carrot or the doughnut.',
      shapes: [...scene, buildSpeechBubble({ speaker: cat, text: 'Not the carrot!\nNot the doughnut!' })],
    },
    {
      text: 'Pig says: mine is not the carrot. Yuck!',
      shapes: [...scene, buildSpeechBubble({ speaker: pig, text: 'Not the carrot!', fontSize: 26 })],
    },
    {
      text: 'And Frog is fast asleep. Which snack belongs to each friend?',
      shapes: [
        ...sequenceShapes(snacks, { emphasis: 'pulse', syncWord: 'Which' }),
        cat,
        pig,
        { ...sleepingFrog, emphasis: 'shake' },
        snore,
        buildSpeechBubble({ speaker: cat, text: 'We need a detective!', syncWord: 'Which' }),
      ],
    },
  ],
};

const servedSnacks = SOLUTION.map((name, index): Shape => ({
  ...getShape(snacks, name),
  x: getItem(crew, index).x,
  y: -16,
  scaleX: 0.75,
  scaleY: 0.75,
}));
const cheeringCrew = buildCrew(true);

export const ending: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'Everyone gets the right snack, even sleepy Frog. Now it is your turn, detective!',
      frames: [[cat, pig, sleepingFrog, snore, ...snacks]],
      shapes: [
        ...cheeringCrew,
        ...sequenceShapes(servedSnacks),
        buildSpeechBubble({
          speaker: getShape(cheeringCrew, 'Frog'),
          text: 'My carrot!\nHow did you know?',
          fontSize: 24,
          maxWidth: 260,
          syncWord: 'Frog',
        }),
      ],
    },
  ],
};
