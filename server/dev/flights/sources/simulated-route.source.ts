import { Injectable } from '@nestjs/common';
import { pick } from 'es-toolkit';
import type { RouteAirport } from '../../../src/traffic/traffic.schema.js';
import type { RouteSource } from '../../../src/traffic/traffic.sources.js';
import { FlightWorld } from '../world/flight-world.js';

@Injectable()
export class SimulatedRouteSource implements RouteSource {
  constructor(private readonly world: FlightWorld) {}

  async fetchStops(callsign: string): Promise<RouteAirport[]> {
    const route = this.world.findRoute(callsign);
    const stops = route ? [route.origin, route.destination] : [];
    return stops.map((airport) => pick(airport, ['icao', 'iata', 'name', 'city', 'lat', 'lon']));
  }
}
