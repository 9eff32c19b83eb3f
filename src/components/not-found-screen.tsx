import type { ReactElement } from 'react';

import { MessageScreen } from './message-screen';
import { useNavigate } from './use-navigate';

/** For an unknown route, and for a known route with an unknown id. */
export function NotFoundScreen(): ReactElement {
  const navigate = useNavigate();
  return (
    <MessageScreen
      title="We can’t find that page"
      message="Let’s go Home and pick a topic."
      onGoHome={() => navigate.dismissTo('/')}
    />
  );
}
