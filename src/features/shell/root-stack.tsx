import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { COLORS } from '../../components/theme';
import { useAppSelector } from '../../store/hooks';
import { selectIsFirstRun } from '../../store/selectors/profile';
import { ErrorScreen } from './error-screen';
import { ScreenStoreProvider } from './screen-store-provider';
import { useLaunchRoute } from './use-launch-route';

export function RootStack(): ReactElement {
  const isFirstRun = useAppSelector(selectIsFirstRun);
  const isMotionReduced = useReducedMotion();
  useLaunchRoute();

  const pushAnimation = isMotionReduced ? 'fade' : 'ios_from_right';
  const modalAnimation = isMotionReduced ? 'fade' : 'fade_from_bottom';
  // The iOS back swipe would conflict with horizontal drags, such as on the scrub bar.
  const modalOptions = { animation: modalAnimation, gestureEnabled: false } as const;

  return (
    <Stack
      unstable_screenErrorBoundary={ErrorScreen}
      screenLayout={({ children }) => <ScreenStoreProvider>{children}</ScreenStoreProvider>}
      screenOptions={{
        headerShown: false,
        animation: pushAnimation,
        contentStyle: { backgroundColor: COLORS.background },
      }}
    >
      <Stack.Protected guard={!isFirstRun} redirectTo="welcome">
        <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
        <Stack.Screen name="topic/[topicId]" dangerouslySingular />
        <Stack.Screen name="challenge/[unitId]" dangerouslySingular />
        <Stack.Screen name="challenge-answers/[unitId]" options={modalOptions} dangerouslySingular />
        <Stack.Screen name="lesson/[topicId]" options={modalOptions} dangerouslySingular />
        <Stack.Screen name="practice" options={modalOptions} dangerouslySingular />
        <Stack.Screen name="certificate/[certificateId]" options={modalOptions} dangerouslySingular />
        <Stack.Screen name="parent" dangerouslySingular />
      </Stack.Protected>
      <Stack.Protected guard={isFirstRun} redirectTo="(tabs)">
        <Stack.Screen name="welcome" options={{ animation: 'fade' }} />
      </Stack.Protected>
    </Stack>
  );
}
