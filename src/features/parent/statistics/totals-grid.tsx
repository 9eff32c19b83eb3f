import type { ReactElement } from 'react';

import type { Totals } from '../../../store/selectors/statistics';
import { TotalTile, TotalTileList } from '../total-tile';
import { formatPercent } from './accuracy-display';

export function TotalsGrid({ totals }: { totals: Totals }): ReactElement {
  return (
    <TotalTileList label="Totals">
      <TotalTile
        icon="play-circle-fill"
        tone="purple"
        label="Lessons watched"
        value={totals.watchedLessonCount}
        suffix={` of ${totals.lessonCount}`}
      />
      <TotalTile icon="list-checks-bold" tone="blue" label="Questions answered" value={totals.attemptCount} />
      <TotalTile icon="target-bold" tone="green" label="Accuracy" value={formatPercent(totals)} />
      <TotalTile icon="coins-fill" tone="yellow" label="Coins earned" value={totals.coinsEarned} />
    </TotalTileList>
  );
}
