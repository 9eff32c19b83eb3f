import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/button';
import { Sheet } from '../../../components/sheet';
import { Text } from '../../../components/text';
import { COLORS } from '../../../components/theme';
import { useAnnouncement } from '../../../components/use-announcement';
import { formatPossessive } from '../../../domain/nickname';
import { progressReset } from '../../../store/events';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectNickname } from '../../../store/selectors/profile';
import { IconBadge } from '../icon-badge';
import { SectionCard } from '../section-card';
import { useNicknameDraft } from './nickname-draft-context';

const FINAL_WARNING = 'This cannot be undone. The app will start again from the very beginning.';

export function ResetSection(): ReactElement {
  const dispatch = useAppDispatch();
  const nickname = useAppSelector(selectNickname);
  const { setDraft } = useNicknameDraft();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [isFinalStep, setIsFinalStep] = useState(false);
  useAnnouncement(isFinalStep ? FINAL_WARNING : null);

  function openSheet(): void {
    setIsFinalStep(false);
    setIsSheetVisible(true);
  }

  function closeSheet(): void {
    setIsSheetVisible(false);
  }

  function resetProgress(): void {
    closeSheet();
    // An unsaved draft would block the navigation to First run.
    setDraft(null);
    dispatch(progressReset());
  }

  // The two steps order their buttons oppositely, so repeated taps at one position cannot confirm both.
  const firstStep = {
    title: 'Reset all progress?',
    message: `This deletes ${formatPossessive(nickname)} answers, stars, coins, certificates and watched lessons, and your settings.`,
    buttons: (
      <>
        <Button label="Yes, reset" variant="danger" onPress={() => setIsFinalStep(true)} />
        <Button label="Cancel" variant="secondary" onPress={closeSheet} />
      </>
    ),
  };
  const finalStep = {
    title: 'Are you sure?',
    message: FINAL_WARNING,
    buttons: (
      <>
        <Button label="Keep progress" onPress={closeSheet} />
        <Button label="Delete forever" variant="danger" onPress={resetProgress} />
      </>
    ),
  };
  const step = isFinalStep ? finalStep : firstStep;

  return (
    <SectionCard title="Start again" headerLeft={<IconBadge icon="trash-fill" tone="red" />}>
      <Text variant="caption" color={COLORS.textSecondary}>
        Deletes everything the app has saved. You will be asked twice.
      </Text>
      <Button label="Reset all progress" variant="danger" size="small" onPress={openSheet} />
      <Sheet
        isVisible={isSheetVisible}
        title={step.title}
        onClose={closeSheet}
        headerLeft={<IconBadge icon="warning-circle-fill" tone="red" size={40} />}
        footer={step.buttons}
      >
        <Text>{step.message}</Text>
      </Sheet>
    </SectionCard>
  );
}
