import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/card';
import { RichText } from '../../../components/rich-text';
import { Text } from '../../../components/text';
import { COLORS, SPACING } from '../../../components/theme';
import type { Question } from '../../../domain/template';
import { ScenePicture } from '../../../playback/scene-picture';
import { ClueList } from '../clue-list';
import { getFontStyle } from '../text-metrics';
import { useViewport } from '../use-viewport';

export function QuestionRecap({ question }: { question: Question }): ReactElement {
  const { pictureLimits, height, bodyFontSize } = useViewport();
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="label" color={COLORS.textSecondary}>
        The question
      </Text>
      <RichText text={question.text} style={getFontStyle(bodyFontSize)} />
      <ClueList clues={question.clues} fontSize={bodyFontSize} />
      {question.picture && <ScenePicture {...question.picture} {...pictureLimits} maxHeight={height / 3} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
});
