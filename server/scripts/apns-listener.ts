import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createSecureServer, type Http2SecureServer, type Http2Session } from 'node:http2';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { generate } from 'selfsigned';

const IP_ADDRESS_NAME_TYPE = 7;

interface ApnsListener extends AsyncDisposable {
  server: Http2SecureServer;
  certificate: string;
  /** Points both APNs environments of a server at `server`, with a generated key. */
  env: Record<string, string>;
}

/** Starts a loopback HTTP/2 server with a self-signed certificate. The caller adds the request handler. */
export async function startApnsListener(): Promise<ApnsListener> {
  const { cert, private: key } = await generate([{ name: 'commonName', value: '127.0.0.1' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    // TLS reads the real clock, which a test's `Date` need not match.
    notBeforeDate: new Date('2020-01-01'),
    notAfterDate: new Date('2099-01-01'),
    extensions: [{ name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: '127.0.0.1' }] }],
  });
  const directory = await mkdtemp(join(tmpdir(), 'rampside-apns-'));
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  await writeFile(join(directory, 'key.p8'), privateKey.export({ type: 'pkcs8', format: 'pem' }));
  await writeFile(join(directory, 'ca.pem'), cert);

  const server = createSecureServer({ cert, key });
  const sessions: Http2Session[] = [];
  server.on('session', (session) => sessions.push(session));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `https://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    server,
    certificate: cert,
    env: {
      APNS_PRODUCTION_URL: url,
      APNS_SANDBOX_URL: url,
      APNS_TEAM_ID: 'TEAM123456',
      APNS_BUNDLE_ID: 'com.example.rampside',
      APNS_KEY_ID: 'KEY1234567',
      APNS_KEY_PATH: join(directory, 'key.p8'),
      NODE_EXTRA_CA_CERTS: join(directory, 'ca.pem'),
    },
    [Symbol.asyncDispose]: async () => {
      for (const session of sessions) session.destroy();
      server.close();
      await rm(directory, { recursive: true });
    },
  };
}
