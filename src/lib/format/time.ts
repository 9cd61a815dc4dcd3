import { tzOffset } from '@date-fns/tz';
import { format } from 'date-fns/format';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** An ISO 8601 string or epoch milliseconds. */
export type Instant = string | number;

/** Returns null when the phone's time zone database lacks `timeZone`, as older Android versions lack Europe/Kyiv. */
export function findUtcOffsetMin(instant: Instant, timeZone: string): number | null {
  const offsetMin = tzOffset(timeZone, new Date(instant));
  return Number.isNaN(offsetMin) ? null : offsetMin;
}

function formatIsoWithOffset(instant: Instant, offsetMin: number): string {
  return new Date(new Date(instant).getTime() + offsetMin * MINUTE_MS).toISOString();
}

/** "14:07" in the IANA `timeZone`, or in the phone's zone without one. "13:07Z" if the phone lacks `timeZone`. */
export function formatLocalTime(instant: Instant, timeZone?: string): string {
  if (timeZone === undefined) return format(instant, 'HH:mm');
  const offsetMin = findUtcOffsetMin(instant, timeZone);
  return offsetMin === null ? formatZuluTime(instant) : formatIsoWithOffset(instant, offsetMin).slice(11, 16);
}

/** "14:07 local", or "13:07Z" if the phone lacks `timeZone`. */
export function formatLabelledLocalTime(instant: Instant, timeZone: string): string {
  const time = formatLocalTime(instant, timeZone);
  return findUtcOffsetMin(instant, timeZone) === null ? time : `${time}\u00A0local`;
}

/** "2027-01-10" in the IANA `timeZone`, or in UTC if the phone lacks it. */
export function formatLocalDate(instant: Instant, timeZone: string): string {
  return formatIsoWithOffset(instant, findUtcOffsetMin(instant, timeZone) ?? 0).slice(0, 10);
}

/** Ignores seconds, so that the difference agrees with the two times on screen. */
export function getMinuteDifference(laterTime: string, earlierTime: string): number {
  return Math.floor(Date.parse(laterTime) / MINUTE_MS) - Math.floor(Date.parse(earlierTime) / MINUTE_MS);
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
