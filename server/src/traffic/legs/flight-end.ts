import { takeWhile } from 'es-toolkit';
import type { Airport } from '../../airports/airport.js';
import { getDistanceNm } from '../../airports/geo.js';
import { type AirportLocator, findAirfield, isAtRunwayLevel } from '../geometry/airport-proximity.js';
import { estimateRunwayTimeMs, findTerminalAirport } from '../geometry/terminal-airport.js';
import type { TraceSample } from '../traffic.sources.js';
import { getIdleTimeMs, isOnRunwayPath } from './hidden-stop.js';
import type { TrackEdge } from './track-edge.js';

/** A lift-off or touchdown this close to a sample counts as observed. */
const OBSERVED_WITHIN_MS = 30_000;
const ROLL_ALTITUDE_RANGE_FT = 50;
const SAME_AIRPORT_NM = 15;
/** A climb or descent this close to a known stop belongs to it, however long the gap is. */
const TERMINAL_AREA_NM = 120;
/** More unexplained time than this between the surface and the air can hide another flight. */
const MAX_IDLE_TIME_MS = 45 * 60_000;

/** A lift-off or a touchdown. */
export interface FlightEnd {
  airport: Airport | null;
  timeMs: number;
  isEstimated: boolean;
  /** True when the aircraft was seen on the surface there. */
  isConfirmed: boolean;
}

/** What the trace shows on the far side of a flight's edge. */
interface EdgeContext {
  /** The adjacent surface sample. */
  surface: TraceSample | null;
  /** The facing edge of the adjacent flight. */
  opposite: TrackEdge | null;
}

/** Returns the lift-off or touchdown at `edge`, or null when the trace shows none. */
export function resolveFlightEnd(
  edge: TrackEdge,
  { surface, opposite }: EdgeContext,
  airports: AirportLocator,
): FlightEnd | null {
  const isConfirmed = surface !== null && isSurfaceOfEdge(edge, surface, airports);
  const airport = isConfirmed ? findAirfield(surface, airports) : inferAirport(edge, opposite, airports);
  if (!isConfirmed && !airport) return null;

  const surfaceIntervalMs = isConfirmed ? Math.abs(surface.timeMs - edge.sample.timeMs) : Infinity;
  if (surfaceIntervalMs <= OBSERVED_WITHIN_MS || isAtRunwayLevel(edge.sample, airports)) {
    const { timeMs, isEstimated } = findRollEnd(edge);
    return { airport, timeMs, isEstimated: isEstimated || (!isConfirmed && edge.movement === 'arrival'), isConfirmed };
  }

  const flyingTimeMs = airport ? estimateRunwayTimeMs(edge.sample, edge.movement, airport) : OBSERVED_WITHIN_MS;
  const offsetMs = Math.min(flyingTimeMs, surfaceIntervalMs);
  const timeMs = edge.sample.timeMs + (edge.movement === 'arrival' ? offsetMs : -offsetMs);
  return { airport, timeMs, isEstimated: true, isConfirmed };
}

/** An aircraft departs from where it landed, so an edge far from the runway takes the airport of the facing edge. */
function inferAirport(edge: TrackEdge, opposite: TrackEdge | null, airports: AirportLocator): Airport | null {
  if (!edge.isSloped) return null;
  const isOppositeClearer =
    opposite !== null &&
    getDistanceNm(edge.sample, opposite.sample) <= TERMINAL_AREA_NM &&
    isOnRunwayPath(opposite, airports) &&
    !isOnRunwayPath(edge, airports);
  const { sample, movement } = isOppositeClearer ? opposite : edge;
  return findTerminalAirport(sample, movement, airports);
}

/** False when another flight, which the trace does not show, can lie between `surface` and `edge`. */
function isSurfaceOfEdge(edge: TrackEdge, surface: TraceSample, airports: AirportLocator): boolean {
  const distanceNm = getDistanceNm(edge.sample, surface);
  if (distanceNm <= SAME_AIRPORT_NM) return true;
  if (isOnRunwayPath(edge, airports)) return false;
  if (edge.isSloped && distanceNm <= TERMINAL_AREA_NM) return true;
  return getIdleTimeMs(edge.sample, surface, edge.sample.gsKt) <= MAX_IDLE_TIME_MS;
}

/** The ground flag is clear during the fast part of a roll, so the altitude shows where the wheels leave or touch. */
function findRollEnd({ sample, window }: TrackEdge): Pick<FlightEnd, 'timeMs' | 'isEstimated'> {
  const maxRollAltitudeFt = (sample.altFt ?? Infinity) + ROLL_ALTITUDE_RANGE_FT;
  const roll = takeWhile(window, ({ altFt }) => altFt === null || altFt <= maxRollAltitudeFt);
  const { timeMs } = roll.at(-1) ?? sample;
  const flying = window[roll.length];
  return { timeMs, isEstimated: !flying || Math.abs(flying.timeMs - timeMs) > OBSERVED_WITHIN_MS };
}
