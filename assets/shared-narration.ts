import type { TopicMedia } from '../src/content/topic-media';

/** The narration fragments that all topics use: numbers, operators and silence. */
export const SHARED_NARRATION: Pick<TopicMedia, 'narrationAudio' | 'loadNarrationIndex'> = {
  narrationAudio: require('./narration/shared.mp3'),
  loadNarrationIndex: () => require('./narration/shared.json'),
};
