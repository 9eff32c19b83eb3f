import type { ClipPlan } from '../narration/plan-clip';
import { getMinStepDurationSec, type Step } from '../scene';
import { planTemplateClip, type NarratedTemplate } from './template-narration';

/** Logs the error and returns null when the narration of a step is missing. */
export function planSteps(template: NarratedTemplate, steps: readonly Step[]): ClipPlan | null {
  try {
    const segments = steps.map((step) => ({ text: step.text, minDurationSec: getMinStepDurationSec(step) }));
    return planTemplateClip(template, segments);
  } catch (error) {
    console.warn(`Cannot build a clip for template ${template.id}`, error);
    return null;
  }
}
