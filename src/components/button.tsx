import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BUTTON_COLORS, type ButtonVariant } from './button-variants';
import { useDisplayScale } from './display-scale';
import { Icon, type IconName } from './icon';
import { RaisedPressable, type RaisedPressableProps } from './raised-pressable';
import { Text } from './text';
import { COLORS, MIN_TOUCH_SIZE, RADII, SPACING } from './theme';

const LARGE_HEIGHT = 58;

interface ButtonProps extends Omit<RaisedPressableProps, 'children' | 'colors' | 'radius'> {
  label: string;
  variant?: ButtonVariant;
  /** Minimum height on a phone: 58 dp for large, 48 dp for small. */
  size?: 'large' | 'small';
  icon?: IconName;
  /** Secondary text after the label. The accessible name is then "<label>, <badge>". */
  badge?: string;
}

export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  badge,
  style,
  faceStyle,
  ...props
}: ButtonProps): ReactElement {
  const colors = BUTTON_COLORS[props.disabled ? 'disabled' : variant];
  const isLarge = size === 'large';
  const displayScale = useDisplayScale();
  const minHeight = Math.round((isLarge ? LARGE_HEIGHT : MIN_TOUCH_SIZE) * displayScale);
  const badgeColor = variant === 'secondary' ? COLORS.primaryTint : colors.edge;
  return (
    <RaisedPressable
      aria-label={badge ? `${label}, ${badge}` : label}
      colors={colors}
      style={[{ minHeight }, style]}
      faceStyle={[styles.face, faceStyle]}
      {...props}
    >
      {icon && <Icon name={icon} size={(isLarge ? 24 : 22) * displayScale} color={colors.content} />}
      <Text
        variant={isLarge ? 'button' : 'label'}
        color={colors.content}
        align="center"
        style={!badge && styles.shrinkable}
      >
        {label}
      </Text>
      {badge !== undefined && (
        <View style={[styles.badge, styles.shrinkable, { backgroundColor: badgeColor }]}>
          <Text variant="label" color={colors.content} align="center" maxFontSizeMultiplier={1.1}>
            {badge}
          </Text>
        </View>
      )}
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  shrinkable: { flexShrink: 1 },
  badge: { borderRadius: RADII.small, paddingHorizontal: 10, paddingVertical: 3 },
});
