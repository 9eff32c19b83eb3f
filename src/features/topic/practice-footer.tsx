import type { ReactElement } from 'react';

import { Button } from '../../components/button';
import { MediaFailure } from '../../components/media-failure';
import type { PracticeSet } from '../../domain/records';
import { formatSetPosition } from '../practice/format-set-position';
import { useSetLauncher } from '../practice/use-set-launcher';

interface PracticeFooterProps {
  topicId: string;
  unmasteredCount: number;
  unfinishedSet: PracticeSet | undefined;
  isHighlighted: boolean;
  onSetOpened: () => void;
}

function getButtonText(
  unmasteredCount: number,
  unfinishedSet?: PracticeSet,
): { label: string; badge?: string } {
  if (unfinishedSet) return { label: 'Continue', badge: formatSetPosition(unfinishedSet) };
  if (unmasteredCount === 0) return { label: 'Practise again' };
  return { label: 'Practise', badge: `${unmasteredCount} to master` };
}

export function PracticeFooter({
  topicId,
  unmasteredCount,
  unfinishedSet,
  isHighlighted,
  onSetOpened,
}: PracticeFooterProps): ReactElement {
  const { hasFailed, launchSet } = useSetLauncher({ kind: 'topic', topicId }, onSetOpened);
  if (hasFailed) return <MediaFailure layout="inline" onRetry={launchSet} />;
  return (
    <Button
      {...getButtonText(unmasteredCount, unfinishedSet)}
      variant={isHighlighted ? 'primary' : 'secondary'}
      onPress={launchSet}
    />
  );
}
