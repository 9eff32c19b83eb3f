import type { Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useFeedback } from '../../components/feedback';
import { Icon } from '../../components/icon';
import { COLORS, MIN_TOUCH_SIZE, RADII, SPACING } from '../../components/theme';
import { useNavigate } from '../../components/use-navigate';

interface LinkRowProps {
  href: Href;
  /** The accessible name. It contains the visible text in order, so that voice control matches it. */
  label: string;
  /** Spans the full width below the children and the chevron. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A list item that opens href. */
export function LinkRow({ href, label, footer, children }: LinkRowProps): ReactElement {
  const navigate = useNavigate();
  const playFeedback = useFeedback();

  function handlePress(): void {
    playFeedback('tap');
    navigate.push(href);
  }

  return (
    <View role="listitem">
      <Pressable
        role="button"
        aria-label={label}
        onPress={handlePress}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      >
        <View style={styles.row}>
          {children}
          <Icon name="caret-right-bold" size={16} color={COLORS.primary} />
        </View>
        {footer}
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, gap: SPACING.xs, margin: -6, padding: 6, borderRadius: RADII.small },
  pressed: { backgroundColor: COLORS.primaryTint },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
