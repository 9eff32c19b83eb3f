import { buildCharacter } from '../../../diagrams/character';
import { appendEquation, buildEquation } from '../../../diagrams/equation';
import { buildVerdict } from '../../../diagrams/marks';
import { buildMatchstick } from '../../../diagrams/matchstick';
import { buildMatchstickText } from '../../../diagrams/matchstick-text';
import { appendNote } from '../../../diagrams/note';
import { getItem } from '../../../domain/lists';
import {
  createSprite,
  markBlue,
  markGreen,
  stackHorizontally,
  stackVertically,
  translateShapes,
  type Shape,
  type Step,
} from '../../../scene';
import { buildExample } from '../../build-example';
import type { LessonScript, NarratedSection } from '../../lesson-script';
import { animateChange } from './change-pictures';
import { fewestSticksRemoved } from './fewest-sticks-removed';
import type { TextChange } from './glyph-changes';
import { buildPen, buildPet, listOwnSticks, listPenSticks, PEN_SIZE } from './lesson-pens';
import { ending, story } from './lesson-story';
import { mendEquation } from './mend-equation';
import { buildStickBadges } from './stick-badges';
import { sticksForRow } from './sticks-for-row';

const DIGIT_STICK_LENGTH = 70;
const TWO_PEN_XS = [-PEN_SIZE / 2, PEN_SIZE / 2];
const THREE_PEN_XS = [-PEN_SIZE, 0, PEN_SIZE];

function buildPens(centerXs: readonly number[]): Shape[] {
  return centerXs.flatMap((x, index) => [...buildPen(index, { x, y: 0 }), buildPet(index, { x, y: 0 })]);
}

function buildCountedPens(centerXs: readonly number[]): Shape[] {
  const sticks = centerXs.flatMap((x, index) => listOwnSticks(index, { x, y: 0 }));
  return [...buildPens(centerXs), ...buildStickBadges(sticks, 'green')];
}

/** A blue left stick for every pen but the first. */
function buildLeftWalls(centerXs: readonly number[]): Shape[] {
  const walls = centerXs.map((x, index) => getItem(listPenSticks(index, { x, y: 0 }), -1));
  return walls.slice(1).map(({ id, from, to }) => buildMatchstick({ id, from: to, to: from, tone: 'blue' }));
}

function buildClosedPens(centerXs: readonly number[]): Shape[] {
  return [...buildPens(centerXs), ...buildLeftWalls(centerXs)];
}

const magician = [
  buildCharacter({ id: 'Mouse', name: 'Mouse', x: -105, y: 72, size: 76, isCheering: true }),
  createSprite({ id: 'hat', name: 'top-hat', x: -105, y: -44, size: 50 }),
];

function buildDigitChangeStep(text: string, change: TextChange): Step {
  const { frames, shapes } = animateChange(change, DIGIT_STICK_LENGTH);
  const sparkles = createSprite({
    id: 'sparkles',
    name: 'sparkles',
    x: 92,
    y: -20,
    size: 60,
    sequenceIndex: 3,
  });
  return {
    text,
    frames: frames.map((frame) => [...magician, ...frame]),
    shapes: [...magician, ...shapes, sparkles],
  };
}

const sharingIdea: NarratedSection = {
  kind: 'idea',
  steps: [
    {
      text: 'Slide the two pens together. The gap is gone!',
      frames: [buildPens([-80, 80])],
      shapes: buildPens(TWO_PEN_XS),
    },
    {
      text: `The ${markBlue('middle stick')} is a wall for both pens. They share it.`,
      shapes: appendNote(buildClosedPens(TWO_PEN_XS), {
        text: 'One stick, two jobs',
        tone: 'blue',
        syncWord: 'both',
      }),
    },
    {
      text: `So two squares take only 4 + 3 = ${markGreen(7)} sticks.`,
      shapes: appendEquation(buildCountedPens(TWO_PEN_XS), { expression: '4 + 3', result: 7 }),
    },
  ],
};

const digitIdea: NarratedSection = {
  kind: 'idea',
  heading: 'More stick magic',
  steps: [
    {
      text: 'Sticks make digits too. Here is a 5.',
      shapes: [
        ...magician,
        buildMatchstickText({ id: 'start', text: '5', length: DIGIT_STICK_LENGTH, entrance: 'drop' }),
      ],
    },
    buildDigitChangeStep('Add one stick, and the 5 becomes a 6.', { startText: '5', endText: '6' }),
    buildDigitChangeStep('Move one stick, and the 6 becomes a 0.', { startText: '6', endText: '0' }),
  ],
};

const wrongSum = stackHorizontally([
  buildEquation({ id: 'wrong-sum', expression: '4 + 4 + 4', result: 12, tone: 'red' }),
  [buildVerdict({ id: 'verdict', isCorrect: false, syncWord: 12 })],
]);

const mistake: NarratedSection = {
  kind: 'mistake',
  steps: [
    {
      text: 'A beetle moves in next door. Pig counts 4 + 4 + 4 = 12 sticks.',
      shapes: stackVertically([buildPens(THREE_PEN_XS), wrongSum]),
    },
    {
      text: 'That is for pens that stand apart. Pig counted each shared stick two times!',
      frames: [buildClosedPens(THREE_PEN_XS)],
      shapes: appendNote(buildClosedPens([-108, 0, 108]), {
        text: 'Counted two times!',
        tone: 'blue',
        syncWord: 'counted',
      }),
    },
    {
      text: `Count each stick once. There are only ${markGreen(10)}.`,
      frames: [[...buildPens(THREE_PEN_XS), ...translateShapes(buildLeftWalls(THREE_PEN_XS), { y: -24 })]],
      shapes: appendEquation(buildCountedPens(THREE_PEN_XS), { expression: '4 + 3 + 3', result: 10 }),
    },
  ],
};

const recap: NarratedSection = {
  kind: 'recap',
  steps: [
    {
      text: 'A shared stick does two jobs, but you count it only once.',
      frames: [buildPens([-80, 80]), buildPens(TWO_PEN_XS)],
      shapes: appendNote(buildClosedPens(TWO_PEN_XS), {
        text: 'Count it once',
        tone: 'blue',
        syncWord: 'count',
      }),
    },
    buildDigitChangeStep('And moving just one stick can change a digit.', { startText: '2', endText: '3' }),
  ],
};

export const lesson: LessonScript = [
  story,
  sharingIdea,
  mistake,
  buildExample(sticksForRow, { patternIndex: 0, shapeCount: 6 }),
  digitIdea,
  buildExample(mendEquation, { whole: 8, part: 2, isSubtraction: 1, moveIndex: 0 }),
  buildExample(fewestSticksRemoved, { pathIndex: 39, keptCount: 4 }),
  recap,
  ending,
];
