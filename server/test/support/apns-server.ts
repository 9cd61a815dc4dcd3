import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createSecureServer, type Http2ServerResponse, type Http2Session, type IncomingHttpHeaders } from 'node:http2';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { setDefaultCACertificates } from 'node:tls';
import { generate } from 'selfsigned';
import { onTestFinished } from 'vitest';

const IP_ADDRESS_NAME_TYPE = 7;

export interface ApnsRequest {
  token: string;
  headers: IncomingHttpHeaders;
  payload: { aps: Record<string, unknown>; body?: { state: object } };
}

export type ApnsResponder = (response: Http2ServerResponse, request: ApnsRequest) => void;

export interface ApnsServer {
  /** Points both environments of a server at this mock. */
  env: Record<string, string>;
  requests: ApnsRequest[];
  /** The requests that were answered with 200. */
  accepted: ApnsRequest[];
  respond: ApnsResponder;
}

export const acceptPush: ApnsResponder = (response) => void response.end();

export function rejectPush(status: number, reason: string, timestamp?: number): ApnsResponder {
  return (response) => void response.writeHead(status).end(JSON.stringify({ reason, timestamp }));
}

/** Starts a loopback HTTP/2 server for the current test. Its certificate becomes the only trusted one. */
export async function startApnsServer(): Promise<ApnsServer> {
  const { cert, private: key } = await generate([{ name: 'commonName', value: '127.0.0.1' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    // TLS reads the real clock, which a test's `Date` need not match.
    notBeforeDate: new Date('2020-01-01'),
    notAfterDate: new Date('2099-01-01'),
    extensions: [{ name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: '127.0.0.1' }] }],
  });
  setDefaultCACertificates([cert]);
  const directory = await mkdtemp(join(tmpdir(), 'rampside-apns-'));
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  await writeFile(join(directory, 'key.p8'), privateKey.export({ type: 'pkcs8', format: 'pem' }));
  await writeFile(join(directory, 'ca.pem'), cert);

  const server = createSecureServer({ cert, key });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `https://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const apns: ApnsServer = {
    env: {
      APNS_PRODUCTION_URL: url,
      APNS_SANDBOX_URL: url,
      APNS_TEAM_ID: 'TEAM123456',
      APNS_BUNDLE_ID: 'com.example.rampside',
      APNS_KEY_ID: 'KEY1234567',
      APNS_KEY_PATH: join(directory, 'key.p8'),
      NODE_EXTRA_CA_CERTS: join(directory, 'ca.pem'),
    },
    requests: [],
    accepted: [],
    respond: acceptPush,
  };

  const sessions: Http2Session[] = [];
  server.on('session', (session) => sessions.push(session));
  server.on('request', async (message, response) => {
    const token = message.url.replace('/3/device/', '');
    const request = { token, headers: message.headers, payload: JSON.parse(await text(message)) };
    apns.requests.push(request);
    const { respond } = apns;
    respond(response, request);
    if (respond === acceptPush) apns.accepted.push(request);
  });
  onTestFinished(async () => {
    for (const session of sessions) session.destroy();
    server.close();
    await rm(directory, { recursive: true });
  });
  return apns;
}
