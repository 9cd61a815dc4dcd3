import { mapValues } from 'es-toolkit';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { parseEnv } from 'node:util';

/** Every documented variable, empty: a server started with it has no source unless the caller adds an address. */
export const EMPTY_ENV = mapValues(parseEnv(readFileSync('.env.example', 'utf8')), () => '');

export async function findFreePort(): Promise<number> {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}
