import { buildNecklace } from '../../../diagrams/bead-string';
import { appendEquation } from '../../../diagrams/equation';
import { appendNote } from '../../../diagrams/note';
import { getCyclicItem } from '../../../domain/lists';
import type { Mistake } from '../../../domain/template';
import { markBlue, markPink, type Step } from '../../../scene';
import { formatOrdinal, selectPluralForm } from '../../text';
import { listVisibleBeads } from './beads';
import { buildEnlargedBlocks, buildCycle, type Cycle } from './cycle';

export function buildBlockStep({ block }: Cycle): Step {
  return {
    text: `Find the part that repeats. It is a block of ${markBlue(block.length)}.`,
    frames: [buildNecklace(listVisibleBeads(block))],
    shapes: appendNote(buildEnlargedBlocks(block, 2), {
      text: `Blocks of ${block.length}`,
      tone: 'blue',
      syncWord: 'block',
    }),
  };
}

export function buildSkipHintStep({ block, count }: Cycle): Step {
  return {
    text: `Count on in full blocks towards ${count}. How many are left over?`,
    shapes: appendNote(buildEnlargedBlocks(block, 3), { text: `Keep going to ${count}` }),
  };
}

export function buildFullBlocksStep(cycle: Cycle): Step {
  const { block, count, blockCount, fullCount } = cycle;
  const expression = `${blockCount} × ${markBlue(block.length)}`;
  return {
    text: `${blockCount} full blocks fit into ${count}. That makes ${expression} = ${fullCount}.`,
    shapes: appendEquation(buildCycle(cycle, { hidesRemainder: true }), {
      id: 'product',
      expression,
      result: fullCount,
      tone: 'purple',
    }),
  };
}

export function buildRemainderStep(cycle: Cycle): Step {
  const { count, fullCount, remainder } = cycle;
  const expression = `${count} − ${fullCount}`;
  const conclusion =
    remainder === 0
      ? 'So we stop at the very end of a block.'
      : `${selectPluralForm(remainder, 'It starts', 'They start')} a new block.`;
  return {
    text: `${expression} = ${markPink(remainder)} left over. ${conclusion}`,
    shapes: appendEquation(buildCycle(cycle), {
      id: 'remainder',
      expression,
      result: remainder,
      tone: 'pink',
    }),
  };
}

/** Returns the rank within a block that a remainder stands for: "2nd", or "last" for 0. */
export function formatBlockRank(remainder: number): string {
  return markPink(remainder === 0 ? 'last' : formatOrdinal(remainder));
}

/** The items at rank + 1 and rank - 1 in the repetition of block. */
export function listOffByOneMistakes<Answer>(block: readonly Answer[], rank: number): Mistake<Answer>[] {
  const endsBlock = rank % block.length === 0;
  return [
    {
      answer: getCyclicItem(block, rank),
      feedback: endsBlock
        ? 'Nothing left over means the last one, not the first.'
        : 'That one comes one place too late.',
    },
    { answer: getCyclicItem(block, rank - 2), feedback: 'That one comes one place too early.' },
  ];
}

/** Returns "23 = 5 × 4 + 3". */
export function formatDivision(count: number, blockSize: number): string {
  return `${count} = ${Math.floor(count / blockSize)} × ${markBlue(blockSize)} + ${markPink(count % blockSize)}`;
}
