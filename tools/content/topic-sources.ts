import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { BackdropId } from '../../src/art/backdrop-ids';
import { COURSE } from '../../src/content/course';
import type { LessonScript } from '../../src/content/lesson-script';
import { getTemplateTopicId } from '../../src/domain/practice-set';
import type { Template } from '../../src/domain/template';
import type { Shape } from '../../src/scene';
import { TOPIC_SOURCE_DIRECTORY } from '../paths';
import { UsageError } from '../run-command';

const requireModule = createRequire(__filename);

/** What src/content/topics/<id>/ exports from templates.ts, lesson.ts and tile.ts. */
export interface TopicSource {
  id: string;
  backdropId: BackdropId;
  templates: Template[];
  lesson: LessonScript;
  tile: Shape[];
}

/** Lists the topics of the course that have a source directory, in course order. */
export function listTopicIds(): string[] {
  const topicIds = COURSE.flatMap((unit) => unit.topics.map((topic) => topic.id));
  return topicIds.filter((topicId) => existsSync(path.join(TOPIC_SOURCE_DIRECTORY, topicId)));
}

function loadExport<Name extends 'templates' | 'lesson' | 'tile'>(
  topicId: string,
  name: Name,
): TopicSource[Name] {
  if (!listTopicIds().includes(topicId)) {
    throw new UsageError(`Unknown topic id "${topicId}". Known ids: ${listTopicIds().join(', ')}`);
  }
  return (requireModule(path.join(TOPIC_SOURCE_DIRECTORY, topicId, `${name}.ts`)) as TopicSource)[name];
}

export function loadTemplates(topicId: string): Template[] {
  return loadExport(topicId, 'templates');
}

export function loadTopicSource(id: string): TopicSource {
  const templates = loadTemplates(id);
  const unit = COURSE.find(({ topics }) => topics.some((topic) => topic.id === id));
  if (!unit) throw new Error(`COURSE has no unit with topic id "${id}"`);
  return {
    id,
    backdropId: unit.backdropId,
    templates,
    lesson: loadExport(id, 'lesson'),
    tile: loadExport(id, 'tile'),
  };
}

/** Returns the templates of a topic id, or the one template of a template id. */
export function resolveTemplates(id: string): Template[] {
  const templates = loadTemplates(getTemplateTopicId(id));
  if (id === getTemplateTopicId(id)) return templates;
  const template = templates.find((candidate) => candidate.id === id);
  if (template) return [template];
  throw new UsageError(
    `Unknown template id "${id}". Known ids: ${templates.map((known) => known.id).join(', ')}`,
  );
}
