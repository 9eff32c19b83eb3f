import { sumBy, uniq } from 'es-toolkit';

import type { Template } from '../../src/domain/template';
import { BYTES_PER_SEC } from '../../src/narration/audio-format';
import { listFragmentKeys } from '../../src/narration/fragments';
import { estimateLessonTiming, SECONDS_PER_WORD } from '../lesson/estimate-timing';
import { getLessonDurationSec } from '../lesson/lesson-timing';
import { listTemplateTexts } from '../voice/collect-fragments';
import { sampleParams } from './sample-params';
import type { TopicSource } from './topic-sources';

const SAMPLE_COUNT = 80;
/** Differs from the seed of the media build. */
const SEED = 1618;

/** Returns the narration fragments that a sample of the template's questions needs. */
export function sampleFragmentKeys(template: Template): string[] {
  const texts = sampleParams(template, SAMPLE_COUNT, SEED).flatMap((params) =>
    listTemplateTexts(template, params),
  );
  return uniq(uniq(texts).flatMap((text) => listFragmentKeys(text, template.variableWords)));
}

export function formatMediaEstimate({ id, lesson, templates }: TopicSource): string {
  const wordCount = sumBy(uniq(templates.flatMap(sampleFragmentKeys)), (key) => key.split(' ').length);
  const narrationMegabytes = (wordCount * SECONDS_PER_WORD * BYTES_PER_SEC) / 1e6;
  const durationSec = getLessonDurationSec(estimateLessonTiming(lesson));
  return `${id}: lesson about ${durationSec} s, narration about ${narrationMegabytes.toFixed(2)} MB (${wordCount} words)`;
}
