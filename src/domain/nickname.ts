import { countGraphemes } from 'unicode-segmenter/grapheme';

const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF]/;
const LEFT_TO_RIGHT_MARK = '\u200E';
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

/** The marks keep an English sentence left-to-right around a nickname in a right-to-left script. */
export function formatPossessive(nickname: string): string {
  const mark = RIGHT_TO_LEFT_PATTERN.test(nickname) ? LEFT_TO_RIGHT_MARK : '';
  return `${mark}${nickname}${mark}’s`;
}
