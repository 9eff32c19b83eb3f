import { createGroup, createLabel, createRect, createSprite, INK, TONES, WHITE } from '../../../scene';
import type { Motion, Shape, ShapeProps, SpriteName, Tone } from '../../../scene';

const HEADING_X = -136;
const AXIS_LEFT = -110;
const AXIS_WIDTH = 264;
const LANE_GAP = 8;

export interface Task extends Motion {
  id: string;
  durationMin: number;
  tone: Tone;
  icon?: SpriteName;
  /** Draws a dashed outline, for time that is spent waiting. */
  isIdle?: boolean;
}

export type IconTask = Task & { icon: SpriteName };

/** Parallel lanes that share one time axis. Lane 0 is on y = 0. */
export interface TimeAxis {
  maxDurationMin: number;
  laneHeight: number;
}

interface Lane {
  laneIndex: number;
  heading?: Shape;
  startMin?: number;
  tasks: readonly Task[];
}

function buildTaskBar(
  { durationMin, tone, icon, isIdle, ...props }: Task & ShapeProps,
  size: { width: number; height: number },
): Shape {
  const { main, bright, tint } = TONES[tone];
  const busyFill = icon ? tint : bright;
  const children = [
    createRect({
      id: 'bar',
      ...size,
      radius: 8,
      fill: isIdle ? WHITE : busyFill,
      stroke: main,
      strokeWidth: 2,
      isDashed: isIdle,
    }),
    ...(icon ? [createSprite({ id: 'icon', name: icon, size: 28, y: -11 })] : []),
    createLabel({ id: 'duration', text: durationMin, y: icon ? 16 : 0, color: isIdle ? main : INK }),
  ];
  return createGroup({ entrance: 'grow-right', ...props, children });
}

/** Consecutive tasks as bars that are drawn to scale. A task that keeps its id in another lane slides there. */
export function buildLane(axis: TimeAxis, { laneIndex, heading, startMin = 0, tasks }: Lane): Shape[] {
  const minuteWidth = AXIS_WIDTH / axis.maxDurationMin;
  const y = laneIndex * (axis.laneHeight + LANE_GAP);
  let right = AXIS_LEFT + startMin * minuteWidth;
  const bars = tasks.map((task) => {
    const width = task.durationMin * minuteWidth;
    right += width;
    return buildTaskBar({ ...task, x: right - width / 2, y }, { width: width - 2, height: axis.laneHeight });
  });
  return heading ? [{ ...heading, x: HEADING_X, y }, ...bars] : bars;
}

/** A card of 72 x 104 that shows a task's id, icon and duration, centred on (x, y). */
export function buildTaskCard({ durationMin, tone, icon, ...props }: IconTask & ShapeProps): Shape {
  const { main, bright, tint } = TONES[tone];
  const children = [
    createRect({
      id: 'card',
      width: 72,
      height: 104,
      radius: 14,
      fill: tint,
      stroke: bright,
      strokeWidth: 2,
    }),
    createLabel({ id: 'name', text: props.id, y: -37, fontSize: 17, color: main }),
    createSprite({ id: 'icon', name: icon, size: 46 }),
    createLabel({ id: 'duration', text: `${durationMin} min`, y: 37, fontSize: 18 }),
  ];
  return createGroup({ ...props, children });
}
