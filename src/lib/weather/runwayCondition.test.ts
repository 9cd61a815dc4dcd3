import { buildAtis, buildMetar, getIsoTimeBefore, NOW_MS } from '../../../test/builders/weather';
import { selectRunwayCondition } from './runwayCondition';

function buildAtisWithCode(code: string, ageMinutes = 10, contaminant: string | null = null) {
  return buildAtis({
    issuedAt: getIsoTimeBefore(ageMinutes),
    runwayConditions: [{ runway: '27', code, contaminant, source: 'atis' }],
  });
}

describe('selectRunwayCondition', () => {
  const metarWithState = buildMetar({ runwayStates: ['Runway 27: wet'] });

  it('prefers the ATIS codes to the METAR state', () => {
    expect(selectRunwayCondition(metarWithState, [buildAtisWithCode('5/5/3')], NOW_MS)).toMatchObject({
      source: 'ATIS',
      runways: [{ runway: '27', codes: [5, 5, 3] }],
    });
  });

  it.each([
    ['6/6/6', null, 'Dry'],
    ['5/5/5', 'WET', 'Wet · braking good'],
    ['5/2/3', null, 'Braking medium to poor'],
    ['0/1/1', 'ICE', 'Ice · braking less than poor'],
  ])('describes %s by its lowest code', (code, contaminant, description) => {
    const report = selectRunwayCondition(null, [buildAtisWithCode(code, 10, contaminant)], NOW_MS);
    expect(report).toMatchObject({ runways: [{ description }] });
  });

  it('takes the newer code when two reports name the runway', () => {
    const reports = [buildAtisWithCode('5/5/5', 40), buildAtisWithCode('2/2/2', 5)];
    expect(selectRunwayCondition(null, reports, NOW_MS)).toMatchObject({ runways: [{ codes: [2, 2, 2] }] });
  });

  it('prefers the METAR state to an ATIS over 2 hours old', () => {
    expect(selectRunwayCondition(metarWithState, [buildAtisWithCode('5/5/5', 130)], NOW_MS)).toMatchObject({
      source: 'METAR',
      states: ['Runway 27: wet'],
    });
  });

  it('marks the codes of an old ATIS', () => {
    expect(selectRunwayCondition(buildMetar(), [buildAtisWithCode('5/5/5', 130)], NOW_MS)?.isOld).toBe(true);
  });

  it('returns null when neither report has a condition', () => {
    expect(selectRunwayCondition(buildMetar(), [buildAtis()], NOW_MS)).toBeNull();
  });
});
