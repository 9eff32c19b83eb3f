import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RichText } from '../../../components/rich-text';
import { BORDER_WIDTH, COLORS, RADII, SPACING } from '../../../components/theme';
import type { QuestionResult } from '../../../domain/records';
import type { Choice } from '../../../domain/template';
import { ScenePicture } from '../../../playback/scene-picture';
import { stripMarks } from '../../../scene/rich-text';
import { CHOICE_GAP, getChoiceLayout } from '../question/choice-layout';
import { ResultMark } from '../result-mark';
import { getFontStyle } from '../text-metrics';
import { useViewport } from '../use-viewport';

const CARD_INSET = 2 * (SPACING.lg + BORDER_WIDTH);

/** The choices in display order, read-only and sized for a Card. The given answer is marked. */
export function ChoiceRecap({
  choices,
  result,
}: {
  choices: Choice[];
  result: QuestionResult;
}): ReactElement {
  const viewport = useViewport();
  const layout = getChoiceLayout(choices, { ...viewport, contentWidth: viewport.contentWidth - CARD_INSET });
  return (
    <View role="list" aria-label="Choices" style={styles.list}>
      {choices.map(({ id, label, shapes }) => (
        <View
          key={id}
          role="listitem"
          style={[styles.choice, { width: layout.cellWidth }, id === result.givenAnswer && styles.selected]}
        >
          {shapes ? (
            <ScenePicture shapes={shapes} description={stripMarks(label)} maxScale={layout.pictureScale} />
          ) : (
            <RichText text={label} align="center" style={getFontStyle(viewport.bodyFontSize)} />
          )}
          {id === result.givenAnswer && (
            <ResultMark correct={result.correct} iconSize={14} style={styles.mark} />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: CHOICE_GAP },
  choice: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.small,
    borderWidth: BORDER_WIDTH,
    borderColor: COLORS.border,
  },
  selected: { borderColor: COLORS.primary, backgroundColor: COLORS.primaryTint },
  mark: { position: 'absolute', right: -6, top: -6, width: 24, height: 24 },
});
