import { z } from 'zod';

import type { TrafficArea } from '@/lib/map/trafficArea';

import { ApiError, type ApiClient } from './apiClient';
import type { AircraftDetail, AircraftPosition, TrafficSourceInfo } from './generated/types.gen';
import { zAircraftDetail, zAircraftPosition, zTrafficSourceInfo } from './generated/zod.gen';

const positionsSchema = z.array(zAircraftPosition);

export function fetchTraffic(api: ApiClient, area: TrafficArea): Promise<AircraftPosition[]> {
  return api.request(positionsSchema, { url: '/traffic', params: area });
}

export function fetchTrafficSource(api: ApiClient): Promise<TrafficSourceInfo> {
  return api.request(zTrafficSourceInfo, { url: '/traffic/source' });
}

export function searchAircraft(api: ApiClient, query: string): Promise<AircraftPosition[]> {
  return api.request(positionsSchema, { url: '/aircraft', params: { query } });
}

/** Resolves with null for an aircraft that the provider has not seen. */
export async function fetchAircraft(api: ApiClient, icao24: string): Promise<AircraftDetail | null> {
  try {
    return await api.request(zAircraftDetail, { url: `/aircraft/${encodeURIComponent(icao24)}` });
  } catch (error) {
    if (error instanceof ApiError && error.status === 404) return null;
    throw error;
  }
}
