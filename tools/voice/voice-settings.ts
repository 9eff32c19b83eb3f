import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { BIT_RATE, SAMPLE_RATE } from '../../src/narration/audio-format';

/** Everything other than the text that determines the synthesized audio. */
export const VOICE_SETTINGS = {
  /** Increment after a code change in this directory that alters the output. */
  revision: 1,
  festivalScript: readFileSync(path.join(__dirname, 'write-labels.scm'), 'utf8'),
  lexicon: readFileSync(path.join(__dirname, 'lexicon.txt'), 'utf8'),
  /** From Debian's festvox-us-slt-hts. */
  modelPath: '/usr/share/festival/voices/us/cmu_us_slt_arctic_hts/hts/cmu_us_slt_arctic_hts.htsvoice',
  modelSampleRate: 32_000,
  /** The longer frame period (-p) gives about 145 words a minute, and -jf widens the pitch range. */
  engineArgs: ['-p', '192', '-jf', '1.4'],
  filters: [
    'highpass=f=80',
    'equalizer=f=3000:t=o:w=2:g=4',
    'volume=5dB',
    `aresample=${SAMPLE_RATE}`,
    'alimiter=limit=0.63:level=0:latency=1',
  ],
  encoderArgs: `-c:a libmp3lame -b:a ${BIT_RATE} -reservoir 0 -write_xing 0 -id3v2_version 0`.split(' '),
};

export function hashJson(value: unknown): string {
  return createHash('sha256').update(JSON.stringify(value)).digest('hex');
}

export const VOICE_SETTINGS_HASH = hashJson(VOICE_SETTINGS);
