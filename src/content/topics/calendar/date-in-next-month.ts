import { buildCalendarPage, getDateCenter } from '../../../diagrams/calendar-page';
import { appendEquation } from '../../../diagrams/equation';
import { appendNote } from '../../../diagrams/note';
import { getItem } from '../../../domain/lists';
import { createSprite, markBlue, markGreen, markOrange, markPink } from '../../../scene';
import type { Shape, Step } from '../../../scene';
import { defineTemplate } from '../../define-template';
import { formatOrdinal } from '../../text';
import { buildDateCardPair } from './date-cards';
import { markDateRange } from './date-marks';
import { buildDateMarker } from './marker';
import { formatDate, MONTHS, type Month } from './months';

interface Puzzle extends Record<'startDate' | 'answerDate' | 'dayCount', number> {
  month: Month;
  nextMonth: Month;
}

function buildSteps({ month, nextMonth, startDate, answerDate, dayCount }: Puzzle): Step[] {
  const page = { firstWeekday: 0, firstDate: 16, lastDate: 43, monthLength: month.length };
  const remainingDays = markOrange(month.length - startDate);
  const expression = `${markPink(dayCount)} − ${remainingDays}`;
  const answer = formatDate(answerDate, nextMonth);

  function buildPage(markerDate: number): Shape[] {
    const marks = [
      ...markDateRange(startDate, startDate, 'blue'),
      ...markDateRange(startDate + 1, Math.min(markerDate, month.length), 'orange'),
      ...markDateRange(month.length + 1, markerDate, 'green'),
    ];
    return [...buildCalendarPage(page, { marks }), buildDateMarker(getDateCenter(page, markerDate))];
  }

  return [
    {
      text: `After the ${formatDate(month.length, month)}, the dates start again from 1.`,
      shapes: buildPage(startDate),
    },
    {
      text: `First hop ${remainingDays} days to the last day of ${month.name}.`,
      shapes: buildPage(month.length),
    },
    {
      text: `That leaves ${expression} = ${markGreen(answerDate)} days to hop in ${nextMonth.name}.`,
      shapes: appendEquation(buildPage(month.length), { expression, result: answerDate }),
    },
    {
      text: `So the seed sprouts on the ${markGreen(answer)}.`,
      shapes: appendNote(buildPage(month.length + answerDate), { text: answer, tone: 'green' }),
    },
  ];
}

export const dateInNextMonth = defineTemplate({
  id: 'calendar/date-in-next-month',
  title: 'Into the next month',
  kind: 'choice',
  params: {
    monthIndex: { min: 0, max: 3 },
    startDate: { min: 22, max: 28 },
    answerDate: { min: 2, max: 10 },
  },
  variableWords: MONTHS.map((month) => month.name),
  deriveModel: ({ monthIndex, startDate, answerDate }) => {
    const month = getItem(MONTHS, monthIndex);
    const nextMonth = getItem(MONTHS, monthIndex + 1);
    const dayCount = month.length - startDate + answerDate;
    const mistakes = [
      {
        answer: formatDate(answerDate - 1, nextMonth),
        feedback: 'That counts the day you start on. Start counting when you hop.',
      },
      month.length === 31
        ? {
            answer: formatDate(answerDate + 1, nextMonth),
            feedback: `That leaves out the 31st of ${month.name}.`,
          }
        : {
            answer: formatDate(answerDate, month),
            feedback: 'The dates start again, so the month changes too.',
          },
      {
        answer: formatDate(dayCount, nextMonth),
        feedback: `That leaves out the last days of ${month.name}.`,
      },
    ];
    return { month, nextMonth, dayCount, answer: formatDate(answerDate, nextMonth), mistakes };
  },
  computeAnswer: ({ answer }) => answer,
  buildChoices: ({ answer, mistakes }) =>
    [answer, ...mistakes.map((mistake) => mistake.answer)].sort().map((label) => ({ id: label, label })),
  buildQuestion: ({ month, startDate, dayCount }) => ({
    text: `${month.name} has ${month.length} days. Rabbit plants a seed on the ${markBlue(formatDate(startDate, month))}. It sprouts ${markPink(dayCount)} days later. What is the date then?`,
    picture: {
      shapes: buildDateCardPair(
        { heading: month.name, text: formatOrdinal(startDate), tone: 'blue' },
        createSprite({ id: 'seedling', name: 'seedling', size: 64 }),
        { heading: `${dayCount} days later`, text: '?', tone: 'pink' },
      ),
      description: 'A little plant between two calendar sheets. The second date is missing.',
    },
  }),
  buildHint: (puzzle) => buildSteps(puzzle).slice(0, 2),
  buildExplanation: (puzzle) => buildSteps(puzzle),
  listMistakes: ({ mistakes }) => mistakes,
});
