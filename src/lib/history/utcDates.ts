import { range } from 'es-toolkit';
import { DAY_MS } from '@/lib/format/time';
import { RETENTION_DAY_COUNT } from './historyLimits';

/** "2027-01-10" */
export function formatUtcDate(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 10);
}

export function addUtcDays(date: string, dayCount: number): string {
  return formatUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Lists the UTC dates from `newestDate` back to `oldestDate`, both included. */
export function listUtcDates(newestDate: string, oldestDate: string): string[] {
  const dayCount = (Date.parse(newestDate) - Date.parse(oldestDate)) / DAY_MS + 1;
  return range(Math.max(0, dayCount)).map((index) => addUtcDays(newestDate, -index));
}

export function getOldestRetainedDate(nowMs: number): string {
  return formatUtcDate(nowMs - RETENTION_DAY_COUNT * DAY_MS);
}

/** Newest first. */
export function listRetainedDates(nowMs: number): string[] {
  return listUtcDates(formatUtcDate(nowMs), getOldestRetainedDate(nowMs));
}
