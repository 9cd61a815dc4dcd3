import type { ComponentType } from 'react';
import type { ApiClient } from './api/apiClient';
import type { BackgroundRefresh } from './background/backgroundRefresh';
import type { LocationService } from './location/locationService';
import type { LockScreen } from './lockScreen/lockScreen';
import type { MapSurfaceProps } from './map/mapSurface';
import type { Notifications } from './notifications/notifications';
import type { PushGateway } from './push/pushGateway';

/** Everything that an entry point provides: the server connection and what only a phone has. */
export interface AppServices {
  api: ApiClient;
  MapSurface: ComponentType<MapSurfaceProps>;
  location: LocationService;
  lockScreen: LockScreen;
  notifications: Notifications;
  pushGateway: PushGateway;
  backgroundRefresh: BackgroundRefresh;
}
