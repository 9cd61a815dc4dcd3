import { uniq } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { AirportsService } from '../../../src/airports/airports.service.js';
import { getDistanceNm, getTrackOffset } from '../../../src/airports/geo.js';
import { getRunwaysInUse } from '../../weather/simulated-conditions.js';
import { FlightWorld } from './flight-world.js';
import { RouteCatalog } from './route-catalog.js';
import { getReception } from './simulated-flight.js';
import { Timetable } from './timetable.js';
import { getMotionState } from './trajectory.js';

const routes = new RouteCatalog(new AirportsService());
const timetable = new Timetable(routes);
const world = new FlightWorld(timetable, routes);
const week = { startMs: Date.parse('2027-01-04T00:00Z'), endMs: Date.parse('2027-01-11T00:00Z') };

describe('the timetable', () => {
  it.each(['icao24', 'registration'] as const)('gives each airframe its own %s', (field) => {
    const airframes = uniq(world.listFlights(week).map(({ airframe }) => airframe));

    expect(uniq(airframes.map((airframe) => airframe[field]))).toHaveLength(airframes.length);
  });

  it.each(['flightNo', 'callsign'] as const)('gives each leg its own %s', (field) => {
    const { arrival, departure, earlierLegs } = world.state;
    const legs = [...timetable.rotations.flatMap(({ legs }) => legs), arrival.flight, departure.flight, ...earlierLegs];

    const duplicates = [...Map.groupBy(legs, (leg) => leg[field])].filter(([, group]) => group.length > 1);

    expect(duplicates.map(([value]) => value)).toEqual([]);
  });

  it('never has an airframe on two flights at once', () => {
    const overlaps = timetable.rotations.flatMap((rotation) => {
      const receptions = timetable.listFlights(rotation, week).map(getReception);
      return receptions.filter(({ startMs }, index) => index > 0 && startMs < receptions[index - 1]!.endMs);
    });

    expect(overlaps).toEqual([]);
  });

  it.each([0, 6, 12, 18])('has traffic around Schiphol at %i:00 UTC', (hour) => {
    const nowMs = Date.UTC(2027, 0, 10, hour);

    const nearby = world
      .listFlights({ startMs: nowMs, endMs: nowMs })
      .map((flight) => getMotionState(flight.route.trajectory, nowMs - flight.offBlockMs))
      .filter((state) => state.altFt !== null && getDistanceNm(state, { lat: 52.31, lon: 4.76 }) < 100);

    expect(nearby.length).toBeGreaterThan(20);
  });
});

describe('a route', () => {
  it('ends on the centreline of the runway that the simulated ATIS names', () => {
    const { destination, trajectory } = routes.getRoute('LHR', 'AMS');
    const [ident] = getRunwaysInUse(destination).arrival;
    const runway = destination.runways.flatMap(({ ends }) => ends).find((end) => end.ident === ident)!;

    const state = getMotionState(trajectory, trajectory.touchdownMs - 120_000);

    expect(getTrackOffset(runway.threshold!, runway.trueHeadingDeg, state).crossTrackNm).toBeCloseTo(0, 1);
  });
});
