import { addDays, eachDayOfInterval, format, getDaysInMonth, parse } from 'date-fns';
import { chunk, range, sum } from 'es-toolkit';

import { describeSolvers } from '../../../../test/describe-solvers';
import { templates } from './templates';

const WEEK = range(1, 8).map((date) => new Date(2027, 0, date));
// Within these years, every month starts on every weekday.
const YEARS = range(2020, 2034);
const MONTH_ROWS = chunk(range(1, 32), 7);

function formatWeekday(date) {
  return format(date, 'EEEE');
}

function listWeekdayNames(text) {
  return text.match(/(Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)day/g);
}

function parseDayOffset(sentence) {
  const distance = /day (before|after)/.test(sentence) ? 2 : 1;
  return /yesterday/i.test(sentence) ? -distance : distance;
}

function findYear(monthIndex, date, weekdayName) {
  return YEARS.find((year) => formatWeekday(new Date(year, monthIndex, date)) === weekdayName);
}

describeSolvers(templates, {
  'day-riddle': ({ text }) => {
    const [knownOffset, askedOffset] = text.split('. ').map(parseDayOffset);
    return WEEK.filter((today) => text.includes(formatWeekday(addDays(today, knownOffset)))).map((today) =>
      formatWeekday(addDays(today, askedOffset)),
    );
  },

  'weekday-after-days': ({ text, numbers: [dayCount] }) =>
    WEEK.filter((today) => text.includes(formatWeekday(today))).map((today) =>
      formatWeekday(addDays(today, text.includes('after') ? dayCount : -dayCount)),
    ),

  'trip-length': ({ numbers: [startDate, endDate] }) => [
    eachDayOfInterval({ start: new Date(2027, 6, startDate), end: new Date(2027, 6, endDate) }).length,
  ],

  'weekday-of-date': ({ text, numbers: [knownDate, askedDate] }) => {
    const year = findYear(5, knownDate, listWeekdayNames(text)[0]);
    return [formatWeekday(new Date(year, 5, askedDate))];
  },

  'date-in-next-month': ({ text, numbers: [monthLength, , dayCount] }) => {
    const start = parse(text.match(/\d+\w\w of \w+/)[0], "do 'of' MMMM", WEEK[0]);
    return getDaysInMonth(start) === monthLength ? [format(addDays(start, dayCount), "do 'of' MMMM")] : [];
  },

  'count-weekdays': ({ text, numbers: [monthLength] }) => {
    const [firstName, countedName] = listWeekdayNames(text);
    const start = WEEK.find((date) => formatWeekday(date) === firstName);
    return [
      range(monthLength).filter((offset) => formatWeekday(addDays(start, offset)) === countedName).length,
    ];
  },

  'torn-calendar': ({ numbers: [knownDate], question }) => {
    const [knownRow, knownColumn, starRow, starColumn] = question.picture.description
      .match(/\d/g)
      .map(Number);
    const pages = range(7).map((blankCount) => chunk([...Array(blankCount).fill(null), ...range(1, 32)], 7));
    return pages.flatMap((rows) => {
      const rowIndex = rows.findIndex((row) => row[knownColumn] === knownDate);
      return rowIndex < 0 ? [] : [rows[rowIndex + starRow - knownRow][starColumn]];
    });
  },

  'column-sum': ({ text, numbers: [total] }) =>
    range(3)
      .flatMap((topRow) =>
        range(7).map((column) => MONTH_ROWS.slice(topRow, topRow + 3).map((row) => row[column])),
      )
      .filter((dates) => sum(dates) === total)
      .map((dates) => dates.at(text.includes('top') ? 0 : -1)),
});
