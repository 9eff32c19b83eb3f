import { useEffect, useEffectEvent } from 'react';

import { useFeedback } from './feedback';
import type { FeedbackEvent } from './haptics';

/** Plays the feedback of `event` once, on mount. A null event plays nothing. */
export function useInitialFeedback(event: FeedbackEvent | null): void {
  const playFeedback = useFeedback();
  const playInitialFeedback = useEffectEvent(() => {
    if (event !== null) playFeedback(event);
  });
  useEffect(() => playInitialFeedback(), []);
}
