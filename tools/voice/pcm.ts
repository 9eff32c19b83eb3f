import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { sumBy } from 'es-toolkit';

import { SAMPLE_RATE } from '../../src/narration/audio-format';
import { runInTempDirectory, runProgram } from './run-program';

const FADE_DURATION_SEC = 0.005;

export function convertSecToSamples(durationSec: number): number {
  return Math.round(durationSec * SAMPLE_RATE);
}

/** Copies the bytes, because a Buffer's offset need not be aligned to 16 bits. */
export function convertBytesToSamples(bytes: Uint8Array): Int16Array {
  return new Int16Array(new Uint8Array(bytes).buffer);
}

export function concatSamples(parts: readonly Int16Array[]): Int16Array {
  const samples = new Int16Array(sumBy(parts, (part) => part.length));
  let offset = 0;
  for (const part of parts) {
    samples.set(part, offset);
    offset += part.length;
  }
  return samples;
}

/** Copies samples[startIndex, endIndex) with a linear fade at both ends, which prevents clicks. */
export function sliceWithFades(samples: Int16Array, startIndex: number, endIndex: number): Int16Array {
  const fadeSampleCount = convertSecToSamples(FADE_DURATION_SEC);
  const slice = new Int16Array(endIndex - startIndex);
  return slice.map((_, offset) => {
    const gain = Math.min(1, offset / fadeSampleCount, (slice.length - 1 - offset) / fadeSampleCount);
    return (samples[startIndex + offset] ?? 0) * gain;
  });
}

/** Runs ffmpeg on mono samples and returns its output. */
export function transcodeSamples(
  samples: Int16Array,
  sampleRate: number,
  outputArgs: readonly string[],
): Promise<Buffer> {
  return runInTempDirectory(async (directory) => {
    const inputPath = path.join(directory, 'input.pcm');
    await writeFile(inputPath, samples);
    const inputArgs = ['-f', 's16le', '-ar', String(sampleRate), '-ac', '1', '-i', inputPath];
    return runProgram('ffmpeg', ['-nostdin', '-v', 'error', ...inputArgs, ...outputArgs, 'pipe:1']);
  });
}
