import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { FloatingTabBar } from './FloatingTabBar';

export function TabsLayout(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <FloatingTabBar {...props} />}
    />
  );
}
