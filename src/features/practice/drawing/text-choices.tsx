import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RichText } from '../../../components/rich-text';
import { COLORS, RADII, SPACING } from '../../../components/theme';
import type { Question } from '../../../domain/template';
import { getFontStyle } from '../text-metrics';

type TextChoicesProps = Pick<Question, 'choices'> & { fontSize: number };

/** A read-only list that replaces the hidden choice buttons. Picture choices are on the canvas instead. */
export function TextChoices({ choices, fontSize }: TextChoicesProps): ReactElement | null {
  if (!choices || choices.some(({ shapes }) => shapes)) return null;
  return (
    <View role="list" aria-label="Choices" style={styles.list}>
      {choices.map(({ id, label }) => (
        <View key={id} role="listitem" style={styles.item}>
          <RichText
            variant="question"
            text={label}
            maxFontSizeMultiplier={1.2}
            style={getFontStyle(fontSize)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  item: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: 2,
    borderRadius: RADII.small,
    backgroundColor: COLORS.disabled,
  },
});
