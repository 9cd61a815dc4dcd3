import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { HealthMonitor } from '../health/health-monitor.js';
import { PolledFeed } from './polled-feed.js';
import { UpstreamError } from './upstream-error.js';

const INTERVAL_MS = 60_000;
const RETRY_INTERVAL_MS = 10_000;

/** Starts a feed whose polls produce `outcomes` in turn, and completes the first poll. */
async function startFeed(outcomes: (string | Error)[]) {
  const load = async () => {
    const outcome = outcomes.shift() ?? 'unexpected poll';
    if (outcome instanceof Error) throw outcome;
    return outcome;
  };
  const monitor = new HealthMonitor('test', true);
  const feed = new PolledFeed({ intervalMs: INTERVAL_MS, retryIntervalMs: RETRY_INTERVAL_MS, monitor, load });
  feed.start();
  await feed.waitForFirstPoll();
  return feed;
}

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

describe('PolledFeed', () => {
  it('polls again after its interval', async () => {
    const feed = await startFeed(['first', 'second']);

    await vi.advanceTimersByTimeAsync(INTERVAL_MS);

    expect(feed).toMatchObject({ data: 'second', fetchedAtMs: INTERVAL_MS });
  });

  it('keeps the last good data and its time after a failure', async () => {
    const feed = await startFeed(['first', new UpstreamError('HTTP 500')]);

    await vi.advanceTimersByTimeAsync(INTERVAL_MS);

    expect(feed).toMatchObject({ data: 'first', fetchedAtMs: 0, isFailing: true });
  });

  it('recovers automatically after the retry interval', async () => {
    const feed = await startFeed([new UpstreamError('HTTP 500'), 'second']);

    await vi.advanceTimersByTimeAsync(RETRY_INTERVAL_MS);

    expect(feed).toMatchObject({ data: 'second', isFailing: false });
  });

  it('waits for a longer Retry-After', async () => {
    const feed = await startFeed([new UpstreamError('HTTP 429', { retryAfterMs: 300_000 }), 'second']);

    await vi.advanceTimersByTimeAsync(300_000);

    expect(feed).toMatchObject({ data: 'second', fetchedAtMs: 300_000 });
  });

  it('restarts its interval after a refresh', async () => {
    const feed = await startFeed(['first', 'second']);
    await vi.advanceTimersByTimeAsync(INTERVAL_MS / 2);

    await feed.refresh();
    await vi.advanceTimersByTimeAsync(INTERVAL_MS / 2);

    expect(feed.data).toBe('second');
  });

  it('polls no more once stopped', async () => {
    const feed = await startFeed(['first']);

    feed.stop();
    await vi.advanceTimersByTimeAsync(INTERVAL_MS);

    expect(feed.data).toBe('first');
  });
});
