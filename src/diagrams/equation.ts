import {
  createLabel,
  measureText,
  SCENE_WIDTH,
  splitWords,
  stackHorizontally,
  stackVertically,
  stripMarks,
} from '../scene';
import type { Shape, Tone } from '../scene';
import { buildPill } from './card';

const MAX_FONT_SIZE = 28;
/** The pill's padding and the gaps around the equals sign. */
const SPACING_WIDTH = 44;

interface EquationProps {
  id?: string;
  expression: string;
  result: string | number;
  /** Tone of the result. Green, the default, is for the final answer. */
  tone?: Tone;
}

/** "expression = result" on one line. Each side enters when the step's sentence reaches it. */
export function buildEquation({
  id = 'equation',
  expression,
  result,
  tone = 'green',
}: EquationProps): Shape[] {
  const widthEm = measureText(`${stripMarks(expression)}=${result}`, 1);
  const fontSize = Math.min(MAX_FONT_SIZE, Math.floor((SCENE_WIDTH - SPACING_WIDTH) / widthEm));
  const parts = [
    createLabel({ id, text: expression, fontSize, syncWord: splitWords(expression)[0] }),
    createLabel({ id: `${id}-equals`, text: '=', fontSize, syncWord: '=' }),
    buildPill({ id: `${id}-result`, text: result, tone, fontSize, syncWord: '=', sequenceIndex: 1 }),
  ];
  return stackHorizontally(
    parts.map((part) => [part]),
    fontSize * 0.3,
  );
}

/** Adds an equation below a picture. */
export function appendEquation(shapes: readonly Shape[], equation: EquationProps): Shape[] {
  return stackVertically([shapes, buildEquation(equation)]);
}
