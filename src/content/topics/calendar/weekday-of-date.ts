import { range } from 'es-toolkit';

import {
  buildCalendarPage,
  DAYS_PER_WEEK,
  getDateCenter,
  getWeekdayName,
  WEEKDAYS,
} from '../../../diagrams/calendar-page';
import { appendNote } from '../../../diagrams/note';
import { createSprite, markBlue, markGreen, markPink, type Step } from '../../../scene';
import { defineTemplate } from '../../define-template';
import { playFrames } from '../../play-frames';
import { formatCount, formatOrdinal } from '../../text';
import { buildDateCardPair } from './date-cards';
import { buildHopFrames } from './date-hops';
import { buildDateMarker } from './marker';
import { buildWeekdayChoices } from './weekday-choices';

type Puzzle = Record<
  'firstWeekday' | 'knownDate' | 'askedDate' | 'extraDayCount' | 'knownWeekday' | 'answerWeekday',
  number
>;

function buildSteps(puzzle: Puzzle): Step[] {
  const { firstWeekday, knownDate, askedDate, extraDayCount, knownWeekday, answerWeekday } = puzzle;
  const page = { firstWeekday, firstDate: 1, lastDate: 30 };
  const lastColumnDate = askedDate - extraDayCount;
  const columnDates = range(knownDate, lastColumnDate + 1, DAYS_PER_WEEK);
  const dates = [...columnDates, ...range(lastColumnDate + 1, askedDate + 1)];
  const frames = buildHopFrames(page, dates);
  const knownName = markBlue(getWeekdayName(knownWeekday));
  const answerName = getWeekdayName(answerWeekday);
  const askedOrdinal = markPink(formatOrdinal(askedDate));
  const finalPage = buildCalendarPage(page, {
    visibleDates: dates,
    columnDate: askedDate,
    marks: [
      { date: knownDate, tone: 'blue' },
      { date: askedDate, tone: 'green' },
    ],
  });
  return [
    playFrames(`Put the ${markBlue(formatOrdinal(knownDate))} under ${knownName}.`, frames.slice(0, 1)),
    playFrames(
      `Each hop down adds 7 days. So the ${formatOrdinal(lastColumnDate)} is also a ${knownName}.`,
      frames.slice(1, columnDates.length),
    ),
    playFrames(
      `Hop forward ${formatCount(extraDayCount, 'more day')} to reach the ${askedOrdinal}.`,
      frames.slice(columnDates.length),
    ),
    {
      text: `So the ${askedOrdinal} is a ${markGreen(answerName)}.`,
      shapes: appendNote([...finalPage, buildDateMarker(getDateCenter(page, askedDate))], {
        text: answerName,
        tone: 'green',
      }),
    },
  ];
}

export const weekdayOfDate = defineTemplate({
  id: 'calendar/weekday-of-date',
  title: 'Which day is that date?',
  kind: 'choice',
  params: {
    firstWeekday: { min: 0, max: 5 },
    knownDate: { min: 1, max: 6 },
    weekCount: { min: 2, max: 3 },
    extraDayCount: { min: 1, max: 3 },
  },
  variableWords: WEEKDAYS,
  deriveModel: ({ firstWeekday, knownDate, weekCount, extraDayCount }) => {
    const knownWeekday = firstWeekday + knownDate - 1;
    const answerWeekday = knownWeekday + extraDayCount;
    const mistakes = [
      {
        answer: getWeekdayName(knownWeekday),
        feedback: 'Whole weeks do not quite reach that date. Hop the extra days too.',
      },
      {
        answer: getWeekdayName(answerWeekday - 1),
        feedback: 'That counts the day you start on. Start counting when you hop.',
      },
    ];
    return {
      askedDate: knownDate + weekCount * DAYS_PER_WEEK + extraDayCount,
      knownWeekday,
      answerWeekday,
      mistakes,
    };
  },
  computeAnswer: ({ answerWeekday }) => getWeekdayName(answerWeekday),
  buildChoices: ({ answerWeekday, mistakes }) => buildWeekdayChoices(answerWeekday, mistakes),
  buildQuestion: ({ knownDate, askedDate, knownWeekday }) => ({
    text: `The ${markBlue(formatOrdinal(knownDate))} of June is a ${markBlue(getWeekdayName(knownWeekday))}. Sports Day is the ${markPink(formatOrdinal(askedDate))} of June. What day of the week is that?`,
    picture: {
      shapes: buildDateCardPair(
        { heading: `${formatOrdinal(knownDate)} of June`, text: getWeekdayName(knownWeekday), tone: 'blue' },
        createSprite({ id: 'ball', name: 'soccer-ball', size: 60 }),
        { heading: `${formatOrdinal(askedDate)} of June`, text: '?', tone: 'pink' },
      ),
      description: 'A football between two calendar sheets. The second has no day of the week.',
    },
  }),
  buildHint: (puzzle) => buildSteps(puzzle).slice(0, 2),
  buildExplanation: (puzzle) => buildSteps(puzzle),
  listMistakes: ({ mistakes }) => mistakes,
});
