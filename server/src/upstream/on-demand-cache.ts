import { LRUCache } from 'lru-cache';

interface OnDemandCacheOptions<Value> {
  /** An entry younger than this is served without a request. */
  freshForMs: number;
  /** An entry younger than this is served when its reload fails. */
  maxAgeMs: number;
  /** Bounds the sum of the entries' sizes; the least recently used go first. */
  maxSize: number;
  /** An entry's size as a positive integer; defaults to 1. */
  getSize?: (value: Value) => number;
}

export interface CacheEntry<Value> {
  value: Value;
  fetchedAtMs: number;
}

/** A bounded cache whose concurrent misses share one load, and which serves a stale entry when a load fails. */
export class OnDemandCache<Value> {
  private readonly entries: LRUCache<string, CacheEntry<Value>>;
  private readonly pendingLoads = new Map<string, Promise<CacheEntry<Value>>>();

  constructor(private readonly options: OnDemandCacheOptions<Value>) {
    this.entries = new LRUCache({
      maxSize: options.maxSize,
      sizeCalculation: ({ value }) => options.getSize?.(value) ?? 1,
    });
  }

  /** Rejects with the error of `load` when there is no entry within `maxAgeMs`. */
  async getOrLoad(key: string, load: () => Promise<Value>): Promise<CacheEntry<Value>> {
    const entry = this.getEntry(key);
    if (entry && this.isFresh(entry)) return entry;
    try {
      return await (this.pendingLoads.get(key) ?? this.startLoad(key, load));
    } catch (error) {
      const staleEntry = this.getEntry(key);
      if (staleEntry) return staleEntry;
      throw error;
    }
  }

  /** Returns the entry within `maxAgeMs`, fresh or stale, without loading. */
  getEntry(key: string): CacheEntry<Value> | null {
    const entry = this.entries.get(key);
    return entry && this.isUsable(entry) ? entry : null;
  }

  /** Returns every entry within `maxAgeMs`, most recently used first. */
  listEntries(): CacheEntry<Value>[] {
    return [...this.entries.values()].filter((entry) => this.isUsable(entry));
  }

  isFresh(entry: CacheEntry<Value>): boolean {
    return Date.now() - entry.fetchedAtMs < this.options.freshForMs;
  }

  set(key: string, value: Value): CacheEntry<Value> {
    const entry = { value, fetchedAtMs: Date.now() };
    this.entries.set(key, entry);
    return entry;
  }

  clear(): void {
    this.entries.clear();
  }

  private isUsable(entry: CacheEntry<Value>): boolean {
    return Date.now() - entry.fetchedAtMs < this.options.maxAgeMs;
  }

  private startLoad(key: string, load: () => Promise<Value>): Promise<CacheEntry<Value>> {
    const pendingLoad = load()
      .then((value) => this.set(key, value))
      .finally(() => this.pendingLoads.delete(key));
    this.pendingLoads.set(key, pendingLoad);
    return pendingLoad;
  }
}
