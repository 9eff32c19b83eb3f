import type { ReactElement } from 'react';

import type { Medal } from '../../art/medal-art';
import { MotiView } from '../../components/moti-view';
import { useInitialFeedback } from '../../components/use-initial-feedback';
import { SunburstArea } from '../practice/summary/summary-picture';
import { AwardPicture } from './award-picture';

const REVEAL_TRANSITION = { type: 'spring', damping: 9, stiffness: 110, mass: 1, delay: 200 } as const;

/** Plays the award feedback on mount. */
export function MedalReveal({ medal }: { medal: Medal }): ReactElement {
  useInitialFeedback('certificate');
  return (
    <SunburstArea
      renderFigure={(size) => (
        <MotiView
          from={{ scale: 0, rotate: '-35deg' }}
          animate={{ scale: 1, rotate: '0deg' }}
          transition={REVEAL_TRANSITION}
        >
          <AwardPicture award={medal} size={size} />
        </MotiView>
      )}
    />
  );
}
