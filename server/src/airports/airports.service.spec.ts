import { describe, expect, it } from 'vitest';
import { AirportsService } from './airports.service.js';
import { getDistanceNm } from './geo.js';

const airports = new AirportsService();

describe('AirportsService', () => {
  it('finds an airport by ICAO code in any case', () => {
    expect(airports.findByIcao('eham')).toMatchObject({
      iata: 'AMS',
      name: 'Amsterdam Schiphol',
      countryCode: 'NL',
      elevationFt: -11,
      timeZone: 'Europe/Amsterdam',
    });
  });

  it('finds an airport by IATA code in any case', () => {
    expect(airports.findByIata('jfk')?.icao).toBe('KJFK');
  });

  it('returns null for a code outside the table', () => {
    expect(airports.findByIcao('ZZZZ')).toBeNull();
  });

  it('gives each runway end its own heading and threshold', () => {
    const [southbound, northbound] = airports.findByIcao('EHAM')!.runways[0]!.ends;

    expect(southbound).toEqual({
      ident: '18R',
      trueHeadingDeg: expect.closeTo(183, 0),
      threshold: { lat: expect.closeTo(52.3627, 4), lon: expect.closeTo(4.7119, 3) },
    });
    expect(northbound).toMatchObject({ ident: '36L', trueHeadingDeg: expect.closeTo(3, 0) });
  });

  it('lists the nearest airport first', () => {
    expect(airports.findWithin({ lat: 51.47, lon: -0.4 }, 10)[0]?.airport.icao).toBe('EGLL');
  });

  it('finds no airport in the open ocean', () => {
    expect(airports.findWithin({ lat: 45, lon: -40 }, 100)).toEqual([]);
  });

  it.each([
    ['a dense region', { lat: 40.7, lon: -74 }],
    ['the antimeridian', { lat: -16.8, lon: 179.9 }],
    ['a high latitude', { lat: 78, lon: 10 }],
    ['the South Pole', { lat: -89, lon: 120 }],
  ])('finds the same airports as a full scan around %s', (_region, center) => {
    const expectedAirports = airports.listAll().filter((airport) => getDistanceNm(center, airport) <= 250);

    const foundAirports = airports.findWithin(center, 250).map(({ airport }) => airport);

    expect(foundAirports).not.toHaveLength(0);
    expect(new Set(foundAirports)).toEqual(new Set(expectedAirports));
  });
});
