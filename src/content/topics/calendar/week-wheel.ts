import { DAYS_PER_WEEK, getWeekdayName, WEEKDAYS } from '../../../diagrams/calendar-page';
import { buildCard } from '../../../diagrams/card';
import { buildCharacterHead } from '../../../diagrams/character';
import { buildBadge } from '../../../diagrams/marks';
import {
  createEllipse,
  createLabel,
  getPointOnCircle,
  TONES,
  type Point,
  type Shape,
  type Tone,
} from '../../../scene';

const RADIUS_X = 114;
const RADIUS_Y = 80;

interface WeekWheel {
  startWeekday: number;
  markerWeekday: number;
  centerText: string;
  /** These weekdays get the badges 1, 2, 3 and so on. */
  countedWeekdays?: readonly number[];
  answerWeekday?: number;
}

function getWeekdayCenter(weekday: number): Point {
  const { x, y } = getPointOnCircle(1, (weekday * 360) / DAYS_PER_WEEK);
  return { x: Math.round(x * RADIUS_X), y: Math.round(y * RADIUS_Y) };
}

/** The weekdays clockwise around a ring, with Frog's head on top of markerWeekday. */
export function buildWeekWheel(wheel: WeekWheel): Shape[] {
  const { startWeekday, markerWeekday, centerText, countedWeekdays = [], answerWeekday } = wheel;
  const tonesByName: Record<string, Tone> = { [getWeekdayName(startWeekday)]: 'blue' };
  if (answerWeekday !== undefined) tonesByName[getWeekdayName(answerWeekday)] = 'green';
  const marker = getWeekdayCenter(markerWeekday);
  return [
    createEllipse({
      id: 'wheel',
      radiusX: RADIUS_X,
      radiusY: RADIUS_Y,
      stroke: TONES.yellow.bright,
      strokeWidth: 7,
      entrance: 'draw',
    }),
    ...WEEKDAYS.map((name, weekday) =>
      buildCard({
        id: name,
        text: name.slice(0, 3),
        tone: tonesByName[name],
        ...getWeekdayCenter(weekday),
        width: 58,
        height: 32,
        fontSize: 18,
      }),
    ),
    ...countedWeekdays
      .map(getWeekdayCenter)
      .map(({ x, y }, index) =>
        buildBadge({ id: `count-${index}`, text: index + 1, tone: 'orange', x: x + 31, y: y - 12 }),
      ),
    createLabel({ id: 'wheel-text', text: centerText, y: -8, fontSize: 20 }),
    buildCharacterHead({
      id: 'wheel-marker',
      name: 'Frog',
      x: marker.x,
      y: marker.y - 30,
      size: 36,
      arcHeight: 16,
    }),
  ];
}
