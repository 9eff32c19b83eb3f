import { usePathname, useRouter } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useEffectEvent, useState } from 'react';

import type { SetScope } from '../../domain/records';
import { useAppSelector } from '../../store/hooks';
import { selectActiveSet } from '../../store/selectors/practice';
import { getOriginHref } from '../practice/set-origin';

/** Reopens the active set above its origin screen, unless the launch has a deep link. Then hides the splash screen. */
export function useLaunchRoute(): void {
  const router = useRouter();
  const isAtHome = usePathname() === '/';
  const activeScope = useAppSelector((state) => selectActiveSet(state)?.scope);
  const [launchScope] = useState(isAtHome ? activeScope : undefined);

  const reopenSet = useEffectEvent((scope: SetScope) => {
    const originHref = getOriginHref(scope);
    if (originHref !== '/') router.push(originHref);
    router.push('/practice');
  });

  useEffect(() => {
    if (launchScope) reopenSet(launchScope);
  }, [launchScope]);

  useEffect(() => {
    if (!launchScope || !isAtHome) hideSplashScreen();
  }, [launchScope, isAtHome]);
}
