import { Tabs } from 'expo-router/js-tabs';

import { TABS, TabBar } from './TabBar';

const SCREEN_OPTIONS = { headerShown: false };

const renderTabBar = (props) => <TabBar {...props} />;

/** Android's Back returns to the previous tab, so a link from one tab to another can be undone. */
export function TabsLayout() {
  return (
    <Tabs backBehavior="history" tabBar={renderTabBar} screenOptions={SCREEN_OPTIONS}>
      {Object.entries(TABS).map(([name, { title }]) => (
        <Tabs.Screen key={name} name={name} options={{ title }} />
      ))}
    </Tabs>
  );
}
