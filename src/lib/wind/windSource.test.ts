import { buildAtis, buildAtisWind, buildMetar, getIsoTimeBefore, NOW_MS } from '../../../test/builders/weather';
import { selectWind } from './windSource';

const buildAtisAged = (minuteCount: number, directionDeg = 180) =>
  buildAtis({ issuedAt: getIsoTimeBefore(minuteCount), wind: buildAtisWind({ directionDeg }) });
const buildMetarAged = (minuteCount: number) => buildMetar({ observedAt: getIsoTimeBefore(minuteCount) });

describe('selectWind', () => {
  it('prefers a METAR of 90 minutes to a newer ATIS', () => {
    expect(selectWind(buildMetarAged(90), [buildAtisAged(5)], NOW_MS)).toMatchObject({ source: 'METAR', isOld: false });
  });

  it('uses a newer ATIS once the METAR is over 90 minutes old', () => {
    expect(selectWind(buildMetarAged(91), [buildAtisAged(5)], NOW_MS)?.source).toBe('ATIS');
  });

  it('keeps an old METAR, marked old, when the ATIS is older', () => {
    expect(selectWind(buildMetarAged(100), [buildAtisAged(130)], NOW_MS)).toMatchObject({
      source: 'METAR',
      isOld: true,
    });
  });

  it('uses the ATIS when the METAR has no wind', () => {
    const metar = buildMetar({ windDirTrueDeg: null, windKt: null });
    expect(selectWind(metar, [buildAtisAged(5)], NOW_MS)?.source).toBe('ATIS');
  });

  it('marks the wind of an ATIS over 60 minutes old', () => {
    expect(selectWind(null, [buildAtisAged(61)], NOW_MS)?.isOld).toBe(true);
  });

  it('uses the newer of the arrival and departure ATIS', () => {
    const reports = [buildAtisAged(30, 100), buildAtisAged(10, 200)];
    expect(selectWind(null, reports, NOW_MS)?.wind).toMatchObject({ directionDeg: 200 });
  });

  it('returns null when no report has a wind', () => {
    expect(selectWind(null, [buildAtis()], NOW_MS)).toBeNull();
  });
});
