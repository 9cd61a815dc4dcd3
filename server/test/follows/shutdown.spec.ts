import type { Http2ServerResponse } from 'node:http2';
import { describe, expect, it } from 'vitest';
import { acceptPush } from '../support/apns-server.js';
import { setUpServerProcesses } from '../support/server-process.js';
import { buildLateFollow, listAlertTitles, startBackends, startReplica } from './follows.fixture.js';

const startServerProcess = setUpServerProcesses();

/** Starts a server process that holds the lock and is waiting for APNs to answer its notification, and a standby. */
async function startWorkerInMidSend() {
  const { apns, env } = await startBackends();
  const heldResponse = Promise.withResolvers<Http2ServerResponse>();
  apns.respond = heldResponse.resolve;
  const standby = await startReplica(env);
  await standby.register([buildLateFollow()]);
  const active = await startServerProcess({ ...env, FOLLOW_CYCLE_INTERVAL_MS: '200', UPSTREAM_TIMEOUT_MS: '60000' });
  const response = await heldResponse.promise;
  apns.respond = acceptPush;
  return { apns, active, standby, response };
}

describe('the active worker', { timeout: 90_000 }, () => {
  it('is replaced after SIGKILL by a standby that sends its notification once', async () => {
    const { apns, active, standby } = await startWorkerInMidSend();

    await active.kill('SIGKILL');
    await expect.poll(() => standby.runCycle().then(() => apns.accepted.length)).toBe(1);
    await standby.runCycle();

    expect(listAlertTitles(apns)).toEqual([expect.stringContaining('KL1002 is delayed')]);
  });

  it('records its send in progress before it exits on SIGTERM, so that the standby does not repeat it', async () => {
    const { apns, active, standby, response } = await startWorkerInMidSend();

    const exit = active.kill('SIGTERM');
    await fetch(`${active.url}/health`).catch(() => null);
    response.end();
    const exitCode = await exit;
    await standby.runCycle();

    expect(exitCode).toBe(0);
    expect(apns.requests).toHaveLength(1);
  });
});
