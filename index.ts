import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { createApiClient } from '@/services/api/apiClient';
import type { AppServices } from '@/services/appServices';
import { phoneLocation } from '@/services/location/phoneLocation';
import { GoogleMapSurface } from '@/services/map/GoogleMapSurface';
import { App } from './App';

const baseURL = process.env.EXPO_PUBLIC_API_URL;
if (!baseURL) throw new Error('EXPO_PUBLIC_API_URL is not set; set it to the address of the Rampside server');

const services: AppServices = {
  api: createApiClient({ baseURL }),
  MapSurface: GoogleMapSurface,
  location: phoneLocation,
};

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
