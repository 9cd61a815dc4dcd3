import { HttpStatus } from '@nestjs/common';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { HealthMonitor } from '../health/health-monitor.js';
import { Backoff } from './backoff.js';
import { SlidingWindowCounter } from './sliding-window-counter.js';
import { describeFailure, UpstreamError } from './upstream-error.js';

/** These refuse one request's values and say nothing about the provider, so they start no backoff. */
const REQUEST_ERROR_STATUSES: (number | null)[] = [
  HttpStatus.BAD_REQUEST,
  HttpStatus.NOT_FOUND,
  HttpStatus.UNPROCESSABLE_ENTITY,
];

/** `worker` requests observe followed flights; `client` requests are made on behalf of an HTTP request. */
export type RequestPriority = 'worker' | 'client';

interface RequestBudgetOptions {
  requestsPerMinute: number;
  /** Defaults to no daily limit. */
  requestsPerDay?: number;
  /** The share of each limit, from 0 to 1, that `client` requests cannot spend. Defaults to 0. */
  reserveFraction?: number;
  monitor: HealthMonitor;
}

interface Quota {
  limit: number;
  clientLimit: number;
  allRequests: SlidingWindowCounter;
  clientRequests: SlidingWindowCounter;
}

/** The request was not sent, because the budget is spent or the provider is in backoff. */
export class BudgetExhaustedError extends UpstreamError {}

/** Keeps the requests to one provider within its quota, pauses after its failures, and reports its health. */
export class RequestBudget {
  readonly backoff = new Backoff();
  private readonly quotas: Quota[];
  private readonly monitor: HealthMonitor;

  constructor({ requestsPerMinute, requestsPerDay = Infinity, reserveFraction = 0, monitor }: RequestBudgetOptions) {
    this.monitor = monitor;
    this.quotas = [
      createQuota(millisecondsInMinute, requestsPerMinute, reserveFraction),
      createQuota(millisecondsInDay, requestsPerDay, reserveFraction),
    ];
  }

  canSpend(priority: RequestPriority): boolean {
    return this.backoff.getRemainingMs() === 0 && this.quotas.every((quota) => hasCapacity(quota, priority));
  }

  /** Runs `sendRequest`, which makes one upstream request, or rejects with `BudgetExhaustedError`. */
  async spend<Result>(priority: RequestPriority, sendRequest: () => Promise<Result>): Promise<Result> {
    if (!this.canSpend(priority)) throw new BudgetExhaustedError('request budget spent or provider in backoff');
    for (const quota of this.quotas) {
      quota.allRequests.increment();
      if (priority === 'client') quota.clientRequests.increment();
    }
    try {
      const result = await sendRequest();
      this.backoff.recordSuccess();
      this.monitor.reportSuccess();
      return result;
    } catch (error) {
      this.recordFailure(error);
      throw error;
    }
  }

  private recordFailure(error: unknown): void {
    if (error instanceof UpstreamError && REQUEST_ERROR_STATUSES.includes(error.status)) return;
    this.backoff.recordFailure(error);
    this.monitor.reportFailure(describeFailure(error));
  }
}

function createQuota(windowMs: number, limit: number, reserveFraction: number): Quota {
  return {
    limit,
    clientLimit: Math.floor(limit * (1 - reserveFraction)),
    allRequests: new SlidingWindowCounter(windowMs),
    clientRequests: new SlidingWindowCounter(windowMs),
  };
}

function hasCapacity(quota: Quota, priority: RequestPriority): boolean {
  if (quota.allRequests.getCount() >= quota.limit) return false;
  return priority === 'worker' || quota.clientRequests.getCount() < quota.clientLimit;
}
