import { buildRunwayRow } from './buildRunwayRow';
import type { RunwayRecord } from './readSourceTables';

const VARIATION_DEG = 10;

/** Runway 09/27, one nautical mile long, due east along the equator, with a stated heading that is 7 degrees off. */
function buildRow(overrides: Partial<RunwayRecord>) {
  const record = {
    airport_ref: '1',
    length_ft: 6076,
    closed: '0',
    le_ident: '9',
    le_latitude_deg: 0,
    le_longitude_deg: 0,
    le_heading_degT: 97,
    he_ident: '27',
    he_latitude_deg: 0,
    he_longitude_deg: 1 / 60,
    ...overrides,
  };
  return buildRunwayRow(record, { lat: 0, lon: 0 }, VARIATION_DEG);
}

describe('buildRunwayRow', () => {
  it('prefers the bearing between the runway ends', () => {
    expect(buildRow({})).toEqual(['09', '27', 90, 1852, 0, [0, 0], [0, 1667]]);
  });

  it('uses the stated heading when the ends contradict the length', () => {
    expect(buildRow({ he_longitude_deg: 2 / 60 })).toEqual(['09', '27', 97, 1852, 0]);
  });

  it('uses the stated heading when the ends contradict the designator', () => {
    expect(buildRow({ he_longitude_deg: -1 / 60 })).toEqual(['09', '27', 97, 1852, 0]);
  });

  it('estimates the heading from the designator and the variation when no source agrees with it', () => {
    expect(buildRow({ le_latitude_deg: null, le_heading_degT: 270 })).toEqual(['09', '27', 100, 1852, 1]);
  });

  it('applies no variation to a true designator', () => {
    expect(buildRow({ le_ident: '09T', le_latitude_deg: null, le_heading_degT: null })?.[2]).toBe(90);
  });

  it('drops a closed runway', () => {
    expect(buildRow({ closed: '1' })).toBeNull();
  });

  it('drops a helipad', () => {
    expect(buildRow({ le_ident: 'H1', he_ident: '' })).toBeNull();
  });
});
