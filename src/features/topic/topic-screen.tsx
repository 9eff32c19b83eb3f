import { useLocalSearchParams } from 'expo-router';
import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CoinBalance } from '../../components/coin-balance';
import { HeroScreen, useIsHeroCompact } from '../../components/hero-screen';
import { MediaFailure } from '../../components/media-failure';
import { NotFoundScreen } from '../../components/not-found-screen';
import { Stars } from '../../components/stars';
import { Text } from '../../components/text';
import { COLORS, SPACING } from '../../components/theme';
import { useNavigate } from '../../components/use-navigate';
import { findLesson, findTopic, findUnit } from '../../content/catalog';
import type { Topic, Unit } from '../../content/content-schema';
import { useAppSelector } from '../../store/hooks';
import { selectUnfinishedSet } from '../../store/selectors/practice';
import { selectCoinBalance } from '../../store/selectors/profile';
import { selectTopicProgress } from '../../store/selectors/progress';
import { getGuidance } from './guidance';
import { LessonTile } from './lesson-tile';
import { MasteryCard } from './mastery-card';
import { PracticeFooter } from './practice-footer';

export function TopicScreen(): ReactElement {
  const { topicId } = useLocalSearchParams<{ topicId: string }>();
  const topic = findTopic(topicId);
  const unit = topic && findUnit(topic.unitId);
  return topic && unit ? <TopicDetails topic={topic} unit={unit} /> : <NotFoundScreen />;
}

function TopicDetails({ topic, unit }: { topic: Topic; unit: Unit }): ReactElement {
  const navigate = useNavigate();
  const coinBalance = useAppSelector(selectCoinBalance);
  const progress = useAppSelector((state) => selectTopicProgress(state, topic.id));
  const storedSet = useAppSelector((state) =>
    selectUnfinishedSet(state, { kind: 'topic', topicId: topic.id }),
  );
  // Only the start of a set is deferred, so that this screen does not change before the navigation renders.
  const unfinishedSet = useDeferredValue(storedSet !== undefined) ? storedSet : undefined;
  const isCompact = useIsHeroCompact();
  const bodyVariant = isCompact ? 'caption' : 'body';
  const lesson = findLesson(topic.lessonId);
  const guidance = getGuidance(progress, unfinishedSet !== undefined);
  const openLesson = (): void => navigate.push(`/lesson/${topic.id}`);

  return (
    <HeroScreen
      backdropId={unit.backdropId}
      pose={guidance.pose}
      message={guidance.message}
      onBack={() => navigate.goBack()}
      headerRight={<CoinBalance coinBalance={coinBalance} />}
      footer={
        <PracticeFooter
          topicId={topic.id}
          unmasteredCount={progress.templateCount - progress.masteredCount}
          unfinishedSet={unfinishedSet}
          isHighlighted={guidance.nextAction === 'practice'}
          onSetOpened={() => navigate.push('/practice')}
        />
      }
    >
      <View>
        <View style={styles.titleRow}>
          <Text role="heading" variant={isCompact ? 'heading' : 'title'} style={styles.title}>
            {topic.title}
          </Text>
          <Stars starCount={progress.starCount} size={26} />
        </View>
        <Text variant={bodyVariant} color={COLORS.textSecondary}>
          {topic.tagline}
        </Text>
      </View>
      {lesson ? (
        <LessonTile
          topic={topic}
          lesson={lesson}
          isHighlighted={guidance.nextAction === 'lesson'}
          onPress={openLesson}
        />
      ) : (
        <MediaFailure layout="inline" onRetry={openLesson} />
      )}
      <MasteryCard templateIds={topic.templateIds} masteredCount={progress.masteredCount} />
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
