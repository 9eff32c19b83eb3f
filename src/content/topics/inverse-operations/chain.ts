import { buildCardRow, buildJumps, type Jump } from '../../../diagrams/jump-row';
import type { Shape, SpriteName, Tone } from '../../../scene';
import { formatOperation, invertOperation, listValues, type Operation } from './operations';

export interface Chain {
  start: number;
  operations: readonly Operation[];
  /** The object that the values count. */
  sprite: SpriteName;
}

interface ChainProgress {
  /** The number of operations, counted from the last, whose input value is shown. */
  undoneCount: number;
  /** The number of backward arrows. Defaults to undoneCount. */
  arrowCount?: number;
}

/** A card per value on y = 0, with the operations above the cards and their inverses below. */
export function buildChain(
  { start, operations }: Chain,
  { undoneCount, arrowCount = undoneCount }: ChainProgress,
): Shape[] {
  const lastIndex = operations.length;
  const tonesByIndex: Record<number, Tone> = { 0: 'green', [lastIndex]: 'purple' };
  const cards = buildCardRow(
    listValues(start, operations).map((value, index) => {
      const tone = tonesByIndex[index];
      if (index >= lastIndex - undoneCount) return { text: value, tone, syncWord: '=' };
      return { text: index === 0 ? '?' : '', tone: tone ?? 'grey', isSlot: true };
    }),
  );
  const forwardJumps = operations.map((operation, index): Jump => ({
    from: index,
    to: index + 1,
    label: formatOperation(operation),
    side: 'above',
    sequenceIndex: index,
  }));
  const backwardJumps = operations.map((operation, index): Jump => ({
    from: index + 1,
    to: index,
    label: formatOperation(invertOperation(operation)),
    tone: 'pink',
  }));
  return [
    ...cards,
    ...buildJumps(cards, forwardJumps, 'forward'),
    ...buildJumps(cards, backwardJumps.slice(lastIndex - arrowCount), 'backward'),
  ];
}
