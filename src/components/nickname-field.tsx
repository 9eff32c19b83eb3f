import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { MAX_NICKNAME_LENGTH, type NicknameError } from '../domain/nickname';
import { useDisplayScale } from './display-scale';
import { Icon } from './icon';
import { Text } from './text';
import { BORDER_WIDTH, COLORS, FONTS, RADII, SPACING } from './theme';
import { useAnnouncement } from './use-announcement';

const INPUT_HEIGHT = 58;
const INPUT_FONT_SIZE = 22;

export const NICKNAME_ERROR_MESSAGES: Record<NicknameError, string> = {
  blank: 'Enter a nickname',
  'too-long': `Use ${MAX_NICKNAME_LENGTH} characters or fewer`,
};

interface NicknameFieldProps {
  value: string;
  onChangeText: (value: string) => void;
  /** Called by the keyboard's return key. */
  onSubmit: () => void;
  errorMessage?: string | null;
}

export function NicknameField({
  value,
  onChangeText,
  onSubmit,
  errorMessage,
}: NicknameFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const displayScale = useDisplayScale();
  const sizeStyle = { minHeight: INPUT_HEIGHT * displayScale, fontSize: INPUT_FONT_SIZE * displayScale };
  useAnnouncement(errorMessage);
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label" color={COLORS.textSecondary}>
        Nickname
      </Text>
      {/* maxLength is omitted: it counts UTF-16 code units, and the nickname limit counts graphemes. */}
      <TextInput
        aria-label="Nickname"
        placeholder="Type a name"
        placeholderTextColor={COLORS.textSecondary}
        value={value}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        maxFontSizeMultiplier={1.3}
        style={[
          styles.input,
          sizeStyle,
          isFocused && styles.focused,
          Boolean(errorMessage) && styles.invalid,
        ]}
      />
      {errorMessage ? (
        <View style={styles.error}>
          <Icon name="warning-circle-fill" size={20} color={COLORS.wrong} />
          <Text role="alert" variant="caption" color={COLORS.wrong} style={styles.errorText}>
            {errorMessage}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.button,
    borderWidth: BORDER_WIDTH,
    borderColor: COLORS.primaryTintEdge,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: COLORS.card,
    color: COLORS.text,
    fontFamily: FONTS.extraBold,
  },
  focused: { borderColor: COLORS.primary, outlineWidth: 3, outlineColor: COLORS.primaryTint },
  invalid: { borderColor: COLORS.wrong, outlineColor: COLORS.wrongTint },
  error: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  errorText: { flex: 1 },
});
