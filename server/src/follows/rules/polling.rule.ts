import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

const NEAR_EVENT_WINDOW_MS = minutesToMilliseconds(45);
const NEAR_EVENT_INTERVAL_MS = minutesToMilliseconds(1);
const UNKNOWN_EVENT_INTERVAL_MS = minutesToMilliseconds(2);
export const DISTANT_EVENT_INTERVAL_MS = minutesToMilliseconds(5);

/** Returns when a polling app should ask again, given the expected time of the next departure or landing. */
export function getNextCheckMs(eventAtMs: number | null, nowMs: number): number {
  if (eventAtMs === null) return nowMs + UNKNOWN_EVENT_INTERVAL_MS;
  return nowMs + (eventAtMs - nowMs <= NEAR_EVENT_WINDOW_MS ? NEAR_EVENT_INTERVAL_MS : DISTANT_EVENT_INTERVAL_MS);
}
