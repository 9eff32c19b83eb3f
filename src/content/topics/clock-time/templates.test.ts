import { addMinutes, differenceInMinutes, format } from 'date-fns';
import { range } from 'es-toolkit';

import { describeSolvers } from '../../../../test/describe-solvers';
import { getShape } from '../../../scene';
import { templates } from './templates';

function createTime(hour, minute) {
  return new Date(2027, 0, 15, hour, minute);
}

function formatTime(time) {
  return format(time, 'h:mm');
}

const ALL_TIMES = range(0, 720, 5).map((minute) => createTime(0, minute));

function listTimesOnClock(shapes, scaleX = 1) {
  function getAngleDeg(id) {
    return (((scaleX * getShape(shapes, id).rotation) % 360) + 360) % 360;
  }
  return ALL_TIMES.filter(
    (time) =>
      time.getMinutes() * 6 === getAngleDeg('clock-minute-hand') &&
      time.getHours() === Math.floor(getAngleDeg('clock-hour-hand') / 30),
  );
}

describeSolvers(templates, {
  'read-clock': ({ question }) => listTimesOnClock(question.picture.shapes).map(formatTime),

  'hours-to-minutes': ({ numbers: [hourCount, minuteCount] }) => [
    differenceInMinutes(createTime(hourCount, minuteCount), createTime(0, 0)),
  ],

  'minutes-between': ({ numbers: [startHour, startMinute, endHour, endMinute] }) => [
    differenceInMinutes(createTime(endHour, endMinute), createTime(startHour, startMinute)),
  ],

  'start-or-finish': ({ text }) => {
    const durationMin = Number(text.match(/(\d+) minutes/)[1]);
    const [knownTime] = text.match(/\d+:\d+/);
    const intervals = ALL_TIMES.map((start) => ({ start, end: addMinutes(start, durationMin) }));
    const [knownKey, askedKey] = text.includes('came out') ? ['end', 'start'] : ['start', 'end'];
    const [hour, minute] = knownTime.split(':').map(Number);
    return intervals
      .filter((interval) => interval[knownKey].getTime() === createTime(hour, minute).getTime())
      .map((interval) => formatTime(interval[askedKey]));
  },

  'classes-with-breaks': ({ numbers: [lessonCount, hour, minute, lessonMin, breakMin] }) => {
    let time = createTime(hour, minute);
    for (const lessonIndex of range(lessonCount)) {
      if (lessonIndex > 0) time = addMinutes(time, breakMin);
      time = addMinutes(time, lessonMin);
    }
    return [formatTime(time)];
  },

  'fast-or-slow-clock': ({ text, numbers: [offsetMin], question }) => {
    const [shownTime] = listTimesOnClock(question.picture.shapes);
    const leadMin = text.includes('fast') ? offsetMin : -offsetMin;
    return ALL_TIMES.filter((time) => differenceInMinutes(shownTime, time) === leadMin).map(formatTime);
  },

  'mirror-clock': ({ question }) => {
    const { drawing, scaleX } = getShape(question.picture.shapes, 'mirror-clock');
    return listTimesOnClock(drawing.children, -Math.sign(scaleX)).map(formatTime);
  },

  'next-bus': ({ numbers: [firstHour, firstMinute, intervalMin, arrivalHour, arrivalMinute] }) => {
    const arrival = createTime(arrivalHour, arrivalMinute);
    let departure = createTime(firstHour, firstMinute);
    while (departure < arrival) departure = addMinutes(departure, intervalMin);
    return [differenceInMinutes(departure, arrival)];
  },
});
