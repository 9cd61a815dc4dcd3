import { sortBy } from 'es-toolkit';
import { MINUTE_MS } from '@/lib/format/time';
import type { Airframe } from './airframe';

/** The server caches a trace for this long. */
export const MIN_REFRESH_INTERVAL_MS = MINUTE_MS;
const IDLE_REFRESH_INTERVAL_MS = 30 * MINUTE_MS;

/** Lists the airframes whose refresh is due, the longest overdue first, so that a small budget reaches all in turn. */
export function listDueAirframes(
  airframes: readonly Airframe[],
  nowMs: number,
  idleIntervalMs: number = IDLE_REFRESH_INTERVAL_MS,
): Airframe[] {
  const getDueTimeMs = ({ refreshedAtMs, latestLeg }: Airframe): number =>
    (refreshedAtMs ?? 0) + (latestLeg?.state === 'inFlight' ? MIN_REFRESH_INTERVAL_MS : idleIntervalMs);
  const dueAirframes = airframes.filter((airframe) => getDueTimeMs(airframe) <= nowMs);
  return sortBy(dueAirframes, [getDueTimeMs]);
}
