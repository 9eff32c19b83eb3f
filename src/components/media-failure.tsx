import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Button } from './button';
import { Icon } from './icon';
import { Text } from './text';
import { COLORS, RADII, SPACING } from './theme';
import { useAnnouncement } from './use-announcement';

const MESSAGE = 'This part could not load';

interface MediaFailureProps {
  onRetry: () => void;
  /** block replaces the media. inline is one row beside content that is still usable. */
  layout?: 'block' | 'inline';
  style?: StyleProp<ViewStyle>;
}

export function MediaFailure({ onRetry, layout = 'block', style }: MediaFailureProps): ReactElement {
  const isBlock = layout === 'block';
  useAnnouncement(MESSAGE);
  return (
    <View style={[styles.container, styles[layout], style]}>
      {isBlock && <Icon name="warning-circle-fill" size={48} color={COLORS.goldEdge} />}
      <Text
        role="alert"
        variant={isBlock ? 'heading' : 'label'}
        align={isBlock ? 'center' : 'left'}
        style={!isBlock && styles.inlineMessage}
      >
        {MESSAGE}
      </Text>
      <Button
        label="Try again"
        icon="arrow-clockwise-bold"
        variant={isBlock ? 'primary' : 'secondary'}
        size={isBlock ? 'large' : 'small'}
        onPress={onRetry}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.md, borderRadius: RADII.card },
  block: { justifyContent: 'center', padding: SPACING.xl, backgroundColor: COLORS.card },
  inline: {
    flexDirection: 'row',
    padding: SPACING.sm,
    paddingLeft: SPACING.lg,
    backgroundColor: COLORS.goldTint,
  },
  inlineMessage: { flex: 1 },
});
