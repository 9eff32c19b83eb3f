import { usePreventRemove } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '../../../components/button';
import { Sheet } from '../../../components/sheet';
import { Text } from '../../../components/text';

interface UnsavedNicknameSheetProps {
  hasUnsavedChange: boolean;
  /** Returns false when the nickname is invalid, which cancels the navigation. */
  onSave: () => boolean;
  onDiscard: () => void;
}

/** Opens when a navigation would remove the screen while hasUnsavedChange is true. */
export function UnsavedNicknameSheet({
  hasUnsavedChange,
  onSave,
  onDiscard,
}: UnsavedNicknameSheetProps): ReactElement {
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void } | null>(null);

  usePreventRemove(hasUnsavedChange, (navigation) => {
    Keyboard.dismiss();
    setBlockedNavigation(navigation);
  });

  function closeSheet(): void {
    setBlockedNavigation(null);
  }

  function handleSave(): void {
    closeSheet();
    if (onSave()) blockedNavigation?.repeat();
  }

  function handleDiscard(): void {
    closeSheet();
    onDiscard();
    blockedNavigation?.repeat();
  }

  return (
    <Sheet
      isVisible={blockedNavigation !== null}
      title="Save the new nickname?"
      onClose={closeSheet}
      footer={
        <>
          <Button label="Save and leave" onPress={handleSave} />
          <Button label="Discard" variant="secondary" onPress={handleDiscard} />
        </>
      }
    >
      <Text>You changed the nickname but have not saved it.</Text>
    </Sheet>
  );
}
