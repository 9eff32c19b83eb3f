import { usePathname, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { MessageScreen } from '../../components/message-screen';
import { useNavigate } from '../../components/use-navigate';
import { useAppDispatch } from '../../store/hooks';
import { setExited } from '../../store/slices/practice';
import { replaceCurrentQuestion } from '../../store/thunks/replace-question';

export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigate = useNavigate();
  const isInSet = usePathname() === '/practice';

  function goHome(): void {
    // Neither "Continue" nor the next launch must reopen a question that fails to render.
    if (isInSet) dispatch(replaceCurrentQuestion());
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
