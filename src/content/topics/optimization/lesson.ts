import { buildBracket } from '../../../diagrams/bracket';
import { buildCharacterHead } from '../../../diagrams/character';
import { buildEquation } from '../../../diagrams/equation';
import { buildVerdict } from '../../../diagrams/marks';
import { appendNote } from '../../../diagrams/note';
import {
  createSprite,
  markBlue,
  markGreen,
  markOrange,
  markPink,
  sequenceShapes,
  stackHorizontally,
  stackVertically,
} from '../../../scene';
import type { Shape, Tone } from '../../../scene';
import { buildExample } from '../../build-example';
import type { LessonScript, NarratedSection } from '../../lesson-script';
import { jobsDuringWait } from './jobs-during-wait';
import { eatTask, ending, fuelTask, packTask, story } from './lesson-story';
import { buildKitchen, type Kitchen } from './pancake-kitchen';
import { pancakesInPan } from './pancakes-in-pan';
import { riverCrossings } from './river-crossings';
import { buildLane, type Task, type TimeAxis } from './time-bars';

const slowAxis: TimeAxis = { maxDurationMin: 15, laneHeight: 64 };
const quickAxis: TimeAxis = { maxDurationMin: 8, laneHeight: 64 };
const chores = [packTask, eatTask];
const idleTask: Task = { id: 'idle', durationMin: 8, tone: 'grey', isIdle: true, syncWord: 'nothing' };
const panda = buildCharacterHead({ id: 'Panda-head', name: 'Panda', size: 46 });
const rocket = createSprite({ id: 'rocket-heading', name: 'rocket', size: 44 });

const fuelLane = buildLane(slowAxis, { laneIndex: 0, heading: rocket, tasks: [fuelTask] });
const slowPlan = [
  ...fuelLane,
  ...buildLane(slowAxis, { laneIndex: 1, heading: panda, startMin: 8, tasks: chores }),
];
const quickPlan = [...fuelLane, ...buildLane(slowAxis, { laneIndex: 1, heading: panda, tasks: chores })];
const enlargedQuickPlan = [
  ...buildLane(quickAxis, { laneIndex: 0, heading: rocket, tasks: [fuelTask] }),
  ...buildLane(quickAxis, { laneIndex: 1, heading: panda, tasks: chores }),
];
const slowSum = `${markPink(8)} + ${markBlue(3)} + ${markOrange(4)}`;

function buildTotalBracket(durationMin: number, tone: Tone): Shape[] {
  const around = buildLane(slowAxis, { laneIndex: 1, tasks: [{ id: 'total', durationMin, tone }] });
  return buildBracket({
    id: 'total',
    around,
    side: 'below',
    label: `${durationMin} minutes`,
    tone,
    fontSize: 24,
    syncWord: durationMin,
  });
}

const idea: NarratedSection = {
  kind: 'idea',
  steps: [
    {
      text: 'Draw each job as a bar. One after another, they take 15 minutes.',
      shapes: [...sequenceShapes(slowPlan), ...buildTotalBracket(15, 'red')],
    },
    {
      text: 'Look! While the pump works, Panda does nothing.',
      shapes: [
        ...buildLane(slowAxis, { laneIndex: 1, tasks: [idleTask] }),
        ...slowPlan,
        ...buildTotalBracket(15, 'red'),
      ],
    },
    {
      text: `Slide her jobs into that gap. Now everything takes just ${markGreen(8)} minutes!`,
      frames: [[...quickPlan, ...buildTotalBracket(15, 'red')]],
      shapes: [...quickPlan, ...buildTotalBracket(8, 'green')],
    },
  ],
};

const wrongSum = stackHorizontally([
  buildEquation({ id: 'wrong-sum', expression: slowSum, result: 15, tone: 'red' }),
  [buildVerdict({ id: 'verdict', isCorrect: false, syncWord: 15 })],
]);

const mistake: NarratedSection = {
  kind: 'mistake',
  steps: [
    {
      text: `Do not just add up every job, like ${slowSum} = 15.`,
      shapes: stackVertically([slowPlan, wrongSum]),
    },
    {
      text: 'Jobs that happen together share the same minutes. Count those minutes only once.',
      frames: [quickPlan],
      shapes: appendNote(enlargedQuickPlan, { text: 'The same 8 minutes', tone: 'green', syncWord: 'same' }),
    },
  ],
};

const kitchen: Kitchen = { pancakeCount: 3, panCapacity: 2 };

const recap: NarratedSection = {
  kind: 'recap',
  steps: [
    {
      text: 'Waste no time: work while you wait.',
      shapes: appendNote(sequenceShapes(enlargedQuickPlan, { emphasis: 'hop' }), {
        text: 'Work while you wait',
        syncWord: 'work',
      }),
    },
    {
      text: 'Waste no room: keep the pan or the boat full.',
      frames: [buildKitchen(kitchen, 0, [0, 1])],
      shapes: appendNote(buildKitchen(kitchen, 1, [2, 0]), { text: 'Keep it full', syncWord: 'keep' }),
    },
  ],
};

export const lesson: LessonScript = [
  story,
  idea,
  mistake,
  buildExample(jobsDuringWait, { mixMin: 3, bakeMin: 10, sweepMin: 4, readMin: 5 }),
  buildExample(pancakesInPan, { ...kitchen, sideMin: 4 }),
  buildExample(riverCrossings, { animalCount: 8, boatCapacity: 3 }),
  recap,
  ending,
];
