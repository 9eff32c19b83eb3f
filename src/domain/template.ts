import type { Shape, Step } from '../scene';

export type Params = Record<string, number>;

/** Inclusive integer range. */
export interface ParamRange {
  min: number;
  max: number;
}

export interface Picture {
  shapes: Shape[];
  /** Text alternative for screen readers. It must not reveal the answer. */
  description: string;
}

export interface Choice {
  id: string;
  /** Shown and spoken for a text choice. The accessibility label of a picture choice. */
  label: string;
  /** Present for a picture choice. */
  shapes?: Shape[];
}

export interface Mistake<Answer = string> {
  answer: Answer;
  feedback: string;
}

/** A pure function of (templateId, params). Text may contain the marks of scene/rich-text.ts. */
export interface Question {
  text: string;
  /** Shown as a list below the text, and spoken after it. */
  clues: string[];
  picture: Picture | null;
  /** Null for a number question. The practice set stores the shuffled order. */
  choices: Choice[] | null;
  /** A decimal integer without leading zeros, or a choice id. */
  answer: string;
  listMistakes: () => Mistake[];
  buildHint: () => Step[];
  buildExplanation: () => Step[];
}

export interface Template {
  /** Permanent, in the form "<topic-id>/<name>". */
  id: string;
  title: string;
  kind: 'number' | 'choice';
  params: Record<string, ParamRange>;
  /** Words and phrases that differ between questions. Narration stores each as its own fragment. */
  variableWords: readonly string[];
  satisfiesConstraint: (params: Params) => boolean;
  createQuestion: (params: Params) => Question;
}
