import type { Shape } from './shape';

/** Pictures are centred on x = 0. One unit is one dp on a phone that is 360 dp wide. */
export const SCENE_WIDTH = 320;
export const MAX_SCENE_HEIGHT = 250;
export const MIN_FONT_SIZE = 14;

/** One narrated sentence and the shapes on screen when it ends. */
export interface Step {
  text: string;
  /** Frames that play in order before `shapes`, for an action of several moves within one sentence. */
  frames?: Shape[][];
  shapes: Shape[];
}

export interface StepTiming {
  startSec: number;
  /** Includes the silence after the sentence, and equals the next step's startSec. */
  endSec: number;
  /** Start time of each element of splitWords(step.text). */
  wordStartsSec: number[];
}
