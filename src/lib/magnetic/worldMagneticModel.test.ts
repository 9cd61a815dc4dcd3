import { readFileSync } from 'node:fs';

import { getMagneticVariationDeg } from './magneticVariation';
import { computeDeclinationDeg } from './worldMagneticModel';

/** NOAA's published test values. Columns: year, altitude, latitude, longitude, X, Y, Z, H, F, inclination, declination. */
const noaaTestPoints = readFileSync(require.resolve('geomagnetism/test/values.csv'), 'utf8')
  .split('\n')
  .map((line) => line.split(',').map(Number))
  .filter(([year]) => year! >= 2025);

describe('World Magnetic Model', () => {
  it("is within 0.01 degrees of each of NOAA's 100 test points", () => {
    const errorsDeg = noaaTestPoints.map(([year, altitudeKm, lat, lon, ...field]) =>
      Math.abs(computeDeclinationDeg({ lat: lat!, lon: lon! }, altitudeKm!, year!) - field[6]!),
    );

    expect(errorsDeg).toHaveLength(100);
    expect(Math.max(...errorsDeg)).toBeLessThan(0.01);
  });

  it('gives a westerly variation as negative', () => {
    const boston = { lat: 42.36, lon: -71.01 };

    expect(getMagneticVariationDeg(boston, Date.UTC(2025, 0))).toBeCloseTo(-14, 0);
  });

  it('gives a finite variation at the South Pole', () => {
    expect(Number.isFinite(getMagneticVariationDeg({ lat: -90, lon: 0 }, Date.UTC(2027, 0)))).toBe(true);
  });
});
