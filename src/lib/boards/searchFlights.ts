import { memoize } from 'es-toolkit';
import { splitSearchWords } from '@/lib/airports/searchWords';
import type { SlotFlight } from '@/services/api/generated';

const AIRLINE_CODE_LENGTH = 2;
const LEADING_ZEROS_PATTERN = /^([a-z][a-z\d]|\d[a-z]|)0+(?=\d)/;

/** "New York" gives "newyork" and "york", so that a query can start at any word. */
const getCityKeys = memoize((city: string): string[] =>
  splitSearchWords(city).map((_, index, words) => words.slice(index).join('')),
);

/**
 * Returns the flights with a flight number, codeshare, registration, city or airport code that starts with `query`.
 * Case, accents, spaces, dashes and a flight number's leading zeros are ignored.
 */
export function searchFlights(flights: SlotFlight[], query: string): SlotFlight[] {
  if (query.trim() === '') return flights;
  const matchesKey = createKeyMatcher(query);
  return flights.filter((flight) => getSearchKeys(flight).some(matchesKey));
}

/** Returns the codeshare number through which `query` found `flight`, if it did. */
export function findMatchingCodeshare(flight: SlotFlight, query: string): string | null {
  const matchesKey = createKeyMatcher(query);
  return matchesKey(flight.flightNo) ? null : (flight.codeshares.find(matchesKey) ?? null);
}

function createKeyMatcher(query: string): (key: string) => boolean {
  const text = splitSearchWords(query).join('');
  const prefixes = text === '' ? [] : [text, text.replace(LEADING_ZEROS_PATTERN, '$1')];
  return (key) => prefixes.some((prefix) => key.toLowerCase().startsWith(prefix));
}

function getSearchKeys({ flightNo, codeshares, registration, airportIata, city }: SlotFlight): string[] {
  const number = flightNo.slice(AIRLINE_CODE_LENGTH);
  return [flightNo, number, ...codeshares, registration ?? '', airportIata ?? '', ...getCityKeys(city ?? '')];
}
