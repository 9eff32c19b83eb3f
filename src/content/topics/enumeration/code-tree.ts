import { buildCard } from '../../../diagrams/card';
import type { ChoiceTree } from '../../../diagrams/choice-tree';
import { getItem } from '../../../domain/lists';
import type { Shape } from '../../../scene';
import { getRowTone } from './ordered-list';

export function buildCodeDigit(id: string, digit: number, height: number): Shape {
  return buildCard({
    id,
    text: digit,
    tone: getRowTone(digit - 1),
    width: height,
    height,
    fontSize: height * 0.7,
  });
}

/** Every lock code that uses the digits 1, 2 and 3 once each, in ascending order. */
export const CODE_TREE: ChoiceTree = {
  paths: [
    [1, 2, 3],
    [1, 3, 2],
    [2, 1, 3],
    [2, 3, 1],
    [3, 1, 2],
    [3, 2, 1],
  ],
  buildNode: (id, prefix) => buildCodeDigit(id, getItem(prefix, -1), 34),
  levelPitch: 58,
};
