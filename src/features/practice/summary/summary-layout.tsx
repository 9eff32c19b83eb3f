import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Confetti } from '../../../components/confetti';
import { Screen } from '../../../components/screen';
import { Text } from '../../../components/text';
import { COLORS, SPACING } from '../../../components/theme';
import { useAnnouncement } from '../../../components/use-announcement';
import type { SetSummary } from '../../../domain/practice-set';
import type { PracticeSet } from '../../../domain/records';
import { getFontStyle } from '../text-metrics';
import { useViewport } from '../use-viewport';

export interface SummaryProps {
  set: PracticeSet;
  onExit: () => void;
}

interface SummaryLayoutProps {
  picture: ReactNode;
  title: string;
  message: string;
  /** Announced after the title. */
  summary: SetSummary;
  isCelebrating: boolean;
  footer: ReactNode;
  children: ReactNode;
}

export function SummaryLayout({
  picture,
  title,
  message,
  summary,
  isCelebrating,
  footer,
  children,
}: SummaryLayoutProps): ReactElement {
  const { gap, bodyFontSize } = useViewport();
  useAnnouncement(
    `${title} ${summary.correctCount} out of ${summary.questionCount}. You earned ${summary.coins} coins.`,
  );
  return (
    <>
      <Screen footer={footer} contentStyle={[styles.content, { gap }]}>
        {picture}
        <View>
          <Text role="heading" variant="title" align="center" style={getFontStyle(1.75 * bodyFontSize)}>
            {title}
          </Text>
          <Text color={COLORS.textSecondary} align="center" style={getFontStyle(bodyFontSize)}>
            {message}
          </Text>
        </View>
        {children}
      </Screen>
      {isCelebrating && <Confetti />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
