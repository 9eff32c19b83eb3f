import { range } from 'es-toolkit';

import {
  createCircle,
  createGroup,
  createLabel,
  createPath,
  formatPoint,
  getPointOnCircle,
  INK,
  MIN_FONT_SIZE,
  TONES,
  WHITE,
} from '../scene';
import type { Motion, Shape, ShapeProps, Tone } from '../scene';

/** The minute hand takes this long from one numeral to the next. */
export const MINUTES_PER_NUMERAL = 5;

const NUMERAL_COUNT = 12;
const DEGREES_PER_MINUTE = 6;
const DEGREES_PER_NUMERAL = 30;
const CENTER = { x: 0, y: 0 };

/** The area that the minute hand sweeps between two times, given in either order and at most an hour apart. */
interface ClockSector {
  fromMin: number;
  toMin: number;
  tone: Tone;
}

/** The motion applies to the hands and the sectors. */
interface ClockProps extends Motion {
  id?: string;
  /** Minutes since midnight. */
  timeMin: number;
  /** At least 54 for a face with numerals. */
  radius: number;
  sectors?: readonly ClockSector[];
  hasNumerals?: boolean;
}

function formatSectorData({ fromMin, toMin }: ClockSector, radius: number): string {
  function formatRimPoint(timeMin: number): string {
    return formatPoint(getPointOnCircle(radius, timeMin * DEGREES_PER_MINUTE));
  }
  // Two arcs, because one SVG arc cannot draw a full circle.
  const arc = `A${radius} ${radius} 0 0 ${toMin > fromMin ? 1 : 0} `;
  const middleMin = (fromMin + toMin) / 2;
  return `M0 0L${formatRimPoint(fromMin)}${arc}${formatRimPoint(middleMin)}${arc}${formatRimPoint(toMin)}Z`;
}

function formatTickData(radius: number, length: number): string {
  const ticks = range(0, 360, DEGREES_PER_NUMERAL).map((angleDeg) => {
    const outerPoint = getPointOnCircle(radius, angleDeg);
    const innerPoint = getPointOnCircle(radius - length, angleDeg);
    return `M${formatPoint(outerPoint)}L${formatPoint(innerPoint)}`;
  });
  return ticks.join('');
}

export function buildClockNumerals({ radius, ...props }: ShapeProps & { radius: number }): Shape {
  const fontSize = Math.max(MIN_FONT_SIZE, radius / 5);
  const children = range(1, NUMERAL_COUNT + 1).map((numeral) =>
    createLabel({
      id: `numeral-${numeral}`,
      text: numeral,
      fontSize,
      ...getPointOnCircle(radius * 0.75, numeral * DEGREES_PER_NUMERAL),
    }),
  );
  return createGroup({ entrance: 'fade', ...props, origin: CENTER, children });
}

/**
 * An analogue clock centred on (0, 0), with a blue hour hand and a pink minute hand.
 * Rotations are not reduced modulo 360, so the hands sweep through the whole difference in timeMin.
 */
export function buildClock(props: ClockProps): Shape[] {
  const { id = 'clock', timeMin, radius, sectors = [], hasNumerals = true, ...motion } = props;
  const style = { origin: CENTER, entrance: 'fade' } as const;
  const rim = { ...style, stroke: TONES.purple.main };
  const movingPart = { ...style, ...motion };
  const minuteAngleDeg = timeMin * DEGREES_PER_MINUTE;
  const tickLength = radius * (hasNumerals ? 0.09 : 0.14);
  return [
    createCircle({ id: `${id}-face`, ...rim, radius, fill: WHITE, strokeWidth: 5 }),
    ...sectors.map((sector) =>
      createPath({
        id: `${id}-sector-${sector.fromMin}-${sector.toMin}`,
        ...movingPart,
        data: formatSectorData(sector, radius - 2.5),
        fill: TONES[sector.tone].bright,
        opacity: 0.45,
      }),
    ),
    createPath({ id: `${id}-ticks`, ...rim, data: formatTickData(radius, tickLength), strokeWidth: 2 }),
    ...(hasNumerals ? [buildClockNumerals({ id: `${id}-numerals`, radius })] : []),
    createPath({
      id: `${id}-hour-hand`,
      ...movingPart,
      data: `M0 0V${-Math.round(radius * 0.4)}`,
      stroke: TONES.blue.main,
      strokeWidth: 3 + radius / 20,
      rotation: minuteAngleDeg / NUMERAL_COUNT,
    }),
    createPath({
      id: `${id}-minute-hand`,
      ...movingPart,
      data: `M0 0V${-Math.round(radius * 0.62)}`,
      stroke: TONES.pink.main,
      strokeWidth: 2 + radius / 40,
      rotation: minuteAngleDeg,
    }),
    createCircle({ id: `${id}-pin`, ...style, radius: 2 + radius / 25, fill: INK }),
  ];
}

/** A clock without numerals as one shape, which flips over when isMirrored changes. */
export function buildFlippableClock(
  props: ShapeProps & { timeMin: number; radius: number; isMirrored: boolean },
): Shape {
  const { timeMin, radius, isMirrored } = props;
  const children = buildClock({ timeMin, radius, hasNumerals: false });
  return createGroup({ ...props, origin: CENTER, scaleX: isMirrored ? -1 : 1, children });
}

/** The labels 5, 10, 15 and so on up to lastMinute, entering one by one around a clock of this radius. */
export function buildMinuteLabels({
  radius,
  lastMinute,
  ...motion
}: Motion & { radius: number; lastMinute: number }): Shape[] {
  return range(MINUTES_PER_NUMERAL, lastMinute + 1, MINUTES_PER_NUMERAL).map((minute, sequenceIndex) =>
    createLabel({
      id: `minute-${minute}`,
      text: minute,
      fontSize: 16,
      color: TONES.pink.main,
      ...getPointOnCircle(radius + 16, minute * DEGREES_PER_MINUTE),
      ...motion,
      sequenceIndex,
    }),
  );
}
