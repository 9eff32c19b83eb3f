import type { TemplateRecord } from '../../src/content/content-schema';
import type { Template } from '../../src/domain/template';
import { getTopicId } from '../content/topic-sources';

export function createTemplateRecord({ id, title, kind, params }: Template): TemplateRecord {
  const paramRanges = Object.entries(params).map(([name, { min, max }]) => ({ name, min, max }));
  return { id, topicId: getTopicId(id), title, kind, params: paramRanges };
}
