import { type Pause, PAUSE_PUNCTUATION, type SpeechToken, tokenizeSpeech } from './speech-tokens';
import { findVariableBoundaries } from './variable-words';

export type NarrationFile = 'topic' | 'shared';

/** Consecutive tokens that are stored as one byte range. A fragment contains no pause. */
export interface Fragment {
  key: string;
  file: NarrationFile;
  tokens: SpeechToken[];
  pauseAfter: Pause;
}

/** The key is the spoken words plus the punctuation that selects their intonation. */
function createFragment(tokens: SpeechToken[], { kind, pauseAfter }: SpeechToken): Fragment {
  const file = kind === 'shared' ? 'shared' : 'topic';
  // The shared file has no separate form for a comma.
  const intonation = file === 'shared' && pauseAfter === 'comma' ? 'sentence' : pauseAfter;
  const key = tokens.map((token) => token.text).join(' ') + PAUSE_PUNCTUATION[intonation];
  return { key, file, tokens, pauseAfter };
}

/** Splits at pauses and around numerals, operators and variableWords. Throws when richText is not speakable. */
export function splitFragments(richText: string, variableWords: readonly string[]): Fragment[] {
  const tokens = tokenizeSpeech(richText);
  const variableBoundaries = findVariableBoundaries(tokens, variableWords);
  const fragments: Fragment[] = [];
  let startIndex = 0;
  tokens.forEach((token, index) => {
    const nextIndex = index + 1;
    const joinsNextToken =
      token.kind === 'prose' &&
      tokens[nextIndex]?.kind === 'prose' &&
      token.pauseAfter === 'none' &&
      !variableBoundaries.has(nextIndex);
    if (joinsNextToken) return;
    fragments.push(createFragment(tokens.slice(startIndex, nextIndex), token));
    startIndex = nextIndex;
  });
  return fragments;
}

/** Returns the keys that richText needs in its topic's index. The words of a key are separated by spaces. */
export function listFragmentKeys(richText: string, variableWords: readonly string[]): string[] {
  return splitFragments(richText, variableWords)
    .filter((fragment) => fragment.file === 'topic')
    .map((fragment) => fragment.key);
}
