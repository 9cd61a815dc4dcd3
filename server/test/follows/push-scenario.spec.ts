import { describe, expect, it } from 'vitest';
import { SimulatedPushModule } from '../../dev/push/simulated-push.module.js';
import { runQuery } from '../support/test-database.js';
import { buildLateFollow, startServer, TOKEN } from './follows.fixture.js';

function startSimulation() {
  return startServer({ push: SimulatedPushModule });
}

describe('the push scenario routes', () => {
  it('list the pushes of a cycle after a given sequence number', async () => {
    const { app, register, changeScenario } = await startSimulation();
    await register([buildLateFollow(), buildLateFollow()]);

    await changeScenario('push/cycle');

    expect((await app.inject('/dev/scenario/push/messages?after=1')).json()).toMatchObject([
      { sequence: 2, token: TOKEN, type: 'alert', payload: { body: { notification: { kind: 'delay' } } } },
    ]);
  });

  it.each([
    ['enabled', { pushEnabled: true }],
    ['disabled', { pushEnabled: false }],
    ['refused', { statusCode: 503 }],
  ])('in the mode %s answer a registration with %j', async (mode, body) => {
    const { register, changeScenario } = await startSimulation();

    await changeScenario('push', { mode }, 'PUT');

    expect((await register([])).json()).toMatchObject(body);
  });

  it('delete the registrations on a reset', async () => {
    const { register, changeScenario, databaseUrl } = await startSimulation();
    await register([buildLateFollow()]);

    await changeScenario('reset');

    expect(await runQuery(databaseUrl, 'select id from follow')).toEqual([]);
  });
});
