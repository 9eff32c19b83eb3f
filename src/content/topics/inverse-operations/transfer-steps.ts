import { appendEquation } from '../../../diagrams/equation';
import { appendNote } from '../../../diagrams/note';
import { getItem } from '../../../domain/lists';
import { markBlue, markPurple, type Step } from '../../../scene';
import { buildAppleRows, OWNER_NAMES, type Exchange } from './transfers';

export function buildSharingStep(exchange: Exchange): Step {
  const { share } = exchange;
  const equation = { id: 'share', expression: `${markPurple(3 * share)} ÷ 3`, result: share };
  return {
    text: `Start at the end. No apples were lost, so each friend has ${equation.expression} = ${share}.`,
    shapes: appendEquation(buildAppleRows(exchange, 0), { ...equation, tone: 'purple' }),
  };
}

/** Reverses one transfer. undoneCount is 1 for the last transfer of the exchange. */
export function buildReturnStep(exchange: Exchange, undoneCount: number): Step {
  const { from, to, count } = getItem(exchange.transfers, -undoneCount);
  const giver = getItem(OWNER_NAMES, from);
  const instruction = undoneCount === 1 ? 'Undo the last gift first.' : 'Undo the gift before that.';
  return {
    text: `${instruction} ${getItem(OWNER_NAMES, to)} gives ${markBlue(count)} back to ${giver}.`,
    shapes: appendNote(buildAppleRows(exchange, undoneCount), {
      text: `${count} back to ${giver}`,
      tone: 'blue',
    }),
  };
}
