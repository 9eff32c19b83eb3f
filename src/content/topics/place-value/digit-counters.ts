import { range } from 'es-toolkit';

import { buildPlaceValueChart } from '../../../diagrams/place-value-chart';
import { arrangeArray } from '../../../diagrams/token-row';
import { createCircle, sequenceShapes, TONES, translateShapes, type Shape, type Tone } from '../../../scene';
import { buildDigitCard } from './digit-cards';

const COLUMN_LAYOUT = { columnCount: 5, pitch: 25 };
const POOL_LAYOUT = { columnCount: 10, pitch: 25 };

/** How far the counters have moved from the pool below the chart into its columns. */
type CounterStage = 'pooled' | 'extra-moved' | 'shared' | 'solved';

function buildCounter(id: string, tone: Tone): Shape {
  return createCircle({
    id,
    radius: 10,
    fill: TONES[tone].bright,
    stroke: TONES[tone].main,
    strokeWidth: 1.5,
  });
}

/** A tens and ones chart with one counter for each unit of the digit sum. The two digits must differ. */
export function buildDigitCounters(digits: readonly number[], stage: CounterStage): Shape[] {
  const smallerDigit = Math.min(...digits);
  const isExtraMoved = stage !== 'pooled';
  const isShared = stage === 'shared' || stage === 'solved';
  const columns = digits.map((digit) => ({
    extra: range(digit - smallerDigit).map((index) =>
      buildCounter(`extra-${index}`, isExtraMoved ? 'red' : 'yellow'),
    ),
    shared: range(smallerDigit).map((index) => buildCounter(`shared-${digit}-${index}`, 'yellow')),
  }));
  const contents = columns.map(({ extra, shared }) => [
    ...translateShapes(arrangeArray(isExtraMoved ? extra : [], COLUMN_LAYOUT), { y: -30 }),
    ...translateShapes(arrangeArray(isShared ? sequenceShapes(shared) : [], COLUMN_LAYOUT), { y: 4 }),
  ]);
  const cards = digits.map((digit) =>
    stage === 'solved' ? buildDigitCard(digit, { syncWord: digit }) : null,
  );
  const chart = buildPlaceValueChart({ cardRows: [cards], contents });
  const counters = [...columns.flatMap(({ shared }) => shared), ...columns.flatMap(({ extra }) => extra)];
  const pool = arrangeArray(counters, POOL_LAYOUT).filter(({ id }) =>
    chart.every((shape) => shape.id !== id),
  );
  return [...chart, ...translateShapes(pool, { y: 208 })];
}
