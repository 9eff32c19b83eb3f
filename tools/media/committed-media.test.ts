import { statSync } from 'node:fs';

import { meanBy, sumBy } from 'es-toolkit';

import contentFile from '../../assets/content.json';
import { LESSON_DURATION_SEC } from '../content/checks/lesson-faults';
import { sampleFragmentKeys } from '../content/media-estimate';
import { listTopicIds, loadTemplates, loadTopicSource } from '../content/topic-sources';
import { readJsonFile } from '../json-file';
import { splitCaptions } from '../lesson/captions';
import { composeLesson } from '../lesson/compose-lesson';
import { buildCatalog } from './build-catalog';
import { getTopicAssetPath } from './build-record';
import { createTemplateRecord } from './template-records';

function getMegabytes(topicId, fileName) {
  return statSync(getTopicAssetPath(topicId, fileName)).size / 1e6;
}

describe('content.json', () => {
  it('matches the course, the certificates and the build records', () => {
    expect(contentFile).toEqual(buildCatalog());
  });

  it('lists every topic that has source files', () => {
    expect(contentFile.topics.map((topic) => topic.id)).toEqual(listTopicIds());
  });
});

describe('media budget', () => {
  it('keeps lesson video within 1.15 MB a minute', () => {
    const megabytes = sumBy(listTopicIds(), (topicId) => getMegabytes(topicId, 'lesson.mp4'));
    const minutes = sumBy(contentFile.lessons, (lesson) => lesson.durationSec / 60);

    expect(megabytes / minutes).toBeLessThanOrEqual(1.15);
  });

  it('keeps the mean topic within 5 MB', () => {
    const fileNames = ['lesson.mp4', 'captions.json', 'narration.mp3', 'narration.json', 'tile.png'];

    const meanMegabytes = meanBy(listTopicIds(), (topicId) =>
      sumBy(fileNames, (fileName) => getMegabytes(topicId, fileName)),
    );

    expect(meanMegabytes).toBeLessThanOrEqual(5);
  });
});

describe.each(listTopicIds())('media of topic %s', (topicId) => {
  it('has a record that matches each template', () => {
    const records = contentFile.templates.filter((record) => record.topicId === topicId);

    expect(records).toEqual(loadTemplates(topicId).map(createTemplateRecord));
  });

  it('has every narration fragment that the templates need', () => {
    const index = readJsonFile(getTopicAssetPath(topicId, 'narration.json'));

    const keys = loadTemplates(topicId).flatMap(sampleFragmentKeys);

    expect(keys.filter((key) => !Object.hasOwn(index, key))).toEqual([]);
  });

  it('was rendered from the current sentences of the lesson', () => {
    const captions = readJsonFile(getTopicAssetPath(topicId, 'captions.json'));

    const steps = composeLesson(loadTopicSource(topicId).lesson);

    expect(captions.map((caption) => caption.text)).toEqual(
      steps.flatMap(({ step }) => splitCaptions(step.text)),
    );
  });

  it('has a lesson within the duration limits', () => {
    const { durationSec } = contentFile.lessons.find((lesson) => lesson.topicId === topicId);

    expect(durationSec).toBeGreaterThanOrEqual(LESSON_DURATION_SEC.min);
    expect(durationSec).toBeLessThanOrEqual(LESSON_DURATION_SEC.max);
  });
});
