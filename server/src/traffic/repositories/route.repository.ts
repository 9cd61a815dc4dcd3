import { Inject, Injectable } from '@nestjs/common';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { normalizeAirlineCallsign } from '../../airlines/flight-number.js';
import { HealthRegistry } from '../../health/health.registry.js';
import { OnDemandCache } from '../../upstream/on-demand-cache.js';
import { RequestBudget, type RequestPriority } from '../../upstream/request-budget.js';
import type { RouteAirport } from '../traffic.schema.js';
import { TRAFFIC_SOURCES, type TrafficSources } from '../traffic.sources.js';

/** The files are static and have no stated quota; this keeps the load on them moderate. */
const REQUESTS_PER_MINUTE = 1200;
const WORKER_RESERVE_FRACTION = 0.5;
const MAX_ROUTE_COUNT = 20_000;

@Injectable()
export class RouteRepository {
  private readonly budget: RequestBudget;
  private readonly cache = new OnDemandCache<RouteAirport[]>({
    freshForMs: 12 * millisecondsInHour,
    maxAgeMs: 7 * millisecondsInDay,
    maxSize: MAX_ROUTE_COUNT,
  });

  constructor(
    @Inject(TRAFFIC_SOURCES) private readonly sources: TrafficSources,
    health: HealthRegistry,
  ) {
    this.budget = new RequestBudget({
      requestsPerMinute: REQUESTS_PER_MINUTE,
      reserveFraction: WORKER_RESERVE_FRACTION,
      monitor: health.registerFeed('routes', sources.routes !== null),
    });
  }

  /** Returns an empty array when the route is unknown or the provider fails, which `/health` reports. */
  async findStops(callsign: string | null, priority: RequestPriority): Promise<RouteAirport[]> {
    const { routes } = this.sources;
    const routeKey = callsign && normalizeAirlineCallsign(callsign);
    if (!routes || !routeKey) return [];
    return this.cache
      .getOrLoad(routeKey, () => this.budget.spend(priority, () => routes.fetchStops(routeKey)))
      .then(({ value }) => value)
      .catch(() => []);
  }

  clear(): void {
    this.cache.clear();
    this.budget.backoff.reset();
  }
}
