import type { Cell } from '../../../diagrams/grid';
import { parsePolyomino } from '../../../diagrams/polyomino';
import { getDigits, getItem } from '../../../domain/lists';

export const FIELD_SIZE = { rowCount: 3, columnCount: 5 };

/** '#' is a rock. The letters are the numbers in deduction order: each touches 1 to 3 rocks that no earlier one does. */
export const FIELD_PATTERNS = [
  '#eba#/####c/#d###',
  '#db##/####e/a##c#',
  'ab#c#/#####/e##d#',
  'abd##/####e/#c###',
  '#c#d#/e####/###ba',
  '##ba#/c###d/#e###',
  '##cb#/d##e#/####a',
  '##c##/d###e/##ba#',
  'a#bd#/c####/###e#',
  '#a#c#/d#b##/###e#',
];

const CLUE_SYMBOLS = ['a', 'b', 'c', 'd', 'e'];

interface Rock extends Cell {
  hasAlien: boolean;
  /** The index of the first clue that touches this rock. */
  clueIndex: number;
}

export interface FieldClue extends Cell {
  rocks: Rock[];
  alienCount: number;
}

export interface AlienField {
  rocks: Rock[];
  clues: FieldClue[];
}

function areAdjacent(first: Cell, second: Cell): boolean {
  return Math.abs(first.row - second.row) <= 1 && Math.abs(first.column - second.column) <= 1;
}

export function countAliens(rocks: readonly Rock[]): number {
  return rocks.filter((rock) => rock.hasAlien).length;
}

/**
 * The bits of flipBits reverse the rows and the columns. Each bit of alienBits puts aliens under all the rocks
 * that one clue is the first to touch, so that the clues decide the rocks one after another.
 */
export function createAlienField(params: {
  patternIndex: number;
  flipBits: number;
  alienBits: number;
}): AlienField {
  const [rowFlip, columnFlip] = getDigits(params.flipBits, 2, 2);
  const alienFlags = getDigits(params.alienBits, 2, CLUE_SYMBOLS.length);
  function listSymbolCells(symbol: string): Cell[] {
    return parsePolyomino(getItem(FIELD_PATTERNS, params.patternIndex), symbol).map(({ row, column }) => ({
      row: rowFlip === 1 ? FIELD_SIZE.rowCount - 1 - row : row,
      column: columnFlip === 1 ? FIELD_SIZE.columnCount - 1 - column : column,
    }));
  }
  const clueCells = CLUE_SYMBOLS.flatMap(listSymbolCells);
  const rocks = listSymbolCells('#').map((cell) => {
    const clueIndex = clueCells.findIndex((clueCell) => areAdjacent(cell, clueCell));
    return { ...cell, clueIndex, hasAlien: alienFlags[clueIndex] === 1 };
  });
  const clues = clueCells.map((cell) => {
    const adjacentRocks = rocks.filter((rock) => areAdjacent(cell, rock));
    return { ...cell, rocks: adjacentRocks, alienCount: countAliens(adjacentRocks) };
  });
  return { rocks, clues };
}
