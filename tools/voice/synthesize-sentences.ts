import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { deserialize, serialize } from 'node:v8';

import { chunk, limitAsync, uniq, zip } from 'es-toolkit';

import { ROOT_DIRECTORY } from '../paths';
import { synthesizeBatch } from './synthesize-batch';
import type { Utterance } from './utterance';
import { hashJson, VOICE_SETTINGS_HASH } from './voice-settings';

const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules/.cache/voice');
const BATCH_SIZE = 24;

function getCachePath(sentence: string): string {
  return path.join(CACHE_DIRECTORY, hashJson([VOICE_SETTINGS_HASH, sentence]));
}

/** Writes each entry by an atomic rename, so that a concurrent build never reads a partial file. */
async function cacheBatch(sentences: string[]): Promise<void> {
  for (const [sentence, utterance] of zip(sentences, await synthesizeBatch(sentences))) {
    const tempPath = path.join(CACHE_DIRECTORY, `${randomUUID()}.tmp`);
    writeFileSync(tempPath, serialize(utterance));
    renameSync(tempPath, getCachePath(sentence));
  }
}

const enqueueBatch = limitAsync(cacheBatch, availableParallelism());

/** Returns one utterance per normalized sentence, synthesizing only those that are not cached on disk. */
export async function synthesizeSentences(sentences: readonly string[]): Promise<Utterance[]> {
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  const uncachedSentences = uniq(sentences).filter((sentence) => !existsSync(getCachePath(sentence)));
  await Promise.all(chunk(uncachedSentences, BATCH_SIZE).map((batch) => enqueueBatch(batch)));
  return sentences.map((sentence) => deserialize(readFileSync(getCachePath(sentence))) as Utterance);
}
