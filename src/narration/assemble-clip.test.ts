import { assembleClip } from './assemble-clip';
import type { ClipPlan } from './plan-clip';

const AUDIO = { topicAudio: Uint8Array.of(10, 11, 12), sharedAudio: Uint8Array.of(20, 21) };

function createPlan(chunks: ClipPlan['chunks']): ClipPlan {
  return { chunks, timings: [], durationSec: 0, speechIntervals: [] };
}

describe('assembleClip', () => {
  it('concatenates the byte ranges of both files in order', () => {
    const plan = createPlan([
      { file: 'topic', range: [1, 3] },
      { file: 'shared', range: [0, 1] },
      { file: 'topic', range: [0, 1] },
    ]);

    expect(assembleClip(plan, AUDIO)).toEqual(Uint8Array.of(11, 12, 20, 10));
  });

  it('throws when a narration file is truncated', () => {
    const plan = createPlan([{ file: 'shared', range: [1, 3] }]);

    expect(() => assembleClip(plan, AUDIO)).toThrow('Byte range [1, 3) exceeds the shared audio of 2 bytes');
  });
});
