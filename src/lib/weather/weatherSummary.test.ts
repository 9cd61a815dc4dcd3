import {
  buildAirport,
  buildAtis,
  buildAtisWind,
  buildMetar,
  buildSummary,
  getIsoTimeBefore,
} from '../../../test/builders/weather';

/** The variation is 13.9 degrees west. */
const BOSTON = buildAirport({ icao: 'KBOS', lat: 42.362, lon: -71.008 });

describe('summarizeWeather', () => {
  it('converts a true wind to magnetic when variation exceeds 10 degrees', () => {
    expect(buildSummary({}, BOSTON).wind).toMatchObject({
      text: '284°M 12 kt',
      spokenText: '284 degrees magnetic, 12 knots',
    });
  });

  it('applies the override of this airport only', () => {
    expect(buildSummary({}, BOSTON, { magOverride: { KBOS: false, EHAM: true } }).wind?.text).toBe('270°T 12 kt');
  });

  it('shows a magnetic ATIS wind as it was reported', () => {
    const atis = buildAtis({ wind: buildAtisWind({ directionDeg: 270 }) });
    expect(buildSummary({ metar: null, atis }, BOSTON).wind?.text).toBe('270°M 20 kt');
  });

  it('computes the same runway winds in both norths', () => {
    const inTrueNorth = buildSummary({}, BOSTON, { autoMag: false });
    expect(buildSummary({}, BOSTON).runwayWinds).toEqual(inTrueNorth.runwayWinds);
  });

  it.each([
    [90, false],
    [91, true],
  ])('marks a METAR of %d minutes as old: %s', (ageMinutes, isOld) => {
    expect(buildSummary({ metar: buildMetar({ observedAt: getIsoTimeBefore(ageMinutes) }) }).metar?.isOld).toBe(isOld);
  });

  it('ages the arrival and the departure ATIS separately', () => {
    const { atis } = buildSummary({
      atis: buildAtis({ type: 'arrival', issuedAt: getIsoTimeBefore(60) }),
      departureAtis: buildAtis({ type: 'departure', issuedAt: getIsoTimeBefore(61) }),
    });
    expect(atis.map(({ isOld }) => isOld)).toEqual([false, true]);
  });

  it.each([
    ['none', 'No digital ATIS'],
    ['unreachable', 'ATIS feed unreachable'],
  ] as const)('explains the ATIS status %s', (atisStatus, expected) => {
    expect(buildSummary({ atisStatus }).missingAtisText).toBe(expected);
  });

  it('describes the observation in one line', () => {
    const metar = buildMetar({
      visibilityM: 8000,
      ceilingFt: 2200,
      clouds: [{ cover: 'BKN', baseFt: 2200, type: null }],
      temperatureC: -1,
    });
    expect(buildSummary({ metar }).metar?.conditionsText).toBe('8 km · BKN 2,200 ft · −1°');
  });
});
