import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { MessageScreen } from '../../components/message-screen';
import { useNavigate } from '../../components/use-navigate';
import { useAppDispatch } from '../../store/hooks';
import { setExited } from '../../store/slices/practice';

export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigate = useNavigate();

  function goHome(): void {
    // The next launch must not reopen a set that fails to render.
    dispatch(setExited());
    navigate.dismissTo('/');
    // A tab stays mounted, so its error state needs an explicit reset.
    void retry();
  }

  return (
    <MessageScreen
      title="Oops! Something went wrong"
      message="It’s not your fault. Your coins and stars are safe."
      onGoHome={goHome}
    />
  );
}
