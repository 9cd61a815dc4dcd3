import { Injectable } from '@nestjs/common';
import { HealthMonitor } from './health-monitor.js';
import type { Health } from './health.schema.js';

@Injectable()
export class HealthRegistry {
  private readonly feeds: HealthMonitor[] = [];
  private database = new HealthMonitor('PostgreSQL', false);

  /** Lists a feed in `GET /health`. `isEnabled` is false when its key or address is not configured. */
  registerFeed(name: string, isEnabled: boolean): HealthMonitor {
    const monitor = new HealthMonitor(name, isEnabled);
    this.feeds.push(monitor);
    return monitor;
  }

  registerDatabase(isEnabled: boolean): HealthMonitor {
    this.database = new HealthMonitor(this.database.name, isEnabled);
    return this.database;
  }

  getHealth(): Health {
    const database = this.database.getHealth();
    const feeds = Object.fromEntries(this.feeds.map((monitor) => [monitor.name, monitor.getHealth()]));
    const isDegraded = [database, ...Object.values(feeds)].some(({ state }) => state === 'failing');
    return { status: isDegraded ? 'degraded' : 'ok', database, feeds };
  }
}
