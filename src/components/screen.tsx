import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BORDER_WIDTH, COLORS, CONTENT_COLUMN, SPACING } from './theme';

interface ScreenProps {
  /** Fixed above the content. */
  header?: ReactNode;
  /** Fixed below the content. */
  footer?: ReactNode;
  /** When false, the content fills the space between header and footer. */
  isScrollable?: boolean;
  /** False when a tab bar or a list in the children applies the bottom inset. */
  hasBottomInset?: boolean;
  /** Draws a line where long content scrolls under the header and the footer. */
  hasDividers?: boolean;
  backgroundColor?: string;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Applies the safe-area insets and centres header, content and footer in CONTENT_COLUMN. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  hasBottomInset = true,
  hasDividers = false,
  backgroundColor = COLORS.background,
  contentStyle,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomInset = hasBottomInset ? insets.bottom : 0;
  // Content with no footer scrolls to the edge of the screen, and ends above the inset.
  const isInsetScrolled = isScrollable && !footer;
  const paddingBottom = isInsetScrolled ? 0 : bottomInset;
  const scrollPadding = {
    paddingTop: hasDividers ? SPACING.md : 0,
    paddingBottom: SPACING.md + (isInsetScrolled ? bottomInset : 0),
  };
  return (
    <View style={[styles.fill, { backgroundColor, paddingTop: insets.top, paddingBottom }]}>
      {header && <View style={CONTENT_COLUMN}>{header}</View>}
      {hasDividers && <View style={styles.divider} />}
      {isScrollable ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.column, styles.scrollContent, scrollPadding, contentStyle]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.column, styles.fill, contentStyle]}>{children}</View>
      )}
      {hasDividers && footer && <View style={styles.divider} />}
      {footer && <View style={[styles.column, styles.footer]}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { ...CONTENT_COLUMN, gap: SPACING.md, paddingBottom: SPACING.md },
  divider: { height: BORDER_WIDTH, backgroundColor: COLORS.divider },
  scrollContent: { flexGrow: 1 },
  footer: { gap: SPACING.sm, paddingTop: SPACING.sm },
});
