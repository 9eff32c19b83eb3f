import { useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TOPIC_MEDIA } from '../../../assets/topic-media';
import { getBackdropColors } from '../../art/backdrops';
import { MediaFailure } from '../../components/media-failure';
import { NotFoundScreen } from '../../components/not-found-screen';
import { useNavigate } from '../../components/use-navigate';
import { findLesson, findTopic, findUnit } from '../../content/catalog';
import type { Topic, Unit } from '../../content/content-schema';
import { useAppDispatch } from '../../store/hooks';
import { openTopicSet } from '../../store/thunks/practice';
import { CaptionBubble } from './lesson-bubble';
import { LessonHeader } from './lesson-header';
import { getLessonLayout } from './lesson-layout';
import { LessonPlayer } from './lesson-player';
import { VideoPoster, VideoSurround } from './lesson-scenery';

export function LessonScreen(): ReactElement {
  const { topicId } = useLocalSearchParams<{ topicId: string }>();
  const topic = findTopic(topicId);
  const unit = topic && findUnit(topic.unitId);
  return topic && unit ? <TopicLesson key={topic.id} topic={topic} unit={unit} /> : <NotFoundScreen />;
}

function TopicLesson({ topic, unit }: { topic: Topic; unit: Unit }): ReactElement {
  const dispatch = useAppDispatch();
  const navigate = useNavigate();
  const { width, height } = useWindowDimensions();
  const layout = getLessonLayout({ width, height, insets: useSafeAreaInsets() });
  const [failedPart, setFailedPart] = useState<'video' | 'practice' | null>(null);
  const { backdropId } = unit;
  const { isDark } = getBackdropColors(backdropId);
  const lesson = findLesson(topic.lessonId);
  const media = TOPIC_MEDIA[topic.id];

  function openPractice(): void {
    if (dispatch(openTopicSet(topic.id))) navigate.replace('/practice');
    else setFailedPart('practice');
  }

  return (
    <View style={styles.screen}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <VideoSurround backdropId={backdropId} layout={layout} />
      <LessonHeader
        title={topic.title}
        isDark={isDark}
        layout={layout}
        onClose={() => navigate.goBack(`/topic/${topic.id}`)}
      />
      {lesson && media && !failedPart ? (
        <LessonPlayer
          lesson={lesson}
          media={media}
          backdropId={backdropId}
          layout={layout}
          onPractise={openPractice}
          onError={() => setFailedPart('video')}
        />
      ) : (
        <>
          <VideoPoster backdropId={backdropId} layout={layout} pose="think" />
          <CaptionBubble text="Oops! Let’s give it another go." layout={layout} />
          <View style={[styles.failure, layout.content]}>
            <MediaFailure onRetry={failedPart === 'practice' ? openPractice : () => setFailedPart(null)} />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  failure: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
