import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '../../../components/card';
import { Text } from '../../../components/text';
import { FONTS, SPACING } from '../../../components/theme';
import { TopicPicture } from '../../../components/topic-picture';
import type { Topic } from '../../../content/content-schema';
import { TONES } from '../../../scene/palette';
import { IconBadge } from '../icon-badge';
import type { StatusRowProps } from '../status-row';

const PICTURE_HEIGHT_FRACTION = 0.13;

function Paragraph({ icon, tone, title, description }: StatusRowProps): ReactElement {
  return (
    <View style={styles.paragraph}>
      <View style={styles.titleRow}>
        <IconBadge icon={icon} tone={tone} size={28} />
        <Text role="heading" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text variant="caption">{description}</Text>
    </View>
  );
}

export function IdeaCard({ topic }: { topic: Topic }): ReactElement {
  const pictureHeight = PICTURE_HEIGHT_FRACTION * useWindowDimensions().height;
  return (
    <Card variant="parent" style={styles.card}>
      <View style={[styles.banner, { backgroundColor: TONES[topic.tone].tint }]}>
        <TopicPicture topic={topic} style={{ height: pictureHeight }} />
      </View>
      <Paragraph icon="puzzle-piece-fill" tone="purple" title="The idea" description={topic.idea} />
      <Paragraph
        icon="warning-circle-fill"
        tone="orange"
        title="The classic mistake"
        description={topic.classicMistake}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: 0, paddingBottom: SPACING.lg, overflow: 'hidden' },
  banner: { alignItems: 'center' },
  paragraph: { gap: SPACING.xs, paddingHorizontal: SPACING.lg },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1, fontFamily: FONTS.black },
});
