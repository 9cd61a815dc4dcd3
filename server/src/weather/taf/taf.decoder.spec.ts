import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createReportTextArbitrary, PROPERTY_OPTIONS } from '../conditions/report-text.fixture.js';
import { decodeTaf } from './taf.decoder.js';
import { type TafPeriod, type TafReport, tafReportSchema } from './taf.schema.js';

// The validity crosses the end of a 30-day month.
const VALID_FROM = '2027-06-30T12:00:00.000Z';
const VALID_TO = '2027-07-01T18:00:00.000Z';
const FINE = '20010KT 9999 SCT040';
const FOGGY = '20010KT 0400 FG VV002';

function decodeGroups(groups: string): TafReport {
  const raw = `TAF EHGG 301100Z 3012/0118 ${groups}`;
  return decodeTaf({ icao: 'EHGG', raw, issuedAt: null, validFrom: VALID_FROM, validTo: VALID_TO });
}

/** Returns the period that contains `time` (`HH:mm`) on the first day. */
function findPeriod({ periods }: TafReport, time: string): TafPeriod | undefined {
  return periods.findLast(({ validFrom }) => validFrom <= `2027-06-30T${time}:00.000Z`);
}

describe('decodeTaf', () => {
  it.each([
    ['the base forecast', FINE, '12:00', { windDirTrueDeg: 200, windKt: 10, prevailingCategory: 'VFR' }],
    ['the minute before an FM', `${FOGGY} FM301430 CAVOK`, '14:29', { prevailingCategory: 'LIFR' }],
    ['an FM, which replaces everything', `${FOGGY} FM301430 P6SM SKC`, '14:30', { windKt: null, weather: [] }],
    ['a BECMG, which keeps the rest', `${FINE} BECMG 3014/3016 BKN007`, '16:00', { windKt: 10, ceilingFt: 700 }],
    ['a deterioration from its start', `${FINE} BECMG 3014/3016 2000`, '14:00', { prevailingCategory: 'IFR' }],
    ['a stronger wind from its start', `${FINE} BECMG 3014/3016 27025KT`, '14:00', { windKt: 25 }],
    ['a weaker wind under way', `${FINE} BECMG 3014/3016 27003KT`, '15:00', { windKt: 10, becoming: { windKt: 3 } }],
    ['an improvement under way', `${FOGGY} BECMG 3014/3016 CAVOK`, '15:59', { prevailingCategory: 'LIFR' }],
    ['CAVOK, which clears fog', `${FOGGY} BECMG 3014/3016 CAVOK`, '16:00', { weather: [], ceilingFt: null }],
    ['NSW, which clears weather', `${FOGGY} BECMG 3014/3016 NSW`, '16:00', { weather: [], visibilityM: 400 }],
    ['the end of CAVOK', '20010KT CAVOK BECMG 3014/3016 3000 BR', '16:00', { clearSky: { code: 'NSC' } }],
    [
      'the worse of each element in a mixed change',
      '20010KT 2000 BKN040 BECMG 3014/3016 9999 BKN012',
      '15:00',
      { visibilityM: 2000, ceilingFt: 1200 },
    ],
    ['a BECMG that ended before the validity', `${FINE} BECMG 3008/3010 OVC002`, '12:00', { ceilingFt: null }],
    ['the end of a TEMPO as exclusive', `${FINE} TEMPO 3014/3016 0800`, '16:00', { worstCategory: 'VFR' }],
    [
      'a TEMPO with an unreadable time as always possible',
      `${FINE} TEMPO 30/16 0800`,
      '22:00',
      { worstCategory: 'LIFR' },
    ],
    ['a missing space after the indicator', `${FINE} TEMPO3014/3016 0800`, '14:00', { worstCategory: 'LIFR' }],
    ['remarks as no forecast', `${FINE} RMK FM301400 OVC002`, '15:00', { prevailingCategory: 'VFR' }],
    [
      'an amendment note as no visibility',
      `${FINE} BECMG 3013/3014 SCT020 LAST NO AMDS AFT 0100`,
      '15:00',
      { visibilityM: 10_000 },
    ],
  ])('folds %s', (_name, groups, time, expected) => {
    expect(findPeriod(decodeGroups(groups), time)).toMatchObject(expected);
  });

  it.each([
    ['TEMPO', 'TEMPO', null],
    ['INTER', 'INTER', null],
    ['PROB40', 'PROB', 40],
    ['PROB30 TEMPO', 'TEMPO', 30],
  ])('lays %s over the prevailing conditions without changing them', (indicator, kind, probabilityPercent) => {
    const report = decodeGroups(`${FINE} ${indicator} 3014/3016 3000 SHRA`);

    expect(findPeriod(report, '15:00')).toMatchObject({
      prevailingCategory: 'VFR',
      worstCategory: 'IFR',
      temporary: [{ kind, probabilityPercent, windKt: 10, visibilityM: 3000, category: 'IFR' }],
    });
  });

  it('resolves hour 24 and days in the next month', () => {
    const { periods } = decodeGroups(`${FINE} TEMPO 3024/0103 4000`);

    expect(periods.map(({ validTo }) => validTo)).toEqual([
      '2027-07-01T00:00:00.000Z',
      '2027-07-01T03:00:00.000Z',
      VALID_TO,
    ]);
  });

  it('locates the raw groups behind the prevailing conditions', () => {
    const report = decodeGroups(`${FOGGY} FM301300 ${FINE}\n  BECMG 3014/3016 BKN020 TEMPO 3016/3018 RA`);

    const groups = findPeriod(report, '17:00')?.rawRanges.map(({ start, end }) => report.raw.slice(start, end));

    expect(groups).toEqual([`FM301300 ${FINE}`, 'BECMG 3014/3016 BKN020']);
  });

  it('gives a cancelled forecast one period of unknown conditions', () => {
    expect(decodeGroups('CNL')).toMatchObject({
      cancelled: true,
      periods: [{ validFrom: VALID_FROM, validTo: VALID_TO, windKt: null, worstCategory: null }],
    });
  });

  it('returns valid, contiguous periods that cover the validity for any text', () => {
    const phrases = [
      FINE,
      FOGGY,
      'CAVOK',
      'NSW',
      'FM301500',
      'FM999999',
      'BECMG',
      'TEMPO',
      'PROB30',
      '3014/3020',
      '0106/3013',
    ];
    const property = fc.property(createReportTextArbitrary(phrases), (groups) => {
      const { periods } = tafReportSchema.parse(decodeGroups(groups));
      const starts = periods.map(({ validFrom }) => validFrom);
      const ends = periods.map(({ validTo }) => validTo);
      expect([...starts, VALID_TO]).toEqual([VALID_FROM, ...ends]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
