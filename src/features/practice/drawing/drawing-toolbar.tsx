import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/button';
import type { IconName } from '../../../components/icon';
import { IconButton } from '../../../components/icon-button';
import { SPACING } from '../../../components/theme';
import { useViewport } from '../use-viewport';
import type { DrawingState } from './use-drawing';

/** Below this content width, in dp at font scale 1, Undo and Clear show only their icons. */
const MIN_LABELLED_WIDTH = 350;

function EditButton(props: {
  label: string;
  icon: IconName;
  disabled: boolean;
  onPress: () => void;
}): ReactElement {
  const { contentWidth, fontScale, isTablet } = useViewport();
  return contentWidth / fontScale < MIN_LABELLED_WIDTH ? (
    <IconButton {...props} style={styles.iconButton} />
  ) : (
    <Button
      {...props}
      variant="secondary"
      size={isTablet ? 'large' : 'small'}
      style={styles.button}
      faceStyle={styles.face}
    />
  );
}

interface DrawingToolbarProps {
  drawing: DrawingState;
  height: number;
  readButton: ReactNode;
  onDone: () => void;
}

export function DrawingToolbar({ drawing, height, readButton, onDone }: DrawingToolbarProps): ReactElement {
  const { strokes, canUndo, undoChange, clearStrokes } = drawing;
  const { isTablet } = useViewport();
  return (
    <View style={[styles.toolbar, { minHeight: height }]}>
      {readButton}
      <EditButton label="Undo" icon="arrow-u-up-left-bold" disabled={!canUndo} onPress={undoChange} />
      <EditButton label="Clear" icon="eraser-fill" disabled={strokes.length === 0} onPress={clearStrokes} />
      <Button
        label="Done"
        icon="check-bold"
        size={isTablet ? 'large' : 'small'}
        onPress={onDone}
        style={styles.button}
        faceStyle={styles.face}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', gap: SPACING.sm },
  iconButton: { width: 60 },
  button: { flex: 1 },
  face: { gap: SPACING.xs, paddingHorizontal: SPACING.xs },
});
