import type { DynamicModule, INestApplication } from '@nestjs/common';
import type { DestinationStream } from 'pino';
import { createApp } from './create-app.js';
import { serverConfig } from './server.config.js';

/** Listens until SIGTERM or SIGINT, then drains open requests. A failed start prints one line and exits with 1. */
export async function startServer(
  rootModule: DynamicModule,
  logDestination: DestinationStream,
): Promise<INestApplication> {
  try {
    const app = await createApp(rootModule, logDestination);
    app.enableShutdownHooks(['SIGTERM', 'SIGINT'], { useProcessExit: true });
    const { port, host } = serverConfig();
    await app.listen(port, host);
    return app;
  } catch (error) {
    process.stderr.write(`The server could not start. ${error instanceof Error ? error.message : String(error)}\n`);
    process.exit(1);
  }
}
