import { buildCharacter, type CharacterName } from '../../../diagrams/character';
import { buildCardRow, buildJumps, type Jump } from '../../../diagrams/jump-row';
import { getItem } from '../../../domain/lists';
import { createRect, getBounds, SCENE_WIDTH, TONES, type Shape, type Tone } from '../../../scene';

export interface Sequence {
  name: CharacterName;
  terms: number[];
  unknownIndex: number;
}

interface SequenceView {
  jumps?: readonly Jump[];
  /** Index of the term on which the character stands. Default 0. */
  characterIndex?: number;
  /** Tone of each known term, by index. */
  tones?: readonly (Tone | undefined)[];
  isSolved?: boolean;
}

export function buildTermCards(
  { terms, unknownIndex }: Sequence,
  { tones = [], isSolved = false }: SequenceView = {},
): Shape[] {
  return buildCardRow(
    terms.map((text, index) => {
      if (index !== unknownIndex) return { text, tone: tones[index] };
      return isSolved ? { text, tone: 'green', syncWord: '=' } : { text: '?', tone: 'purple', isSlot: true };
    }),
  );
}

/** The terms as stones in water, with the character on top and the jumps below. */
export function buildSteppingStones(sequence: Sequence, view: SequenceView = {}): Shape[] {
  const { name } = sequence;
  const { jumps = [], characterIndex = 0 } = view;
  const cards = buildTermCards(sequence, view);
  const position = { x: getItem(cards, characterIndex).x, y: getBounds(cards).top };
  return [
    createRect({
      id: 'water',
      y: 36,
      width: SCENE_WIDTH,
      height: 76,
      radius: 18,
      fill: TONES.blue.tint,
      entrance: 'fade',
    }),
    ...cards,
    ...buildJumps(cards, jumps),
    buildCharacter({ id: name, name, size: 46, ...position, arcHeight: 18 }),
  ];
}

/** One frame per jump: the character hops and the jump's arc is drawn. */
export function listJumpFrames(sequence: Sequence, jumps: readonly Jump[]): Shape[][] {
  return jumps.map((jump, index) =>
    buildSteppingStones(sequence, { jumps: jumps.slice(0, index + 1), characterIndex: jump.to }),
  );
}
