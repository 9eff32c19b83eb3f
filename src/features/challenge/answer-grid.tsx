import { chunk } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RaisedPressable } from '../../components/raised-pressable';
import { Text } from '../../components/text';
import { RADII, SPACING } from '../../components/theme';
import type { SetQuestion } from '../../domain/records';
import { ResultMark } from '../practice/result-mark';
import { getFontStyle } from '../practice/text-metrics';
import { useViewport } from '../practice/use-viewport';

const COLUMN_COUNT = 5;

interface AnswerGridProps {
  questions: SetQuestion[];
  onOpenAnswer: (questionIndex: number) => void;
}

/** One button for each question, with its mark. */
export function AnswerGrid({ questions, onOpenAnswer }: AnswerGridProps): ReactElement {
  const { bodyFontSize, isShort } = useViewport();
  const markSize = 1.25 * bodyFontSize;
  const buttons = questions.map(({ result }, index) => (
    <RaisedPressable
      key={index}
      aria-label={`Question ${index + 1}, ${result?.correct ? 'right' : 'wrong'}`}
      radius={RADII.small}
      onPress={() => onOpenAnswer(index)}
      style={styles.button}
      faceStyle={[styles.face, !isShort && styles.tallFace]}
    >
      <Text variant="label" style={getFontStyle(bodyFontSize)}>
        {index + 1}
      </Text>
      <ResultMark
        correct={result?.correct ?? false}
        iconSize={0.65 * markSize}
        style={{ width: markSize, height: markSize }}
      />
    </RaisedPressable>
  ));
  return (
    <View style={styles.grid}>
      {chunk(buttons, COLUMN_COUNT).map((rowButtons, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {rowButtons}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
  face: { alignItems: 'center', paddingBottom: SPACING.xs },
  tallFace: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
