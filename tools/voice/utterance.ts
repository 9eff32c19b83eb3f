/** Speech starts slightly before the phone that follows a pause, and decays after the one that precedes it. */
const ONSET_SEC = 0.02;
const DECAY_SEC = 0.04;

export interface Phone {
  /** In Festival's "radio" phone set. */
  name: string;
  /** Index into the sentence's space-separated words. */
  wordIndex: number;
  startSec: number;
  endSec: number;
}

/** One synthesized sentence, with silence at both ends. */
export interface Utterance {
  samples: Int16Array;
  /** Excludes pauses. */
  phones: Phone[];
}

export interface TimeRange {
  startSec: number;
  endSec: number;
}

/** Returns the time range of the phones of the words in [startWordIndex, endWordIndex). */
export function getWordsTimeRange(
  { phones }: Utterance,
  startWordIndex = 0,
  endWordIndex = Infinity,
): TimeRange {
  const wordPhones = phones.filter(
    ({ wordIndex }) => wordIndex >= startWordIndex && wordIndex < endWordIndex,
  );
  const firstPhone = wordPhones.at(0);
  const lastPhone = wordPhones.at(-1);
  if (!firstPhone || !lastPhone) {
    throw new Error(`Utterance has no phones for word indexes [${startWordIndex}, ${endWordIndex})`);
  }
  return { startSec: firstPhone.startSec, endSec: lastPhone.endSec };
}

/** Like getWordsTimeRange, but includes the onset after a pause and the decay before one. */
export function getAudibleRange(
  utterance: Utterance,
  startWordIndex = 0,
  endWordIndex = Infinity,
): TimeRange {
  const { startSec, endSec } = getWordsTimeRange(utterance, startWordIndex, endWordIndex);
  const followsPause = !utterance.phones.some((phone) => phone.endSec === startSec);
  const precedesPause = !utterance.phones.some((phone) => phone.startSec === endSec);
  return {
    startSec: followsPause ? startSec - ONSET_SEC : startSec,
    endSec: precedesPause ? endSec + DECAY_SEC : endSec,
  };
}
