import { splitWords } from '../scene/rich-text';

export interface TokenStart {
  /** Index into splitWords(richText). */
  wordIndex: number;
  startSec: number;
}

/** Returns a start time per element of splitWords(richText). A silent word takes the next word's, or endSec. */
export function alignWordStarts(
  richText: string,
  tokenStarts: readonly TokenStart[],
  endSec: number,
): number[] {
  return splitWords(richText).map(
    (_, wordIndex) => tokenStarts.find((tokenStart) => tokenStart.wordIndex >= wordIndex)?.startSec ?? endSec,
  );
}
