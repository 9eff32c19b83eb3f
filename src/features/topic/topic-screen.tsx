import { useIsFocused, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { CoinBalance } from '../../components/coin-balance';
import { Header } from '../../components/header';
import { Hero, HeroHeader, useHeroLayout } from '../../components/hero';
import { IconButton } from '../../components/icon-button';
import { NotFoundScreen } from '../../components/not-found-screen';
import { SpeechBubble } from '../../components/speech-bubble';
import { Stars } from '../../components/stars';
import { Teacher } from '../../components/teacher';
import { Text } from '../../components/text';
import { COLORS, CONTENT_COLUMN, FONTS, SPACING } from '../../components/theme';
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

/** A shorter window uses the compact layout, so that the lesson tile is visible without scrolling. */
const MIN_REGULAR_HEIGHT = 780;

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
  const unfinishedSet = useAppSelector((state) => selectUnfinishedSet(state, topic.id));
  const { isScrolled, scrollProps, teacherSize } = useHeroLayout();
  const isFocused = useIsFocused();
  const isCompact = useWindowDimensions().height < MIN_REGULAR_HEIGHT;
  const bodyVariant = isCompact ? 'caption' : 'body';
  const lesson = findLesson(topic.lessonId);
  const guidance = getGuidance(progress, unfinishedSet !== undefined);

  return (
    <View style={styles.screen}>
      <HeroHeader backdropId={unit.backdropId} isScrolled={isScrolled}>
        <Header
          left={<IconButton icon="arrow-left-bold" label="Back" onPress={() => navigate.goBack()} />}
          right={<CoinBalance coinBalance={coinBalance} />}
        />
      </HeroHeader>
      <ScrollView {...scrollProps} contentContainerStyle={styles.scrollContent}>
        <Hero backdropId={unit.backdropId}>
          <View style={isCompact ? styles.teacherRow : styles.teacherColumn}>
            <Teacher pose={guidance.pose} size={teacherSize} isPaused={!isFocused} />
            <SpeechBubble tailSide={isCompact ? 'left' : 'bottom'} style={styles.bubble}>
              <Text
                variant={bodyVariant}
                align={isCompact ? 'left' : 'center'}
                maxFontSizeMultiplier={1.3}
                style={styles.bubbleText}
              >
                {guidance.message}
              </Text>
            </SpeechBubble>
          </View>
        </Hero>
        <View style={styles.content}>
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
          {lesson && (
            <LessonTile
              topic={topic}
              lesson={lesson}
              isHighlighted={guidance.nextAction === 'lesson'}
              onPress={() => navigate.push(`/lesson/${topic.id}`)}
            />
          )}
          <MasteryCard templateIds={topic.templateIds} masteredCount={progress.masteredCount} />
        </View>
      </ScrollView>
      <PracticeFooter
        topicId={topic.id}
        unmasteredCount={progress.templateCount - progress.masteredCount}
        unfinishedSet={unfinishedSet}
        isHighlighted={guidance.nextAction === 'practice'}
        onSetOpened={() => navigate.push('/practice')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.background },
  scrollContent: { flexGrow: 1 },
  teacherRow: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  teacherColumn: { flexDirection: 'column-reverse', alignItems: 'center', gap: SPACING.sm },
  bubble: { flexShrink: 1, alignSelf: 'center', maxWidth: 270 },
  bubbleText: { fontFamily: FONTS.extraBold },
  content: { ...CONTENT_COLUMN, gap: SPACING.md, marginTop: -SPACING.sm, paddingBottom: SPACING.lg },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
