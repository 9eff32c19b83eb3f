import { zip } from 'es-toolkit';

import { SAMPLE_RATE } from '../../src/narration/audio-format';
import { PAUSE_DURATIONS_SEC } from '../../src/narration/plan-clip';
import { type SpeechToken, tokenizeSpeech } from '../../src/narration/speech-tokens';
import { alignWordStarts, type TokenStart } from '../../src/narration/word-starts';
import { listMouthShapes, type MouthShape } from './mouth-shapes';
import { concatSamples, convertSecToSamples, sliceWithFades } from './pcm';
import { countWords, formatSentence, splitSentences } from './sentences';
import { synthesizeSentences } from './synthesize-sentences';
import { getAudibleRange, getWordsTimeRange, type Phone, type Utterance } from './utterance';

export interface SpokenText {
  /** Mono at SAMPLE_RATE, without leading or trailing silence. */
  samples: Int16Array;
  /** Start time of each element of splitWords(richText). */
  wordStartsSec: number[];
  /** In ascending order. The last is 'closed'. */
  mouthShapes: MouthShape[];
}

function joinSentences(richText: string, sentences: SpeechToken[][], utterances: Utterance[]): SpokenText {
  const pause = new Int16Array(convertSecToSamples(PAUSE_DURATIONS_SEC.sentence));
  const tokenStarts: TokenStart[] = [];
  const phones: Phone[] = [];
  let samples: Int16Array = new Int16Array();

  for (const [tokens, utterance] of zip(sentences, utterances)) {
    if (samples.length > 0) samples = concatSamples([samples, pause]);
    const { startSec, endSec } = getAudibleRange(utterance);
    const offsetSec = samples.length / SAMPLE_RATE - startSec;
    tokens.forEach(({ wordIndex }, tokenIndex) => {
      const tokenRange = getWordsTimeRange(utterance, countWords(tokens.slice(0, tokenIndex)));
      tokenStarts.push({ wordIndex, startSec: tokenRange.startSec + offsetSec });
    });
    for (const phone of utterance.phones) {
      phones.push({ ...phone, startSec: phone.startSec + offsetSec, endSec: phone.endSec + offsetSec });
    }
    const speech = sliceWithFades(
      utterance.samples,
      convertSecToSamples(startSec),
      convertSecToSamples(endSec),
    );
    samples = concatSamples([samples, speech]);
  }

  return {
    samples,
    wordStartsSec: alignWordStarts(richText, tokenStarts, samples.length / SAMPLE_RATE),
    mouthShapes: listMouthShapes(phones),
  };
}

/** Synthesizes each text in whole sentences. Throws when a text is not speakable. */
export async function synthesizeTexts(richTexts: readonly string[]): Promise<SpokenText[]> {
  const texts = richTexts.map((richText) => ({
    richText,
    sentences: splitSentences(tokenizeSpeech(richText)),
  }));
  const utteranceQueue = await synthesizeSentences(
    texts.flatMap(({ sentences }) => sentences.map(formatSentence)),
  );
  return texts.map(({ richText, sentences }) =>
    joinSentences(richText, sentences, utteranceQueue.splice(0, sentences.length)),
  );
}
