import { sumBy } from 'es-toolkit';

import type { ClipPlan } from './plan-clip';

interface ClipAudio {
  topicAudio: Uint8Array;
  sharedAudio: Uint8Array;
}

/** Returns the clip as an MP3 file. Throws when a byte range lies outside its narration file. */
export function assembleClip({ chunks }: ClipPlan, { topicAudio, sharedAudio }: ClipAudio): Uint8Array {
  const clip = new Uint8Array(sumBy(chunks, ({ range: [start, end] }) => end - start));
  let offset = 0;
  for (const { file, range } of chunks) {
    const [start, end] = range;
    const audio = file === 'topic' ? topicAudio : sharedAudio;
    if (end > audio.length) {
      throw new Error(`Byte range [${start}, ${end}) exceeds the ${file} audio of ${audio.length} bytes`);
    }
    clip.set(audio.subarray(start, end), offset);
    offset += end - start;
  }
  return clip;
}
