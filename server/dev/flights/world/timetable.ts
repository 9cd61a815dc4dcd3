import { Injectable } from '@nestjs/common';
import { millisecondsInMinute } from 'date-fns/constants';
import type { TimeRange } from '../../../src/schiphol/schiphol.sources.js';
import { getSeededFraction, getSeededInteger } from '../../seeded-random.js';
import { buildRotations, type Rotation, type RotationLeg } from './rotations.js';
import { RouteCatalog } from './route-catalog.js';
import { getBlockDurationMs, type SimulatedFlight } from './simulated-flight.js';

const CANCELLED_FRACTION = 0.02;
/** Of the arrivals at Schiphol that end a rotation. */
const DIVERTED_FRACTION = 0.04;
const DELAYED_FRACTION = 0.15;
/** Shorter than a turnaround, so the flights of one airframe never overlap. */
const MAX_DELAY_MIN = 45;
/** Covers a delay, the transmission at the stand and a diversion. */
const RANGE_MARGIN_MS = 90 * millisecondsInMinute;

/** The repeating flights of every fleet. A flight is a pure function of its rotation and its period. */
@Injectable()
export class Timetable {
  readonly rotations: Rotation[];

  constructor(private readonly routes: RouteCatalog) {
    this.rotations = buildRotations(routes);
  }

  /** Returns the flights of `rotation` in or near `range`, oldest first. */
  listFlights(rotation: Rotation, { startMs, endMs }: TimeRange): SimulatedFlight[] {
    const flights: SimulatedFlight[] = [];
    const lastPeriodIndex = Math.floor((endMs + RANGE_MARGIN_MS) / rotation.periodMs);
    // A rotation can start at the end of its period and finish two periods later.
    for (
      let periodIndex = Math.floor(startMs / rotation.periodMs) - 2;
      periodIndex <= lastPeriodIndex;
      periodIndex += 1
    ) {
      for (const leg of rotation.legs) {
        const offBlockMs = periodIndex * rotation.periodMs + leg.offsetMs;
        const onBlockMs = offBlockMs + getBlockDurationMs(leg.route);
        if (onBlockMs > startMs - RANGE_MARGIN_MS && offBlockMs < endMs + RANGE_MARGIN_MS) {
          flights.push(this.createFlight(rotation, leg, periodIndex));
        }
      }
    }
    return flights;
  }

  private createFlight(rotation: Rotation, leg: RotationLeg, periodIndex: number): SimulatedFlight {
    const scheduledOffBlockMs = periodIndex * rotation.periodMs + leg.offsetMs;
    const outcome = getOutcome(rotation, leg, periodIndex);
    return {
      airframe: rotation.airframe,
      flightNo: leg.flightNo,
      callsign: leg.callsign,
      route: outcome === 'diverted' ? this.routes.getDivertedRoute(leg.route) : leg.route,
      scheduledOffBlockMs,
      offBlockMs: scheduledOffBlockMs + getDelayMs(`${leg.flightNo} ${periodIndex}`),
      outcome,
    };
  }
}

function getOutcome({ airframe, legs }: Rotation, leg: RotationLeg, periodIndex: number): SimulatedFlight['outcome'] {
  // Both legs of a round trip share the seed, so they are cancelled together.
  const fraction = getSeededFraction(`${airframe.icao24} ${Math.floor(legs.indexOf(leg) / 2)} ${periodIndex}`);
  if (fraction < CANCELLED_FRACTION) return 'cancelled';
  const canDivert = leg === legs.at(-1) && leg.route.destination.iata === 'AMS';
  return canDivert && fraction > 1 - DIVERTED_FRACTION ? 'diverted' : 'flown';
}

function getDelayMs(seed: string): number {
  const [shortestMin, longestMin] =
    getSeededFraction(`${seed} delayed`) < DELAYED_FRACTION ? [15, MAX_DELAY_MIN] : [-3, 8];
  return getSeededInteger(seed, shortestMin * millisecondsInMinute, longestMin * millisecondsInMinute);
}
