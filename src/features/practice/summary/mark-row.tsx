import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MotiView } from '../../../components/moti-view';
import { SPACING } from '../../../components/theme';
import type { SetQuestion } from '../../../domain/records';
import { MARK_TRANSITION, ResultMark } from '../result-mark';
import { useViewport } from '../use-viewport';

const MARK_STAGGER_MS = 90;

export function MarkRow({ questions }: { questions: SetQuestion[] }): ReactElement {
  const markSize = 2 * useViewport().bodyFontSize;
  return (
    <View aria-hidden style={styles.marks}>
      {questions.map(({ result }, index) => (
        <MotiView
          key={index}
          from={{ scale: 0 }}
          animate={{ scale: 1 }}
          transition={{ ...MARK_TRANSITION, delay: index * MARK_STAGGER_MS }}
        >
          <ResultMark
            correct={result?.correct ?? false}
            iconSize={0.6 * markSize}
            style={{ width: markSize, height: markSize }}
          />
        </MotiView>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 10,
    marginBottom: SPACING.xs,
  },
});
