import { range } from 'es-toolkit';

import { buildCard } from '../../../diagrams/card';
import { buildCells, buildGrid, getCellCenter, listCells } from '../../../diagrams/grid';
import type { Cell, CellContent } from '../../../diagrams/grid';
import { getCenteredOffset } from '../../../diagrams/spacing';
import { getItem } from '../../../domain/lists';
import { createLabel, markBlue, markPink, TONES, type Point, type Shape, type Step } from '../../../scene';

export const COLUMN_NAMES = ['A', 'B', 'C', 'D', 'E'];
const LAYOUT = { rowCount: 3, columnCount: COLUMN_NAMES.length, cellSize: 50, cellHeight: 42 };
export const GRID_LETTER_COUNT = LAYOUT.rowCount * LAYOUT.columnCount;
/** The fractional row and column of the headings. */
const HEADING_INDEX = -0.9;
const SLOT_SIZE = { width: 46, height: 40 };

interface GridCipher {
  /** The grid's letters in reading order, all different. */
  letters: string[];
  word: string;
}

function getLetterCell({ letters, word }: GridCipher, letterIndex: number): Cell {
  return getItem(listCells(LAYOUT), letters.indexOf(word.charAt(letterIndex)));
}

function formatCode({ row, column }: Cell): string {
  return `${markBlue(getItem(COLUMN_NAMES, column))}${markPink(row + 1)}`;
}

export function listCodes(cipher: GridCipher): string[] {
  return range(cipher.word.length).map((letterIndex) => formatCode(getLetterCell(cipher, letterIndex)));
}

/** Highlights the target's column and row, from the headings to the target. */
function listLookupFills(target: Cell): CellContent[] {
  return [
    ...range(target.row).map((row) => ({ ...target, row, fill: TONES.blue.tint })),
    ...range(target.column).map((column) => ({ ...target, column, fill: TONES.pink.tint })),
    { ...target, fill: TONES.yellow.bright },
  ];
}

export function listWordFills({ letters, word }: GridCipher): CellContent[] {
  return listCells(LAYOUT)
    .filter((_, index) => word.includes(getItem(letters, index)))
    .map((cell) => ({ ...cell, fill: TONES.yellow.bright }));
}

export function buildLetterGrid({ letters }: GridCipher, fills: CellContent[] = []): Shape[] {
  const headings = [
    ...COLUMN_NAMES.map((name, column) => ({ row: HEADING_INDEX, column, text: markBlue(name) })),
    ...range(LAYOUT.rowCount).map((row) => ({ row, column: HEADING_INDEX, text: markPink(row + 1) })),
  ];
  const letterCells = listCells(LAYOUT).map((cell, index) => ({ ...cell, text: getItem(letters, index) }));
  return [
    ...buildGrid({ id: 'grid', layout: LAYOUT, cells: fills }),
    ...buildCells({ id: 'letter', layout: LAYOUT, cells: [...headings, ...letterCells] }),
  ];
}

function buildLetterCard({ word }: GridCipher, letterIndex: number, position: Point): Shape {
  const text = word.charAt(letterIndex);
  return buildCard({
    id: `card-${letterIndex}`,
    text,
    tone: 'green',
    fontSize: 26,
    ...SLOT_SIZE,
    ...position,
  });
}

/** One labelled slot per code, below the grid. The first decodedCount slots hold their letters. */
export function buildWordSlots(cipher: GridCipher, decodedCount: number): Shape[] {
  return listCodes(cipher).flatMap((code, index) => {
    const position = { x: getCenteredOffset(index, cipher.word.length, 56), y: 98 };
    const card =
      index < decodedCount
        ? buildLetterCard(cipher, index, position)
        : buildCard({
            id: `slot-${index}`,
            text: '?',
            tone: 'grey',
            isSlot: true,
            ...SLOT_SIZE,
            ...position,
          });
    return [card, createLabel({ id: `code-${index}`, text: code, x: position.x, y: position.y + 38 })];
  });
}

/** Finds one letter in the grid and moves it to its slot. */
export function buildDecodingStep(cipher: GridCipher, letterIndex: number): Step {
  const cell = getLetterCell(cipher, letterIndex);
  const grid = buildLetterGrid(cipher, listLookupFills(cell));
  const card = { ...buildLetterCard(cipher, letterIndex, getCellCenter(LAYOUT, cell)), sequenceIndex: 4 };
  const gridWithoutLetter = grid.filter(({ id }) => id !== `letter-${cell.row}-${cell.column}-text`);
  return {
    text: `Column ${markBlue(getItem(COLUMN_NAMES, cell.column))} and row ${markPink(cell.row + 1)} meet at this letter.`,
    frames: [[...gridWithoutLetter, ...buildWordSlots(cipher, letterIndex), card]],
    shapes: [...grid, ...buildWordSlots(cipher, letterIndex + 1)],
  };
}
