import { sumBy } from 'es-toolkit';

import type { StepTiming } from '../scene/step';
import { BYTES_PER_FRAME, BYTES_PER_SEC, SILENCE_KEY } from './audio-format';
import { type Fragment, type NarrationFile, splitFragments } from './fragments';
import type { ByteRange, NarrationIndex } from './narration-index';
import type { Pause } from './speech-tokens';
import { alignWordStarts, type TokenStart } from './word-starts';

export const PAUSE_DURATIONS_SEC: Record<Pause, number> = { none: 0, comma: 0.17, sentence: 0.34 };
const LEADING_SILENCE_SEC = 0.1;
/** Also follows the last segment, where it keeps a player that stops early from clipping the last word. */
const SEGMENT_PAUSE_SEC = 0.5;

export interface ClipSegment {
  text: string;
  minDurationSec: number;
}

export interface ClipSource {
  variableWords: readonly string[];
  topicIndex: NarrationIndex;
  sharedIndex: NarrationIndex;
}

export interface SpeechInterval {
  startSec: number;
  endSec: number;
}

export interface ClipPlan {
  /** One per segment. The first starts at 0 and the last ends at durationSec. */
  timings: StepTiming[];
  durationSec: number;
  /** The intervals between pauses, in ascending order. */
  speechIntervals: SpeechInterval[];
  /** The clip is the concatenation of these byte ranges. */
  chunks: { file: NarrationFile; range: ByteRange }[];
}

/** Divides the interval among the fragment's tokens in proportion to their text length. */
function interpolateTokenStarts({ tokens }: Fragment, { startSec, endSec }: SpeechInterval): TokenStart[] {
  const secPerCharacter = (endSec - startSec) / sumBy(tokens, (token) => token.text.length);
  let characterOffset = 0;
  return tokens.map(({ text, wordIndex }) => {
    const tokenStart = { wordIndex, startSec: startSec + characterOffset * secPerCharacter };
    characterOffset += text.length;
    return tokenStart;
  });
}

/** Computes a clip's byte ranges and timings from the indexes alone. Throws for a missing or invalid entry. */
export function planClip(segments: readonly ClipSegment[], source: ClipSource): ClipPlan {
  const plan: ClipPlan = { timings: [], durationSec: 0, speechIntervals: [], chunks: [] };
  let byteCount = 0;

  function getRange(file: NarrationFile, key: string): ByteRange {
    const range = (file === 'topic' ? source.topicIndex : source.sharedIndex)[key];
    if (range === undefined) throw new Error(`No narration fragment "${key}" in the ${file} index`);
    const [start, end] = range;
    if (!(start >= 0 && start < end)) throw new Error(`Invalid byte range [${range}] for fragment "${key}"`);
    return range;
  }

  function appendChunk(file: NarrationFile, [start, end]: ByteRange): SpeechInterval {
    const startSec = plan.durationSec;
    plan.chunks.push({ file, range: [start, end] });
    byteCount += end - start;
    plan.durationSec = byteCount / BYTES_PER_SEC;
    return { startSec, endSec: plan.durationSec };
  }

  function appendSilence(durationSec: number): void {
    const [start, end] = getRange('shared', SILENCE_KEY);
    const silenceByteCount = Math.ceil((durationSec * BYTES_PER_SEC) / BYTES_PER_FRAME) * BYTES_PER_FRAME;
    for (let remaining = silenceByteCount; remaining > 0; remaining -= end - start) {
      appendChunk('shared', [start, Math.min(end, start + remaining)]);
    }
  }

  function appendFragment(fragment: Fragment): TokenStart[] {
    const interval = appendChunk(fragment.file, getRange(fragment.file, fragment.key));
    const previousInterval = plan.speechIntervals.at(-1);
    if (previousInterval?.endSec === interval.startSec) previousInterval.endSec = interval.endSec;
    else plan.speechIntervals.push(interval);
    return interpolateTokenStarts(fragment, interval);
  }

  for (const { text, minDurationSec } of segments) {
    const startSec = plan.durationSec;
    if (startSec === 0) appendSilence(LEADING_SILENCE_SEC);
    const fragments = splitFragments(text, source.variableWords);
    const tokenStarts: TokenStart[] = [];
    for (const fragment of fragments) {
      tokenStarts.push(...appendFragment(fragment));
      if (fragment !== fragments.at(-1)) appendSilence(PAUSE_DURATIONS_SEC[fragment.pauseAfter]);
    }
    const wordStartsSec = alignWordStarts(text, tokenStarts, plan.durationSec);
    appendSilence(Math.max(SEGMENT_PAUSE_SEC, startSec + minDurationSec - plan.durationSec));
    plan.timings.push({ startSec, endSec: plan.durationSec, wordStartsSec });
  }
  return plan;
}
