import { buildCalendarPage, getDateCenter, type CalendarPage } from '../../../diagrams/calendar-page';
import type { Shape } from '../../../scene';
import { buildDateMarker } from './marker';

/** One frame for each date: the marker moves there and reveals it. The first date's column is highlighted. */
export function buildHopFrames(page: CalendarPage, dates: readonly number[]): Shape[][] {
  return dates.map((date, index) => [
    ...buildCalendarPage(page, { visibleDates: dates.slice(0, index + 1), columnDate: dates[0] }),
    buildDateMarker(getDateCenter(page, date)),
  ]);
}
