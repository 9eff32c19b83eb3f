import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '../../../components/button';
import { NICKNAME_ERROR_MESSAGES, NicknameField } from '../../../components/nickname-field';
import { useAnnouncement } from '../../../components/use-announcement';
import type { NicknameError } from '../../../domain/nickname';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectNickname } from '../../../store/selectors/profile';
import { changeNickname } from '../../../store/thunks/profile';
import { IconBadge } from '../icon-badge';
import { SectionCard } from '../section-card';
import { useNicknameDraft } from './nickname-draft-context';
import { UnsavedNicknameSheet } from './unsaved-nickname-sheet';

export function NicknameSection(): ReactElement {
  const dispatch = useAppDispatch();
  const nickname = useAppSelector(selectNickname);
  const { draft, setDraft } = useNicknameDraft();
  const [error, setError] = useState<NicknameError | null>(null);
  const [isSaved, setIsSaved] = useState(false);
  const input = draft ?? nickname;
  const hasUnsavedChange = input.trim() !== nickname;
  useAnnouncement(isSaved ? 'Nickname saved' : null);

  function updateDraft(nextDraft: string | null): void {
    setDraft(nextDraft);
    setError(null);
    setIsSaved(false);
  }

  function saveNickname(): boolean {
    const validationError = dispatch(changeNickname(input));
    setError(validationError);
    if (validationError !== null) return false;
    setDraft(null);
    setIsSaved(true);
    Keyboard.dismiss();
    return true;
  }

  return (
    <SectionCard
      title="Profile"
      headerLeft={<IconBadge icon="user-fill" tone="purple" />}
      // The button is above the field, so the keyboard cannot cover it at any font scale.
      headerRight={
        <Button
          label={isSaved ? 'Saved' : 'Save'}
          size="small"
          disabled={!hasUnsavedChange}
          onPress={saveNickname}
        />
      }
    >
      <NicknameField
        value={input}
        onChangeText={updateDraft}
        onSubmit={saveNickname}
        errorMessage={error && NICKNAME_ERROR_MESSAGES[error]}
      />
      <UnsavedNicknameSheet
        hasUnsavedChange={hasUnsavedChange}
        onSave={saveNickname}
        onDiscard={() => updateDraft(null)}
      />
    </SectionCard>
  );
}
