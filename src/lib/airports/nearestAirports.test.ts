import { findNearestAirports } from './nearestAirports';

describe('findNearestAirports', () => {
  it('gives the distance and bearing of the nearest airport', () => {
    const sixMilesNorthOfSchiphol = { lat: 52.4086, lon: 4.7639 };

    const [nearest] = findNearestAirports(sixMilesNorthOfSchiphol, 50, 5);

    expect(nearest).toMatchObject({
      airport: { icao: 'EHAM' },
      distanceNm: expect.closeTo(6, 1),
      bearingDeg: expect.closeTo(180, 0),
    });
  });

  it('lists at most maxCount airports, nearest first', () => {
    const jamaicaQueens = { lat: 40.68, lon: -73.8 };

    expect(findNearestAirports(jamaicaQueens, 50, 2).map(({ airport }) => airport.icao)).toEqual(['KJFK', 'KLGA']);
  });

  it('finds an airport across the antimeridian', () => {
    const westOfTaveuni = { lat: -16.69, lon: 179.95 };

    expect(findNearestAirports(westOfTaveuni, 20, 5).map(({ airport }) => airport.icao)).toContain('NFNM');
  });

  it('finds nothing in the open ocean', () => {
    expect(findNearestAirports({ lat: 45, lon: -40 }, 100, 5)).toEqual([]);
  });
});
