import { appendEquation } from '../../../diagrams/equation';
import { markBlue, markPink, markTone, type Step } from '../../../scene';
import type { Club } from './club';
import { buildSeparateRings } from './club-rings';

export function markOrange(value: string | number): string {
  return markTone('orange', value);
}

export function markPurple(value: string | number): string {
  return markTone('purple', value);
}

export function buildGroupSumStep(club: Club, view: { hasFrame?: boolean } = {}): Step {
  const expression = `${markBlue(club.firstCount)} + ${markPink(club.secondCount)}`;
  const result = club.firstCount + club.secondCount;
  return {
    text: `Add the two groups: ${expression} = ${result}.`,
    shapes: appendEquation(buildSeparateRings(club, view), {
      id: 'group-sum',
      expression,
      result,
      tone: 'grey',
    }),
  };
}
