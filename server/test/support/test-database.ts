import { noop } from 'es-toolkit';
import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';
import { createTemporaryDatabase } from '../../scripts/temporary-database.js';

export { runQuery } from '../../scripts/temporary-database.js';

const DEFAULT_POSTGRES_PORT = 5432;

/** Creates an empty database for the current test, and returns its address. */
export async function createTestDatabase(): Promise<string> {
  const database = await createTemporaryDatabase();
  onTestFinished(() => database[Symbol.asyncDispose]());
  return database.url;
}

/** Starts a loopback TCP proxy to `databaseUrl`, so that a test can cause an outage without stopping PostgreSQL. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let isReachable = true;
  const server = createServer((socket) => {
    if (!isReachable) return void socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect(Number(target.port || DEFAULT_POSTGRES_PORT), target.hostname), socket, noop);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function setReachable(value: boolean) {
    isReachable = value;
    if (!value) for (const socket of sockets) socket.destroy();
  }
  onTestFinished(() => {
    setReachable(false);
    server.close();
  });
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { url: url.href, setReachable };
}
