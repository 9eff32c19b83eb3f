import { readFileSync } from 'node:fs';
import path from 'node:path';

import { range } from 'es-toolkit';

import sharedIndex from '../../assets/narration/shared.json';
import { BYTES_PER_FRAME, SILENCE_KEY } from './audio-format';
import { splitFragments } from './fragments';

const CLOCK_TIMES = range(25).flatMap((hour) =>
  range(60).map((minute) => `${hour}:${String(minute).padStart(2, '0')}`),
);

/** MPEG-2 Layer III at 32 kbps and 24 kHz. A main_data_begin of 0 means that no bit reservoir is used. */
function isIndependentFrame(audio: Buffer, offset: number) {
  return audio.toString('hex', offset, offset + 3) === 'fff344' && audio[offset + 4] === 0;
}

describe('the shared narration file', () => {
  it.each([
    { name: 'integer', texts: range(10_000).map(String) },
    { name: 'ordinal', texts: range(1, 10_000).map((value) => `${value}th`) },
    { name: 'clock time', texts: CLOCK_TIMES },
    { name: 'operator', texts: [...'+−×÷=<>', '(1 + 2)'] },
  ])('composes every $name, within a sentence and at its end', ({ texts }) => {
    const keys = texts.flatMap((text) => splitFragments(`${text} ${text}`, [])).map(({ key }) => key);

    expect(keys.filter((key) => !(key in sharedIndex))).toEqual([]);
  });

  it('contains silence', () => {
    expect(Object.keys(sharedIndex)).toContain(SILENCE_KEY);
  });

  it('holds only independent MP3 frames in each byte range', () => {
    const audio = readFileSync(path.join(__dirname, '../../assets/narration/shared.mp3'));
    const frameOffsets = Object.values(sharedIndex).flatMap(([start, end]) =>
      range(start, end, BYTES_PER_FRAME),
    );

    expect(frameOffsets.filter((offset) => !isIndependentFrame(audio, offset))).toEqual([]);
  });
});
