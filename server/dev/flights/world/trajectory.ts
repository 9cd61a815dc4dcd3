import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { clamp, sortedIndexBy } from 'es-toolkit/compat';
import type { Airport } from '../../../src/airports/airport.js';
import { type Coordinates, getBearingDeg, getDestinationPoint, getDistanceNm } from '../../../src/airports/geo.js';
import { type AirportRunway, buildFlightPath, getRunwayPoint } from './flight-path.js';

export const TAXI_OUT_MS = 10 * millisecondsInMinute;
export const TAXI_IN_MS = 7 * millisecondsInMinute;
const TAKEOFF_ROLL_MS = 40_000;
const LANDING_ROLL_MS = 40_000;
const RUNWAY_EXIT_NM = 1.1;
const STAND_DISTANCE_NM = 0.25;
const CLIMB_FT_PER_NM = 420;
/** A glide path of 3 degrees. */
const DESCENT_FT_PER_NM = 318;
const LOWEST_LONG_RANGE_LEVEL_FT = 34_000;
/** Leaves about a third of a short flight level. */
const CRUISE_FT_PER_PATH_NM = 115;
const RUNWAY_SPEED_KT = 140;
const CRUISE_SPEED_KT = 460;
const KT_PER_HEIGHT_FT = 0.014;

interface Keyframe extends Coordinates {
  /** Time since off-block. */
  elapsedMs: number;
  /** Altitude above sea level; null on the ground. */
  altFt: number | null;
}

/** A flight from stand to stand, in time since off-block. */
export interface Trajectory {
  keyframes: Keyframe[];
  touchdownMs: number;
}

export interface MotionState extends Coordinates {
  altFt: number | null;
  gsKt: number;
  trackDeg: number;
  vsFpm: number | null;
}

/** `variantIndex` is a small integer that selects the cruise level and the stands. */
export function buildTrajectory(departure: AirportRunway, arrival: AirportRunway, variantIndex: number): Trajectory {
  const airborne = buildAirborneKeyframes(departure, arrival, variantIndex);
  const touchdownMs = airborne.at(-1)?.elapsedMs ?? TAXI_OUT_MS;
  const getStand = (airport: Airport): Coordinates =>
    getDestinationPoint(airport, variantIndex * 100, STAND_DISTANCE_NM);
  const createGroundKeyframe = ({ lat, lon }: Coordinates, elapsedMs: number): Keyframe => ({
    lat,
    lon,
    elapsedMs,
    altFt: null,
  });
  const keyframes = [
    createGroundKeyframe(getStand(departure.airport), 0),
    createGroundKeyframe(getRunwayPoint(departure, 0), TAXI_OUT_MS - TAKEOFF_ROLL_MS),
    ...airborne,
    createGroundKeyframe(getRunwayPoint(arrival, RUNWAY_EXIT_NM), touchdownMs + LANDING_ROLL_MS),
    createGroundKeyframe(getStand(arrival.airport), touchdownMs + TAXI_IN_MS),
  ];
  return { keyframes, touchdownMs };
}

/** Interpolates between keyframes. Outside the trajectory the aircraft is parked at its stand. */
export function getMotionState({ keyframes }: Trajectory, elapsedMs: number): MotionState {
  const nextIndex = sortedIndexBy<Pick<Keyframe, 'elapsedMs'>>(keyframes, { elapsedMs }, 'elapsedMs');
  const toIndex = clamp(nextIndex, 1, keyframes.length - 1);
  const [from, to] = keyframes.slice(toIndex - 1, toIndex + 1);
  if (!from || !to) throw new RangeError('keyframes must have at least two entries');

  const durationMs = to.elapsedMs - from.elapsedMs;
  const fraction = (elapsedMs - from.elapsedMs) / durationMs;
  const isParked = fraction < 0 || fraction > 1;
  const distanceNm = getDistanceNm(from, to);
  const trackDeg = getBearingDeg(from, to);
  const horizontal = {
    ...getDestinationPoint(from, trackDeg, distanceNm * clamp(fraction, 0, 1)),
    trackDeg,
    gsKt: isParked ? 0 : (distanceNm / durationMs) * millisecondsInHour,
  };
  if (from.altFt === null || to.altFt === null) return { ...horizontal, altFt: null, vsFpm: null };

  const climbFt = to.altFt - from.altFt;
  return {
    ...horizontal,
    altFt: from.altFt + climbFt * fraction,
    vsFpm: (climbFt / durationMs) * millisecondsInMinute,
  };
}

function buildAirborneKeyframes(departure: AirportRunway, arrival: AirportRunway, variantIndex: number): Keyframe[] {
  const path = buildFlightPath(departure, arrival);
  const stepsNm = path.map((point, index) => getDistanceNm(path[index - 1] ?? point, point));
  const pathNm = stepsNm.reduce((totalNm, stepNm) => totalNm + stepNm);
  const originElevationFt = departure.airport.elevationFt ?? 0;
  const destinationElevationFt = arrival.airport.elevationFt ?? 0;
  const shortRangeLevelFt = Math.max(originElevationFt, destinationElevationFt) + pathNm * CRUISE_FT_PER_PATH_NM;
  const cruiseFt = (Math.floor(Math.min(LOWEST_LONG_RANGE_LEVEL_FT, shortRangeLevelFt) / 1000) + variantIndex) * 1000;

  let flownNm = 0;
  let elapsedMs = TAXI_OUT_MS;
  return path.map(({ lat, lon }, index) => {
    const stepNm = stepsNm[index] ?? 0;
    flownNm += stepNm;
    const climbFt = flownNm * CLIMB_FT_PER_NM;
    const descentFt = (pathNm - flownNm) * DESCENT_FT_PER_NM;
    const speedKt = Math.min(
      CRUISE_SPEED_KT,
      RUNWAY_SPEED_KT + Math.min(climbFt, descentFt, cruiseFt) * KT_PER_HEIGHT_FT,
    );
    elapsedMs += (stepNm / speedKt) * millisecondsInHour;
    const altFt = Math.min(originElevationFt + climbFt, destinationElevationFt + descentFt, cruiseFt);
    return { lat, lon, elapsedMs, altFt };
  });
}
