import { tz, tzOffset } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { millisecondsInHour } from 'date-fns/constants';
import type { TimeRange } from './schiphol.sources.js';

const TIME_ZONE = 'Europe/Amsterdam';
const amsterdam = tz(TIME_ZONE);

export function formatAmsterdamDate(timeMs: number): string {
  return format(timeMs, 'yyyy-MM-dd', { in: amsterdam });
}

/**
 * Formats `range` as local times without an offset. Such a time is ambiguous when the clocks go back,
 * so a bound near a clock change moves outwards by one hour and covers `range` under either reading.
 */
export function formatAmsterdamRange({ startMs, endMs }: TimeRange): { from: string; to: string } {
  return {
    from: formatLocalTime(isNearClockChange(startMs) ? startMs - millisecondsInHour : startMs),
    to: formatLocalTime(isNearClockChange(endMs) ? endMs + millisecondsInHour : endMs),
  };
}

function formatLocalTime(timeMs: number): string {
  return format(timeMs, "yyyy-MM-dd'T'HH:mm:ss", { in: amsterdam });
}

function isNearClockChange(timeMs: number): boolean {
  const offsetBeforeMin = tzOffset(TIME_ZONE, new Date(timeMs - millisecondsInHour));
  const offsetAfterMin = tzOffset(TIME_ZONE, new Date(timeMs + millisecondsInHour));
  return offsetBeforeMin !== offsetAfterMin;
}
