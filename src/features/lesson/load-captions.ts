import { captionsSchema, type Caption } from '../../content/content-schema';
import type { TopicMedia } from '../../content/topic-media';

/** Logs the error and returns no captions when the file is missing or invalid, so that the video still plays. */
export function loadCaptions(media: TopicMedia, lessonId: string): Caption[] {
  try {
    return captionsSchema.parse(media.loadCaptions());
  } catch (error) {
    console.warn(`Skipped the captions of lesson ${lessonId}: ${String(error)}`);
    return [];
  }
}
