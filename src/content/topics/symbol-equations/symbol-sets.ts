import { buildBracket } from '../../../diagrams/bracket';
import { scaleShapes, translateShapes, type Shape } from '../../../scene';
import { buildBoard, type EquationLine } from './equation-board';

/** Leaves room for the bracket on the right. */
const BOARD_SCALE = 0.92;
const BOARD_X = -22;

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
