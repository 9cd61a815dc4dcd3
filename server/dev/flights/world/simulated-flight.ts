import { millisecondsInMinute } from 'date-fns/constants';
import type { Airport } from '../../../src/airports/airport.js';
import { TAXI_IN_MS, type Trajectory } from './trajectory.js';

/** The transponder is on for this long before off-block and after arrival at the stand. */
export const STAND_TRANSMISSION_MS = 5 * millisecondsInMinute;

export interface Airframe {
  icao24: string;
  registration: string;
  type: string;
}

export interface Route {
  origin: Airport;
  destination: Airport;
  departureRunway: string;
  trajectory: Trajectory;
}

export interface SimulatedFlight {
  airframe: Airframe;
  flightNo: string;
  callsign: string;
  route: Route;
  scheduledOffBlockMs: number;
  offBlockMs: number;
  /** The trajectory of a diverted flight ends at its alternate, not at `route.destination`. */
  outcome: 'flown' | 'cancelled' | 'diverted';
  /** Positions outside these bounds are not received. */
  receivedFromMs?: number;
  receivedUntilMs?: number;
}

export function getTouchdownMs(flight: SimulatedFlight): number {
  return flight.offBlockMs + flight.route.trajectory.touchdownMs;
}

export function getBlockDurationMs({ trajectory }: Route): number {
  return trajectory.touchdownMs + TAXI_IN_MS;
}

/** Returns the interval in which the flight's positions are received. */
export function getReception(flight: SimulatedFlight): { startMs: number; endMs: number } {
  const onBlockMs = flight.offBlockMs + getBlockDurationMs(flight.route);
  return {
    startMs: flight.receivedFromMs ?? flight.offBlockMs - STAND_TRANSMISSION_MS,
    endMs: Math.min(flight.receivedUntilMs ?? Infinity, onBlockMs + STAND_TRANSMISSION_MS),
  };
}

export function roundToMinutes(timeMs: number, stepMin: number): number {
  const stepMs = stepMin * millisecondsInMinute;
  return Math.round(timeMs / stepMs) * stepMs;
}
