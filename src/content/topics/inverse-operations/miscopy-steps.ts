import { PLACE_VALUE_TONES } from '../../../diagrams/base-ten-blocks';
import { buildCharacter } from '../../../diagrams/character';
import { appendEquation } from '../../../diagrams/equation';
import { markTone, type Shape, type Step } from '../../../scene';
import { buildBlottedSum } from './blotted-sum';
import { buildDigitBlocks, getCorrection, type DigitError } from './digit-error';

interface Miscopy {
  tens: DigitError;
  ones: DigitError;
  wrongSum: number;
}

export function formatCorrection(error: DigitError): string {
  const correction = getCorrection(error);
  return markTone(
    PLACE_VALUE_TONES[error.placeValue],
    `${correction > 0 ? '+' : '−'} ${Math.abs(correction)}`,
  );
}

export function buildCopiedSum(tensDigit: number, onesDigit: number, total: number): Shape[] {
  return buildBlottedSum({
    id: 'copy',
    x: -96,
    heading: 'Panda’s sum',
    tensDigit,
    onesDigit,
    total,
    tone: 'purple',
  });
}

export function buildBothPages({ tens, ones, wrongSum }: Miscopy, total: number | '?'): Shape[] {
  const digits = { tensDigit: tens.correctDigit, onesDigit: ones.correctDigit };
  return [
    ...buildCopiedSum(tens.copiedDigit, ones.copiedDigit, wrongSum),
    buildCharacter({ id: 'Panda', name: 'Panda', size: 62, y: 52 }),
    ...buildBlottedSum({ id: 'original', x: 96, heading: 'Correct sum', ...digits, total, tone: 'green' }),
  ];
}

export function buildErrorStep(error: DigitError, copy: Shape[]): Step {
  const correction = getCorrection(error);
  const blockCount = Math.abs(error.correctDigit - error.copiedDigit);
  const blocks = `${blockCount} ${error.placeValue === 10 ? 'tens' : 'ones'}`;
  const cause = `Writing ${error.copiedDigit} instead of ${error.correctDigit}`;
  const size = markTone(PLACE_VALUE_TONES[error.placeValue], Math.abs(correction));
  return {
    text:
      correction > 0
        ? `${cause} leaves out ${blocks}. That alone makes the answer ${size} too small.`
        : `${cause} adds ${blocks}. That alone makes the answer ${size} too big.`,
    shapes: [...copy, ...buildDigitBlocks(error, false)],
  };
}

export function buildCorrectionStep(error: DigitError, sum: number, correctedCopy: Shape[]): Step {
  const correction = getCorrection(error);
  const equation = {
    id: 'correction',
    expression: `${sum} ${formatCorrection(error)}`,
    result: sum + correction,
  };
  return {
    text: `${correction > 0 ? 'Put them back' : 'Take them away'}. ${equation.expression} = ${equation.result}.`,
    shapes: appendEquation([...correctedCopy, ...buildDigitBlocks(error, true)], {
      ...equation,
      tone: 'purple',
    }),
  };
}
