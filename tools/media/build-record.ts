import { existsSync, readFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Lesson, TemplateRecord } from '../../src/content/content-schema';
import { ASSETS_DIRECTORY } from '../paths';

/** The contents of assets/topics/<topic-id>/build.json. The app does not bundle this file. */
export interface BuildRecord {
  videoHash: string;
  narrationHash: string;
  tileHash: string;
  lesson: Lesson;
  templates: TemplateRecord[];
}

export function getTopicAssetPath(topicId: string, fileName: string): string {
  return path.join(ASSETS_DIRECTORY, 'topics', topicId, fileName);
}

/** Returns null when the file does not exist. */
export function readJsonFile<Contents>(filePath: string): Contents | null {
  return existsSync(filePath) ? (JSON.parse(readFileSync(filePath, 'utf8')) as Contents) : null;
}

export function writeJsonFile(filePath: string, contents: unknown): Promise<void> {
  return writeFile(filePath, `${JSON.stringify(contents, null, 1)}\n`);
}

export function readBuildRecord(topicId: string): BuildRecord | null {
  return readJsonFile<BuildRecord>(getTopicAssetPath(topicId, 'build.json'));
}
