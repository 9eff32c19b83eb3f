import { buildCalculationList, type Calculation } from '../../../diagrams/calculation';
import { buildPill } from '../../../diagrams/card';
import { buildCharacterHead } from '../../../diagrams/character';
import { getCenteredOffset } from '../../../diagrams/spacing';
import {
  createGroup,
  createLabel,
  createRect,
  getHeight,
  stackVertically,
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
export const PANEL_POSITION = { x: 84, y: -168 };

export interface CandleChart {
  /** Two or three. */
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

/** A calendar page that is as tall as `time` needs, with the centre of its top edge at (0, 0). */
function buildCalendar(time: string): Shape {
  const label = createLabel({ id: 'time', text: time, fontSize: 19 });
  const pageHeight = getHeight(label.localBounds) + 14;
  const coverHeight = pageHeight + 17;
  const pageY = 14 + pageHeight / 2;
  const rings = [-36, 36].map((x) =>
    createRect({ id: `ring${x}`, x, y: 2, width: 6, height: 13, radius: 3, fill: TONES.grey.main }),
  );
  const coverStyle = { radius: 10, fill: TONES.red.bright };
  const children = [
    createRect({ id: 'cover', y: coverHeight / 2, width: 132, height: coverHeight, ...coverStyle }),
    createRect({ id: 'page', y: pageY, width: 126, height: pageHeight, radius: 7, fill: WHITE }),
    ...rings,
    { ...label, y: pageY },
  ];
  return createGroup({ id: 'calendar', children });
}

/** The calendar, the total and the calculations, from top to bottom. */
function buildPanel({ time, total, calculations = [] }: CandleChart): Shape[] {
  const blocks = [
    [buildCalendar(time)],
    total === undefined ? [] : [buildPill({ id: 'total', text: `Total: ${total}`, tone: 'yellow' })],
    buildCalculationList(calculations, { fontSize: 19, lineGap: 12 }),
  ];
  const panel = stackVertically(
    blocks.filter((block) => block.length > 0),
    12,
  );
  return translateShapes(panel, PANEL_POSITION);
}

/** Candles on a cake that shows whose they are. To its right are the time and the calculations so far. */
export function buildCandleChart(chart: CandleChart): Shape[] {
  const { candles, maxAge } = chart;
  const cakeWidth = Math.max(MIN_CAKE_WIDTH, candles.length * CANDLE_PITCH);
  const cake = createGroup({ id: 'cake', x: CAKE_X, children: buildCakeParts(cakeWidth, '#8A5B4B') });
  const candleShapes = candles.flatMap((candle, index) => {
    const x = CAKE_X + getCenteredOffset(index, candles.length, CANDLE_PITCH);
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
  return [cake, ...candleShapes, ...buildPanel(chart)];
}
