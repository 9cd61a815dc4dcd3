import * as fc from 'fast-check';

export const PROPERTY_OPTIONS = { seed: 20_270_110, numRuns: 300 };

/** Generates texts that mix `phrases` with arbitrary strings, joined by the separators that feeds use. */
export function createReportTextArbitrary(phrases: string[]): fc.Arbitrary<string> {
  const phrase = fc.oneof(
    { weight: 9, arbitrary: fc.constantFrom(...phrases) },
    { weight: 1, arbitrary: fc.string({ unit: 'binary', maxLength: 8 }) },
  );
  const separator = fc.constantFrom(' ', ' ', ' ', '', '. ', ', ', '/', '\r\n');
  return fc.array(fc.tuple(phrase, separator), { maxLength: 40, size: 'max' }).map((parts) => parts.flat().join(''));
}
