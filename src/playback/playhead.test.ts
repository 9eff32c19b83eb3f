import { applyTimeUpdate, createPlayhead, SEEK_TIMEOUT_MS, startSeek } from './playhead';

describe('applyTimeUpdate', () => {
  it('returns the interval played since the previous update', () => {
    expect(applyTimeUpdate(createPlayhead(4), 4.1, 0)).toMatchObject({ previousSec: 4, positionSec: 4.1 });
  });

  it.each([10, 90])('returns null for the stale time %d after a seek to 50', (staleSec) => {
    expect(applyTimeUpdate(startSeek(50, 0), staleSec, 100)).toBeNull();
  });

  it('confirms a seek with a time near its target', () => {
    expect(applyTimeUpdate(startSeek(50, 0), 50.1, 100)).toEqual({
      previousSec: 50,
      positionSec: 50.1,
      seekDeadlineMs: null,
    });
  });

  it('keeps the target when a seek completes slightly before it', () => {
    expect(applyTimeUpdate(startSeek(50, 0), 49.9, 100)).toEqual(createPlayhead(50));
  });

  it('accepts a distant time as an empty interval after the seek timeout', () => {
    expect(applyTimeUpdate(startSeek(50, 0), 58, SEEK_TIMEOUT_MS)).toEqual(createPlayhead(58));
  });

  it('follows a backward jump that no seek requested', () => {
    expect(applyTimeUpdate(createPlayhead(50), 0, 0)).toEqual(createPlayhead(0));
  });
});
