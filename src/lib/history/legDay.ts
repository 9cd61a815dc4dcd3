import { DAY_MS, HOUR_MS } from '@/lib/format/time';
import type { Leg } from '@/services/api/generated/types.gen';
import { getLegInterval, isLegFinished, isOverlapping, mergeLegs, type TimeInterval } from './mergeLegs';

const MAX_FLIGHT_DURATION_MS = 20 * HOUR_MS;

export interface Deletion extends TimeInterval {
  /** The leg had not ended when it was last fetched, so it continues after `endMs`. */
  isOpenEnded: boolean;
}

/** The unit of storage: one airframe's legs that start on one UTC date. */
export interface LegDay {
  date: string;
  /** Oldest first. */
  legs: Leg[];
  deletions: Deletion[];
  /** Traces have covered the time from the start of the day up to this time without a gap. */
  coveredUntilMs: number;
}

/** One response, which holds every leg that starts on one of the UTC `dates` within `coverage`. */
export interface FetchedLegs {
  legs: Leg[];
  dates: string[];
  coverage: TimeInterval;
}

export function createEmptyDay(date: string): LegDay {
  return { date, legs: [], deletions: [], coveredUntilMs: Date.parse(date) };
}

/** `days` must include the date of each fetched leg and the dates beside it, because a leg can cross midnight. */
export function mergeIntoDays(days: readonly LegDay[], { legs, dates, coverage }: FetchedLegs): LegDay[] {
  const deletions = days.flatMap((day) => day.deletions);
  const mergedLegs = mergeLegs(
    days.flatMap((day) => day.legs),
    legs.filter((leg) => !deletions.some((deletion) => isDeletedBy(deletion, leg))),
  );
  return days.map((day) => ({
    date: day.date,
    legs: mergedLegs.filter((leg) => leg.date === day.date),
    deletions: day.deletions.map((deletion) => extendDeletion(deletion, legs)),
    coveredUntilMs: dates.includes(day.date) ? extendCoverage(day.coveredUntilMs, coverage) : day.coveredUntilMs,
  }));
}

export function removeLegsFromDay(day: LegDay, legs: readonly Leg[]): LegDay {
  const deletions = legs.filter((leg) => leg.date === day.date).map(createDeletion);
  return {
    ...day,
    legs: day.legs.filter(({ id }) => !legs.some((leg) => leg.id === id)),
    deletions: [...day.deletions, ...deletions],
  };
}

export function restoreLegsToDay(day: LegDay, legs: readonly Leg[]): LegDay {
  const dayLegs = legs.filter((leg) => leg.date === day.date);
  return {
    ...day,
    legs: mergeLegs(day.legs, dayLegs),
    deletions: day.deletions.filter((deletion) => !dayLegs.some((leg) => isOverlapping(deletion, getLegInterval(leg)))),
  };
}

export function isDayCovered({ date, coveredUntilMs }: LegDay): boolean {
  return coveredUntilMs >= Date.parse(date) + DAY_MS;
}

/** True when no later trace can add to the day. */
export function isDayFinal(day: LegDay): boolean {
  const isPastLastLanding = day.coveredUntilMs >= Date.parse(day.date) + DAY_MS + MAX_FLIGHT_DURATION_MS;
  return isPastLastLanding || (isDayCovered(day) && day.legs.every(isLegFinished));
}

function createDeletion(leg: Leg): Deletion {
  return { ...getLegInterval(leg), isOpenEnded: !isLegFinished(leg) };
}

/** A leg that was deleted in flight can reappear as a remainder without a takeoff, which no longer overlaps. */
function isDeletedBy(deletion: Deletion, leg: Leg): boolean {
  const canBeRemainder = deletion.isOpenEnded && leg.isStartTruncated;
  const endMs = canBeRemainder ? deletion.startMs + MAX_FLIGHT_DURATION_MS : deletion.endMs;
  return isOverlapping({ startMs: deletion.startMs, endMs }, getLegInterval(leg));
}

function extendDeletion(deletion: Deletion, fetchedLegs: readonly Leg[]): Deletion {
  const leg = deletion.isOpenEnded ? fetchedLegs.find((fetched) => isDeletedBy(deletion, fetched)) : undefined;
  return leg ? { ...createDeletion(leg), startMs: deletion.startMs } : deletion;
}

function extendCoverage(coveredUntilMs: number, { startMs, endMs }: TimeInterval): number {
  return coveredUntilMs >= startMs ? Math.max(coveredUntilMs, endMs) : coveredUntilMs;
}
