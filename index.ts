import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { createApiClient } from '@/services/api/apiClient';
import type { AppServices } from '@/services/appServices';
import { phoneBackgroundRefresh } from '@/services/background/phoneBackgroundRefresh';
import { phoneLocation } from '@/services/location/phoneLocation';
import { createPhoneLockScreen } from '@/services/lockScreen/phoneLockScreen';
import { GoogleMapSurface } from '@/services/map/GoogleMapSurface';
import { phoneNotifications } from '@/services/notifications/phoneNotifications';
import { createPhonePushGateway } from '@/services/push/phonePushGateway';
import { startAppTasks } from '@/stores/appTasks';
import { App } from './App';

const baseURL = process.env.EXPO_PUBLIC_API_URL;
if (!baseURL) throw new Error('EXPO_PUBLIC_API_URL is not set; set it to the address of the Rampside server');

const api = createApiClient({ baseURL });

const services: AppServices = {
  api,
  MapSurface: GoogleMapSurface,
  location: phoneLocation,
  lockScreen: createPhoneLockScreen(),
  notifications: phoneNotifications,
  pushGateway: createPhonePushGateway(api),
  backgroundRefresh: phoneBackgroundRefresh,
};

void preventAutoHideAsync();
void startAppTasks(services);
registerRootComponent(() => createElement(App, { services }));
