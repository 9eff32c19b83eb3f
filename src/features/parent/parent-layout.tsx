import { router, Stack } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { COLORS } from '../../components/theme';
import { GateScreen } from './gate/gate-screen';
import { useGateLock } from './gate/use-gate-lock';
import { NicknameDraftContext } from './settings/nickname-draft-context';

const SCREEN_OPTIONS = { headerShown: false, contentStyle: { backgroundColor: COLORS.parentBackground } };

/** Mounts no route under /parent while the gate is locked. */
export function ParentLayout(): ReactElement {
  const { isLocked, gateKey, unlockGate } = useGateLock();
  const [draft, setDraft] = useState<string | null>(null);

  function handleCorrectAnswer(): void {
    unlockGate();
    // Locking resets the stack to Statistics, which would hide an interrupted edit.
    if (draft !== null) router.push('/parent/settings');
  }

  if (isLocked) return <GateScreen key={gateKey} onCorrectAnswer={handleCorrectAnswer} />;
  return (
    <NicknameDraftContext value={{ draft, setDraft }}>
      <Stack screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="index" />
        <Stack.Screen name="topic/[topicId]" dangerouslySingular />
        <Stack.Screen name="attempt/[attemptIndex]" dangerouslySingular />
        <Stack.Screen name="settings" dangerouslySingular />
      </Stack>
    </NicknameDraftContext>
  );
}
