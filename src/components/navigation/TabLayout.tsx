import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { TabBar, TABS } from './TabBar';

export function TabLayout(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ routeName, title }) => (
        <Tabs.Screen key={routeName} name={routeName} options={{ title }} />
      ))}
    </Tabs>
  );
}
