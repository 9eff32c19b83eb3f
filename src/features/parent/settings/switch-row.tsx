import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/icon';
import { MotiView } from '../../../components/moti-view';
import { COLORS, MIN_TOUCH_SIZE, RADII, SPACING } from '../../../components/theme';
import { RowText } from '../row-text';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 22;
const TRACK_PADDING = 3;
const THUMB_TRANSITION = { type: 'timing', duration: 140 } as const;

interface SwitchRowProps {
  label: string;
  description: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the touch target: the platform Switch is smaller than MIN_TOUCH_SIZE. */
export function SwitchRow({ label, description, isOn, onChange }: SwitchRowProps): ReactElement {
  const trackColor = isOn ? COLORS.primary : COLORS.textSecondary;
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={description}
      onPress={() => onChange(!isOn)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <RowText title={label} description={description} />
      <View style={[styles.track, { backgroundColor: trackColor }]}>
        <MotiView
          animate={{ translateX: isOn ? THUMB_TRAVEL : 0 }}
          transition={THUMB_TRANSITION}
          style={styles.thumb}
        >
          <Icon name={isOn ? 'check-bold' : 'x-bold'} size={14} color={trackColor} />
        </MotiView>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
    margin: -6,
    padding: 6,
    borderRadius: RADII.small,
  },
  pressed: { backgroundColor: COLORS.parentBackground },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADII.round,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: COLORS.card,
  },
});
