import { writeFile } from 'node:fs/promises';

import { writeJsonFile } from '../json-file';
import { synthesizeNarration } from '../voice/build-narration';
import type { FragmentSource } from '../voice/collect-fragments';
import { hashJson, VOICE_SETTINGS_HASH } from '../voice/voice-settings';

export function hashNarrationInput(fragments: readonly FragmentSource[]): string {
  return hashJson([fragments, VOICE_SETTINGS_HASH]);
}

/** Writes the audio to <basePath>.mp3 and its index to <basePath>.json. */
export async function writeNarration(
  logPrefix: string,
  basePath: string,
  fragments: readonly FragmentSource[],
): Promise<void> {
  console.log(`${logPrefix}: synthesizing ${fragments.length} narration fragments`);
  const { audio, index } = await synthesizeNarration(fragments);
  await writeFile(`${basePath}.mp3`, audio);
  await writeJsonFile(`${basePath}.json`, index);
}
