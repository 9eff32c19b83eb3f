import { noop } from 'es-toolkit';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import type { ClipPlan } from '../narration/plan-clip';
import type { Step } from '../scene';
import { assembleTemplateClip } from './assemble-template-clip';
import { planSteps } from './plan-steps';
import type { NarratedTemplate } from './template-narration';
import { useIsInBackground } from './use-is-in-background';
import { useVoice } from './voice-provider';

/** Longer than the entrance of a question or a result, and than the exit of a sheet. */
export const CLIP_PRELOAD_DELAY_MS = 600;

interface PreloadOptions {
  template: NarratedTemplate;
  steps: readonly Step[];
  shouldPreload?: boolean;
  isVisible: boolean;
}

/**
 * Loads the audio of a closed clip into the standby player. Returns the plan, which is the clip's preloadKey,
 * or null when `steps` has not been planned.
 */
export function usePreloadedPlan({
  template,
  steps,
  shouldPreload = false,
  isVisible,
}: PreloadOptions): ClipPlan | null {
  const voice = useVoice();
  const isFocused = useIsFocused();
  const isInBackground = useIsInBackground();
  const isEnabled = shouldPreload && isFocused && !isInBackground;
  const [plannedClip, setPlannedClip] = useState<{ steps: readonly Step[]; plan: ClipPlan } | null>(null);

  useEffect(() => {
    if (!isEnabled || isVisible) return undefined;
    const timeoutId = setTimeout(() => {
      const plan = planSteps(template, steps);
      if (!plan) return;
      setPlannedClip({ steps, plan });
      const assembleAudio = (): Promise<Uint8Array> => assembleTemplateClip(template, plan, voice);
      // Opening the clip repeats a failed load and reports the error.
      voice.channel.preloadClip({ preloadKey: plan, assembleAudio }).catch(noop);
    }, CLIP_PRELOAD_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isEnabled, isVisible, template, steps, voice]);

  // A separate effect, because the preloaded clip must remain when isVisible becomes true.
  useEffect(() => (isEnabled ? () => voice.channel.cancelPreload() : undefined), [isEnabled, voice]);

  return plannedClip?.steps === steps ? plannedClip.plan : null;
}
