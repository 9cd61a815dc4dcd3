import type { AircraftDetail, AircraftPosition, SlotFlight } from '@/services/api/generated';
import { getAircraftName } from '../map/mapAircraft';
import type { FollowSubject } from './followEntry';

/** An IATA or ICAO airline code and a number, as the server accepts them. */
const FLIGHT_NUMBER_PATTERN = /^([A-Z]{3}|[A-Z][A-Z\d]|\d[A-Z])0*(\d{1,4}[A-Z]?)$/;
const US_REGISTRATION_PATTERN = /^N\d/;

export function getAircraftSubject(position: AircraftPosition, detail: AircraftDetail | null): FollowSubject {
  const { icao24, registration, type, onGround } = position;
  return {
    kind: 'flight',
    keyType: 'icao24',
    key: icao24,
    // On the ground the follow is for the next leg, and `detail.offAt` belongs to the last one.
    offAt: onGround ? null : (detail?.offAt ?? null),
    title: detail?.flightNumber ?? getAircraftName(position),
    aircraft: { icao24, registration, type },
  };
}

/** Reads "kl 0643" as KL643. Returns null when `text` is not a flight number. */
export function parseFlightNumberSubject(text: string): FollowSubject | null {
  const identifier = text.toUpperCase().replace(/[^A-Z\d]/g, '');
  const [, airline, number] = FLIGHT_NUMBER_PATTERN.exec(identifier) ?? [];
  if (!airline || !number || US_REGISTRATION_PATTERN.test(identifier)) return null;
  const key = airline + number;
  return { kind: 'flight', keyType: 'flightNumber', key, offAt: null, title: key, aircraft: null };
}

export function getSlotSubject(flight: SlotFlight): FollowSubject {
  return { kind: 'slot', key: flight.id, title: flight.flightNo, aircraft: null };
}

export function getAirportSubject(icao: string): FollowSubject {
  return { kind: 'airport', key: icao, title: icao, aircraft: null };
}

export function isFlightOver({ actual, status }: SlotFlight): boolean {
  return actual !== null || ['departed', 'landed', 'cancelled', 'diverted'].includes(status);
}
