import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { minBy, round } from 'es-toolkit';
import { getAngleDifferenceDeg } from '../../airports/angles.js';
import { getBearingDeg, getDistanceNm, getTrackOffset } from '../../airports/geo.js';
import { formatTime } from '../position-format.js';
import type { AircraftPosition, FlightRoute, RouteAirport } from '../traffic.schema.js';
import { estimateRemainingTimeMs } from './estimate-arrival.js';

const AT_AIRPORT_NM = 5;
const MIN_CORRIDOR_NM = 50;
const CORRIDOR_RATIO = 0.2;
const MAX_TRACK_ERROR_DEG = 80;
const DEPARTURE_AREA_NM = 50;
/** Holding patterns and vectors put an arrival on any heading within this distance. */
const ARRIVAL_AREA_NM = 100;
const MAX_ARRIVAL_ALTITUDE_FT = 25_000;
const SLOPE_FPM = 500;
/** A descent below this altitude outside the arrival area is an approach to another airport. */
const MIN_EN_ROUTE_ALTITUDE_FT = 6000;

interface Stage {
  origin: RouteAirport;
  destination: RouteAirport;
  flownNm: number;
  remainingNm: number;
  trackErrorDeg: number;
}

/**
 * Returns the stage of `stops` that agrees with the position and track, or null.
 * `fromIcao` is the airport at which the latest takeoff was observed.
 */
export function matchRoute(
  stops: RouteAirport[],
  position: AircraftPosition,
  fromIcao: string | null,
): FlightRoute | null {
  const stages = listStages(stops, position).filter(({ origin }) => fromIcao === null || origin.icao === fromIcao);
  return position.onGround ? matchOnGround(stages) : matchInFlight(stages, position);
}

function listStages(stops: RouteAirport[], position: AircraftPosition): Stage[] {
  return stops.flatMap((origin, index) => {
    const destination = stops[index + 1];
    if (!destination || destination.icao === origin.icao) return [];
    const bearingDeg = getBearingDeg(position, destination);
    return {
      origin,
      destination,
      flownNm: getDistanceNm(origin, position),
      remainingNm: getDistanceNm(position, destination),
      trackErrorDeg: position.trackDeg === null ? 180 : getAngleDifferenceDeg(position.trackDeg, bearingDeg),
    };
  });
}

function matchOnGround(stages: Stage[]): FlightRoute | null {
  const departing = stages.find(({ flownNm }) => flownNm <= AT_AIRPORT_NM);
  const stage = departing ?? stages.find(({ remainingNm }) => remainingNm <= AT_AIRPORT_NM);
  if (!stage) return null;
  const { origin, destination, remainingNm } = stage;
  return departing
    ? { origin, destination, progress: 0, remainingNm: Math.round(remainingNm), eta: null }
    : { origin, destination, progress: 1, remainingNm: 0, eta: null };
}

function matchInFlight(stages: Stage[], position: AircraftPosition): FlightRoute | null {
  const plausible = stages.filter((stage) => isInCorridor(stage, position) && isDirectionPlausible(stage, position));
  const stage = minBy(plausible, ({ trackErrorDeg }) => trackErrorDeg);
  if (!stage) return null;

  const { origin, destination, flownNm, remainingNm } = stage;
  const progress = flownNm / Math.max(flownNm + remainingNm, 1);
  const etaMs = Date.parse(position.seenAt) + estimateRemainingTimeMs(position, remainingNm, progress);
  const eta = formatTime(roundToNearestMinutes(etaMs).getTime());
  return { origin, destination, progress: round(progress, 3), remainingNm: Math.round(remainingNm), eta };
}

function isInCorridor({ origin, destination, flownNm, remainingNm }: Stage, position: AircraftPosition): boolean {
  const lengthNm = getDistanceNm(origin, destination);
  const { alongTrackNm, crossTrackNm } = getTrackOffset(origin, getBearingDeg(origin, destination), position);
  const isAbeam = alongTrackNm >= 0 && alongTrackNm <= lengthNm;
  const offsetNm = isAbeam ? Math.abs(crossTrackNm) : Math.min(flownNm, remainingNm);
  return offsetNm <= Math.max(MIN_CORRIDOR_NM, isAbeam ? lengthNm * CORRIDOR_RATIO : 0);
}

function isDirectionPlausible({ flownNm, remainingNm, trackErrorDeg }: Stage, position: AircraftPosition): boolean {
  const isInbound = trackErrorDeg <= MAX_TRACK_ERROR_DEG;
  const isClimbing = (position.vsFpm ?? 0) > SLOPE_FPM;
  const isDescending = (position.vsFpm ?? 0) < -SLOPE_FPM;
  const altFt = position.altFt ?? Infinity;

  if (flownNm < remainingNm && flownNm <= DEPARTURE_AREA_NM) return isClimbing || (isInbound && !isDescending);
  if (remainingNm <= ARRIVAL_AREA_NM) return isInbound || (!isClimbing && altFt <= MAX_ARRIVAL_ALTITUDE_FT);
  return isInbound && !(isDescending && altFt < MIN_EN_ROUTE_ALTITUDE_FT);
}
