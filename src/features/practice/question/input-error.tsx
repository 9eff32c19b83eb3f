import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/icon';
import { MotiView } from '../../../components/moti-view';
import { Text } from '../../../components/text';
import { COLORS, RADII, SPACING } from '../../../components/theme';
import { useAnnouncement } from '../../../components/use-announcement';
import { useHasElapsed } from '../../../components/use-has-elapsed';
import { MARK_TRANSITION } from '../result-mark';

const VISIBLE_DURATION_MS = 5000;

interface InputErrorProps {
  message: string;
  /** Draws a pointer to the field below. False above choices, where it would point at one of them. */
  hasTail?: boolean;
}

/** A tooltip above its parent, so that the keys do not move. It times out, because it overlaps the picture. */
export function InputError({ message, hasTail = false }: InputErrorProps): ReactElement | null {
  const isExpired = useHasElapsed(VISIBLE_DURATION_MS);
  useAnnouncement(message);

  if (isExpired) return null;
  return (
    <MotiView
      from={{ translateY: SPACING.md }}
      animate={{ translateY: 0 }}
      transition={MARK_TRANSITION}
      style={styles.tooltip}
    >
      {hasTail && <View style={styles.tail} />}
      <Icon name="warning-circle-fill" size={20} color={COLORS.gold} />
      <Text role="alert" variant="label" color={COLORS.textOnPrimary}>
        {message}
      </Text>
    </MotiView>
  );
}

const styles = StyleSheet.create({
  tooltip: {
    position: 'absolute',
    right: SPACING.sm,
    bottom: '100%',
    marginBottom: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.small,
    backgroundColor: COLORS.text,
    pointerEvents: 'none',
  },
  tail: {
    position: 'absolute',
    right: 56,
    bottom: -5,
    width: 14,
    height: 14,
    borderRadius: 3,
    backgroundColor: COLORS.text,
    transform: [{ rotate: '45deg' }],
  },
});
