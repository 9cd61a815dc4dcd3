import { describe, expect, it } from 'vitest';
import { createTestDatabase, runQuery } from '../support/test-database.js';
import {
  ACTIVITY_TOKEN,
  buildFollow,
  buildLateFollow,
  freezeClock,
  listAlertTitles,
  OTHER_TOKEN,
  startReplica,
  startServer,
  TOKEN,
} from './follows.fixture.js';

const airportFollow = buildFollow({ kind: 'airport', key: 'EHAM' });

async function listStoredIds(databaseUrl: string) {
  return (await runQuery(databaseUrl, 'select id from follow order by row_id')).map(({ id }) => id);
}

describe('PUT /follows', () => {
  it('stores a repeated registration once', async () => {
    const { register, databaseUrl } = await startServer();

    await Promise.all([register([airportFollow]), register([airportFollow]), register([airportFollow])]);

    expect(await listStoredIds(databaseUrl)).toEqual([airportFollow.id]);
  });

  it('deletes the follows that it no longer lists', async () => {
    const { register, databaseUrl } = await startServer();
    await register([buildLateFollow(), airportFollow]);

    await register([airportFollow]);

    expect(await listStoredIds(databaseUrl)).toEqual([airportFollow.id]);
  });

  it('erases the token with an empty list', async () => {
    const { register, databaseUrl } = await startServer();
    await register([airportFollow]);

    await register([]);

    expect(await runQuery(databaseUrl, 'select token from device')).toEqual([]);
  });

  it('expires a flight after 36 hours', async () => {
    freezeClock();
    const { register } = await startServer();

    const response = await register([buildLateFollow()]);

    expect(response.json().follows).toMatchObject([{ expiresAt: '2027-01-12T00:00:00.000Z' }]);
  });

  it('expires an airport after 7 days', async () => {
    freezeClock();
    const { register } = await startServer();

    const response = await register([airportFollow]);

    expect(response.json().follows).toMatchObject([{ expiresAt: '2027-01-17T12:00:00.000Z' }]);
  });

  it('answers pushEnabled true with APNs credentials', async () => {
    const { register } = await startServer();

    expect((await register([airportFollow])).json()).toMatchObject({ pushEnabled: true });
  });

  it('does not let a future start extend a follow', async () => {
    freezeClock();
    const { register } = await startServer();

    const response = await register([{ ...buildLateFollow(), startedAt: '2099-01-01T00:00:00Z' }]);

    expect(response.json().follows).toMatchObject([{ expiresAt: '2027-01-12T00:00:00.000Z' }]);
  });

  it('answers pushEnabled false without APNs credentials', async () => {
    const { register } = await startReplica({ DATABASE_URL: await createTestDatabase() });

    expect((await register([airportFollow])).json()).toMatchObject({ pushEnabled: false });
  });

  it('answers 503 without a database', async () => {
    const { register } = await startReplica({});

    expect((await register([airportFollow])).statusCode).toBe(503);
  });

  it('accepts 50 follows with their states and activities', async () => {
    const { register, getStatus } = await startServer();
    const { state } = await getStatus(buildLateFollow());
    const follows = Array.from({ length: 50 }, () => ({ ...buildLateFollow(), state }));
    const activities = follows.map(({ id, startedAt }) => ({ followId: id, token: ACTIVITY_TOKEN, startedAt }));

    const response = await register(follows, { activities });

    expect(response.json().follows).toHaveLength(50);
  });

  it('accepts a state that holds a NUL character', async () => {
    const { register } = await startServer();

    const response = await register([
      { ...airportFollow, state: { updatedAt: new Date().toISOString(), value: '\0' } },
    ]);

    expect(response.statusCode).toBe(200);
  });

  it('moves the follows and their state to a rotated token', async () => {
    const { register, runCycle, apns, databaseUrl } = await startServer();
    const follow = buildLateFollow();
    await register([follow]);
    await runCycle();

    await register([follow], { token: OTHER_TOKEN, previousToken: TOKEN });
    await runCycle();

    expect(await runQuery(databaseUrl, 'select token from device')).toEqual([{ token: OTHER_TOKEN }]);
    expect(listAlertTitles(apns)).toHaveLength(1);
  });
});

describe('DELETE /follows/{id}', () => {
  it('removes that follow only', async () => {
    const { register, unregister, databaseUrl } = await startServer();
    const follow = buildLateFollow();
    await register([follow, airportFollow]);

    await unregister(follow.id, TOKEN);

    expect(await listStoredIds(databaseUrl)).toEqual([airportFollow.id]);
  });
});

describe("another device's follow", () => {
  async function startWithNotifiedFollow() {
    const server = await startServer();
    const follow = buildLateFollow();
    await server.register([follow]);
    await server.runCycle();
    const readOwnRows = () =>
      runQuery(
        server.databaseUrl,
        `select follow.* from follow join device on device.id = device_id where token = '${TOKEN}'`,
      );
    return { ...server, follow, readOwnRows, rowsBefore: await readOwnRows() };
  }

  it('is not deleted by its id, and the reply does not show that it exists', async () => {
    const { unregister, follow, readOwnRows, rowsBefore } = await startWithNotifiedFollow();

    const response = await unregister(follow.id, OTHER_TOKEN);

    expect(response.statusCode).toBe(204);
    expect(await readOwnRows()).toEqual(rowsBefore);
  });

  it('is not changed by a registration with the same id', async () => {
    const { register, follow, readOwnRows, rowsBefore } = await startWithNotifiedFollow();

    await register([{ ...airportFollow, id: follow.id }], { token: OTHER_TOKEN });

    expect(await readOwnRows()).toEqual(rowsBefore);
  });

  it('is not revealed by a registration with the same id', async () => {
    const { register, follow } = await startWithNotifiedFollow();

    const response = await register([follow], { token: OTHER_TOKEN });

    expect(response.json().follows).toMatchObject([{ state: null }]);
  });

  it('is not revealed by a status request with the same id', async () => {
    const { getStatus, follow } = await startWithNotifiedFollow();

    expect(await getStatus(follow)).toMatchObject({ notification: { kind: 'delay' } });
  });
});

describe('invalid input', () => {
  it('is refused with the name of the parameter', async () => {
    const { register } = await startReplica({});
    const flightFollow = buildLateFollow();
    const casesByParameter: Record<string, [object[], object?]> = {
      token: [[], { token: '../../path' }],
      environment: [[], { environment: undefined }],
      palette: [[], { palette: 7 }],
      follows: [Array.from({ length: 51 }, () => buildLateFollow())],
      'follows.0.kind': [[{ ...flightFollow, kind: 'ship' }]],
      'follows.0.id': [[{ ...flightFollow, id: '' }]],
      'follows.0.key': [[{ ...flightFollow, key: 'KL1002' }]],
      'follows.0.delayThresholdMin': [[{ ...flightFollow, delayThresholdMin: 0 }]],
      'follows.0.state.value': [
        [{ ...flightFollow, state: { updatedAt: flightFollow.startedAt, value: 'x'.repeat(4001) } }],
      ],
      'follows.0.state.updatedAt': [[{ ...flightFollow, state: { updatedAt: '0000-01-01T00:00:00Z', value: '' } }]],
      'activities.0.token': [
        [],
        { activities: [{ followId: flightFollow.id, token: 'zz', startedAt: flightFollow.startedAt }] },
      ],
    };

    const responses = await Promise.all(Object.values(casesByParameter).map((args) => register(...args)));

    expect(responses.map((response) => response.json())).toMatchObject(
      Object.keys(casesByParameter).map((parameter) => ({ statusCode: 400, parameter })),
    );
  });

  it('includes a repeated id', async () => {
    const { register } = await startReplica({});

    expect((await register([airportFollow, airportFollow])).json()).toMatchObject({
      statusCode: 400,
      parameter: 'follows',
    });
  });

  it('includes a DELETE without a token', async () => {
    const { unregister } = await startReplica({});

    expect((await unregister(airportFollow.id, '')).json()).toMatchObject({
      statusCode: 400,
      parameter: 'x-push-token',
    });
  });

  it('includes an oversized body', async () => {
    const { register } = await startReplica({});

    expect((await register([], { padding: 'x'.repeat(300_000) })).statusCode).toBe(413);
  });
});
