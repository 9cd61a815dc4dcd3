import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { decodeText } from './atis/atis.fixture.js';
import { PROPERTY_OPTIONS } from './conditions/report-text.fixture.js';
import { decodeMetar } from './metar/metar.decoder.js';
import { decodeTaf } from './taf/taf.decoder.js';
import { buildRawMetar, buildRawTaf } from './weather.fixture.js';

/** A linear decoder reads this in milliseconds. A quadratic one needs minutes, and exceeds the test timeout. */
const TEXT_LENGTH = 500_000;
const FRAGMENTS = [...' \n./,19AO', 'RWY ', 'RWYCC ', 'ILS ', 'WIND ', 'INFO ', 'TEMPO ', 'FM', 'PROB30', 'BKN', 'KT'];

/** Repeats a short pattern, which is the input that makes a regular expression backtrack. */
const longTexts = fc
  .array(fc.constantFrom(...FRAGMENTS), { minLength: 1, maxLength: 3 })
  .map((fragments) => ''.padEnd(TEXT_LENGTH, fragments.join('')));

describe('a long repetitive text', () => {
  it.each([
    ['METAR', (raw: string) => decodeMetar(buildRawMetar({ raw })).raw],
    ['TAF', (raw: string) => decodeTaf(buildRawTaf({ raw })).raw],
    ['ATIS', (text: string) => decodeText(text).text],
  ])('takes the %s decoder linear time', (_name, decodeAndGetText) => {
    const property = fc.property(longTexts, (text) => {
      expect(decodeAndGetText(text)).toHaveLength(TEXT_LENGTH);
    });
    fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 10 });
  });
});
