import { noop } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';
import { onTestFinished } from 'vitest';
import { DEV_DATABASE_URL } from '../../dev/database-url.js';

const DEFAULT_POSTGRES_PORT = 5432;

export async function runQuery(databaseUrl: string, statement: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect().catch((cause) => {
    throw new Error('PostgreSQL is unreachable. Start it, or set DATABASE_URL.', { cause });
  });
  try {
    return (await client.query(statement)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database for the current test, and returns its address. The user needs the CREATEDB privilege. */
export async function createTestDatabase(): Promise<string> {
  const name = `rampside_test_${randomUUID().replaceAll('-', '')}`;
  await runQuery(DEV_DATABASE_URL, `create database ${name}`);
  onTestFinished(async () => void (await runQuery(DEV_DATABASE_URL, `drop database ${name} with (force)`)));
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = name;
  return url.href;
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
