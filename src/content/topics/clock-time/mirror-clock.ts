import { buildCard } from '../../../diagrams/card';
import { buildCharacter } from '../../../diagrams/character';
import {
  buildClockNumerals,
  buildFlippableClock,
  buildMinuteLabels,
  MINUTES_PER_NUMERAL,
} from '../../../diagrams/clock';
import { formatClockTime, getTimeMin, MINUTES_PER_HOUR } from '../../../diagrams/clock-time';
import { buildMirrorLine } from '../../../diagrams/rigid-motion';
import {
  createPath,
  createRect,
  markBlue,
  markGreen,
  markPink,
  scaleShapes,
  stackHorizontally,
  TONES,
  WHITE,
} from '../../../scene';
import type { Shape, Step } from '../../../scene';
import { defineTemplate } from '../../define-template';
import { buildTimeChoices, createTimeMistake } from './time-choices';

const RADIUS = 74;

function buildReflection(timeMin: number): Shape[] {
  return [
    createRect({
      id: 'mirror',
      width: 216,
      height: 172,
      radius: 28,
      fill: TONES.blue.tint,
      stroke: TONES.yellow.bright,
      strokeWidth: 8,
    }),
    createPath({
      id: 'glint',
      data: 'M-96 -48L-72 -72M-96 -32L-80 -48M72 72L96 48',
      stroke: WHITE,
      strokeWidth: 5,
    }),
    buildFlippableClock({ id: 'mirror-clock', timeMin, radius: RADIUS, isMirrored: true }),
  ];
}

function buildMirrorStep(timeMin: number): Step {
  return {
    text: 'A mirror swaps left and right. The top and bottom stay where they are.',
    shapes: [
      ...buildReflection(timeMin),
      buildMirrorLine({ id: 'axis', orientation: 'vertical', length: 164, syncWord: 'swaps' }),
    ],
  };
}

function buildFlipStep(timeMin: number): Step {
  return {
    text: 'So flip the picture back to see the real clock.',
    shapes: [
      buildFlippableClock({
        id: 'mirror-clock',
        timeMin,
        radius: RADIUS,
        isMirrored: false,
        syncWord: 'back',
      }),
      buildMirrorLine({ id: 'axis', orientation: 'vertical', length: 164 }),
    ],
  };
}

export const mirrorClock = defineTemplate({
  id: 'clock-time/mirror-clock',
  title: 'Clock in the mirror',
  kind: 'choice',
  params: { hour: { min: 1, max: 11 }, minuteNumeral: { min: 1, max: 11 } },
  deriveModel: ({ hour, minuteNumeral }) => {
    const minute = minuteNumeral * MINUTES_PER_NUMERAL;
    const mirroredHour = 11 - hour;
    const mirroredMinute = MINUTES_PER_HOUR - minute;
    const mistakes = [
      createTimeMistake(
        getTimeMin(mirroredHour, mirroredMinute),
        'That is how it looks in the mirror. Flip it back first.',
      ),
      createTimeMistake(getTimeMin(hour, mirroredMinute), 'The long hand swaps sides too.'),
      createTimeMistake(getTimeMin(mirroredHour, minute), 'The short hand swaps sides too.'),
    ];
    return { minute, answerMin: getTimeMin(hour, minute), mistakes };
  },
  // Excludes a minute hand on the mirror axis, and the times at which one hand covers the other.
  satisfiesConstraint: ({ hour, minuteNumeral }) => ![6, hour, hour + 1].includes(minuteNumeral),
  computeAnswer: ({ answerMin }) => formatClockTime(answerMin),
  buildChoices: ({ answerMin, mistakes }) => buildTimeChoices(answerMin, mistakes),
  buildQuestion: ({ answerMin }) => ({
    text: 'Lion sees this clock in a mirror. What is the real time?',
    picture: {
      shapes: stackHorizontally([
        [buildCharacter({ id: 'Lion', name: 'Lion', size: 70 })],
        scaleShapes(buildReflection(answerMin), 0.88),
      ]),
      description: 'Lion looks at a mirror that shows a clock with no numbers.',
    },
  }),
  buildHint: ({ answerMin }) => [buildMirrorStep(answerMin), buildFlipStep(answerMin)],
  buildExplanation: ({ hour, minute, answerMin }) => {
    const time = formatClockTime(answerMin);
    const clock = [
      buildFlippableClock({ id: 'mirror-clock', timeMin: answerMin, radius: RADIUS, isMirrored: false }),
      buildClockNumerals({ id: 'numerals', radius: RADIUS - 3 }),
    ];
    const countedClock = [...clock, ...buildMinuteLabels({ radius: RADIUS, lastMinute: minute })];
    return [
      buildMirrorStep(answerMin),
      buildFlipStep(answerMin),
      {
        text: `Put the numbers on. The last number the short hand passed is ${markBlue(hour)}.`,
        shapes: clock,
      },
      { text: `Count in fives to the long hand: ${markPink(minute)} minutes.`, shapes: countedClock },
      {
        text: `The real time is ${markGreen(time)}.`,
        shapes: [
          ...countedClock,
          buildCard({ id: 'answer', text: time, tone: 'green', y: 121, height: 36, fontSize: 26, width: 96 }),
        ],
      },
    ];
  },
  listMistakes: ({ mistakes }) => mistakes,
});
