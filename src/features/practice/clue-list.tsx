import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RichText } from '../../components/rich-text';
import { Sprite } from '../../components/sprite';
import { COLORS, RADII, SPACING } from '../../components/theme';
import { getFontStyle } from './text-metrics';

export function ClueList({ clues, fontSize }: { clues: string[]; fontSize: number }): ReactElement | null {
  if (clues.length === 0) return null;
  return (
    <View role="list" aria-label="Clues" style={styles.list}>
      {clues.map((clue, index) => (
        <View key={index} role="listitem" style={styles.item}>
          <View style={styles.bullet}>
            <Sprite name="magnifying-glass-tilted-left" size={fontSize} />
          </View>
          <RichText variant="question" text={clue} style={[styles.text, getFontStyle(fontSize)]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADII.small,
    backgroundColor: COLORS.background,
  },
  item: { flexDirection: 'row', gap: SPACING.sm },
  bullet: { paddingTop: 3 },
  text: { flex: 1 },
});
