import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { AirframeScreen } from '@/screens/AirframeScreen';
import { AirportDetailScreen } from '@/screens/AirportDetailScreen';
import { AirportSearchScreen } from '@/screens/AirportSearchScreen';
import { BoardsScreen } from '@/screens/BoardsScreen';
import { DataSourcesScreen } from '@/screens/DataSourcesScreen';
import { DisclaimerScreen } from '@/screens/DisclaimerScreen';
import { LegTrackScreen } from '@/screens/LegTrackScreen';
import { LicencesScreen } from '@/screens/LicencesScreen';
import { PrivacyScreen } from '@/screens/PrivacyScreen';
import { MainTabs } from './MainTabs';
import type { StackParamList } from './routes';

const Stack = createNativeStackNavigator<StackParamList>();

export function AppStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="AirportSearch" component={AirportSearchScreen} />
      <Stack.Screen name="AirportDetail" component={AirportDetailScreen} />
      <Stack.Screen name="Boards" component={BoardsScreen} />
      <Stack.Screen name="Airframe" component={AirframeScreen} />
      <Stack.Screen name="LegTrack" component={LegTrackScreen} />
      <Stack.Screen name="DataSources" component={DataSourcesScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="Licences" component={LicencesScreen} />
      <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
    </Stack.Navigator>
  );
}
