import { act, screen, within } from '@testing-library/react-native';
import { AirportDetail } from '@/components/weather/AirportDetail';
import type { AirportWeather } from '@/services/api/generated';
import { buildWeather } from './builders/weather';
import { createTestApi, type TestRoutes } from './createTestApi';
import { renderScreen } from './renderScreen';

/** Renders the detail of `icao` with `weather` and waits for it. `routes` can be changed afterwards. */
export async function renderAirportDetail(
  icao: string,
  weather: Partial<AirportWeather>,
  extraRoutes: TestRoutes = {},
) {
  const routes: TestRoutes = { [`GET /airport/${icao}/weather`]: buildWeather(weather), ...extraRoutes };
  const api = createTestApi(routes);
  const { navigation } = await renderScreen(<AirportDetail icao={icao} />, { services: { api } });
  await screen.findByLabelText('METAR');
  return { api, routes, navigation };
}

export function getSection(name: 'Worst wind' | 'Runway condition' | 'METAR' | 'TAF' | 'Field facts') {
  return within(screen.getByLabelText(name));
}

export function pullToRefresh(): Promise<void> {
  return act(() => screen.getByTestId('airport-detail').props.refreshControl.props.onRefresh());
}
