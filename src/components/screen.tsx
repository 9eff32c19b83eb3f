import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, CONTENT_COLUMN, SPACING } from './theme';

interface ScreenProps {
  /** Fixed above the content. */
  header?: ReactNode;
  /** Fixed below the content. */
  footer?: ReactNode;
  /** When false, the content fills the space between header and footer. */
  isScrollable?: boolean;
  /** The tab bar applies the bottom inset, so the screen omits it. */
  hasTabBar?: boolean;
  backgroundColor?: string;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Applies the safe-area insets and centres header, content and footer in CONTENT_COLUMN. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  hasTabBar = false,
  backgroundColor = COLORS.background,
  contentStyle,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingBottom = hasTabBar ? 0 : insets.bottom;
  return (
    <View style={[styles.fill, { backgroundColor, paddingTop: insets.top, paddingBottom }]}>
      {header && <View style={CONTENT_COLUMN}>{header}</View>}
      {isScrollable ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.column, styles.scrollContent, contentStyle]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.column, styles.fill, contentStyle]}>{children}</View>
      )}
      {footer && <View style={[styles.column, styles.footer]}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { ...CONTENT_COLUMN, gap: SPACING.md, paddingBottom: SPACING.md },
  scrollContent: { flexGrow: 1 },
  footer: { gap: SPACING.sm, paddingTop: SPACING.sm },
});
