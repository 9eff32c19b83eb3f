/** Spoken words that are never split between fragments. A letter name is upper case, a word lower case. */
export interface Phrase {
  text: string;
  /**
   * shared: one fragment of the shared file.
   * isolated: one fragment of the topic's file.
   * prose: joins the adjacent prose in a fragment of the topic's file.
   */
  kind: 'shared' | 'isolated' | 'prose';
}

export function createPhrases(kind: Phrase['kind'], texts: readonly string[]): Phrase[] {
  return texts.map((text) => ({ text, kind }));
}
