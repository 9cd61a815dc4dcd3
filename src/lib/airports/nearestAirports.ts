import { type Coordinates, getBearingDeg, getDistanceNm } from '../geo/greatCircle';
import type { Airport } from './airport';
import { findAirport, listAirportPositions } from './airportTable';

const NM_PER_LATITUDE_DEG = 60;

export interface NearbyAirport {
  airport: Airport;
  distanceNm: number;
  /** True bearing from the origin to the airport. */
  bearingDeg: number;
}

/** Returns at most `maxCount` airports within `radiusNm` of `origin`, nearest first. */
export function findNearestAirports(origin: Coordinates, radiusNm: number, maxCount: number): NearbyAirport[] {
  return listAirportPositions()
    .filter(({ lat }) => Math.abs(lat - origin.lat) * NM_PER_LATITUDE_DEG <= radiusNm)
    .map((position) => ({ icao: position.icao, distanceNm: getDistanceNm(origin, position) }))
    .filter(({ distanceNm }) => distanceNm <= radiusNm)
    .sort((first, second) => first.distanceNm - second.distanceNm)
    .slice(0, maxCount)
    .flatMap(({ icao, distanceNm }) => {
      const airport = findAirport(icao);
      return airport ? [{ airport, distanceNm, bearingDeg: getBearingDeg(origin, airport) }] : [];
    });
}
