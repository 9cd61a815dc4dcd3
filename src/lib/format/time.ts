import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** An ISO 8601 string or epoch milliseconds. */
export type Instant = string | number;

/** "14:07" in the IANA `timeZone`, or in the phone's zone without one. */
export function formatLocalTime(instant: Instant, timeZone?: string): string {
  return format(instant, 'HH:mm', timeZone === undefined ? undefined : { in: tz(timeZone) });
}

/** "12:55Z" */
export function formatZuluTime(instant: Instant): string {
  return `${new Date(instant).toISOString().slice(11, 16)}Z`;
}

/** "38 min", "1 h 17 min", "3 h" or "2 days", rounded down. */
export function formatDuration(durationMs: number): string {
  if (durationMs >= 2 * DAY_MS) return `${Math.floor(durationMs / DAY_MS)} days`;
  const totalMinutes = Math.max(0, Math.floor(durationMs / MINUTE_MS));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "just now" under a minute, then "12 min ago". */
export function formatAge(ageMs: number): string {
  return ageMs < MINUTE_MS ? 'just now' : `${formatDuration(ageMs)} ago`;
}

/** "8 s ago" under two minutes, then "12 min ago". */
export function formatAgeInSeconds(ageMs: number): string {
  return ageMs < 2 * MINUTE_MS ? `${Math.max(0, Math.floor(ageMs / SECOND_MS))} s ago` : formatAge(ageMs);
}
