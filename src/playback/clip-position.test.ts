import { getClipPosition } from './clip-position';

const plan = {
  timings: [0, 3].map((startSec) => ({ startSec, endSec: startSec + 3, wordStartsSec: [] })),
  speechIntervals: [0, 3].map((startSec) => ({ startSec, endSec: startSec + 2.5 })),
};

describe('getClipPosition', () => {
  it.each([
    { timeSec: 1, expected: { stepIndex: 0, upcomingStepIndex: 0, isInSpeech: true } },
    { timeSec: 2.8, expected: { stepIndex: 0, upcomingStepIndex: 1, isInSpeech: false } },
    { timeSec: 3, expected: { stepIndex: 1, upcomingStepIndex: 1, isInSpeech: true } },
    { timeSec: 6, expected: { stepIndex: 1, upcomingStepIndex: 1, isInSpeech: false } },
  ])('returns $expected at $timeSec s', ({ timeSec, expected }) => {
    expect(getClipPosition(plan, timeSec)).toEqual(expected);
  });
});
