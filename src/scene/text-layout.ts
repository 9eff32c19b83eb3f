import { sumBy } from 'es-toolkit';

import fontMetrics from '../../assets/font-metrics.json';
import { TONES } from './palette';
import { parseRichText, type TextSpan } from './rich-text';
import type { TextRun } from './shape';

const ADVANCE_WIDTHS: Record<string, number> = fontMetrics;
const LINE_HEIGHT_RATIO = 1.28;
/** Distance from the top of a line's em box to its baseline, chosen to centre digits vertically. */
const BASELINE_RATIO = 0.855;
const PLAIN_WORD_PATTERN = /^[^\s{}]+$/;
export const ALIGNMENT_FRACTIONS = { left: 0, center: 0.5, right: 1 } as const;

export interface TextStyle {
  fontSize: number;
  color: string;
  align: keyof typeof ALIGNMENT_FRACTIONS;
  maxWidth: number;
}

interface TextLayout {
  /** Positioned relative to the top left corner of the text block. */
  runs: TextRun[];
  width: number;
  height: number;
}

export function measureText(text: string, fontSize: number): number {
  let widthEm = 0;
  for (const character of text) {
    const advanceWidth = ADVANCE_WIDTHS[character];
    if (advanceWidth === undefined) throw new Error(`No font metrics for "${character}" in text "${text}"`);
    widthEm += advanceWidth;
  }
  return widthEm * fontSize;
}

/** Replaces a space with a line feed wherever a line would exceed maxWidth. Preserves character indexes. */
function insertLineFeeds(plainText: string, { fontSize, maxWidth }: TextStyle): string {
  let lineWidth = 0;
  return plainText.replace(/([ \n]?)([^ \n]+)/g, (match, separator: string, word: string) => {
    lineWidth += measureText(separator === ' ' ? match : word, fontSize);
    const startsLine = separator === '\n' || (separator === ' ' && lineWidth > maxWidth);
    if (!startsLine) return match;
    lineWidth = measureText(word, fontSize);
    return `\n${word}`;
  });
}

function splitIntoLines(richText: string, style: TextStyle): TextSpan[][] {
  const spans = parseRichText(richText);
  const wrappedText = insertLineFeeds(spans.map((span) => span.text).join(''), style);
  const lines: TextSpan[][] = [[]];
  let startIndex = 0;
  for (const { text, tone } of spans) {
    const segments = wrappedText.slice(startIndex, startIndex + text.length).split('\n');
    segments.forEach((segment, segmentIndex) => {
      if (segmentIndex > 0) lines.push([]);
      lines.at(-1)?.push({ text: segment, tone });
    });
    startIndex += text.length;
  }
  return lines;
}

/** Most labels are one number, which needs no parsing or wrapping. */
function layOutPlainWord(text: string, { fontSize, color }: TextStyle): TextLayout {
  const runs = [{ text, x: 0, y: BASELINE_RATIO * fontSize, color }];
  return { runs, width: measureText(text, fontSize), height: fontSize };
}

/** Lays text out from font metrics, so that the app and the video build position every run identically. */
export function layOutText(richText: string, style: TextStyle): TextLayout {
  if (PLAIN_WORD_PATTERN.test(richText)) return layOutPlainWord(richText, style);
  const { fontSize, align } = style;
  const lines = splitIntoLines(richText, style).map((spans) => ({
    spans,
    width: sumBy(spans, (span) => measureText(span.text, fontSize)),
  }));
  const width = Math.max(...lines.map((line) => line.width));
  const runs: TextRun[] = [];
  lines.forEach((line, lineIndex) => {
    const y = (lineIndex * LINE_HEIGHT_RATIO + BASELINE_RATIO) * fontSize;
    let endX = (width - line.width) * ALIGNMENT_FRACTIONS[align];
    for (const { text, tone } of line.spans) {
      endX += measureText(text, fontSize);
      // SVG collapses leading whitespace, so a run starts at its first visible character.
      const x = endX - measureText(text.trimStart(), fontSize);
      const color = tone ? TONES[tone].main : style.color;
      if (text.trim() !== '') runs.push({ text: text.trim(), x, y, color });
    }
  });
  return { runs, width, height: ((lines.length - 1) * LINE_HEIGHT_RATIO + 1) * fontSize };
}
