import { buildVariableWind, buildWind } from '../../../test/builders/wind';
import { convertWind, selectNorthReference } from './northReference';

describe('selectNorthReference', () => {
  it.each([
    [-14, 'magnetic'],
    [10.1, 'magnetic'],
    [10, 'true'],
    [2, 'true'],
  ])('selects, for a variation of %d degrees, %s north', (variationDeg, expected) => {
    expect(selectNorthReference(variationDeg, true)).toBe(expected);
  });

  it('stays true when automatic conversion is off', () => {
    expect(selectNorthReference(-14, false)).toBe('true');
  });

  it('lets an override select true north at a large variation', () => {
    expect(selectNorthReference(-14, true, false)).toBe('true');
  });

  it('lets an override select magnetic north when automatic conversion is off', () => {
    expect(selectNorthReference(2, false, true)).toBe('magnetic');
  });
});

describe('convertWind', () => {
  it('adds a west variation to a true wind', () => {
    expect(convertWind(buildWind(270, 12), 'magnetic', -14)).toMatchObject({
      directionDeg: 284,
      reference: 'magnetic',
    });
  });

  it('subtracts an east variation across north', () => {
    expect(convertWind(buildWind(10, 12), 'magnetic', 15)).toMatchObject({ directionDeg: 355 });
  });

  it('does not convert a magnetic wind again', () => {
    const wind = buildWind(270, 16, { reference: 'magnetic' });
    expect(convertWind(wind, 'magnetic', 13)).toMatchObject({ directionDeg: 270 });
  });

  it('converts a magnetic wind to true', () => {
    const wind = buildWind(270, 16, { reference: 'magnetic' });
    expect(convertWind(wind, 'true', 13)).toMatchObject({ directionDeg: 283, reference: 'true' });
  });

  it('converts the sector with the direction', () => {
    const wind = buildWind(350, 10, { sector: { fromDeg: 320, toDeg: 20 } });
    expect(convertWind(wind, 'magnetic', -14)).toMatchObject({ sector: { fromDeg: 334, toDeg: 34 } });
  });

  it('leaves a variable wind unchanged', () => {
    expect(convertWind(buildVariableWind(3), 'magnetic', -14)).toEqual(buildVariableWind(3));
  });
});
