import path from 'node:path';

import type { Lesson, TemplateRecord } from '../../src/content/content-schema';
import { readJsonFile } from '../json-file';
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

export function readBuildRecord(topicId: string): BuildRecord | null {
  return readJsonFile<BuildRecord>(getTopicAssetPath(topicId, 'build.json'));
}
