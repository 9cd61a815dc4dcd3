import { describe, expect, it } from 'vitest';
import { startApp } from './support/start-app.js';

/** Reserved for documentation; they only label injected requests. */
const [FIRST_CLIENT, SECOND_CLIENT, PROXY] = ['203.0.113.1', '203.0.113.2', '203.0.113.9'];

describe('the configuration', () => {
  it.each([
    ['PORT', 'eighty'],
    ['PORT', '70000'],
    ['RATE_LIMIT_PER_MINUTE', '-1'],
    ['DATABASE_URL', 'localhost'],
    ['FAA_ATIS_BASE_URL', 'not an address'],
    ['NAV_CANADA_AIRPORTS', 'Toronto'],
  ])('refuses %s=%s by name', async (name, value) => {
    await expect(startApp({ env: { [name]: value } })).rejects.toThrow(`Invalid configuration. ${name}`);
  });

  it('turns every feed off when no address is set', async () => {
    const { app } = await startApp();

    const { feeds } = (await app.inject('/health')).json<{ feeds: Record<string, { state: string }> }>();

    expect(new Set(Object.values(feeds).map(({ state }) => state))).toEqual(new Set(['off']));
  });
});

describe('the rate limit', () => {
  /** Sends one request for each entry, with a limit of 2 a minute. */
  async function sendRequests(senders: { address: string; forwardedFor?: string }[], env = {}) {
    const { app } = await startApp({ env: { RATE_LIMIT_PER_MINUTE: '2', ...env } });
    const responses = [];
    for (const { address, forwardedFor } of senders) {
      const headers = forwardedFor ? { 'x-forwarded-for': forwardedFor } : {};
      responses.push(await app.inject({ url: '/airport/EHAM/weather', remoteAddress: address, headers }));
    }
    return responses;
  }

  const sender = { address: FIRST_CLIENT };
  const proxiedSenders = [FIRST_CLIENT, FIRST_CLIENT, SECOND_CLIENT].map((forwardedFor) => ({
    address: PROXY,
    forwardedFor,
  }));

  it('answers 429 with the limit and Retry-After', async () => {
    const [, , response] = await sendRequests([sender, sender, sender]);

    expect(response?.json()).toMatchObject({ statusCode: 429, message: 'At most 2 requests a minute are allowed' });
    expect(Number(response?.headers['retry-after'])).toBeGreaterThan(0);
  });

  it.each([
    ['counts each client separately', [sender, sender, { address: SECOND_CLIENT }], {}, 200],
    ['is off at 0', [sender, sender, sender], { RATE_LIMIT_PER_MINUTE: '0' }, 200],
    ['ignores X-Forwarded-For by default', proxiedSenders, {}, 429],
    ['follows X-Forwarded-For from a trusted proxy', proxiedSenders, { TRUSTED_PROXIES: PROXY }, 200],
  ])('%s', async (_description, senders, env, expectedLastStatus) => {
    const responses = await sendRequests(senders, env);

    expect(responses.map(({ statusCode }) => statusCode)).toEqual([200, 200, expectedLastStatus]);
  });
});

describe('CORS', () => {
  const request = { url: '/health', headers: { origin: 'http://localhost:8081' } };

  it('is off by default', async () => {
    const { app } = await startApp();

    expect((await app.inject(request)).headers).not.toHaveProperty('access-control-allow-origin');
  });

  it('lets a listed origin read the Date and ETag headers', async () => {
    const { app } = await startApp({ env: { CORS_ORIGINS: 'http://localhost:8081' } });

    expect((await app.inject(request)).headers).toMatchObject({
      'access-control-allow-origin': 'http://localhost:8081',
      'access-control-expose-headers': expect.stringContaining('Date, ETag'),
    });
  });
});
