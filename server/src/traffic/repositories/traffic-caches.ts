import { Injectable } from '@nestjs/common';
import { AdsbGateway } from './adsb.gateway.js';
import { CircleRepository } from './circle.repository.js';
import { LastPositionStore } from './last-position.store.js';
import { LookupRepository } from './lookup.repository.js';
import { RouteRepository } from './route.repository.js';
import { TraceRepository } from './trace.repository.js';

@Injectable()
export class TrafficCaches {
  constructor(
    private readonly gateway: AdsbGateway,
    private readonly circles: CircleRepository,
    private readonly lookups: LookupRepository,
    private readonly lastPositions: LastPositionStore,
    private readonly traces: TraceRepository,
    private readonly routes: RouteRepository,
  ) {}

  /** Forgets every response and ends any backoff, so that the next request reaches the sources. */
  clear(): void {
    for (const cache of [this.circles, this.lookups, this.lastPositions, this.traces, this.routes]) cache.clear();
    this.gateway.resetBackoff();
  }
}
