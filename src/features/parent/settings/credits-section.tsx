import type { ReactElement } from 'react';

import { IconBadge } from '../icon-badge';
import { RowText } from '../row-text';
import { SectionCard } from '../section-card';

/** A summary of CREDITS.md. */
const CREDITS = [
  {
    title: 'Voice',
    description:
      'CMU ARCTIC SLT HTS by Carnegie Mellon University and Nagoya Institute of Technology, through Festival and hts_engine',
  },
  { title: 'Pictures', description: 'Fluent Emoji by Microsoft (MIT)' },
  { title: 'Icons', description: 'Phosphor Icons (MIT)' },
  { title: 'Typeface', description: 'Nunito (SIL Open Font License)' },
  { title: 'Sound effects', description: 'uisfx (CC0)' },
];

export function CreditsSection(): ReactElement {
  return (
    <SectionCard title="Credits" headerLeft={<IconBadge icon="heart-fill" tone="pink" />}>
      {CREDITS.map((credit) => (
        <RowText key={credit.title} {...credit} />
      ))}
    </SectionCard>
  );
}
