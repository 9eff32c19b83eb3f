import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Header } from '../../../components/header';
import { IconButton } from '../../../components/icon-button';
import { Screen } from '../../../components/screen';
import { Text } from '../../../components/text';
import { COLORS } from '../../../components/theme';
import { useNavigate } from '../../../components/use-navigate';
import { useAppSelector } from '../../../store/hooks';
import { selectNickname } from '../../../store/selectors/profile';
import { selectTotals } from '../../../store/selectors/statistics';
import { NoPracticeCard } from './no-practice-card';
import { StatisticsList } from './statistics-list';
import { TotalsGrid } from './totals-grid';

export function StatisticsScreen(): ReactElement {
  const navigate = useNavigate();
  const nickname = useAppSelector(selectNickname);
  const totals = useAppSelector(selectTotals);

  const header = (
    <Header
      title="Statistics"
      left={<IconButton icon="arrow-left-bold" label="Back" onPress={() => navigate.dismissTo('/')} />}
      right={
        <IconButton icon="gear-fill" label="Settings" onPress={() => navigate.push('/parent/settings')} />
      }
    >
      <Text variant="caption" color={COLORS.textSecondary} numberOfLines={2} maxFontSizeMultiplier={1.2}>
        {`${nickname}’s progress`}
      </Text>
    </Header>
  );

  if (totals.attemptCount === 0) {
    return (
      <Screen header={header} backgroundColor={COLORS.parentBackground}>
        <TotalsGrid totals={totals} />
        <NoPracticeCard />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      backgroundColor={COLORS.parentBackground}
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
