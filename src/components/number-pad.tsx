import { memo, type ReactElement } from 'react';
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
  /** Digit keys are ignored once the value has this length. */
  maxLength: number;
  /** Receives an updater of the entered digits. The pad does not read them, so a key press renders no other key. */
  onChange: (updateValue: (value: string) => string) => void;
  onSubmit: () => void;
  /** regular has 4 rows. compact has 2 rows, and its Submit key shows an icon. */
  layout?: keyof typeof KEY_ROWS;
  keyHeight?: number;
}

interface EditKeyProps extends Pick<NumberPadProps, 'maxLength' | 'onChange'> {
  /** A digit or "delete". */
  name: string;
  minHeight: number;
}

const EditKey = memo(function EditKey({ name, maxLength, minHeight, onChange }: EditKeyProps): ReactElement {
  const style = { flex: 1, minHeight };
  if (name === 'delete') {
    return (
      <IconButton
        icon="backspace-fill"
        label="Delete"
        iconColor={COLORS.textSecondary}
        onPress={() => onChange((value) => value.slice(0, -1))}
        style={style}
      />
    );
  }
  return (
    <RaisedPressable
      aria-label={name}
      onPress={() => onChange((value) => (value + name).slice(0, maxLength))}
      style={style}
      faceStyle={styles.keyFace}
    >
      <Text variant="title">{name}</Text>
    </RaisedPressable>
  );
});

export function NumberPad({
  maxLength,
  onChange,
  onSubmit,
  layout = 'regular',
  keyHeight,
}: NumberPadProps): ReactElement {
  const isCompact = layout === 'compact';
  const displayScale = useDisplayScale();
  const minHeight = keyHeight ?? Math.round(DEFAULT_KEY_HEIGHT * displayScale);
  const submitProps = { label: 'Submit', onPress: onSubmit, style: { flex: 1, minHeight } };

  function renderKey(name: string): ReactElement {
    if (name !== 'submit') {
      return (
        <EditKey key={name} name={name} maxLength={maxLength} minHeight={minHeight} onChange={onChange} />
      );
    }
    if (isCompact) return <IconButton key={name} {...submitProps} icon="check-bold" variant="primary" />;
    return <Button key={name} {...submitProps} faceStyle={styles.keyFace} />;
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
