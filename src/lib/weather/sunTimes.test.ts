import { getSunTimes } from './sunTimes';

const AMSTERDAM = { lat: 52.37, lon: 4.9, timeZone: 'Europe/Amsterdam' };
const AUCKLAND = { lat: -36.85, lon: 174.76, timeZone: 'Pacific/Auckland' };
const SVALBARD = { lat: 78.25, lon: 15.47, timeZone: 'Arctic/Longyearbyen' };

function getMinutesApart(timeMs: number | null, expectedTime: string) {
  return Math.abs(timeMs! - Date.parse(expectedTime)) / 60_000;
}

describe('getSunTimes', () => {
  it('gives the midsummer sunrise and sunset of Amsterdam', () => {
    const { sunriseMs, sunsetMs } = getSunTimes(AMSTERDAM, Date.parse('2027-06-21T12:00+02:00'));
    expect(getMinutesApart(sunriseMs, '2027-06-21T05:18+02:00')).toBeLessThan(2);
    expect(getMinutesApart(sunsetMs, '2027-06-21T22:06+02:00')).toBeLessThan(2);
  });

  it('uses the local day just after local midnight', () => {
    const { sunriseMs } = getSunTimes(AUCKLAND, Date.parse('2027-12-22T00:10+13:00'));
    expect(getMinutesApart(sunriseMs, '2027-12-22T05:58+13:00')).toBeLessThan(2);
  });

  it('reports a polar night', () => {
    const expected = { sunriseMs: null, sunsetMs: null, polarState: 'polarNight' };
    expect(getSunTimes(SVALBARD, Date.parse('2027-01-12T12:00Z'))).toEqual(expected);
  });

  it('reports a polar day', () => {
    const expected = { sunriseMs: null, sunsetMs: null, polarState: 'polarDay' };
    expect(getSunTimes(SVALBARD, Date.parse('2027-06-21T12:00Z'))).toEqual(expected);
  });
});
