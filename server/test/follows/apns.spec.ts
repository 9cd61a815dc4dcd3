import { describe, expect, it } from 'vitest';
import { type PushMessage, PushSender } from '../../src/push/push-sender.js';
import { acceptPush, type ApnsResponder, rejectPush, startApnsServer } from '../support/apns-server.js';
import { startApp } from '../support/start-app.js';
import { freezeClock, TOKEN } from './follows.fixture.js';

const message: PushMessage = {
  token: TOKEN,
  environment: 'production',
  type: 'alert',
  priority: 10,
  collapseId: 'follow.delay',
  expiresAtMs: 1_800_000_000_000,
  payload: { aps: { alert: { title: 'Zürich "A"', body: 'B' } } },
};

async function startSender(env: Record<string, string> = {}) {
  const apns = await startApnsServer();
  const { app } = await startApp({ env: { ...apns.env, ...env } });
  const send = (overrides: Partial<PushMessage> = {}) => app.get(PushSender).send({ ...message, ...overrides });
  return { apns, app, send };
}

function decodeProviderToken(authorization = '') {
  const [header = '', claims = ''] = authorization.replace('bearer ', '').split('.');
  return [header, claims].map((part) => JSON.parse(Buffer.from(part, 'base64url').toString()));
}

describe('the APNs sender', () => {
  it('posts the payload unchanged with the headers of an alert', async () => {
    const { apns, send } = await startSender();

    await send();

    const headers = { ':method': 'POST', 'apns-push-type': 'alert', 'apns-expiration': '1800000000' };
    expect(apns.requests).toEqual([
      { token: TOKEN, payload: message.payload, headers: expect.objectContaining(headers) },
    ]);
  });

  it('signs with the key and the team', async () => {
    const { apns, send } = await startSender();

    await send();

    expect(decodeProviderToken(apns.requests[0]?.headers.authorization)).toMatchObject([
      { alg: 'ES256', kid: 'KEY1234567' },
      { iss: 'TEAM123456' },
    ]);
  });

  it('signs a sandbox push with the sandbox key', async () => {
    const { APNS_KEY_PATH: keyPath = '' } = (await startApnsServer()).env;
    const { apns, send } = await startSender({ APNS_SANDBOX_KEY_ID: 'SANDBOX123', APNS_SANDBOX_KEY_PATH: keyPath });

    await send({ environment: 'sandbox' });

    expect(decodeProviderToken(apns.requests[0]?.headers.authorization)[0]).toMatchObject({ kid: 'SANDBOX123' });
  });

  it('is off for an environment without an address', async () => {
    const { app } = await startSender({ APNS_SANDBOX_URL: '' });

    expect((await app.inject('/health')).json().feeds).toMatchObject({
      apnsProduction: { state: 'idle' },
      apnsSandbox: { state: 'off' },
    });
  });

  it('renews an expired provider token and sends again at once', async () => {
    const { apns, send } = await startSender();
    apns.respond = (response, request) => {
      apns.respond = acceptPush;
      rejectPush(403, 'ExpiredProviderToken')(response, request);
    };

    expect(await send()).toEqual({ outcome: 'sent' });
  });

  it('reports since when a token is unregistered', async () => {
    const { apns, send } = await startSender();
    apns.respond = rejectPush(410, 'Unregistered', 1_700_000_000_000);

    expect(await send()).toEqual({ outcome: 'deadToken', sinceMs: 1_700_000_000_000 });
  });

  it('treats BadDeviceToken as a dead token only after a success', async () => {
    const { apns, send } = await startSender();
    const outcomes = [];

    for (const respond of [rejectPush(400, 'BadDeviceToken'), acceptPush, rejectPush(400, 'BadDeviceToken')]) {
      apns.respond = respond;
      outcomes.push((await send()).outcome);
    }

    expect(outcomes).toEqual(['rejected', 'sent', 'deadToken']);
  });

  it('does not retry a request error', async () => {
    const { apns, send } = await startSender();
    apns.respond = rejectPush(413, 'PayloadTooLarge');

    expect(await send()).toEqual({ outcome: 'rejected' });
  });

  it('keeps sending to other tokens while one is rate-limited', async () => {
    freezeClock();
    const { apns, send } = await startSender();
    apns.respond = rejectPush(429, 'TooManyRequests');
    const limitedResult = await send();

    apns.respond = acceptPush;

    expect([limitedResult, await send()]).toEqual([{ outcome: 'retry' }, { outcome: 'sent' }]);
  });

  it.each<[string, ApnsResponder]>([
    ['a hang', () => undefined],
    ['a reset', (response) => response.stream.session?.destroy()],
    ['500', rejectPush(500, 'InternalServerError')],
    ['503', rejectPush(503, 'Shutdown')],
    ['a refused key', rejectPush(403, 'InvalidProviderToken')],
    ['HTML in place of JSON', (response) => void response.writeHead(502).end('<html>Bad gateway</html>')],
    ['an empty error body', (response) => void response.writeHead(500).end()],
  ])('backs off after %s and recovers automatically', async (_name, fault) => {
    const advanceMinutes = freezeClock();
    const { apns, send } = await startSender({ UPSTREAM_TIMEOUT_MS: '5000' });
    apns.respond = fault;
    const results = [await send()];

    apns.respond = acceptPush;
    results.push(await send());
    advanceMinutes(1);
    results.push(await send());

    expect(results.map(({ outcome }) => outcome)).toEqual(['retry', 'retry', 'sent']);
  });
});
