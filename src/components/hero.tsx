import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ScrollViewProps } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { BackdropId } from '../art/backdrop-ids';
import { getBackdropColors } from '../art/backdrops';
import { Backdrop } from './backdrop';
import { BORDER_WIDTH, COLORS, CONTENT_COLUMN, HEADER_HEIGHT, RADII, SPACING } from './theme';

const FADE_TRANSITION = { transitionProperty: 'opacity', transitionDuration: 150 } as const;

type HeroProps = PropsWithChildren<{ backdropId: BackdropId }>;

/** The first item of a scroll view: a full-width backdrop that extends under HeroHeader and takes the unused height. */
export function Hero({ backdropId, children }: HeroProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.hero}>
      <Backdrop backdropId={backdropId} style={[styles.hero, { paddingTop: insets.top + HEADER_HEIGHT }]}>
        <View style={styles.content}>{children}</View>
      </Backdrop>
      <View style={styles.pageEdge} />
    </View>
  );
}

/** Fixed over a scroll view that starts with Hero. Its background is opaque while isScrolled. */
export function HeroHeader({
  backdropId,
  isScrolled,
  children,
}: HeroProps & { isScrolled: boolean }): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isOverDarkSky = getBackdropColors(backdropId).isDark && !isScrolled;
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      {isFocused && isOverDarkSky && <StatusBar style="light" />}
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          styles.headerBackground,
          FADE_TRANSITION,
          { opacity: isScrolled ? 1 : 0 },
        ]}
      />
      <View style={CONTENT_COLUMN}>{children}</View>
    </View>
  );
}

interface HeroLayout {
  isScrolled: boolean;
  scrollProps: Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle' | 'bounces'>;
  teacherSize: number;
}

export function useHeroLayout(): HeroLayout {
  const [isScrolled, setIsScrolled] = useState(false);
  const { width, height } = useWindowDimensions();
  return {
    isScrolled,
    scrollProps: {
      onScroll: (event) => setIsScrolled(event.nativeEvent.contentOffset.y > SPACING.sm),
      scrollEventThrottle: 32,
      // Overscroll would expose the page background above the sky.
      bounces: false,
    },
    teacherSize: Math.round(Math.min(width * 0.37, height * 0.19)),
  };
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: 'flex-end' },
  content: { ...CONTENT_COLUMN, paddingBottom: SPACING.xl + SPACING.md },
  pageEdge: {
    position: 'absolute',
    left: 0,
    right: 0,
    // The overlap hides a seam at fractional pixel positions.
    bottom: -1,
    height: SPACING.xl,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    backgroundColor: COLORS.background,
  },
  header: { position: 'absolute', zIndex: 1, top: 0, left: 0, right: 0 },
  headerBackground: {
    borderBottomWidth: BORDER_WIDTH,
    borderColor: COLORS.border,
    backgroundColor: COLORS.background,
  },
});
