import { minBy } from 'es-toolkit';
import type { Airport } from '../../airports/airport.js';
import { getAngleDifferenceDeg } from '../../airports/angles.js';
import { getBearingDeg, getTrackOffset } from '../../airports/geo.js';
import type { TraceSample } from '../traffic.sources.js';
import { type AirportLocator, getHeightErrorFt, getHeightFt, getRunwayDistanceNm } from './airport-proximity.js';

export type Movement = 'departure' | 'arrival';

const MAX_DISTANCE_NM = 13;
const MAX_HEIGHT_FT = 3000;
/** Within this distance an aircraft in the circuit can be on any heading. */
const CIRCUIT_RADIUS_NM = 3;
const MAX_BEARING_ERROR_DEG = 75;
const TYPICAL_GRADIENT_FT_PER_NM = { arrival: 320, departure: 600 };
/** Beyond short final, an aircraft below this gradient is using a landing site that the table lacks. */
const MIN_GRADIENT_FT_PER_NM = 250;
const SHORT_FINAL_NM = 2;
/** A slower aircraft is a helicopter, which can land anywhere. */
const MIN_AIRPLANE_SPEED_KT = 40;
const ALIGNED_TRACK_DEG = 20;
const MAX_CENTERLINE_COST_NM = 3;
const SIZE_COST_NM = { large: 0, medium: 0.5, small: 1.5 };
const MIN_JET_SPEED_KT = 115;
const MIN_JET_RUNWAY_M = 1200;
const SHORT_RUNWAY_COST_NM = 5;
const RUNWAY_SPEED_KT = 140;
const MIN_SPEED_KT = 50;
const VERTICAL_RATE_FPM = { arrival: 950, departure: 2500 };
/** Distance from the end of the runway to the touchdown or lift-off point. */
const ROLL_DISTANCE_NM = { arrival: 0.25, departure: 0.6 };

/** Returns the airport that a low sample has most probably just left, or is about to land at. */
export function findTerminalAirport(sample: TraceSample, movement: Movement, airports: AirportLocator): Airport | null {
  const candidates = airports
    .findWithin(sample, MAX_DISTANCE_NM)
    .map(({ airport }) => ({ airport, costNm: getCostNm(sample, movement, airport) }))
    .filter(({ costNm }) => Number.isFinite(costNm));
  return minBy(candidates, ({ costNm }) => costNm)?.airport ?? null;
}

/** Estimates the flying time between a sample and the lift-off or touchdown point at `airport`. */
export function estimateRunwayTimeMs(sample: TraceSample, movement: Movement, airport: Airport): number {
  const speedKt = Math.max(sample.gsKt ?? RUNWAY_SPEED_KT, MIN_SPEED_KT);
  const meanSpeedKt = (speedKt + Math.min(speedKt, RUNWAY_SPEED_KT)) / 2;
  const horizontalMinutes = ((getRunwayDistanceNm(sample, airport) + ROLL_DISTANCE_NM[movement]) / meanSpeedKt) * 60;
  const certainHeightFt = (getHeightFt(sample, airport) ?? 0) - getHeightErrorFt(sample);
  return Math.max(horizontalMinutes, certainHeightFt / VERTICAL_RATE_FPM[movement]) * 60_000;
}

/** Measures how badly `airport` explains the sample; infinite when it cannot. */
function getCostNm(sample: TraceSample, movement: Movement, airport: Airport): number {
  const heightFt = getHeightFt(sample, airport);
  if (heightFt === null || heightFt > MAX_HEIGHT_FT + getHeightErrorFt(sample)) return Infinity;

  const distanceNm = getRunwayDistanceNm(sample, airport);
  const isAirplane = (sample.gsKt ?? Infinity) >= MIN_AIRPLANE_SPEED_KT;
  const reachNm = isAirplane ? Math.max(heightFt + getHeightErrorFt(sample), 0) / MIN_GRADIENT_FT_PER_NM : 0;
  if (distanceNm > SHORT_FINAL_NM + reachNm) return Infinity;
  if (distanceNm > CIRCUIT_RADIUS_NM && getBearingErrorDeg(sample, movement, airport) > MAX_BEARING_ERROR_DEG) {
    return Infinity;
  }

  const isRunwayTooShort =
    (sample.gsKt ?? 0) >= MIN_JET_SPEED_KT && (airport.runways[0]?.lengthM ?? 0) < MIN_JET_RUNWAY_M;
  const suitabilityCostNm = SIZE_COST_NM[airport.size] + (isRunwayTooShort ? SHORT_RUNWAY_COST_NM : 0);
  const typicalDistanceNm = Math.max(heightFt, 0) / TYPICAL_GRADIENT_FT_PER_NM[movement];
  return Math.abs(distanceNm - typicalDistanceNm) / 2 + getCenterlineCostNm(sample, airport) + suitabilityCostNm;
}

function getBearingErrorDeg(sample: TraceSample, movement: Movement, airport: Airport): number {
  if (sample.trackDeg === null) return 0;
  const bearingDeg = movement === 'arrival' ? getBearingDeg(sample, airport) : getBearingDeg(airport, sample);
  return getAngleDifferenceDeg(sample.trackDeg, bearingDeg);
}

function getCenterlineCostNm(sample: TraceSample, airport: Airport): number {
  const offsetsNm = airport.runways
    .flatMap(({ ends }) => ends)
    .filter(
      (end) => getAngleDifferenceDeg(sample.trackDeg ?? end.trueHeadingDeg, end.trueHeadingDeg) <= ALIGNED_TRACK_DEG,
    )
    .map((end) => Math.abs(getTrackOffset(end.threshold ?? airport, end.trueHeadingDeg, sample).crossTrackNm));
  return Math.min(MAX_CENTERLINE_COST_NM, ...offsetsNm);
}
