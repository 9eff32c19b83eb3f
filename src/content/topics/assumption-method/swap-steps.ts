import { appendEquation } from '../../../diagrams/equation';
import { appendNote } from '../../../diagrams/note';
import { markBlue, markGreen, markPink, markPurple, type Shape, type Step } from '../../../scene';
import { buildSwapScene, type Swap } from './swap-scene';

export interface SwapPuzzle extends Swap {
  /** What one item of the assumed kind adds to the total. */
  assumedValue: number;
  total: number;
  /** The plural noun that the totals count. */
  unit: string;
  /** The sentences that state the assumption and the effect of one swap. */
  assumptionText: string;
  swapText: string;
}

function getAssumedTotal({ itemCount, assumedValue }: SwapPuzzle): number {
  return itemCount * assumedValue;
}

function getGap(puzzle: SwapPuzzle): number {
  return Math.abs(puzzle.total - getAssumedTotal(puzzle));
}

function isTotalIncreasing(puzzle: SwapPuzzle): boolean {
  return puzzle.total > getAssumedTotal(puzzle);
}

function formatGap(puzzle: SwapPuzzle): string {
  return `${markPink(getGap(puzzle))} ${isTotalIncreasing(puzzle) ? 'more' : 'fewer'}`;
}

function formatTrayLabel(puzzle: SwapPuzzle): string {
  return `${formatGap(puzzle)}\n${puzzle.unit}`;
}

function formatDifference(puzzle: SwapPuzzle): string {
  const total = markPurple(puzzle.total);
  const assumedTotal = markBlue(getAssumedTotal(puzzle));
  return isTotalIncreasing(puzzle) ? `${total} − ${assumedTotal}` : `${assumedTotal} − ${total}`;
}

/** The expression whose value is swapCount. It omits a division by 1. */
function formatSwapCount(puzzle: SwapPuzzle): string {
  const changePerSwap = puzzle.art.parts.length;
  return changePerSwap === 1 ? formatDifference(puzzle) : `${markPink(getGap(puzzle))} ÷ ${changePerSwap}`;
}

function appendSwapNote(scene: readonly Shape[], puzzle: SwapPuzzle): Shape[] {
  const sign = isTotalIncreasing(puzzle) ? '+' : '−';
  return appendNote(scene, { text: `Each swap: ${sign} ${puzzle.art.parts.length}`, tone: 'pink' });
}

function buildAssumptionStep(puzzle: SwapPuzzle): Step {
  const expression = `${puzzle.itemCount} × ${puzzle.assumedValue}`;
  const result = getAssumedTotal(puzzle);
  return {
    text: `${puzzle.assumptionText} That makes ${expression} = ${markBlue(result)} ${puzzle.unit}.`,
    shapes: appendEquation(buildSwapScene(puzzle, { swappedCount: 0 }), {
      id: 'assumption',
      expression,
      result,
      tone: 'blue',
    }),
  };
}

export function listSwapHintSteps(puzzle: SwapPuzzle): Step[] {
  const scene = buildSwapScene(puzzle, { swappedCount: 1 });
  const goal = `${markBlue(getAssumedTotal(puzzle))} to ${markPurple(puzzle.total)}`;
  return [
    buildAssumptionStep(puzzle),
    { text: puzzle.swapText, shapes: appendSwapNote(scene, puzzle) },
    {
      text: `How many swaps take you from ${goal}?`,
      shapes: appendNote(scene, { text: `From ${goal}`, tone: 'yellow' }),
    },
  ];
}

/** The steps from the assumption to the number of swaps. */
export function listSwapSteps(puzzle: SwapPuzzle): Step[] {
  const { swapCount, unit } = puzzle;
  const trayLabel = formatTrayLabel(puzzle);
  const total = markPurple(puzzle.total);
  const difference = formatDifference(puzzle);
  return [
    buildAssumptionStep(puzzle),
    {
      text: `But we need ${total}. That is ${difference} = ${formatGap(puzzle)} ${unit}.`,
      shapes: appendEquation(buildSwapScene(puzzle, { swappedCount: 0, trayLabel }), {
        id: 'gap',
        expression: difference,
        result: getGap(puzzle),
        tone: 'pink',
      }),
    },
    {
      text: puzzle.swapText,
      shapes: appendSwapNote(buildSwapScene(puzzle, { swappedCount: 1, trayLabel }), puzzle),
    },
    {
      text: `Keep swapping. It takes ${formatSwapCount(puzzle)} = ${swapCount} swaps in all.`,
      shapes: appendEquation(buildSwapScene(puzzle, { swappedCount: swapCount, trayLabel }), {
        expression: formatSwapCount(puzzle),
        result: swapCount,
        tone: 'orange',
      }),
    },
  ];
}

/** Concludes with the number of items of one kind. noun is the plural name of that kind. */
export function buildAnswerStep(puzzle: SwapPuzzle, kind: 'swapped' | 'assumed', noun: string): Step {
  const { itemCount, swapCount } = puzzle;
  const scene = buildSwapScene(puzzle, {
    swappedCount: swapCount,
    trayLabel: formatTrayLabel(puzzle),
    highlight: kind,
  });
  if (kind === 'swapped') {
    return {
      text: `So there are ${markGreen(swapCount)} ${noun}.`,
      shapes: appendEquation(scene, { expression: formatSwapCount(puzzle), result: swapCount }),
    };
  }
  const equation = { expression: `${itemCount} − ${swapCount}`, result: itemCount - swapCount };
  return {
    text: `That leaves ${equation.expression} = ${markGreen(equation.result)} ${noun}.`,
    shapes: appendEquation(scene, equation),
  };
}
