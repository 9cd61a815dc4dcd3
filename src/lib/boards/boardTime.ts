import {
  formatLocalDate,
  formatLocalTime,
  formatZuluTime,
  getMinuteDifference,
  MINUTE_MS,
  type Instant,
} from '@/lib/format/time';
import type { SlotFlight } from '@/services/api/generated';

const SCHIPHOL_TIME_ZONE = 'Europe/Amsterdam';
/** The server polls the board every 30 s and slot times every minute. */
const MAX_FRESH_AGE_MS = 3 * MINUTE_MS;
/** How often a displayed age is checked. */
export const AGE_INTERVAL_MS = 10_000;

/** "14:07" in Amsterdam, whatever the phone's time zone. */
export function formatBoardTime(instant: Instant): string {
  return formatLocalTime(instant, SCHIPHOL_TIME_ZONE);
}

/** "14:11" in Amsterdam, or "13:11Z". */
export function formatSlotTime(instant: Instant, isUtc: boolean): string {
  return isUtc ? formatZuluTime(instant) : formatBoardTime(instant);
}

/** "2027-01-10" in Amsterdam. */
export function formatBoardDate(instant: Instant): string {
  return formatLocalDate(instant, SCHIPHOL_TIME_ZONE);
}

/** A flight id starts with the flight's scheduled date in Amsterdam. */
export function isScheduledAfter(flight: SlotFlight, boardDate: string): boolean {
  return flight.id.slice(0, boardDate.length) > boardDate;
}

/** Returns the best known time of the off-block or the landing. */
export function getExpectedTime(flight: SlotFlight): string {
  return flight.actual ?? flight.estimated ?? flight.scheduled;
}

/** Negative when early. */
export function getDelayMin(flight: SlotFlight): number {
  return getMinuteDifference(getExpectedTime(flight), flight.scheduled);
}

export function isBoardDataOld(fetchedAt: string, nowMs: number): boolean {
  return nowMs - Date.parse(fetchedAt) > MAX_FRESH_AGE_MS;
}
