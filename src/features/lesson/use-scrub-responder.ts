import { clamp } from 'es-toolkit';
import { useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

/** Limits the rate of seeks and React renders during a drag. */
const PREVIEW_INTERVAL_MS = 150;

interface ScrubOptions {
  /** Position and width of the track within the responder view. */
  trackLeft: number;
  trackWidth: number;
  durationSec: number;
  onScrub: (targetSec: number) => void;
  onScrubEnd: (targetSec: number) => void;
}

interface ScrubResponder {
  /** The time at the touch position, or null when there is no drag. */
  dragSec: SharedValue<number | null>;
  /** For a view whose children ignore touches, so that locationX is relative to that view. */
  responderProps: ViewProps;
}

export function useScrubResponder(options: ScrubOptions): ScrubResponder {
  const { trackLeft, trackWidth, durationSec, onScrub, onScrubEnd } = options;
  const dragSec = useSharedValue<number | null>(null);
  const dragRef = useRef({ trackPageX: 0, targetSec: 0, nextPreviewMs: 0 });

  function updateDrag({ nativeEvent }: GestureResponderEvent): void {
    const drag = dragRef.current;
    drag.targetSec = durationSec * clamp((nativeEvent.pageX - drag.trackPageX) / trackWidth, 0, 1);
    dragSec.set(drag.targetSec);
    if (nativeEvent.timestamp < drag.nextPreviewMs) return;
    drag.nextPreviewMs = nativeEvent.timestamp + PREVIEW_INTERVAL_MS;
    onScrub(drag.targetSec);
  }

  function startDrag(event: GestureResponderEvent): void {
    const { pageX, locationX } = event.nativeEvent;
    dragRef.current = { trackPageX: pageX - locationX + trackLeft, targetSec: 0, nextPreviewMs: 0 };
    updateDrag(event);
  }

  function endDrag(): void {
    onScrubEnd(dragRef.current.targetSec);
    dragSec.set(null);
  }

  return {
    dragSec,
    responderProps: {
      onStartShouldSetResponder: () => true,
      onResponderTerminationRequest: () => false,
      onResponderGrant: startDrag,
      onResponderMove: updateDrag,
      onResponderRelease: endDrag,
      onResponderTerminate: endDrag,
    },
  };
}
