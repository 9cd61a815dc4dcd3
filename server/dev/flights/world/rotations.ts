import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { range } from 'es-toolkit';
import { getSeededInteger, pickSeededItem } from '../../seeded-random.js';
import { type Fleet, FLEETS } from './fleets.js';
import type { RouteCatalog } from './route-catalog.js';
import { type Airframe, getBlockDurationMs, roundToMinutes, type Route } from './simulated-flight.js';

const TURNAROUND_MS = 70 * millisecondsInMinute;
const MAX_DUTY_MS = 21 * millisecondsInHour;
const MAX_ROUND_TRIP_COUNT = 4;
const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
/** Coprime with the number of registrations of every pattern, so the registrations of a fleet are distinct. */
const REGISTRATION_STRIDE = 173;
const ADDRESS_STRIDE = 37;

export interface RotationLeg {
  flightNo: string;
  callsign: string;
  route: Route;
  /** Scheduled off-block time since the start of the period. */
  offsetMs: number;
}

/** The round trips that one airframe flies in each period. Periods are whole days counted from the epoch. */
export interface Rotation {
  airframe: Airframe;
  periodMs: number;
  legs: RotationLeg[];
}

export function buildRotations(routes: RouteCatalog): Rotation[] {
  const members = FLEETS.flatMap((fleet) => range(fleet.airframeCount).map((fleetIndex) => ({ fleet, fleetIndex })));
  return members.map(({ fleet, fleetIndex }, worldIndex) => {
    const airframe = {
      icao24: fleet.addressPrefix + (worldIndex * ADDRESS_STRIDE).toString(16).padStart(4, '0'),
      registration: buildRegistration(fleet.registrationPattern, fleetIndex),
      type: fleet.type,
    };
    return { airframe, ...buildSchedule(fleet, fleetIndex, routes) };
  });
}

function buildSchedule(fleet: Fleet, fleetIndex: number, routes: RouteCatalog): Omit<Rotation, 'airframe'> {
  const seed = `${fleet.registrationPattern} ${fleetIndex}`;
  // The fleet's days start evenly around the clock, so the world is busy at every hour.
  const startMs =
    (fleetIndex / fleet.airframeCount) * millisecondsInDay + getSeededInteger(seed, 0, 40) * millisecondsInMinute;
  const legs: RotationLeg[] = [];
  let readyMs = startMs;
  for (const tripIndex of range(MAX_ROUND_TRIP_COUNT)) {
    const destinationIata = pickSeededItem(`${seed} ${tripIndex}`, fleet.destinationIatas);
    const outbound = routes.getRoute(fleet.baseIata, destinationIata, fleetIndex % 3);
    const inbound = routes.getRoute(destinationIata, fleet.baseIata, fleetIndex % 3);
    const returnMs = readyMs + getBlockDurationMs(outbound) + TURNAROUND_MS;
    const endMs = returnMs + getBlockDurationMs(inbound) + TURNAROUND_MS;
    if (tripIndex > 0 && endMs - startMs > MAX_DUTY_MS) continue;

    const flightNumber = fleet.firstFlightNumber + 2 * (fleetIndex * MAX_ROUND_TRIP_COUNT + tripIndex);
    legs.push(buildLeg(fleet, flightNumber, outbound, readyMs), buildLeg(fleet, flightNumber + 1, inbound, returnMs));
    readyMs = endMs;
  }
  return { legs, periodMs: Math.ceil((readyMs - startMs) / millisecondsInDay) * millisecondsInDay };
}

function buildLeg(fleet: Fleet, flightNumber: number, route: Route, offsetMs: number): RotationLeg {
  // Some callsigns are alphanumeric, like real ones, so only the board can resolve their flight numbers.
  const isAlphanumeric = fleet.baseIata === 'AMS' && flightNumber % 5 === 0;
  const suffix = isAlphanumeric
    ? `${(flightNumber % 100) + 1}${LETTERS[Math.floor(flightNumber / 100) % 26]}`
    : flightNumber;
  return {
    flightNo: `${fleet.airlineIata}${flightNumber}`,
    callsign: `${fleet.airlineIcao}${suffix}`,
    route,
    offsetMs: roundToMinutes(offsetMs, 5),
  };
}

function buildRegistration(pattern: string, fleetIndex: number): string {
  let remainder = (fleetIndex + 1) * REGISTRATION_STRIDE;
  return pattern.replace(/[?#]/g, (placeholder) => {
    const alphabet = placeholder === '?' ? LETTERS : '123456789';
    const character = alphabet.charAt(remainder % alphabet.length);
    remainder = Math.floor(remainder / alphabet.length);
    return character;
  });
}
