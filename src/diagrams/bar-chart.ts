import { partition, range } from 'es-toolkit';

import { createGroup, createLabel, createPolyline, createRect, TONES, type Shape, type Tone } from '../scene';
import { buildCard } from './card';

const PLOT_LEFT = -126;
const PLOT_RIGHT = 154;
const PLOT_HEIGHT = 120;
const BAR_WIDTH = 40;
const HEADING_Y = 21;

export interface ChartBar {
  /** The id of the bar's rectangle. */
  id: string;
  /** Shown below the bar, such as a character's head. At most 40 tall. */
  heading: Shape;
  value: number;
  tone: Tone;
  /** Draws a line from the top of the bar to the scale, and writes value above the bar. */
  isValueShown?: boolean;
}

interface BarChartProps {
  bars: readonly ChartBar[];
  /** The difference between neighbouring grid lines. */
  tickStep: number;
  /** The number of grid lines above 0. At most 7. */
  tickCount: number;
}

/** Vertical bars that stand on y = 0, in front of a labelled scale. */
export function buildBarChart({ bars, tickStep, tickCount }: BarChartProps): Shape[] {
  const unitHeight = PLOT_HEIGHT / (tickStep * tickCount);
  const pitch = (PLOT_RIGHT - PLOT_LEFT) / bars.length;
  const gridLines = range(tickCount + 1).flatMap((index) => {
    const y = -index * tickStep * unitHeight;
    const points = [PLOT_LEFT, PLOT_RIGHT].map((x) => ({ x, y }));
    return [
      createPolyline({ id: `line-${index}`, points, stroke: TONES.grey.bright, strokeWidth: 1.5 }),
      createLabel({
        id: `tick-${index}`,
        text: index * tickStep,
        x: PLOT_LEFT - 6,
        y,
        align: 'right',
        fontSize: 16,
      }),
    ];
  });
  const barShapes = bars.flatMap(({ id, heading, value, tone, isValueShown }, index) => {
    const { main, bright } = TONES[tone];
    const x = PLOT_LEFT + (index + 0.5) * pitch;
    const height = value * unitHeight;
    const style = { width: BAR_WIDTH, radius: 3, fill: bright, stroke: main, strokeWidth: 2 };
    const shapes = [
      createRect({ id, ...style, x, y: -height / 2, height, entrance: 'grow-up' }),
      { ...heading, x, y: HEADING_Y },
    ];
    if (!isValueShown) return shapes;
    const points = [x, PLOT_LEFT].map((pointX) => ({ x: pointX, y: -height }));
    return [
      ...shapes,
      createPolyline({ id: `${id}-guide`, points, stroke: main, strokeWidth: 2.5, entrance: 'draw' }),
      buildCard({
        id: `${id}-value`,
        text: value,
        tone,
        x,
        y: -height - 17,
        width: BAR_WIDTH,
        height: 22,
        fontSize: 18,
        syncWord: value,
      }),
    ];
  });
  // Value cards are painted last, so that no guide line crosses them.
  const [valueCards, otherShapes] = partition(barShapes, ({ id }) => id.endsWith('-value'));
  return [
    createGroup({ id: 'chart-scale', children: gridLines, entrance: 'fade' }),
    ...otherShapes,
    ...valueCards,
  ];
}
