import { computeDensityAltitudeFt } from './densityAltitude';

describe('computeDensityAltitudeFt', () => {
  it('is 0 at sea level in the standard atmosphere', () => {
    expect(computeDensityAltitudeFt(0, 15, 1013.25)).toBeCloseTo(0);
  });

  it('equals the elevation at the standard temperature of that height', () => {
    expect(computeDensityAltitudeFt(5000, 5.094, 1013.25)).toBeCloseTo(5000, 0);
  });

  // 843.1 hPa and 303.15 K give 0.9688 kg/m³, between the standard 0.9930 at 7,000 ft and 0.9629 at 8,000 ft.
  it('is about 7,800 ft at 5,000 ft and 30 °C', () => {
    expect(computeDensityAltitudeFt(5000, 30, 1013.25)).toBeCloseTo(7800, -2);
  });

  // 1033 hPa and 263.15 K give 1.3675 kg/m³, between the standard 1.3362 at -3,000 ft and 1.3749 at -4,000 ft.
  it('is about 3,800 ft below sea level in cold, high pressure', () => {
    expect(computeDensityAltitudeFt(0, -10, 1033)).toBeCloseTo(-3800, -2);
  });
});
