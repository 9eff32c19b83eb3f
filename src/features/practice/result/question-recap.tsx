import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/card';
import { RichText } from '../../../components/rich-text';
import { Text } from '../../../components/text';
import { COLORS, SPACING } from '../../../components/theme';
import type { Question } from '../../../domain/template';
import { ClueList } from '../clue-list';
import { getFontStyle } from '../text-metrics';
import { useViewport } from '../use-viewport';
import { CardPicture } from './card-picture';

export function QuestionRecap({
  question,
  children,
}: PropsWithChildren<{ question: Question }>): ReactElement {
  const { bodyFontSize } = useViewport();
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="label" color={COLORS.textSecondary}>
        The question
      </Text>
      <RichText text={question.text} style={getFontStyle(bodyFontSize)} />
      <ClueList clues={question.clues} fontSize={bodyFontSize} />
      {question.picture && <CardPicture {...question.picture} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
});
