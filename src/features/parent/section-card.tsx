import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/card';
import { Text } from '../../components/text';
import { COLORS, FONTS, SPACING } from '../../components/theme';

interface SectionCardProps {
  title: string;
  subtitle?: string;
  headerLeft?: ReactNode;
  headerRight?: ReactNode;
  children: ReactNode;
}

export function SectionCard({
  title,
  subtitle,
  headerLeft,
  headerRight,
  children,
}: SectionCardProps): ReactElement {
  return (
    <Card variant="parent" style={styles.card}>
      <View style={styles.header}>
        {headerLeft}
        <View style={styles.titles}>
          <Text role="heading" style={styles.title}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" color={COLORS.textSecondary}>
              {subtitle}
            </Text>
          )}
        </View>
        {headerRight}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titles: { flex: 1 },
  title: { fontFamily: FONTS.black },
});
