import { range } from 'es-toolkit';

import { DAYS_PER_WEEK, getWeekdayName, WEEKDAYS } from '../../../diagrams/calendar-page';
import { buildCharacter } from '../../../diagrams/character';
import { markBlue, markGreen, markOrange, markPink, type Shape, type Step } from '../../../scene';
import { defineTemplate } from '../../define-template';
import { playFrames } from '../../play-frames';
import { formatCount } from '../../text';
import { buildDateCardPair } from './date-cards';
import { buildWeekWheel } from './week-wheel';
import { buildWeekdayChoices } from './weekday-choices';

function buildSteps({
  today,
  dayCount,
  direction,
}: {
  today: number;
  dayCount: number;
  direction: number;
}): Step[] {
  const extraDayCount = dayCount % DAYS_PER_WEEK;
  const skippedDayCount = dayCount - extraDayCount;
  const weeks = formatCount(skippedDayCount / DAYS_PER_WEEK, 'whole week');
  const equation = `${markPink(dayCount)} − ${skippedDayCount} = ${markOrange(extraDayCount)}`;
  const weekdaysInOrder = range(1, DAYS_PER_WEEK + 1).map((offset) => today + direction * offset);
  const answerWeekday = today + direction * extraDayCount;

  function buildWheel(hopCount: number, content: { centerText: string; answerWeekday?: number }): Shape[] {
    return buildWeekWheel({
      startWeekday: today,
      markerWeekday: today + direction * hopCount,
      countedWeekdays: weekdaysInOrder.slice(0, hopCount),
      ...content,
    });
  }

  const instruction = direction > 0 ? 'Hop forward' : 'Hop back';
  return [
    playFrames(
      `${instruction} 7 days, and you land on ${markBlue(getWeekdayName(today))} again. A whole week never changes the name of the day.`,
      range(DAYS_PER_WEEK + 1).map((hopCount) => buildWheel(hopCount, { centerText: '7 days\n= 1 week' })),
    ),
    {
      text: `So skip ${weeks}, which is ${skippedDayCount} days. That leaves ${equation} to hop.`,
      shapes: buildWheel(0, { centerText: equation }),
    },
    playFrames(
      `${instruction} ${markOrange(formatCount(extraDayCount, 'day'))}. Count the hops, not the start.`,
      range(1, extraDayCount + 1).map((hopCount) => buildWheel(hopCount, { centerText: equation })),
    ),
    {
      text: `So the day is ${markGreen(getWeekdayName(answerWeekday))}.`,
      shapes: buildWheel(extraDayCount, { centerText: equation, answerWeekday }),
    },
  ];
}

export const weekdayAfterDays = defineTemplate({
  id: 'calendar/weekday-after-days',
  title: 'Days before and after',
  kind: 'choice',
  params: {
    today: { min: 0, max: 6 },
    weekCount: { min: 1, max: 4 },
    extraDayCount: { min: 1, max: 5 },
    isForward: { min: 0, max: 1 },
  },
  variableWords: WEEKDAYS,
  deriveModel: ({ today, weekCount, extraDayCount, isForward }) => {
    const dayCount = weekCount * DAYS_PER_WEEK + extraDayCount;
    const direction = isForward ? 1 : -1;
    const answerWeekday = today + direction * dayCount;
    const mistakes = [
      {
        answer: getWeekdayName(answerWeekday - direction),
        feedback: 'That counts today as the first day. Start counting when you hop.',
      },
      {
        answer: getWeekdayName(today - direction * dayCount),
        feedback: 'That goes the wrong way. After means forward, and before means back.',
      },
    ];
    return { dayCount, direction, answerWeekday, mistakes };
  },
  computeAnswer: ({ answerWeekday }) => getWeekdayName(answerWeekday),
  buildChoices: ({ answerWeekday, mistakes }) => buildWeekdayChoices(answerWeekday, mistakes),
  buildQuestion: ({ today, dayCount, isForward }) => {
    const todayCard = { heading: 'Today', text: getWeekdayName(today), tone: 'blue' } as const;
    const frog = buildCharacter({ id: 'Frog', name: 'Frog', size: 62 });
    const request = isForward
      ? `What day will it be ${markPink(dayCount)} days after today?`
      : `What day was it ${markPink(dayCount)} days before today?`;
    return {
      text: `Today is ${markBlue(getWeekdayName(today))}. ${request}`,
      picture: {
        shapes: isForward
          ? buildDateCardPair(todayCard, frog, { heading: `In ${dayCount} days`, text: '?', tone: 'pink' })
          : buildDateCardPair({ heading: `${dayCount} days ago`, text: '?', tone: 'pink' }, frog, todayCard),
        description: 'Frog between two calendar sheets: today and the unknown day.',
      },
    };
  },
  buildHint: (model) => buildSteps(model).slice(0, 2),
  buildExplanation: (model) => buildSteps(model),
  listMistakes: ({ mistakes }) => mistakes,
});
