import { describe, expect, it } from 'vitest';
import { ObservationService } from '../src/traffic/observation.service.js';
import { buildReadsbAircraft } from '../src/traffic/providers/readsb.fixture.js';
import { buildFlight, buildPosition, getAirport } from '../src/traffic/traffic.fixture.js';
import { advanceClock } from './support/clock.js';
import { buildTraceFile, startTrafficApp } from './support/traffic-upstream.js';
import { RETRY_AFTER_SECONDS, setFault, UPSTREAM_FAULTS } from './support/upstream-faults.js';

const TRAFFIC_URL = '/traffic?lat=52.25&lon=4.75&nm=50';
const LEGS_URL = '/aircraft/484a12/legs';
const ROUTE_PATH = '/routes/KL/KLM1001.json';
const STOPS = ['EGLL', 'KJFK'].map(getAirport);

function startProvider(stops: unknown[] = STOPS) {
  return startTrafficApp({
    aircraft: [buildReadsbAircraft()],
    files: { '/1/trace/full/484a12': buildTraceFile(buildFlight()), [ROUTE_PATH]: { _airports: stops } },
  });
}

describe.each(UPSTREAM_FAULTS)('after $name', (fault) => {
  it('the map keeps the last positions with their true time', async () => {
    const { app, upstream } = await startProvider();
    await app.inject(TRAFFIC_URL);
    setFault(upstream, fault);
    advanceClock(30);
    expect((await app.inject(TRAFFIC_URL)).json()).toMatchObject([{ seenAt: '2027-01-10T09:59:58Z' }]);
  });

  it('the map has new positions once the provider recovers', async () => {
    const { app, upstream } = await startProvider();
    await app.inject(TRAFFIC_URL);
    setFault(upstream, fault);
    advanceClock(30);
    await app.inject(TRAFFIC_URL);

    setFault(upstream, null);
    advanceClock(RETRY_AFTER_SECONDS);
    expect((await app.inject(TRAFFIC_URL)).json()).toMatchObject([{ seenAt: '2027-01-10T10:15:28Z' }]);
  });

  it('a search is an error and not a miss', async () => {
    const { app, upstream } = await startProvider();
    setFault(upstream, fault);
    expect((await app.inject('/aircraft?query=PH-BXA')).statusCode).toBe(503);
  });

  it('the legs come from the last trace', async () => {
    const { app, upstream } = await startProvider();
    await app.inject(LEGS_URL);
    setFault(upstream, fault);
    advanceClock(120);
    expect((await app.inject(LEGS_URL)).json()).toMatchObject([{ toIcao: 'EGLL' }]);
  });

  it('a route is unknown until its provider recovers', async () => {
    const { app, upstream } = await startProvider();
    setFault(upstream, fault);
    expect(await app.get(ObservationService).findRoute(buildPosition())).toBeNull();

    setFault(upstream, null);
    advanceClock(RETRY_AFTER_SECONDS);
    expect(await app.get(ObservationService).findRoute(buildPosition())).toMatchObject({
      destination: { icao: 'KJFK' },
    });
  });
});

describe('a failing provider', () => {
  const rateLimitFault = UPSTREAM_FAULTS.find(({ name }) => name.includes('429'))!;

  it('gets no request before its Retry-After has passed', async () => {
    const { app, upstream } = await startProvider();
    setFault(upstream, rateLimitFault);
    await app.inject(TRAFFIC_URL);
    advanceClock(RETRY_AFTER_SECONDS - 1);
    await app.inject(TRAFFIC_URL);
    expect(upstream.requests).toHaveLength(1);
  });

  it('makes the map an error once the last positions are 5 minutes old', async () => {
    const { app, upstream } = await startProvider();
    await app.inject(TRAFFIC_URL);
    setFault(upstream, rateLimitFault);
    advanceClock(300);
    expect((await app.inject(TRAFFIC_URL)).statusCode).toBe(503);
  });

  it('does not hide an aircraft on the map from a search', async () => {
    const { app, upstream } = await startProvider();
    await app.inject(TRAFFIC_URL);
    setFault(upstream, rateLimitFault);
    expect((await app.inject('/aircraft?query=phbxa')).json()).toMatchObject([{ icao24: '484a12' }]);
  });

  it('does not make an aircraft unknown', async () => {
    const { app, upstream } = await startProvider();
    setFault(upstream, rateLimitFault);
    expect((await app.inject('/aircraft/484a12')).statusCode).toBe(503);
  });

  it('of routes does not stop positions', async () => {
    const { app, upstream } = await startProvider();
    setFault(upstream, rateLimitFault);
    await app.get(ObservationService).findRoute(buildPosition());
    setFault(upstream, null);
    expect((await app.inject(TRAFFIC_URL)).json()).toHaveLength(1);
  });

  it('gives no route when one stop is unreadable', async () => {
    const { app } = await startProvider([STOPS[0], { icao: 'BIKF' }, STOPS[1]]);
    expect(await app.get(ObservationService).findRoute(buildPosition())).toBeNull();
  });
});
