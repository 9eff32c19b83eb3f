import { assembleClip } from '../narration/assemble-clip';
import type { ClipPlan } from '../narration/plan-clip';
import { loadTemplateAudio, type NarratedTemplate } from './template-narration';
import type { Voice } from './voice-provider';

/** Returns the MP3 data of `plan`. */
export async function assembleTemplateClip(
  template: NarratedTemplate,
  plan: ClipPlan,
  voice: Voice,
): Promise<Uint8Array> {
  return assembleClip(plan, await loadTemplateAudio(template, voice));
}
