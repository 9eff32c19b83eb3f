import { getTemplateTopicId } from '../../src/domain/practice-set';
import { findLessonFaults } from './checks/lesson-faults';
import { findTemplateFaults } from './checks/template-faults';
import { listTopicIds, loadTemplates, loadTopicSource } from './topic-sources';

describe.each(listTopicIds())('topic %s', (topicId) => {
  it('has 8 templates with distinct ids', () => {
    const templateIds = loadTemplates(topicId).map((template) => template.id);

    expect(new Set(templateIds).size).toBe(8);
  });

  it('prefixes each template id with the topic id', () => {
    const prefixes = loadTemplates(topicId).map((template) => getTemplateTopicId(template.id));

    expect(new Set(prefixes)).toEqual(new Set([topicId]));
  });

  it('has no template faults', () => {
    expect(loadTemplates(topicId).flatMap(findTemplateFaults)).toEqual([]);
  });

  it('has no lesson faults', () => {
    expect(findLessonFaults(loadTopicSource(topicId).lesson)).toEqual([]);
  });
});
