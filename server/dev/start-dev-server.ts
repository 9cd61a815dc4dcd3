import { levels } from 'pino';
import { AppModule } from '../src/app.module.js';
import { startServer } from '../src/start-server.js';
import { SIMULATED_SOURCES } from './simulated-sources.js';

/** Starts the server with simulated sources and defaults that suit development. */
export async function startDevServer(databaseUrl: string): Promise<void> {
  process.env.DATABASE_URL = databaseUrl;
  process.env.CORS_ORIGINS ||= '*';
  process.env.RATE_LIMIT_PER_MINUTE ||= '0';
  process.env.LOG_LEVEL ||= 'debug';
  process.env.FOLLOW_CYCLE_INTERVAL_MS ||= '10000';
  await startServer(AppModule.register(SIMULATED_SOURCES), { write: printLogLine });
}

/** Prints problems as plain text, and leaves out the routine start-up and request lines. */
function printLogLine(line: string): void {
  const { level, msg } = JSON.parse(line) as { level: number; msg: string };
  if (level !== levels.values.info) console.log(msg);
}
