import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import type { AircraftPosition } from '../traffic.schema.js';

const MAX_AIRCRAFT_COUNT = 40_000;

/** Holds the newest position that any request has returned for each aircraft. */
@Injectable()
export class LastPositionStore {
  private readonly positions = new LRUCache<string, AircraftPosition>({ max: MAX_AIRCRAFT_COUNT });

  recordPositions(positions: AircraftPosition[]): void {
    for (const position of positions) {
      if (position.seenAt >= (this.positions.peek(position.icao24)?.seenAt ?? '')) {
        this.positions.set(position.icao24, position);
      }
    }
  }

  findPosition(icao24: string): AircraftPosition | null {
    return this.positions.get(icao24) ?? null;
  }

  listPositions(): AircraftPosition[] {
    return [...this.positions.values()];
  }

  clear(): void {
    this.positions.clear();
  }
}
