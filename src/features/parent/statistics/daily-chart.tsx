import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { sum } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplayScale } from '../../../components/display-scale';
import { Text, type TextProps } from '../../../components/text';
import { COLORS, SPACING } from '../../../components/theme';
import { useLocalDate } from '../../../components/use-local-date';
import { useAppSelector } from '../../../store/hooks';
import { selectDailyCounts } from '../../../store/selectors/statistics';
import { SectionCard } from '../section-card';
import { buildLineChart, PLOT_INSET } from './chart-geometry';
import { LinePlot } from './line-plot';
import { useChartWidth } from './use-chart-width';

const Y_AXIS_WIDTH = 32;
const PLOT_HEIGHT = 132;
const DATE_LABEL_WIDTH = 80;
/** Index of the day one week before today. */
const MIDDLE_DAY_INDEX = 6;

function AxisLabel({ style, ...props }: TextProps): ReactElement {
  return (
    <Text
      color={COLORS.textSecondary}
      maxFontSizeMultiplier={1.2}
      style={[styles.axisLabel, style]}
      {...props}
    />
  );
}

export function DailyChart(): ReactElement {
  const today = useLocalDate();
  const days = useAppSelector((state) => selectDailyCounts(state, today));
  const plotWidth = useChartWidth() - Y_AXIS_WIDTH;
  const plotHeight = Math.round(PLOT_HEIGHT * useDisplayScale());

  const counts = days.map((day) => day.attemptCount);
  const dateLabels = days.map(({ localDate }) =>
    localDate === today ? 'Today' : format(parseISO(localDate), 'd MMM'),
  );
  const description = dateLabels.map((dateLabel, index) => `${dateLabel}: ${counts[index]}`).join(', ');
  const geometry = buildLineChart(counts, plotWidth, plotHeight);

  return (
    <SectionCard title="Questions per day" subtitle={`${sum(counts)} in the last ${days.length} days`}>
      <View accessible role="img" aria-label={`Line chart of questions per day. ${description}`}>
        {geometry.ticks.map(({ value, y }) => (
          <View key={value} style={[styles.tick, { top: y - PLOT_INSET }]}>
            <AxisLabel>{value}</AxisLabel>
          </View>
        ))}
        <View style={styles.plot}>
          <LinePlot geometry={geometry} width={plotWidth} height={plotHeight} />
          <View style={styles.xAxis}>
            <AxisLabel>{dateLabels[0]}</AxisLabel>
            <AxisLabel
              align="center"
              style={[styles.middleDate, { left: geometry.points[MIDDLE_DAY_INDEX]?.x }]}
            >
              {dateLabels[MIDDLE_DAY_INDEX]}
            </AxisLabel>
            <AxisLabel color={COLORS.primary}>{`Today: ${counts.at(-1)}`}</AxisLabel>
          </View>
        </View>
      </View>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  axisLabel: { fontSize: 14, lineHeight: 16 },
  tick: { position: 'absolute', height: 2 * PLOT_INSET, justifyContent: 'center' },
  plot: { marginLeft: Y_AXIS_WIDTH, gap: SPACING.xs },
  xAxis: { flexDirection: 'row', justifyContent: 'space-between' },
  middleDate: { position: 'absolute', width: DATE_LABEL_WIDTH, marginLeft: -DATE_LABEL_WIDTH / 2 },
});
