import { Logger } from '@nestjs/common';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { DependencyHealth } from './health.schema.js';

/** Tracks the state of one feed or of the database, and logs each outage and recovery once. */
export class HealthMonitor {
  private readonly logger = new Logger(HealthMonitor.name);
  private state: DependencyHealth['state'];
  private lastSuccessAtMs: number | null = null;

  constructor(
    readonly name: string,
    isEnabled: boolean,
  ) {
    this.state = isEnabled ? 'idle' : 'off';
  }

  reportSuccess(): void {
    if (this.state === 'failing') this.logger.warn(`${this.name} has recovered`);
    this.state = 'ok';
    this.lastSuccessAtMs = Date.now();
  }

  /** `reason` is logged, so it must not contain a request's values. */
  reportFailure(reason: string): void {
    if (this.state !== 'failing') this.logger.warn(`${this.name} is unavailable: ${reason}`);
    this.state = 'failing';
  }

  getHealth(): DependencyHealth {
    const ageSeconds = this.lastSuccessAtMs === null ? null : differenceInSeconds(Date.now(), this.lastSuccessAtMs);
    return { state: this.state, ageSeconds };
  }
}
