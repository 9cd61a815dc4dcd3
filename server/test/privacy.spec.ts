import { describe, expect, it } from 'vitest';
import { SIMULATED_SOURCES } from '../dev/simulated-sources.js';
import { WeatherService } from '../src/weather/weather.service.js';
import { setCurrentTime } from './support/clock.js';
import { createInjectOptions, SAMPLE_REQUESTS, SAMPLE_TOKEN } from './support/sample-requests.js';
import { startApp } from './support/start-app.js';
import { createTestDatabase, runQuery } from './support/test-database.js';
import { startUpstreamServer } from './support/upstream-server.js';

/** Reserved for documentation; it only labels injected requests. */
const CLIENT_ADDRESS = '203.0.113.77';
const PRIVATE_VALUES = [CLIENT_ADDRESS, 'KSEA', '52.2537', '4.7519', 'PH-BXA', '484a12'];

async function runEveryRoute(options: Parameters<typeof startApp>[0]) {
  setCurrentTime();
  const { app, logLines } = await startApp(options);
  const statuses = [];
  for (const request of SAMPLE_REQUESTS) {
    statuses.push((await app.inject({ ...createInjectOptions(request), remoteAddress: CLIENT_ADDRESS })).statusCode);
  }
  return { logText: logLines.join(''), statuses };
}

function findValues(text: string, values: string[]) {
  return values.filter((value) => text.toLowerCase().includes(value.toLowerCase()));
}

describe('after a run of every route', () => {
  it('the logs hold no address, coordinate, airport, aircraft or token', async () => {
    const env = { DATABASE_URL: await createTestDatabase() };

    const { logText, statuses } = await runEveryRoute({ env, sources: SIMULATED_SOURCES });

    expect(statuses.filter((status) => status >= 300)).toEqual([]);
    expect(findValues(logText, [...PRIVATE_VALUES, 'LSZH', SAMPLE_TOKEN])).toEqual([]);
  });

  it('the logs hold none of them either when the providers fail', async () => {
    const { url } = await startUpstreamServer((request) => ({ status: 500, body: request.url.href }));

    const { logText } = await runEveryRoute({ env: { ADSB_BASE_URL: url, AVIATION_WEATHER_BASE_URL: url } });

    expect(logText).toContain('adsb is unavailable');
    expect(findValues(logText, [...PRIVATE_VALUES, SAMPLE_TOKEN])).toEqual([]);
  });

  it('the database holds the follow and nothing else from the requests', async () => {
    const databaseUrl = await createTestDatabase();
    await runEveryRoute({ env: { DATABASE_URL: databaseUrl }, sources: SIMULATED_SOURCES });

    const tables = await runQuery(databaseUrl, "select tablename from pg_tables where schemaname = 'public'");
    const rows = await Promise.all(tables.map(({ tablename }) => runQuery(databaseUrl, `table "${tablename}"`)));

    expect(findValues(JSON.stringify(rows), [...PRIVATE_VALUES, 'LSZH'])).toEqual(['LSZH']);
  });
});

describe('the request log', () => {
  it.each([
    ['/airport/KSEA/weather?source=widget', '/airport/:icao/weather', 200],
    ['/airport/KSEA', null, 404],
  ])('records %s as its method, route pattern, status and duration', async (url, route, status) => {
    const { app, logLines } = await startApp();

    await app.inject(url);

    expect(JSON.parse(logLines.at(-1) ?? '')).toEqual({
      level: 30,
      time: expect.any(Number),
      method: 'GET',
      route,
      status,
      durationMs: expect.any(Number),
    });
  });
});

describe('an unexpected error', () => {
  it('reveals its message neither to the client nor in the logs', async () => {
    const { app, logLines } = await startApp();
    app.get(WeatherService).listStations = () => Promise.reject(new RangeError('no row for KSEA'));

    const response = await app.inject('/weather/stations');

    expect(response.statusCode).toBe(500);
    expect(logLines.join('')).toContain('Request failed: RangeError');
    expect(response.body + logLines.join('')).not.toContain('KSEA');
  });
});
