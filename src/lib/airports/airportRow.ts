/** The compact row format of the generated airport table. */

export const AIRPORT_SIZES = ['large', 'medium', 'small'] as const;
export const OFFSET_UNITS_PER_DEG = 100_000;

/** Latitude and longitude relative to the airport, in units of 1 / `OFFSET_UNITS_PER_DEG` degrees. */
export type ThresholdOffset = [lat: number, lon: number];

export type RunwayRow = [
  firstIdent: string,
  secondIdent: string,
  firstHeadingDeg: number,
  lengthM: number | null,
  isHeadingEstimated: 0 | 1,
  firstThreshold?: ThresholdOffset,
  secondThreshold?: ThresholdOffset,
];

export type AirportRow = [
  icao: string,
  iata: string | null,
  name: string,
  city: string | null,
  regionIndex: number,
  sizeIndex: 0 | 1 | 2,
  lat: number,
  lon: number,
  elevationFt: number | null,
  runways: RunwayRow[],
];

/** The values that many airports share. */
export type RegionRow = [countryCode: string, country: string, timeZone: string, stateCode?: string];
