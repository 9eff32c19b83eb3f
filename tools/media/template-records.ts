import type { TemplateRecord } from '../../src/content/content-schema';
import { getTemplateTopicId } from '../../src/domain/practice-set';
import type { Template } from '../../src/domain/template';

export function createTemplateRecord({ id, title, kind, params }: Template): TemplateRecord {
  const paramRanges = Object.entries(params).map(([name, { min, max }]) => ({ name, min, max }));
  return { id, topicId: getTemplateTopicId(id), title, kind, params: paramRanges };
}
