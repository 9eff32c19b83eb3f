import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { BackdropId } from '../../art/backdrop-ids';
import { getBackdropColors } from '../../art/backdrops';
import { Button } from '../../components/button';
import { Hero } from '../../components/hero';
import { SpeechBubble } from '../../components/speech-bubble';
import { Teacher } from '../../components/teacher';
import { Text } from '../../components/text';
import { COLORS, RADII, SPACING } from '../../components/theme';
import { useAppSelector } from '../../store/hooks';
import { selectNickname } from '../../store/selectors/profile';
import type { Suggestion } from './suggestion';

/** A longer nickname uses a smaller text variant. In UTF-16 code units. */
const MAX_TITLE_NICKNAME_LENGTH = 8;
/** In a narrower window the suggestion's title and button are smaller, so that they do not wrap. */
const MIN_REGULAR_WIDTH = 360;

export interface HomeHeroProps {
  backdropId: BackdropId;
  suggestion: Suggestion | null;
  teacherSize: number;
  /** Pauses the teacher's animation. */
  isScrolled: boolean;
}

export function HomeHero({ backdropId, suggestion, teacherSize, isScrolled }: HomeHeroProps): ReactElement {
  const nickname = useAppSelector(selectNickname);
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WIDTH;
  const { isDark, skyColor } = getBackdropColors(backdropId);
  return (
    <Hero backdropId={backdropId}>
      <Text
        role="heading"
        variant={nickname.length > MAX_TITLE_NICKNAME_LENGTH ? 'heading' : 'title'}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={isDark && [styles.darkSkyGreeting, { backgroundColor: skyColor }]}
      >
        Hi, {nickname}!
      </Text>
      <View style={styles.row}>
        <Teacher pose={suggestion ? 'wave' : 'cheer'} size={teacherSize} isPaused={isScrolled} />
        {suggestion ? (
          <SpeechBubble tailSide="left" style={styles.bubble}>
            <Text variant="label" color={COLORS.primary}>
              {suggestion.caption}
            </Text>
            <Text variant={isNarrow ? 'label' : 'button'}>{suggestion.title}</Text>
            <Button
              label={suggestion.buttonLabel}
              icon="play-fill"
              size={isNarrow ? 'small' : 'large'}
              onPress={suggestion.onPress}
              style={styles.button}
              faceStyle={styles.buttonFace}
            />
          </SpeechBubble>
        ) : (
          <SpeechBubble tailSide="left" style={styles.bubble}>
            <Text variant="button">You earned every star!</Text>
            <Text variant="caption" color={COLORS.textSecondary} maxFontSizeMultiplier={1.3}>
              Pick any topic for fresh puzzles.
            </Text>
          </SpeechBubble>
        )}
      </View>
    </Hero>
  );
}

const styles = StyleSheet.create({
  // The background keeps the contrast where the text crosses bright scenery.
  darkSkyGreeting: {
    alignSelf: 'flex-start',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.small,
    color: COLORS.textOnPrimary,
  },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm, paddingTop: SPACING.xs },
  bubble: { flex: 1, alignSelf: 'center' },
  button: { marginTop: SPACING.sm },
  buttonFace: { paddingHorizontal: 0 },
});
