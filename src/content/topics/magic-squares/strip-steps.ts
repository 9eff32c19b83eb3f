import { clamp } from 'es-toolkit';

import { createCalculation } from '../../../diagrams/calculation';
import { appendEquation } from '../../../diagrams/equation';
import { appendNote } from '../../../diagrams/note';
import { applyMotion, markGreen, markPurple, markTone, type Shape, type Step } from '../../../scene';
import {
  buildCopies,
  buildRepeatArrow,
  buildStrip,
  buildWindow,
  STRIP_LENGTH,
  WINDOW_LENGTH,
  type Strip,
} from './number-strip';

export function buildSlidingSteps(strip: Strip): Step[] {
  const cells = buildStrip(strip);
  const shiftedWindow = buildWindow(cells, 1, strip.total);
  return [
    {
      text: `These three cards add up to ${markPurple(strip.total)}.`,
      shapes: [...cells, ...buildWindow(cells, 0, strip.total)],
    },
    {
      text: 'Slide along by one. Two cards stay in, and the total does not change.',
      shapes: [...cells, ...shiftedWindow],
    },
    {
      text: 'So the card that comes in is the same as the card that drops out.',
      shapes: [...cells, ...shiftedWindow, ...buildRepeatArrow()],
    },
  ];
}

/** The spread copies, without the one that would cover the target. */
function buildOtherCopies(strip: Strip): Shape[] {
  return buildCopies(strip, true).filter(({ id }) => id !== `copy-${strip.targetIndex}`);
}

export function buildCopyingStep(strip: Strip): Step {
  const cells = buildStrip(strip);
  return {
    text: 'Every number comes again three cards away. Hop each one along!',
    frames: [[...cells, ...buildCopies(strip, false)]],
    shapes: [...cells, ...buildOtherCopies(strip)],
  };
}

/** The last step when the target has the value of a given. */
export function buildRepeatedGivenStep(strip: Strip, answer: number): Step {
  return {
    text: `Hopping in threes, the ${markGreen(answer)} lands on the question mark.`,
    shapes: appendNote([...buildStrip(strip, answer), ...buildOtherCopies(strip)], {
      text: `Every third card is ${answer}`,
      tone: 'green',
    }),
  };
}

/** The last step when the target has the value that no given shows. */
export function buildSubtractionStep(strip: Strip, answer: number): Step {
  const { total, givens, targetIndex } = strip;
  const cells = buildStrip(strip, answer);
  const startIndex = clamp(targetIndex - 1, 0, STRIP_LENGTH - WINDOW_LENGTH);
  const terms = [markPurple(total), ...givens.map(({ tone, value }) => markTone(tone, value))];
  const calculation = createCalculation(terms.join(' − '), answer);
  const shapes = [
    ...applyMotion(cells, { syncWord: '=' }),
    ...buildOtherCopies(strip),
    ...buildWindow(cells, startIndex, total),
  ];
  return {
    text: `Now these three have only one blank. It is ${calculation.text}.`,
    shapes: appendEquation(shapes, calculation),
  };
}
