import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { zip } from 'es-toolkit';

import { runProgram } from './run-program';
import { VOICE_SETTINGS } from './voice-settings';

export interface LabelFile {
  labelPath: string;
  /** The word index of each phone in the file, or -1 for a pause. */
  wordIndexes: number[];
}

/** Festival drops or garbles other characters without an error. */
const SENTENCE_PATTERN = /^[A-Za-z ,.']+$/;

function listLexiconCommands(): string[] {
  return Array.from(
    VOICE_SETTINGS.lexicon.matchAll(/^([a-z']+) +(.+)$/gm),
    ([, word, phones]) => `(lex.add.entry (list "${word}" nil (lex.syllabify.phstress '(${phones}))))`,
  );
}

/** Throws when a word has no phones, because Festival skips a word that it cannot pronounce. */
function parseWordIndexes(line: string, sentence: string): number[] {
  const wordIndexes = line
    .trim()
    .split(' ')
    .map((oneBasedIndex) => Number(oneBasedIndex) - 1);
  const skippedWord = sentence.split(' ').find((_, wordIndex) => !wordIndexes.includes(wordIndex));
  if (skippedWord !== undefined) {
    throw new Error(
      `No pronunciation for "${skippedWord}" in "${sentence}". Add it to tools/voice/lexicon.txt.`,
    );
  }
  return wordIndexes;
}

/** Writes one label file per sentence into outputDirectory, with a single Festival process. */
export async function writeLabelFiles(
  sentences: readonly string[],
  outputDirectory: string,
): Promise<LabelFile[]> {
  function getLabelPath(sentenceIndex: number): string {
    return path.join(outputDirectory, `${sentenceIndex}.lab`);
  }

  const commands = sentences.map((sentence, index) => {
    if (!SENTENCE_PATTERN.test(sentence)) {
      throw new Error(`Sentence "${sentence}" must match ${SENTENCE_PATTERN}`);
    }
    return `(write_labels "${sentence}" ${JSON.stringify(getLabelPath(index))})`;
  });
  const scriptPath = path.join(outputDirectory, 'batch.scm');
  await writeFile(
    scriptPath,
    [VOICE_SETTINGS.festivalScript, ...listLexiconCommands(), ...commands].join('\n'),
  );
  const output = String(await runProgram('festival', ['--batch', scriptPath])).trim();
  const lines = output.split('\n');
  if (lines.length !== sentences.length) {
    throw new Error(`Expected ${sentences.length} lines from Festival, got ${lines.length}:\n${output}`);
  }
  return zip(sentences, lines).map(([sentence, line], index) => ({
    labelPath: getLabelPath(index),
    wordIndexes: parseWordIndexes(line, sentence),
  }));
}
