import { sumBy } from 'es-toolkit';

const BUCKETS_PER_WINDOW = 60;

/** Counts the events of the last `windowMs` in constant memory. An event may be counted for 1/60 of a window longer. */
export class SlidingWindowCounter {
  private buckets: { endMs: number; count: number }[] = [];

  constructor(private readonly windowMs: number) {}

  getCount(): number {
    this.dropExpiredBuckets();
    return sumBy(this.buckets, (bucket) => bucket.count);
  }

  increment(): void {
    this.dropExpiredBuckets();
    const latestBucket = this.buckets.at(-1);
    if (latestBucket && Date.now() < latestBucket.endMs) latestBucket.count += 1;
    else this.buckets.push({ endMs: Date.now() + this.windowMs / BUCKETS_PER_WINDOW, count: 1 });
  }

  private dropExpiredBuckets(): void {
    const windowStartMs = Date.now() - this.windowMs;
    this.buckets = this.buckets.filter((bucket) => bucket.endMs > windowStartMs);
  }
}
