import { createCalculation, type Calculation } from '../../../diagrams/calculation';
import { markTone, type Shape, type Step, type Tone } from '../../../scene';
import { appendCalculations } from './planks';
import { buildPuzzle, countParts, getTotal, listExtras, listSawFrames, type TrimPuzzle } from './trim-puzzle';

/** The subtraction of the extra pieces, then the division into parts, whose result has partTone. */
export function listCalculations(
  puzzle: TrimPuzzle,
  partTone: Tone,
): [trim: Calculation, share: Calculation] {
  const terms = [getTotal(puzzle), ...listExtras(puzzle).map(({ tone, value }) => markTone(tone, value))];
  const trimmedTotal = getTotal(puzzle, true);
  return [
    createCalculation(terms.join(' − '), trimmedTotal, 'grey'),
    createCalculation(`${trimmedTotal} ÷ ${countParts(puzzle)}`, puzzle.partSize, partTone),
  ];
}

function describeTrim(puzzle: TrimPuzzle): string {
  return listExtras(puzzle).length > 1 ? 'Saw off the extra pieces.' : 'Saw off the extra piece.';
}

export function buildTrimHintStep(puzzle: TrimPuzzle): Step {
  const [trim] = listCalculations(puzzle, 'grey');
  return {
    text: `${describeTrim(puzzle)} All the parts that are left are equal.`,
    frames: listSawFrames(puzzle),
    shapes: appendCalculations(buildPuzzle(puzzle, { isTrimmed: true }), [trim]),
  };
}

/** Two steps that find partSize: one removes the extra pieces, and one divides the rest. */
export function buildTrimSteps(puzzle: TrimPuzzle, partTone: Tone): Step[] {
  const [trim, share] = listCalculations(puzzle, partTone);
  return [
    {
      text: `${describeTrim(puzzle)} That leaves ${trim.text}.`,
      frames: listSawFrames(puzzle),
      shapes: appendCalculations(buildPuzzle(puzzle, { isTrimmed: true }), [trim]),
    },
    {
      text: `Now there are ${countParts(puzzle)} equal parts. Each one is ${share.text}.`,
      shapes: appendCalculations(buildPuzzle(puzzle, { isTrimmed: true, isSolved: true }), [trim, share]),
    },
  ];
}

/** The solved planks above their calculations. Without lastCalculation, partSize is the final answer. */
export function buildSolution(puzzle: TrimPuzzle, lastCalculation?: Calculation): Shape[] {
  const calculations = lastCalculation
    ? [...listCalculations(puzzle, 'blue'), lastCalculation]
    : listCalculations(puzzle, 'green');
  return appendCalculations(buildPuzzle(puzzle, { isSolved: true }), calculations);
}
