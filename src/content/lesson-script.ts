import type { Shape, Step } from '../scene';

/** 'story' plays on the unit's backdrop. The other kinds play on the board, under a heading. */
export interface NarratedSection {
  kind: 'story' | 'idea' | 'mistake' | 'recap';
  /** Replaces the default heading of the kind. */
  heading?: string;
  steps: Step[];
}

/** The teacher reads the question, playback pauses at the cue, and then `steps` give the solution. */
export interface ExampleSection {
  kind: 'example';
  question: { text: string; shapes: Shape[] };
  steps: Step[];
}

export type LessonSection = NarratedSection | ExampleSection;

/** Read by the media build only. The app plays the rendered video. */
export type LessonScript = LessonSection[];
