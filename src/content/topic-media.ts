import type { NarrationIndex } from '../narration/narration-index';
import type { Caption } from './content-schema';

/** The generated files of one topic. Each number is a Metro asset module. */
export interface TopicMedia {
  video: number;
  /** A transparent picture of the topic's idea, TILE_SIZE in proportion. */
  tileImage: number;
  narrationAudio: number;
  loadNarrationIndex: () => NarrationIndex;
  loadCaptions: () => Caption[];
}

/** In pixels. */
export const TILE_SIZE = { width: 720, height: 360 } as const;
