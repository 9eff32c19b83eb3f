import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { ASSETS_DIRECTORY } from '../paths';
import { synthesizeNarration } from '../voice/build-narration';
import { collectSharedFragments } from '../voice/shared-fragments';
import { hashJson, VOICE_SETTINGS_HASH } from '../voice/voice-settings';
import { readJsonFile, writeJsonFile, type BuildRecord } from './build-record';

const DIRECTORY = path.join(ASSETS_DIRECTORY, 'narration');
const AUDIO_PATH = path.join(DIRECTORY, 'shared.mp3');
const INDEX_PATH = path.join(DIRECTORY, 'shared.json');
const RECORD_PATH = path.join(DIRECTORY, 'build.json');

/** Writes the numbers and operators that every topic speaks, unless their input hash is unchanged. */
export async function buildSharedNarration(): Promise<void> {
  const fragments = collectSharedFragments();
  const narrationHash = hashJson([fragments, VOICE_SETTINGS_HASH]);
  const previous = readJsonFile<Pick<BuildRecord, 'narrationHash'>>(RECORD_PATH);
  if (previous?.narrationHash === narrationHash && [AUDIO_PATH, INDEX_PATH].every(existsSync)) return;
  console.log(`shared: synthesizing ${fragments.length} narration fragments`);
  const { audio, index } = await synthesizeNarration(fragments);
  await mkdir(DIRECTORY, { recursive: true });
  await writeFile(AUDIO_PATH, audio);
  await writeJsonFile(INDEX_PATH, index);
  await writeJsonFile(RECORD_PATH, { narrationHash });
}
