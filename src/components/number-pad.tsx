import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './button';
import { useDisplayScale } from './display-scale';
import { IconButton } from './icon-button';
import { RaisedPressable } from './raised-pressable';
import { Text } from './text';
import { COLORS, SPACING } from './theme';

const DEFAULT_KEY_HEIGHT = 58;
const KEY_ROWS = {
  regular: [
    ['1', '2', '3'],
    ['4', '5', '6'],
    ['7', '8', '9'],
    ['delete', '0', 'submit'],
  ],
  compact: [
    ['1', '2', '3', '4', '5', 'delete'],
    ['6', '7', '8', '9', '0', 'submit'],
  ],
};

interface NumberPadProps {
  /** The digits entered so far. */
  value: string;
  /** Digit keys are ignored once value has this length. */
  maxLength: number;
  onChange: (value: string) => void;
  onSubmit: () => void;
  /** regular has 4 rows. compact has 2 rows, and its Submit key shows an icon. */
  layout?: keyof typeof KEY_ROWS;
  keyHeight?: number;
}

export function NumberPad({
  value,
  maxLength,
  onChange,
  onSubmit,
  layout = 'regular',
  keyHeight,
}: NumberPadProps): ReactElement {
  const isCompact = layout === 'compact';
  const displayScale = useDisplayScale();
  const keyStyle = { flex: 1, minHeight: keyHeight ?? Math.round(DEFAULT_KEY_HEIGHT * displayScale) };

  function renderKey(key: string): ReactElement {
    if (key === 'delete') {
      return (
        <IconButton
          key={key}
          icon="backspace-fill"
          label="Delete"
          iconColor={COLORS.textSecondary}
          onPress={() => onChange(value.slice(0, -1))}
          style={keyStyle}
        />
      );
    }
    if (key === 'submit') {
      return isCompact ? (
        <IconButton
          key={key}
          icon="check-bold"
          label="Submit"
          variant="primary"
          onPress={onSubmit}
          style={keyStyle}
        />
      ) : (
        <Button key={key} label="Submit" onPress={onSubmit} style={keyStyle} faceStyle={styles.keyFace} />
      );
    }
    return (
      <RaisedPressable
        key={key}
        aria-label={key}
        onPress={() => onChange((value + key).slice(0, maxLength))}
        style={keyStyle}
        faceStyle={styles.keyFace}
      >
        <Text variant="title">{key}</Text>
      </RaisedPressable>
    );
  }

  return (
    <View style={isCompact ? styles.compactPad : styles.pad}>
      {KEY_ROWS[layout].map((keys, rowIndex) => (
        <View key={rowIndex} style={isCompact ? styles.compactRow : styles.row}>
          {keys.map(renderKey)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
  // Six 48 dp keys and their gaps need 308 dp, so the pad extends into the screen padding.
  compactPad: { gap: 6, marginHorizontal: -10 },
  compactRow: { flexDirection: 'row', gap: SPACING.xs },
  keyFace: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: 0 },
});
