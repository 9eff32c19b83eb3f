import type { Shape, ShapeProps, Tone } from '../scene';
import { buildMatchstickGroup, type Matchstick } from './matchstick';
import type { Segment } from './segments';
import { getCenteredOffset } from './spacing';

/** In stick lengths. Adjacent digits need a wider gap than a digit and a sign. */
const GLYPH_PITCH = { number: 1.7, equation: 1.45 };

/** In stick lengths from the centre of a glyph. a to g are the standard names of a seven-segment display. */
const SEGMENTS = {
  a: { from: { x: -0.5, y: -1 }, to: { x: 0.5, y: -1 } },
  b: { from: { x: 0.5, y: -1 }, to: { x: 0.5, y: 0 } },
  c: { from: { x: 0.5, y: 0 }, to: { x: 0.5, y: 1 } },
  d: { from: { x: 0.5, y: 1 }, to: { x: -0.5, y: 1 } },
  e: { from: { x: -0.5, y: 1 }, to: { x: -0.5, y: 0 } },
  f: { from: { x: -0.5, y: 0 }, to: { x: -0.5, y: -1 } },
  g: { from: { x: -0.5, y: 0 }, to: { x: 0.5, y: 0 } },
  upright: { from: { x: 0, y: 0.5 }, to: { x: 0, y: -0.5 } },
  upperBar: { from: { x: -0.5, y: -0.2 }, to: { x: 0.5, y: -0.2 } },
  lowerBar: { from: { x: -0.5, y: 0.2 }, to: { x: 0.5, y: 0.2 } },
} satisfies Record<string, Segment>;

type SegmentName = keyof typeof SEGMENTS;

const SEGMENT_NAMES_BY_GLYPH: Record<string, SegmentName[]> = {
  0: ['a', 'b', 'c', 'd', 'e', 'f'],
  1: ['b', 'c'],
  2: ['a', 'b', 'g', 'e', 'd'],
  3: ['a', 'b', 'g', 'c', 'd'],
  4: ['f', 'g', 'b', 'c'],
  5: ['a', 'f', 'g', 'c', 'd'],
  6: ['a', 'f', 'e', 'd', 'c', 'g'],
  7: ['a', 'b', 'c'],
  8: ['a', 'b', 'c', 'd', 'e', 'f', 'g'],
  9: ['g', 'f', 'a', 'b', 'c', 'd'],
  '+': ['g', 'upright'],
  '−': ['g'],
  '=': ['upperBar', 'lowerBar'],
};

/** Digits and the signs + − =, without spaces. `length` is that of one stick. */
interface MatchstickText {
  text: string;
  length: number;
}

function listSegmentNames(glyph: string | number): SegmentName[] {
  const names = SEGMENT_NAMES_BY_GLYPH[glyph];
  if (!names) throw new RangeError(`glyph "${glyph}" is not a digit, "+", "−" or "="`);
  return names;
}

export function countGlyphSticks(glyph: string | number): number {
  return listSegmentNames(glyph).length;
}

export function getGlyphX({ text, length }: MatchstickText, glyphIndex: number): number {
  const pitch = text.includes('=') ? GLYPH_PITCH.equation : GLYPH_PITCH.number;
  return getCenteredOffset(glyphIndex, text.length, length) * pitch;
}

/** Counts the sticks of `text` at positions that are empty in otherText, which has as many glyphs. */
export function countExtraSticks(text: string, otherText: string): number {
  return [...text].flatMap((glyph, glyphIndex) => {
    const otherNames = listSegmentNames(otherText.charAt(glyphIndex));
    return listSegmentNames(glyph).filter((name) => !otherNames.includes(name));
  }).length;
}

/** The sticks of each glyph, with the text centred on (0, 0). A stick's id depends only on its position. */
export function layOutMatchstickText({ text, length }: MatchstickText): Matchstick[][] {
  return [...text].map((glyph, glyphIndex) => {
    const centerX = getGlyphX({ text, length }, glyphIndex);
    return listSegmentNames(glyph).map((name) => {
      const { from, to } = SEGMENTS[name];
      return {
        id: `stick-${glyphIndex}-${name}`,
        from: { x: centerX + from.x * length, y: from.y * length },
        to: { x: centerX + to.x * length, y: to.y * length },
      };
    });
  });
}

/** The text as one shape, two sticks tall. */
export function buildMatchstickText(props: ShapeProps & MatchstickText & { tone?: Tone }): Shape {
  return buildMatchstickGroup({ ...props, sticks: layOutMatchstickText(props).flat() });
}
