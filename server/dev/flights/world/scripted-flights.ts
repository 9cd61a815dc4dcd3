import { millisecondsInMinute } from 'date-fns/constants';
import type { BoardEntry } from './board-entry.js';
import type { RouteCatalog } from './route-catalog.js';
import {
  type Airframe,
  getBlockDurationMs,
  getTouchdownMs,
  roundToMinutes,
  type Route,
  type SimulatedFlight,
} from './simulated-flight.js';
import { TAXI_OUT_MS } from './trajectory.js';

export const SCRIPTED_PHASES = [
  'scheduled',
  'ground',
  'takeoff',
  'climb',
  'cruise',
  'descent',
  'approach',
  'landed',
] as const;
export type ScriptedPhase = (typeof SCRIPTED_PHASES)[number];

const ARRIVAL_AIRFRAME: Airframe = { icao24: '484a12', registration: 'PH-BXA', type: 'B738' };
const DEPARTURE_AIRFRAME: Airframe = { icao24: '484a14', registration: 'PH-BXC', type: 'B738' };
/** Longer than the arrival's whole flight, which a scenario can move earlier. */
const TURNAROUND_MS = 100 * millisecondsInMinute;
const DEFAULT_TOBT_LEAD_MS = 12 * millisecondsInMinute;
const TSAT_AFTER_TOBT_MS = 7 * millisecondsInMinute;
const OFF_BLOCK_AFTER_TOBT_MS = 13 * millisecondsInMinute;

/** KL1002 from London, flown by PH-BXA, on time and in `phase` at `nowMs`. */
export function createScriptedArrival(routes: RouteCatalog, phase: ScriptedPhase, nowMs: number): BoardEntry {
  const route = routes.getRoute('LHR', 'AMS');
  const flight = createFlight(ARRIVAL_AIRFRAME, 1002, route, nowMs - getElapsedMs(route, phase));
  const scheduledMs = roundToMinutes(getTouchdownMs(flight), 1);
  const details = { codeshares: ['DL9402', 'AF3102'], gate: 'D18', belt: '15', tobtMs: null, tsatMs: null };
  return { flight, direction: 'arr', scheduledMs, estimatedMs: scheduledMs, ...details };
}

/** KL1017 to London, flown by PH-BXC, boarding at `nowMs`. */
export function createScriptedDeparture(routes: RouteCatalog, nowMs: number): BoardEntry {
  const scheduledMs = roundToMinutes(nowMs + 5 * millisecondsInMinute, 5);
  const flight = createFlight(DEPARTURE_AIRFRAME, 1017, routes.getRoute('AMS', 'LHR'), scheduledMs);
  const details = { codeshares: ['DL9417', 'VS7017'], gate: 'D24', belt: null, tobtMs: null, tsatMs: null };
  const entry: BoardEntry = { flight, direction: 'dep', scheduledMs, estimatedMs: null, ...details };
  setTobt(entry, roundToMinutes(nowMs + DEFAULT_TOBT_LEAD_MS, 1));
  return entry;
}

/** The three legs that PH-BXA flies before `arrival`: Oslo and back, then London. */
export function createEarlierLegs(routes: RouteCatalog, arrival: SimulatedFlight): SimulatedFlight[] {
  const createLegBefore = (next: SimulatedFlight, flightNumber: number, route: Route): SimulatedFlight =>
    createFlight(ARRIVAL_AIRFRAME, flightNumber, route, next.offBlockMs - TURNAROUND_MS - getBlockDurationMs(route));
  const toLondon = createLegBefore(arrival, 1001, routes.getRoute('AMS', 'LHR'));
  const fromOslo = createLegBefore(toLondon, 1198, routes.getRoute('OSL', 'AMS'));
  const toOslo = createLegBefore(fromOslo, 1197, routes.getRoute('AMS', 'OSL'));
  return [toOslo, fromOslo, toLondon];
}

/** Moves TSAT and the real off-block time along with TOBT. */
export function setTobt(entry: BoardEntry, tobtMs: number): void {
  entry.tobtMs = tobtMs;
  entry.tsatMs = tobtMs + TSAT_AFTER_TOBT_MS;
  entry.flight.offBlockMs = tobtMs + OFF_BLOCK_AFTER_TOBT_MS;
}

/** Returns a time since off-block at which a flight on `route` has been in `phase` for a while. */
export function getElapsedMs({ trajectory }: Route, phase: ScriptedPhase): number {
  const cruiseFt = Math.max(...trajectory.keyframes.map(({ altFt }) => altFt ?? 0));
  const topOfClimbMs = trajectory.keyframes.find(({ altFt }) => altFt === cruiseFt)?.elapsedMs ?? 0;
  const elapsedMsByPhase: Record<ScriptedPhase, number> = {
    scheduled: -30 * millisecondsInMinute,
    ground: 2 * millisecondsInMinute,
    takeoff: TAXI_OUT_MS + 30_000,
    climb: TAXI_OUT_MS + 4 * millisecondsInMinute,
    cruise: topOfClimbMs + 3 * millisecondsInMinute,
    descent: trajectory.touchdownMs - 12 * millisecondsInMinute,
    approach: trajectory.touchdownMs - 2 * millisecondsInMinute,
    landed: trajectory.touchdownMs + 2 * millisecondsInMinute,
  };
  return elapsedMsByPhase[phase];
}

function createFlight(airframe: Airframe, flightNumber: number, route: Route, offBlockMs: number): SimulatedFlight {
  return {
    airframe,
    flightNo: `KL${flightNumber}`,
    callsign: `KLM${flightNumber}`,
    route,
    scheduledOffBlockMs: roundToMinutes(offBlockMs, 5),
    offBlockMs,
    outcome: 'flown',
  };
}
