import { sumBy } from 'es-toolkit';

import { type Pause, PAUSE_PUNCTUATION, type SpeechToken } from '../../src/narration/speech-tokens';

/** Groups the tokens or fragments of a text by sentence. */
export function splitSentences<Item extends { pauseAfter: Pause }>(items: readonly Item[]): Item[][] {
  const sentences: Item[][] = [];
  let startIndex = 0;
  items.forEach((item, index) => {
    if (item.pauseAfter !== 'sentence') return;
    sentences.push(items.slice(startIndex, index + 1));
    startIndex = index + 1;
  });
  return sentences;
}

/** Returns the normalized sentence that Festival receives. */
export function formatSentence(tokens: readonly SpeechToken[]): string {
  return tokens.map(({ text, pauseAfter }) => text + PAUSE_PUNCTUATION[pauseAfter]).join(' ');
}

export function countWords(phrases: readonly { text: string }[]): number {
  return sumBy(phrases, ({ text }) => text.split(' ').length);
}
