import { buildPill } from '../../../diagrams/card';
import { buildCharacter } from '../../../diagrams/character';
import { buildClock } from '../../../diagrams/clock';
import { formatClockTime } from '../../../diagrams/clock-time';
import { markBlue, markPink, stackHorizontally, type Step } from '../../../scene';
import { defineTemplate } from '../../define-template';
import { buildClockScene } from './clock-scene';
import {
  buildCrossingStart,
  buildCrossingSteps,
  createHourCrossing,
  deriveCrossingModel,
  getCrossingTimeline,
  hasValidDuration,
  type HourCrossing,
} from './hour-crossing';
import { buildTimeChoices } from './time-choices';

function describeDirection({ isForward }: HourCrossing): string {
  return isForward
    ? 'A slow clock is behind the real time, so turn it forward.'
    : 'A fast clock is ahead of the real time, so turn it back.';
}

function buildOpeningSteps(crossing: HourCrossing): Step[] {
  return [
    {
      text: `Read the clock first. It shows ${markBlue(formatClockTime(crossing.fromMin))}.`,
      shapes: buildClockScene({
        ...getCrossingTimeline(crossing, 0),
        timeMin: crossing.fromMin,
        cardTone: 'blue',
      }),
    },
    { text: describeDirection(crossing), shapes: buildCrossingStart(crossing) },
  ];
}

export const fastOrSlowClock = defineTemplate({
  id: 'clock-time/fast-or-slow-clock',
  title: 'Fast and slow clocks',
  kind: 'choice',
  params: {
    hour: { min: 3, max: 8 },
    firstTickCount: { min: 1, max: 3 },
    secondTickCount: { min: 1, max: 4 },
    isSlow: { min: 0, max: 1 },
  },
  deriveModel: (params) =>
    deriveCrossingModel(createHourCrossing(params, params.isSlow === 1), describeDirection),
  satisfiesConstraint: ({ crossing }) => hasValidDuration(crossing),
  computeAnswer: ({ answerMin }) => formatClockTime(answerMin),
  buildChoices: ({ answerMin, mistakes }) => buildTimeChoices(answerMin, mistakes),
  buildQuestion: ({ isSlow, crossing: { fromMin, durationMin } }) => {
    const adjective = isSlow ? 'slow' : 'fast';
    const mouse = [
      buildCharacter({ id: 'Mouse', name: 'Mouse', size: 64 }),
      buildPill({ id: 'offset', text: `${durationMin} min ${adjective}`, tone: 'pink', y: 26 }),
    ];
    return {
      text: `This is Mouse’s clock. It is ${markPink(durationMin)} minutes ${adjective}. What is the real time?`,
      picture: {
        shapes: stackHorizontally([mouse, buildClock({ timeMin: fromMin, radius: 76 })]),
        description: `Mouse beside a clock that shows ${formatClockTime(fromMin)}.`,
      },
    };
  },
  buildHint: ({ crossing }) => buildOpeningSteps(crossing),
  buildExplanation: ({ crossing }) => [
    ...buildOpeningSteps(crossing),
    ...buildCrossingSteps(crossing, 'The real time is'),
  ],
  listMistakes: ({ mistakes }) => mistakes,
});
