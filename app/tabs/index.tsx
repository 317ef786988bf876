import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import type { TabRoutes } from '../routes';
import { HistoryScreen } from './history';
import { HomeScreen } from './home';
import { SettingsScreen } from './settings';
import { TabBar } from './tab-bar';
import { TestsScreen } from './tests';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Tests" component={TestsScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
