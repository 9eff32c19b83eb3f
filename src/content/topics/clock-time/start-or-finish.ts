import { buildCard, buildPill } from '../../../diagrams/card';
import { formatClockTime } from '../../../diagrams/clock-time';
import { createSprite, markBlue, markPink, stackHorizontally, type Step } from '../../../scene';
import { defineTemplate } from '../../define-template';
import { buildCaptionedClock } from './clock-scene';
import {
  buildCrossingStart,
  buildCrossingSteps,
  buildFullHourStep,
  createHourCrossing,
  deriveCrossingModel,
  hasValidDuration,
  type HourCrossing,
} from './hour-crossing';
import { buildTimeChoices } from './time-choices';

function describeDirection({ isForward }: HourCrossing): string {
  return isForward
    ? 'The pie comes out later, so turn the clock forward.'
    : 'The pie went in earlier, so turn the clock back.';
}

function buildDirectionStep(crossing: HourCrossing): Step {
  return { text: describeDirection(crossing), shapes: buildCrossingStart(crossing) };
}

export const startOrFinish = defineTemplate({
  id: 'clock-time/start-or-finish',
  title: 'Start and finish times',
  kind: 'choice',
  params: {
    hour: { min: 2, max: 11 },
    firstTickCount: { min: 1, max: 6 },
    secondTickCount: { min: 1, max: 8 },
    isFinishAsked: { min: 0, max: 1 },
  },
  deriveModel: (params) =>
    deriveCrossingModel(createHourCrossing(params, params.isFinishAsked === 1), describeDirection),
  satisfiesConstraint: ({ crossing }) => hasValidDuration(crossing),
  computeAnswer: ({ answerMin }) => formatClockTime(answerMin),
  buildChoices: ({ answerMin, mistakes }) => buildTimeChoices(answerMin, mistakes),
  buildQuestion: ({ crossing: { isForward, fromMin, durationMin } }) => {
    const time = markBlue(formatClockTime(fromMin));
    const clock = buildCaptionedClock({
      id: 'known',
      timeMin: fromMin,
      caption: isForward ? 'In' : 'Out',
      tone: 'blue',
    });
    const pie = [
      createSprite({ id: 'pie', name: 'pie', size: 64 }),
      buildPill({ id: 'duration', text: `${durationMin} min`, tone: 'pink', y: 48 }),
    ];
    const slot = [
      buildCard({
        id: 'unknown',
        text: isForward ? 'Out\n?' : 'In\n?',
        tone: 'green',
        isSlot: true,
        width: 76,
        height: 76,
        fontSize: 22,
      }),
    ];
    return {
      text: isForward
        ? `A pie goes into the oven at ${time}. It bakes for ${markPink(durationMin)} minutes. What time does it come out?`
        : `A pie baked for ${markPink(durationMin)} minutes. It came out of the oven at ${time}. What time did it go in?`,
      picture: {
        shapes: stackHorizontally(isForward ? [clock, pie, slot] : [slot, pie, clock]),
        description: 'A pie between a clock and a missing time.',
      },
    };
  },
  buildHint: ({ crossing }) => [buildDirectionStep(crossing), buildFullHourStep(crossing)],
  buildExplanation: ({ crossing }) => [
    buildDirectionStep(crossing),
    ...buildCrossingSteps(crossing, crossing.isForward ? 'The pie comes out at' : 'The pie went in at'),
  ],
  listMistakes: ({ mistakes }) => mistakes,
});
