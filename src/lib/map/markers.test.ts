import { buildAircraftPosition } from '../../../test/builders/traffic';
import { createMapAircraft } from './mapAircraft';
import { createAircraftMarker, createSelectedMarker } from './markers';

const SEEN_AT = '2027-01-10T12:00:00Z';
const SEEN_AT_MS = Date.parse(SEEN_AT);

describe('createAircraftMarker', () => {
  it.each([
    [null, 'ground'],
    [-50, 'low'],
    [4_999, 'low'],
    [5_000, 'medium'],
    [15_000, 'high'],
    [30_000, 'veryHigh'],
  ])('draws an altitude of %s ft as %s', (altFt, symbol) => {
    expect(createAircraftMarker(buildAircraftPosition({ altFt, seenAt: SEEN_AT }), SEEN_AT_MS).symbol).toBe(symbol);
  });

  it.each([
    [60, 'medium'],
    [61, 'stale'],
    [300, 'stale'],
    [301, 'expired'],
  ])('draws a position %i s old as %s', (ageS, symbol) => {
    const aircraft = buildAircraftPosition({ altFt: 7_400, seenAt: SEEN_AT });
    expect(createAircraftMarker(aircraft, SEEN_AT_MS + ageS * 1000).symbol).toBe(symbol);
  });

  it('names an aircraft without a callsign by its registration', () => {
    expect(createAircraftMarker(buildAircraftPosition({ callsign: null }), SEEN_AT_MS).name).toBe('PH-BXA');
  });
});

describe('createSelectedMarker', () => {
  it('draws a position without a time as hollow', () => {
    const aircraft = createMapAircraft({ icao24: '484a12', lat: 52, lon: 4 });
    expect(createSelectedMarker(aircraft, SEEN_AT_MS).symbol).toBe('selectedExpired');
  });
});
