import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';

import { buildBackdrop } from '../../src/art/backdrops';
import { buildTeacherSvg } from '../../src/art/teacher';
import type { Lesson } from '../../src/content/content-schema';
import type { TopicSource } from '../content/topic-sources';
import { writeJsonFile } from '../json-file';
import { buildLessonVideo } from '../lesson/build-lesson-video';
import { composeLesson } from '../lesson/compose-lesson';
import { ENCODER_ARGS } from '../lesson/encode-video';
import { collectTopicFragments } from '../voice/collect-fragments';
import { hashJson, VOICE_SETTINGS_HASH } from '../voice/voice-settings';
import { getTopicAssetPath, readBuildRecord, type BuildRecord } from './build-record';
import { renderTile } from './render-tile';
import { createTemplateRecord } from './template-records';
import { hashNarrationInput, writeNarration } from './write-narration';

/** Increment after a change to the timeline or the renderer that alters the video. */
const RENDERER_REVISION = 1;

function hashVideoInput({ lesson, backdropId }: TopicSource): string {
  const art = [buildBackdrop(backdropId), buildTeacherSvg({ pose: 'talk' })];
  return hashJson([composeLesson(lesson), art, ENCODER_ARGS, RENDERER_REVISION, VOICE_SETTINGS_HASH]);
}

async function writeLesson({ id, lesson, backdropId }: TopicSource): Promise<Lesson> {
  console.log(`${id}: rendering the lesson`);
  const video = await buildLessonVideo(
    composeLesson(lesson),
    backdropId,
    getTopicAssetPath(id, 'lesson.mp4'),
  );
  await writeJsonFile(getTopicAssetPath(id, 'captions.json'), video.captions);
  return {
    id: `${id}/lesson`,
    topicId: id,
    videoAsset: `topics/${id}/lesson.mp4`,
    durationSec: video.durationSec,
    exampleCues: video.cueTimesSec.map((atSec, index) => ({ id: `${id}/example-${index + 1}`, atSec })),
  };
}

/** Writes assets/topics/<topic-id>/. A file is rebuilt when it is missing or the hash of its input changed. */
export async function buildTopicMedia(topic: TopicSource): Promise<void> {
  const previous = readBuildRecord(topic.id);
  const fragments = collectTopicFragments(topic.templates);
  const hashes = {
    videoHash: hashVideoInput(topic),
    narrationHash: hashNarrationInput(fragments),
    tileHash: hashJson(topic.tile),
  };

  function isCurrent(hashName: keyof typeof hashes, fileNames: string[]): boolean {
    const hasFiles = fileNames.every((fileName) => existsSync(getTopicAssetPath(topic.id, fileName)));
    return hasFiles && previous?.[hashName] === hashes[hashName];
  }

  await mkdir(getTopicAssetPath(topic.id, '.'), { recursive: true });
  if (!isCurrent('tileHash', ['tile.png'])) {
    const tile = await renderTile(topic.tile);
    await writeFile(getTopicAssetPath(topic.id, 'tile.png'), await tile.encode('png'));
  }
  if (!isCurrent('narrationHash', ['narration.mp3', 'narration.json'])) {
    await writeNarration(topic.id, getTopicAssetPath(topic.id, 'narration'), fragments);
  }
  const isLessonCurrent = previous && isCurrent('videoHash', ['lesson.mp4', 'captions.json']);
  const lesson = isLessonCurrent ? previous.lesson : await writeLesson(topic);
  const record: BuildRecord = { ...hashes, lesson, templates: topic.templates.map(createTemplateRecord) };
  await writeJsonFile(getTopicAssetPath(topic.id, 'build.json'), record);
  console.log(`${topic.id}: up to date`);
}
