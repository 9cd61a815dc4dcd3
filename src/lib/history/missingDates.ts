import { createEmptyDay, isDayCovered, isDayFinal, type LegDay } from './legDay';
import { addUtcDays, formatUtcDate, listRetainedDates } from './utcDates';

/** UTC dates before today, newest first. */
export interface MissingDates {
  /** The provider has these, and a request can add to them. */
  fetchable: string[];
  /** The part of `fetchable` that has never been fetched whole. */
  unloaded: string[];
  /** These fall after the airframe was added, are incomplete, and the provider no longer has them. */
  unavailable: string[];
}

/** `historyDays` is the number of days before today that the provider keeps. */
export function findMissingDates(
  storedDays: readonly LegDay[],
  { addedAtMs, historyDays, nowMs }: { addedAtMs: number; historyDays: number; nowMs: number },
): MissingDates {
  const oldestProviderDate = addUtcDays(formatUtcDate(nowMs), -historyDays);
  const addedDate = formatUtcDate(addedAtMs);
  const pastDays = listRetainedDates(nowMs)
    .slice(1)
    .map((date) => storedDays.find((day) => day.date === date) ?? createEmptyDay(date));
  const fetchableDays = pastDays.filter((day) => day.date >= oldestProviderDate && !isDayFinal(day));
  return {
    fetchable: fetchableDays.map(({ date }) => date),
    unloaded: fetchableDays.filter((day) => !isDayCovered(day)).map(({ date }) => date),
    unavailable: pastDays
      .filter((day) => day.date < oldestProviderDate && day.date >= addedDate && !isDayCovered(day))
      .map(({ date }) => date),
  };
}
