import type { AtisReport } from '@/services/api/generated';

import { buildAirport, buildAtis, buildRunway, getIsoTimeBefore, NOW_MS } from '../../../test/builders/weather';
import { buildWind } from '../../../test/builders/wind';
import { selectRunways } from './runwaySelection';
import { computeRunwayWinds } from './runwayWinds';
import type { Wind } from './wind';

function computeRows(wind: Wind, reports: AtisReport[], airport = buildAirport(), variationDeg = 0) {
  return computeRunwayWinds(wind, selectRunways(airport, reports, variationDeg, NOW_MS), variationDeg);
}

describe('runway winds with runways in use', () => {
  it('lists each active runway, largest crosswind first', () => {
    const rows = computeRows(buildWind(120, 20), [buildAtis({ arrivalRunways: ['09'], departureRunways: ['18R'] })]);
    expect(rows).toMatchObject([
      { ident: '18R', role: 'departure', crossKt: 17, side: 'left' },
      { ident: '09', role: 'arrival', crossKt: 10, side: 'right' },
    ]);
  });

  it('keeps the tailwind of a runway with less crosswind', () => {
    const rows = computeRows(buildWind(270, 10), [buildAtis({ arrivalRunways: ['09', '18R'] })]);
    expect(rows[1]).toMatchObject({ ident: '09', tailKt: 10 });
  });

  it('merges a runway that the arrival and the departure ATIS both name', () => {
    const reports = [buildAtis({ arrivalRunways: ['27'] }), buildAtis({ departureRunways: ['27'] })];
    expect(computeRows(buildWind(270, 10), reports)).toMatchObject([{ ident: '27', role: 'both' }]);
  });

  it('converts a magnetic wind to true before it meets the true heading', () => {
    const airport = buildAirport({ runways: [buildRunway('16L', '34R', 180)] });
    const wind = buildWind(195, 30, { reference: 'magnetic' });
    const rows = computeRows(wind, [buildAtis({ arrivalRunways: ['16L'] })], airport, 15);
    expect(rows[0]).toMatchObject({ crossKt: 15, side: 'right', headKt: 26 });
  });

  it('estimates the heading of an unlisted runway from its designator and the variation', () => {
    const rows = computeRows(buildWind(92, 20), [buildAtis({ arrivalRunways: ['01L'] })], buildAirport(), -8);
    expect(rows).toMatchObject([{ ident: '01L', isHeadingEstimated: true, crossKt: 20, headKt: 0, tailKt: 0 }]);
  });

  it('uses the runways of an ATIS that is 2 hours old', () => {
    const atis = buildAtis({ arrivalRunways: ['09'], issuedAt: getIsoTimeBefore(120) });
    expect(computeRows(buildWind(270, 10), [atis])).toMatchObject([{ ident: '09', role: 'arrival' }]);
  });
});

describe('runway winds without a runway in use', () => {
  it('leads each runway with its into-wind end and gives the tailwind of the other', () => {
    expect(computeRows(buildWind(300, 20), [])).toMatchObject([
      { ident: '36L', role: null, crossKt: 17, side: 'left', headKt: 10, oppositeEnd: { ident: '18R', tailKt: 10 } },
      { ident: '27', role: null, crossKt: 10, side: 'right', headKt: 17, oppositeEnd: { ident: '09', tailKt: 17 } },
    ]);
  });

  it('ignores the runways of an ATIS over 2 hours old', () => {
    const atis = buildAtis({ arrivalRunways: ['09'], issuedAt: getIsoTimeBefore(121) });
    expect(computeRows(buildWind(300, 20), [atis]).map((row) => row.ident)).toEqual(['36L', '27']);
  });

  it('omits a runway that the ATIS reports closed', () => {
    const rows = computeRows(buildWind(300, 20), [buildAtis({ closedRunways: ['18R'] })]);
    expect(rows.map((row) => row.ident)).toEqual(['27']);
  });

  it('is empty for an airport without runway data', () => {
    expect(computeRows(buildWind(300, 20), [], buildAirport({ runways: [] }))).toEqual([]);
  });
});
