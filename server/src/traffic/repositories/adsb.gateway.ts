import { Inject, Injectable } from '@nestjs/common';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { LRUCache } from 'lru-cache';
import { HealthRegistry } from '../../health/health.registry.js';
import { BudgetExhaustedError, RequestBudget, type RequestPriority } from '../../upstream/request-budget.js';
import { SlidingWindowCounter } from '../../upstream/sliding-window-counter.js';
import { UpstreamError } from '../../upstream/upstream-error.js';
import { type AdsbSource, TRAFFIC_SOURCES, type TrafficSources } from '../traffic.sources.js';

/** The share of the quota that only the follow worker can spend. */
const WORKER_RESERVE_FRACTION = 0.3;
/** The share of the quota that one client can spend. */
const CLIENT_FRACTION = 0.5;
const MAX_CLIENT_COUNT = 20_000;

export interface Requester {
  priority: RequestPriority;
  /** Identifies the HTTP client that the request is charged to. */
  clientKey?: string;
}

/** Sends every ADS-B request through the provider's budget. */
@Injectable()
export class AdsbGateway {
  private readonly budget: RequestBudget;
  private readonly clientUsage = new LRUCache<string, { minute: SlidingWindowCounter; day: SlidingWindowCounter }>({
    max: MAX_CLIENT_COUNT,
    memoMethod: () => ({
      minute: new SlidingWindowCounter(millisecondsInMinute),
      day: new SlidingWindowCounter(millisecondsInDay),
    }),
  });

  constructor(
    @Inject(TRAFFIC_SOURCES) private readonly sources: TrafficSources,
    health: HealthRegistry,
  ) {
    this.budget = new RequestBudget({
      ...(sources.adsb?.quota ?? { requestsPerMinute: 0 }),
      reserveFraction: WORKER_RESERVE_FRACTION,
      monitor: health.registerFeed('adsb', sources.adsb !== null),
    });
  }

  /** Throws `UpstreamError` when no provider is configured. */
  getSource(): AdsbSource {
    if (!this.sources.adsb) throw new UpstreamError('no ADS-B provider is configured');
    return this.sources.adsb;
  }

  getBatchSize(): number {
    return this.sources.adsb?.batchSize ?? 1;
  }

  async sendRequest<Result>(
    { priority, clientKey }: Requester,
    request: (source: AdsbSource) => Promise<Result>,
  ): Promise<Result> {
    const source = this.getSource();
    if (clientKey !== undefined && this.budget.canSpend(priority)) this.chargeClient(clientKey, source.quota);
    return this.budget.spend(priority, () => request(source));
  }

  resetBackoff(): void {
    this.budget.backoff.reset();
  }

  private chargeClient(clientKey: string, quota: AdsbSource['quota']): void {
    const { minute, day } = this.clientUsage.memo(clientKey);
    const usedFraction = Math.max(minute.getCount() / quota.requestsPerMinute, day.getCount() / quota.requestsPerDay);
    if (usedFraction >= CLIENT_FRACTION) throw new BudgetExhaustedError("the client's share of the budget is spent");
    minute.increment();
    day.increment();
  }
}
