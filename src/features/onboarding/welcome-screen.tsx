import { useState, type ReactElement } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/button';
import { NICKNAME_ERROR_MESSAGES, NicknameField } from '../../components/nickname-field';
import { COLORS, CONTENT_COLUMN, RADII, SPACING } from '../../components/theme';
import { findNicknameError } from '../../domain/nickname';
import { useAppDispatch } from '../../store/hooks';
import { completeFirstRun } from '../../store/thunks/profile';
import { WelcomePicture } from './welcome-picture';

/** The root stack replaces this screen with Home once the profile exists. */
export function WelcomeScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const [nickname, setNickname] = useState('');
  // A blank nickname is valid here: completeFirstRun substitutes the default.
  const isTooLong = findNicknameError(nickname) === 'too-long';

  function submitNickname(): void {
    dispatch(completeFirstRun(nickname));
  }

  return (
    // The keyboard covers the bottom inset, so the offset cancels the form's inset padding.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.screen}>
      <WelcomePicture />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        style={styles.panel}
        contentContainerStyle={[styles.form, { paddingBottom: insets.bottom + SPACING.lg }]}
      >
        <NicknameField
          value={nickname}
          onChangeText={setNickname}
          onSubmit={submitNickname}
          errorMessage={isTooLong ? NICKNAME_ERROR_MESSAGES['too-long'] : null}
        />
        <View style={styles.buttonRow}>
          <Button
            label="Skip"
            variant="secondary"
            onPress={() => dispatch(completeFirstRun(''))}
            style={styles.skipButton}
          />
          <Button
            label="Let’s go!"
            disabled={isTooLong}
            onPress={submitNickname}
            style={styles.submitButton}
          />
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.background },
  panel: {
    flexGrow: 0,
    marginTop: -RADII.sheet,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: COLORS.background,
  },
  form: { ...CONTENT_COLUMN, gap: SPACING.lg, paddingTop: SPACING.xl },
  buttonRow: { flexDirection: 'row', gap: SPACING.md },
  skipButton: { flexGrow: 1 },
  submitButton: { flexGrow: 4 },
});
