import { buildCharacterHead, type CharacterName } from '../../../diagrams/character';
import { buildCardRow, buildJumps, type Jump } from '../../../diagrams/jump-row';
import { getItem } from '../../../domain/lists';
import { createRect, TONES, type Shape, type SpriteName, type Tone } from '../../../scene';
import { formatOperation, invertOperation, listValues, type Operation } from './operations';

const ACTOR_PANEL_STYLE = { y: -49, width: 118, height: 46, radius: 12, fill: TONES.blue.tint };

export interface Chain {
  start: number;
  operations: readonly Operation[];
  /** The object that the values count. */
  sprite: SpriteName;
  /** The character that performs each consecutive pair of operations. */
  actors?: readonly CharacterName[];
}

interface ChainProgress {
  /** The number of operations, counted from the last, whose input value is shown. */
  undoneCount: number;
  /** The number of backward arrows. Defaults to undoneCount. */
  arrowCount?: number;
}

/** A panel behind each pair of forward arrows, with the head of its actor. */
function buildActorPanels(actors: readonly CharacterName[], cards: readonly Shape[]): Shape[] {
  return actors.flatMap((name, index) => {
    const { x } = getItem(cards, 2 * index + 1);
    return [
      createRect({ id: `${name}-panel`, x, ...ACTOR_PANEL_STYLE, entrance: 'fade' }),
      buildCharacterHead({ id: `${name}-head`, name, size: 30, x, y: -55 }),
    ];
  });
}

/** A card per value on y = 0, with the operations above the cards and their inverses below. */
export function buildChain(
  { start, operations, actors = [] }: Chain,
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
    ...buildActorPanels(actors, cards),
    ...cards,
    ...buildJumps(cards, forwardJumps, 'forward'),
    ...buildJumps(cards, backwardJumps.slice(lastIndex - arrowCount), 'backward'),
  ];
}
