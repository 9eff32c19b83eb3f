import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/card';
import { useDisplayScale } from '../../components/display-scale';
import { Icon, type IconName } from '../../components/icon';
import { Text } from '../../components/text';
import { COLORS, SPACING } from '../../components/theme';
import type { TemplateState } from '../../domain/records';
import { getTemplateStat } from '../../domain/template-stat';
import { useAppSelector } from '../../store/hooks';
import { selectTemplateStats } from '../../store/selectors/progress';

const CELL_HEIGHT = 40;

interface StateGroup {
  label: string;
  states: TemplateState[];
  icon: IconName;
  color: string;
  backgroundColor: string;
}

/** In display order. */
const STATE_GROUPS: StateGroup[] = [
  {
    label: 'Mastered',
    states: ['mastered'],
    icon: 'crown-fill',
    color: '#B87A00',
    backgroundColor: COLORS.goldTint,
  },
  {
    label: 'Learning',
    states: ['learning'],
    icon: 'plant-fill',
    color: COLORS.correct,
    backgroundColor: COLORS.correctTint,
  },
  {
    label: 'Try again',
    states: ['wrong', 'struggling'],
    icon: 'arrow-clockwise-bold',
    color: COLORS.wrong,
    backgroundColor: COLORS.wrongTint,
  },
  {
    label: 'New',
    states: ['new'],
    icon: 'question-mark-bold',
    color: COLORS.textSecondary,
    backgroundColor: COLORS.disabled,
  },
];

interface MasteryCardProps {
  templateIds: string[];
  masteredCount: number;
}

export function MasteryCard({ templateIds, masteredCount }: MasteryCardProps): ReactElement {
  const stats = useAppSelector(selectTemplateStats);
  const displayScale = useDisplayScale();
  const groups = STATE_GROUPS.map((group) => ({
    ...group,
    memberIds: templateIds.filter((id) => group.states.includes(getTemplateStat(stats, id).state)),
  })).filter(({ memberIds }) => memberIds.length > 0);
  const summary = groups.map(({ label, memberIds }) => `${label}: ${memberIds.length}`).join(', ');

  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="button">
          Your puzzles
        </Text>
        <Text variant="caption" color={COLORS.textSecondary}>
          {masteredCount} of {templateIds.length} mastered
        </Text>
      </View>
      <View accessible role="img" aria-label={summary} style={styles.cellRow}>
        {groups.flatMap(({ memberIds, icon, color, backgroundColor }) =>
          memberIds.map((templateId) => (
            <View
              key={templateId}
              style={[styles.cell, { height: CELL_HEIGHT * displayScale, backgroundColor }]}
            >
              <Icon name={icon} size={22 * displayScale} color={color} />
            </View>
          )),
        )}
      </View>
      {groups.length > 1 && (
        <View aria-hidden style={styles.legend}>
          {groups.map(({ label, icon, color }) => (
            <View key={label} style={styles.legendItem}>
              <Icon name={icon} size={14 * displayScale} color={color} />
              <Text variant="footnote" color={COLORS.textSecondary}>
                {label}
              </Text>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: 14 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  cellRow: { flexDirection: 'row', gap: SPACING.xs },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: 10 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
