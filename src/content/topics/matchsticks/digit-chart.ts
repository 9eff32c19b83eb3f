import { range } from 'es-toolkit';

import { buildBadge } from '../../../diagrams/marks';
import { buildMatchstickText, countGlyphSticks } from '../../../diagrams/matchstick-text';
import { getCenteredOffset } from '../../../diagrams/spacing';
import { arrangeArray } from '../../../diagrams/token-row';
import type { Picture } from '../../../domain/template';
import { createGroup, createRect, TONES, type Shape } from '../../../scene';

export const DIGITS = range(10);
const STRIP_PITCH = 32;

/** The ten digits on cards, in two rows. The cards of highlightedDigits are yellow. */
export function buildDigitChart(highlightedDigits: readonly number[] = []): Picture {
  const cards = DIGITS.map((digit) => {
    const fill = TONES[highlightedDigits.includes(digit) ? 'yellow' : 'blue'].tint;
    const children = [
      createRect({ id: 'card', width: 56, height: 74, radius: 12, fill }),
      buildMatchstickText({ id: 'digit', text: String(digit), length: 28, x: 0 }),
    ];
    return createGroup({ id: `chart-${digit}`, children });
  });
  const rows = arrangeArray(cards, { columnCount: 5, pitch: 62, rowPitch: 80 });
  return {
    shapes: rows.map((card) => ({ ...card, y: card.y - 40 })),
    description: 'The digits from 0 to 9, each made of matchsticks.',
  };
}

/** The ten digits in one row centred on (0, y), each above its stick count. */
export function buildStickCountStrip(y: number): Shape {
  const columns = DIGITS.map((digit) => {
    const children = [
      buildMatchstickText({ id: 'digit', text: String(digit), length: 17, x: 0 }),
      buildBadge({ id: 'count', text: countGlyphSticks(digit), y: 35 }),
    ];
    return createGroup({ id: `column-${digit}`, origin: { x: 0, y: 0 }, children });
  });
  const children = arrangeArray(columns, { columnCount: DIGITS.length, pitch: STRIP_PITCH });
  return createGroup({ id: 'stick-counts', y, children, entrance: 'fade' });
}

/** A panel behind one digit of the strip that is centred on (0, y). */
export function buildStripHighlight(digit: number, y: number): Shape {
  const x = getCenteredOffset(digit, DIGITS.length, STRIP_PITCH);
  const size = { width: STRIP_PITCH, height: 74, radius: 8 };
  return createRect({ id: 'strip-highlight', x, y, ...size, fill: TONES.green.tint });
}
