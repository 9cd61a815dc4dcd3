import { getDistanceNm } from '../../airports/geo.js';
import { type AirportLocator, findNearbyAirport, getHeightFt } from '../geometry/airport-proximity.js';
import { findTerminalAirport } from '../geometry/terminal-airport.js';
import type { TraceSample } from '../traffic.sources.js';
import type { TrackEdge } from './track-edge.js';

const MINUTE_MS = 60_000;
/** Headwind and detours reduce the progress along the great circle to this fraction of the ground speed. */
const MIN_PROGRESS_RATIO = 0.7;
const DEFAULT_SPEED_KT = 250;
const MIN_SPEED_KT = 50;
const MAX_LIGHT_AIRCRAFT_SPEED_KT = 110;
const LIGHT_AIRCRAFT_TURNAROUND_MS = MINUTE_MS;
const TURNAROUND_MS = 12 * MINUTE_MS;
/** Vertical rate for each knot of ground speed on a path of about 3.5 degrees. */
const FPM_PER_KT = 6;
/** Idle time that holding can explain, by the number of signs of a stop: descent before, climb after. */
const HOLDING_ALLOWANCE_MS = [45 * MINUTE_MS, 15 * MINUTE_MS, 0];
const LONG_GAP_MS = 40 * MINUTE_MS;
/** Above this altitude a climb or descent can be a change of cruising level. */
const MIN_CRUISING_LEVEL_FT = 28_000;
const MAX_RUNWAY_PATH_HEIGHT_FT = 1500;

/** Returns the part of the interval between two samples that flying from one to the other does not explain. */
export function getIdleTimeMs(first: TraceSample, second: TraceSample, speedKt: number | null): number {
  const progressKt = Math.max(speedKt ?? DEFAULT_SPEED_KT, MIN_SPEED_KT) * MIN_PROGRESS_RATIO;
  return Math.abs(second.timeMs - first.timeMs) - (getDistanceNm(first, second) / progressKt) * 60 * MINUTE_MS;
}

/** Decides whether the aircraft landed and took off again in the reception gap between two airborne edges. */
export function isStopInGap(before: TrackEdge, after: TrackEdge, airports: AirportLocator): boolean {
  const edges = [before, after];
  if (after.sample.timeMs - before.sample.timeMs >= LONG_GAP_MS) {
    if (hasCallsignChanged(before.sample, after.sample)) return true;
    if (edges.every(({ isSloped, sample }) => isSloped && (sample.altFt ?? 0) < MIN_CRUISING_LEVEL_FT)) return true;
    if (edges.some((edge) => isOnRunwayPath(edge, airports))) return true;
  }

  const speedKt = (getSpeedKt(before.sample) + getSpeedKt(after.sample)) / 2;
  const turnaroundMs = speedKt <= MAX_LIGHT_AIRCRAFT_SPEED_KT ? LIGHT_AIRCRAFT_TURNAROUND_MS : TURNAROUND_MS;
  const verticalMs = getVerticalTimeMs(before.sample, airports) + getVerticalTimeMs(after.sample, airports);
  const holdingMs = HOLDING_ALLOWANCE_MS[edges.filter(({ isSloped }) => isSloped).length] ?? 0;
  return getIdleTimeMs(before.sample, after.sample, speedKt) >= turnaroundMs + verticalMs + holdingMs;
}

/** True for an edge on short final or in the initial climb. */
export function isOnRunwayPath({ sample, movement, isSloped }: TrackEdge, airports: AirportLocator): boolean {
  const airport = isSloped ? findTerminalAirport(sample, movement, airports) : null;
  return airport !== null && (getHeightFt(sample, airport) ?? Infinity) < MAX_RUNWAY_PATH_HEIGHT_FT;
}

function hasCallsignChanged(before: TraceSample, after: TraceSample): boolean {
  return before.callsign !== null && after.callsign !== null && before.callsign !== after.callsign;
}

function getSpeedKt({ gsKt }: TraceSample): number {
  return Math.max(gsKt ?? DEFAULT_SPEED_KT, MIN_SPEED_KT);
}

function getVerticalTimeMs(sample: TraceSample, airports: AirportLocator): number {
  const airport = findNearbyAirport(sample, airports);
  const heightFt = (airport ? getHeightFt(sample, airport) : sample.altFt) ?? 0;
  return (Math.max(heightFt, 0) / (getSpeedKt(sample) * FPM_PER_KT)) * MINUTE_MS;
}
