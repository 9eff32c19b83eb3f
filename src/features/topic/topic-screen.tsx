import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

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
      <ScrollView {...scrollProps}>
        <Hero backdropId={unit.backdropId}>
          <View style={styles.teacherRow}>
            <Teacher pose={guidance.pose} size={teacherSize} />
            <SpeechBubble tailSide="left" style={styles.bubble}>
              <Text variant="caption" style={styles.bubbleText}>
                {guidance.message}
              </Text>
            </SpeechBubble>
          </View>
        </Hero>
        <View style={styles.content}>
          <View>
            <View style={styles.titleRow}>
              <Text role="heading" variant="title" style={styles.title}>
                {topic.title}
              </Text>
              <Stars starCount={progress.starCount} size={26} />
            </View>
            <Text color={COLORS.textSecondary}>{topic.tagline}</Text>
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
  teacherRow: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  bubble: { flexShrink: 1, alignSelf: 'flex-start', marginTop: SPACING.xs },
  bubbleText: { fontFamily: FONTS.extraBold },
  content: { ...CONTENT_COLUMN, gap: SPACING.md, marginTop: -SPACING.sm, paddingBottom: SPACING.lg },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
