import { getItem } from '../../src/domain/lists';
import { applyEasing, findStepIndex } from '../../src/scene';
import type { TimedLessonStep } from './lesson-timing';

const TRANSITION_SEC = 0.6;

/** Returns a per-step value at timeSec. It eases from the previous step's value when a step starts. */
export function getAnimatedValue(
  steps: readonly TimedLessonStep[],
  timeSec: number,
  getValue: (step: TimedLessonStep, stepIndex: number) => number,
): number {
  const stepIndex = findStepIndex(
    steps.map((step) => step.timing),
    timeSec,
  );
  const previousIndex = Math.max(0, stepIndex - 1);
  const step = getItem(steps, stepIndex);
  const from = getValue(getItem(steps, previousIndex), previousIndex);
  const to = getValue(step, stepIndex);
  const fraction = (timeSec - step.timing.startSec) / TRANSITION_SEC;
  return fraction >= 1 ? to : from + (to - from) * applyEasing('in-out', fraction);
}
