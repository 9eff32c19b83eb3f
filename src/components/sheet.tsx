import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { css, cubicBezier, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EnteringView } from './entering-view';
import { Text } from './text';
import { COLORS, MAX_CONTENT_WIDTH, RADII, SPACING } from './theme';
import { useTouchGuard } from './use-touch-guard';

const SLIDE_ANIMATION = {
  animationName: css.keyframes({
    from: { transform: [{ translateY: 240 }] },
    to: { transform: [{ translateY: 0 }] },
  }),
  animationDuration: 240,
  animationTimingFunction: cubicBezier(0.33, 1, 0.68, 1),
};

interface SheetProps {
  isVisible: boolean;
  /** The heading and the dialog's accessible name. */
  title: string;
  /** Called on Android Back, on a tap on the scrim and on the VoiceOver escape gesture. */
  onClose: () => void;
  headerLeft?: ReactNode;
  headerRight?: ReactNode;
  /** Stays visible while the children scroll. */
  footer?: ReactNode;
  /** They stay mounted during the fade-out, so stop playback on isVisible and not on unmount. */
  children: ReactNode;
}

export function Sheet({
  isVisible,
  title,
  onClose,
  headerLeft,
  headerRight,
  footer,
  children,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  // Repeated taps on the opening button must neither confirm nor dismiss.
  const guard = useTouchGuard(isVisible, isVisible);
  const pointerEvents = isVisible && !guard.isActive ? 'auto' : 'none';
  return (
    <Modal
      role="dialog"
      aria-label={title}
      visible={isVisible}
      onRequestClose={onClose}
      animationType={isMotionReduced ? 'none' : 'fade'}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <View style={[styles.scrim, { paddingTop: insets.top + SPACING.md, pointerEvents }]}>
        <EnteringView
          animation={SLIDE_ANIMATION}
          onAccessibilityEscape={onClose}
          style={[styles.panel, { paddingBottom: insets.bottom + SPACING.md }]}
        >
          <View style={styles.header}>
            {headerLeft}
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
            {headerRight}
          </View>
          <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </EnteringView>
        <Pressable role="button" aria-label="Dismiss" onPress={onClose} style={StyleSheet.absoluteFill} />
      </View>
      {guard.isActive && (
        <View collapsable={false} onTouchStart={guard.restartTimeout} style={StyleSheet.absoluteFill} />
      )}
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: COLORS.scrim },
  panel: {
    // The panel precedes the scrim button in focus order and is drawn above it.
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: SPACING.md,
    paddingTop: SPACING.lg,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: COLORS.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 40,
    paddingHorizontal: SPACING.lg,
  },
  title: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
