import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { createApiClient } from '@/services/api/apiClient';
import type { AppServices } from '@/services/appServices';
import { startAppTasks } from '@/stores/appTasks';
import { App } from '../App';
import { simulatedBackgroundRefresh } from './background/simulatedBackgroundRefresh';
import { DEV_SERVER_URL, HAS_LIVE_FEEDS } from './devServer';
import { SIMULATED_LOCATION_STATES, simulatedLocation } from './location/simulatedLocation';
import { simulatedLockScreen } from './lockScreen/simulatedLockScreen';
import { SvgMapSurface } from './map/SvgMapSurface';
import { simulatedNotifications } from './notifications/simulatedNotifications';
import { PreviewFrame } from './preview/PreviewFrame';
import { createFakePushGateway } from './push/fakePushGateway';
import { FAKE_PUSH_TOKEN, startPushReplay } from './push/pushReplay';

const api = createApiClient({ baseURL: DEV_SERVER_URL });
const pushGateway = createFakePushGateway(api, FAKE_PUSH_TOKEN);
const services: AppServices = {
  api,
  MapSurface: SvgMapSurface,
  location: simulatedLocation,
  lockScreen: simulatedLockScreen,
  notifications: simulatedNotifications,
  pushGateway,
  backgroundRefresh: simulatedBackgroundRefresh,
};

// Browser tests choose the location state before launch.
const storedLocationState = z
  .enum(SIMULATED_LOCATION_STATES)
  .safeParse(globalThis.localStorage?.getItem('dev:location'));
if (storedLocationState.success) simulatedLocation.setState(storedLocationState.data);

function DevRoot(): ReactElement {
  return (
    <PreviewFrame>
      <App services={services} />
    </PreviewFrame>
  );
}

void startAppTasks(services);
if (!HAS_LIVE_FEEDS) startPushReplay(pushGateway);
registerRootComponent(DevRoot);
