import type { HealthMonitor } from '../health/health-monitor.js';
import { describeFailure, getRetryAfterMs } from './upstream-error.js';

interface PolledFeedOptions<Data> {
  intervalMs: number;
  /** Delay after a failed poll; defaults to `intervalMs`. A longer `Retry-After` wins. */
  retryIntervalMs?: number;
  monitor: HealthMonitor;
  /** Produces the next data, or rejects to keep `previous`. */
  load: (previous: Data | null) => Promise<Data>;
  /** Awaited after every poll, failed or not. It must not reject. */
  onPolled?: () => Promise<void> | void;
}

/** Polls a source in the background and keeps its last good data. */
export class PolledFeed<Data> {
  /** Null until a poll succeeds. */
  data: Data | null = null;
  /** When the last successful poll ended. */
  fetchedAtMs: number | null = null;
  /** Whether the latest poll failed. */
  isFailing = false;

  private readonly firstPoll = Promise.withResolvers<void>();
  private latestPoll = Promise.resolve();
  private timer: NodeJS.Timeout | undefined;
  private isRunning = false;

  constructor(private readonly options: PolledFeedOptions<Data>) {}

  start(): void {
    this.isRunning = true;
    void this.refresh();
  }

  stop(): void {
    this.isRunning = false;
    clearTimeout(this.timer);
  }

  /** Resolves when the first poll has ended, successfully or not. */
  waitForFirstPoll(): Promise<void> {
    return this.firstPoll.promise;
  }

  /** Polls now, after any poll in progress, and restarts the interval. Never rejects. */
  refresh(): Promise<void> {
    this.latestPoll = this.latestPoll.then(() => this.poll(this.data));
    return this.latestPoll;
  }

  /** Like `refresh`, but `load` is not given the previous data. A failure still keeps it. */
  reload(): Promise<void> {
    this.latestPoll = this.latestPoll.then(() => this.poll(null));
    return this.latestPoll;
  }

  private async poll(previous: Data | null): Promise<void> {
    const { intervalMs, retryIntervalMs = intervalMs, monitor, load, onPolled } = this.options;
    clearTimeout(this.timer);
    let delayMs = intervalMs;
    try {
      this.data = await load(previous);
      this.fetchedAtMs = Date.now();
      this.isFailing = false;
      monitor.reportSuccess();
    } catch (error) {
      this.isFailing = true;
      monitor.reportFailure(describeFailure(error));
      delayMs = Math.max(retryIntervalMs, getRetryAfterMs(error));
    }
    await onPolled?.();
    this.firstPoll.resolve();
    if (this.isRunning) this.timer = setTimeout(() => this.refresh(), delayMs);
  }
}
