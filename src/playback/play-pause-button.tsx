import type { ComponentProps, ReactElement } from 'react';

import { IconButton } from '../components/icon-button';

interface PlayPauseButtonProps extends Omit<ComponentProps<typeof IconButton>, 'icon' | 'label'> {
  isPlaying: boolean;
}

export function PlayPauseButton({ isPlaying, ...props }: PlayPauseButtonProps): ReactElement {
  return (
    <IconButton
      icon={isPlaying ? 'pause-fill' : 'play-fill'}
      label={isPlaying ? 'Pause' : 'Play'}
      {...props}
    />
  );
}
