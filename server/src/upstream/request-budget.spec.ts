import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { HealthMonitor } from '../health/health-monitor.js';
import { RequestBudget, type RequestPriority } from './request-budget.js';
import { UpstreamError } from './upstream-error.js';

const MINUTE_MS = 60_000;
const HOUR_MS = 3_600_000;

function createBudget(limits: { requestsPerDay?: number; reserveFraction?: number } = {}) {
  return new RequestBudget({ requestsPerMinute: 10, monitor: new HealthMonitor('test', true), ...limits });
}

/** Attempts 100 requests, and returns how many were sent. */
async function spendAll(budget: RequestBudget, priority: RequestPriority) {
  let sentCount = 0;
  await Promise.allSettled(Array.from({ length: 100 }, () => budget.spend(priority, async () => ++sentCount)));
  return sentCount;
}

function failRequests(budget: RequestBudget, error: Error, requestCount = 1) {
  return Promise.allSettled(
    Array.from({ length: requestCount }, () => budget.spend('client', () => Promise.reject(error))),
  );
}

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

describe('RequestBudget', () => {
  it.each([
    [59_000, 0],
    [61_000, 10],
  ])('%i ms after a spent minute allows %i requests', async (elapsedMs, expected) => {
    const budget = createBudget();
    await spendAll(budget, 'client');
    vi.advanceTimersByTime(elapsedMs);

    expect(await spendAll(budget, 'client')).toBe(expected);
  });

  it.each([
    [2 * MINUTE_MS, 5],
    [25 * HOUR_MS, 10],
  ])('with 5 requests left for the day, after %i ms allows %i', async (elapsedMs, expected) => {
    const budget = createBudget({ requestsPerDay: 15 });
    await spendAll(budget, 'client');
    vi.advanceTimersByTime(elapsedMs);

    expect(await spendAll(budget, 'client')).toBe(expected);
  });

  it('keeps the reserve for the worker', async () => {
    const budget = createBudget({ reserveFraction: 0.4 });

    expect([await spendAll(budget, 'client'), await spendAll(budget, 'worker')]).toEqual([6, 4]);
  });

  it('lets the worker spend more than the reserve', async () => {
    expect(await spendAll(createBudget({ reserveFraction: 0.4 }), 'worker')).toBe(10);
  });

  it.each([
    [899_999, false],
    [900_000, true],
  ])('%i ms into a Retry-After of 900 s, canSpend is %s', async (elapsedMs, expected) => {
    const budget = createBudget();
    await failRequests(budget, new UpstreamError('HTTP 429', { status: 429, retryAfterMs: 900_000 }));
    vi.advanceTimersByTime(elapsedMs);

    expect(budget.canSpend('worker')).toBe(expected);
  });

  it('doubles the backoff after a second failure', async () => {
    const budget = createBudget();
    await failRequests(budget, new UpstreamError('HTTP 500'));
    vi.advanceTimersByTime(2000);

    await failRequests(budget, new UpstreamError('HTTP 500'));

    expect(budget.backoff.getRemainingMs()).toBe(4000);
  });

  it('counts concurrent failures as one', async () => {
    const budget = createBudget();

    await failRequests(budget, new UpstreamError('HTTP 500'), 5);

    expect(budget.backoff.getRemainingMs()).toBe(2000);
  });

  it('starts no backoff when the provider refuses the values of one request', async () => {
    const budget = createBudget();

    await failRequests(budget, new UpstreamError('HTTP 422', { status: 422 }));

    expect(budget.canSpend('client')).toBe(true);
  });
});
