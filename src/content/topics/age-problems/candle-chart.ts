import { buildCalculationList, type Calculation } from '../../../diagrams/calculation';
import { buildPill } from '../../../diagrams/card';
import { buildCharacterHead } from '../../../diagrams/character';
import {
  createGroup,
  createLabel,
  createRect,
  TONES,
  translateShapes,
  WHITE,
  type Shape,
} from '../../../scene';
import { formatCount } from '../../text';
import { buildCakeParts, CAKE_HEIGHT } from './cake';
import { buildCandle, type Candle } from './candle';

const CAKE_X = -75;
const CANDLE_PITCH = 53;
const MIN_CAKE_WIDTH = 130;
const MAX_CANDLE_HEIGHT = 128;
export const PANEL = { x: 84, calendarY: -142, totalY: -90, calculationsY: -48 };

export interface CandleChart {
  /** One to three. */
  candles: readonly Candle[];
  /** The age that spans the full height. Keep it the same in every step of a clip. */
  maxAge: number;
  /** The text on the calendar, such as "Now". */
  time: string;
  /** The sum of the ages, shown below the calendar. */
  total?: string | number;
  calculations?: readonly Calculation[];
}

/** Returns "Now" for 0, "In 4 years" for 4 and "3 years ago" for -3. */
export function formatTime(yearOffset: number): string {
  if (yearOffset === 0) return 'Now';
  const duration = formatCount(Math.abs(yearOffset), 'year');
  return yearOffset > 0 ? `In ${duration}` : `${duration} ago`;
}

function buildCalendar(time: string): Shape {
  const color = TONES.red.bright;
  const rings = [-36, 36].map((x) =>
    createRect({ id: `ring${x}`, x, y: -24, width: 6, height: 13, radius: 3, fill: TONES.grey.main }),
  );
  const children = [
    createRect({ id: 'cover', width: 132, height: 52, radius: 10, fill: color }),
    createRect({ id: 'page', y: 5.5, width: 126, height: 35, radius: 7, fill: WHITE }),
    ...rings,
    createLabel({ id: 'time', text: time, y: 6, fontSize: 19 }),
  ];
  return createGroup({ id: 'calendar', y: PANEL.calendarY, children });
}

/** Candles on a cake that shows whose they are. To its right are the time and the calculations so far. */
export function buildCandleChart({ candles, maxAge, time, total, calculations = [] }: CandleChart): Shape[] {
  const cakeWidth = Math.max(MIN_CAKE_WIDTH, candles.length * CANDLE_PITCH);
  const cake = createGroup({ id: 'cake', x: CAKE_X, children: buildCakeParts(cakeWidth, '#8A5B4B') });
  const candleShapes = candles.flatMap((candle, index) => {
    const x = CAKE_X + (index - (candles.length - 1) / 2) * CANDLE_PITCH;
    return [
      ...buildCandle(candle, { x, yearHeight: MAX_CANDLE_HEIGHT / maxAge }),
      buildCharacterHead({
        id: `${candle.name}-head`,
        name: candle.name,
        x,
        y: CAKE_HEIGHT / 2 + 5,
        size: 38,
      }),
    ];
  });
  const calculationLines = buildCalculationList(calculations, { fontSize: 19, lineGap: 12 });
  const totalPills =
    total === undefined
      ? []
      : [buildPill({ id: 'total', text: `Total: ${total}`, tone: 'yellow', y: PANEL.totalY })];
  const panel = [
    buildCalendar(time),
    ...totalPills,
    ...translateShapes(calculationLines, {
      y: total === undefined ? PANEL.totalY + 12 : PANEL.calculationsY,
    }),
  ];
  return [cake, ...candleShapes, ...translateShapes(panel, { x: PANEL.x })];
}
