import { appendEquation } from '../../../diagrams/equation';
import { arrangeRow } from '../../../diagrams/token-row';
import {
  applyMotion,
  createCircle,
  createGroup,
  createLabel,
  createSprite,
  dimShapes,
  getShape,
  markBlue,
  markGreen,
  markPink,
  scaleShapes,
  stackVertically,
  TONES,
} from '../../../scene';
import type { Point, Shape, Step } from '../../../scene';

/** Two sides without their shared corner: first + second = third + target, in cells 0 to 3. */
type Remainders = Record<'first' | 'second' | 'third' | 'target', number>;

const SIGNS_AFTER_CELLS = ['+', '=', '+', undefined];

/** A disc with a star, which hides the cell at `center`. */
export function buildCover(center: Point): Shape {
  const children = [
    createCircle({ id: 'disc', radius: 26, fill: TONES.purple.main }),
    createSprite({ id: 'star', name: 'star', size: 38 }),
  ];
  return createGroup({ id: 'cover', ...center, children, entrance: 'drop', syncWord: 'Cover' });
}

/** Copies of cells 0 to 3 move from the figure into an equation below it. */
export function buildMatchingStep(figure: readonly Shape[]): Step {
  const terms = SIGNS_AFTER_CELLS.map((sign, index) => ({
    copy: { ...getShape(figure, sign ? `cell-${index}` : `blank-${index}`), id: `copy-${index}` },
    signs: sign ? [createLabel({ id: `sign-${index}`, text: sign, fontSize: 30 })] : [],
  }));
  const equation = arrangeRow(terms.flatMap(({ copy, signs }) => [copy, ...signs]));
  const copies = terms.map(({ copy }) => copy);
  return {
    text: 'The totals are the same. So the two pairs that are left add up to the same.',
    frames: [[...figure, ...dimShapes(applyMotion(copies, { entrance: 'fade' }))]],
    shapes: stackVertically([figure, scaleShapes(equation, 0.9)], 8),
  };
}

export function buildRemainderSteps(
  { first, second, third, target }: Remainders,
  figure: readonly Shape[],
  solvedFigure: readonly Shape[],
): Step[] {
  const pairSum = first + second;
  const pair = `${markBlue(first)} + ${markBlue(second)}`;
  const difference = `${markBlue(pairSum)} − ${markPink(third)}`;
  return [
    buildMatchingStep(figure),
    {
      text: `${pair} = ${markBlue(pairSum)}, so the other pair makes ${markBlue(pairSum)} too.`,
      shapes: appendEquation(figure, {
        id: 'pair',
        expression: `${markPink(third)} + ${markGreen('?')}`,
        result: pairSum,
        tone: 'blue',
      }),
    },
    {
      text: `The missing number is ${difference} = ${markGreen(target)}.`,
      shapes: appendEquation(solvedFigure, { expression: difference, result: target }),
    },
  ];
}
