import type { ReactElement } from 'react';

import { Screen } from '../../../components/screen';
import { Text } from '../../../components/text';
import { COLORS } from '../../../components/theme';
import { useNavigate } from '../../../components/use-navigate';
import { IconBadge } from '../icon-badge';
import { ParentHeader } from '../parent-header';
import { SectionCard } from '../section-card';
import { AudioSection } from './audio-section';
import { CreditsSection } from './credits-section';
import { NicknameSection } from './nickname-section';
import { ResetSection } from './reset-section';

export function SettingsScreen(): ReactElement {
  const navigate = useNavigate();
  return (
    <Screen
      backgroundColor={COLORS.parentBackground}
      hasDividers
      header={<ParentHeader title="Settings" onBack={() => navigate.dismissTo('/parent')} />}
    >
      <NicknameSection />
      <AudioSection />
      <SectionCard title="Privacy" headerLeft={<IconBadge icon="shield-check-fill" tone="green" />}>
        <Text variant="caption" color={COLORS.textSecondary}>
          This app collects no data. It has no account and no ads, and it never goes online. The nickname and
          progress are saved on this device.
        </Text>
      </SectionCard>
      <ResetSection />
      <CreditsSection />
    </Screen>
  );
}
