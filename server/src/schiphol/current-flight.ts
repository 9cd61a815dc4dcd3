import { millisecondsInHour } from 'date-fns/constants';
import { minBy } from 'es-toolkit';
import type { SlotFlight } from './schiphol.schema.js';

/** A flight without an actual time stops counting as upcoming this long after its expected time. */
const MAX_OVERDUE_MS = 2 * millisecondsInHour;
/** A flight that has landed, been cancelled or diverted is still of interest for this long. */
const RECENT_MS = millisecondsInHour / 2;

/** Returns the best known time of the off-block or the landing. */
export function getExpectedTimeMs(flight: SlotFlight): number {
  return Date.parse(flight.actual ?? flight.estimated ?? flight.scheduled);
}

export function isUpcoming(flight: SlotFlight, nowMs: number): boolean {
  if (flight.status === 'departed' || flight.status === 'landed') return false;
  const isDisrupted = flight.status === 'cancelled' || flight.status === 'diverted';
  return nowMs - getExpectedTimeMs(flight) < (isDisrupted ? RECENT_MS : MAX_OVERDUE_MS);
}

/** Selects the flight that is under way or next at `nowMs`, or else the latest that has finished. */
export function selectCurrentFlight(flights: SlotFlight[], nowMs: number): SlotFlight | null {
  const getAgeMs = (flight: SlotFlight): number => nowMs - getExpectedTimeMs(flight);
  // The board has no landing time for a departure, so a departed flight may still be under way.
  const unfinished = flights.filter(
    (flight) => flight.status === 'departed' || isUpcoming(flight, nowMs) || getAgeMs(flight) < RECENT_MS,
  );
  return minBy(unfinished.length > 0 ? unfinished : flights, (flight) => Math.abs(getAgeMs(flight))) ?? null;
}
