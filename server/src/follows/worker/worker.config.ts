import { z } from 'zod';
import { defineConfig, integerVariable } from '../../common/config.js';

export const workerConfig = defineConfig(
  'followWorker',
  z
    .object({ FOLLOW_CYCLE_INTERVAL_MS: integerVariable(60_000, { min: 100, max: 86_400_000 }) })
    .transform((env) => ({ cycleIntervalMs: env.FOLLOW_CYCLE_INTERVAL_MS })),
);
