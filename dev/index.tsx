import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { createApiClient } from '@/services/api/apiClient';
import type { AppServices } from '@/services/appServices';
import { App } from '../App';
import { DEV_SERVER_URL } from './devServer';
import { SIMULATED_LOCATION_STATES, simulatedLocation } from './location/simulatedLocation';
import { SvgMapSurface } from './map/SvgMapSurface';
import { PreviewFrame } from './preview/PreviewFrame';

const services: AppServices = {
  api: createApiClient({ baseURL: DEV_SERVER_URL }),
  MapSurface: SvgMapSurface,
  location: simulatedLocation,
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

registerRootComponent(DevRoot);
