import { getShape } from '../scene';
import { buildCalendarPage, getDateCenter, getWeekdayName } from './calendar-page';

const page = { firstWeekday: 5, firstDate: 1, lastDate: 33, monthLength: 30 };

describe('getDateCenter', () => {
  it('positions dates that are a week apart in the same column', () => {
    expect(getDateCenter(page, 11).x).toBe(getDateCenter(page, 4).x);
  });

  it('starts a new row after Sunday', () => {
    expect(getDateCenter(page, 3).y).toBeGreaterThan(getDateCenter(page, 2).y);
  });
});

describe('getWeekdayName', () => {
  it.each([
    [-1, 'Sunday'],
    [8, 'Tuesday'],
  ])('wraps index %i to %s', (weekday, expected) => {
    expect(getWeekdayName(weekday)).toBe(expected);
  });
});

describe('buildCalendarPage', () => {
  it('restarts the labels at 1 after monthLength', () => {
    expect(getShape(buildCalendarPage(page), 'date-31').drawing).toMatchObject({ runs: [{ text: '1' }] });
  });
});
