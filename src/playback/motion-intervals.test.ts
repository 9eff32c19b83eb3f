import { range } from 'es-toolkit';

import { buildTimeline, createCircle, getStateAt } from '../scene';
import { getSampleTimeSec, listMotionIntervals } from './motion-intervals';

const circle = createCircle({ id: 'circle', radius: 10, x: 0, y: 0 });
const frames = [circle, { ...circle, x: 100 }, { ...circle, x: 100, emphasis: 'hop' as const }];
const [{ keyframes }] = buildTimeline(
  frames.map((shape) => ({ text: 'Look.', shapes: [shape] })),
  [1, 3, 5].map((startSec) => ({ startSec, endSec: startSec + 2, wordStartsSec: [] })),
);
const intervals = listMotionIntervals(keyframes);
const timesSec = range(140).map((index) => index / 20);

function sampleState(timeSec: number, isMotionReduced: boolean) {
  return getStateAt(keyframes, getSampleTimeSec(intervals, timeSec, isMotionReduced));
}

describe('getSampleTimeSec', () => {
  it('gives the same states as the unmodified time', () => {
    expect(timesSec.map((timeSec) => sampleState(timeSec, false))).toEqual(
      timesSec.map((timeSec) => getStateAt(keyframes, timeSec)),
    );
  });

  it('is constant while the shape rests', () => {
    expect(getSampleTimeSec(intervals, 2, false)).toBe(getSampleTimeSec(intervals, 2.9, false));
  });

  it('gives only resting positions with reduced motion', () => {
    const states = timesSec.map((timeSec) => sampleState(timeSec, true));

    expect(new Set(states.map(({ x, y }) => `${x},${y}`))).toEqual(new Set(['0,0', '100,0']));
  });
});
