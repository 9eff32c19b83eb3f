import { capitalize, range } from 'es-toolkit';

import { getWeekdayName, WEEKDAYS } from '../../../diagrams/calendar-page';
import { markBlue, markGreen, markPink, type Step } from '../../../scene';
import { defineTemplate } from '../../define-template';
import { playFrames } from '../../play-frames';
import { formatCount } from '../../text';
import { buildDayList, getRelativeDayName, type DayRiddle } from './day-list';
import { buildWeekdayChoices } from './weekday-choices';

function formatSubject(offset: number): string {
  return `${capitalize(getRelativeDayName(offset))} ${offset < 0 ? 'was' : 'is'}`;
}

function formatClue({ today, knownOffset }: DayRiddle): string {
  return `${formatSubject(knownOffset)} ${markBlue(getWeekdayName(today + knownOffset))}.`;
}

function buildSteps(riddle: DayRiddle): Step[] {
  const { today, knownOffset, askedOffset } = riddle;
  const direction = Math.sign(askedOffset);
  const instruction = direction > 0 ? 'Hop forward' : 'Hop back';
  return [
    { text: `Start with the day you know. ${formatClue(riddle)}`, shapes: buildDayList(riddle, knownOffset) },
    playFrames(
      `${instruction} ${formatCount(Math.abs(knownOffset), 'day')} to find today. Today is ${markPink(getWeekdayName(today))}.`,
      range(knownOffset, 0, direction).map((offset) => buildDayList(riddle, offset + direction)),
    ),
    playFrames(
      `${instruction} ${formatCount(Math.abs(askedOffset), 'more day')}. ${formatSubject(askedOffset)} ${markGreen(getWeekdayName(today + askedOffset))}.`,
      range(0, askedOffset, direction).map((offset) => buildDayList(riddle, offset + direction)),
    ),
  ];
}

export const dayRiddle = defineTemplate({
  id: 'calendar/day-riddle',
  title: 'Yesterday and tomorrow',
  kind: 'choice',
  params: {
    today: { min: 0, max: 6 },
    pastDayCount: { min: 1, max: 2 },
    futureDayCount: { min: 1, max: 2 },
    isPastKnown: { min: 0, max: 1 },
  },
  variableWords: WEEKDAYS,
  deriveModel: ({ today, pastDayCount, futureDayCount, isPastKnown }) => {
    const knownOffset = isPastKnown ? -pastDayCount : futureDayCount;
    const askedOffset = isPastKnown ? futureDayCount : -pastDayCount;
    const mistakes = [
      {
        answer: getWeekdayName(today),
        feedback: 'That is today. Now hop from today to the day in the question.',
      },
      {
        answer: getWeekdayName(today + knownOffset + askedOffset),
        feedback: 'The day you know is not today. Find today first.',
      },
    ];
    return { knownOffset, askedOffset, answerWeekday: today + askedOffset, mistakes };
  },
  computeAnswer: ({ answerWeekday }) => getWeekdayName(answerWeekday),
  buildChoices: ({ answerWeekday, mistakes }) => buildWeekdayChoices(answerWeekday, mistakes),
  buildQuestion: (riddle) => ({
    text: `${formatClue(riddle)} What day ${riddle.askedOffset < 0 ? 'was it' : 'will it be'} ${getRelativeDayName(riddle.askedOffset)}?`,
    picture: {
      shapes: buildDayList(riddle, riddle.knownOffset),
      description: 'A list of five days with today in the middle. One day is filled in.',
    },
  }),
  buildHint: (riddle) => buildSteps(riddle).slice(0, 2),
  buildExplanation: (riddle) => buildSteps(riddle),
  listMistakes: ({ mistakes }) => mistakes,
});
