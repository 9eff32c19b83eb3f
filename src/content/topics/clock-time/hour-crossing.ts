import { MINUTES_PER_NUMERAL } from '../../../diagrams/clock';
import { formatClockTime, getTimeMin, MINUTES_PER_HOUR } from '../../../diagrams/clock-time';
import type { ClockTimeline, TimelineJump, TimelineMark } from '../../../diagrams/clock-timeline';
import type { Mistake } from '../../../domain/template';
import { markGreen, markOrange, markPink, markPurple, type Shape, type Step } from '../../../scene';
import { buildClockScene } from './clock-scene';
import { createTimeMistake } from './time-choices';

/** Two jumps: from fromMin to the full hour, and from there to toMin. */
export interface HourCrossing {
  isForward: boolean;
  fromMin: number;
  fullHourMin: number;
  toMin: number;
  firstJumpMin: number;
  secondJumpMin: number;
  durationMin: number;
}

/** The tick counts give the length of each jump in units of 5 minutes. */
export function createHourCrossing(
  params: { hour: number; firstTickCount: number; secondTickCount: number },
  isForward: boolean,
): HourCrossing {
  const direction = isForward ? 1 : -1;
  const fullHourMin = getTimeMin(params.hour);
  const firstJumpMin = params.firstTickCount * MINUTES_PER_NUMERAL;
  const secondJumpMin = params.secondTickCount * MINUTES_PER_NUMERAL;
  return {
    isForward,
    fromMin: fullHourMin - direction * firstJumpMin,
    fullHourMin,
    toMin: fullHourMin + direction * secondJumpMin,
    firstJumpMin,
    secondJumpMin,
    durationMin: firstJumpMin + secondJumpMin,
  };
}

/** Returns the timeline after the first jumpCount jumps. */
export function getCrossingTimeline(
  { fromMin, fullHourMin, toMin }: HourCrossing,
  jumpCount: number,
): ClockTimeline {
  const marks: TimelineMark[] = [
    { timeMin: fromMin, tone: 'blue' },
    { timeMin: fullHourMin },
    { timeMin: toMin, tone: 'green' },
  ];
  const jumps: TimelineJump[] = [
    { fromMin, toMin: fullHourMin, tone: 'orange' },
    { fromMin: fullHourMin, toMin, tone: 'purple' },
  ];
  return {
    timesMin: [fromMin, fullHourMin, toMin],
    marks: marks.slice(0, jumpCount + 1),
    jumps: jumps.slice(0, jumpCount),
  };
}

export function buildCrossingStart(crossing: HourCrossing): Shape[] {
  const cardText = `${crossing.durationMin} minutes\n${crossing.isForward ? 'forward' : 'back'}`;
  return buildClockScene({
    ...getCrossingTimeline(crossing, 0),
    timeMin: crossing.fromMin,
    cardText,
    cardTone: 'pink',
  });
}

export function buildFullHourStep(crossing: HourCrossing): Step {
  const { isForward, firstJumpMin, fullHourMin } = crossing;
  return {
    text: `First jump ${isForward ? 'forward' : 'back'} ${markOrange(firstJumpMin)} minutes to the full hour, ${formatClockTime(fullHourMin)}.`,
    shapes: buildClockScene({
      ...getCrossingTimeline(crossing, 1),
      timeMin: fullHourMin,
      syncWord: firstJumpMin,
    }),
  };
}

export function buildCrossingSteps(crossing: HourCrossing, conclusion: string): Step[] {
  const { isForward, firstJumpMin, secondJumpMin, durationMin, fullHourMin, toMin } = crossing;
  const remainder = markPurple(secondJumpMin);
  const equation = `${markPink(durationMin)} − ${markOrange(firstJumpMin)} = ${remainder}`;
  return [
    buildFullHourStep(crossing),
    {
      text: `That leaves ${equation} minutes to jump.`,
      shapes: buildClockScene({
        ...getCrossingTimeline(crossing, 1),
        timeMin: fullHourMin,
        cardText: equation,
        syncWord: durationMin,
      }),
    },
    {
      text: `Jump ${isForward ? 'forward' : 'back'} ${remainder} more minutes. ${conclusion} ${markGreen(formatClockTime(toMin))}.`,
      shapes: buildClockScene({
        ...getCrossingTimeline(crossing, 2),
        timeMin: toMin,
        cardTone: 'green',
        syncWord: 'more',
      }),
    },
  ];
}

function listCrossingMistakes(crossing: HourCrossing, directionFeedback: string): Mistake[] {
  const { isForward, fromMin, fullHourMin, toMin, durationMin } = crossing;
  const direction = isForward ? 1 : -1;
  return [
    createTimeMistake(fromMin - direction * durationMin, directionFeedback),
    createTimeMistake(
      toMin - direction * MINUTES_PER_HOUR,
      'The long hand passes the top, so the hour changes too.',
    ),
    createTimeMistake(
      fullHourMin + direction * durationMin,
      'That goes too far. The jump to the full hour already uses some of the minutes.',
    ),
  ];
}

/** Returns the model of a question whose answer is crossing.toMin. */
export function deriveCrossingModel(
  crossing: HourCrossing,
  describeDirection: (crossing: HourCrossing) => string,
): { crossing: HourCrossing; answerMin: number; mistakes: Mistake[] } {
  const mistakes = listCrossingMistakes(crossing, describeDirection(crossing));
  return { crossing, answerMin: crossing.toMin, mistakes };
}

/** Requires a duration under an hour. Excludes half an hour, for which two mistakes give the same time. */
export function hasValidDuration({ durationMin }: HourCrossing): boolean {
  return durationMin < MINUTES_PER_HOUR && durationMin !== MINUTES_PER_HOUR / 2;
}
