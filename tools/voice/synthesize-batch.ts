import { readFile } from 'node:fs/promises';

import { SAMPLE_RATE } from '../../src/narration/audio-format';
import { type LabelFile, writeLabelFiles } from './festival';
import { concatSamples, convertBytesToSamples, transcodeSamples } from './pcm';
import { runInTempDirectory, runProgram } from './run-program';
import type { Phone, Utterance } from './utterance';
import { VOICE_SETTINGS } from './voice-settings';

const LABEL_TICKS_PER_SEC = 10_000_000;
/** Captures the start, end and phone name from a line such as "0 1980000 x^x-pau+hh=aw@...". */
const TIMED_LABEL_PATTERN = /^(\d+) (\d+) [^-]+-(\w+)\+/gm;

function parsePhones(timedLabels: string, wordIndexes: readonly number[]): Phone[] {
  const phones = Array.from(timedLabels.matchAll(TIMED_LABEL_PATTERN), ([, start, end, name], index) => ({
    name: String(name),
    wordIndex: Number(wordIndexes[index]),
    startSec: Number(start) / LABEL_TICKS_PER_SEC,
    endSec: Number(end) / LABEL_TICKS_PER_SEC,
  }));
  return phones.filter((phone) => phone.name !== 'pau');
}

/** Returns unfiltered samples at the model's sample rate. */
async function runEngine({ labelPath, wordIndexes }: LabelFile): Promise<Utterance> {
  const { modelPath, engineArgs } = VOICE_SETTINGS;
  const audioPath = `${labelPath}.pcm`;
  const timingPath = `${labelPath}.dur`;
  await runProgram('hts_engine', [
    '-m',
    modelPath,
    ...engineArgs,
    '-od',
    timingPath,
    '-or',
    audioPath,
    labelPath,
  ]);
  return {
    samples: convertBytesToSamples(await readFile(audioPath)),
    phones: parsePhones(await readFile(timingPath, 'utf8'), wordIndexes),
  };
}

/** Filters and resamples the utterances as one stream, with a single ffmpeg process. */
async function filterUtterances(utterances: readonly Utterance[]): Promise<Utterance[]> {
  const { modelSampleRate, filters } = VOICE_SETTINGS;
  const input = concatSamples(utterances.map((utterance) => utterance.samples));
  const output = convertBytesToSamples(
    await transcodeSamples(input, modelSampleRate, ['-af', filters.join(','), '-f', 's16le']),
  );
  let endIndex = 0;
  return utterances.map(({ samples, phones }) => {
    const startIndex = endIndex;
    endIndex += (samples.length * SAMPLE_RATE) / modelSampleRate;
    return { samples: output.subarray(startIndex, endIndex), phones };
  });
}

/** Returns one utterance per sentence. Runs one process at a time. */
export function synthesizeBatch(sentences: readonly string[]): Promise<Utterance[]> {
  return runInTempDirectory(async (directory) => {
    const utterances: Utterance[] = [];
    for (const labelFile of await writeLabelFiles(sentences, directory)) {
      utterances.push(await runEngine(labelFile));
    }
    return filterUtterances(utterances);
  });
}
