import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { DEV_DATABASE_URL } from '../dev/database-url.js';

interface TemporaryDatabase extends AsyncDisposable {
  url: string;
}

export async function runQuery(
  databaseUrl: string,
  statement: string,
  values?: unknown[],
): Promise<pg.QueryResultRow[]> {
  const client = new pg.Client(databaseUrl);
  await client.connect().catch((cause) => {
    throw new Error('PostgreSQL is unreachable. Start it, or set DATABASE_URL.', { cause });
  });
  try {
    return (await client.query(statement, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database that is dropped on disposal. The user needs the CREATEDB privilege. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `rampside_test_${randomUUID().replaceAll('-', '')}`;
  await runQuery(DEV_DATABASE_URL, `create database ${name}`);
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = name;
  return {
    url: url.href,
    [Symbol.asyncDispose]: async () => void (await runQuery(DEV_DATABASE_URL, `drop database ${name} with (force)`)),
  };
}
