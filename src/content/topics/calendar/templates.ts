import type { Template } from '../../../domain/template';
import { columnSum } from './column-sum';
import { countWeekdays } from './count-weekdays';
import { dateInNextMonth } from './date-in-next-month';
import { dayRiddle } from './day-riddle';
import { tornCalendar } from './torn-calendar';
import { tripLength } from './trip-length';
import { weekdayAfterDays } from './weekday-after-days';
import { weekdayOfDate } from './weekday-of-date';

/** Ordered from easy to hard. */
export const templates: Template[] = [
  dayRiddle,
  weekdayAfterDays,
  tripLength,
  weekdayOfDate,
  dateInNextMonth,
  countWeekdays,
  tornCalendar,
  columnSum,
];
