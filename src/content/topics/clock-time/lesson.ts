import { buildPill } from '../../../diagrams/card';
import { buildCharacter } from '../../../diagrams/character';
import { buildClock, buildMinuteLabels } from '../../../diagrams/clock';
import { getTimeMin, MINUTES_PER_HOUR } from '../../../diagrams/clock-time';
import { buildVerdict } from '../../../diagrams/marks';
import {
  createSprite,
  markBlue,
  markGreen,
  markOrange,
  markPink,
  markPurple,
  stackHorizontally,
  translateShapes,
  type Shape,
} from '../../../scene';
import { buildExample } from '../../build-example';
import type { LessonScript, NarratedSection } from '../../lesson-script';
import { buildClockScene } from './clock-scene';
import {
  buildCrossingStart,
  buildCrossingSteps,
  createHourCrossing,
  getCrossingTimeline,
} from './hour-crossing';
import { story } from './lesson-story';
import { minutesBetween } from './minutes-between';
import { mirrorClock } from './mirror-clock';
import { startOrFinish } from './start-or-finish';

const LARGE_CLOCK = { id: 'large-clock', radius: 92 };

const clockAtTwo = buildClock({ ...LARGE_CLOCK, timeMin: getTimeMin(2) });
const clockAtThree = [
  ...buildClock({
    ...LARGE_CLOCK,
    timeMin: getTimeMin(3),
    sectors: [{ fromMin: 0, toMin: MINUTES_PER_HOUR, tone: 'yellow' }],
    syncWord: 'round',
  }),
  ...buildMinuteLabels({ radius: LARGE_CLOCK.radius, lastMinute: MINUTES_PER_HOUR, syncWord: 'round' }),
];
const baking = createHourCrossing({ hour: 3, firstTickCount: 4, secondTickCount: 2 }, true);

/** Centres a picture on the area that buildClockScene covers, so that the board needs no zooming out. */
function alignWithClockScene(shapes: readonly Shape[]): Shape[] {
  return translateShapes(shapes, { y: -72 });
}

const idea: NarratedSection = {
  kind: 'idea',
  steps: [
    {
      text: `The ${markBlue('short')} hand tells the hour. The ${markPink('long')} hand tells the minutes.`,
      shapes: alignWithClockScene(clockAtTwo),
    },
    {
      text: `The long hand goes round in ${markPink(60)} minutes. Then a new hour starts, from zero.`,
      shapes: alignWithClockScene(clockAtThree),
    },
    {
      text: 'So two seventy never comes! After 2:59 comes 3:00. We call that a full hour.',
      shapes: alignWithClockScene([
        ...clockAtThree,
        buildPill({ id: 'full-hour', text: '3:00', tone: 'blue', y: 32, fontSize: 22, syncWord: 'After' }),
      ]),
    },
    {
      text: `Now let us help Pig. Start at ${markBlue('2:40')}, with ${markPink(30)} minutes to go.`,
      shapes: buildCrossingStart(baking),
    },
    ...buildCrossingSteps(baking, 'The cake was ready at'),
  ],
};

const icing = createHourCrossing({ hour: 5, firstTickCount: 2, secondTickCount: 2 }, true);
const icingEnd = { ...getCrossingTimeline(icing, 2), timeMin: icing.toMin };
const icingStart = { ...icingEnd, jumps: [], timeMin: icing.fromMin };
const wrongScene = buildClockScene({
  ...icingStart,
  cardText: '510 − 450\n60 minutes?',
  cardTone: 'red',
  syncWord: 510,
});
const icingEquation = `${markOrange(10)} + ${markPurple(10)} = ${markGreen(20)}`;

const mistake: NarratedSection = {
  kind: 'mistake',
  steps: [
    {
      text: `Pig decorates a new cake from ${markBlue('4:50')} until ${markGreen('5:10')}. How many minutes is that?`,
      shapes: buildClockScene({ ...icingStart, cardTone: 'blue' }),
    },
    {
      text: 'Pig tries 510 − 450 = 60. But that is the wrong way to work with times!',
      shapes: [
        ...wrongScene,
        buildVerdict({ id: 'verdict', isCorrect: false, x: 140, y: -150, syncWord: 'wrong' }),
      ],
    },
    {
      text: `An hour has 60 minutes, not 100. So 5:00 is only ${markOrange(10)} minutes away.`,
      shapes: buildClockScene({
        ...icingEnd,
        jumps: icingEnd.jumps.slice(0, 1),
        timeMin: icing.fullHourMin,
        syncWord: 'So',
      }),
    },
    {
      text: `Then come ${markPurple(10)} more. That makes just ${markGreen(20)} minutes.`,
      shapes: buildClockScene({ ...icingEnd, cardText: icingEquation, syncWord: 'more' }),
    },
  ],
};

const party = stackHorizontally(
  [
    [buildCharacter({ id: 'Pig', name: 'Pig', size: 80, isCheering: true })],
    [
      createSprite({
        id: 'party-cake',
        name: 'birthday-cake',
        size: 130,
        entrance: 'drop',
        syncWord: 'cake',
      }),
    ],
    [buildCharacter({ id: 'Lion', name: 'Lion', size: 80, isCheering: true })],
  ],
  2,
);

const recap: NarratedSection = {
  kind: 'recap',
  steps: [
    {
      text: `Remember, the long hand goes round once in an hour. That is ${markPink(60)} minutes.`,
      frames: [alignWithClockScene(clockAtTwo)],
      shapes: alignWithClockScene(clockAtThree),
    },
    {
      text: 'Always jump to the full hour first. Then jump the minutes that are left.',
      frames: [baking.fromMin, baking.fullHourMin].map((timeMin, jumpCount) =>
        buildClockScene({ ...getCrossingTimeline(baking, jumpCount), timeMin }),
      ),
      shapes: buildClockScene({
        ...getCrossingTimeline(baking, 2),
        timeMin: baking.toMin,
        cardTone: 'green',
        syncWord: 'Then',
      }),
    },
    { text: 'This time, Pig’s cake is just right. Now it is your turn!', shapes: alignWithClockScene(party) },
  ],
};

export const lesson: LessonScript = [
  story,
  idea,
  mistake,
  buildExample(minutesBetween, { hour: 8, firstTickCount: 3, secondTickCount: 4 }),
  buildExample(startOrFinish, { hour: 6, firstTickCount: 3, secondTickCount: 2, isFinishAsked: 0 }),
  buildExample(mirrorClock, { hour: 4, minuteNumeral: 2 }),
  recap,
];
