import { countExtraSticks } from '../../../diagrams/matchstick-text';

export interface TextChange {
  startText: string;
  endText: string;
}

/** Every pair of digits that differ by one stick. Stored params index this list, so its order is permanent. */
export const DIGIT_PAIRS = [
  { fewer: '1', more: '7' },
  { fewer: '3', more: '9' },
  { fewer: '5', more: '6' },
  { fewer: '5', more: '9' },
  { fewer: '6', more: '8' },
  { fewer: '9', more: '8' },
  { fewer: '0', more: '8' },
];
const GLYPH_PAIRS = [...DIGIT_PAIRS, { fewer: '−', more: '+' }];
/** The digits that a digit becomes when one of its own sticks moves. */
const REARRANGEMENTS: Record<string, string> = { 0: '69', 2: '3', 3: '25', 5: '3', 6: '09', 9: '06' };

export function replaceGlyph(text: string, glyphIndex: number, glyph: string | number): string {
  return `${text.slice(0, glyphIndex)}${glyph}${text.slice(glyphIndex + 1)}`;
}

export function countChanges({ startText, endText }: TextChange): {
  addedCount: number;
  removedCount: number;
} {
  return {
    addedCount: countExtraSticks(endText, startText),
    removedCount: countExtraSticks(startText, endText),
  };
}

/** Lists the texts that result from moving one stick, within a glyph or from one glyph to another. */
export function listMovedTexts(text: string): string[] {
  const glyphs = [...text];
  const additions = glyphs.flatMap((glyph, index) =>
    GLYPH_PAIRS.filter(({ fewer }) => fewer === glyph).map(({ more }) => ({ index, more })),
  );
  return glyphs.flatMap((glyph, sourceIndex) => {
    const rearrangedTexts = [...(REARRANGEMENTS[glyph] ?? '')].map((digit) =>
      replaceGlyph(text, sourceIndex, digit),
    );
    const otherAdditions = additions.filter(({ index }) => index !== sourceIndex);
    const transferredTexts = GLYPH_PAIRS.filter(({ more }) => more === glyph).flatMap(({ fewer }) => {
      const reducedText = replaceGlyph(text, sourceIndex, fewer);
      return otherAdditions.map(({ index, more }) => replaceGlyph(reducedText, index, more));
    });
    return [...rearrangedTexts, ...transferredTexts];
  });
}
