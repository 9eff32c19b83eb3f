import { buildCard } from '../../../diagrams/card';
import { buildGrid, getCellCenter, type GridLayout } from '../../../diagrams/grid';
import { buildStrike } from '../../../diagrams/marks';
import { getItem } from '../../../domain/lists';
import { createPath, INK, TONES, type Shape, type Tone } from '../../../scene';
import { buildSideCharacter } from './number-figure';
import {
  getSudokuCell,
  listPeerIndexes,
  SUDOKU_INDEXES,
  SUDOKU_NUMBERS,
  SUDOKU_SIZE,
  type Sudoku,
} from './sudoku-puzzle';

const LAYOUT: GridLayout = { rowCount: SUDOKU_SIZE, columnCount: SUDOKU_SIZE, cellSize: 40 };
const BOX_LINES_DATA = 'M-80 -80H80V80H-80ZM0 -80V80M-80 0H80';
const CARD_SIZE = { width: 30, height: 28, fontSize: 21 };

function getBlankTone({ targetIndex }: Sudoku, index: number): Tone {
  return index === targetIndex ? 'green' : 'orange';
}

/** The board with the first filledCount cells of the solving order filled, and the peers of highlightedIndex tinted. */
export function buildSudokuBoard(sudoku: Sudoku, filledCount = 0, highlightedIndex?: number): Shape[] {
  const { values, blankIndexes, solvingOrder, targetIndex } = sudoku;
  const peerIndexes = highlightedIndex === undefined ? [] : listPeerIndexes(highlightedIndex);
  const cells = SUDOKU_INDEXES.map((index) => ({
    ...getSudokuCell(index),
    text: blankIndexes.includes(index) ? undefined : getItem(values, index),
    fill: peerIndexes.includes(index) ? TONES.yellow.tint : undefined,
  }));
  const cards = solvingOrder.flatMap((index, stepIndex) => {
    const center = getCellCenter(LAYOUT, getSudokuCell(index));
    const card = { ...CARD_SIZE, x: center.x, y: center.y - 1, tone: getBlankTone(sudoku, index) };
    const value = getItem(values, index);
    if (stepIndex < filledCount)
      return [buildCard({ ...card, id: `candidate-${index}-${value}`, text: value, arcHeight: 24 })];
    if (index !== targetIndex && index !== highlightedIndex) return [];
    return [
      buildCard({ ...card, id: `blank-${index}`, text: index === targetIndex ? '?' : '', isSlot: true }),
    ];
  });
  return [
    buildSideCharacter('Frog'),
    ...buildGrid({ id: 'board', layout: LAYOUT, cells }),
    createPath({ id: 'boxes', data: BOX_LINES_DATA, stroke: INK, entrance: 'fade' }),
    ...cards,
  ];
}

/** The numbers for the cell at index, beside the board. Those that a filled peer holds are crossed out. */
export function buildCandidates(sudoku: Sudoku, filledCount: number, index: number): Shape[] {
  const { values, blankIndexes, solvingOrder } = sudoku;
  const filledIndexes = solvingOrder.slice(0, filledCount);
  const usedNumbers = listPeerIndexes(index)
    .filter((peerIndex) => !blankIndexes.includes(peerIndex) || filledIndexes.includes(peerIndex))
    .map((peerIndex) => getItem(values, peerIndex));
  return SUDOKU_NUMBERS.flatMap((number, row) => {
    const id = `candidate-${index}-${number}`;
    const card = buildCard({
      id,
      text: number,
      ...CARD_SIZE,
      x: 122,
      y: getCellCenter(LAYOUT, { row, column: 0 }).y,
    });
    if (usedNumbers.includes(number))
      return [card, buildStrike({ id: `${id}-strike`, over: [card], syncWord: number })];
    return filledIndexes.includes(index) ? [] : [card];
  });
}
