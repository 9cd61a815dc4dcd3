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
    [Symbol.asyncDispose]: () => dropDatabase(name),
  };
}

/** `with (force)` would also terminate an autovacuum worker, which only a superuser may do. */
export async function dropDatabase(name: string): Promise<void> {
  const matches = await runQuery(DEV_DATABASE_URL, 'select from pg_database where datname = $1', [name]);
  if (matches.length === 0) return;
  await runQuery(DEV_DATABASE_URL, `alter database ${name} allow_connections false`);
  await runQuery(
    DEV_DATABASE_URL,
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
    [name],
  );
  await runQuery(DEV_DATABASE_URL, `drop database ${name}`);
}
