import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { AirportsService } from '../../airports/airports.service.js';
import { getDistanceNm } from '../../airports/geo.js';
import { getExpectedTimeMs } from '../../schiphol/current-flight.js';
import type { SlotFlight } from '../../schiphol/schiphol.schema.js';
import type { AircraftPosition, FlightRoute, RouteAirport } from '../traffic.schema.js';
import { matchRoute } from './match-route.js';

const SCHIPHOL_ICAO = 'EHAM';
const BLOCK_SPEED_KT = 430;
const MAX_TIME_ERROR_MS = 3 * millisecondsInHour;
/** The last airborne position can be a little newer than the board's landing time. */
const LANDING_TIME_TOLERANCE_MS = 5 * millisecondsInMinute;

type AirportTable = Pick<AirportsService, 'findByIcao'>;

export interface BoardMatch {
  flight: SlotFlight;
  route: FlightRoute;
}

/** Returns those of one airframe's board `flights` that agree with its position in place and time, best first. */
export function matchBoardFlights(
  flights: SlotFlight[],
  position: AircraftPosition,
  airports: AirportTable,
): BoardMatch[] {
  return flights
    .filter((flight) => isStatusPlausible(flight, position))
    .flatMap((flight) => {
      const route = matchRoute(listStops(flight, airports), position, null);
      return route ? { flight, route, timeErrorMs: getTimeErrorMs(flight, route, position) } : [];
    })
    .filter(({ timeErrorMs }) => timeErrorMs <= MAX_TIME_ERROR_MS)
    .sort((first, second) => first.timeErrorMs - second.timeErrorMs);
}

function isStatusPlausible(flight: SlotFlight, { onGround, seenAt }: AircraftPosition): boolean {
  if (flight.status === 'cancelled') return false;
  if (onGround) return true;
  if (flight.direction === 'dep') return flight.actual !== null || flight.status === 'departed';
  return flight.status !== 'landed' || Date.parse(seenAt) <= getExpectedTimeMs(flight) + LANDING_TIME_TOLERANCE_MS;
}

function listStops({ direction, airportIcao }: SlotFlight, airports: AirportTable): RouteAirport[] {
  const codes = direction === 'dep' ? [SCHIPHOL_ICAO, airportIcao] : [airportIcao, SCHIPHOL_ICAO];
  return codes
    .flatMap((code) => (code === null ? [] : (airports.findByIcao(code) ?? [])))
    .map(({ icao, iata, name, city, lat, lon }) => ({ icao, iata, name, city, lat, lon }));
}

/** Compares the board's time with the time at which the aircraft was, or can be, at Schiphol. */
function getTimeErrorMs(flight: SlotFlight, route: FlightRoute, position: AircraftPosition): number {
  const isDeparture = flight.direction === 'dep';
  const distanceNm = getDistanceNm(position, isDeparture ? route.origin : route.destination);
  const flyingTimeMs = (distanceNm / BLOCK_SPEED_KT) * millisecondsInHour;
  const atSchipholMs = Date.parse(position.seenAt) + (isDeparture ? -flyingTimeMs : flyingTimeMs);
  return Math.abs(atSchipholMs - getExpectedTimeMs(flight));
}
