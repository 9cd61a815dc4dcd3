import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createReportTextArbitrary, PROPERTY_OPTIONS } from '../conditions/report-text.fixture.js';
import { decodeMetar, isNilMetar } from './metar.decoder.js';
import { type MetarReport, metarReportSchema } from './metar.schema.js';

const OBSERVED_AT = '2027-03-04T09:20:00.000Z';

function decodeGroups(groups: string, icao = 'EHGG'): MetarReport {
  return decodeMetar({ icao, raw: `METAR ${icao} 040920Z ${groups}`, observedAt: OBSERVED_AT });
}

describe('decodeMetar', () => {
  it.each([
    ['a steady wind', '07011KT', { windDirTrueDeg: 70, windKt: 11, gustKt: null, windVariable: false }],
    ['a gust', '31022G37KT', { windKt: 22, gustKt: 37 }],
    ['calm as having no direction', '00000KT', { windDirTrueDeg: null, windKt: 0, windVariable: false }],
    ['north as 360', '00006KT', { windDirTrueDeg: 360 }],
    ['a variable wind', 'VRB04KT', { windDirTrueDeg: null, windKt: 4, windVariable: true }],
    ['metres per second', '12010G20MPS', { windKt: 19, gustKt: 39 }],
    ['kilometres per hour', '12050KMH', { windKt: 27 }],
    ['three-digit speeds', '200110G145KT', { windKt: 110, gustKt: 145 }],
    ['a wind above the scale', '200P99KT', { windKt: 100, windQualifier: 'moreThan' }],
    ['a sector across north', '35012KT 320V020', { windSector: { fromDeg: 320, toDeg: 20 } }],
    ['a failed wind sensor as unknown', '/////KT', { windDirTrueDeg: null, windKt: null }],
    ['a failed wind vane beside a speed', '///14KT', { windDirTrueDeg: null, windKt: 14, windVariable: false }],
    ['an impossible direction as unknown', '38010KT', { windDirTrueDeg: null, windKt: null }],
    ['visibility in metres', '0750', { visibilityM: 750, visibilityQualifier: null }],
    ['9999 as 10 km or more', '9999', { visibilityM: 10_000, visibilityQualifier: 'moreThan' }],
    ['CAVOK', 'CAVOK', { visibilityM: 10_000, ceilingFt: null, clearSky: { code: 'CAVOK' } }],
    ['a mixed fraction of miles', '2 1/2SM', { visibilityM: 4023 }],
    ['sixteenths of a mile', '3/16SM', { visibilityM: 302 }],
    ['a visibility below the scale', 'M1/8SM', { visibilityM: 201, visibilityQualifier: 'lessThan' }],
    ['the prevailing visibility before a minimum', '6000 1200SW', { visibilityM: 6000 }],
    ['the lowest broken layer as the ceiling', 'SCT004 BKN017 OVC030', { ceilingFt: 1700 }],
    ['a ceiling on the ground', 'OVC000', { ceilingFt: 0 }],
    ['vertical visibility as the ceiling', 'VV003', { ceilingFt: 300 }],
    ['a cloud type', 'FEW025CB', { clouds: [{ cover: 'FEW', baseFt: 2500, type: 'CB' }] }],
    ['temperatures below zero', 'M03/M11', { temperatureC: -3, dewPointC: -11 }],
    ['M00 as zero', 'M00/M01', { temperatureC: 0 }],
    ['a temperature without a dew point', 'M28/ A3044', { temperatureC: -28, dewPointC: null }],
    ['pressure in hectopascals', 'Q0987', { qnhHpa: 987 }],
    ['pressure in inches', 'A2992', { qnhHpa: 1013.2 }],
    ['recent weather', 'Q1010 RETS', { weather: [], recentWeather: [{ description: 'Thunderstorm' }] }],
  ])('decodes %s', (_name, groups, expected) => {
    expect(decodeGroups(groups)).toMatchObject(expected);
  });

  it.each([
    ['BKN 012', 'BKN012'],
    ['BKNO12', 'BKN012'],
    ['FEW005BKN012', 'FEW005 BKN012'],
    ['24015 KT', '24015KT'],
    ['24015K', '24015KT'],
    ['24015KT4000', '24015KT 4000'],
    ['0000KT', '00000KT'],
    ['2500BR', '2500 BR'],
    ['13/4SM', '1 3/4SM'],
    ['\u2212RA', '-RA'],
    ['RA/BR', 'RA BR'],
    ['VC SH', 'VCSH'],
    ['Q1009=', 'Q1009'],
  ])('reads the malformed %s as %s', (malformed, wellFormed) => {
    expect({ ...decodeGroups(malformed), raw: '' }).toEqual({ ...decodeGroups(wellFormed), raw: '' });
  });

  it.each([
    ['-RA', 'Light rain'],
    ['+SHSN', 'Heavy snow showers'],
    ['+TSRAGR', 'Thunderstorm with heavy rain and hail'],
    ['FZFG', 'Freezing fog'],
    ['VCSH', 'Showers in the vicinity'],
    ['+FC', 'Tornado or waterspout'],
  ])('describes %s as "%s"', (code, description) => {
    expect(decodeGroups(`AUTO ${code}`).weather).toEqual([{ code, description }]);
  });

  it.each([
    ['9999 BKN004', 'LIFR'],
    ['9999 BKN005', 'IFR'],
    ['9999 BKN010', 'MVFR'],
    ['9999 BKN030', 'MVFR'],
    ['9999 BKN031', 'VFR'],
    ['3/4SM SKC', 'LIFR'],
    ['1SM SKC', 'IFR'],
    ['3SM SKC', 'MVFR'],
    ['5SM SKC', 'MVFR'],
    ['6SM SKC', 'VFR'],
    ['1600 NSC', 'LIFR'],
    ['M1SM SKC', 'LIFR'],
    ['9999 BKN050 OVC///', 'VFR'],
    ['9999 SCT040 ///CB', 'VFR'],
    ['//// OVC007', 'IFR'],
    ['2000 OVC///', 'IFR'],
    ['//// FEW040', null],
    ['9999', null],
    ['9999 OVC///', null],
    ['9999 ///012', null],
    ['9999 FEW010 BKN12', null],
  ])('gives %s the category %s', (groups, category) => {
    expect(decodeGroups(groups).category).toBe(category);
  });

  it.each([
    ['a trend', 'TEMPO 0500 FG OVC001'],
    ['a trend without its space', 'BECMG0500 FG OVC001'],
    ['remarks', 'RMK FG OVC001'],
    ['a military forecast', 'Q1020 WHT 0500 FG OVC001'],
    ['a military forecast after a failed pressure sensor', 'Q//// WHT 0500 FG OVC001'],
  ])('leaves %s out of the observation', (_name, ending) => {
    expect(decodeGroups(`9999 FEW040 ${ending}`)).toMatchObject({ category: 'VFR', weather: [] });
  });

  it('does not read a station code as weather', () => {
    expect(decodeGroups('CAVOK', 'SASA').weather).toEqual([]);
  });

  it.each([
    ['R23/0550', { runway: '23', rangeM: 550, maxRangeM: null, trend: null }],
    ['R05L/P2000U', { runway: '05L', rangeM: 2000, qualifier: 'moreThan', trend: 'rising' }],
    ['R10/M1000V3000FT/D', { rangeM: 305, qualifier: 'lessThan', maxRangeM: 914, trend: 'falling' }],
  ])('decodes the runway visual range %s', (group, expected) => {
    expect(decodeGroups(group).runwayVisualRanges).toMatchObject([expected]);
  });

  it.each([
    ['R14/490338', ['Runway 14: dry snow, 51–100% covered, 3 mm deep, friction 0.38']],
    ['R88/72//91', ['All runways: ice, 11–25% covered, braking poor']],
    ['R32R/CLRD70', ['Runway 32R: contamination cleared, friction 0.70']],
    ['R/SNOCLO', ['Airport closed by snow']],
    ['R14///////', []],
  ])('describes the runway state %s', (group, expected) => {
    expect(decodeGroups(`Q1001 ${group}`).runwayStates).toEqual(expected);
  });

  it('returns a valid report with the raw text unchanged for any text', () => {
    const phrases =
      '27015G25KT VRB02MPS 240V300 9999 1 1/2SM CAVOK -SHRA VCTS BKN OVC/// M05/M07 Q1013 R27/0600U R88/CLRD// TEMPO RMK';
    const property = fc.property(createReportTextArbitrary(phrases.split(' ')), (raw) => {
      expect(metarReportSchema.parse(decodeMetar({ icao: 'EHGG', raw, observedAt: OBSERVED_AT })).raw).toBe(raw);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('isNilMetar', () => {
  it.each([
    ['METAR EHGG 040920Z NIL=', true],
    ['METAR EHGG 040920Z 07011KT CAVOK 08/02 Q1021 RMK NIL SIG', false],
  ])('answers %s with %s', (raw, expected) => {
    expect(isNilMetar(raw)).toBe(expected);
  });
});
