import type { ComponentType } from 'react';
import type { ApiClient } from './api/apiClient';
import type { LocationService } from './location/locationService';
import type { MapSurfaceProps } from './map/mapSurface';

/** Everything that an entry point provides: the server connection and what only a phone has. */
export interface AppServices {
  api: ApiClient;
  MapSurface: ComponentType<MapSurfaceProps>;
  location: LocationService;
}
