import type { ReactElement } from 'react';

import { Text } from '../../../components/text';
import { COLORS } from '../../../components/theme';
import { TeacherCard } from '../teacher-card';

export function NoPracticeCard(): ReactElement {
  return (
    <TeacherCard pose="wave">
      <Text role="heading" variant="heading" align="center">
        No practice yet
      </Text>
      <Text variant="caption" align="center" color={COLORS.textSecondary}>
        {'Open a topic and tap “Practise”.\nCharts start with the first answer.'}
      </Text>
    </TeacherCard>
  );
}
