import type { ReactElement } from 'react';

import { Button } from '../../components/button';
import { Sprite } from '../../components/sprite';
import type { PreparedQuestion } from '../../domain/prepare-question';
import { ClipPlayer } from '../../playback/clip-player';
import { DoubleTapGuard } from '../shell/double-tap-guard';

const LABELS = {
  hint: { title: 'Hint', closeLabel: 'Let me try' },
  explanation: { title: 'Explanation', closeLabel: 'Got it' },
};

export type ClipKind = keyof typeof LABELS;

interface ClipSheetProps {
  kind: ClipKind;
  question: PreparedQuestion;
  isVisible: boolean;
  shouldPreload?: boolean;
  onClose: () => void;
}

export function ClipSheet({
  kind,
  question,
  isVisible,
  shouldPreload,
  onClose,
}: ClipSheetProps): ReactElement {
  const { title, closeLabel } = LABELS[kind];
  return (
    <>
      <ClipPlayer
        isVisible={isVisible}
        shouldPreload={shouldPreload}
        title={title}
        template={question.template}
        steps={question[kind]}
        onClose={onClose}
        headerLeft={kind === 'hint' && <Sprite name="light-bulb" size={30} />}
        footer={<Button label={closeLabel} onPress={onClose} />}
      />
      <DoubleTapGuard viewKey={String(isVisible)} />
    </>
  );
}
