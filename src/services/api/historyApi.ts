import { z } from 'zod';
import { ApiError, type ApiClient } from './apiClient';
import type { Leg } from './generated/types.gen';
import { zLeg } from './generated/zod.gen';

const legsSchema = z.array(zLeg);

function getLegsUrl(icao24: string): string {
  return `/aircraft/${encodeURIComponent(icao24)}/legs`;
}

/** Resolves with the legs of at least the last 24 hours. */
export function fetchRecentLegs(api: ApiClient, icao24: string): Promise<Leg[]> {
  return api.request(legsSchema, { url: getLegsUrl(icao24) });
}

/** Resolves with the legs that start on the UTC day `date`, or with null when the provider no longer has that day. */
export async function fetchLegsOfDate(api: ApiClient, icao24: string, date: string): Promise<Leg[] | null> {
  try {
    return await api.request(legsSchema, { url: getLegsUrl(icao24), params: { date } });
  } catch (error) {
    if (error instanceof ApiError && error.status === 410) return null;
    throw error;
  }
}
