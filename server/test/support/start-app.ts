import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { once } from 'es-toolkit';
import { onTestFinished, vi } from 'vitest';
import { EMPTY_ENV } from '../../scripts/local-server.js';
import { AppModule, type SourceModules } from '../../src/app.module.js';
import { createApp } from '../../src/create-app.js';
import { LIVE_SOURCES } from '../../src/live-sources.js';

interface AppOptions {
  env?: Record<string, string>;
  /** Replaces some or all of the live source modules. */
  sources?: Partial<SourceModules>;
}

/** Starts the application for the current test, and closes it afterwards. Send requests with `app.inject`. */
export async function startApp({ env = {}, sources = {} }: AppOptions = {}) {
  for (const [name, value] of Object.entries({ ...EMPTY_ENV, ...env })) vi.stubEnv(name, value);
  const logLines: string[] = [];
  const app: NestFastifyApplication = await createApp(AppModule.register({ ...LIVE_SOURCES, ...sources }), {
    write: (line) => logLines.push(line),
  });
  const close = once(() => app.close());
  onTestFinished(close);
  await app.init();
  return { app, logLines, close };
}
