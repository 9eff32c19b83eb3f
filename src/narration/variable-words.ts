import { type SpeechToken, tokenizeSpeech } from './speech-tokens';

/** The token texts of one variable word. */
type Pattern = readonly string[];

const patternsCache = new WeakMap<readonly string[], Pattern[]>();

/** Sorts longest first, so that "polar bear" takes precedence over "polar". */
function getPatterns(variableWords: readonly string[]): Pattern[] {
  const patterns =
    patternsCache.get(variableWords) ??
    variableWords
      .map((variableWord) => tokenizeSpeech(variableWord).map((token) => token.text))
      .sort((first, second) => second.length - first.length);
  patternsCache.set(variableWords, patterns);
  return patterns;
}

function stripPossessive(word: string): string {
  return word.endsWith("'s") ? word.slice(0, -2) : word;
}

/** Returns the index of the first token of each variable word, and that of the token after it. */
export function findVariableBoundaries(
  tokens: readonly SpeechToken[],
  variableWords: readonly string[],
): Set<number> {
  const patterns = getPatterns(variableWords);
  const texts = tokens.map((token) => token.text);
  const stems = texts.map(stripPossessive);

  function findPatternAt(startIndex: number): Pattern | undefined {
    return patterns.find((pattern) =>
      pattern.every(
        (text, offset) => text === stems[startIndex + offset] || text === texts[startIndex + offset],
      ),
    );
  }

  const boundaries = new Set<number>();
  let tokenIndex = 0;
  while (tokenIndex < tokens.length) {
    const pattern = findPatternAt(tokenIndex);
    if (pattern) boundaries.add(tokenIndex).add(tokenIndex + pattern.length);
    tokenIndex += pattern?.length ?? 1;
  }
  return boundaries;
}
