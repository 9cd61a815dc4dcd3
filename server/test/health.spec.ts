import { describe, expect, it } from 'vitest';
import { startApp } from './support/start-app.js';
import { createTestDatabase, runQuery, startDatabaseProxy } from './support/test-database.js';

async function startAppBehindProxy({ isReachable }: { isReachable: boolean }) {
  const databaseUrl = await createTestDatabase();
  const proxy = await startDatabaseProxy(databaseUrl);
  proxy.setReachable(isReachable);
  const { app, logLines } = await startApp({ env: { DATABASE_URL: proxy.url } });
  const getDatabaseState = async () => (await app.inject('/health')).json().database.state;
  return { app, logLines, proxy, databaseUrl, getDatabaseState };
}

describe('GET /health', () => {
  it('reports the database as off without DATABASE_URL', async () => {
    const { app } = await startApp();

    const response = await app.inject('/health');

    expect(response.json()).toMatchObject({ status: 'ok', database: { state: 'off', ageSeconds: null } });
  });

  it('answers 200 while the database is unreachable', async () => {
    const { app } = await startAppBehindProxy({ isReachable: false });

    const response = await app.inject('/health');

    expect(response.statusCode).toBe(200);
    expect(response.json()).toMatchObject({ status: 'degraded', database: { state: 'failing' } });
  });
});

describe('a database outage', () => {
  it('is logged as one line that says what to do', async () => {
    const { logLines } = await startAppBehindProxy({ isReachable: false });

    const databaseLines = logLines.filter((line) => line.includes('PostgreSQL'));

    expect(databaseLines).toEqual([expect.stringContaining('Start PostgreSQL, and check that DATABASE_URL')]);
  });

  it('postpones the migrations until the database is reachable', async () => {
    const { proxy, databaseUrl, getDatabaseState } = await startAppBehindProxy({ isReachable: false });

    proxy.setReachable(true);

    await expect.poll(getDatabaseState).toBe('ok');
    expect(await runQuery(databaseUrl, "select to_regclass('kysely_migration')::text as name")).toEqual([
      { name: 'kysely_migration' },
    ]);
  });

  it('ends automatically after open connections were lost', async () => {
    const { proxy, getDatabaseState } = await startAppBehindProxy({ isReachable: true });
    proxy.setReachable(false);
    await expect.poll(getDatabaseState).toBe('failing');

    proxy.setReachable(true);

    await expect.poll(getDatabaseState).toBe('ok');
  });
});
