import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { MIN_TOUCH_SIZE, SPACING } from './theme';

interface HeaderProps {
  title?: string;
  left?: ReactNode;
  right?: ReactNode;
  /** Fills the space between left and right, below the title. */
  children?: ReactNode;
}

export function Header({ title, left, right, children }: HeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {left}
      <View style={styles.center}>
        {title !== undefined && (
          <Text role="heading" variant={left ? 'heading' : 'title'} numberOfLines={2}>
            {title}
          </Text>
        )}
        {children}
      </View>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.sm },
  center: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
