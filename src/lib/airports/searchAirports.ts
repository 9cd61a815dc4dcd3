import { capitalize, maxBy, uniq } from 'es-toolkit';

import type { Airport } from './airport';
import { findAirport } from './airportTable';
import { SEARCH_INDEX } from './searchIndex.generated';
import { CODES_TERMINATOR, GENERIC_WORDS, splitSearchWords } from './searchWords';

export const MIN_QUERY_LENGTH = 2;
const MAX_QUERY_LENGTH = 80;
export const MAX_RESULT_COUNT = 25;
const IATA_LENGTH = 3;
const ICAO_LENGTH = 4;

function readLineAt(offset: number): string {
  return SEARCH_INDEX.slice(SEARCH_INDEX.lastIndexOf('\n', offset) + 1, SEARCH_INDEX.indexOf('\n', offset));
}

function readIcao(line: string): string {
  return line.slice(0, ICAO_LENGTH).toLowerCase();
}

/** Returns the ICAO code that `code` stands for, which may be outside the table, or no code. */
function resolveExactCode(code: string): string[] {
  if (code.length === ICAO_LENGTH) return [code];
  if (code.length !== IATA_LENGTH) return [];
  const offset = SEARCH_INDEX.indexOf(capitalize(code) + CODES_TERMINATOR);
  return offset < 0 ? [] : [readIcao(readLineAt(offset))];
}

/** Drops "airport" and the like, also while half typed, unless the query has no other word. */
function dropGenericWords(words: string[]): string[] {
  const specificWords = words.filter((word) => !GENERIC_WORDS.some((genericWord) => genericWord.startsWith(word)));
  return specificWords.length > 0 ? specificWords : words;
}

/** The index is sorted by rank, so the scan stops at `MAX_RESULT_COUNT` matches and needs no sort. */
function findCodesByPrefixes(words: string[]): string[] {
  const prefixes = words.map(capitalize);
  const longestPrefix = maxBy(prefixes, (prefix) => prefix.length) ?? '';
  const codes: string[] = [];
  let offset = SEARCH_INDEX.indexOf(longestPrefix);
  while (offset >= 0 && codes.length < MAX_RESULT_COUNT) {
    const line = readLineAt(offset);
    if (prefixes.every((prefix) => line.includes(prefix))) codes.push(readIcao(line));
    offset = SEARCH_INDEX.indexOf(longestPrefix, SEARCH_INDEX.indexOf('\n', offset));
  }
  return codes;
}

/**
 * Finds the airports in whose codes, name or city every word of `query` starts a word. An exact ICAO or IATA code
 * ranks first, then larger airports. Case, accents, punctuation and word order are ignored.
 */
export function searchAirports(query: string): Airport[] {
  const words = splitSearchWords(query.slice(0, MAX_QUERY_LENGTH));
  const compactQuery = words.join('');
  if (compactQuery.length < MIN_QUERY_LENGTH) return [];

  const specificWords = dropGenericWords(words);
  const codes = uniq([...resolveExactCode(compactQuery), ...findCodesByPrefixes(specificWords)]);
  return codes
    .map(findAirport)
    .filter((airport) => airport !== null)
    .slice(0, MAX_RESULT_COUNT);
}
