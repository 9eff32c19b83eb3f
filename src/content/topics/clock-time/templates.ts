import type { Template } from '../../../domain/template';
import { classesWithBreaks } from './classes-with-breaks';
import { fastOrSlowClock } from './fast-or-slow-clock';
import { hoursToMinutes } from './hours-to-minutes';
import { minutesBetween } from './minutes-between';
import { mirrorClock } from './mirror-clock';
import { nextBus } from './next-bus';
import { readClock } from './read-clock';
import { startOrFinish } from './start-or-finish';

/** Ordered from easy to hard. */
export const templates: Template[] = [
  readClock,
  hoursToMinutes,
  minutesBetween,
  startOrFinish,
  classesWithBreaks,
  fastOrSlowClock,
  mirrorClock,
  nextBus,
];
