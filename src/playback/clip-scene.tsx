import { useMemo, type ReactElement } from 'react';

import { buildTimeline, getBounds, listFrames, type Step, type StepTiming } from '../scene';
import { getFitScale, type SizeLimits } from './canvas-layout';
import { ClipStage } from './clip-stage';
import { SceneView } from './scene-view';
import type { ClipPlayback } from './use-clip-playback';

interface ClipSceneProps {
  steps: readonly Step[];
  timings: readonly StepTiming[];
  playback: ClipPlayback;
  limits: SizeLimits;
}

export function ClipScene({ steps, timings, playback, limits }: ClipSceneProps): ReactElement | null {
  const shapes = useMemo(() => steps.flatMap(listFrames).flat(), [steps]);
  const viewport = useMemo(() => getBounds(shapes), [shapes]);
  const tracks = useMemo(() => buildTimeline(steps, timings), [steps, timings]);
  if (shapes.length === 0) return null;
  return (
    <ClipStage viewport={viewport} limits={limits}>
      <SceneView
        tracks={tracks}
        timeSec={playback.timeSec}
        stepIndex={playback.stepIndex}
        upcomingStepIndex={playback.upcomingStepIndex}
        viewport={viewport}
        scale={getFitScale(viewport, limits)}
      />
    </ClipStage>
  );
}
