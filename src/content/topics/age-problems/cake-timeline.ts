import { buildArrow } from '../../../diagrams/arrow';
import { buildCharacterHead, type CharacterName } from '../../../diagrams/character';
import { createLabel, type Shape } from '../../../scene';
import { buildAgeCake } from './cake';
import { formatTime } from './candle-chart';
import { buildGuest } from './party';

const CAKE_X = { past: -106, present: 0, future: 106 };
const CAKE_SIZE = 70;
const JUMP_Y = -62;
/** The distance from a cake's candle to the end of a jump arrow. */
const JUMP_INSET = 14;

type Time = keyof typeof CAKE_X;

export interface Timeline {
  name: CharacterName;
  pastAge: number;
  yearsAgo: number;
  yearsAhead: number;
}

/** The past cake, the future cake and the labels of all three times. */
function buildTimelineEnds({ pastAge, yearsAgo, yearsAhead }: Timeline, futureAge: string | number): Shape[] {
  const labelStyle = { y: 20, fontSize: 18 };
  return [
    buildAgeCake({ id: 'past-cake', age: pastAge, tone: 'blue', x: CAKE_X.past, size: CAKE_SIZE }),
    buildAgeCake({ id: 'future-cake', age: futureAge, tone: 'green', x: CAKE_X.future, size: CAKE_SIZE }),
    createLabel({ id: 'past', text: formatTime(-yearsAgo), x: CAKE_X.past, ...labelStyle }),
    createLabel({ id: 'present', text: formatTime(0), x: CAKE_X.present, ...labelStyle }),
    createLabel({ id: 'future', text: formatTime(yearsAhead), x: CAKE_X.future, ...labelStyle }),
  ];
}

function buildJump(start: Time, end: Time, yearCount: number): Shape[] {
  const from = { x: CAKE_X[start] + JUMP_INSET, y: JUMP_Y };
  const to = { x: CAKE_X[end] - JUMP_INSET, y: JUMP_Y };
  return buildArrow({ id: `${end}-jump`, from, to, bend: 14, label: `+ ${yearCount}`, fontSize: 22 });
}

/** The character stands between the past cake and the future cake, whose age is unknown. */
export function buildQuestionTimeline(timeline: Timeline): Shape[] {
  return [
    ...buildTimelineEnds(timeline, '?'),
    ...buildArrow({ id: 'past-arrow', from: { x: -62, y: -26 }, to: { x: -36, y: -26 } }),
    ...buildGuest({ name: timeline.name, tone: 'blue', x: CAKE_X.present, size: 66 }),
    ...buildArrow({ id: 'future-arrow', from: { x: 36, y: -26 }, to: { x: 62, y: -26 } }),
  ];
}

/** Three cakes, with the character's head below that of `time`. The later ages are unknown. */
export function buildTimeline(timeline: Timeline, time: Time): Shape[] {
  const { name, pastAge, yearsAgo, yearsAhead } = timeline;
  const isPresentKnown = time !== 'past';
  const isFutureKnown = time === 'future';
  const age = pastAge + yearsAgo;
  return [
    ...buildTimelineEnds(timeline, isFutureKnown ? age + yearsAhead : '?'),
    buildAgeCake({ id: 'present-cake', age: isPresentKnown ? age : '?', tone: 'pink', size: CAKE_SIZE }),
    ...(isPresentKnown ? buildJump('past', 'present', yearsAgo) : []),
    ...(isFutureKnown ? buildJump('present', 'future', yearsAhead) : []),
    buildCharacterHead({ id: `${name}-head`, name, x: CAKE_X[time], y: 56, size: 46 }),
  ];
}
