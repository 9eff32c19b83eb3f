import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../../components/icon';
import { TONES, type Tone } from '../../scene/palette';

interface IconBadgeProps {
  icon: IconName;
  tone: Tone;
  size?: number;
}

export function IconBadge({ icon, tone, size = 32 }: IconBadgeProps): ReactElement {
  const { main, tint } = TONES[tone];
  return (
    <View
      style={[styles.badge, { width: size, height: size, borderRadius: size / 3, backgroundColor: tint }]}
    >
      <Icon name={icon} size={size * 0.625} color={main} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
