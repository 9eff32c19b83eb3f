import { range } from 'es-toolkit';

import { getCyclicItem } from '../domain/lists';
import { createGroup, createLabel, createRect, INK, TONES, WHITE } from '../scene';
import type { Motion, Point, Shape, Tone } from '../scene';
import { getCenteredOffset } from './spacing';

export const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
export const DAYS_PER_WEEK = WEEKDAYS.length;

const CELL_WIDTH = 43;
const CELL_HEIGHT = 26;
const HEADER_HEIGHT = 26;
const PAGE_WIDTH = DAYS_PER_WEEK * CELL_WIDTH + 6;
const PADDING = 2;

/** A page is centred on x = 0, with its header above y = 0 and its dates below. */
export interface CalendarPage {
  /** Index in WEEKDAYS of firstDate. */
  firstWeekday: number;
  firstDate: number;
  lastDate: number;
  /** A greater date is labelled in green as a date of the next month. Defaults to lastDate. */
  monthLength?: number;
}

export interface DateMark extends Motion {
  date: number;
  tone: Tone;
}

interface CalendarContent {
  /** Defaults to every date of the page. */
  visibleDates?: readonly number[];
  marks?: readonly DateMark[];
  /** The column that contains this date is highlighted. */
  columnDate?: number;
}

/** weekday is an index in WEEKDAYS that wraps around in both directions. */
export function getWeekdayName(weekday: number): string {
  return getCyclicItem(WEEKDAYS, weekday);
}

export function getDateCenter({ firstWeekday, firstDate }: CalendarPage, date: number): Point {
  const cellIndex = firstWeekday + date - firstDate;
  const row = Math.floor(cellIndex / DAYS_PER_WEEK);
  return { x: getColumnX(cellIndex % DAYS_PER_WEEK), y: PADDING + (row + 0.5) * CELL_HEIGHT };
}

function getColumnX(column: number): number {
  return getCenteredOffset(column, DAYS_PER_WEEK, CELL_WIDTH);
}

function buildPaper(bodyHeight: number): Shape {
  const headerY = -HEADER_HEIGHT / 2;
  const children = [
    createRect({
      id: 'sheet',
      y: headerY + bodyHeight / 2,
      width: PAGE_WIDTH,
      height: HEADER_HEIGHT + bodyHeight,
      radius: 9,
      fill: WHITE,
      stroke: TONES.grey.bright,
      strokeWidth: 2,
    }),
    createRect({
      id: 'header',
      y: headerY - 1,
      width: PAGE_WIDTH + 2,
      height: HEADER_HEIGHT,
      radius: 8,
      fill: TONES.purple.main,
    }),
    ...[0.5, 5.5].map((column) =>
      createRect({
        id: `ring-${column}`,
        x: getColumnX(column),
        y: -HEADER_HEIGHT,
        width: 6,
        height: 12,
        radius: 3,
        fill: TONES.yellow.bright,
      }),
    ),
    ...WEEKDAYS.map((name, column) =>
      createLabel({
        id: name,
        text: name.slice(0, 3),
        x: getColumnX(column),
        y: headerY,
        fontSize: 15,
        color: WHITE,
      }),
    ),
  ];
  return createGroup({ id: 'calendar', children, entrance: 'fade' });
}

export function buildCalendarPage(page: CalendarPage, content: CalendarContent = {}): Shape[] {
  const { firstDate, lastDate, monthLength = lastDate } = page;
  const dates = range(firstDate, lastDate + 1);
  const { visibleDates = dates, marks = [], columnDate } = content;
  const bodyHeight = getDateCenter(page, lastDate).y + CELL_HEIGHT / 2 + PADDING;
  const cellSize = { width: CELL_WIDTH - 4, height: CELL_HEIGHT - 4, radius: 6 };
  const cells = dates.map((date) =>
    createRect({ id: `cell-${date}`, ...getDateCenter(page, date), ...cellSize, fill: TONES.grey.tint }),
  );
  const columnStyle = {
    y: bodyHeight / 2,
    width: CELL_WIDTH,
    height: bodyHeight - 2,
    radius: 7,
    fill: TONES.yellow.bright,
    opacity: 0.4,
  };
  return [
    buildPaper(bodyHeight),
    createGroup({ id: 'calendar-cells', children: cells, entrance: 'fade' }),
    ...(columnDate === undefined
      ? []
      : [
          createRect({
            id: 'calendar-column',
            x: getDateCenter(page, columnDate).x,
            ...columnStyle,
            entrance: 'fade',
          }),
        ]),
    ...marks.map(({ date, tone, ...motion }) =>
      createRect({
        id: `date-mark-${date}`,
        ...getDateCenter(page, date),
        ...cellSize,
        fill: TONES[tone].tint,
        stroke: TONES[tone].bright,
        strokeWidth: 2,
        ...motion,
      }),
    ),
    ...visibleDates.map((date) =>
      createLabel({
        id: `date-${date}`,
        text: date > monthLength ? date - monthLength : date,
        color: date > monthLength ? TONES.green.main : INK,
        ...getDateCenter(page, date),
        fontSize: 16,
        entrance: 'fade',
      }),
    ),
  ];
}
