import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { FloatingTabBar, TABS } from './FloatingTabBar';

export function TabsLayout(): ReactElement {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <FloatingTabBar {...props} />}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
