import { deburr } from 'es-toolkit';

/** Words that nearly every airport name contains. The index omits them. */
export const GENERIC_WORDS = ['airport', 'international', 'intl'];

/** Splits `text` into lower-case ASCII words. Apostrophes join: "O'Hare" yields "ohare". */
export function splitSearchWords(text: string): string[] {
  return deburr(text)
    .toLowerCase()
    .replace(/['`´‘’ʻʼ]/g, '')
    .replace(/ı/g, 'i')
    .split(/[^a-z0-9]+/)
    .filter((word) => word !== '');
}
