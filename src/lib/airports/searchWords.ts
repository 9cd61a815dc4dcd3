import { deburr } from 'es-toolkit';

/**
 * A line of the search index holds the ICAO code, the IATA code, this terminator, and the words of the name and city:
 * "EhamAms;AmsterdamSchiphol". A capital starts every word, so one `indexOf` finds a word prefix. That scan is several
 * times faster than one for a leading space, because each capital is rare.
 */
export const CODES_TERMINATOR = ';';

/** Words that nearly every airport name contains. The index omits them. */
export const GENERIC_WORDS = ['airport', 'international', 'intl'];

/** Splits `text` into lower-case ASCII words. Apostrophes join: "O'Hare" yields "ohare". */
export function splitSearchWords(text: string): string[] {
  return deburr(text.normalize('NFKC'))
    .toLowerCase()
    .replace(/['`‘’ʻʼ]/g, '')
    .split(/[^a-z0-9]+/)
    .filter((word) => word !== '');
}
