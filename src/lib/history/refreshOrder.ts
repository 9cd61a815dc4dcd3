import { sortBy } from 'es-toolkit';
import { MINUTE_MS } from '@/lib/format/time';
import type { Airframe } from './airframe';

const IN_FLIGHT_REFRESH_INTERVAL_MS = MINUTE_MS;
const IDLE_REFRESH_INTERVAL_MS = 30 * MINUTE_MS;

function isInFlight({ latestLeg }: Airframe): boolean {
  return latestLeg?.state === 'inFlight';
}

function getRefreshDueMs(airframe: Airframe): number {
  const intervalMs = isInFlight(airframe) ? IN_FLIGHT_REFRESH_INTERVAL_MS : IDLE_REFRESH_INTERVAL_MS;
  return (airframe.refreshedAtMs ?? 0) + intervalMs;
}

/** Lists the airframes whose refresh is due, the longest overdue first, so that a small budget reaches all in turn. */
export function listDueAirframes(airframes: readonly Airframe[], nowMs: number): Airframe[] {
  return sortBy(
    airframes.filter((airframe) => getRefreshDueMs(airframe) <= nowMs),
    [getRefreshDueMs],
  );
}
