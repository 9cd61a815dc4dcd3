import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { ObservationService } from '../src/traffic/observation.service.js';
import { buildReadsbAircraft } from '../src/traffic/providers/readsb.fixture.js';
import { buildFinalSample } from '../src/traffic/traffic.fixture.js';
import { advanceClock } from './support/clock.js';
import { startTrafficApp } from './support/traffic-upstream.js';

const SCHIPHOL_URL = '/traffic?lat=52.25&lon=4.75&nm=50';
const aircraft = [buildReadsbAircraft()];

describe('GET /traffic', () => {
  it('returns only the aircraft within the radius', async () => {
    const { app } = await startTrafficApp({
      aircraft: [...aircraft, buildReadsbAircraft({ hex: '400001', lat: 53.25 })],
    });
    expect((await app.inject(SCHIPHOL_URL)).json()).toMatchObject([{ icao24: '484a12' }]);
  });

  it.each([
    ['the antimeridian', 'lat=-17&lon=179.75', { lat: -17, lon: -179.8 }],
    ['the pole', 'lat=89.75&lon=0', { lat: 89.8, lon: 180 }],
  ])('reaches across %s', async (_name, center, position) => {
    const { app } = await startTrafficApp({ aircraft: [buildReadsbAircraft(position)] });
    expect((await app.inject(`/traffic?${center}&nm=40`)).json()).toMatchObject([position]);
  });

  it('makes one request for concurrent clients in one region', async () => {
    const { app, upstream } = await startTrafficApp({ aircraft });
    await Promise.all(range(50).map((index) => app.inject(`/traffic?lat=${51.5 + index / 25}&lon=4.75&nm=100`)));
    expect(upstream.requests).toHaveLength(1);
  });

  it('makes a new request for an area that no circle covers', async () => {
    const { app, upstream } = await startTrafficApp({ aircraft });
    await app.inject(SCHIPHOL_URL);
    await app.inject('/traffic?lat=54.25&lon=4.75&nm=250');
    expect(upstream.requests.map(({ url }) => url.pathname)).toEqual([
      '/v2/point/52/5/250',
      '/v2/point/54.25/4.75/250',
    ]);
  });

  it("sends the operator's contact in the User-Agent", async () => {
    const { app, upstream } = await startTrafficApp({ env: { ADSB_CONTACT: '+https://example.com' } });
    await app.inject(SCHIPHOL_URL);
    expect(upstream.requests[0]?.headers['user-agent']).toBe('Rampside/1.0 (+https://example.com)');
  });

  it('has new positions for the next poll', async () => {
    const { app } = await startTrafficApp({ aircraft });
    await app.inject(SCHIPHOL_URL);
    advanceClock(10);
    expect((await app.inject(SCHIPHOL_URL)).json()).toMatchObject([{ seenAt: '2027-01-10T10:00:08Z' }]);
  });
});

describe('invalid parameters', () => {
  it.each([
    ['/traffic?lon=4&nm=50', 'lat'],
    ['/traffic?lat=&lon=4&nm=50', 'lat'],
    ['/traffic?lat=90.1&lon=4&nm=50', 'lat'],
    ['/traffic?lat=1&lat=2&lon=4&nm=50', 'lat'],
    ['/traffic?lat=52&lon=east&nm=50', 'lon'],
    ['/traffic?lat=52&lon=0x10&nm=50', 'lon'],
    ['/traffic?lat=52&lon=4&nm=0', 'nm'],
    ['/traffic?lat=52&lon=4&nm=251', 'nm'],
    ['/traffic?lat=52&lon=4&nm=1e999', 'nm'],
    ['/aircraft', 'query'],
    ['/aircraft?query=%20-', 'query'],
    [`/aircraft?query=${'A'.repeat(65)}`, 'query'],
    ['/aircraft/484a1', 'icao24'],
    ['/aircraft/~484a12/legs', 'icao24'],
    ['/aircraft/484a12/legs?date=2027-02-30', 'date'],
    ['/aircraft/484a12/legs?date=2027-01-11', 'date'],
    ['/airport/EHAMX/runway-use', 'icao'],
  ])('%s is a 400 that names %s', async (url, parameter) => {
    const { app } = await startTrafficApp();
    expect((await app.inject(url)).json()).toMatchObject({ statusCode: 400, parameter });
  });
});

describe('the request budget', () => {
  const env = { ADSB_REQUESTS_PER_MINUTE: '10' };
  const listRegionUrls = (lat: number) => range(10).map((index) => `/traffic?lat=${lat}&lon=${index * 15}&nm=100`);

  it('leaves other clients a share when one client has spent its own', async () => {
    const { app } = await startTrafficApp({ env });
    await Promise.all(listRegionUrls(0).map((url) => app.inject({ url, remoteAddress: '127.0.0.2' })));
    expect((await app.inject(SCHIPHOL_URL)).statusCode).toBe(200);
  });

  it('keeps a reserve for followed flights that clients cannot spend', async () => {
    const { app } = await startTrafficApp({ env, aircraft });
    await Promise.all(
      listRegionUrls(0).map((url, index) => app.inject({ url, remoteAddress: `127.0.0.${index + 2}` })),
    );
    const positions = await app.get(ObservationService).observeAircraft(['484a12'], 'worker');
    expect(positions.get('484a12')).toMatchObject({ callsign: 'KLM1001' });
  });

  it('serves the cached positions with their true time when it is spent', async () => {
    const { app } = await startTrafficApp({ env: { ADSB_REQUESTS_PER_DAY: '2' }, aircraft });
    await app.inject(SCHIPHOL_URL);
    advanceClock(120);
    expect((await app.inject(SCHIPHOL_URL)).json()).toMatchObject([{ seenAt: '2027-01-10T09:59:58Z' }]);
  });
});

describe('ObservationService', () => {
  it.each(['adsblol', 'flyitalyadsb'])('observes 1,000 aircraft at %s in at most 25 requests', async (provider) => {
    const icao24s = range(1000).map((index) => (0x400000 + index).toString(16));
    const { app, upstream } = await startTrafficApp({
      aircraft: icao24s.map((hex) => buildReadsbAircraft({ hex })),
      env: { ADSB_PROVIDER: provider, ADSB_API_KEY: 'test-key' },
    });
    const positions = await app.get(ObservationService).observeAircraft(icao24s, 'worker');
    expect([...positions.values()].filter(Boolean)).toHaveLength(1000);
    expect(upstream.requests.length).toBeLessThanOrEqual(25);
  });

  it('returns null for an aircraft that is not transmitting', async () => {
    const { app } = await startTrafficApp();
    expect(await app.get(ObservationService).observeAircraft(['484a12'], 'worker')).toEqual(
      new Map([['484a12', null]]),
    );
  });

  it('omits an aircraft whose request failed', async () => {
    const { app } = await startTrafficApp({ env: { ADSB_BASE_URL: '' } });
    expect(await app.get(ObservationService).observeAircraft(['484a12'], 'worker')).toEqual(new Map());
  });

  it('finds flight numbers by their callsigns', async () => {
    const { app } = await startTrafficApp({ aircraft });
    const flights = await app.get(ObservationService).findFlights(['KL1001', 'KL1003'], 'worker');
    expect(Object.fromEntries(flights)).toMatchObject({ KL1001: [{ icao24: '484a12' }], KL1003: [] });
  });
});

describe('GET /traffic/source', () => {
  it('gives the credit of the configured provider', async () => {
    const { app } = await startTrafficApp({ env: { ADSB_PROVIDER: 'flyitalyadsb', ADSB_API_KEY: 'test-key' } });
    const credit = 'Flight data: FlyItalyADSB (flyitalyadsb.com), CC BY-SA 4.0';
    expect((await app.inject('/traffic/source')).json()).toMatchObject({ credit, historyDays: 7 });
  });

  it('is off for a provider without its key', async () => {
    const { app } = await startTrafficApp({ env: { ADSB_PROVIDER: 'flyitalyadsb' } });
    expect((await app.inject('/health')).json().feeds.adsb.state).toBe('off');
  });
});

describe('GET /airport/{icao}/runway-use', () => {
  it('infers the runway from one traffic request', async () => {
    const { lat, lon, altFt, trackDeg } = buildFinalSample('EGLL', '27L', 4);
    const onFinal = buildReadsbAircraft({ lat, lon, alt_baro: altFt, track: trackDeg, baro_rate: -750 });
    const { app, upstream } = await startTrafficApp({ aircraft: [onFinal] });
    expect((await app.inject('/airport/egll/runway-use')).json().arrivals).toEqual([
      { runways: ['27L'], aircraftCount: 1 },
    ]);
    expect(upstream.requests).toHaveLength(1);
  });

  it('is a 404 for a code outside the airport table', async () => {
    const { app } = await startTrafficApp();
    expect((await app.inject('/airport/ZZZZ/runway-use')).json()).toMatchObject({ statusCode: 404, parameter: 'icao' });
  });
});
