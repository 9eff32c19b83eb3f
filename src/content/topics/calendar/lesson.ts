import { range } from 'es-toolkit';

import { buildCalendarPage, getDateCenter, type DateMark } from '../../../diagrams/calendar-page';
import { buildCharacter, buildCharacterHead } from '../../../diagrams/character';
import { appendEquation } from '../../../diagrams/equation';
import { buildBadge } from '../../../diagrams/marks';
import { appendNote } from '../../../diagrams/note';
import {
  applyMotion,
  createSprite,
  markBlue,
  markGreen,
  markOrange,
  markPink,
  stackHorizontally,
  translateShapes,
  type Shape,
} from '../../../scene';
import { buildExample } from '../../build-example';
import type { LessonScript, NarratedSection } from '../../lesson-script';
import { playFrames } from '../../play-frames';
import { columnSum } from './column-sum';
import { markDateRange } from './date-marks';
import { story } from './lesson-story';
import { buildDateMarker } from './marker';
import { weekdayAfterDays } from './weekday-after-days';
import { weekdayOfDate } from './weekday-of-date';

const PAGE = { firstWeekday: 0, firstDate: 1, lastDate: 31 };
const TODAY = 2;
const DAY_COUNT = 10;
const todayMark: DateMark = { date: TODAY, tone: 'blue' };
const partyMark: DateMark = { date: TODAY + DAY_COUNT, tone: 'green' };

function buildPage(markerDate: number, marks: readonly DateMark[] = []): Shape[] {
  return [
    ...buildCalendarPage(PAGE, { columnDate: TODAY, marks: [todayMark, ...marks] }),
    buildDateMarker(getDateCenter(PAGE, markerDate)),
  ];
}

/** Shows the badges 1 to DAY_COUNT instead of the dates, starting on firstCountedDate. */
function buildCountedPage(firstCountedDate: number, marks: readonly DateMark[]): Shape[] {
  const badges = range(DAY_COUNT).map((index) =>
    buildBadge({
      id: `day-count-${index}`,
      text: index + 1,
      tone: 'pink',
      ...getDateCenter(PAGE, firstCountedDate + index),
      arcHeight: 12,
      sequenceIndex: index,
    }),
  );
  return [...buildCalendarPage(PAGE, { visibleDates: [], marks }), ...badges];
}

const remainder = { expression: `${markPink(10)} − 7`, result: 3, tone: 'orange' } as const;

const idea: NarratedSection = {
  kind: 'idea',
  steps: [
    {
      text: 'Each row of a calendar is one week. A week has 7 days.',
      shapes: appendNote(buildCalendarPage(PAGE, { marks: markDateRange(1, 7, 'purple') }), {
        text: '1 week = 7 days',
        syncWord: 7,
      }),
    },
    playFrames(
      `Here is the secret. Each hop down adds 7 days, and lands on ${markBlue('Tuesday')} again!`,
      [2, 9, 16, 23, 30].map((date) =>
        appendNote(buildPage(date), { text: 'Always Tuesday!', tone: 'blue' }),
      ),
    ),
    {
      text: `The party is ${markPink(10)} days after ${markBlue('Tuesday')}. Hop one whole week first.`,
      frames: [buildPage(TODAY)],
      shapes: applyMotion(buildPage(9), { syncWord: 'Hop' }),
    },
    playFrames(
      `That leaves ${remainder.expression} = ${markOrange(3)} little hops.`,
      [10, 11, 12].map((date) =>
        appendEquation(buildPage(date, markDateRange(10, date, 'orange')), remainder),
      ),
    ),
    {
      text: `So the party is on ${markGreen('Friday')}. Frog came one day early!`,
      shapes: appendNote(buildPage(partyMark.date, [partyMark]), {
        text: 'Party on Friday!',
        tone: 'green',
        syncWord: 'Friday',
      }),
    },
  ],
};

const correctCountPage = [
  ...buildCountedPage(TODAY + 1, [todayMark, partyMark]),
  buildCharacterHead({ id: 'start-marker', name: 'Frog', ...getDateCenter(PAGE, TODAY), size: 23 }),
];

const mistake: NarratedSection = {
  kind: 'mistake',
  steps: [
    {
      text: 'What went wrong? Watch how Frog counted to 10, and stopped on Thursday.',
      shapes: buildCountedPage(TODAY, [todayMark]),
    },
    {
      text: 'Frog counted today as number 1. But no day had gone by yet!',
      shapes: appendNote(buildCountedPage(TODAY, [{ date: TODAY, tone: 'red', syncWord: 'today' }]), {
        text: 'Do not count today!',
        tone: 'red',
        syncWord: 'But',
      }),
    },
    {
      text: `The first day after today is tomorrow. Now number 10 lands on ${markGreen('Friday')}.`,
      shapes: appendNote(correctCountPage, {
        text: 'Tomorrow is day 1',
        tone: 'green',
        syncWord: 'tomorrow',
      }),
    },
  ],
};

const party = stackHorizontally(
  [
    [buildCharacter({ id: 'Frog', name: 'Frog', size: 84, isCheering: true })],
    [createSprite({ id: 'cake', name: 'birthday-cake', size: 116, entrance: 'drop', syncWord: 'party' })],
    [buildCharacter({ id: 'Lion', name: 'Lion', size: 84, isCheering: true })],
  ],
  2,
);

const recap: NarratedSection = {
  kind: 'recap',
  steps: [
    playFrames(
      'Remember, each day comes back every 7 days. So hop the whole weeks first.',
      [2, 9, 16, 23].map((date) => appendNote(buildPage(date), { text: 'Whole weeks first' })),
    ),
    playFrames(
      'Then hop the days that are left. Count the hops, not the start.',
      [24, 25, 26].map((date) =>
        appendNote(buildPage(date, markDateRange(24, date, 'orange')), {
          text: 'Then the extra days',
          tone: 'orange',
        }),
      ),
    ),
    {
      text: 'Frog gets to the party right on time. Now it is your turn!',
      shapes: translateShapes(party, { y: 76 }),
    },
  ],
};

export const lesson: LessonScript = [
  story,
  idea,
  mistake,
  buildExample(weekdayAfterDays, { today: 3, weekCount: 2, extraDayCount: 2, isForward: 1 }),
  buildExample(weekdayOfDate, { firstWeekday: 0, knownDate: 3, weekCount: 3, extraDayCount: 2 }),
  buildExample(columnSum, { middleDate: 10, isTopAsked: 0 }),
  recap,
];
