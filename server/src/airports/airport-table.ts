import type { Airport, Runway, RunwayEnd } from './airport.js';
import {
  AIRPORT_SIZES,
  type AirportRow,
  OFFSET_UNITS_PER_DEG,
  type RegionRow,
  type RunwayRow,
  type ThresholdOffset,
} from './airport-row.generated.js';
import { AIRPORT_LINES, REGION_LINES } from './airport-table.generated.js';
import { normalizeDeg, normalizeSignedDeg } from './angles.js';
import type { Coordinates } from './geo.js';

function parseLines<Row>(lines: string): Row[] {
  return lines.split('\n').map((line) => JSON.parse(line) as Row);
}

function decodeRunway(row: RunwayRow, { lat, lon }: Coordinates): Runway {
  const decodeEnd = (ident: string, trueHeadingDeg: number, offset?: ThresholdOffset): RunwayEnd => ({
    ident,
    trueHeadingDeg,
    threshold: offset
      ? { lat: lat + offset[0] / OFFSET_UNITS_PER_DEG, lon: normalizeSignedDeg(lon + offset[1] / OFFSET_UNITS_PER_DEG) }
      : null,
  });
  const [firstIdent, secondIdent, headingDeg, lengthM, isHeadingEstimated, firstOffset, secondOffset] = row;
  return {
    ends: [
      decodeEnd(firstIdent, headingDeg, firstOffset),
      decodeEnd(secondIdent, normalizeDeg(headingDeg + 180), secondOffset),
    ],
    lengthM,
    isHeadingEstimated: isHeadingEstimated === 1,
  };
}

/** Returns every airport of the generated table, largest first. */
export function readAirportTable(): Airport[] {
  const regions = parseLines<RegionRow>(REGION_LINES);
  return parseLines<AirportRow>(AIRPORT_LINES).map((row) => {
    const [icao, iata, name, city, regionIndex, sizeIndex, lat, lon, elevationFt, runwayRows] = row;
    const region = regions[regionIndex];
    if (!region) throw new RangeError(`regionIndex ${regionIndex} of ${icao} is not in the airport table`);
    const [countryCode, , timeZone] = region;
    const size = AIRPORT_SIZES[sizeIndex];
    const runways = runwayRows.map((runwayRow) => decodeRunway(runwayRow, { lat, lon }));
    return { icao, iata, name, city, countryCode, size, lat, lon, elevationFt, timeZone, runways };
  });
}
