import { BYTES_PER_FRAME, SILENCE_KEY } from './audio-format';
import { type ClipSource, planClip } from './plan-clip';

const SILENCE_START = 9600;
/** 2400 bytes last 0.6 s. */
const SOURCE: ClipSource = {
  variableWords: ['Frog'],
  topicIndex: { frog: [0, 2400], 'now has': [2400, 4800], 'yes,': [4800, 7200], 'yes.': [7200, 9600] },
  sharedIndex: { 'one hundred': [0, 2400], 'four.': [2400, 4800], [SILENCE_KEY]: [SILENCE_START, 10560] },
};

function planTexts(texts: string[], minDurationSec = 0) {
  return planClip(
    texts.map((text) => ({ text, minDurationSec })),
    SOURCE,
  );
}

function measurePauseSec(texts: string[]) {
  const [first, second] = planTexts(texts).speechIntervals;
  return second.startSec - first.endSec;
}

describe('planClip', () => {
  it('lists the byte ranges of the fragments in spoken order', () => {
    const { chunks } = planTexts(['Frog now has 104.']);

    expect(chunks.filter(({ range }) => range[0] !== SILENCE_START)).toEqual([
      { file: 'topic', range: [0, 2400] },
      { file: 'topic', range: [2400, 4800] },
      { file: 'shared', range: [0, 2400] },
      { file: 'shared', range: [2400, 4800] },
    ]);
  });

  it('gives each display word a start time, interpolated within a fragment', () => {
    const [{ wordStartsSec }] = planTexts(['Frog now has {blue:104}.']).timings;

    expect(wordStartsSec).toEqual([0.12, 0.72, 1.02, 1.32].map((startSec) => expect.closeTo(startSec)));
  });

  it('gives a silent word the start time of the next word', () => {
    const [{ wordStartsSec }] = planTexts(['Yes : 4']).timings;

    expect(wordStartsSec[1]).toBe(wordStartsSec[2]);
  });

  it('covers the clip with consecutive timings', () => {
    const { timings, durationSec } = planTexts(['Yes.', '4']);

    expect(timings).toMatchObject([{ startSec: 0 }, { startSec: timings[0].endSec, endSec: durationSec }]);
  });

  it('merges adjacent fragments into one speech interval', () => {
    expect(planTexts(['Frog now has 4.']).speechIntervals).toEqual([{ startSec: 0.12, endSec: 1.92 }]);
  });

  it.each([
    { boundary: 'comma', texts: ['Yes, 4.'], expectedSec: 0.2 },
    { boundary: 'sentence', texts: ['Yes. 4.'], expectedSec: 0.35 },
    { boundary: 'segment', texts: ['Yes', '4'], expectedSec: 0.5 },
  ])('pauses about $expectedSec s after a $boundary', ({ texts, expectedSec }) => {
    expect(measurePauseSec(texts)).toBeCloseTo(expectedSec, 1);
  });

  it('ends with silence', () => {
    const { durationSec, speechIntervals } = planTexts(['Yes.']);

    expect(durationSec - speechIntervals[0].endSec).toBeGreaterThan(0.3);
  });

  it('pads a segment to minDurationSec, rounded up to a frame', () => {
    const { startSec, endSec } = planTexts(['Yes.', 'Yes.'], 5).timings[1];

    expect(endSec - startSec).toBeCloseTo(5.016, 3);
  });

  it('pads with whole MP3 frames', () => {
    const { chunks } = planTexts(['Yes, 4.'], 3.333);

    expect(chunks.filter(({ range: [start, end] }) => (end - start) % BYTES_PER_FRAME !== 0)).toEqual([]);
  });

  it.each([
    ['Frog jumps.', 'No narration fragment "jumps." in the topic index'],
    ['5', 'No narration fragment "five." in the shared index'],
  ])('names the missing fragment of "%s"', (text, expectedMessage) => {
    expect(() => planTexts([text])).toThrow(expectedMessage);
  });
});
