import { at } from 'es-toolkit';

import { buildVerdict } from '../../../diagrams/marks';
import { appendNote } from '../../../diagrams/note';
import {
  createGroup,
  markBlue,
  markGreen,
  markPink,
  markPurple,
  scaleShapes,
  translateShapes,
  type Shape,
} from '../../../scene';
import { buildExample } from '../../build-example';
import type { LessonScript, NarratedSection } from '../../lesson-script';
import { buildLegs, buildLegSwapArt } from './animals';
import { headsAndLegs } from './heads-and-legs';
import { legsAfterSwaps } from './legs-after-swaps';
import { story, storyEnding } from './lesson-story';
import { quizWithPenalties } from './quiz-with-penalties';
import { HEN, RABBIT, type Species } from './species';
import { buildSwapScene, type Swap } from './swap-scene';

const swap: Swap = { art: buildLegSwapArt(HEN, RABBIT), itemCount: 5, swapCount: 2 };
const trayLabel = '4 more\nlegs';

const idea: NarratedSection = {
  kind: 'idea',
  steps: [
    {
      text: `Pretend all 5 are hens. With 2 legs each, that makes ${markBlue(10)} legs.`,
      shapes: appendNote(buildSwapScene(swap, { swappedCount: 0 }), {
        text: '10 legs',
        tone: 'blue',
        syncWord: 10,
      }),
    },
    {
      text: `But we need ${markPurple(14)}. That is ${markPink(4)} more legs.`,
      shapes: appendNote(buildSwapScene(swap, { swappedCount: 0, trayLabel }), {
        text: '10 legs',
        tone: 'blue',
      }),
    },
    {
      text: `A rabbit has 4 legs. So swapping a hen for a rabbit adds ${markPink(2)}. Pop!`,
      shapes: appendNote(buildSwapScene(swap, { swappedCount: 1, trayLabel }), {
        text: '12 legs',
        tone: 'blue',
      }),
    },
    {
      text: `Swap one more, and we have all ${markPurple(14)} legs. There are ${markGreen(2)} rabbits!`,
      shapes: appendNote(buildSwapScene(swap, { swappedCount: 2, trayLabel, highlight: 'swapped' }), {
        text: '14 legs',
      }),
    },
  ],
};

/** One large animal with 2 legs of its own and attachedCount of the 4 extra legs. The others lie beside it. */
function buildCloseUp(species: Species, attachedCount: number): Shape[] {
  const ownLegs = buildLegs(6, 'blue').slice(2, 4);
  const extraLegs = at(buildLegs(6, 'pink'), [1, 4, 0, 5]).map((leg, index) =>
    index < attachedCount ? leg : { ...leg, x: 40 + index * 9 },
  );
  const body = createGroup({ id: 'body', origin: { x: 0, y: 0 }, children: species.buildBody() });
  return scaleShapes(translateShapes([...ownLegs, ...extraLegs, body], { x: -22 }), 2.4);
}

const mistake: NarratedSection = {
  kind: 'mistake',
  steps: [
    {
      text: `Bear thinks that ${markPink(4)} more legs make just one rabbit.`,
      shapes: appendNote(buildCloseUp(HEN, 0), { text: 'Just one rabbit?', tone: 'red', syncWord: 'just' }),
    },
    {
      text: 'Oh no, a rabbit with 6 legs! The hen had 2 already.',
      shapes: appendNote(
        [
          ...buildCloseUp(RABBIT, 4),
          buildVerdict({ id: 'verdict', isCorrect: false, x: 70, y: -30, scaleX: 2, scaleY: 2 }),
        ],
        { text: '6 legs!', tone: 'red' },
      ),
    },
    {
      text: `So each swap adds only ${markPink(2)} legs.`,
      shapes: appendNote(
        [
          ...buildCloseUp(RABBIT, 2),
          buildVerdict({ id: 'verdict', isCorrect: true, x: 70, y: -30, scaleX: 2, scaleY: 2 }),
        ],
        { text: 'Each swap: + 2', tone: 'pink' },
      ),
    },
  ],
};

const recap: NarratedSection = {
  kind: 'recap',
  steps: [
    {
      text: 'Pretend they are all alike, and see how far off you are.',
      shapes: appendNote(buildSwapScene(swap, { swappedCount: 0, trayLabel }), {
        text: 'First pretend',
        tone: 'blue',
      }),
    },
    {
      text: 'Then swap, one at a time, until it fits.',
      shapes: appendNote(buildSwapScene(swap, { swappedCount: 2, trayLabel }), {
        text: 'Then swap',
        tone: 'pink',
      }),
    },
  ],
};

export const lesson: LessonScript = [
  story,
  idea,
  mistake,
  buildExample(legsAfterSwaps, { animalCount: 4, swapCount: 3, startsWithHens: 1 }),
  buildExample(headsAndLegs, { henCount: 5, rabbitCount: 3, asksForHens: 0 }),
  buildExample(quizWithPenalties, { questionCount: 6, wrongCount: 2, reward: 5, penalty: 1 }),
  recap,
  storyEnding,
];
