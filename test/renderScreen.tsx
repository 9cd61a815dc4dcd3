import { createNavigationContainerRef, NavigationContainer, type ParamListBase } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { SafeAreaFrameContext } from 'react-native-safe-area-context';
import { AppProviders } from '@/components/app/AppProviders';
import type { AppServices } from '@/services/appServices';
import { createQueryClient } from '@/services/queryClient';
import { loadPersistedStores } from '@/stores/persistedStore';
import { createTestServices } from './createTestServices';

const Stack = createNativeStackNavigator();
const DESTINATION_NAMES = [
  'Tabs',
  'AirportSearch',
  'AirportDetail',
  'Boards',
  'Airframe',
  'LegTrack',
  'DataSources',
  'Privacy',
  'Licences',
  'Disclaimer',
];

interface RenderOptions {
  services?: Partial<AppServices>;
  /** 390 is a phone; 1024 is a tablet. */
  windowWidth?: number;
}

/** Renders `element` inside the app's providers. Other routes are empty; read them with `navigation.getCurrentRoute()`. */
export async function renderScreen(element: ReactElement, { services, windowWidth = 390 }: RenderOptions = {}) {
  await loadPersistedStores();
  const navigation = createNavigationContainerRef<ParamListBase>();
  const queryClient = createQueryClient();
  // A finite garbage collection time would leave timers running after the test.
  const { queries, mutations } = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });

  await render(
    <AppProviders services={createTestServices(services)} queryClient={queryClient}>
      <SafeAreaFrameContext value={{ x: 0, y: 0, width: windowWidth, height: 844 }}>
        <NavigationContainer ref={navigation}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="ScreenUnderTest">{() => element}</Stack.Screen>
            {DESTINATION_NAMES.map((name) => (
              <Stack.Screen key={name} name={name}>
                {() => null}
              </Stack.Screen>
            ))}
          </Stack.Navigator>
        </NavigationContainer>
      </SafeAreaFrameContext>
    </AppProviders>,
  );
  return { navigation, queryClient };
}
