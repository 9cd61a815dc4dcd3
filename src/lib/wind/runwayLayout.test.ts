import { buildAirport, buildRunway } from '../../../test/builders/weather';
import { findAirport } from '../airports/airportTable';
import { layOutRunways, type RunwayLayout } from './runwayLayout';

function findEnd(layouts: RunwayLayout[], ident: string) {
  return layouts.flat().find((end) => end.ident === ident)!;
}

describe('layOutRunways', () => {
  const airport = buildAirport({ runways: [buildRunway('09', '27', 90)] });

  it('puts the start of runway 09 on the west side', () => {
    const end = findEnd(layOutRunways(airport, [], 0, 100), '09');
    expect(end).toMatchObject({ x: expect.closeTo(-100), y: expect.closeTo(0) });
  });

  it('turns a runway of 090 true to 120 magnetic at a variation of 30 degrees west', () => {
    const end = findEnd(layOutRunways(airport, [], -30, 100), '27');
    expect(end).toMatchObject({ x: expect.closeTo(86.6, 1), y: expect.closeTo(50) });
  });

  it('puts Heathrow 27R north of 27L', () => {
    const layouts = layOutRunways(findAirport('EGLL')!, [], 0, 100);
    expect(findEnd(layouts, '27R').y).toBeLessThan(findEnd(layouts, '27L').y - 30);
  });

  it('separates parallels that have no coordinates', () => {
    const parallels = buildAirport({ runways: [buildRunway('36L', '18R', 0), buildRunway('36R', '18L', 0)] });
    const layouts = layOutRunways(parallels, [], 0, 100);
    expect(findEnd(layouts, '36L').x).toBeLessThan(findEnd(layouts, '36R').x - 30);
  });

  it('adds an active runway that the airport lacks', () => {
    const unlisted = { ident: '36', role: 'both' as const, trueHeadingDeg: 0, isHeadingEstimated: true };
    const end = findEnd(layOutRunways(airport, [unlisted], 0, 100), '36');
    expect(end).toMatchObject({ x: expect.closeTo(0), y: expect.closeTo(100) });
  });
});
