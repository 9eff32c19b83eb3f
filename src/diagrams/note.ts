import { stackVertically, type Motion, type Shape, type Tone } from '../scene';
import { buildPill } from './card';

/** Adds a short phrase on a pill below a picture. */
export function appendNote(
  shapes: readonly Shape[],
  note: Motion & { text: string; tone?: Tone },
  gap?: number,
): Shape[] {
  return stackVertically([shapes, [buildPill({ id: `note-${note.text}`, fontSize: 22, ...note })]], gap);
}
