import { sumBy } from 'es-toolkit';

import type { Picture } from '../../../domain/template';
import {
  createLabel,
  createRect,
  measureText,
  scaleShapes,
  SCENE_WIDTH,
  TONES,
  type Shape,
} from '../../../scene';
import { buildSymbol, isSymbolName, type SymbolName } from './symbols';

const FONT_SIZE = 30;
const SYMBOL_WIDTH = 52;
const TEXT_PADDING = 8;
const LINE_PITCH = 51;
const HIGHLIGHT_SIZE = { height: 48, radius: 12 };

export interface EquationLine {
  /** Symbol names, numbers and signs, separated by spaces: "circle + heart = 12". */
  text: string;
  /** The symbols that show their value in this line. */
  values?: Partial<Record<SymbolName, number>>;
  /** Highlights the whole line, or an inclusive range of its terms. Signs do not count as terms. */
  highlight?: 'line' | { from: number; to: number };
}

function measureTokens(tokens: readonly string[]): number {
  return sumBy(tokens, (token) =>
    isSymbolName(token) ? SYMBOL_WIDTH : measureText(token, FONT_SIZE) + TEXT_PADDING,
  );
}

/** Returns the left edge of the token at tokenIndex, measured from the left edge of the equals sign. */
function getTokenLeft(tokens: readonly string[], tokenIndex: number): number {
  return measureTokens(tokens.slice(0, tokenIndex)) - measureTokens(tokens.slice(0, tokens.indexOf('=')));
}

/**
 * Equations with aligned equals signs, centred on x = 0, with the first line on y = 0. Symbols are numbered
 * across all lines (`circle-0`, `circle-1`), so they move when the lines are rearranged.
 */
export function buildBoard(lines: readonly EquationLine[]): Shape[] {
  const rows = lines.map((line) => ({ ...line, tokens: line.text.split(' ') }));
  const boardLeft = Math.min(...rows.map(({ tokens }) => getTokenLeft(tokens, 0)));
  const boardRight = Math.max(...rows.map(({ tokens }) => getTokenLeft(tokens, tokens.length)));
  const symbolCounts = { circle: 0, heart: 0, square: 0, triangle: 0 };

  const builtRows = rows.map(({ tokens, values = {}, highlight }, lineIndex) => {
    function getSpan(firstIndex: number, lastIndex: number): { x: number; y: number; width: number } {
      const left = getTokenLeft(tokens, firstIndex) - (boardLeft + boardRight) / 2;
      const width = measureTokens(tokens.slice(firstIndex, lastIndex + 1));
      return { x: left + width / 2, y: lineIndex * LINE_PITCH, width };
    }

    const tokenShapes = tokens.flatMap((token, tokenIndex) => {
      const { x, y } = getSpan(tokenIndex, tokenIndex);
      if (!isSymbolName(token)) {
        const id = `line-${lineIndex}-token-${tokens.length - tokenIndex}`;
        return [createLabel({ id, text: token, x, y, fontSize: FONT_SIZE })];
      }
      const id = `${token}-${symbolCounts[token]}`;
      symbolCounts[token] += 1;
      const value = values[token];
      return buildSymbol({ id, name: token, value, x, y, syncWord: value });
    });
    if (!highlight) return { tokenShapes, highlights: [] };
    const span =
      highlight === 'line' ? getSpan(0, tokens.length - 1) : getSpan(2 * highlight.from, 2 * highlight.to);
    const style = { ...HIGHLIGHT_SIZE, fill: TONES.yellow.tint, entrance: 'grow-right' } as const;
    return { tokenShapes, highlights: [createRect({ id: `highlight-${lineIndex}`, ...span, ...style })] };
  });

  const shapes = [
    ...builtRows.flatMap((row) => row.highlights),
    ...builtRows.flatMap((row) => row.tokenShapes),
  ];
  return scaleShapes(shapes, Math.min(1, SCENE_WIDTH / (boardRight - boardLeft)));
}

export function buildBoardPicture(lines: readonly EquationLine[]): Picture {
  return { shapes: buildBoard(lines), description: lines.map(({ text }) => text).join('; ') };
}
