import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { OnDemandCache } from './on-demand-cache.js';

const createCache = () => new OnDemandCache<string>({ freshForMs: 10_000, maxAgeMs: 60_000, maxSize: 2 });
const failToLoad = () => Promise.reject(new Error('provider failed'));

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

describe('OnDemandCache', () => {
  it('shares one load among concurrent requests', async () => {
    const cache = createCache();
    let loadCount = 0;

    const entries = await Promise.all([1, 2, 3].map(() => cache.getOrLoad('key', async () => `load ${++loadCount}`)));

    expect(entries.map(({ value }) => value)).toEqual(['load 1', 'load 1', 'load 1']);
  });

  it.each([
    [9999, 'old'],
    [10_000, 'new'],
  ])('after %i ms returns the %s value', async (elapsedMs, expected) => {
    const cache = createCache();
    cache.set('key', 'old');
    vi.advanceTimersByTime(elapsedMs);

    expect((await cache.getOrLoad('key', async () => 'new')).value).toBe(expected);
  });

  it('returns a stale entry with its true time when the load fails', async () => {
    const cache = createCache();
    cache.set('key', 'old');
    vi.advanceTimersByTime(59_999);

    expect(await cache.getOrLoad('key', failToLoad)).toEqual({ value: 'old', fetchedAtMs: 0 });
  });

  it('rejects once the stale entry has reached the maximum age', async () => {
    const cache = createCache();
    cache.set('key', 'old');
    vi.advanceTimersByTime(60_000);

    await expect(cache.getOrLoad('key', failToLoad)).rejects.toThrow('provider failed');
  });

  it('does not cache a failure', async () => {
    const cache = createCache();
    await Promise.allSettled([cache.getOrLoad('key', failToLoad)]);

    expect((await cache.getOrLoad('key', async () => 'new')).value).toBe('new');
  });

  it('evicts the least recently used entry at its size limit', () => {
    const cache = createCache();

    for (const key of ['first', 'second', 'third']) cache.set(key, key);

    expect(cache.listEntries().map(({ value }) => value)).toEqual(['third', 'second']);
  });
});
