import { capitalize, difference, uniq } from 'es-toolkit';

import { CODES_TERMINATOR, GENERIC_WORDS, splitSearchWords } from '../../src/lib/airports/searchWords';
import { shortenAirportName } from './names';
import { SERVED_CITIES } from './overrides';
import type { AirportRecord } from './readSourceTables';

/** Each rule yields another way in which people type the same name. */
const SPELLING_RULES: [pattern: RegExp, replacement: string][] = [
  [/['’]/g, ' '],
  [/\bSt\b/g, 'Saint'],
  [/\bSaint\b/g, 'St'],
  [/\bFort\b/g, 'Ft'],
  [/[äöü]/g, '$&e'],
];

export function buildSearchLine(icao: string, record: AirportRecord): string {
  const keywords = record.type === 'large_airport' ? record.keywords : '';
  const text = [record.name, shortenAirportName(record.name), SERVED_CITIES[icao], record.municipality, keywords].join(
    ' ',
  );
  const spellings = SPELLING_RULES.map(([pattern, replacement]) => text.replace(pattern, replacement));
  const codes = splitSearchWords(`${icao} ${record.iata_code}`);
  const words = difference(uniq(splitSearchWords([text, ...spellings].join(' '))), [...GENERIC_WORDS, ...codes]);
  return [...codes, CODES_TERMINATOR, ...words].map(capitalize).join('');
}
