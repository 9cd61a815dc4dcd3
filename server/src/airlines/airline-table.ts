import { AIRLINE_OVERRIDES, PARTNER_PREFIXES } from './airline-overrides.js';
import generatedRows from './airlines.json' with { type: 'json' };

interface Airline {
  icao: string;
  iata: string;
  name: string;
}

const airlinesByIcao = new Map<string, Airline>(
  [...generatedRows, ...AIRLINE_OVERRIDES].map(([icao = '', iata = '', name = '']) => [icao, { icao, iata, name }]),
);
const airlinesByIata = Map.groupBy(airlinesByIcao.values(), ({ iata }) => iata);
const partnerPrefixes = new Set(Object.values(PARTNER_PREFIXES).flat());

export function findAirline(icao: string): Airline | null {
  return airlinesByIcao.get(icao) ?? null;
}

export function getOwnPrefixes(iata: string): string[] {
  return (airlinesByIata.get(iata) ?? []).map(({ icao }) => icao);
}

export function getPartnerPrefixes(iata: string): string[] {
  return PARTNER_PREFIXES[iata] ?? [];
}

/** True when the airline flies only or mainly under other airlines' flight numbers. */
export function isRegionalPartner(icao: string): boolean {
  return partnerPrefixes.has(icao) && !getPartnerPrefixes(findAirline(icao)?.iata ?? '').length;
}
