import { buildMetar, UNITS } from '../../../test/builders/weather';
import {
  describeCeiling,
  describeConditions,
  describeRunwayVisualRange,
  formatPressure,
  formatVisibility,
} from './conditionsText';

describe('formatVisibility', () => {
  it.each([
    [600, 'km', null, '600 m'],
    [4828, 'km', null, '4,800 m'],
    [8000, 'km', null, '8 km'],
    [16_093, 'km', null, '16 km'],
    [10_000, 'km', 'moreThan', '10+ km'],
    [16_093, 'sm', null, '10 SM'],
    [2414, 'sm', null, '1 1/2 SM'],
    [402, 'sm', 'lessThan', '<1/4 SM'],
    [0, 'sm', null, '0 SM'],
  ] as const)('formats %d m in %s (%s) as %s', (visibilityM, unit, qualifier, expected) => {
    expect(formatVisibility(visibilityM, unit, qualifier)).toBe(expected);
  });

  it('does not round 4,800 m, which is IFR, up to 3 SM', () => {
    expect(formatVisibility(4800, 'sm')).toBe('2.9 SM');
  });
});

describe('formatPressure', () => {
  it('converts to inches of mercury', () => {
    expect(formatPressure(1013.2, 'inhg')).toBe('29.92');
  });

  it('rounds hectopascals down', () => {
    expect(formatPressure(1016.6, 'hpa')).toBe('1016');
  });
});

describe('describeCeiling', () => {
  it('names the layer that forms the ceiling', () => {
    const clouds = [
      { cover: 'FEW', baseFt: 800, type: null },
      { cover: 'BKN', baseFt: 2200, type: null },
    ] as const;
    expect(describeCeiling(buildMetar({ clouds: [...clouds], ceilingFt: 2200 }), 'ft')).toEqual({
      value: '2,200 ft',
      detail: 'Broken',
    });
  });

  it('is none under scattered cloud', () => {
    expect(describeCeiling(buildMetar({ clouds: [{ cover: 'SCT', baseFt: 900, type: null }] }), 'ft').value).toBe(
      'None',
    );
  });

  it('is unknown when the report has no sky group', () => {
    expect(describeCeiling(buildMetar(), 'ft').value).toBe('Unknown');
  });

  it('is unknown under overcast of unmeasured height', () => {
    expect(describeCeiling(buildMetar({ clouds: [{ cover: 'OVC', baseFt: null, type: null }] }), 'ft').value).toBe(
      'Unknown',
    );
  });
});

describe('describeConditions', () => {
  it('gives visibility, weather and cloud in words', () => {
    const conditions = buildMetar({
      visibilityM: 6000,
      weather: [{ code: '-RA', description: 'Light rain' }],
      clouds: [{ cover: 'BKN', baseFt: 800, type: 'CB' }],
    });
    expect(describeConditions(conditions, UNITS)).toBe('6 km in light rain, broken 800 ft (cumulonimbus)');
  });
});

describe('describeRunwayVisualRange', () => {
  it('returns a range that was reported in feet to its round values', () => {
    const rvr = {
      runway: '28R',
      rangeM: 732,
      qualifier: null,
      maxRangeM: 1829,
      maxQualifier: 'moreThan',
      trend: null,
    } as const;
    expect(describeRunwayVisualRange(rvr, 'sm')).toBe('Runway 28R: 2,400 ft to 6,000+ ft');
  });
});
