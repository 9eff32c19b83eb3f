import { buildCard } from '../../../diagrams/card';
import { buildClock } from '../../../diagrams/clock';
import { formatClockTime } from '../../../diagrams/clock-time';
import { buildClockTimeline, type ClockTimeline, type TimelineJump } from '../../../diagrams/clock-timeline';
import { createLabel, TONES, translateShapes, type Motion, type Shape, type Tone } from '../../../scene';

const CLOCK_CENTER = { x: -84, y: -116 };
/** With more entries in timesMin, adjacent jump labels touch unless they omit the unit. */
const MAX_TIME_COUNT_WITH_UNIT = 5;

interface ClockScene extends ClockTimeline, Pick<Motion, 'syncWord'> {
  timeMin: number;
  /** The jumps that are shaded on the clock. Defaults to all of them. */
  sectors?: readonly TimelineJump[];
  /** Replaces the time on the card beside the clock. */
  cardText?: string;
  cardTone?: Tone;
}

/** A clock and a card that show timeMin, above a timeline on y = 0. */
export function buildClockScene(scene: ClockScene): Shape[] {
  const { timeMin, timesMin, marks, jumps, sectors = jumps, cardText, cardTone, syncWord } = scene;
  const unit = timesMin.length > MAX_TIME_COUNT_WITH_UNIT ? '' : ' min';
  return [
    ...translateShapes(buildClock({ timeMin, radius: 60, sectors, syncWord }), CLOCK_CENTER),
    buildCard({
      id: 'time-card',
      text: cardText ?? formatClockTime(timeMin),
      tone: cardTone,
      x: 72,
      y: CLOCK_CENTER.y,
      width: 160,
      height: 68,
      fontSize: cardText ? 22 : 40,
      syncWord,
    }),
    ...buildClockTimeline({
      timesMin,
      marks: marks.map((mark) => ({ syncWord, ...mark })),
      jumps: jumps.map((jump) => ({
        syncWord,
        label: `${Math.abs(jump.toMin - jump.fromMin)}${unit}`,
        ...jump,
      })),
    }),
  ];
}

/** A clock for a question's picture, with a caption below it. */
export function buildCaptionedClock(props: {
  id: string;
  timeMin: number;
  caption: string;
  tone: Tone;
}): Shape[] {
  const { id, timeMin, caption, tone } = props;
  return [
    ...buildClock({ id, timeMin, radius: 58 }),
    createLabel({ id: `${id}-caption`, text: caption, y: 77, fontSize: 18, color: TONES[tone].main }),
  ];
}
