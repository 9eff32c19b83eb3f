import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/card';
import { RichText } from '../../../components/rich-text';
import { Text } from '../../../components/text';
import { COLORS, RADII, SPACING } from '../../../components/theme';
import type { PreparedQuestion } from '../../../domain/prepare-question';
import { getFontStyle } from '../text-metrics';
import { useViewport } from '../use-viewport';
import { AnswerRow } from './answer-row';
import { CardPicture } from './card-picture';

interface SolutionCardProps {
  question: PreparedQuestion;
  givenAnswer: string;
}

/** The correct answer, the explanation's last picture and the explanation's sentences. */
export function SolutionCard({ question, givenAnswer }: SolutionCardProps): ReactElement {
  const { bodyFontSize, gap } = useViewport();
  const shapes = question.explanation.at(-1)?.shapes ?? [];
  const fontStyle = getFontStyle(bodyFontSize);
  const badgeSize = { minWidth: fontStyle.lineHeight + 2, minHeight: fontStyle.lineHeight + 2 };
  return (
    <Card style={{ gap, paddingTop: gap }}>
      <AnswerRow question={question} givenAnswer={givenAnswer} />
      {shapes.length > 0 && (
        <CardPicture shapes={shapes} description="A picture of the solution. Its steps follow." />
      )}
      <View role="list" aria-label="Solution" style={styles.steps}>
        {question.explanation.map((step, index) => (
          <View key={index} role="listitem" style={styles.step}>
            <View style={[styles.badge, badgeSize]}>
              <Text variant="label" color={COLORS.primary}>
                {index + 1}
              </Text>
            </View>
            <RichText text={step.text} style={[styles.sentence, fontStyle]} />
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  steps: { gap: SPACING.sm },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: COLORS.primaryTint,
  },
  sentence: { flex: 1, paddingTop: 1 },
});
