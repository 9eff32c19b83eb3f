import { formatClockTime } from './clock-time';

describe('formatClockTime', () => {
  it.each([
    [5, '12:05'],
    [180, '3:00'],
    [779, '12:59'],
    [790, '1:10'],
  ])('formats %i minutes as %s', (timeMin, expected) => {
    expect(formatClockTime(timeMin)).toBe(expected);
  });
});
