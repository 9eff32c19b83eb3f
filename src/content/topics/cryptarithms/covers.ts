import { mapValues } from 'es-toolkit';

import type { ColumnSum, ColumnSymbol } from '../../../diagrams/column-sum';
import { createLabel, createSprite, TONES, type SpriteName, type Tone } from '../../../scene';

const COVER_SIZE = 36;
const COVER_SPRITES = {
  snail: 'snail',
  beetle: 'lady-beetle',
  duck: 'duck',
  star: 'star',
} satisfies Record<string, SpriteName>;

interface NamedSymbol extends ColumnSymbol {
  /** The noun for the cover. A letter has none. */
  name?: string;
}

export interface Puzzle extends ColumnSum {
  symbols: Record<string, NamedSymbol>;
}

export function buildCover(name: keyof typeof COVER_SPRITES, tone: Tone): NamedSymbol {
  return { name, tone, cover: createSprite({ id: name, name: COVER_SPRITES[name], size: COVER_SIZE }) };
}

export function buildBlank(tone: Tone): NamedSymbol {
  const cover = createLabel({ id: 'blank', text: '?', fontSize: 28, color: TONES[tone].main });
  return { name: 'blank', tone, cover };
}

/** `digits` has the same keys as puzzle.symbols. Symbols that it omits are unchanged. */
export function revealDigits(puzzle: Puzzle, digits: Record<string, number>, syncWord?: string): Puzzle {
  const symbols = mapValues(puzzle.symbols, (symbol, character) =>
    character in digits ? { ...symbol, digit: digits[character], syncWord } : symbol,
  );
  return { ...puzzle, symbols };
}
