import { uniq } from 'es-toolkit';
import { findAirline, getOwnPrefixes, getPartnerPrefixes, isRegionalPartner } from './airline-table.js';

const FLIGHT_NUMBER_PATTERN = /^([A-Z]{3}|[A-Z][A-Z\d]|\d[A-Z])0*(\d{1,4}[A-Z]?)$/;
const AIRLINE_CALLSIGN_PATTERN = /^([A-Z]{3})0*(\d[A-Z\d]{0,3})$/;
const MAX_NUMBER_LENGTH = 4;

interface Designator {
  prefix: string;
  /** Without leading zeros. */
  number: string;
}

/** Upper-cases typed text and removes its spaces, dashes of any kind and invisible characters. */
export function normalizeIdentifier(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\s\p{Dash}\p{Cf}]/gu, '')
    .toUpperCase();
}

/** Returns `KL643` for `kl 0643`, or null when `text` is not an airline code followed by a number. */
export function normalizeFlightNumber(text: string): string | null {
  const designator = parseDesignator(normalizeIdentifier(text), FLIGHT_NUMBER_PATTERN);
  return designator && designator.prefix + designator.number;
}

/** Returns `EZY1` for `EZY0001`, or null when `callsign` is not an airline callsign. */
export function normalizeAirlineCallsign(callsign: string): string | null {
  const designator = parseDesignator(callsign, AIRLINE_CALLSIGN_PATTERN);
  return designator && designator.prefix + designator.number;
}

/** Lists the callsigns that a flight number can transmit, with and without leading zeros. */
export function getCallsignCandidates(flightNumber: string): { own: string[]; partners: string[] } {
  const designator = parseDesignator(normalizeIdentifier(flightNumber), FLIGHT_NUMBER_PATTERN);
  if (!designator) return { own: [], partners: [] };

  const { prefix, number } = designator;
  const numbers = uniq(Array.from({ length: MAX_NUMBER_LENGTH }, (_, index) => number.padStart(index + 1, '0')));
  const buildCallsigns = (prefixes: string[]): string[] => prefixes.flatMap((code) => numbers.map((n) => code + n));
  const isIcaoPrefix = prefix.length === 3;
  return {
    own: buildCallsigns(isIcaoPrefix ? [prefix] : getOwnPrefixes(prefix)),
    partners: buildCallsigns(getPartnerPrefixes(prefix)),
  };
}

/** Names the airline of a callsign, and its flight number where the callsign determines it. */
export function describeCallsign(callsign: string | null): { airlineName: string | null; flightNumber: string | null } {
  const designator = parseDesignator(callsign ?? '', AIRLINE_CALLSIGN_PATTERN);
  const airline = designator && findAirline(designator.prefix);
  if (!designator || !airline) return { airlineName: null, flightNumber: null };

  const hasFlightNumber = /^\d+$/.test(designator.number) && !isRegionalPartner(airline.icao);
  return { airlineName: airline.name, flightNumber: hasFlightNumber ? airline.iata + designator.number : null };
}

function parseDesignator(text: string, pattern: RegExp): Designator | null {
  const [, prefix, number] = pattern.exec(text) ?? [];
  return prefix && number ? { prefix, number } : null;
}
