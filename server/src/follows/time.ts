import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';

const amsterdamTimeFormat = new Intl.DateTimeFormat('en-GB', { timeZone: 'Europe/Amsterdam', timeStyle: 'short' });

export function parseOptionalTime(time: string | null): number | null {
  return time === null ? null : Date.parse(time);
}

/** Returns the whole minutes from `fromMs` to `toMs`, rounded towards zero. */
export function getMinutesBetween(fromMs: number, toMs: number): number {
  return Math.trunc((toMs - fromMs) / millisecondsInMinute) || 0;
}

/** Returns HH:mm. */
export function formatAmsterdamTime(timeMs: number): string {
  return amsterdamTimeFormat.format(timeMs);
}

/** Returns `25 min`, `2 h` or `1 h 20 min`. */
export function formatDuration(durationMin: number): string {
  const hours = Math.floor(durationMin / minutesInHour);
  const minutes = durationMin % minutesInHour;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
