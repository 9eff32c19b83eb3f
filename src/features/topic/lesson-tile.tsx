import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BUTTON_COLORS } from '../../components/button-variants';
import { PressableCard } from '../../components/card';
import { useDisplayScale } from '../../components/display-scale';
import { Icon } from '../../components/icon';
import { ProgressBar } from '../../components/progress-bar';
import { Text } from '../../components/text';
import { COLORS, SPACING } from '../../components/theme';
import { TopicPicture } from '../../components/topic-picture';
import type { Lesson, Topic } from '../../content/content-schema';
import { useAppSelector } from '../../store/hooks';
import { selectLessonProgress } from '../../store/selectors/progress';

interface LessonTileProps {
  topic: Topic;
  lesson: Lesson;
  isHighlighted: boolean;
  onPress: () => void;
}

function formatDuration(durationSec: number): string {
  const minuteCount = Math.floor(durationSec / 60);
  const secondCount = durationSec % 60;
  return secondCount === 0 ? `${minuteCount} min` : `${minuteCount} min ${secondCount} s`;
}

function formatStatus(isWatched: boolean, positionSec: number): string {
  if (isWatched) return 'Watched';
  return positionSec > 0 ? 'Started' : 'Not watched';
}

export function LessonTile({ topic, lesson, isHighlighted, onPress }: LessonTileProps): ReactElement {
  const progress = useAppSelector((state) => selectLessonProgress(state, lesson.id));
  const displayScale = useDisplayScale();
  const isWatched = progress?.watched ?? false;
  const positionSec = progress?.lastPositionSec ?? 0;
  const duration = formatDuration(lesson.durationSec);
  const status = formatStatus(isWatched, positionSec);
  const colors = BUTTON_COLORS[isHighlighted ? 'primary' : 'secondary'];

  return (
    <PressableCard
      aria-label={`Lesson, ${duration}, ${status}`}
      colors={colors}
      onPress={onPress}
      faceStyle={styles.face}
    >
      <View aria-hidden style={styles.row}>
        <TopicPicture topic={topic} lessonWatched={isWatched} style={styles.picture} />
        <View style={styles.details}>
          <Text variant="heading" color={isHighlighted ? colors.content : COLORS.text}>
            Lesson
          </Text>
          <Text
            variant="caption"
            color={isHighlighted ? colors.content : COLORS.textSecondary}
            maxFontSizeMultiplier={1.3}
          >
            {duration}
          </Text>
          <Text variant="label" color={isWatched ? COLORS.correct : colors.content}>
            {status}
          </Text>
        </View>
        <Icon name="play-circle-fill" size={52 * displayScale} color={colors.content} />
      </View>
      {positionSec > 0 && (
        <ProgressBar
          label="Lesson progress"
          progress={positionSec / lesson.durationSec}
          color={COLORS.gold}
          style={{ backgroundColor: colors.edge }}
        />
      )}
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  face: { gap: SPACING.md, padding: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  picture: { width: '38%', aspectRatio: 1.45, marginRight: SPACING.md },
  details: { flex: 1 },
});
