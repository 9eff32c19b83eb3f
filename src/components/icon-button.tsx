import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BUTTON_COLORS, type ButtonVariant } from './button-variants';
import { Icon, type IconName } from './icon';
import { RaisedPressable, type RaisedPressableProps } from './raised-pressable';
import { COLORS } from './theme';

interface IconButtonProps extends Omit<RaisedPressableProps, 'children' | 'colors' | 'faceStyle'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  variant?: ButtonVariant;
  iconColor?: string;
}

export function IconButton({
  icon,
  label,
  variant = 'secondary',
  iconColor,
  ...props
}: IconButtonProps): ReactElement {
  const colors = BUTTON_COLORS[props.disabled ? 'disabled' : variant];
  const defaultIconColor = colors === BUTTON_COLORS.secondary ? COLORS.text : colors.content;
  return (
    <RaisedPressable aria-label={label} colors={colors} faceStyle={styles.face} {...props}>
      <Icon name={icon} color={iconColor ?? defaultIconColor} />
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  face: { alignItems: 'center', justifyContent: 'center' },
});
