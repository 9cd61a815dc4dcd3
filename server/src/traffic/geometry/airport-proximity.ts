import { clamp } from 'es-toolkit';
import type { Airport } from '../../airports/airport.js';
import type { AirportsService } from '../../airports/airports.service.js';
import { type Coordinates, getDistanceNm, getTrackOffset, METERS_PER_NM } from '../../airports/geo.js';
import type { TraceSample } from '../traffic.sources.js';

export type AirportLocator = Pick<AirportsService, 'findWithin'>;

const STANDARD_PRESSURE_HPA = 1013.25;
const FEET_PER_HPA = 27.3;
/** Pressure altitude differs from altitude by up to this much when QNH is unknown. */
const UNKNOWN_QNH_ERROR_FT = 700;
const KNOWN_QNH_ERROR_FT = 250;
/** No airport is this high, so no lookup is needed above it. */
export const MAX_TERMINAL_ALTITUDE_FT = 18_000;
const NEARBY_AIRPORT_RADIUS_NM = 20;
const AIRFIELD_SEARCH_RADIUS_NM = 5;
const MAX_APRON_DISTANCE_NM = 1.3;
const MAX_TAXI_SPEED_KT = 30;
/** A vertical rate within this limit is level flight. */
export const LEVEL_RATE_FPM = 250;

/** Returns the height above `airport`, corrected with QNH where the sample has one. */
export function getHeightFt(sample: TraceSample, airport: Airport): number | null {
  if (sample.altFt === null) return null;
  const correctionFt = ((sample.qnhHpa ?? STANDARD_PRESSURE_HPA) - STANDARD_PRESSURE_HPA) * FEET_PER_HPA;
  return sample.altFt + correctionFt - (airport.elevationFt ?? 0);
}

export function getHeightErrorFt(sample: TraceSample): number {
  return sample.qnhHpa === undefined ? UNKNOWN_QNH_ERROR_FT : KNOWN_QNH_ERROR_FT;
}

/** Returns the nearest airport that a takeoff or approach at the sample's position could belong to. */
export function findNearbyAirport(sample: TraceSample, airports: AirportLocator): Airport | null {
  if ((sample.altFt ?? 0) > MAX_TERMINAL_ALTITUDE_FT) return null;
  return airports.findWithin(sample, NEARBY_AIRPORT_RADIUS_NM)[0]?.airport ?? null;
}

/** Returns the distance to the closest runway surface, or to the reference point where no runway has coordinates. */
export function getRunwayDistanceNm(point: Coordinates, airport: Airport): number {
  const distancesNm = airport.runways.flatMap(({ ends: [{ threshold, trueHeadingDeg }], lengthM }) => {
    if (!threshold) return [];
    const { alongTrackNm, crossTrackNm } = getTrackOffset(threshold, trueHeadingDeg, point);
    return Math.hypot(alongTrackNm - clamp(alongTrackNm, 0, (lengthM ?? 0) / METERS_PER_NM), crossTrackNm);
  });
  return distancesNm.length > 0 ? Math.min(...distancesNm) : getDistanceNm(point, airport);
}

/** Returns the airport whose runways or aprons contain `point`. */
export function findAirfield(point: Coordinates, airports: AirportLocator): Airport | null {
  const [closest] = airports
    .findWithin(point, AIRFIELD_SEARCH_RADIUS_NM)
    .map(({ airport }) => ({ airport, distanceNm: getRunwayDistanceNm(point, airport) }))
    .sort((first, second) => first.distanceNm - second.distanceNm);
  return closest && closest.distanceNm <= MAX_APRON_DISTANCE_NM ? closest.airport : null;
}

/** True for a sample that is level at an airfield's elevation, as in a takeoff or landing roll. */
export function isAtRunwayLevel(sample: TraceSample, airports: AirportLocator): boolean {
  // The last vertical rate of a flight can stay in the reports while the aircraft taxies.
  const isLevel = isAtTaxiSpeed(sample) || Math.abs(sample.vsFpm ?? 0) <= LEVEL_RATE_FPM;
  if (!isLevel || (sample.altFt ?? 0) > MAX_TERMINAL_ALTITUDE_FT) return false;
  const airport = findAirfield(sample, airports);
  return airport !== null && (getHeightFt(sample, airport) ?? 0) <= getHeightErrorFt(sample);
}

export function isAtTaxiSpeed({ gsKt }: TraceSample): boolean {
  return gsKt !== null && gsKt <= MAX_TAXI_SPEED_KT;
}

/** Also true for a taxiing aircraft whose transponder has no ground switch and reports an altitude. */
export function isOnSurface(sample: TraceSample, airports: AirportLocator): boolean {
  return sample.onGround || (isAtTaxiSpeed(sample) && isAtRunwayLevel(sample, airports));
}
