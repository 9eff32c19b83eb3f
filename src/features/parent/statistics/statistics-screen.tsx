import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../../components/icon-button';
import { Screen } from '../../../components/screen';
import { COLORS } from '../../../components/theme';
import { useNavigate } from '../../../components/use-navigate';
import { formatPossessive } from '../../../domain/nickname';
import { useAppSelector } from '../../../store/hooks';
import { selectNickname } from '../../../store/selectors/profile';
import { selectTotals } from '../../../store/selectors/statistics';
import { ParentHeader } from '../parent-header';
import { StatisticsList } from './statistics-list';

export function StatisticsScreen(): ReactElement {
  const navigate = useNavigate();
  const nickname = useAppSelector(selectNickname);
  const totals = useAppSelector(selectTotals);

  return (
    <Screen
      header={
        <ParentHeader
          title="Statistics"
          subtitle={`${formatPossessive(nickname)} progress`}
          onBack={() => navigate.dismissTo('/')}
          right={
            <IconButton icon="gear-fill" label="Settings" onPress={() => navigate.push('/parent/settings')} />
          }
        />
      }
      backgroundColor={COLORS.parentBackground}
      hasDividers
      hasBottomInset={false}
      isScrollable={false}
      contentStyle={styles.fullWidth}
    >
      <StatisticsList totals={totals} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The list centres its own content, so its scroll area extends to the screen edges.
  fullWidth: { maxWidth: '100%', paddingHorizontal: 0, paddingBottom: 0 },
});
