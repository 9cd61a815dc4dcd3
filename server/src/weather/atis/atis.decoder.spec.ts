import { uniq, xorBy } from 'es-toolkit';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createReportTextArbitrary, PROPERTY_OPTIONS } from '../conditions/report-text.fixture.js';
import { decodeText } from './atis.fixture.js';
import { type AtisFact, atisReportSchema } from './atis.schema.js';

const PUNCTUATED_REPORT =
  'GRR ATIS INFO C 0953Z. 24008KT 4SM -RA BKN020 06/04 A2990 (TWO NINER NINER ZERO) RMK AO2 SLP128. ' +
  'ILS RWY 26L APCH IN USE. RWY 17 CLSD. RWY 26L CONDITION CODES 5 5 5 AT 0910Z. BIRDS NEAR ARPT. ...ADVS YOU HAVE INFO C.';

const DATALINK_REPORT =
  'EHGG ARR ATIS L\r\n0925Z EXP ILS APCH\r\nRWY 23 TRL 50 GRASS\r\nCUTTING WIND 220/09KT VIS 8KM\r\nT07 DP03 QNH 1012HPA CONFIRM ATIS L';

function findChangedTopics(previousText: string, text: string): string[] {
  const getFacts = (report: string): AtisFact[] => decodeText(report).lines.flatMap(({ facts }) => facts);
  const changes = xorBy(getFacts(previousText), getFacts(text), ({ topic, value }) => `${topic} ${value}`);
  return uniq(changes.map(({ topic }) => topic));
}

describe('decodeAtis', () => {
  it('prefers the letter and type that the feed states', () => {
    expect(decodeText(DATALINK_REPORT, { letter: 'M', type: 'combined' })).toMatchObject({
      letter: 'M',
      type: 'combined',
    });
  });

  it('keeps the excess of an oversized report as a plain line', () => {
    const { lines } = decodeText(`${'X'.repeat(7999)} LDG RWY 9`);

    expect(lines.at(-1)).toEqual({ text: 'LDG RWY 9', spans: [], facts: [] });
  });
});

describe('lines', () => {
  it('splits at full stops but not inside a frequency or a condition code', () => {
    const { lines } = decodeText('CTC GND 121.8. RWY 8 CONDITION CODES. 5 5 5. Have a good flight.');

    expect(lines.map(({ text }) => text)).toEqual([
      'CTC GND 121.8.',
      'RWY 8 CONDITION CODES. 5 5 5.',
      'Have a good flight.',
    ]);
  });

  it('splits a report without full stops by subject, not at its line wraps', () => {
    expect(decodeText(DATALINK_REPORT).lines.map(({ text }) => text)).toEqual([
      'EHGG ARR ATIS L 0925Z',
      'EXP ILS APCH RWY 23',
      'TRL 50',
      'GRASS CUTTING',
      'WIND 220/09KT VIS 8KM T07 DP03 QNH 1012HPA',
      'CONFIRM ATIS L',
    ]);
  });
});

describe('spans', () => {
  it.each([
    ['DEPG RWYS 8R, 17. RWY 35 PAPI OTS.', ['activeRunway: RWYS 8R, 17']],
    ['RWY 17/35 CLSD FOR MAINT.', ['closure: RWY 17/35 CLSD']],
    ['RWY 17 CLSD FM 2200Z.', ['closure: RWY 17 CLSD']],
    ['LOW LEVEL WIND SHEAR ADZYS IN EFCT.', ['windShear: LOW LEVEL WIND SHEAR']],
    ['LOW VISIBILITY PROCEDURES IN FORCE.', ['lowVisibility: LOW VISIBILITY PROCEDURES']],
    ['BRAKING ACTION MEDIUM TO POOR.', ['poorBraking: BRAKING ACTION MEDIUM TO POOR']],
    ['RWY 8 RWYCC 5/5/3. RWY 17 RWYCC 4/4/4.', ['lowConditionCode: 5/5/3']],
    ['LVP CANCELLED. NO WIND SHEAR REPORTED. BRAKING ACTION GOOD.', []],
  ])('marks %j', (report, expected) => {
    const markedTexts = decodeText(report).lines.flatMap(({ text, spans }) =>
      spans.map(({ kind, start, end }) => `${kind}: ${text.slice(start, end)}`),
    );

    expect(markedTexts).toEqual(expected);
  });
});

describe('facts', () => {
  it.each([
    ['INFO C', 'INFO D', []],
    ['0953Z', '1053Z', []],
    ['0910Z', '1010Z', []],
    ['SLP128', 'SLP131', []],
    ['ILS RWY 26L APCH', 'ILS RUNWAY 26 LEFT APPROACH', []],
    ['24008KT', '25012KT', ['wind']],
    ['4SM', '2SM', ['visibility']],
    ['-RA', 'RA', ['weather']],
    ['BKN020', 'OVC009', ['cloud']],
    ['06/04', '05/04', ['temperature']],
    ['A2990 (TWO NINER NINER ZERO)', 'A2991 (TWO NINER NINER ONE)', ['qnh']],
    ['ILS RWY 26L', 'ILS RWY 8R', ['runway']],
    ['ILS', 'RNAV', ['approach']],
    ['RWY 17 CLSD. ', '', ['closure']],
    ['5 5 5', '5 5 3', ['runwayCondition']],
    ['BIRDS', 'CRANE', ['notice']],
  ])('changing %j to %j in a punctuated report changes %j', (phrase, replacement, topics) => {
    expect(findChangedTopics(PUNCTUATED_REPORT, PUNCTUATED_REPORT.replaceAll(phrase, replacement))).toEqual(topics);
  });

  it.each([
    ['ATIS L', 'ATIS M', []],
    ['\r\n', ' ', []],
    ['TRL 50', 'TRL 55', ['transitionLevel']],
    ['1012', '1011', ['qnh']],
    ['220/09KT', '220/09KT MAX20', ['wind']],
  ])('changing %j to %j in a datalink report changes %j', (phrase, replacement, topics) => {
    expect(findChangedTopics(DATALINK_REPORT, DATALINK_REPORT.replaceAll(phrase, replacement))).toEqual(topics);
  });
});

describe('any text', () => {
  const phrases = [PUNCTUATED_REPORT, DATALINK_REPORT, 'RWYCC 3 LEFT AND FOR DEP WS : ß'].flatMap((text) =>
    text.split(' '),
  );
  const texts = createReportTextArbitrary(phrases);

  it('gives a valid report', () => {
    const property = fc.property(texts, (text) => {
      expect(atisReportSchema.safeParse(decodeText(text)).error).toBeUndefined();
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('keeps every character but white space in its lines', () => {
    const property = fc.property(texts, (text) => {
      const lineTexts = decodeText(text).lines.map((line) => line.text);
      expect(lineTexts.join('').replaceAll(/\s/g, '')).toBe(text.replaceAll(/\s/g, ''));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('has spans in order within their line', () => {
    const property = fc.property(texts, (text) => {
      for (const line of decodeText(text).lines) {
        const offsets = [0, ...line.spans.flatMap(({ start, end }) => [start, end]), line.text.length];
        expect(offsets).toEqual(offsets.toSorted((first, second) => first - second));
      }
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
