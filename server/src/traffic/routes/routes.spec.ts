import { describe, expect, it } from 'vitest';
import { buildBoardFlight } from '../../schiphol/schiphol.fixture.js';
import type { SlotFlight } from '../../schiphol/schiphol.schema.js';
import { airports, buildPosition, getAirport, MINUTE_MS, START_MS } from '../traffic.fixture.js';
import type { AircraftPosition } from '../traffic.schema.js';
import { matchBoardFlights } from './match-board-flights.js';
import { matchRoute } from './match-route.js';

function findRoute(codes: string, position: Partial<AircraftPosition>, fromIcao: string | null = null) {
  return matchRoute(codes.split('-').map(getAirport), buildPosition(position), fromIcao);
}

describe('matchRoute', () => {
  const overWyoming = { lat: 43.5, lon: -106 };
  const eastOfLondon = { lat: 51.5, lon: 0.1, altFt: 6000, gsKt: 220 };

  it('accepts a route that the aircraft is flying along', () => {
    expect(findRoute('EGLL-KJFK', {})?.destination.icao).toBe('KJFK');
  });

  it('accepts a route across the antimeridian', () => {
    expect(findRoute('RJAA-KSEA', { lat: 53, lon: -179, trackDeg: 75 })?.destination.icao).toBe('KSEA');
  });

  it('accepts an arrival that is being vectored away from the airport', () => {
    expect(findRoute('EHAM-EGLL', { ...eastOfLondon, trackDeg: 90 })?.destination.icao).toBe('EGLL');
  });

  it.each([
    ['is reversed', 'KJFK-EGLL', {}],
    ['lies elsewhere', 'EHAM-EGLL', {}],
    ['starts where the aircraft is descending', 'EGLL-EHAM', { ...eastOfLondon, trackDeg: 80, vsFpm: -1000 }],
    ['ends where the aircraft is climbing out', 'EHAM-EGLL', { ...eastOfLondon, trackDeg: 80, vsFpm: 2000 }],
    ['does not include the airport where the aircraft stands', 'EHAM-EGLL', { lat: 49.01, lon: 2.55, onGround: true }],
  ])('rejects a route that %s', (_name, codes, position) => {
    expect(findRoute(codes, position)).toBeNull();
  });

  it('rejects a route that does not start at the observed takeoff', () => {
    expect(findRoute('EGLL-KJFK', {}, 'EGKK')).toBeNull();
  });

  it.each([
    [115, 'KMCI'],
    [295, 'KSEA'],
  ])('chooses the stage of a round trip by a track of %i degrees', (trackDeg, expected) => {
    expect(findRoute('KSEA-KMCI-KSEA', { ...overWyoming, trackDeg })?.destination.icao).toBe(expected);
  });

  it('has no progress and no ETA at the origin', () => {
    expect(findRoute('EHAM-EGLL', { lat: 52.31, lon: 4.76, onGround: true })).toMatchObject({ progress: 0, eta: null });
  });

  it('estimates the arrival from the time of the position', () => {
    // 10 NM from the reference point at 140 kt, with 2 NM for vectors, is 5 minutes.
    const position = { lat: 52.3086 - 10 / 60, lon: 4.7639, altFt: 3000, gsKt: 140, trackDeg: 0 };
    expect(findRoute('LFPG-EHAM', position)?.eta).toBe('2027-01-10T08:05:00Z');
  });

  it('does not extend the initial climb speed over the whole flight', () => {
    // 3,000 NM take about 7 hours at cruising speed, and 19 hours at 160 kt.
    const route = findRoute('EGLL-KJFK', { lat: 51.47, lon: -0.55, altFt: 1500, gsKt: 160, vsFpm: 2000 });
    expect((Date.parse(route?.eta ?? '') - START_MS) / (60 * MINUTE_MS)).toBeCloseTo(7, 0);
  });
});

describe('matchBoardFlights', () => {
  const inboundFromLondon = buildPosition({ lat: 52.1, lon: 3, altFt: 15_000, trackDeg: 75, vsFpm: -1500 });

  function buildFlight(
    id: string,
    direction: SlotFlight['direction'],
    minute: number,
    overrides: Partial<SlotFlight> = {},
  ) {
    const scheduled = new Date(START_MS + minute * MINUTE_MS).toISOString();
    return { ...buildBoardFlight(), id, direction, airportIcao: 'EGLL', scheduled, ...overrides };
  }

  function listMatchIds(flights: SlotFlight[], position: AircraftPosition) {
    return matchBoardFlights(flights, position, airports).map(({ flight }) => flight.id);
  }

  it('matches the arrival under way and not the departures around it', () => {
    const flights = [
      buildFlight('out', 'dep', -120, { status: 'departed' }),
      buildFlight('in', 'arr', 15),
      buildFlight('next', 'dep', 70),
    ];
    expect(listMatchIds(flights, inboundFromLondon)).toEqual(['in']);
  });

  it('does not match the same arrival of a later rotation', () => {
    expect(listMatchIds([buildFlight('later', 'arr', 300)], inboundFromLondon)).toEqual([]);
  });

  it('does not match a cancelled flight', () => {
    expect(listMatchIds([buildFlight('in', 'arr', 15, { status: 'cancelled' })], inboundFromLondon)).toEqual([]);
  });

  it('prefers the flight nearer in time at the gate', () => {
    const flights = [buildFlight('in', 'arr', -50, { status: 'landed' }), buildFlight('next', 'dep', 10)];
    expect(listMatchIds(flights, buildPosition({ lat: 52.31, lon: 4.76, onGround: true }))).toEqual(['next', 'in']);
  });
});
