import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BackdropId } from '../../art/backdrop-ids';
import { getBackdrop } from '../../art/backdrops';
import { Button } from '../../components/button';
import { Hero } from '../../components/hero';
import { SpeechBubble } from '../../components/speech-bubble';
import { Teacher } from '../../components/teacher';
import { Text } from '../../components/text';
import { COLORS, SPACING } from '../../components/theme';
import type { Topic } from '../../content/content-schema';
import type { UpNext } from '../../domain/up-next';
import { useAppSelector } from '../../store/hooks';
import { selectNickname } from '../../store/selectors/profile';

interface HomeHeroProps {
  backdropId: BackdropId;
  /** Null when every topic has all its stars. */
  upNext: UpNext<Topic> | null;
  teacherSize: number;
  onOpenTopic: (topicId: string) => void;
}

export function HomeHero({ backdropId, upNext, teacherSize, onOpenTopic }: HomeHeroProps): ReactElement {
  const nickname = useAppSelector(selectNickname);
  const greetingColor = getBackdrop(backdropId).isDark ? COLORS.textOnPrimary : COLORS.text;
  return (
    <Hero backdropId={backdropId}>
      <Text role="heading" variant="title" color={greetingColor}>
        Hi, {nickname}!
      </Text>
      <View style={styles.row}>
        {upNext ? (
          <SpeechBubble tailSide="right" style={styles.bubble}>
            <Text variant="label" color={COLORS.primary}>
              Up next
            </Text>
            <Text variant="button">{upNext.topic.title}</Text>
            <Button
              label={upNext.action === 'lesson' ? 'Start' : 'Continue'}
              icon="play-fill"
              onPress={() => onOpenTopic(upNext.topic.id)}
              style={styles.button}
              faceStyle={styles.buttonFace}
            />
          </SpeechBubble>
        ) : (
          <SpeechBubble tailSide="right" style={styles.bubble}>
            <Text variant="button">You earned every star!</Text>
            <Text variant="caption" color={COLORS.textSecondary}>
              Pick any topic for fresh puzzles.
            </Text>
          </SpeechBubble>
        )}
        <Teacher pose={upNext ? 'wave' : 'cheer'} size={teacherSize} />
      </View>
    </Hero>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm, paddingTop: SPACING.xs },
  bubble: { flex: 1, alignSelf: 'center' },
  button: { marginTop: SPACING.sm },
  buttonFace: { paddingHorizontal: 0 },
});
