import { Injectable } from '@nestjs/common';
import { maxBy, round } from 'es-toolkit';
import { getDistanceNm } from '../../airports/geo.js';
import { type CacheEntry, OnDemandCache } from '../../upstream/on-demand-cache.js';
import { COORDINATE_DECIMALS } from '../position-format.js';
import { MAP_POSITION_LIFETIME_MS, MAX_RADIUS_NM, POLL_INTERVAL_MS } from '../traffic.limits.js';
import type { AircraftPosition } from '../traffic.schema.js';
import type { Circle } from '../traffic.sources.js';
import { AdsbGateway, type Requester } from './adsb.gateway.js';
import { LastPositionStore } from './last-position.store.js';

const MAX_CACHED_POSITION_COUNT = 150_000;
/** Also bounds the number of circles, which every request scans. */
const CIRCLE_OVERHEAD = 300;
const COVERAGE_TOLERANCE_NM = 0.1;

interface Snapshot {
  circle: Circle;
  positions: AircraftPosition[];
}

/** Serves each area from any fresh circle that covers it, so that clients in one region share one request. */
@Injectable()
export class CircleRepository {
  private readonly cache = new OnDemandCache<Snapshot>({
    freshForMs: POLL_INTERVAL_MS,
    maxAgeMs: MAP_POSITION_LIFETIME_MS,
    maxSize: MAX_CACHED_POSITION_COUNT,
    getSize: ({ positions }) => positions.length + CIRCLE_OVERHEAD,
  });
  private readonly loadingCircles = new Set<Circle>();

  constructor(
    private readonly gateway: AdsbGateway,
    private readonly lastPositions: LastPositionStore,
  ) {}

  /** Rejects when the provider fails and no cached circle covers `area`. */
  async getPositions(area: Circle, requester: Requester): Promise<AircraftPosition[]> {
    const { value } = await this.getCoveringEntry(area, requester);
    return value.positions.filter((position) => getDistanceNm(area, position) <= area.radiusNm);
  }

  clear(): void {
    this.cache.clear();
  }

  private async getCoveringEntry(area: Circle, requester: Requester): Promise<CacheEntry<Snapshot>> {
    const covering = this.cache.listEntries().filter(({ value }) => isCovering(value.circle, area));
    const newest = maxBy(covering, ({ fetchedAtMs }) => fetchedAtMs);
    if (newest && this.cache.isFresh(newest)) return newest;

    const circle = [...this.loadingCircles].find((loading) => isCovering(loading, area)) ?? widenArea(area);
    try {
      const entry = await this.cache.getOrLoad(`${circle.lat},${circle.lon}`, () => this.loadCircle(circle, requester));
      return newest && newest.fetchedAtMs > entry.fetchedAtMs ? newest : entry;
    } catch (error) {
      if (newest) return newest;
      throw error;
    }
  }

  private async loadCircle(circle: Circle, requester: Requester): Promise<Snapshot> {
    this.loadingCircles.add(circle);
    try {
      const positions = await this.gateway.sendRequest(requester, (source) => source.fetchCircle(circle));
      this.lastPositions.recordPositions(positions);
      return { circle, positions };
    } finally {
      this.loadingCircles.delete(circle);
    }
  }
}

function isCovering(circle: Circle, area: Circle): boolean {
  return getDistanceNm(circle, area) + area.radiusNm <= circle.radiusNm + COVERAGE_TOLERANCE_NM;
}

/** A request costs the same for any radius, so it asks for the largest, around a whole degree where that covers `area`. */
function widenArea(area: Circle): Circle {
  const createCircle = (decimals: number): Circle => ({
    lat: round(area.lat, decimals),
    lon: round(area.lon, decimals),
    radiusNm: MAX_RADIUS_NM,
  });
  const gridCircle = createCircle(0);
  return isCovering(gridCircle, area) ? gridCircle : createCircle(COORDINATE_DECIMALS);
}
