import { buildBracket } from '../../../diagrams/bracket';
import { appendEquation } from '../../../diagrams/equation';
import { scaleShapes, translateShapes, type Shape, type Step } from '../../../scene';
import { buildBoard, type EquationLine } from './equation-board';

/** Leaves room for the bracket on the right. */
const BOARD_SCALE = 0.92;
const BOARD_X = -22;

interface PairPuzzle {
  lines: EquationLine[];
  lineTotals: number[];
  setTotal: number;
}

/** Two equal lines of three different symbols, each labelled setLabel, with a bracket that shows their total. */
export function buildSymbolSets(setTotal: number, setLabel: string | number): Shape[] {
  const line: EquationLine = { text: `circle + heart + square = ${setLabel}`, highlight: 'line' };
  const board = translateShapes(scaleShapes(buildBoard([line, line]), BOARD_SCALE), { x: BOARD_X });
  return [
    ...board,
    ...buildBracket({
      id: 'both-sets',
      around: board,
      side: 'right',
      label: 2 * setTotal,
      tone: 'grey',
      fontSize: 24,
    }),
  ];
}

/** Adds the three lines, then regroups their six symbols into two sets. */
export function buildSortingSteps({ lines, lineTotals, setTotal }: PairPuzzle): Step[] {
  const expression = lineTotals.join(' + ');
  const board = buildBoard(lines.map((line) => ({ ...line, highlight: { from: 2, to: 2 } })));
  return [
    {
      text: `Put all three lines together: ${expression} = ${2 * setTotal}.`,
      shapes: appendEquation(board, { expression, result: 2 * setTotal, tone: 'grey' }),
    },
    {
      text: 'Now sort the six shapes. They make two sets that are just the same.',
      shapes: buildSymbolSets(setTotal, '?'),
    },
  ];
}

/** Lists one set and the line without a circle, with their common symbols highlighted. */
export function listComparedLines(
  setLabel: string | number,
  pairTotal: number,
  circle?: number,
): EquationLine[] {
  return [
    { text: `circle + heart + square = ${setLabel}`, values: { circle }, highlight: { from: 1, to: 2 } },
    { text: `heart + square = ${pairTotal}`, highlight: { from: 0, to: 1 } },
  ];
}
