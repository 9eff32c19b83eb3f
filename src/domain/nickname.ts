import { countGraphemes } from 'unicode-segmenter/grapheme';

export const DEFAULT_NICKNAME = 'Learner';
/** In grapheme clusters. */
export const MAX_NICKNAME_LENGTH = 12;

export type NicknameError = 'blank' | 'too-long';

/** Validates the trimmed input. */
export function findNicknameError(input: string): NicknameError | null {
  const graphemeCount = countGraphemes(input.trim());
  if (graphemeCount === 0) return 'blank';
  return graphemeCount > MAX_NICKNAME_LENGTH ? 'too-long' : null;
}
