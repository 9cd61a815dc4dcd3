import { once } from 'es-toolkit';

import { normalizeDeg, normalizeSignedDeg } from '../geo/angles';
import type { Coordinates } from '../geo/greatCircle';
import type { Airport, Runway } from './airport';
import {
  AIRPORT_SIZES,
  type AirportRow,
  OFFSET_UNITS_PER_DEG,
  type RegionRow,
  type RunwayRow,
  type ThresholdOffset,
} from './airportRow';
import { AIRPORT_LINES, REGION_LINES } from './airportTable.generated';

/** Every line starts with `["` and the four characters of the ICAO code. */
const ICAO_START_INDEX = 2;
const ICAO_END_INDEX = 6;

const getRegions = once((): RegionRow[] => REGION_LINES.split('\n').map((line) => JSON.parse(line) as RegionRow));

const getLinesByIcao = once((): Map<string, string> => {
  return new Map(AIRPORT_LINES.split('\n').map((line) => [line.slice(ICAO_START_INDEX, ICAO_END_INDEX), line]));
});

const airportsByIcao = new Map<string, Airport>();

function decodeThreshold(offset: ThresholdOffset | undefined, airport: Coordinates): Coordinates | null {
  if (offset === undefined) return null;
  return {
    lat: airport.lat + offset[0] / OFFSET_UNITS_PER_DEG,
    lon: normalizeSignedDeg(airport.lon + offset[1] / OFFSET_UNITS_PER_DEG),
  };
}

function decodeRunway(row: RunwayRow, airport: Coordinates): Runway {
  const [firstIdent, secondIdent, headingDeg, lengthM, isHeadingEstimated, firstOffset, secondOffset] = row;
  const reciprocalDeg = normalizeDeg(headingDeg + 180);
  return {
    ends: [
      { ident: firstIdent, trueHeadingDeg: headingDeg, threshold: decodeThreshold(firstOffset, airport) },
      { ident: secondIdent, trueHeadingDeg: reciprocalDeg, threshold: decodeThreshold(secondOffset, airport) },
    ],
    lengthM,
    isHeadingEstimated: isHeadingEstimated === 1,
  };
}

function decodeAirport(line: string): Airport {
  const [icao, iata, name, city, regionIndex, sizeIndex, lat, lon, elevationFt, runwayRows] = JSON.parse(
    line,
  ) as AirportRow;
  const region = getRegions()[regionIndex];
  if (region === undefined) throw new RangeError(`regionIndex ${regionIndex} of ${icao} is not in the airport table`);
  const [, country, timeZone, stateCode] = region;
  const runways = runwayRows.map((row) => decodeRunway(row, { lat, lon }));
  return {
    icao,
    iata,
    name,
    city,
    stateCode,
    country,
    size: AIRPORT_SIZES[sizeIndex],
    lat,
    lon,
    elevationFt,
    timeZone,
    runways,
  };
}

/** Decodes only the requested row, and returns the same object for the same airport. `icao` is case-insensitive. */
export function findAirport(icao: string): Airport | null {
  const code = icao.toUpperCase();
  const cachedAirport = airportsByIcao.get(code);
  if (cachedAirport !== undefined) return cachedAirport;

  const line = getLinesByIcao().get(code);
  if (line === undefined) return null;
  const airport = decodeAirport(line);
  airportsByIcao.set(code, airport);
  return airport;
}

/** Parses every row on the first call. */
export const listAirportPositions = once((): (Coordinates & { icao: string })[] =>
  Array.from(getLinesByIcao(), ([icao, line]) => {
    const [, , , , , , lat, lon] = JSON.parse(line) as AirportRow;
    return { icao, lat, lon };
  }),
);
