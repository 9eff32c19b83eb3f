import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { readJsonFile, writeJsonFile } from '../json-file';
import { ASSETS_DIRECTORY } from '../paths';
import { collectSharedFragments } from '../voice/shared-fragments';
import type { BuildRecord } from './build-record';
import { hashNarrationInput, writeNarration } from './write-narration';

const NARRATION_DIRECTORY = path.join(ASSETS_DIRECTORY, 'narration');
const BASE_PATH = path.join(NARRATION_DIRECTORY, 'shared');
const RECORD_PATH = path.join(NARRATION_DIRECTORY, 'build.json');

/** Writes the numbers and operators that every topic speaks, unless their input hash is unchanged. */
export async function buildSharedNarration(): Promise<void> {
  const fragments = collectSharedFragments();
  const narrationHash = hashNarrationInput(fragments);
  const previous = readJsonFile<Pick<BuildRecord, 'narrationHash'>>(RECORD_PATH);
  const hasFiles = existsSync(`${BASE_PATH}.mp3`) && existsSync(`${BASE_PATH}.json`);
  if (hasFiles && previous?.narrationHash === narrationHash) return;
  await mkdir(NARRATION_DIRECTORY, { recursive: true });
  await writeNarration('shared', BASE_PATH, fragments);
  await writeJsonFile(RECORD_PATH, { narrationHash });
}
