import { createLabel, createRect, INK, SCENE_WIDTH, TONES, WHITE } from '../scene';
import type { Motion, Shape, Tone } from '../scene';

const BAR_HEIGHT = 38;
const HEADING_WIDTH = 46;

export interface BarSegment extends Motion {
  /** The id of the segment's rectangle. A segment that keeps its id in another bar slides there. */
  id: string;
  value: number;
  label?: string | number;
  tone: Tone;
  /** Draws a dashed outline, for an amount that is missing or unknown. */
  isDashed?: boolean;
}

export interface Bar {
  /** Shown left of the bar, such as a character's head. At most 40 wide. */
  heading?: Shape;
  /** The value at which the first segment starts. Default 0. */
  startValue?: number;
  segments: readonly BarSegment[];
}

interface BarModelProps {
  bars: readonly Bar[];
  /** The value that spans the full width. Keep it the same in every step of a clip. */
  maxValue: number;
  /** Width of the headings and the longest bar together. */
  width?: number;
  rowPitch?: number;
}

function buildSegment(segment: BarSegment, box: { x: number; y: number; width: number }): Shape[] {
  const { id, label, tone, isDashed } = segment;
  const { main, bright } = TONES[tone];
  const style = { fill: isDashed ? WHITE : bright, stroke: main, strokeWidth: 2, radius: 7 };
  const rectangle = createRect({ entrance: 'grow-right', ...segment, ...box, ...style, height: BAR_HEIGHT });
  if (label === undefined) return [rectangle];
  const color = isDashed ? main : INK;
  return [
    rectangle,
    createLabel({ ...segment, ...box, id: `${id}-label`, text: label, color, entrance: 'fade' }),
  ];
}

/** Left-aligned bars, drawn to scale. The first bar is on y = 0. */
export function buildBarModel({
  bars,
  maxValue,
  width = SCENE_WIDTH - 8,
  rowPitch = 52,
}: BarModelProps): Shape[] {
  const headingWidth = bars.some((bar) => bar.heading) ? HEADING_WIDTH : 0;
  const unitWidth = (width - headingWidth) / maxValue;
  return bars.flatMap(({ heading, startValue = 0, segments }, barIndex) => {
    const y = barIndex * rowPitch;
    let right = -width / 2 + headingWidth + startValue * unitWidth;
    const segmentShapes = segments.flatMap((segment) => {
      const segmentWidth = segment.value * unitWidth;
      right += segmentWidth;
      return buildSegment(segment, { x: right - segmentWidth / 2, y, width: segmentWidth });
    });
    return heading ? [{ ...heading, x: -width / 2 + 20, y }, ...segmentShapes] : segmentShapes;
  });
}
