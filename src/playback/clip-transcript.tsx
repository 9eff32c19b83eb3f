import type { ReactElement } from 'react';

import { RichText } from '../components/rich-text';
import { getBounds, type Step } from '../scene';
import type { ClipLayout } from './clip-layout';
import { ClipStage } from './clip-stage';
import { ScenePicture } from './scene-picture';

/** A clip without audio or animation: its last picture and all its sentences. */
export function ClipTranscript({
  steps,
  layout,
}: {
  steps: readonly Step[];
  layout: ClipLayout;
}): ReactElement {
  const shapes = steps.at(-1)?.shapes ?? [];
  return (
    <>
      {shapes.length > 0 && (
        <ClipStage viewport={getBounds(shapes)} limits={layout.sceneLimits}>
          <ScenePicture shapes={shapes} {...layout.sceneLimits} />
        </ClipStage>
      )}
      {steps.map((step, stepIndex) => (
        <RichText key={stepIndex} text={step.text} style={layout.textStyle} />
      ))}
    </>
  );
}
