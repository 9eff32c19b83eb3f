import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../../components/icon';
import { Text } from '../../../components/text';
import { COLORS, SPACING } from '../../../components/theme';
import { findTemplateRecord } from '../../../content/catalog';
import type { Topic } from '../../../content/content-schema';
import type { TemplateStat, TemplateState } from '../../../domain/records';
import { computeAccuracy } from '../../../domain/statistics';
import { getTemplateStat } from '../../../domain/template-stat';
import type { Tone } from '../../../scene/palette';
import { useAppSelector } from '../../../store/hooks';
import { selectTemplateStats, selectTopicProgress } from '../../../store/selectors/progress';
import { IconBadge } from '../icon-badge';
import { RowText } from '../row-text';
import { SectionCard } from '../section-card';
import { formatScore } from '../statistics/accuracy-display';

const STATE_DISPLAYS: Record<TemplateState, { label: string; icon: IconName; tone: Tone }> = {
  new: { label: 'Not tried yet', icon: 'question-mark-bold', tone: 'grey' },
  struggling: { label: 'Needs help', icon: 'warning-circle-fill', tone: 'red' },
  wrong: { label: 'Try again', icon: 'arrow-clockwise-bold', tone: 'orange' },
  learning: { label: 'Learning', icon: 'plant-fill', tone: 'green' },
  mastered: { label: 'Mastered', icon: 'crown-fill', tone: 'yellow' },
};

const STATE_DEFINITIONS =
  '“Mastered” is right twice in a row without a hint. “Try again” was wrong last time, and “Needs help” was wrong even with the hint.';

function TemplateRow({ stat }: { stat: TemplateStat }): ReactElement {
  const { label, icon, tone } = STATE_DISPLAYS[stat.state];
  const title = findTemplateRecord(stat.templateId)?.title ?? '';
  const description =
    stat.tries === 0 ? label : `${label}, ${formatScore(computeAccuracy(stat.correctCount, stat.tries))}`;
  return (
    <View accessible role="listitem" aria-label={`${title}: ${description}`} style={styles.row}>
      <IconBadge icon={icon} tone={tone} size={36} />
      <RowText title={title} description={description} />
    </View>
  );
}

export function TemplateStates({ topic }: { topic: Topic }): ReactElement {
  const stats = useAppSelector(selectTemplateStats);
  const { masteredCount, templateCount } = useAppSelector((state) => selectTopicProgress(state, topic.id));
  const isTopicMastered = masteredCount === templateCount;
  return (
    <SectionCard
      title="Kinds of question"
      subtitle={
        isTopicMastered
          ? `All ${templateCount} mastered!`
          : `${masteredCount} of ${templateCount} mastered, easiest first`
      }
      headerRight={isTopicMastered && <IconBadge icon="check-circle-fill" tone="green" size={44} />}
    >
      <View role="list" aria-label="Kinds of question" style={styles.list}>
        {topic.templateIds.map((templateId) => (
          <TemplateRow key={templateId} stat={getTemplateStat(stats, templateId)} />
        ))}
      </View>
      <Text variant="footnote" color={COLORS.textSecondary}>
        {STATE_DEFINITIONS}
      </Text>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  list: {
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: COLORS.parentBorder,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
