import { round } from 'es-toolkit';

import type { Caption } from '../../src/content/content-schema';
import { getItem } from '../../src/domain/lists';
import { splitWords } from '../../src/scene';
import type { TimedLessonStep } from './lesson-timing';

const MAX_CAPTION_WORD_COUNT = 13;

/** Splits text at sentence ends and line feeds, and keeps short sentences together. */
export function splitCaptions(text: string): string[] {
  const captions: string[] = [];
  for (const sentence of text.split(/(?<=\S[.?!])\s+|\n/)) {
    const mergedCaption = `${captions.at(-1) ?? ''} ${sentence}`.trim();
    if (splitWords(mergedCaption).length <= MAX_CAPTION_WORD_COUNT) captions.splice(-1, 1, mergedCaption);
    else captions.push(sentence);
  }
  return captions;
}

export function listCaptions(steps: readonly TimedLessonStep[]): Caption[] {
  return steps.flatMap(({ step, timing }) => {
    let wordIndex = 0;
    return splitCaptions(step.text).map((text) => {
      const startSec = wordIndex === 0 ? timing.startSec : getItem(timing.wordStartsSec, wordIndex);
      wordIndex += splitWords(text).length;
      return { startSec: round(startSec, 2), text };
    });
  });
}
