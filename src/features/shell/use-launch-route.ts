import { usePathname, useRouter } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useEffectEvent, useState } from 'react';

import { useAppSelector } from '../../store/hooks';
import { selectActiveSet } from '../../store/selectors/practice';

/** Reopens the active set above its Topic screen, unless the launch has a deep link. Then hides the splash screen. */
export function useLaunchRoute(): void {
  const router = useRouter();
  const isAtHome = usePathname() === '/';
  const activeTopicId = useAppSelector((state) => selectActiveSet(state)?.scope.topicId);
  const [launchTopicId] = useState(isAtHome ? activeTopicId : undefined);

  const reopenSet = useEffectEvent((topicId: string) => {
    router.push(`/topic/${topicId}`);
    router.push('/practice');
  });

  useEffect(() => {
    if (launchTopicId) reopenSet(launchTopicId);
  }, [launchTopicId]);

  useEffect(() => {
    if (!launchTopicId || !isAtHome) hideSplashScreen();
  }, [launchTopicId, isAtHome]);
}
