import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { UpstreamClient } from '../src/upstream/upstream-client.js';
import { setCurrentTime } from './support/clock.js';
import { createJsonReply, startUpstreamServer, type UpstreamReply } from './support/upstream-server.js';

const client = new UpstreamClient({ timeoutMs: 10_000, maxBytes: 1000 });

async function fetchNumbers(reply: UpstreamReply) {
  const { url } = await startUpstreamServer(() => reply);
  return client.fetchJson(`${url}/EHAM?lat=52.3`, z.array(z.number()));
}

function createGzipReply(text: string): UpstreamReply {
  return { headers: { 'content-encoding': 'gzip' }, body: gzipSync(text) };
}

describe('UpstreamClient', () => {
  it('names Rampside in its User-Agent', async () => {
    const { url, requests } = await startUpstreamServer(() => ({}));

    await client.fetchResponse(url);

    expect(requests[0]?.headers['user-agent']).toMatch(/^Rampside\//);
  });

  it('decompresses a gzip reply', async () => {
    expect(await fetchNumbers(createGzipReply('[1, 2]'))).toEqual([1, 2]);
  });

  it.each([
    ['plain', { body: `[${' '.repeat(1000)}]` }],
    ['compressed', createGzipReply(`[${' '.repeat(1000)}]`)],
  ])('rejects a %s body above its size limit', async (_description, reply) => {
    await expect(fetchNumbers(reply)).rejects.toMatchObject({ name: 'UpstreamError' });
  });

  it('rejects a body of the wrong shape without quoting it or the address', async () => {
    await expect(fetchNumbers(createJsonReply(['EHAM']))).rejects.toThrow(/^body is not JSON of the expected shape$/);
  });

  it.each([
    ['120', 120_000],
    ['Sun, 10 Jan 2027 12:35:00 GMT', 300_000],
    ['99999999999', 86_400_000],
    ['soon', null],
  ])('reads Retry-After: %s as %s ms', async (header, retryAfterMs) => {
    setCurrentTime('2027-01-10T12:30:00Z');

    await expect(fetchNumbers({ status: 429, headers: { 'retry-after': header } })).rejects.toMatchObject({
      status: 429,
      retryAfterMs,
    });
  });

  it('does not send an API key to the target of a redirect', async () => {
    const target = await startUpstreamServer(() => ({}));
    const { url } = await startUpstreamServer(() => ({ status: 302, headers: { location: target.url } }));

    await client.fetchResponse(url, { headers: { 'X-API-Key': 'test-key' } });

    expect(target.requests.map(({ headers }) => headers['x-api-key'])).toEqual([undefined]);
  });
});
