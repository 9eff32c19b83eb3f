import type { Lexeme } from './lexemes';

/** Words that can follow the label "A" but not the article. */
const LABEL_SUCCESSORS = new Set(
  `and or but to with in on at of from for by then also now never always only
  is isn't was has had does doesn't did cannot can't must will would could
  becomes beats changes comes costs ends equals fits gets gives goes holds joins leads looks makes means
  meets moves needs says shows sits stands starts stays takes touches turns weighs wins works`.split(/\s+/),
);

function normalizeWord(word: string): string {
  return word.toLowerCase().replace(/’/g, "'");
}

/** "A" is the article when it starts a sentence and precedes a numeral or a word outside LABEL_SUCCESSORS. */
function isArticle({ text, textBefore, textAfter }: Lexeme): boolean {
  if (text !== 'A' || !/(?:^|[.?!:…]["”’]? |["“‘])$/.test(textBefore)) return false;
  const nextWord = /^ ["“‘]?(\d|[A-Za-z][a-z'’-]+)/.exec(textAfter)?.[1];
  return nextWord !== undefined && !LABEL_SUCCESSORS.has(normalizeWord(nextWord));
}

/** Returns one lower-case word, or one letter name per letter of a label such as "AB" or "B’s". */
export function readLetters(lexeme: Lexeme): string[] {
  const isLabel = /^[A-Z]+(?:['’]s)?$/.test(lexeme.text) && !isArticle(lexeme);
  return isLabel ? lexeme.text.replace('’', "'").split(/(?=[A-Z])/) : [normalizeWord(lexeme.text)];
}
