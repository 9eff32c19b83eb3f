import { arrangeRow } from '../../../diagrams/token-row';
import { createSprite, stackHorizontally, stackVertically, type Shape } from '../../../scene';
import { buildCodeDigit, CODE_TREE } from './code-tree';

const codeRows = CODE_TREE.paths.slice(0, 2).map((code, index) =>
  arrangeRow(
    code.map((digit) => buildCodeDigit(`code-${index}-${digit}`, digit, 36)),
    3,
  ),
);

export const tile: Shape[] = stackHorizontally(
  [[createSprite({ id: 'lock', name: 'locked', size: 76 })], stackVertically(codeRows, 5)],
  0,
);
