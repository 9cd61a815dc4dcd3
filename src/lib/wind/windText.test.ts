import { buildVariableWind, buildWind, CALM_WIND } from '../../../test/builders/wind';
import type { RunwayWind } from './runwayWinds';
import { describeRunwayWind, describeUndirectedWind, formatSpokenWind, formatVariation, formatWind } from './windText';

function buildRunwayWind(overrides: Partial<RunwayWind>): RunwayWind {
  const runway = { ident: '24', role: null, trueHeadingDeg: 238, isHeadingEstimated: false, oppositeEnd: null };
  return { ...runway, crossKt: 24, side: 'left', headKt: 25, tailKt: 0, ...overrides };
}

describe('formatWind', () => {
  it.each([
    ['284°M 12 kt', buildWind(283.9, 12, { reference: 'magnetic' })],
    ['080°T 3 kt', buildWind(80, 3)],
    ['360°T 5 kt', buildWind(0.4, 5)],
    ['360°T 5 kt', buildWind(359.6, 5)],
    ['210°T 18 G28 kt', buildWind(210, 18, { gustKt: 28 })],
    ['210°T 99+ kt', buildWind(210, 99, { isLowerBound: true })],
    ['Variable 3 kt', buildVariableWind(3)],
    ['Calm', CALM_WIND],
  ])('formats "%s"', (expected, wind) => {
    expect(formatWind(wind, 'kt')).toBe(expected);
  });

  it('converts the speed and the gust to km/h', () => {
    expect(formatWind(buildWind(210, 10, { gustKt: 20 }), 'kmh')).toBe('210°T 19 G37 km/h');
  });
});

describe('formatSpokenWind', () => {
  it.each([
    ['280 degrees magnetic, 12 knots', buildWind(280, 12, { reference: 'magnetic' })],
    ['210 degrees true, 18 knots, gusting 28', buildWind(210, 18, { gustKt: 28 })],
    ['Variable, 3 knots', buildVariableWind(3)],
  ])('spells out "%s"', (expected, wind) => {
    expect(formatSpokenWind(wind, 'kt')).toBe(expected);
  });
});

describe('formatVariation', () => {
  it.each([
    [-13.93, '13.9°W'],
    [2.18, '2.2°E'],
    [-0.04, '0°'],
  ])('formats %d as %s', (variationDeg, expected) => {
    expect(formatVariation(variationDeg)).toBe(expected);
  });
});

describe('describeRunwayWind', () => {
  it('names the side of the crosswind', () => {
    const expected = {
      title: 'Cross 24 kt',
      detail: 'From the left · head 25 kt',
      tailwind: 'no tailwind',
      oppositeEnd: null,
    };
    expect(describeRunwayWind(buildRunwayWind({}), 'kt')).toEqual(expected);
  });

  it('gives a tailwind in place of a headwind', () => {
    const text = describeRunwayWind(buildRunwayWind({ headKt: 0, tailKt: 8 }), 'kt');
    expect(text).toMatchObject({ detail: 'From the left', tailwind: 'tailwind 8 kt' });
  });

  it('gives the tailwind of the other end', () => {
    const runway = buildRunwayWind({ oppositeEnd: { ident: '06', tailKt: 25 } });
    expect(describeRunwayWind(runway, 'kt').oppositeEnd).toBe('Other end, 06: tailwind 25 kt');
  });

  it('marks the values of an estimated heading', () => {
    expect(describeRunwayWind(buildRunwayWind({ isHeadingEstimated: true }), 'kt').title).toBe('Cross about 24 kt');
  });
});

describe('describeUndirectedWind', () => {
  it('gives the gust of a variable wind', () => {
    expect(describeUndirectedWind(buildVariableWind(14, 32), 'kt')).toEqual({
      title: 'Variable',
      detail: 'Up to 32 kt from any side',
    });
  });
});
