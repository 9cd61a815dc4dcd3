import { Injectable } from '@nestjs/common';
import type { BoardSource, SchipholSources } from '../../../src/schiphol/schiphol.sources.js';
import type { AdsbSource, TrafficSources } from '../../../src/traffic/traffic.sources.js';
import { FlightWorld } from '../world/flight-world.js';
import { SimulatedAdsbSource } from './simulated-adsb.source.js';
import { SimulatedBoardSource } from './simulated-board.source.js';
import { SimulatedRouteSource } from './simulated-route.source.js';
import { SimulatedSlotTimeSource } from './simulated-slot-time.source.js';

@Injectable()
export class SimulatedTrafficSources implements TrafficSources {
  constructor(
    private readonly world: FlightWorld,
    private readonly adsbSource: SimulatedAdsbSource,
    readonly routes: SimulatedRouteSource,
  ) {}

  get adsb(): AdsbSource | null {
    return this.world.state.isTrafficEnabled ? this.adsbSource : null;
  }
}

@Injectable()
export class SimulatedSchipholSources implements SchipholSources {
  constructor(
    private readonly world: FlightWorld,
    private readonly boardSource: SimulatedBoardSource,
    readonly slotTimes: SimulatedSlotTimeSource,
  ) {}

  get board(): BoardSource | null {
    return this.world.state.boardSize === 'off' ? null : this.boardSource;
  }
}
