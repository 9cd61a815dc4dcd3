import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

/** An ATIS can be published shortly before the time that it states. */
const TOLERANCE_MS = 10 * millisecondsInMinute;
const TIME_OF_DAY = /^(?<hours>[01]\d|2[0-3])(?<minutes>[0-5]\d)$/;

/** Dates `time` (HHmm, UTC) as its latest occurrence by `seenAtMs`. Without a readable time, returns `seenAtMs`. */
export function resolveAtisTime(time: string | null, seenAtMs: number): string {
  const { hours, minutes } = TIME_OF_DAY.exec(time ?? '')?.groups ?? {};
  if (!hours) return new Date(seenAtMs).toISOString();
  return findLatestOccurrence(Number(hours) * millisecondsInHour + Number(minutes) * millisecondsInMinute, seenAtMs);
}

/** Moves `timeMs` by whole days to its latest occurrence by `seenAtMs`. */
export function findLatestOccurrence(timeMs: number, seenAtMs: number): string {
  const dayCount = Math.floor((seenAtMs + TOLERANCE_MS - timeMs) / millisecondsInDay);
  return new Date(timeMs + dayCount * millisecondsInDay).toISOString();
}
