import type { ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectAutoReadOn, selectSoundOn } from '../../../store/selectors/profile';
import { settingsChanged } from '../../../store/slices/profile';
import { IconBadge } from '../icon-badge';
import { SectionCard } from '../section-card';
import { SwitchRow } from './switch-row';

export function AudioSection(): ReactElement {
  const dispatch = useAppDispatch();
  const soundOn = useAppSelector(selectSoundOn);
  const autoReadOn = useAppSelector(selectAutoReadOn);
  return (
    <SectionCard
      title="Listening"
      headerLeft={<IconBadge icon={soundOn ? 'speaker-high-fill' : 'speaker-slash-fill'} tone="blue" />}
    >
      <SwitchRow
        label="Sound"
        description="Voice and effects. When off, captions show."
        isOn={soundOn}
        onChange={(isOn) => dispatch(settingsChanged({ soundOn: isOn }))}
      />
      <SwitchRow
        label="Read to me automatically"
        description="Speaks each question while sound is on."
        isOn={autoReadOn}
        onChange={(isOn) => dispatch(settingsChanged({ autoReadOn: isOn }))}
      />
    </SectionCard>
  );
}
