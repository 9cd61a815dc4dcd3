import { minBy } from 'es-toolkit';

import type { Airport } from '../airports/airport';
import { findAirport, listAirportPositions } from '../airports/airportTable';
import type { NearbyAirport } from '../airports/nearestAirports';
import { getBearingDeg, getDistanceNm } from '../geo/greatCircle';

/** Returns the nearest of `stationIcaos` other than `origin`, or null if the airport table has none of them. */
export function findNearestStation(origin: Airport, stationIcaos: string[]): NearbyAirport | null {
  const icaos = new Set(stationIcaos);
  const stations = listAirportPositions().filter(({ icao }) => icao !== origin.icao && icaos.has(icao));
  const nearest = minBy(stations, (station) => getDistanceNm(origin, station));
  const airport = nearest && findAirport(nearest.icao);
  if (!airport) return null;
  return { airport, distanceNm: getDistanceNm(origin, airport), bearingDeg: getBearingDeg(origin, airport) };
}
