import { DEV_DATABASE_URL } from './database-url.js';
import { startDevServer } from './start-dev-server.js';

await startDevServer(DEV_DATABASE_URL);
