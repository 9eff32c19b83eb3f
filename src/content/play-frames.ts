import { getItem } from '../domain/lists';
import type { Shape, Step } from '../scene';

/** A step that plays `frames` in order and ends on the last one. Throws when frames is empty. */
export function playFrames(text: string, frames: readonly Shape[][]): Step {
  return { text, frames: frames.slice(0, -1), shapes: getItem(frames, -1) };
}
