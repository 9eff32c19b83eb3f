import { sum } from 'es-toolkit';

import { markBlue, markPink, type Step } from '../../../scene';
import { createSum } from './expression';
import { appendGapLine, buildTargetRow } from './target-pictures';

interface TargetPuzzle {
  numbers: readonly number[];
  target: number;
}

export function buildAllPlusStep({ numbers, target }: TargetPuzzle): Step {
  const start = sum(numbers);
  return {
    text: `With only plus signs, the line makes ${markBlue(start)}. That is ${markPink(Math.abs(start - target))} too ${start > target ? 'many' : 'few'}.`,
    shapes: appendGapLine(buildTargetRow(createSum(numbers), target), { start, target }),
  };
}

export function buildSignFlipStep({ numbers, target }: TargetPuzzle): Step {
  return {
    text: 'Changing plus to minus makes two equal jumps. The number is not added, and then it is taken away.',
    shapes: appendGapLine(buildTargetRow(createSum(numbers), target), {
      start: sum(numbers),
      target,
      jumpCount: 2,
      labels: ['not added', 'taken away'],
    }),
  };
}

export function buildHalfGapStep({ numbers, target }: TargetPuzzle): Step {
  const gap = sum(numbers) - target;
  return {
    text: `So we must take away just half of the gap: ${gap} ÷ 2 = ${markPink(gap / 2)}.`,
    shapes: appendGapLine(buildTargetRow(createSum(numbers), target), {
      start: sum(numbers),
      target,
      jumpCount: 2,
    }),
  };
}
