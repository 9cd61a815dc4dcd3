import type { ApiClient } from './apiClient';
import type { AirportWeather } from './generated';
import { zAirportWeather } from './generated/zod.gen';

export function fetchAirportWeather(api: ApiClient, icao: string): Promise<AirportWeather> {
  return api.request(zAirportWeather, { url: `/airport/${encodeURIComponent(icao)}/weather` });
}
