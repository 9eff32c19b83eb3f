import type { ClipPlan } from '../narration/plan-clip';
import { buildTimeline, getBounds, getMinStepDurationSec, listFrames } from '../scene';
import type { Bounds, Step, Track } from '../scene';
import { planTemplateClip, type NarratedTemplate } from './template-narration';

export interface Clip {
  sentences: string[];
  plan: ClipPlan;
  tracks: Track[];
  /** The union of the bounds of all frames. */
  viewport: Bounds;
}

/** Logs the error and returns null when the narration of a step is missing. */
export function buildClip(template: NarratedTemplate, steps: readonly Step[]): Clip | null {
  try {
    const segments = steps.map((step) => ({ text: step.text, minDurationSec: getMinStepDurationSec(step) }));
    const plan = planTemplateClip(template, segments);
    return {
      sentences: steps.map((step) => step.text),
      plan,
      tracks: buildTimeline(steps, plan.timings),
      viewport: getBounds(steps.flatMap(listFrames).flat()),
    };
  } catch (error) {
    console.warn(`Cannot build a clip for template ${template.id}`, error);
    return null;
  }
}
