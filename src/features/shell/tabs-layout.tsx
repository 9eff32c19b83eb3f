import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { COLORS } from '../../components/theme';
import { TabBar } from './tab-bar';

export function TabsLayout(): ReactElement {
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: COLORS.background } }}
    >
      <Tabs.Screen name="index" />
      <Tabs.Screen name="certificates" />
    </Tabs>
  );
}
