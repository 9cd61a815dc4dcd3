import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { FlightDirection } from '../../../src/schiphol/schiphol.schema.js';
import type { BoardRecord } from '../../../src/schiphol/schiphol.sources.js';
import { getSeededFraction, getSeededInteger, pickSeededItem } from '../../seeded-random.js';
import { getTouchdownMs, roundToMinutes, type Route, type SimulatedFlight } from './simulated-flight.js';

const MIN_PUBLISHED_DELAY_MS = 15 * millisecondsInMinute;
const DELAY_LEAD_MS = 2 * millisecondsInHour;
const TOBT_LEAD_MS = 100 * millisecondsInMinute;
const GATE_LEAD_MS = 6 * millisecondsInHour;
const BELT_LEAD_MS = millisecondsInHour;
const CODESHARE_AIRLINES = ['DL', 'AF', 'VS', 'KE', 'MU'];
/** Minutes before off-block from which each code applies, latest stage first. */
const GATE_STATE_CODES = [
  [4, 'GTD'],
  [10, 'GCL'],
  [28, 'BRD'],
  [40, 'GTO'],
] as const;

/** What Schiphol has published about a flight. */
export interface BoardEntry {
  flight: SimulatedFlight;
  direction: FlightDirection;
  codeshares: string[];
  scheduledMs: number;
  estimatedMs: number | null;
  gate: string | null;
  belt: string | null;
  tobtMs: number | null;
  tsatMs: number | null;
}

export function servesSchiphol({ origin, destination }: Route): boolean {
  return origin.iata === 'AMS' || destination.iata === 'AMS';
}

/** Publishes each detail of a timetable flight when its real counterpart would be known. */
export function createBoardEntry(flight: SimulatedFlight, nowMs: number): BoardEntry {
  const isDeparture = flight.route.origin.iata === 'AMS';
  const eventMs = isDeparture ? flight.offBlockMs : getTouchdownMs(flight);
  const delayMs = flight.offBlockMs - flight.scheduledOffBlockMs;
  const isKnown = (leadMs: number): boolean => flight.outcome === 'flown' && eventMs - nowMs < leadMs;
  const isDelayPublished = delayMs >= MIN_PUBLISHED_DELAY_MS && isKnown(DELAY_LEAD_MS);
  const isInbound = !isDeparture && isKnown(eventMs - flight.offBlockMs);
  const hasSlot = isDeparture && isKnown(TOBT_LEAD_MS);
  const tobtMs = roundToMinutes(eventMs - getSeededInteger(flight.flightNo, 1, 9) * millisecondsInMinute, 1);
  return {
    flight,
    direction: isDeparture ? 'dep' : 'arr',
    codeshares: getCodeshares(flight.flightNo),
    scheduledMs: roundToMinutes(eventMs - delayMs, 5),
    estimatedMs: isDelayPublished || isInbound ? roundToMinutes(eventMs, isInbound ? 1 : 5) : null,
    gate: isKnown(GATE_LEAD_MS) ? getGate(flight) : null,
    belt: !isDeparture && isKnown(BELT_LEAD_MS) ? String(getSeededInteger(flight.flightNo, 1, 21)) : null,
    tobtMs: hasSlot ? tobtMs : null,
    tsatMs: hasSlot ? roundToMinutes(eventMs, 1) : null,
  };
}

export function toBoardRecord(entry: BoardEntry, nowMs: number): BoardRecord {
  const { flight, direction } = entry;
  const eventMs = direction === 'dep' ? flight.offBlockMs : getTouchdownMs(flight);
  return {
    sourceId: `${flight.flightNo} ${entry.scheduledMs}`,
    flightNo: flight.flightNo,
    codeshares: entry.codeshares,
    direction,
    airportIata: (direction === 'dep' ? flight.route.destination : flight.route.origin).iata,
    registration: flight.outcome === 'cancelled' ? null : flight.airframe.registration.replace('-', ''),
    scheduledMs: entry.scheduledMs,
    estimatedMs: entry.estimatedMs,
    actualMs: flight.outcome === 'flown' && eventMs <= nowMs ? Math.round(eventMs) : null,
    stateCodes: [getStateCode(entry, eventMs, nowMs)],
    gate: entry.gate,
    belt: entry.belt,
    updatedAtMs: nowMs,
  };
}

function getStateCode({ flight, direction }: BoardEntry, eventMs: number, nowMs: number): string {
  if (flight.outcome === 'cancelled') return 'CNX';
  if (flight.outcome === 'diverted' && flight.offBlockMs < nowMs) return 'DIV';
  if (direction === 'arr') return eventMs <= nowMs ? 'LND' : 'SCH';
  if (eventMs <= nowMs) return 'DEP';
  const remainingMin = (eventMs - nowMs) / millisecondsInMinute;
  return GATE_STATE_CODES.find(([leadMin]) => remainingMin <= leadMin)?.[1] ?? 'SCH';
}

function getCodeshares(flightNo: string): string[] {
  if (!flightNo.startsWith('KL')) return [];
  return CODESHARE_AIRLINES.filter((airline) => getSeededFraction(`${flightNo} ${airline}`) < 0.3).map(
    (airline) => `${airline}${7000 + Number(flightNo.slice(2))}`,
  );
}

function getGate({ airframe, flightNo, route }: SimulatedFlight): string {
  const isLongHaul = route.trajectory.touchdownMs > 5 * millisecondsInHour;
  const pier = pickSeededItem(airframe.icao24, isLongHaul ? ['E', 'F', 'G'] : ['B', 'C', 'D']);
  return `${pier}${getSeededInteger(`${flightNo} gate`, 2, isLongHaul ? 9 : 28)}`;
}
