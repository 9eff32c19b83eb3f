import { useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Icon } from '../../components/icon';
import { BORDER_WIDTH, COLORS, MIN_TOUCH_SIZE, RADII, SPACING } from '../../components/theme';

/** An overflow below this height is only padding. */
const OVERFLOW_TOLERANCE = 12;
const PAGE_FRACTION = 0.8;
const ARROW_HEIGHT = 20;

type ScrollAreaProps = PropsWithChildren<{
  /** Sets the size. By default the area fills its parent. */
  style?: StyleProp<ViewStyle>;
  contentStyle: StyleProp<ViewStyle>;
}>;

/** Shows a scroll button while the content overflows and is not scrolled. */
export function ScrollArea({ style, contentStyle, children }: ScrollAreaProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const [visibleHeight, setVisibleHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const isArrowVisible = !isScrolled && contentHeight > visibleHeight + OVERFLOW_TOLERANCE;

  function scrollDown(): void {
    scrollViewRef.current?.scrollTo({ y: PAGE_FRACTION * visibleHeight, animated: !isMotionReduced });
  }

  return (
    <View
      style={style ?? styles.container}
      onLayout={(event) => setVisibleHeight(event.nativeEvent.layout.height)}
    >
      <ScrollView
        ref={scrollViewRef}
        tabIndex={0}
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, contentStyle]}
        scrollEventThrottle={64}
        style={isArrowVisible && styles.aboveArrow}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > OVERFLOW_TOLERANCE)}
      >
        {children}
      </ScrollView>
      {isArrowVisible && (
        <Pressable role="button" aria-label="Show more" onPress={scrollDown} style={styles.arrowButton}>
          {({ pressed }) => (
            <View style={[styles.arrow, pressed && styles.pressedArrow]}>
              <Icon name="caret-down-bold" size={18} color={COLORS.primaryEdge} />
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
  aboveArrow: {
    marginBottom: ARROW_HEIGHT + SPACING.xs / 2,
    borderBottomWidth: BORDER_WIDTH,
    borderColor: COLORS.primaryTintEdge,
  },
  arrowButton: {
    position: 'absolute',
    alignSelf: 'center',
    bottom: SPACING.xs / 2,
    width: 1.5 * MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'flex-end',
  },
  arrow: {
    height: ARROW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomLeftRadius: RADII.small,
    borderBottomRightRadius: RADII.small,
    backgroundColor: COLORS.primaryTintEdge,
  },
  pressedArrow: { opacity: 0.6 },
});
