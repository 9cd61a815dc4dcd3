import { z } from 'zod';
import { defineConfig, integerVariable } from '../common/config.js';

export const upstreamConfig = defineConfig(
  'upstream',
  z
    // The default leaves time to answer before the app's own timeout of 10 s.
    .object({ UPSTREAM_TIMEOUT_MS: integerVariable(8000, { min: 1, max: 600_000 }) })
    .transform((env) => ({ timeoutMs: env.UPSTREAM_TIMEOUT_MS })),
);
