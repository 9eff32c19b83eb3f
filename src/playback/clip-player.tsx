import { useState, type ComponentProps, type ReactElement } from 'react';

import { Deferred } from '../components/deferred';
import { IconButton } from '../components/icon-button';
import { MediaFailure } from '../components/media-failure';
import { Sheet } from '../components/sheet';
import { useSafeAreaDimensions } from '../components/use-safe-area-dimensions';
import { useGuardedToggle } from '../components/use-touch-guard';
import type { ClipPlan } from '../narration/plan-clip';
import type { Step } from '../scene';
import { ClipBody } from './clip-body';
import { getClipLayout } from './clip-layout';
import { ClipTranscript } from './clip-transcript';
import { KeepAwake } from './keep-awake';
import { planSteps } from './plan-steps';
import { isPlayRequested } from './playback-session';
import type { NarratedTemplate } from './template-narration';
import { getPlayPauseAction, REPLAY_ACTION } from './transport-actions';
import { useClipPlayback } from './use-clip-playback';
import { usePreloadedPlan } from './use-preloaded-plan';

interface ClipPlayerProps extends Omit<ComponentProps<typeof Sheet>, 'headerRight' | 'children'> {
  template: NarratedTemplate;
  /** Read each time isVisible becomes true. */
  steps: readonly Step[];
  /** Loads the audio before the sheet opens. At most one ClipPlayer of a screen may set this. */
  shouldPreload?: boolean;
}

interface PlayerSheetProps extends Omit<ClipPlayerProps, 'shouldPreload'> {
  preloadedPlan: ClipPlan | null;
}

function PlayPauseButton({
  isPlaying,
  onToggle,
}: {
  isPlaying: boolean;
  onToggle: () => void;
}): ReactElement {
  const handlePress = useGuardedToggle(isPlaying, onToggle);
  return <IconButton {...getPlayPauseAction(isPlaying)} onPress={handlePress} />;
}

function PlayerSheet({ template, steps, preloadedPlan, ...sheetProps }: PlayerSheetProps): ReactElement {
  const { width, height, fontScale } = useSafeAreaDimensions();
  const layout = getClipLayout(width, height, fontScale);
  const [plan, setPlan] = useState(() => preloadedPlan ?? planSteps(template, steps));
  const playback = useClipPlayback(template, plan, sheetProps.isVisible);
  const { status, togglePlayback, playStep } = playback;
  const isPlaying = isPlayRequested(status);

  function retryClip(): void {
    if (plan) playStep(0);
    else setPlan(planSteps(template, steps));
  }

  const isPlayable = plan !== null && status !== 'failed';
  const controls = (
    <>
      <PlayPauseButton isPlaying={isPlaying} onToggle={togglePlayback} />
      <IconButton {...REPLAY_ACTION} onPress={() => playStep(0)} />
    </>
  );
  // Deferred, so that the voice does not wait for the sheet to render.
  return (
    <Deferred>
      <Sheet {...sheetProps} headerRight={isPlayable && controls}>
        {isPlayable ? (
          <ClipBody steps={steps} timings={plan.timings} playback={playback} layout={layout} />
        ) : (
          <>
            <MediaFailure layout="inline" onRetry={retryClip} />
            <ClipTranscript steps={steps} layout={layout} />
          </>
        )}
        {isPlaying && <KeepAwake />}
      </Sheet>
    </Deferred>
  );
}

/**
 * A Sheet that plays a hint or an explanation while isVisible. It renders the Sheet itself, because its
 * controls are in the Sheet's header. Each opening starts from the first step.
 */
export function ClipPlayer({ shouldPreload, ...props }: ClipPlayerProps): ReactElement | null {
  const preloadedPlan = usePreloadedPlan({ ...props, shouldPreload });
  const [{ wasVisible, openCount }, setVisibility] = useState({ wasVisible: false, openCount: 0 });
  if (props.isVisible !== wasVisible) {
    setVisibility({ wasVisible: props.isVisible, openCount: props.isVisible ? openCount + 1 : openCount });
  }
  return openCount > 0 ? <PlayerSheet key={openCount} {...props} preloadedPlan={preloadedPlan} /> : null;
}
