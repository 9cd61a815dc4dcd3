import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { AirportsScreen } from '@/screens/AirportsScreen';
import { HistoryScreen } from '@/screens/HistoryScreen';
import { MapScreen } from '@/screens/MapScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import type { TabParamList } from './routes';
import { TopTabBar } from './TopTabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

/** Tabs mount on first use, so the map SDK does not load until the Map tab opens. */
export function MainTabs(): ReactElement {
  return (
    <Tabs.Navigator
      tabBar={(props) => <TopTabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: 'top', lazy: true }}
    >
      <Tabs.Screen name="Airports" component={AirportsScreen} />
      <Tabs.Screen name="Map" component={MapScreen} />
      <Tabs.Screen name="History" component={HistoryScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
