import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { acceptPush, rejectPush } from '../support/apns-server.js';
import { runQuery, startDatabaseProxy } from '../support/test-database.js';
import {
  buildLateFollow,
  freezeClock,
  listAlertTitles,
  OTHER_TOKEN,
  startBackends,
  startReplica,
  startServer,
  TOKEN,
} from './follows.fixture.js';

function buildToken(index: number) {
  return index.toString(16).padStart(64, '0');
}

describe('the worker', () => {
  it('sends one notification when two replicas run cycles', async () => {
    const first = await startServer();
    const second = await startReplica(first.env);
    await first.register([buildLateFollow()]);

    await Promise.all([first, second, first, second].map(({ runCycle }) => runCycle()));

    expect(listAlertTitles(first.apns)).toEqual([expect.stringContaining('KL1002 is delayed')]);
  });

  it('does no work on the replica without the lock', async () => {
    const first = await startServer();
    const second = await startReplica(first.env);
    await first.runCycle();
    await second.register([buildLateFollow()]);

    await second.runCycle();

    expect(first.upstream.requests).toEqual([]);
  });

  it('sends the alert with its identifier, link and delivered state', async () => {
    const { register, runCycle, apns } = await startServer();
    const follow = buildLateFollow();
    await register([follow]);

    await runCycle();

    const { state } = (await register([follow])).json().follows[0];
    const link = expect.stringContaining('rampside://map?icao24=484a12&lat=51.95&lon=2.3');
    expect(apns.accepted).toMatchObject([
      {
        token: TOKEN,
        headers: {
          'apns-collapse-id': `${follow.id}.delay`,
          'apns-topic': 'com.example.rampside',
          'apns-priority': '10',
        },
        payload: { body: { notification: { id: `${follow.id}.delay`, link }, state } },
      },
    ]);
  });

  it('sends a notification in a later cycle after its send failed', async () => {
    const advanceMinutes = freezeClock();
    const { register, runCycle, apns } = await startServer();
    await register([buildLateFollow()]);
    apns.respond = rejectPush(503, 'ServiceUnavailable');
    await runCycle();

    apns.respond = acceptPush;
    advanceMinutes(1);
    await runCycle();
    await runCycle();

    expect(listAlertTitles(apns)).toHaveLength(1);
  });

  it('deletes expired follows and their device', async () => {
    const advanceMinutes = freezeClock();
    const { register, runCycle, databaseUrl } = await startServer();
    await register([buildLateFollow()]);

    advanceMinutes(36 * 60);
    await runCycle();

    expect(await runQuery(databaseUrl, 'select id from follow union all select token from device')).toEqual([]);
  });

  it('keeps tokens and keys out of the logs', async () => {
    const { register, runCycle, unregister, apns, logLines } = await startServer();
    const follow = buildLateFollow();
    apns.respond = rejectPush(403, 'InvalidProviderToken');

    await register([follow]);
    await runCycle();
    await unregister(follow.id, TOKEN);

    expect(logLines.join()).toContain('InvalidProviderToken');
    expect(logLines.join()).not.toMatch(new RegExp(`${TOKEN}|${follow.id}|484a12`));
  });
});

describe('a cycle of several pages', () => {
  /** Runs a cycle in which 11 devices each follow the same 50 aircraft. */
  async function runLargeCycle() {
    const server = await startServer();
    const addresses = range(50).map((index) => (0x484000 + index).toString(16));
    for (const index of range(11)) {
      const follows = addresses.map((address) => buildLateFollow(address));
      await server.register(follows, { token: buildToken(index) });
    }
    await server.runCycle();
    return server;
  }

  it('requests each aircraft once', async () => {
    const { upstream } = await runLargeCycle();

    const positionPaths = upstream.requests
      .map(({ url }) => url.pathname)
      .filter((path) => path.startsWith('/v2/hex/'));
    expect(positionPaths.map((path) => path.match(/484[0-9a-f]{3}/g)?.length)).toEqual([50]);
  });

  it('notifies each follow once', async () => {
    const { apns } = await runLargeCycle();

    expect(new Set(apns.accepted.map(({ headers }) => headers['apns-collapse-id'])).size).toBe(550);
    expect(apns.accepted).toHaveLength(550);
  });
});

describe('a dead token', () => {
  it.each([
    ['deletes the device', 1, []],
    ['keeps a device that has registered since', -1, [{ token: TOKEN }]],
  ])('%s', async (_name, offsetMs, devices) => {
    freezeClock();
    const { register, runCycle, apns, databaseUrl } = await startServer();
    await register([buildLateFollow()]);
    apns.respond = rejectPush(410, 'Unregistered', Date.now() + offsetMs);

    await runCycle();

    expect(apns.requests).toHaveLength(1);
    expect(await runQuery(databaseUrl, 'select token from device')).toEqual(devices);
  });

  it('leaves the other devices', async () => {
    const { register, runCycle, apns, databaseUrl } = await startServer();
    await register([buildLateFollow()]);
    await register([buildLateFollow()], { token: OTHER_TOKEN });
    apns.respond = (response, request) =>
      (request.token === TOKEN ? rejectPush(410, 'Unregistered') : acceptPush)(response, request);

    await runCycle();

    expect(await runQuery(databaseUrl, 'select token from device')).toEqual([{ token: OTHER_TOKEN }]);
  });
});

describe('a handover', () => {
  it('to the app does not repeat what the server sent', async () => {
    const { register, runCycle, getStatus } = await startServer();
    const follow = buildLateFollow();
    await register([follow]);
    await runCycle();

    const { state } = (await register([follow])).json().follows[0];

    expect(await getStatus({ ...follow, state })).toMatchObject({ notification: null });
  });

  it('to the app delivers what the server could not send', async () => {
    const { register, runCycle, getStatus, apns } = await startServer();
    const follow = buildLateFollow();
    await register([follow]);
    apns.respond = rejectPush(503, 'ServiceUnavailable');
    await runCycle();

    const { state } = (await register([follow])).json().follows[0];

    expect(await getStatus({ ...follow, state })).toMatchObject({ notification: { kind: 'delay' } });
  });

  it('to the server does not repeat what the app showed', async () => {
    const { register, runCycle, getStatus, apns } = await startServer();
    const follow = buildLateFollow();
    await register([follow]);
    const { state } = await getStatus(follow);

    await register([{ ...follow, state }]);
    await runCycle();

    expect(apns.requests).toEqual([]);
  });

  it('leaves a device that was told to poll alone when credentials are added', async () => {
    const { runCycle, apns, env } = await startServer();
    const withoutCredentials = await startReplica({ ...env, APNS_KEY_ID: '' });
    await withoutCredentials.register([buildLateFollow()]);

    await runCycle();

    expect(apns.requests).toEqual([]);
  });
});

describe('PostgreSQL lost and restored under load', () => {
  /** Loses the database while 40 devices register, then restores it and registers them again. */
  async function runOutageUnderLoad() {
    const { databaseUrl, apns, env } = await startBackends();
    const proxy = await startDatabaseProxy(databaseUrl);
    const { register, getStatus, runCycle } = await startReplica({ ...env, DATABASE_URL: proxy.url });
    const follows = range(40).map(() => buildLateFollow());
    const registerAll = () => follows.map((follow, index) => register([follow], { token: buildToken(index) }));
    await runCycle();

    const interrupted = registerAll();
    await Promise.race(interrupted);
    proxy.setReachable(false);
    const [responses, status] = await Promise.all([Promise.all(interrupted), getStatus(buildLateFollow()), runCycle()]);
    proxy.setReachable(true);
    await expect.poll(async () => (await register([])).statusCode).toBe(200);
    await Promise.all(registerAll());
    await runCycle();
    return { responses, status, apns };
  }

  it('refuses the interrupted registrations with 503', async () => {
    const { responses } = await runOutageUnderLoad();
    expect(new Set(responses.map(({ statusCode }) => statusCode))).toEqual(new Set([200, 503]));
  });

  it('answers a status request during the outage', async () => {
    const { status } = await runOutageUnderLoad();
    expect(status.card.props.status).toBe('airborne');
  });

  it('notifies every follow afterwards', async () => {
    const { apns } = await runOutageUnderLoad();
    expect(listAlertTitles(apns)).toHaveLength(40);
  });
});
