import { buildCard } from '../../../diagrams/card';
import { buildCharacter } from '../../../diagrams/character';
import { buildClock, buildMinuteLabels, MINUTES_PER_NUMERAL } from '../../../diagrams/clock';
import { formatClockTime, getTimeMin } from '../../../diagrams/clock-time';
import { markBlue, markGreen, markPink, stackHorizontally, type Step } from '../../../scene';
import { defineTemplate } from '../../define-template';
import { buildTimeChoices, createTimeMistake } from './time-choices';

const RADIUS = 78;

function buildHourStep(hour: number, timeMin: number): Step {
  const fromMin = hour * MINUTES_PER_NUMERAL;
  return {
    text: 'The short hand tells the hour. Look for the last number it passed.',
    shapes: buildClock({
      timeMin,
      radius: RADIUS,
      sectors: [{ fromMin, toMin: fromMin + MINUTES_PER_NUMERAL, tone: 'blue' }],
    }),
  };
}

export const readClock = defineTemplate({
  id: 'clock-time/read-clock',
  title: 'Read the clock',
  kind: 'choice',
  params: { hour: { min: 1, max: 12 }, minuteNumeral: { min: 2, max: 11 } },
  deriveModel: ({ hour, minuteNumeral }) => {
    const minute = minuteNumeral * MINUTES_PER_NUMERAL;
    const swappedMin = getTimeMin(minuteNumeral, (hour % 12) * MINUTES_PER_NUMERAL);
    const mistakes = [
      createTimeMistake(getTimeMin(hour + 1, minute), 'The short hand has not reached that hour yet.'),
      createTimeMistake(getTimeMin(hour, minuteNumeral), 'For the long hand, each number is 5 more minutes.'),
      createTimeMistake(swappedMin, 'That mixes up the hands. The short hand tells the hour.'),
    ];
    return { minute, answerMin: getTimeMin(hour, minute), mistakes };
  },
  // Excludes the times at which one hand covers the other.
  satisfiesConstraint: ({ hour, minuteNumeral }) => minuteNumeral !== hour && minuteNumeral !== hour + 1,
  computeAnswer: ({ answerMin }) => formatClockTime(answerMin),
  buildChoices: ({ answerMin, mistakes }) => buildTimeChoices(answerMin, mistakes),
  buildQuestion: ({ answerMin }) => ({
    text: 'Cat looks up at the town clock. What time does it show?',
    picture: {
      shapes: stackHorizontally([
        [buildCharacter({ id: 'Cat', name: 'Cat', size: 64 })],
        buildClock({ timeMin: answerMin, radius: RADIUS }),
      ]),
      description: 'Cat beside a clock with a short hand and a long hand.',
    },
  }),
  buildHint: ({ hour, minute, answerMin }) => [
    buildHourStep(hour, answerMin),
    {
      text: 'The long hand tells the minutes. Count in fives from the top.',
      shapes: [
        ...buildClock({ timeMin: answerMin, radius: RADIUS }),
        // The labels stop before the minute hand, whose label would reveal the answer.
        ...buildMinuteLabels({
          radius: RADIUS,
          lastMinute: Math.min(10, minute - MINUTES_PER_NUMERAL),
          syncWord: 'Count',
        }),
      ],
    },
  ],
  buildExplanation: ({ hour, minute, answerMin }) => {
    const fullHourMin = getTimeMin(hour);
    const time = formatClockTime(answerMin);
    const countedClock = [
      ...buildClock({
        timeMin: answerMin,
        radius: RADIUS,
        sectors: [{ fromMin: fullHourMin, toMin: answerMin, tone: 'pink' }],
        syncWord: 'moves',
      }),
      ...buildMinuteLabels({ radius: RADIUS, lastMinute: minute, syncWord: 'fives' }),
    ];
    return [
      buildHourStep(hour, answerMin),
      {
        text: `That number is ${markBlue(hour)}, so start at ${markBlue(formatClockTime(fullHourMin))}.`,
        shapes: buildClock({ timeMin: fullHourMin, radius: RADIUS, syncWord: 'start' }),
      },
      {
        text: `Count in fives as the long hand moves. It goes ${markPink(minute)} minutes.`,
        shapes: countedClock,
      },
      {
        text: `So the time is ${markGreen(time)}.`,
        shapes: [
          ...countedClock,
          buildCard({ id: 'answer', text: time, tone: 'green', y: 125, height: 36, fontSize: 26, width: 96 }),
        ],
      },
    ];
  },
  listMistakes: ({ mistakes }) => mistakes,
});
