import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import type { MapParams } from '@/navigation/routes';
import { MapScreen } from '@/screens/MapScreen';
import type { MapSurfaceProps } from '@/services/map/mapSurface';

import { createSimulatedLocation, type SimulatedLocationState } from '../dev/location/simulatedLocation';
import { createTestApi, type TestRoutes } from './createTestApi';
import { renderScreen } from './renderScreen';

interface MapScreenOptions {
  routes?: TestRoutes;
  params?: MapParams;
  locationState?: SimulatedLocationState;
  windowWidth?: number;
}

/** Requires fake timers. */
export async function advanceSeconds(seconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
  // TanStack Query delivers a result in a timer of its own.
  await act(() => jest.advanceTimersByTimeAsync(1));
}

export async function searchFor(text: string) {
  await fireEvent.changeText(screen.getByRole('searchbox'), text);
  await fireEvent(screen.getByRole('searchbox'), 'submitEditing');
  await advanceSeconds(0);
}

/** Renders the Map screen on a surface that draws nothing; `getSurface()` returns the surface's latest props. */
export async function renderMapScreen({
  routes = {},
  params,
  locationState = 'granted',
  windowWidth,
}: MapScreenOptions) {
  const api = createTestApi(routes);
  const location = createSimulatedLocation(locationState);
  const MapSurface = jest.fn((_props: MapSurfaceProps) => null);
  const recordParamsSetter = jest.fn();

  function MapRoute() {
    const [currentParams, setParams] = useState(params);
    recordParamsSetter(setParams);
    return <MapScreen route={{ key: 'Map', name: 'Map', params: currentParams }} />;
  }

  const { navigation } = await renderScreen(<MapRoute />, { services: { api, location, MapSurface }, windowWidth });
  await advanceSeconds(0);
  return {
    navigation,
    location,
    getSurface: () => MapSurface.mock.lastCall![0],
    listRequests: (url: string) => api.requests.filter((request) => request.url === url),
    async openLink(nextParams: MapParams) {
      await act(() => recordParamsSetter.mock.lastCall[0](nextParams));
      await advanceSeconds(0);
    },
  };
}
