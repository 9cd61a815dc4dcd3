import { formatAge, MINUTE_MS } from '@/lib/format/time';
import type { LegState } from '@/services/api/generated/types.gen';
import type { LegSummary } from './airframe';

/** The server's limit for `inFlight`. */
const MAX_IN_FLIGHT_AGE_MS = 10 * MINUTE_MS;

/** `outdated`: the leg was in flight when it was last fetched, which is too long ago to say that it still is. */
export type LegStatus = LegState | 'outdated';

export const LEG_STATUS_LABELS: Record<LegStatus, string> = {
  inFlight: 'In flight',
  landed: 'Landed',
  probablyLanded: 'Probably landed',
  lost: 'Signal lost',
  outdated: 'Not updated',
};

export function getLegStatus(leg: Pick<LegSummary, 'state' | 'lastSeenAt'>, nowMs: number): LegStatus {
  const isOutdated = leg.state === 'inFlight' && nowMs - Date.parse(leg.lastSeenAt) > MAX_IN_FLIGHT_AGE_MS;
  return isOutdated ? 'outdated' : leg.state;
}

/** "Landed 2 h ago" or "Seen just now". */
export function formatLegAge({ state, onAt, lastSeenAt }: Omit<LegSummary, 'lastPosition'>, nowMs: number): string {
  return state === 'landed' && onAt !== null
    ? `Landed ${formatAge(nowMs - Date.parse(onAt))}`
    : `Seen ${formatAge(nowMs - Date.parse(lastSeenAt))}`;
}
