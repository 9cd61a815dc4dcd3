import { round } from 'es-toolkit';

import { OFFSET_UNITS_PER_DEG, type RunwayRow, type ThresholdOffset } from '../../src/lib/airports/airportRow';
import { getAngleDifferenceDeg, normalizeDeg, normalizeSignedDeg } from '../../src/lib/geo/angles';
import { type Coordinates, getBearingDeg, getDistanceNm, METERS_PER_NM } from '../../src/lib/geo/greatCircle';
import type { RunwayRecord } from './readSourceTables';

const METERS_PER_FOOT = 0.3048;
/** Designators are rounded to 10 degrees, offset for parallel runways, and lag the drift of the variation. */
const MAX_DESIGNATOR_ERROR_DEG = 25;
const MAX_LENGTH_ERROR_RATIO = 0.3;
const MAX_THRESHOLD_DISTANCE_NM = 5;
const COMPASS_DESIGNATORS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

interface Designator {
  ident: string;
  headingDeg: number;
}

/** Returns null for a helipad or any other designator that states no direction. */
function parseDesignator(text: string): Designator | null {
  const compassIndex = COMPASS_DESIGNATORS.indexOf(text);
  if (compassIndex >= 0) return { ident: text, headingDeg: compassIndex * 45 };

  const [, digits, suffix = ''] = /^(\d{1,2})([A-Z]*)$/.exec(text) ?? [];
  if (digits === undefined || Number(digits) > 36 || suffix === 'H') return null;
  return { ident: digits.padStart(2, '0') + suffix, headingDeg: Number(digits) * 10 };
}

/** Returns both ends when they are at the airport and about `lengthM` apart. */
function readThresholds(
  record: RunwayRecord,
  airport: Coordinates,
  lengthM: number | null,
): [Coordinates, Coordinates] | null {
  if (record.le_latitude_deg === null || record.le_longitude_deg === null) return null;
  if (record.he_latitude_deg === null || record.he_longitude_deg === null) return null;
  const first = { lat: record.le_latitude_deg, lon: record.le_longitude_deg };
  const second = { lat: record.he_latitude_deg, lon: record.he_longitude_deg };
  const distanceM = getDistanceNm(first, second) * METERS_PER_NM;

  const isAtAirport = getDistanceNm(airport, first) <= MAX_THRESHOLD_DISTANCE_NM;
  const matchesLength = lengthM !== null && Math.abs(distanceM / lengthM - 1) <= MAX_LENGTH_ERROR_RATIO;
  return isAtAirport && matchesLength ? [first, second] : null;
}

function toOffset(threshold: Coordinates, airport: Coordinates): ThresholdOffset {
  return [
    Math.round((threshold.lat - airport.lat) * OFFSET_UNITS_PER_DEG),
    Math.round(normalizeSignedDeg(threshold.lon - airport.lon) * OFFSET_UNITS_PER_DEG),
  ];
}

/**
 * Takes the heading from the first source that agrees with the designator: the bearing between the ends, then the
 * stated heading. Otherwise estimates it from the designator. Returns null for closed runways and helipads.
 */
export function buildRunwayRow(record: RunwayRecord, airport: Coordinates, variationDeg: number): RunwayRow | null {
  const first = parseDesignator(record.le_ident);
  const second = parseDesignator(record.he_ident);
  if (record.closed === '1' || first === null || second === null) return null;

  const lengthM = record.length_ft ? Math.round(record.length_ft * METERS_PER_FOOT) : null;
  const estimatedHeadingDeg = first.headingDeg + (first.ident.endsWith('T') ? 0 : variationDeg);
  // Polar runways are numbered from true north, often without the T suffix, so either reference is accepted.
  const matchesDesignator = (headingDeg: number): boolean =>
    [estimatedHeadingDeg, first.headingDeg].some(
      (designatedDeg) => getAngleDifferenceDeg(headingDeg, designatedDeg) <= MAX_DESIGNATOR_ERROR_DEG,
    );

  const thresholds = readThresholds(record, airport, lengthM);
  if (thresholds !== null && matchesDesignator(getBearingDeg(...thresholds))) {
    const headingDeg = round(getBearingDeg(...thresholds), 1) % 360;
    const offsets = [toOffset(thresholds[0], airport), toOffset(thresholds[1], airport)] as const;
    return [first.ident, second.ident, headingDeg, lengthM, 0, ...offsets];
  }
  if (record.le_heading_degT !== null && matchesDesignator(record.le_heading_degT)) {
    return [first.ident, second.ident, round(record.le_heading_degT, 1) % 360, lengthM, 0];
  }
  return [first.ident, second.ident, normalizeDeg(Math.round(estimatedHeadingDeg)), lengthM, 1];
}
