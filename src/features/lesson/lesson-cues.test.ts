import { applyTimeUpdate, createPlayhead, startSeek, type Playhead } from '../../playback/playhead';
import { findCrossedCue, getResumePosition } from './lesson-cues';

const exampleCues = [
  { id: 'first', atSec: 30 },
  { id: 'second', atSec: 60 },
];
const lesson = { durationSec: 100, exampleCues };

function listCrossedCueIds(initialPlayhead: Playhead, timesSec: number[]) {
  let playhead = initialPlayhead;
  return timesSec.flatMap((timeSec) => {
    const nextPlayhead = applyTimeUpdate(playhead, timeSec, 0);
    if (!nextPlayhead) return [];
    playhead = nextPlayhead;
    return findCrossedCue(exampleCues, playhead)?.id ?? [];
  });
}

describe('findCrossedCue', () => {
  it.each([
    { title: 'playback through it', playhead: createPlayhead(29.8), timesSec: [29.95, 30.05, 30.15] },
    { title: 'an update exactly at it', playhead: createPlayhead(29.9), timesSec: [30, 30, 30.1] },
    { title: 'a rewind with stale updates', playhead: startSeek(29.2, 0), timesSec: [70, 70.1, 29.3, 30.1] },
  ])('finds a cue once after $title', ({ playhead, timesSec }) => {
    expect(listCrossedCueIds(playhead, timesSec)).toEqual(['first']);
  });

  it.each([
    {
      title: 'a seek past it with stale updates',
      playhead: startSeek(45, 0),
      timesSec: [10, 10.1, 45, 45.1],
    },
    { title: 'a rewind with only stale updates', playhead: startSeek(10, 0), timesSec: [45, 45.1] },
    { title: 'a seek to it that completes early', playhead: startSeek(30, 0), timesSec: [29.97, 30.07] },
  ])('finds no cue after $title', ({ playhead, timesSec }) => {
    expect(listCrossedCueIds(playhead, timesSec)).toEqual([]);
  });
});

describe('getResumePosition', () => {
  it('starts at 0 without progress', () => {
    expect(getResumePosition(lesson, undefined)).toEqual({ positionSec: 0, cue: null });
  });

  it('uses the current time of the stored cue', () => {
    const position = getResumePosition(lesson, { lastPositionSec: 57, pausedCueId: 'second' });

    expect(position).toEqual({ positionSec: 60, cue: exampleCues[1] });
  });

  it.each([null, 'removed'])('uses lastPositionSec when pausedCueId is %s', (pausedCueId) => {
    expect(getResumePosition(lesson, { lastPositionSec: 42, pausedCueId })).toEqual({
      positionSec: 42,
      cue: null,
    });
  });

  it('starts at 0 when lastPositionSec exceeds the duration', () => {
    expect(getResumePosition(lesson, { lastPositionSec: 140, pausedCueId: null }).positionSec).toBe(0);
  });
});
