import { dropDatabase, runQuery } from '../scripts/temporary-database.js';
import { DEV_DATABASE_URL } from './database-url.js';
import { startDevServer } from './start-dev-server.js';

// Servers on one database share its follows and the worker's lock, so the tests must not use that of `npm run dev`.
const DATABASE_NAME = 'rampside_browser_test';

await dropDatabase(DATABASE_NAME);
await runQuery(DEV_DATABASE_URL, `create database ${DATABASE_NAME}`);

const databaseUrl = new URL(DEV_DATABASE_URL);
databaseUrl.pathname = DATABASE_NAME;
await startDevServer(databaseUrl.href);
