import { Injectable } from '@nestjs/common';
import { chunk, uniq } from 'es-toolkit';
import { OnDemandCache } from '../../upstream/on-demand-cache.js';
import { POLL_INTERVAL_MS } from '../traffic.limits.js';
import type { AircraftPosition } from '../traffic.schema.js';
import type { LookupField } from '../traffic.sources.js';
import { AdsbGateway, type Requester } from './adsb.gateway.js';
import { LastPositionStore } from './last-position.store.js';

const MAX_VALUE_COUNT = 30_000;

type PendingValues = Map<string, PromiseWithResolvers<AircraftPosition[]>>;

/** Looks up aircraft by address, registration or callsign, with as many values in a request as the provider takes. */
@Injectable()
export class LookupRepository {
  // An expired miss must not stand in for a failed request, so no stale entry is kept.
  private readonly cache = new OnDemandCache<AircraftPosition[]>({
    freshForMs: POLL_INTERVAL_MS,
    maxAgeMs: POLL_INTERVAL_MS,
    maxSize: MAX_VALUE_COUNT,
  });

  constructor(
    private readonly gateway: AdsbGateway,
    private readonly lastPositions: LastPositionStore,
  ) {}

  /** Never rejects. A value whose request failed has no key in the result. */
  async findMatches(
    field: LookupField,
    values: string[],
    requester: Requester,
  ): Promise<Map<string, AircraftPosition[]>> {
    const matches = new Map<string, AircraftPosition[]>();
    const pending: PendingValues = new Map();
    const lookups = uniq(values).map(async (value) => {
      // The cache calls this at once, and only for a value that is neither fresh nor being loaded.
      const entry = await this.cache.getOrLoad(`${field}:${value}`, () => {
        const resolvers = Promise.withResolvers<AircraftPosition[]>();
        pending.set(value, resolvers);
        return resolvers.promise;
      });
      matches.set(value, entry.value);
    });
    await Promise.allSettled([...lookups, this.loadValues(field, pending, requester)]);
    return matches;
  }

  clear(): void {
    this.cache.clear();
  }

  private async loadValues(field: LookupField, pending: PendingValues, requester: Requester): Promise<void> {
    for (const batch of chunk([...pending.keys()], this.gateway.getBatchSize())) {
      try {
        const positions = await this.gateway.sendRequest(requester, (source) => source.fetchMatches(field, batch));
        this.lastPositions.recordPositions(positions);
        const positionsByValue = Map.groupBy(positions, (position) => position[field]);
        for (const value of batch) pending.get(value)?.resolve(positionsByValue.get(value) ?? []);
      } catch (error) {
        for (const value of batch) pending.get(value)?.reject(error);
      }
    }
  }
}
