import { getTimelineX } from './clock-timeline';

describe('getTimelineX', () => {
  it('positions the earliest time at the left end for unsorted timesMin', () => {
    expect(getTimelineX([190, 180, 160], 160)).toBe(-132);
  });

  it('leaves room for a label within a short interval', () => {
    const timesMin = [179, 180, 240];

    expect(getTimelineX(timesMin, 180) - getTimelineX(timesMin, 179)).toBeGreaterThanOrEqual(52);
  });

  it('throws for a time that is not in timesMin', () => {
    expect(() => getTimelineX([10, 20], 15)).toThrow('timeMin 15 is not in timesMin [10, 20]');
  });
});
