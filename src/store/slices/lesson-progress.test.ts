import { lessonFinished, lessonPositionChanged, lessonProgressSlice } from './lesson-progress';

const pausedAtCue = lessonPositionChanged({ lessonId: 'sums', positionSec: 42.5, pausedCueId: 'example-1' });

function reduceActions(actions) {
  return actions.reduce((state, action) => lessonProgressSlice.reducer(state, action), {}).sums;
}

it('stores the position and the paused cue', () => {
  expect(reduceActions([pausedAtCue])).toMatchObject({
    watched: false,
    lastPositionSec: 42.5,
    pausedCueId: 'example-1',
  });
});

it('sets watched and clears the position on lessonFinished', () => {
  expect(reduceActions([pausedAtCue, lessonFinished('sums')])).toMatchObject({
    watched: true,
    lastPositionSec: 0,
    pausedCueId: null,
  });
});

it('keeps watched during a replay', () => {
  expect(reduceActions([lessonFinished('sums'), pausedAtCue]).watched).toBe(true);
});

it.each([NaN, Infinity, -0.01])('ignores positionSec %p', (positionSec) => {
  const invalidAction = lessonPositionChanged({ lessonId: 'sums', positionSec, pausedCueId: null });
  expect(reduceActions([pausedAtCue, invalidAction]).lastPositionSec).toBe(42.5);
});
