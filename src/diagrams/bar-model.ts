import { createGroup, createLabel, createRect, INK, SCENE_WIDTH, TONES, WHITE } from '../scene';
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

/** Returns the drawing of a solid segment, centred on (0, 0). */
type BodyBuilder = (segment: BarSegment, size: { width: number; height: number }) => Shape[];

interface BarModelProps {
  bars: readonly Bar[];
  /** The value that spans the full width. Keep it the same in every step of a clip. */
  maxValue: number;
  /** Width of the headings and the longest bar together. */
  width?: number;
  rowPitch?: number;
  /** Replaces the plain rectangle of each segment that is not dashed. */
  buildBody?: BodyBuilder;
}

interface SegmentBox {
  x: number;
  y: number;
  width: number;
}

function buildSegmentBody(segment: BarSegment, box: SegmentBox, buildBody?: BodyBuilder): Shape {
  const props = { entrance: 'grow-right', ...segment, ...box, height: BAR_HEIGHT } as const;
  if (buildBody && !segment.isDashed) return createGroup({ ...props, children: buildBody(segment, props) });
  const { main, bright } = TONES[segment.tone];
  return createRect({
    ...props,
    fill: segment.isDashed ? WHITE : bright,
    stroke: main,
    strokeWidth: 2,
    radius: 7,
  });
}

function buildSegment(segment: BarSegment, box: SegmentBox, buildBody?: BodyBuilder): Shape[] {
  const { id, label, tone, isDashed } = segment;
  const body = buildSegmentBody(segment, box, buildBody);
  if (label === undefined) return [body];
  const color = isDashed ? TONES[tone].main : INK;
  return [body, createLabel({ ...segment, ...box, id: `${id}-label`, text: label, color, entrance: 'fade' })];
}

/** Left-aligned bars, drawn to scale. The first bar is on y = 0. */
export function buildBarModel({
  bars,
  maxValue,
  width = SCENE_WIDTH - 8,
  rowPitch = 52,
  buildBody,
}: BarModelProps): Shape[] {
  const headingWidth = bars.some((bar) => bar.heading) ? HEADING_WIDTH : 0;
  const unitWidth = (width - headingWidth) / maxValue;
  return bars.flatMap(({ heading, startValue = 0, segments }, barIndex) => {
    const y = barIndex * rowPitch;
    let right = -width / 2 + headingWidth + startValue * unitWidth;
    const segmentShapes = segments.flatMap((segment) => {
      const segmentWidth = segment.value * unitWidth;
      right += segmentWidth;
      return buildSegment(segment, { x: right - segmentWidth / 2, y, width: segmentWidth }, buildBody);
    });
    return heading ? [{ ...heading, x: -width / 2 + 20, y }, ...segmentShapes] : segmentShapes;
  });
}
