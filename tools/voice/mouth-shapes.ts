import type { TeacherMouth } from '../../src/art/teacher';
import type { Phone } from './utterance';

export interface MouthShape {
  startSec: number;
  mouth: TeacherMouth;
}

const CLOSED_PHONES = new Set(['m', 'b', 'p']);
const WIDE_PHONES = new Set(['aa', 'ae', 'ah', 'aw', 'ay', 'eh', 'ey']);
const ROUND_PHONES = new Set(['ao', 'ow', 'oy', 'uh', 'uw', 'w']);

function getMouth(phoneName: string): TeacherMouth {
  if (CLOSED_PHONES.has(phoneName)) return 'closed';
  if (WIDE_PHONES.has(phoneName)) return 'wide';
  return ROUND_PHONES.has(phoneName) ? 'round' : 'small';
}

/** Returns an entry for each change of shape. The mouth closes in each gap between phones and at the end. */
export function listMouthShapes(phones: readonly Phone[]): MouthShape[] {
  const shapes = phones.flatMap(({ name, startSec, endSec }, index): MouthShape[] => {
    const shape = { startSec, mouth: getMouth(name) };
    const precedesPause = phones[index + 1]?.startSec !== endSec;
    return precedesPause ? [shape, { startSec: endSec, mouth: 'closed' }] : [shape];
  });
  return shapes.filter((shape, index) => shape.mouth !== shapes[index - 1]?.mouth);
}
