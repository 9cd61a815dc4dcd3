import type { ApiClient } from './apiClient';
import type { RunwayUse, WeatherStations } from './generated';
import { zRunwayUse, zWeatherStations } from './generated/zod.gen';

export function fetchRunwayUse(api: ApiClient, icao: string): Promise<RunwayUse> {
  return api.request(zRunwayUse, { url: `/airport/${encodeURIComponent(icao)}/runway-use` });
}

export function fetchWeatherStations(api: ApiClient): Promise<WeatherStations> {
  return api.request(zWeatherStations, { url: '/weather/stations' });
}
