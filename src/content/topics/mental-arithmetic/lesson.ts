import { buildEquation } from '../../../diagrams/equation';
import { buildVerdict } from '../../../diagrams/marks';
import {
  markBlue,
  markGreen,
  markPink,
  stackHorizontally,
  stackVertically,
  type Shape,
} from '../../../scene';
import { buildExample } from '../../build-example';
import type { LessonScript, NarratedSection } from '../../lesson-script';
import { hiddenPairs } from './hidden-pairs';
import { bracketedRow, idea, mixedRow } from './lesson-idea';
import { ending, story } from './lesson-story';
import { nearRoundNumber } from './near-round-number';
import { buildOvershootLine, type Overshoot } from './overshoot-line';
import { sumOfRun } from './sum-of-run';
import { addCharacter, buildTermRow, createTerms } from './term-row';

const subtraction: Overshoot = { start: 150, roundChange: -100, correction: 2 };
const addition: Overshoot = { start: 25, roundChange: 100, correction: -1 };
const subtractionCards = addCharacter('Rabbit', buildTermRow(createTerms([150, -98]), { fontSize: 30 }));

function appendAttempt(
  shapes: readonly Shape[],
  attempt: { expression: string; result: number; isCorrect: boolean },
): Shape[] {
  const { isCorrect } = attempt;
  const equation = buildEquation({
    ...attempt,
    id: `attempt-${attempt.result}`,
    tone: isCorrect ? 'green' : 'red',
  });
  const verdict = buildVerdict({ id: `verdict-${attempt.result}`, isCorrect, syncWord: attempt.result });
  return stackVertically([shapes, stackHorizontally([equation, [verdict]])]);
}

const mistake: NarratedSection = {
  kind: 'mistake',
  steps: [
    { text: 'Take care when you take away. Rabbit tries 150 − 98.', shapes: subtractionCards },
    {
      text: 'She takes away 100, then 2 more, and gets 48. Oops!',
      shapes: appendAttempt(subtractionCards, { expression: '150 − 100 − 2', result: 48, isCorrect: false }),
    },
    {
      text: `Taking away ${markBlue(100)} was already ${markPink(2)} too many.`,
      frames: [buildOvershootLine(subtraction, 'start')],
      shapes: buildOvershootLine(subtraction, 'jumped'),
    },
    {
      text: `So she must give those back. 50 + 2 = ${markGreen(52)}.`,
      shapes: appendAttempt(buildOvershootLine(subtraction, 'corrected'), {
        expression: '50 + 2',
        result: 52,
        isCorrect: true,
      }),
    },
  ],
};

const recap: NarratedSection = {
  kind: 'recap',
  steps: [
    {
      text: 'Look before you add. Find the friends that make 10 or 100.',
      frames: [mixedRow],
      shapes: bracketedRow,
    },
    {
      text: 'If a number is nearly 100, jump too far, then hop back.',
      frames: [buildOvershootLine(addition, 'start'), buildOvershootLine(addition, 'jumped')],
      shapes: buildOvershootLine(addition, 'corrected'),
    },
  ],
};

export const lesson: LessonScript = [
  story,
  idea,
  buildExample(hiddenPairs, {
    firstAddend: 18,
    firstSumTens: 4,
    secondAddend: 49,
    spareTens: 0,
    orderIndex: 0,
  }),
  buildExample(nearRoundNumber, { start: 46, hundreds: 1, shortfall: 2, isSubtraction: 0 }),
  mistake,
  buildExample(sumOfRun, { pairSumTens: 2, cardCount: 9 }),
  recap,
  ending,
];
