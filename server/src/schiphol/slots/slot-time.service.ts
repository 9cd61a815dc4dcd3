import { Injectable } from '@nestjs/common';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { noop, sortBy, withTimeout } from 'es-toolkit';
import { HealthRegistry } from '../../health/health.registry.js';
import { OnDemandCache } from '../../upstream/on-demand-cache.js';
import { RequestBudget, type RequestPriority } from '../../upstream/request-budget.js';
import { getExpectedTimeMs, isUpcoming } from '../current-flight.js';
import type { SlotFlight } from '../schiphol.schema.js';
import { SchipholSources, type SlotTimes } from '../schiphol.sources.js';

/** Slot times carry no date, so an earlier lookup could return those of the previous day's flight. */
const MAX_LEAD_MS = 4 * millisecondsInHour;
/** Just under the follow worker's cycle, so that each cycle reads new times. */
const FRESH_FOR_MS = 55_000;
const MAX_AGE_MS = 5 * millisecondsInMinute;
const MAX_CACHED_FLIGHT_COUNT = 2000;
const WORKER_RESERVE_FRACTION = 0.5;
/** A slower lookup goes on in the background and serves the next request. */
const LOOKUP_WAIT_MS = 3000;

@Injectable()
export class SlotTimeService {
  private readonly budget: RequestBudget;
  private readonly cache = new OnDemandCache<SlotTimes | null>({
    freshForMs: FRESH_FOR_MS,
    maxAgeMs: MAX_AGE_MS,
    maxSize: MAX_CACHED_FLIGHT_COUNT,
  });

  constructor(
    private readonly sources: SchipholSources,
    health: HealthRegistry,
  ) {
    this.budget = new RequestBudget({
      requestsPerMinute: sources.slotTimes?.lookupsPerMinute ?? 0,
      reserveFraction: WORKER_RESERVE_FRACTION,
      monitor: health.registerFeed('schipholSlotTimes', sources.slotTimes !== null),
    });
  }

  /** Never rejects: a flight whose lookup fails keeps its recent slot times, or has none. */
  async addSlotTimes(flights: SlotFlight[], priority: RequestPriority): Promise<SlotFlight[]> {
    await withTimeout(() => this.refreshSlotTimes(flights, priority), LOOKUP_WAIT_MS).catch(noop);
    return flights.map((flight) => {
      const entry = this.cache.getEntry(flight.id);
      return entry?.value
        ? { ...flight, ...entry.value, slotFetchedAt: new Date(entry.fetchedAtMs).toISOString() }
        : flight;
    });
  }

  clear(): void {
    this.cache.clear();
    this.budget.backoff.reset();
  }

  private async refreshSlotTimes(flights: SlotFlight[], priority: RequestPriority): Promise<void> {
    const source = this.sources.slotTimes;
    if (!source) return;
    const dueFlights = flights.filter((flight) => canHaveSlotTimes(flight, Date.now()));
    // Oldest first, so that flights take turns when the budget does not cover them all.
    const oldestFirst = sortBy(dueFlights, [({ id }) => this.cache.getEntry(id)?.fetchedAtMs ?? 0]);
    await Promise.allSettled(
      oldestFirst.map((flight) =>
        this.cache.getOrLoad(flight.id, () => this.budget.spend(priority, () => source.fetchSlotTimes(flight))),
      ),
    );
  }
}

function canHaveSlotTimes(flight: SlotFlight, nowMs: number): boolean {
  const isActiveDeparture = flight.direction === 'dep' && flight.status !== 'cancelled' && isUpcoming(flight, nowMs);
  const earliestMs = Math.min(Date.parse(flight.scheduled), getExpectedTimeMs(flight));
  return isActiveDeparture && earliestMs - nowMs <= MAX_LEAD_MS;
}
