import { range } from 'es-toolkit';
import * as fc from 'fast-check';

import { buildVariableWind, buildWind, CALM_WIND } from '../../../test/builders/wind';
import { computeWindComponents } from './windComponents';

const PROPERTY_OPTIONS = { seed: 20270112, numRuns: 500 };
const directionArbitrary = fc.integer({ min: 1, max: 360 });
const headingArbitrary = fc.double({ min: 0, max: 360, noNaN: true });
const speedArbitrary = fc.integer({ min: 1, max: 150 });

describe('computeWindComponents', () => {
  it('uses the gust for a wind across the runway', () => {
    const components = computeWindComponents(buildWind(180, 20, { gustKt: 30 }), 90);
    expect(components).toEqual({ crossKt: 30, side: 'right', headKt: 0, tailKt: 0 });
  });

  it('splits a wind 30 degrees off the nose by sine and cosine', () => {
    expect(computeWindComponents(buildWind(60, 20), 90)).toEqual({ crossKt: 10, side: 'left', headKt: 17, tailKt: 0 });
  });

  it('reports a wind from behind as a tailwind', () => {
    expect(computeWindComponents(buildWind(270, 8), 90)).toEqual({ crossKt: 0, side: null, headKt: 0, tailKt: 8 });
  });

  it('names the side across north', () => {
    expect(computeWindComponents(buildWind(20, 20), 350)).toMatchObject({ crossKt: 10, side: 'right' });
  });

  it('takes the crosswind from the edge of the sector', () => {
    const wind = buildWind(210, 18, { gustKt: 28, sector: { fromDeg: 180, toDeg: 240 } });
    expect(computeWindComponents(wind, 238)).toEqual({ crossKt: 24, side: 'left', headKt: 25, tailKt: 0 });
  });

  it('takes the full speed as crosswind when the sector includes the beam', () => {
    const wind = buildWind(350, 20, { sector: { fromDeg: 320, toDeg: 40 } });
    expect(computeWindComponents(wind, 90)).toMatchObject({ crossKt: 20, side: 'left' });
  });

  it('finds a tailwind that only part of the sector has', () => {
    const wind = buildWind(170, 20, { sector: { fromDeg: 140, toDeg: 210 } });
    expect(computeWindComponents(wind, 90)).toMatchObject({ headKt: 3, tailKt: 10 });
  });

  it('names either side for a sector that is centred on the runway', () => {
    const wind = buildWind(90, 20, { sector: { fromDeg: 60, toDeg: 120 } });
    expect(computeWindComponents(wind, 90)).toMatchObject({ crossKt: 10, side: 'either' });
  });

  it('lets a variable wind come from any side', () => {
    const components = computeWindComponents(buildVariableWind(14, 32), 90);
    expect(components).toEqual({ crossKt: 32, side: 'either', headKt: 0, tailKt: 32 });
  });

  it('has no components in a calm', () => {
    expect(computeWindComponents(CALM_WIND, 90)).toEqual({ crossKt: 0, side: null, headKt: 0, tailKt: 0 });
  });

  it('keeps every component between 0 and the wind speed', () => {
    const sectorArbitrary = fc.option(fc.record({ fromDeg: directionArbitrary, toDeg: directionArbitrary }));
    fc.assert(
      fc.property(
        directionArbitrary,
        speedArbitrary,
        sectorArbitrary,
        headingArbitrary,
        (directionDeg, speedKt, sector, headingDeg) => {
          const { crossKt, headKt, tailKt } = computeWindComponents(
            buildWind(directionDeg, speedKt, { sector }),
            headingDeg,
          );
          expect(Math.min(crossKt, headKt, tailKt)).toBeGreaterThanOrEqual(0);
          expect(Math.max(crossKt, headKt, tailKt)).toBeLessThanOrEqual(speedKt);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('equals the maximum over every single degree of the sector', () => {
    const widthArbitrary = fc.integer({ min: 1, max: 270 });
    fc.assert(
      fc.property(
        directionArbitrary,
        widthArbitrary,
        speedArbitrary,
        directionArbitrary,
        (fromDeg, widthDeg, speedKt, headingDeg) => {
          const anglesRad = range(widthDeg + 1).map(
            (offsetDeg) => ((fromDeg + offsetDeg - headingDeg) * Math.PI) / 180,
          );
          const expectedCrossKt = speedKt * Math.max(...anglesRad.map((angleRad) => Math.abs(Math.sin(angleRad))));
          const expectedTailKt = speedKt * Math.max(0, ...anglesRad.map((angleRad) => -Math.cos(angleRad)));
          const wind = buildWind(fromDeg, speedKt, { sector: { fromDeg, toDeg: (fromDeg + widthDeg) % 360 } });

          const { crossKt, tailKt } = computeWindComponents(wind, headingDeg);

          expect(Math.abs(crossKt - expectedCrossKt)).toBeLessThan(0.501);
          expect(Math.abs(tailKt - expectedTailKt)).toBeLessThan(0.501);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
