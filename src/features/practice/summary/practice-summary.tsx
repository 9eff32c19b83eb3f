import type { ReactElement, ReactNode } from 'react';

import { summarizeSet } from '../../../domain/practice-set';
import type { PracticeSet } from '../../../domain/records';
import { MarkRow } from './mark-row';
import { getScoreBand } from './score-band';
import { ScoreBoard } from './score-board';
import { SummaryLayout } from './summary-layout';
import { SummaryPicture } from './summary-picture';

interface PracticeSummaryProps {
  set: PracticeSet;
  title: string;
  message: string;
  hasNewStar: boolean;
  footer: ReactNode;
  /** Shown below the score. */
  children: ReactNode;
}

/** The summary of a topic set or a review: the teacher, the result of each question and the score. */
export function PracticeSummary({
  set,
  hasNewStar,
  children,
  ...layoutProps
}: PracticeSummaryProps): ReactElement {
  const summary = summarizeSet(set);
  const scoreBand = getScoreBand(summary);
  const isCelebrating = scoreBand === 'high' || scoreBand === 'perfect' || hasNewStar;
  return (
    <SummaryLayout
      {...layoutProps}
      picture={<SummaryPicture pose={isCelebrating ? 'cheer' : 'wave'} />}
      summary={summary}
      isCelebrating={isCelebrating}
    >
      {scoreBand !== 'low' && <MarkRow questions={set.questions} />}
      <ScoreBoard summary={summary} />
      {children}
    </SummaryLayout>
  );
}
