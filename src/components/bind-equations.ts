import { stripMarks } from '../scene';

const EQUATION_PATTERN = /\S+(?: [+−×÷=] \S+)+/g;
const NO_BREAK_SPACE = '\u00A0';
/** A longer equation can exceed one line of a bubble, and would then break inside a number. */
const MAX_EQUATION_LENGTH = 22;

/** Replaces the spaces in each short equation with no-break spaces, so that it stays on one line. */
export function bindEquations(richText: string): string {
  return richText.replace(EQUATION_PATTERN, (equation) =>
    stripMarks(equation).length <= MAX_EQUATION_LENGTH ? equation.replaceAll(' ', NO_BREAK_SPACE) : equation,
  );
}
