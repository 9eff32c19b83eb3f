import { buildCharacterHead } from '../../../diagrams/character';
import { createGroup, createLabel, createPath, createRect, TONES, WHITE, type Shape } from '../../../scene';
import { buildLane, type IconTask, type Task, type TimeAxis } from './time-bars';

export interface PiePlan {
  axis: TimeAxis;
  mix: IconTask;
  bake: IconTask;
  chores: IconTask[];
}

function buildOven(): Shape {
  const children = [
    createRect({ id: 'body', width: 40, height: 42, radius: 6, fill: TONES.grey.main }),
    createRect({ id: 'window', y: 5, width: 28, height: 20, radius: 4, fill: TONES.orange.bright }),
    createPath({ id: 'dials', data: 'M-11 -13h1M-0.5 -13h1M10 -13h1', stroke: WHITE, strokeWidth: 5 }),
  ];
  return createGroup({ id: 'oven', children });
}

export function buildPieLanes({ axis, mix, bake }: PiePlan): Shape[] {
  const bear = buildCharacterHead({ id: 'Bear', name: 'Bear', size: 44 });
  return [
    ...buildLane(axis, { laneIndex: 0, heading: bear, tasks: [mix] }),
    ...buildLane(axis, { laneIndex: 1, heading: buildOven(), startMin: mix.durationMin, tasks: [bake] }),
  ];
}

/** The chores before they are scheduled, above the lanes. */
export function buildPendingChores({ axis, chores }: PiePlan): Shape[] {
  const heading = createLabel({ id: 'to-do', text: 'to do', fontSize: 16, color: TONES.grey.main });
  return buildLane(axis, { laneIndex: -1, heading, tasks: chores });
}

/** The dashed gap in Bear's lane while the pie bakes. */
export function buildIdleGap({ axis, mix, bake }: PiePlan): Shape[] {
  const idleTask: Task = { id: 'idle', durationMin: bake.durationMin, tone: 'grey', isIdle: true };
  return buildLane(axis, { laneIndex: 0, startMin: mix.durationMin, tasks: [idleTask] });
}
