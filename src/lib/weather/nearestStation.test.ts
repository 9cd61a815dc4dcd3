import { findAirport } from '../airports/airportTable';
import { findNearestStation } from './nearestStation';

describe('findNearestStation', () => {
  const hilversum = findAirport('EHHV')!;

  // Schiphol is 7.0 minutes of latitude north and 23.0 minutes of longitude (14.1 NM) west.
  it('returns the nearest reporting airport with its distance', () => {
    expect(findNearestStation(hilversum, ['EHRD', 'EHAM', 'EGLL'])).toMatchObject({
      airport: { icao: 'EHAM' },
      distanceNm: expect.closeTo(15.7, 0),
    });
  });

  it('never offers the airport itself', () => {
    expect(findNearestStation(hilversum, ['EHHV'])).toBeNull();
  });
});
