import { Tabs } from 'expo-router/js-tabs';
import { useState } from 'react';

import { TabBarHeightContext } from '@/components/screen/ScreenFrame';

import { TabBar } from './TabBar';

export function TabLayout() {
  const [tabBarHeight, setTabBarHeight] = useState(0);
  return (
    <TabBarHeightContext value={tabBarHeight}>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} onHeightChange={setTabBarHeight} />}
      />
    </TabBarHeightContext>
  );
}
