import { buildPill } from '../../../diagrams/card';
import { DIMMED_OPACITY, type Shape } from '../../../scene';
import { applySign, type Sign } from './expression';

export const SIDE_SIGNS = ['+', '−', '×'] as const;

const SIDE_X = 80;
const FIRST_OPTION_Y = 60;
const OPTION_PITCH = 43;

export interface Side {
  name: 'left' | 'right';
  first: number;
  second: number;
}

/** What one side makes with each sign, listed below that side of a row. The signs other than matchedSign are dimmed. */
export function buildSideOptions({ name, first, second }: Side, matchedSign?: Sign): Shape[] {
  const sideTone = name === 'left' ? 'blue' : 'pink';
  return SIDE_SIGNS.map((sign, index) =>
    buildPill({
      id: `${name}-option-${index}`,
      text: `${first} ${sign} ${second} = ${applySign(first, sign, second)}`,
      x: name === 'left' ? -SIDE_X : SIDE_X,
      y: FIRST_OPTION_Y + index * OPTION_PITCH,
      fontSize: 22,
      tone: sign === matchedSign ? 'green' : sideTone,
      opacity: matchedSign === undefined || sign === matchedSign ? 1 : DIMMED_OPACITY,
      entrance: 'drop',
      sequenceIndex: 2 * index,
    }),
  );
}
