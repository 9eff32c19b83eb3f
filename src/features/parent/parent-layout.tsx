import { Stack } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { COLORS } from '../../components/theme';
import { GateScreen } from './gate/gate-screen';
import { useGateLock } from './gate/use-gate-lock';
import { NicknameDraftContext } from './settings/nickname-draft-context';

const SCREEN_OPTIONS = { headerShown: false, contentStyle: { backgroundColor: COLORS.parentBackground } };

/** Mounts no route under /parent while the gate is locked. */
export function ParentLayout(): ReactElement {
  const { isLocked, unlockGate } = useGateLock();
  const [draft, setDraft] = useState<string | null>(null);

  if (isLocked) return <GateScreen onCorrectAnswer={unlockGate} />;
  return (
    <NicknameDraftContext value={{ draft, setDraft }}>
      <Stack screenOptions={SCREEN_OPTIONS} />
    </NicknameDraftContext>
  );
}
