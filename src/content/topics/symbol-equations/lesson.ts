import { range } from 'es-toolkit';

import { appendEquation } from '../../../diagrams/equation';
import { buildVerdict } from '../../../diagrams/marks';
import { appendNote } from '../../../diagrams/note';
import { arrangeArray, createSpriteTokens } from '../../../diagrams/token-row';
import { applyMotion, getShape, markBlue, markPink, translateShapes, type Shape } from '../../../scene';
import { buildExample } from '../../build-example';
import type { LessonScript, NarratedSection } from '../../lesson-script';
import { compareLines } from './compare-lines';
import { buildMissingPartStep, buildSubstitutionStep } from './deduction-steps';
import { buildBoard, type EquationLine } from './equation-board';
import { circlesLine, ending, mixedLine, story } from './lesson-story';
import { swapShapes } from './swap-shapes';
import { twoLineChain } from './two-line-chain';

const APPLES_Y = 100;
const CIRCLE_COUNT = 3;
/** Below the total of a one-line board. */
const VERDICT_PROPS = { id: 'verdict', x: 108, y: 56, scaleX: 1.6, scaleY: 1.6, sequenceIndex: 4 };

const easiestLines: EquationLine[] = [mixedLine, { ...circlesLine, highlight: 'line' }];
const solvedCirclesLine: EquationLine = { ...circlesLine, values: { circle: 4 } };
const sharedLines: EquationLine[] = [mixedLine, { ...solvedCirclesLine, highlight: 'line' }];
const substitutedLines: EquationLine[] = [
  { ...mixedLine, values: { circle: 4 }, highlight: 'line' },
  solvedCirclesLine,
];
const solvedLines: EquationLine[] = [
  { ...mixedLine, values: { circle: 4, heart: 5 }, highlight: 'line' },
  solvedCirclesLine,
];

const easiestBoard = buildBoard(easiestLines);
const apples = createSpriteTokens({ id: 'apple', name: 'red-apple', count: 12, size: 32 });
const piledApples = translateShapes(arrangeArray(apples, { columnCount: 6, pitch: 34 }), { y: APPLES_Y });
const sharedApples = apples.map((apple, index) => {
  const roundIndex = Math.floor(index / CIRCLE_COUNT);
  const circle = getShape(easiestBoard, `circle-${1 + (index % CIRCLE_COUNT)}`);
  return { ...apple, x: circle.x, y: APPLES_Y - 4 + roundIndex * 31, sequenceIndex: 2 * roundIndex };
});

const idea: NarratedSection = {
  kind: 'idea',
  steps: [
    {
      text: 'Each shape hides a number. The same shape always hides the same number.',
      shapes: appendNote(buildBoard([mixedLine, circlesLine]), {
        text: 'Same shape, same number',
        syncWord: 'same',
      }),
    },
    {
      text: `The top line has two secrets, a ${markBlue('circle')} and a ${markPink('heart')}. It must wait.`,
      shapes: appendNote(buildBoard([{ ...mixedLine, highlight: 'line' }, circlesLine]), {
        text: '1 + 8?  2 + 7?  3 + 6?',
        tone: 'grey',
        syncWord: 'secrets',
      }),
    },
    {
      text: 'This line has only circles, so start here. Think of 12 apples.',
      shapes: [...easiestBoard, ...piledApples.map((apple) => ({ ...apple, syncWord: 'Think' }))],
    },
    {
      text: `Share them fairly between the three circles. Each circle gets ${markBlue(4)}.`,
      shapes: [...buildBoard(sharedLines), ...sharedApples],
    },
    buildSubstitutionStep({ lines: substitutedLines, name: 'circle', value: 4, missingPart: 5 }),
    buildMissingPartStep({ lines: solvedLines, name: 'heart', value: 5, knownPart: 4, knownTone: 'blue' }),
  ],
};

const wrongBoard = buildBoard([{ ...circlesLine, values: { circle: 12 }, highlight: 'line' }]);
const correctBoard = buildBoard([{ ...solvedCirclesLine, highlight: 'line' }]);
const cross = buildVerdict({ ...VERDICT_PROPS, isCorrect: false });
const tick = buildVerdict({ ...VERDICT_PROPS, isCorrect: true });

/** A pile of appleCount apples below each circle of wrongBoard or correctBoard. */
function buildPiles(appleCount: number): Shape[] {
  return range(CIRCLE_COUNT).flatMap((index) => {
    const pile = createSpriteTokens({ id: `pile-${index}`, name: 'red-apple', count: appleCount, size: 24 });
    const rows = arrangeArray(pile, { columnCount: 2, pitch: 25 });
    return applyMotion(translateShapes(rows, { x: getShape(wrongBoard, `circle-${index}`).x, y: 42 }), {
      sequenceIndex: index,
    });
  });
}

const mistake: NarratedSection = {
  kind: 'mistake',
  steps: [
    {
      text: 'Monkey gave the whole 12 to one circle. But then every circle is 12.',
      shapes: [...wrongBoard, ...buildPiles(12)],
    },
    {
      text: '12 + 12 + 12 = 36. That is far too many!',
      shapes: appendEquation([...wrongBoard, cross, ...buildPiles(12)], {
        expression: '12 + 12 + 12',
        result: 36,
        tone: 'red',
      }),
    },
    {
      text: 'The total belongs to the whole line. The shapes must share it.',
      shapes: appendEquation([...correctBoard, tick, ...buildPiles(4)], {
        expression: '4 + 4 + 4',
        result: 12,
      }),
    },
  ],
};

const recap: NarratedSection = {
  kind: 'recap',
  steps: [
    {
      text: 'Start with the line that has only one kind of shape.',
      shapes: appendNote(buildBoard(sharedLines), { text: 'Easiest line first' }),
    },
    {
      text: 'Then take that number to every shape that matches.',
      frames: [buildBoard(substitutedLines)],
      shapes: appendNote(buildBoard(solvedLines), { text: 'Same shape, same number' }),
    },
  ],
};

export const lesson: LessonScript = [
  story,
  idea,
  mistake,
  buildExample(twoLineChain, { square: 6, squareCount: 2, heart: 9 }),
  buildExample(swapShapes, { circle: 5, circlesPerHeart: 2, extraCircleCount: 1 }),
  buildExample(compareLines, { square: 6, circle: 4, extraCount: 1 }),
  recap,
  ending,
];
