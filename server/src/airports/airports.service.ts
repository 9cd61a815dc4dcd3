import { Injectable } from '@nestjs/common';
import type { Airport, NearbyAirport } from './airport.js';
import { readAirportTable } from './airport-table.js';
import { type Coordinates, getDistanceNm } from './geo.js';
import { SpatialIndex } from './spatial-index.js';

/** Looks up the bundled airport table. Codes are case-insensitive. */
@Injectable()
export class AirportsService {
  private readonly airports = readAirportTable();
  private readonly airportsByIcao = new Map(this.airports.map((airport) => [airport.icao, airport]));
  private readonly airportsByIata = new Map(this.airports.map((airport) => [airport.iata, airport]));
  private readonly spatialIndex = new SpatialIndex(this.airports);

  /** Returns every airport, largest first. */
  listAll(): readonly Airport[] {
    return this.airports;
  }

  findByIcao(icao: string): Airport | null {
    return this.airportsByIcao.get(icao.toUpperCase()) ?? null;
  }

  findByIata(iata: string): Airport | null {
    return this.airportsByIata.get(iata.toUpperCase()) ?? null;
  }

  /** Returns the airports within `radiusNm` of `center`, nearest first. */
  findWithin(center: Coordinates, radiusNm: number): NearbyAirport[] {
    return this.spatialIndex
      .findCandidates(center, radiusNm)
      .map((airport) => ({ airport, distanceNm: getDistanceNm(center, airport) }))
      .filter(({ distanceNm }) => distanceNm <= radiusNm)
      .sort((first, second) => first.distanceNm - second.distanceNm);
  }
}
