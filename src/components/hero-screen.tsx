import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { BackdropId } from '../art/backdrop-ids';
import type { TeacherPose } from '../art/teacher';
import { useDisplayScale } from './display-scale';
import { Header } from './header';
import { Hero, HeroHeader, useHeroLayout } from './hero';
import { IconButton } from './icon-button';
import { SpeechBubble } from './speech-bubble';
import { Teacher } from './teacher';
import { Text } from './text';
import { BORDER_WIDTH, COLORS, CONTENT_COLUMN, FONTS, SPACING } from './theme';

/** A shorter window uses the compact layout, so that the first card is visible without scrolling. */
const MIN_REGULAR_HEIGHT = 780;
const MAX_BUBBLE_WIDTH = 270;

export function useIsHeroCompact(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}

interface HeroScreenProps {
  backdropId: BackdropId;
  pose: TeacherPose;
  /** The text of the teacher's speech bubble. */
  message: string;
  onBack: () => void;
  headerRight: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** The teacher on a backdrop, above the children and a fixed footer. */
export function HeroScreen({
  backdropId,
  pose,
  message,
  onBack,
  headerRight,
  footer,
  children,
}: HeroScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isCompact = useIsHeroCompact();
  const displayScale = useDisplayScale();
  const { isScrolled, scrollProps, teacherSize } = useHeroLayout();
  return (
    <View style={styles.screen}>
      <HeroHeader backdropId={backdropId} isScrolled={isScrolled}>
        <Header
          left={<IconButton icon="arrow-left-bold" label="Back" onPress={onBack} />}
          right={headerRight}
        />
      </HeroHeader>
      <ScrollView {...scrollProps} tabIndex={0} contentContainerStyle={styles.scrollContent}>
        <Hero backdropId={backdropId}>
          <View style={isCompact ? styles.teacherRow : styles.teacherColumn}>
            <Teacher pose={pose} size={teacherSize} isPaused={isScrolled} />
            <SpeechBubble
              tailSide={isCompact ? 'left' : 'bottom'}
              style={[styles.bubble, { maxWidth: MAX_BUBBLE_WIDTH * displayScale }]}
            >
              <Text
                variant={isCompact ? 'caption' : 'body'}
                align={isCompact ? 'left' : 'center'}
                maxFontSizeMultiplier={1.3}
                style={styles.bubbleText}
              >
                {message}
              </Text>
            </SpeechBubble>
          </View>
        </Hero>
        <View style={styles.content}>{children}</View>
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: insets.bottom + SPACING.md }]}>
        <View style={CONTENT_COLUMN}>{footer}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.background },
  scrollContent: { flexGrow: 1 },
  teacherRow: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  teacherColumn: { flexDirection: 'column-reverse', alignItems: 'center', gap: SPACING.sm },
  bubble: { flexShrink: 1, alignSelf: 'center' },
  bubbleText: { fontFamily: FONTS.extraBold },
  content: { ...CONTENT_COLUMN, gap: SPACING.md, marginTop: -SPACING.sm, paddingBottom: SPACING.lg },
  footer: { paddingTop: SPACING.md, borderTopWidth: BORDER_WIDTH, borderColor: COLORS.border },
});
