import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/text';
import { COLORS, FONTS } from '../../components/theme';

interface RowTextProps {
  title: string;
  description: string;
  /** Further lines below the description. */
  children?: ReactNode;
}

/** The text column of a list row. It takes the width that the row's other children leave. */
export function RowText({ title, description, children }: RowTextProps): ReactElement {
  return (
    <View style={styles.column}>
      <Text variant="caption" style={styles.title}>
        {title}
      </Text>
      <Text variant="caption" color={COLORS.textSecondary}>
        {description}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, flexShrink: 1 },
  title: { fontFamily: FONTS.extraBold },
});
