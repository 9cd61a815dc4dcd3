import { destination } from 'pino';
import { AppModule } from './app.module.js';
import { LIVE_SOURCES } from './live-sources.js';
import { startServer } from './start-server.js';

const LOG_BUFFER_BYTES = 8192;
const LOG_FLUSH_INTERVAL_MS = 1000;

export const app = await startServer(
  AppModule.register(LIVE_SOURCES),
  destination({ sync: false, minLength: LOG_BUFFER_BYTES, periodicFlush: LOG_FLUSH_INTERVAL_MS }),
);
