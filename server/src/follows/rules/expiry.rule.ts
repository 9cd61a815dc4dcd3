import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import type { Follow } from '../follow.schema.js';

const FLIGHT_LIFETIME_MS = hoursToMilliseconds(36);
const AIRPORT_LIFETIME_MS = hoursToMilliseconds(7 * 24);

/** Returns the expiry of a follow that the app sends at `nowMs`. Sending renews an airport follow only. */
export function getExpiryMs(follow: Follow, nowMs: number): number {
  if (follow.kind === 'airport') return nowMs + AIRPORT_LIFETIME_MS;
  return Math.min(Date.parse(follow.startedAt), nowMs) + FLIGHT_LIFETIME_MS;
}
