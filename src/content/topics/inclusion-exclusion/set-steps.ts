import { appendEquation } from '../../../diagrams/equation';
import { markBlue, markPink, type Step } from '../../../scene';
import type { SetPair } from './set-pair';
import { buildSeparateRings } from './set-rings';

export function buildGroupSumStep(sets: SetPair, view: { hasFrame?: boolean } = {}): Step {
  const expression = `${markBlue(sets.firstCount)} + ${markPink(sets.secondCount)}`;
  const result = sets.firstCount + sets.secondCount;
  return {
    text: `Add the two groups: ${expression} = ${result}.`,
    shapes: appendEquation(buildSeparateRings(sets, view), {
      id: 'group-sum',
      expression,
      result,
      tone: 'grey',
    }),
  };
}
