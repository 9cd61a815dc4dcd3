import { describe, expect, it } from 'vitest';
import { buildRawMetar } from '../src/weather/weather.fixture.js';
import { createInjectOptions, SAMPLE_REGISTRATION } from './support/sample-requests.js';
import { createTestDatabase, startDatabaseProxy } from './support/test-database.js';
import { startWeatherApp } from './support/weather-providers.js';

const CLIENT_COUNT = 10;

/** Runs clients that register and read weather in a loop while the database is lost and then restored. */
async function runOutageUnderLoad() {
  const proxy = await startDatabaseProxy(await createTestDatabase());
  const env = { DATABASE_URL: proxy.url, RATE_LIMIT_PER_MINUTE: '0' };
  const { app, getWeather } = await startWeatherApp({ metar: [buildRawMetar()] }, env);
  const registrationStatuses: number[] = [];
  const windSpeedsKt = new Set<number | null | undefined>();
  const load = new AbortController();
  const clients = Array.from({ length: CLIENT_COUNT }, async () => {
    while (!load.signal.aborted) {
      registrationStatuses.push((await app.inject(createInjectOptions(SAMPLE_REGISTRATION))).statusCode);
      windSpeedsKt.add((await getWeather('EHAM')).metar?.windKt);
    }
  });
  const waitForStatus = (status: number) => expect.poll(() => registrationStatuses.at(-1)).toBe(status);

  await waitForStatus(200);
  proxy.setReachable(false);
  await expect.poll(async () => (await app.inject('/health')).json().database.state).toBe('failing');
  await waitForStatus(503);
  proxy.setReachable(true);
  await waitForStatus(200);
  load.abort();
  await Promise.all(clients);
  return { registrationStatuses, windSpeedsKt };
}

describe('PostgreSQL lost and restored under load', () => {
  it('does not affect weather', async () => {
    const { windSpeedsKt } = await runOutageUnderLoad();

    expect(windSpeedsKt).toEqual(new Set([18]));
  });

  it('fails registrations with 503 and no other status', async () => {
    const { registrationStatuses } = await runOutageUnderLoad();

    expect(new Set(registrationStatuses)).toEqual(new Set([200, 503]));
  });
});
