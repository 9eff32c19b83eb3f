import { getItem } from '../domain/lists';
import type { Motion, Shape, Tone } from '../scene';
import { formatClockTime } from './clock-time';
import { buildNumberLine } from './number-line';

const LENGTH = 264;
/** Wide enough for the label "45 min". */
const MIN_INTERVAL_WIDTH = 52;
const JUMP_HEIGHT = 18;

export interface TimelineMark extends Motion {
  timeMin: number;
  /** Defaults to the clock time. */
  label?: string;
  tone?: Tone;
}

export interface TimelineJump extends Motion {
  fromMin: number;
  toMin: number;
  /** Defaults to the duration in minutes. */
  label?: string;
  tone: Tone;
}

export interface ClockTimeline {
  /** The 2 to 6 distinct times that any step marks. They fix the layout, so that marks keep their positions. */
  timesMin: readonly number[];
  marks: readonly TimelineMark[];
  jumps: readonly TimelineJump[];
}

/** Each interval gets MIN_INTERVAL_WIDTH plus a proportional share of the rest. timeMin must be in timesMin. */
export function getTimelineX(timesMin: readonly number[], timeMin: number): number {
  const sortedTimes = [...timesMin].sort((first, second) => first - second);
  const index = sortedTimes.indexOf(timeMin);
  if (index < 0) throw new RangeError(`timeMin ${timeMin} is not in timesMin [${timesMin.join(', ')}]`);
  const startMin = getItem(sortedTimes, 0);
  const fraction = (timeMin - startMin) / (getItem(sortedTimes, -1) - startMin);
  const proportionalLength = LENGTH - (sortedTimes.length - 1) * MIN_INTERVAL_WIDTH;
  return Math.round(index * MIN_INTERVAL_WIDTH + fraction * proportionalLength) - LENGTH / 2;
}

/** A line on y = 0, with clock times below it and jumps in minutes above it. */
export function buildClockTimeline({ timesMin, marks, jumps }: ClockTimeline): Shape[] {
  return buildNumberLine({
    id: 'timeline',
    layout: { min: -LENGTH / 2, max: LENGTH / 2, length: LENGTH },
    marks: marks.map(({ timeMin, label = formatClockTime(timeMin), ...mark }) => ({
      ...mark,
      value: getTimelineX(timesMin, timeMin),
      label,
    })),
    jumps: jumps.map(({ fromMin, toMin, label = `${Math.abs(toMin - fromMin)} min`, ...jump }) => ({
      ...jump,
      from: getTimelineX(timesMin, fromMin),
      to: getTimelineX(timesMin, toMin),
      label,
      bend: JUMP_HEIGHT,
      fontSize: timesMin.length > 4 ? 15 : 17,
    })),
  });
}
