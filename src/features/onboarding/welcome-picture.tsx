import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Backdrop } from '../../components/backdrop';
import { SpeechBubble } from '../../components/speech-bubble';
import { Teacher } from '../../components/teacher';
import { Text } from '../../components/text';
import { COLORS, CONTENT_COLUMN, RADII, SPACING } from '../../components/theme';

// Minimum heights in dp at a font scale of 1.
const MIN_APP_NAME_HEIGHT = 520;
const MIN_COLUMN_HEIGHT = 270;
const MIN_ROW_HEIGHT = 80;
const MAX_ROW_TEACHER_SIZE = 130;

/** Fills the height that the form and the keyboard leave, with as much content as fits. */
export function WelcomePicture(): ReactElement {
  const insets = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const fitsColumn = height >= MIN_COLUMN_HEIGHT * fontScale;
  const fitsRow = height >= MIN_ROW_HEIGHT * fontScale;

  return (
    <Backdrop backdropId="meadow" style={[styles.backdrop, { paddingTop: insets.top }]}>
      <View style={styles.content} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
        {height >= MIN_APP_NAME_HEIGHT * fontScale && (
          <View style={styles.appName}>
            <Text variant="title" color={COLORS.primaryEdge} align="center">
              Math Tutorial Kids
            </Text>
          </View>
        )}
        {fitsColumn && (
          <View style={styles.column}>
            <SpeechBubble tailSide="bottom" style={styles.columnBubble}>
              <Text role="heading" variant="heading" align="center">
                Hi! I’m Miss Maple.
              </Text>
              <Text color={COLORS.textSecondary} align="center">
                {'Let’s solve puzzles together.\nWhat shall I call you?'}
              </Text>
            </SpeechBubble>
            <Teacher pose="wave" size={Math.min(width * 0.68, height * 0.46)} />
          </View>
        )}
        {!fitsColumn && fitsRow && (
          <View style={styles.row}>
            <Teacher pose="idle" size={Math.min(MAX_ROW_TEACHER_SIZE, height * 0.9)} />
            <SpeechBubble tailSide="left" style={styles.rowBubble}>
              <Text role="heading" variant="button">
                What shall I call you?
              </Text>
            </SpeechBubble>
          </View>
        )}
      </View>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, paddingBottom: RADII.sheet + SPACING.sm },
  content: { ...CONTENT_COLUMN, flex: 1, justifyContent: 'flex-end' },
  appName: { flex: 1, justifyContent: 'center' },
  column: { alignItems: 'center', gap: SPACING.md, marginBottom: '5%' },
  columnBubble: { gap: SPACING.xs, paddingHorizontal: 20, paddingVertical: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  rowBubble: { flexShrink: 1 },
});
