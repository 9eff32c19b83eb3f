import { range } from 'es-toolkit';

import { buildPill } from '../../../diagrams/card';
import { getItem } from '../../../domain/lists';
import { markBlue, markPink, markPurple, translateShapes, type Shape, type Step } from '../../../scene';
import { buildChain, type Chain } from './chain';
import { applyOperation, formatOperation, invertOperation, listValues, type Operation } from './operations';
import { buildGroupedPile, type PileGroup } from './pile';

const PILE_Y = 124;
const END_CAPTION_Y = 54;

function buildChainPile({ sprite }: Chain, groups: readonly PileGroup[]): Shape[] {
  return translateShapes(buildGroupedPile(sprite, groups), { y: PILE_Y });
}

/** Lists the groups that show an operation being applied to a pile of `count` tokens. */
function listOperationGroups(count: number, operation: Operation): PileGroup[] {
  const { operator, operand } = operation;
  const result = applyOperation(count, operation);
  const keptCount = Math.min(count, result);
  const changedCounts =
    operator === '+' || operator === '−' ? [operand] : range(operand - 1).map(() => keptCount);
  return [
    { count: keptCount, tone: 'yellow' },
    ...changedCounts.map((changedCount): PileGroup => ({
      count: changedCount,
      tone: 'pink',
      isRemoved: result < count,
    })),
  ];
}

function describeInverse({ operator, operand }: Operation): string {
  switch (operator) {
    case '+':
      return `take ${operand} away`;
    case '−':
      return `put ${operand} back`;
    case '×':
      return operand === 2 ? 'keep one half' : `keep one of ${operand} equal groups`;
    case '÷':
      return operand === 2 ? 'bring back the other half' : `bring back all ${operand} groups`;
  }
}

/** The chain before anything is undone, above the final pile. */
export function buildEndScene(chain: Chain): Shape[] {
  const end = chain.operations.reduce(applyOperation, chain.start);
  return [
    ...buildChain(chain, { undoneCount: 0 }),
    ...buildChainPile(chain, [{ count: end, tone: 'purple' }]),
    buildPill({ id: 'end-caption', text: `${end} at the end`, y: END_CAPTION_Y }),
  ];
}

/** The chain with every operation undone, above the starting pile. */
export function buildStartScene(chain: Chain): Shape[] {
  return [
    ...buildChain(chain, { undoneCount: chain.operations.length }),
    ...buildChainPile(chain, [{ count: chain.start, tone: 'green' }]),
  ];
}

export function buildOpeningStep(chain: Chain): Step {
  const end = chain.operations.reduce(applyOperation, chain.start);
  return {
    text: `Draw the steps. Start at the end, with ${markPurple(end)}.`,
    shapes: buildEndScene(chain),
  };
}

/** Undoes one operation. undoneCount is 1 for the last operation of the chain. */
export function buildUndoStep(chain: Chain, undoneCount: number): Step {
  const operation = getItem(chain.operations, -undoneCount);
  const inverse = invertOperation(operation);
  const output = getItem(listValues(chain.start, chain.operations), -undoneCount);
  const equation = `${output} ${markPink(formatOperation(inverse))} = ${applyOperation(output, inverse)}`;
  const arrowFrame = [
    ...buildChain(chain, { undoneCount: undoneCount - 1, arrowCount: undoneCount }),
    ...buildChainPile(chain, [{ count: output, tone: 'yellow' }]),
  ];
  return {
    text: `To undo ${markBlue(formatOperation(operation))}, ${describeInverse(operation)}. ${equation}.`,
    frames: [arrowFrame],
    shapes: [
      ...buildChain(chain, { undoneCount }),
      ...buildChainPile(chain, listOperationGroups(output, inverse)),
    ],
  };
}

export function listUndoSteps(chain: Chain): Step[] {
  return range(1, chain.operations.length + 1).map((undoneCount) => buildUndoStep(chain, undoneCount));
}

/** Undoes the last operation and points at the next one. */
export function listUndoHintSteps(chain: Chain): Step[] {
  const count = getItem(listValues(chain.start, chain.operations), -2);
  return [
    buildUndoStep(chain, 1),
    {
      text: 'Keep going backwards, one step at a time, until you reach the start.',
      shapes: [
        ...buildChain(chain, { undoneCount: 1, arrowCount: 2 }),
        ...buildChainPile(chain, [{ count, tone: 'yellow' }]),
      ],
    },
  ];
}
