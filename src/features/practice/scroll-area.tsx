import { useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Icon } from '../../components/icon';
import { BORDER_WIDTH, COLORS, MIN_TOUCH_SIZE, RADII, SPACING } from '../../components/theme';

/** An overflow below this height is only padding. */
const OVERFLOW_TOLERANCE = 12;
const PAGE_FRACTION = 0.8;

type ScrollAreaProps = PropsWithChildren<{ contentStyle: StyleProp<ViewStyle> }>;

/** Fills its parent. While overflowing content is unscrolled, an arrow shows that there is more below. */
export function ScrollArea({ contentStyle, children }: ScrollAreaProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const [visibleHeight, setVisibleHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const hasOverflow = contentHeight > visibleHeight + OVERFLOW_TOLERANCE;

  function scrollDown(): void {
    scrollViewRef.current?.scrollTo({ y: PAGE_FRACTION * visibleHeight, animated: !isMotionReduced });
  }

  return (
    <View style={styles.container}>
      <ScrollView
        ref={scrollViewRef}
        tabIndex={0}
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, contentStyle]}
        scrollEventThrottle={64}
        onLayout={(event) => setVisibleHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > OVERFLOW_TOLERANCE)}
      >
        {children}
      </ScrollView>
      {hasOverflow && !isScrolled && (
        <Pressable role="button" aria-label="Show more" onPress={scrollDown} style={styles.arrowButton}>
          {({ pressed }) => (
            <View style={[styles.arrow, pressed && styles.pressedArrow]}>
              <Icon name="caret-down-bold" size={18} color={COLORS.textOnPrimary} />
            </View>
          )}
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { flexGrow: 1 },
  arrowButton: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  arrow: {
    padding: SPACING.xs + BORDER_WIDTH,
    borderRadius: RADII.round,
    borderWidth: BORDER_WIDTH,
    borderColor: COLORS.card,
    backgroundColor: COLORS.textSecondary,
  },
  pressedArrow: { backgroundColor: COLORS.text },
});
