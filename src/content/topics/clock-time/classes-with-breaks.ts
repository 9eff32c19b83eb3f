import { range } from 'es-toolkit';

import { buildCharacter } from '../../../diagrams/character';
import { MINUTES_PER_NUMERAL } from '../../../diagrams/clock';
import { formatClockTime, getTimeMin } from '../../../diagrams/clock-time';
import type { TimelineJump, TimelineMark } from '../../../diagrams/clock-timeline';
import { getItem } from '../../../domain/lists';
import {
  createSprite,
  markBlue,
  markGreen,
  markPink,
  markPurple,
  markTone,
  stackHorizontally,
  type Step,
} from '../../../scene';
import { defineTemplate } from '../../define-template';
import { buildCaptionedClock, buildClockScene } from './clock-scene';
import { buildTimeChoices, createTimeMistake } from './time-choices';

const LESSON_COUNT = 3;
const PERIOD_NAMES = [
  'The first lesson',
  'The first break',
  'The second lesson',
  'The second break',
  'The last lesson',
];

/** Lists the lessons and the breaks between them, in order. */
function listPeriods(startMin: number, lessonMin: number, breakMin: number): TimelineJump[] {
  const periods = range(LESSON_COUNT).flatMap((index): TimelineJump[] => {
    const fromMin = startMin + index * (lessonMin + breakMin);
    const toMin = fromMin + lessonMin;
    return [
      { fromMin, toMin, tone: 'pink' },
      { fromMin: toMin, toMin: toMin + breakMin, tone: 'purple' },
    ];
  });
  return periods.slice(0, -1);
}

function buildSteps(startMin: number, periods: readonly TimelineJump[]): Step[] {
  const timesMin = [startMin, ...periods.map((period) => period.toMin)];
  const namedJumps = periods.map((period, index) => ({
    ...period,
    label: index % 2 === 0 ? 'lesson' : 'break',
  }));
  const startMark: TimelineMark = { timeMin: startMin, tone: 'blue' };
  const periodSteps = periods.map((period, index): Step => {
    const isLast = index === periods.length - 1;
    const tone = isLast ? 'green' : undefined;
    const endTime = formatClockTime(period.toMin);
    const earlierMarks = periods.slice(0, index).map(({ toMin }) => ({ timeMin: toMin }));
    return {
      text: `${getItem(PERIOD_NAMES, index)} takes ${markTone(period.tone, period.toMin - period.fromMin)} minutes, so it ends at ${isLast ? markGreen(endTime) : endTime}.`,
      shapes: buildClockScene({
        timesMin,
        timeMin: period.toMin,
        marks: [startMark, ...earlierMarks, { timeMin: period.toMin, tone }],
        jumps: [...periods.slice(0, index + 1), ...namedJumps.slice(index + 1)],
        sectors: [period],
        cardTone: tone,
        syncWord: 'minutes',
      }),
    };
  });
  const jumps = namedJumps.map((jump, sequenceIndex) => ({ ...jump, sequenceIndex }));
  return [
    {
      text: `Breaks come only between lessons. So ${LESSON_COUNT} lessons have just ${LESSON_COUNT - 1} breaks.`,
      shapes: buildClockScene({
        timesMin,
        timeMin: startMin,
        marks: [startMark],
        jumps,
        sectors: [],
        cardTone: 'blue',
      }),
    },
    ...periodSteps,
  ];
}

export const classesWithBreaks = defineTemplate({
  id: 'clock-time/classes-with-breaks',
  title: 'Lessons and breaks',
  kind: 'choice',
  params: {
    hour: { min: 1, max: 4 },
    startQuarterCount: { min: 0, max: 2 },
    lessonTickCount: { min: 4, max: 8 },
    breakTickCount: { min: 1, max: 3 },
  },
  deriveModel: ({ hour, startQuarterCount, lessonTickCount, breakTickCount }) => {
    const startMin = getTimeMin(hour, startQuarterCount * 15);
    const lessonMin = lessonTickCount * MINUTES_PER_NUMERAL;
    const breakMin = breakTickCount * MINUTES_PER_NUMERAL;
    const periods = listPeriods(startMin, lessonMin, breakMin);
    const answerMin = getItem(periods, -1).toMin;
    const ascendingMistakes = [
      createTimeMistake(startMin + LESSON_COUNT * lessonMin, 'That leaves out the breaks.'),
      createTimeMistake(answerMin - breakMin, 'That counts only one break. There are two.'),
      createTimeMistake(
        answerMin + breakMin,
        'That adds a break after the last lesson. Breaks come only between lessons.',
      ),
      createTimeMistake(answerMin + breakMin + lessonMin, 'That adds an extra break and an extra lesson.'),
    ];
    // Varies the rank of answerMin among the choices.
    const mistakes = hour % 2 === 0 ? ascendingMistakes.slice(1) : ascendingMistakes.slice(0, -1);
    return { startMin, lessonMin, breakMin, periods, answerMin, mistakes };
  },
  computeAnswer: ({ answerMin }) => formatClockTime(answerMin),
  buildChoices: ({ answerMin, mistakes }) => buildTimeChoices(answerMin, mistakes),
  buildQuestion: ({ startMin, lessonMin, breakMin }) => ({
    text: `Koala has ${LESSON_COUNT} music lessons, starting at ${markBlue(formatClockTime(startMin))}. Each takes ${markPink(lessonMin)} minutes. Between one lesson and the next is a break of ${markPurple(breakMin)} minutes. What time does the last lesson end?`,
    picture: {
      shapes: stackHorizontally([
        buildCaptionedClock({ id: 'start', timeMin: startMin, caption: 'Start', tone: 'blue' }),
        [buildCharacter({ id: 'Koala', name: 'Koala', size: 68 })],
        [createSprite({ id: 'violin', name: 'violin', size: 70 })],
      ]),
      description: 'Koala with a violin, beside a clock that shows the start time.',
    },
  }),
  buildHint: ({ startMin, periods }) => buildSteps(startMin, periods).slice(0, 2),
  buildExplanation: ({ startMin, periods }) => buildSteps(startMin, periods),
  listMistakes: ({ mistakes }) => mistakes,
});
