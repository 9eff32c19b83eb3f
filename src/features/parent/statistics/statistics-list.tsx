import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Deferred } from '../../../components/deferred';
import { CONTENT_COLUMN, SPACING } from '../../../components/theme';
import { catalog } from '../../../content/catalog';
import type { Unit } from '../../../content/content-schema';
import type { Totals } from '../../../store/selectors/statistics';
import { AccuracyHeading } from './accuracy-heading';
import { DailyChart } from './daily-chart';
import { NoPracticeCard } from './no-practice-card';
import { TotalsGrid } from './totals-grid';
import { UnitAccuracyChart } from './unit-accuracy-chart';
import { WeakestTopics } from './weakest-topics';

function renderUnit({ item }: { item: Unit }): ReactElement {
  return (
    <View style={styles.unit}>
      <Deferred>
        <UnitAccuracyChart unit={item} />
      </Deferred>
    </View>
  );
}

/** The first frame has only the totals, so its cost does not depend on the number of topics. */
export function StatisticsList({ totals }: { totals: Totals }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <FlatList
      tabIndex={0}
      data={catalog.units}
      renderItem={renderUnit}
      initialNumToRender={1}
      maxToRenderPerBatch={2}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
      ListHeaderComponent={
        <View style={styles.summary}>
          <TotalsGrid totals={totals} />
          <Deferred>
            {totals.attemptCount === 0 ? (
              <NoPracticeCard />
            ) : (
              <>
                <DailyChart />
                <WeakestTopics />
              </>
            )}
            <AccuracyHeading />
          </Deferred>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, paddingTop: SPACING.md },
  summary: { gap: SPACING.md },
  unit: { paddingTop: SPACING.md },
});
