// Writes src/airlines/airlines.json from the pinned aircodes package: [ICAO code, IATA code, name] rows.
import { writeFile } from 'node:fs/promises';
import airlines from 'aircodes/data/airlines.json' with { type: 'json' };

const OUTPUT_URL = new URL('../src/airlines/airlines.json', import.meta.url);
const LEGAL_NAME_PREFIX = /^.*\b(?:d\/b\/a|dba|t\/a)\/?\s+/i;
const PARENTHESES = /\s*\([^)]*\)?/g;
const LEGAL_FORM_SUFFIX =
  /(?:[\s,]+(?:Inc|Ltd|Limited|LLC|LP|Co|Corp|Corporation|Company|P\.?L\.?C|Pty|Pvt|GmbH|AG|AB|Oyj?|JSC|[BNC]\.?V|S\.?A(?:\.?[SU])?|S\.?p\.?A|A[./]?S|de)\.?)+$/i;

function getDisplayName(legalName: string): string {
  return legalName.replace(LEGAL_NAME_PREFIX, '').replace(PARENTHESES, '').trim().replace(LEGAL_FORM_SUFFIX, '');
}

const rows = airlines
  // An asterisk marks an IATA code that is shared by airlines in different regions.
  .map(({ icao, iata, name }) => ({ icao, iata: iata.replace('*', ''), name: getDisplayName(name) }))
  .filter(({ icao, iata }) => /^[A-Z]{3}$/.test(icao) && /^[A-Z0-9]{2}$/.test(iata))
  .map(({ icao, iata, name }) => `  [${[icao, iata, name].map((value) => JSON.stringify(value)).join(', ')}]`)
  .toSorted();

await writeFile(OUTPUT_URL, `[\n${rows.join(',\n')}\n]\n`);
console.log(`Wrote ${rows.length} airlines`);
