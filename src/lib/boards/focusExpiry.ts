import { HOUR_MS, MINUTE_MS } from '@/lib/format/time';
import type { SlotFlight } from '@/services/api/generated';
import { getExpectedTime } from './boardTime';

/** Covers the wait at the belt. */
const RETENTION_AFTER_LANDING_MS = 90 * MINUTE_MS;
const RETENTION_AFTER_DEPARTURE_MS = 30 * MINUTE_MS;
/** For a flight that was cancelled or diverted, or whose end the app has not seen. */
const RETENTION_WITHOUT_COMPLETION_MS = 6 * HOUR_MS;
/** A flight that is pinned after its end does not disappear at once. */
const MIN_RETENTION_AFTER_PINNING_MS = 30 * MINUTE_MS;

/** Returns the time at which a focus flight clears itself. */
export function getFocusExpiryMs(flight: SlotFlight, pinnedAtMs: number): number {
  const endMs = Date.parse(getExpectedTime(flight)) + getRetentionMs(flight);
  return Math.max(endMs, pinnedAtMs + MIN_RETENTION_AFTER_PINNING_MS);
}

function getRetentionMs({ status }: SlotFlight): number {
  if (status === 'landed') return RETENTION_AFTER_LANDING_MS;
  return status === 'departed' ? RETENTION_AFTER_DEPARTURE_MS : RETENTION_WITHOUT_COMPLETION_MS;
}
