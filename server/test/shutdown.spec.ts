import { describe, expect, it } from 'vitest';
import { setUpServerProcesses } from './support/server-process.js';
import { createJsonReply, startUpstreamServer } from './support/upstream-server.js';

const TEST_TIMEOUT_MS = 90_000;
const startServerProcess = setUpServerProcesses();

describe('SIGTERM', { timeout: TEST_TIMEOUT_MS }, () => {
  it('lets a request in progress finish before the server exits', async () => {
    const providerReply = Promise.withResolvers<void>();
    const provider = await startUpstreamServer(async () => {
      await providerReply.promise;
      return createJsonReply({ ac: [], now: Date.now() });
    });
    const server = await startServerProcess({ ADSB_BASE_URL: provider.url, UPSTREAM_TIMEOUT_MS: '60000' });
    const response = fetch(`${server.url}/traffic?lat=52&lon=4&nm=25`);
    await expect.poll(() => provider.requests.length).toBe(1);

    const exitCode = server.kill('SIGTERM');
    const isAccepting = () =>
      fetch(`${server.url}/health`).then(
        ({ ok }) => ok,
        () => false,
      );
    await expect.poll(isAccepting).toBe(false);
    providerReply.resolve();

    expect([(await response).status, await exitCode]).toEqual([200, 0]);
  });
});
