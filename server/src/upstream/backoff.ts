import { getRetryAfterMs } from './upstream-error.js';

const INITIAL_DELAY_MS = 2000;
const MAX_DELAY_MS = 120_000;

/** The pause after a provider's failures: it doubles with each consecutive one, and a longer `Retry-After` wins. */
export class Backoff {
  private failureCount = 0;
  private resumeAtMs = 0;

  /** Returns 0 when requests may be sent. */
  getRemainingMs(): number {
    return Math.max(0, this.resumeAtMs - Date.now());
  }

  recordSuccess(): void {
    this.failureCount = 0;
  }

  recordFailure(error: unknown): void {
    // Concurrent requests that fail in one outage count as one failure.
    if (this.getRemainingMs() === 0) this.failureCount += 1;
    const exponentialDelayMs = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** (this.failureCount - 1));
    this.resumeAtMs = Math.max(this.resumeAtMs, Date.now() + Math.max(exponentialDelayMs, getRetryAfterMs(error)));
  }

  reset(): void {
    this.failureCount = 0;
    this.resumeAtMs = 0;
  }
}
