import { zip } from 'es-toolkit';

import {
  BYTES_PER_FRAME,
  SAMPLE_RATE,
  SAMPLES_PER_FRAME,
  SILENCE_KEY,
} from '../../src/narration/audio-format';
import type { ByteRange, NarrationIndex } from '../../src/narration/narration-index';
import type { FragmentSource } from './collect-fragments';
import { concatSamples, convertSecToSamples, sliceWithFades, transcodeSamples } from './pcm';
import { synthesizeSentences } from './synthesize-sentences';
import { getAudibleRange, type Utterance } from './utterance';
import { VOICE_SETTINGS } from './voice-settings';

/** MP3 frames overlap, so each fragment is encoded between guard frames that its byte range excludes. */
const GUARD_FRAME_COUNT = 1;
/** LAME writes input frame n as output frame n + 1. */
const ENCODER_DELAY_FRAME_COUNT = 1;
const SILENCE_FRAME_COUNT = 42;

/** The contents of a narration MP3 file and of its JSON index. */
export interface Narration {
  audio: Uint8Array;
  index: NarrationIndex;
}

interface FragmentAudio {
  key: string;
  /** A whole number of frames, guard frames included. */
  samples: Int16Array;
}

/** Rounds the fragment to whole frames. Its guard frames hold the adjacent audio of the sentence. */
function cutFragment(
  { key, startWordIndex, endWordIndex }: FragmentSource,
  utterance: Utterance,
): FragmentAudio {
  const { startSec, endSec } = getAudibleRange(utterance, startWordIndex, endWordIndex);
  const frameCount = Math.round(convertSecToSamples(endSec - startSec) / SAMPLES_PER_FRAME);
  const sampleCount = (frameCount + 2 * GUARD_FRAME_COUNT) * SAMPLES_PER_FRAME;
  const startIndex = convertSecToSamples((startSec + endSec) / 2) - sampleCount / 2;
  return { key, samples: sliceWithFades(utterance.samples, startIndex, startIndex + sampleCount) };
}

/** Encodes one stream, so that a byte range holds no encoder padding and ranges join without a gap. */
async function encodeFragments(fragments: readonly FragmentAudio[]): Promise<Narration> {
  const index: Record<string, ByteRange> = {};
  let frameIndex = ENCODER_DELAY_FRAME_COUNT;
  for (const { key, samples } of fragments) {
    const startFrameIndex = frameIndex + GUARD_FRAME_COUNT;
    frameIndex += samples.length / SAMPLES_PER_FRAME;
    index[key] = [startFrameIndex * BYTES_PER_FRAME, (frameIndex - GUARD_FRAME_COUNT) * BYTES_PER_FRAME];
  }
  const samples = concatSamples(fragments.map((fragment) => fragment.samples));
  const audio = await transcodeSamples(samples, SAMPLE_RATE, [...VOICE_SETTINGS.encoderArgs, '-f', 'mp3']);
  return { audio, index };
}

/** Synthesizes the result of collectTopicFragments or collectSharedFragments, and appends SILENCE_KEY. */
export async function synthesizeNarration(sources: readonly FragmentSource[]): Promise<Narration> {
  const utterances = await synthesizeSentences(sources.map((source) => source.sentence));
  return encodeFragments([
    ...zip(sources, utterances).map(([source, utterance]) => cutFragment(source, utterance)),
    { key: SILENCE_KEY, samples: new Int16Array(SILENCE_FRAME_COUNT * SAMPLES_PER_FRAME) },
  ]);
}
