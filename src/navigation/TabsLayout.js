import { Tabs } from 'expo-router/js-tabs';

import { TABS, TabBar } from './TabBar';

const SCREEN_OPTIONS = { headerShown: false };

const renderTabBar = (props) => <TabBar {...props} />;

export function TabsLayout() {
  return (
    <Tabs tabBar={renderTabBar} screenOptions={SCREEN_OPTIONS}>
      {Object.entries(TABS).map(([name, { title }]) => (
        <Tabs.Screen key={name} name={name} options={{ title }} />
      ))}
    </Tabs>
  );
}
