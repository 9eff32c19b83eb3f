import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from './button';
import { Screen } from './screen';
import { Teacher } from './teacher';
import { Text } from './text';
import { COLORS, RADII, SPACING } from './theme';

interface MessageScreenProps {
  title: string;
  message: string;
  onGoHome: () => void;
}

/** A full-screen message whose only action navigates to Home. */
export function MessageScreen({ title, message, onGoHome }: MessageScreenProps): ReactElement {
  const pictureSize = useWindowDimensions().height * 0.32;
  return (
    <Screen
      contentStyle={styles.content}
      footer={<Button label="Go Home" icon="house-fill" onPress={onGoHome} />}
    >
      <View style={[styles.picture, { width: pictureSize, height: pictureSize }]}>
        <Teacher pose="think" size={pictureSize * 0.72} />
      </View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color={COLORS.textSecondary} align="center">
        {message}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
  picture: {
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: SPACING.md,
    borderRadius: RADII.round,
    backgroundColor: COLORS.primaryTint,
  },
});
